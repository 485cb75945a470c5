package normalize

import (
	"strings"
	"time"

	"sahifuel/server/internal/station"
)

const (
	clockLayout = "15:04"
	midnight    = "00:00"
)

// cleanHours reads one range that holds on every day: "06:00 AM - 10:00 PM", or Shell's
// "Mon-Sun 06:00-22:00". Any other text, such as hours that vary by day, gives unknown hours.
func cleanHours(raw string) station.OpeningHours {
	opensText, closesText, _ := strings.Cut(strings.TrimPrefix(raw, "Mon-Sun "), "-")
	opensAt, closesAt := parseClockTime(opensText), parseClockTime(closesText)
	switch {
	case opensAt == "" || closesAt == "":
		return ""
	case opensAt == closesAt:
		return midnight + "-" + midnight
	default:
		return station.OpeningHours(opensAt + "-" + closesAt)
	}
}

// parseClockTime returns text in clockLayout, or the empty string. Locators write midnight as 11:59 PM or 12:01 AM.
func parseClockTime(text string) string {
	for _, layout := range []string{"3:04 PM", clockLayout} {
		parsed, err := time.Parse(layout, strings.ToUpper(strings.TrimSpace(text)))
		if err != nil {
			continue
		}
		if clockTime := parsed.Format(clockLayout); clockTime != "23:59" && clockTime != "00:01" {
			return clockTime
		}
		return midnight
	}
	return ""
}
