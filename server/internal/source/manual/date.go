package manual

import (
	"regexp"
	"strconv"
	"strings"
	"time"

	"sahifuel/server/internal/station"
)

const monthCount = 12

var (
	weekdayPattern   = regexp.MustCompile(`(?i)\b(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?\b`)
	timeOfDayPattern = regexp.MustCompile(`(?i)(,? (at )?|T)\d?\d:\d\d(:\d\d(\.\d+)?)?( ?[AP]M)?( IST)?$`)
	ordinalPattern   = regexp.MustCompile(`(?i)(\d)(st|nd|rd|th)\b( of\b)?`)
	septemberPattern = regexp.MustCompile(`(?i)\bSept\b`)
	datePartPattern  = regexp.MustCompile(`\d+|\pL+`)
	dayMonthPattern  = regexp.MustCompile(`^(\d\d?) (\d\d?) \d+$`)
	dateLayouts      = []string{
		"2006 1 2", "20060102", "2006 Jan 2", "2 1 2006", "2 1 06", "2 Jan 2006", "2 Jan 06", "2 January 2006", "2 January 06", "Jan 2 2006", "January 2 2006",
	}
)

// parseDate reads an ISO date, a day-first date or a date with a month name. It ignores a weekday and a local time of day.
func parseDate(text string) (day station.Day, ok bool) {
	if instant, err := time.Parse(time.RFC3339, strings.Replace(text, " ", "T", 1)); err == nil {
		return station.DayOf(instant), true
	}
	parts := joinDateParts(text)
	for _, layout := range dateLayouts {
		if date, err := time.Parse(layout, parts); err == nil {
			return station.DayOf(date), true
		}
	}
	return 0, false
}

// joinDateParts reduces a date to its day, month and year, in their typed order and separated by spaces.
func joinDateParts(text string) string {
	text = timeOfDayPattern.ReplaceAllString(weekdayPattern.ReplaceAllString(text, ""), "")
	text = septemberPattern.ReplaceAllString(ordinalPattern.ReplaceAllString(text, "$1"), "Sep")
	return strings.Join(datePartPattern.FindAllString(text, -1), " ")
}

// dateOrder collects what a file's numeric dates show about the order of day and month.
type dateOrder struct {
	// firstAmbiguous is the first row's date that would be another day if read month first.
	firstAmbiguous *AmbiguousDate
	isDayFirst     bool
}

// AmbiguousDate is a date that was read day first, in a file whose dates are all valid month first too.
type AmbiguousDate struct {
	RowNumber int
	Text      string
	ReadAs    station.Day
}

func (o *dateOrder) addDate(date AmbiguousDate) {
	match := dayMonthPattern.FindStringSubmatch(joinDateParts(date.Text))
	if match == nil {
		return
	}
	day, _ := strconv.Atoi(match[1])
	month, _ := strconv.Atoi(match[2])
	if day > monthCount {
		o.isDayFirst = true
	} else if day != month && o.firstAmbiguous == nil {
		o.firstAmbiguous = &date
	}
}

func (o *dateOrder) getAmbiguousDate() *AmbiguousDate {
	if o.isDayFirst {
		return nil
	}
	return o.firstAmbiguous
}
