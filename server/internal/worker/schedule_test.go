package worker

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/collection"
)

func TestLatestDueTime(t *testing.T) {
	// 2027-01-10 is a Sunday.
	for name, test := range map[string]struct {
		kind          collection.Kind
		now, expected string
	}{
		"refresh before the price revision": {"refresh", "2027-01-12T05:59:00+05:30", "2027-01-11T06:15:00+05:30"},
		"refresh at its time":               {"refresh", "2027-01-12T06:15:00+05:30", "2027-01-12T06:15:00+05:30"},
		"refresh after the Indian midnight": {"refresh", "2027-01-12T19:00:00Z", "2027-01-12T06:15:00+05:30"},
		"sweep early on Sunday":             {"sweep", "2027-01-10T06:59:00+05:30", "2027-01-03T07:00:00+05:30"},
		"sweep at its time":                 {"sweep", "2027-01-10T07:00:00+05:30", "2027-01-10T07:00:00+05:30"},
		"sweep on Saturday":                 {"sweep", "2027-01-16T23:00:00+05:30", "2027-01-10T07:00:00+05:30"},
	} {
		t.Run(name, func(t *testing.T) {
			now, err := time.Parse(time.RFC3339, test.now)
			require.NoError(t, err)

			dueTime := getLatestDueTime(test.kind, now)

			assert.Equal(t, test.expected, dueTime.In(time.FixedZone("IST", 19800)).Format(time.RFC3339))
		})
	}
}
