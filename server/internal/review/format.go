package review

import (
	"fmt"
	"html/template"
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
	"describeCorrection": describeCorrection,
	"formatCount":        formatCount,
	"formatDate":         func(t time.Time) string { return station.DayOf(t).FormatLong() },
	"formatMapURL":       formatMapURL,
	"formatNumber":       formatNumber,
	"formatReason":       func(reason report.Reason) string { return reasonLabels[reason] },
	"formatTime":         func(t time.Time) string { return t.In(station.IndiaZone).Format("2 Jan 2006, 15:04 MST") },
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

func describeCorrection(c correction.Correction) string {
	switch c.Kind {
	case correction.KindCloseStation:
		return "Marked as closed"
	case correction.KindSetPosition:
		return "Position set to " + c.Position.String()
	case correction.KindRemoveProduct:
		return c.ProductName + " removed"
	case correction.KindSetPrice:
		return fmt.Sprintf("%s price set to %s", c.ProductName, c.Price)
	case correction.KindReleaseListing:
		return c.ProductName + " released"
	case correction.KindClearConfirmation:
		return fmt.Sprintf("Riders’ confirmations of %s cleared", c.Grade)
	default:
		return formatCount(c.ReportCount, "report") + " dismissed"
	}
}
