package normalize

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sahifuel/server/internal/station"
)

func TestDailyHoursBecomeOneRange(t *testing.T) {
	for raw, expected := range map[string]station.OpeningHours{
		"06:00 AM - 10:00 PM": "06:00-22:00",
		"5:30 am - 12:30 pm":  "05:30-12:30",
		"05:00 AM - 01:00 AM": "05:00-01:00",
		"12:00 AM - 11:30 PM": "00:00-23:30",
		"06:00 AM - 11:59 PM": "06:00-00:00",
		"Mon-Sun 06:00-21:00": "06:00-21:00",
	} {
		assert.Equal(t, expected, cleanHours(raw), raw)
	}
}

func TestEverySpellingOf24HoursIsMidnightToMidnight(t *testing.T) {
	for _, raw := range []string{"12:00 AM - 11:59 PM", "12:01 AM - 11:59 PM", "06:00 AM - 06:00 AM", "Mon-Sun 00:00-23:59"} {
		assert.EqualValues(t, "00:00-00:00", cleanHours(raw), raw)
	}
}

func TestOtherHoursAreUnknown(t *testing.T) {
	for _, raw := range []string{"", "Closed", "06:00 AM - 10:00 PM (varies by day)", "Mon-Fri 06:00-21:00", "Mon-Sun 06:00-12:00,14:00-21:00", "25:00-26:00"} {
		assert.Empty(t, cleanHours(raw), raw)
	}
}
