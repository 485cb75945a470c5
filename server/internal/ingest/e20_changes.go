package ingest

import (
	"slices"
	"time"

	"sahifuel/server/internal/correction"
	"sahifuel/server/internal/station"
)

// maxE20ChangeCount limits what maintainers' files can add to the main feed, which every phone downloads.
const maxE20ChangeCount = 100

// markE20Changes dates each stored station that is retired or restored, or leaves the main
// feed, so that the main feed can tell the phones whose E20 download is older.
func markE20Changes(stored, stations []station.Station, overlay correction.Overlay, now time.Time) {
	for i := range stored {
		before, after := &stored[i], &stations[i]
		if before.Retired != after.Retired || isInMainFeed(before, overlay) && !isInMainFeed(after, overlay) {
			after.E20ChangedAt = now
		}
	}
}

// markEditedStations likewise dates those of edited that are outside the main feed. If that would exceed
// maxE20ChangeCount, it dates none and returns their count, so that a bulk file leaves room for later fixes.
func markEditedStations(edited []*station.Station, stations []station.Station, overlay correction.Overlay) (deferredCount int) {
	hasRecentChange := func(s *station.Station) bool {
		return station.IsRecentE20Change(s.E20ChangedAt, overlay.Today)
	}
	recentCount := 0
	for i := range stations {
		// Of a retired station, the feed carries only the ID.
		if s := &stations[i]; hasRecentChange(s) && !s.Retired && !isInMainFeed(s, overlay) {
			recentCount++
		}
	}
	edited = slices.DeleteFunc(slices.Clone(edited), func(s *station.Station) bool { return isInMainFeed(s, overlay) })
	addedCount := len(slices.DeleteFunc(slices.Clone(edited), hasRecentChange))
	if addedCount > 0 && recentCount+addedCount > maxE20ChangeCount {
		return addedCount
	}
	for _, s := range edited {
		s.E20ChangedAt = overlay.Today.Start()
	}
	return 0
}

func isInMainFeed(s *station.Station, overlay correction.Overlay) bool {
	corrected, _ := overlay.Apply(*s)
	return corrected.HasSpecialty()
}
