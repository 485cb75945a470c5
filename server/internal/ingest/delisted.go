package ingest

import (
	"time"

	"sahifuel/server/internal/correction"
	"sahifuel/server/internal/station"
)

// markDelistedStations dates each stored station that is retired or restored, or leaves the main
// feed, so that the main feed can tell the phones whose E20 download is older.
func markDelistedStations(stored, stations []station.Station, overlay correction.Overlay, now time.Time) {
	isInMainFeed := func(s *station.Station) bool {
		corrected, _ := overlay.Apply(*s)
		return corrected.HasSpecialty()
	}
	for i := range stored {
		before, after := &stored[i], &stations[i]
		if before.Retired != after.Retired || isInMainFeed(before) && !isInMainFeed(after) {
			after.DelistedAt = now
		}
	}
}
