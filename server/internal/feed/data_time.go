package feed

import (
	"slices"
	"time"

	"sahifuel/server/internal/station"
)

// The newest days do not date a payload while they hold less than this share of its stations.
const minNewestSharePercent = 5

// formatDataTime returns the time that a payload of stations is from, in RFC 3339 form: the newest
// locator capture, unless only a few stations are that recent. Manual stations count only when there is no other.
func formatDataTime(stations []*station.Station) string {
	var locatorTimes, manualTimes []time.Time
	for _, s := range stations {
		if s.SourceKind == station.SourceLocator {
			locatorTimes = append(locatorTimes, s.ConfirmedAt())
		} else {
			manualTimes = append(manualTimes, s.ConfirmedAt())
		}
	}
	dataTime := time.Unix(0, 0)
	if len(locatorTimes) > 0 {
		dataTime = findNewestCommonTime(locatorTimes)
	} else if len(manualTimes) > 0 {
		dataTime = findNewestCommonTime(manualTimes)
	}
	return dataTime.UTC().Format(time.RFC3339)
}

// findNewestCommonTime sorts times, which must not be empty.
func findNewestCommonTime(times []time.Time) time.Time {
	slices.SortFunc(times, func(a, b time.Time) int { return b.Compare(a) })
	day := station.DayOf(times[len(times)*minNewestSharePercent/100])
	return times[slices.IndexFunc(times, func(t time.Time) bool { return station.DayOf(t) == day })]
}
