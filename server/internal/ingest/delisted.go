package ingest

import (
	"time"

	"sahifuel/server/internal/correction"
	"sahifuel/server/internal/station"
	"sahifuel/server/internal/storage"
)

// markDelistedStations dates each stored station that is retired or restored, or leaves the main
// feed, so that the main feed can tell the phones whose E20 download is older.
func markDelistedStations(stored, stations []station.Station, corrections storage.CorrectionsByStation, now time.Time) {
	isInMainFeed := func(s *station.Station) bool {
		// A correction can release a withheld product, or remove one.
		if stationCorrections := corrections[s.ID]; len(stationCorrections) > 0 {
			corrected := correction.Apply(*s, stationCorrections)
			return corrected.HasSpecialty()
		}
		return s.HasSpecialty()
	}
	for i := range stored {
		before, after := &stored[i], &stations[i]
		if before.Retired != after.Retired || isInMainFeed(before) && !isInMainFeed(after) {
			after.DelistedAt = now
		}
	}
}
