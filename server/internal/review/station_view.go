package review

import (
	"slices"

	"github.com/gin-gonic/gin"

	"sahifuel/server/internal/correction"
	"sahifuel/server/internal/station"
	"sahifuel/server/internal/storage"
)

// stationView is a station with everything that a maintainer decides on.
type stationView struct {
	correction.Corrected
	Stored       station.Station
	Corrections  []correction.Correction
	ReportGroups []storage.ReportGroup
	ReportCount  int
	// LastReportID keeps a form from resolving the reports that arrive after it is shown.
	LastReportID int64
	// ReturnURL is the page that shows this view.
	ReturnURL string
}

// historyEntry is a correction with its station.
type historyEntry struct {
	correction.Correction
	Station *stationView
}

// GetURL returns the path of the station's page.
func (v *stationView) GetURL() string {
	return basePath + "/stations/" + v.ID
}

// ListHistory returns the station's corrections, newest first.
func (v *stationView) ListHistory() []historyEntry {
	var entries []historyEntry
	for _, c := range slices.Backward(v.Corrections) {
		entries = append(entries, historyEntry{c, v})
	}
	return entries
}

// HasCorrectedPrice reports whether a correction gives the current price of the product with name.
func (v *stationView) HasCorrectedPrice(name string) bool {
	return slices.ContainsFunc(v.Corrections, func(c correction.Correction) bool {
		return c.Kind == correction.KindSetPrice && c.ProductName == name && !c.IsUndone() && !c.HasLapsed(v.Stored)
	})
}

// IsLapsed reports whether a source's newer price has replaced the entry's.
func (e historyEntry) IsLapsed() bool {
	return e.HasLapsed(e.Station.Stored)
}

// loadStationViews returns one view for each of ids, in their order, or storage.ErrNotFound.
func loadStationViews(c *gin.Context, store *storage.Store, ids []string) ([]*stationView, error) {
	ctx := c.Request.Context()
	stations, err := store.GetStations(ctx, ids)
	if err != nil {
		return nil, err
	}
	corrections, err := store.GetStationCorrections(ctx, ids)
	if err != nil {
		return nil, err
	}
	groups, err := store.ListReportGroups(ctx, ids)
	if err != nil {
		return nil, err
	}

	location := getLocation(c)
	viewsByID := make(map[string]*stationView, len(stations))
	for _, stored := range stations {
		viewsByID[stored.ID] = &stationView{
			Corrected:   correction.Apply(stored, corrections[stored.ID]),
			Stored:      stored,
			Corrections: corrections[stored.ID],
			ReturnURL:   location.String(),
		}
	}
	views := make([]*stationView, len(ids))
	for i, id := range ids {
		if views[i] = viewsByID[id]; views[i] == nil {
			return nil, storage.ErrNotFound
		}
	}
	for _, group := range groups {
		view := viewsByID[group.StationID]
		view.ReportGroups = append(view.ReportGroups, group)
		view.ReportCount += group.ReportCount
		view.LastReportID = max(view.LastReportID, group.LastReportID)
	}
	return views, nil
}
