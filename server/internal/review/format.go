package review

import (
	"crypto/rand"
	"fmt"
	"html/template"
	"math"
	"net/url"
	"slices"
	"strings"
	"time"

	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"sahifuel/server/internal/correction"
	"sahifuel/server/internal/report"
	"sahifuel/server/internal/station"
)

var reasonLabels = map[report.Reason]string{
	report.ReasonGradeNotAvailable: "Grade not available",
	report.ReasonWrongPrice:        "Wrong price",
	report.ReasonClosedPermanently: "Closed permanently",
	report.ReasonWrongLocation:     "Wrong location",
	report.ReasonOther:             "Other",
	report.ReasonAlsoSells:         "Also sells",
}

var templateFunctions = template.FuncMap{
	"createNonce":        rand.Text,
	"describeCorrection": describeCorrection,
	"formatCount":        formatCount,
	"formatDate":         func(t time.Time) string { return station.DayOf(t).FormatLong() },
	"formatMapURL":       formatMapURL,
	"formatNumber":       formatNumber,
	"formatReason":       func(reason report.Reason) string { return reasonLabels[reason] },
	"formatStationURL":   formatStationURL,
	"formatTime":         formatTime,
	"formatDistance":     formatDistance,
	"getScript":          func() template.JS { return unsavedInputScript },
	"joinParts":          joinParts,
}

func formatNumber(number int) string {
	return message.NewPrinter(language.MustParse("en-IN")).Sprint(number)
}

// formatCount appends noun, which must have a regular plural.
func formatCount(count int, noun string) string {
	if count != 1 {
		noun += "s"
	}
	return formatNumber(count) + " " + noun
}

func formatMapURL(position station.Position) string {
	return "https://www.google.com/maps/search/?api=1&query=" + url.QueryEscape(position.String())
}

// joinParts skips the empty parts.
func joinParts(separator string, parts ...string) string {
	return strings.Join(slices.DeleteFunc(parts, func(part string) bool { return part == "" }), separator)
}

func formatTime(t time.Time) string {
	return t.In(station.IndiaZone).Format("2 Jan 2006, 15:04 MST")
}

func formatDistance(distanceKm float64) string {
	switch {
	case distanceKm < 1:
		return fmt.Sprintf("%.0f m", distanceKm*1000)
	case distanceKm < 10:
		return fmt.Sprintf("%.1f km", distanceKm)
	default:
		return formatNumber(int(math.Round(distanceKm))) + " km"
	}
}

// formatSentence takes the text of an error, which starts with an ASCII character.
func formatSentence(text string) string {
	return strings.ToUpper(text[:1]) + text[1:] + "."
}

func describeCorrection(c correction.Correction) string {
	switch c.Kind {
	case correction.KindCloseStation:
		return "Marked as closed"
	case correction.KindMergeStation:
		return "Merged into " + c.OtherStationID
	case correction.KindKeepSeparate:
		return "Kept separate from " + c.OtherStationID
	case correction.KindSetName:
		return "Renamed to " + c.Text
	case correction.KindSetPhone:
		if c.Text == "" {
			return "Phone number removed"
		}
		return "Phone number set to " + c.Text
	case correction.KindSetPosition:
		return "Position set to " + c.Position.String()
	case correction.KindAcceptMove:
		return "Move to " + c.Position.String() + " accepted"
	case correction.KindKeepPosition:
		return "Position kept at " + c.Position.String()
	case correction.KindRemoveProduct:
		return c.ProductName + " removed"
	case correction.KindSetPrice:
		return fmt.Sprintf("%s price set to %s", c.ProductName, c.Price)
	case correction.KindReleaseListing:
		if c.Price != 0 {
			return fmt.Sprintf("%s released at %s", c.ProductName, c.Price)
		}
		return c.ProductName + " released"
	case correction.KindRenewListing:
		return c.ProductName + " renewed for a year"
	case correction.KindPublishFind:
		return c.ProductName + " published"
	case correction.KindClearConfirmation:
		return fmt.Sprintf("Riders’ confirmations of %s cleared", c.Grade)
	case correction.KindClearUnavailability:
		return "“It was out” cleared for " + c.ProductName
	case correction.KindDismissReports, correction.KindDismissInBulk:
		return formatCount(c.ReportCount, "report") + " dismissed"
	case correction.KindDismissFinds:
		return formatCount(c.ReportCount, "find") + " of " + c.ProductName + " dismissed"
	case correction.KindClearInBulk:
		return formatCount(c.ReportCount, "confirmation") + " cleared"
	case correction.KindEraseNote:
		return "Note erased"
	}
	return string(c.Kind)
}
