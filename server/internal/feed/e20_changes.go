package feed

import (
	"time"

	"sahifuel/server/internal/api"
	"sahifuel/server/internal/report"
	"sahifuel/server/internal/station"
)

// E20Change is a station outside the main feed that a phone's E20 download may lack or have wrong.
type E20Change struct {
	StationID string
	ChangedAt time.Time
	// Station is nil when neither payload has the station.
	Station *station.Station
}

// convertE20Changes returns the changes that are recent as of today, or nil if there is none.
func convertE20Changes(changes []E20Change, evidence report.Evidence, today station.Day) *api.E20Changes {
	var updated []*station.Station
	removedIDs := []string{}
	for _, change := range changes {
		switch {
		case !station.IsRecentE20Change(change.ChangedAt, today):
		case change.Station == nil:
			removedIDs = append(removedIDs, change.StationID)
		default:
			updated = append(updated, change.Station)
		}
	}
	if len(updated) == 0 && len(removedIDs) == 0 {
		return nil
	}
	stations, products := convertStations(updated, evidence, today)
	return &api.E20Changes{Stations: stations, Products: products, RemovedStationIds: removedIDs}
}
