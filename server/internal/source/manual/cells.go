package manual

import (
	"regexp"
	"strings"
	"time"
	"unicode"

	"sahifuel/server/internal/station"
)

var (
	// A spreadsheet keeps digits as text when they are written as ="0123" or '0123.
	textFormulaPattern      = regexp.MustCompile(`^="(.*)"$|^'([+\d].*)$`)
	spreadsheetErrorPattern = regexp.MustCompile(`^(#{3,}|#N/A|#[A-Z/0]+[!?])$`)
	scientificPattern       = regexp.MustCompile(`(?i)^\d([.,]\d+)?E\+?\d+$`)
	// A number format adds digit grouping and decimals to a PIN code or phone number.
	numberFormatPattern = regexp.MustCompile(`\.00?$|,`)
	emptyValuePattern   = regexp.MustCompile(`(?i)^(-|–|—|n/?a|null)$`)
	timeOfDayPattern    = regexp.MustCompile(`(?i)[ T]\d?\d:\d\d(:\d\d)?( ?[AP]M)?$`)
	ordinalPattern      = regexp.MustCompile(`(?i)(\d)(st|nd|rd|th)\b`)
	datePunctuation     = strings.NewReplacer("/", " ", "-", " ", ".", " ", ",", " ", "Sept ", "Sep ", "Sept-", "Sep ")
	dateLayouts         = []string{"2006 1 2", "2 1 2006", "2 1 06", "2 Jan 2006", "2 Jan 06", "2 January 2006", "Jan 2 2006", "January 2 2006"}
)

// cleanCell collapses white space, and removes invisible characters and a spreadsheet's text markers.
func cleanCell(cell string) string {
	visible := strings.Map(func(r rune) rune {
		if unicode.IsSpace(r) || unicode.IsGraphic(r) {
			return r
		}
		return -1
	}, cell)
	cell = textFormulaPattern.ReplaceAllString(strings.Join(strings.Fields(visible), " "), "$1$2")
	return emptyValuePattern.ReplaceAllString(cell, "")
}

// parseDate reads an ISO date, a day-first date or a date with a month name. It ignores a time of day.
func parseDate(text string) (day station.Day, ok bool) {
	text = ordinalPattern.ReplaceAllString(timeOfDayPattern.ReplaceAllString(text, ""), "$1")
	text = strings.Join(strings.Fields(datePunctuation.Replace(text)), " ")
	for _, layout := range dateLayouts {
		if date, err := time.Parse(layout, text); err == nil {
			return station.DayOf(date), true
		}
	}
	return 0, false
}

// countDecimals returns the number of digits after the decimal mark of text.
func countDecimals(text string) int {
	_, fraction, _ := strings.Cut(strings.Replace(text, ",", ".", 1), ".")
	return len(fraction) - len(strings.TrimLeft(fraction, "0123456789"))
}
