package feed_test

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/api"
	"sahifuel/server/internal/correction"
	"sahifuel/server/internal/feed"
	"sahifuel/server/internal/ingest"
	"sahifuel/server/internal/report"
	"sahifuel/server/internal/source"
	"sahifuel/server/internal/source/sourcetest"
	"sahifuel/server/internal/station"
	"sahifuel/server/internal/storage"
	"sahifuel/server/internal/storage/storagetest"
)

var (
	newOutlet  = sourcetest.NewOutlet
	newOutlets = sourcetest.NewOutlets
)

func importOutlets(t *testing.T, store *storage.Store, outlets ...source.Outlet) ingest.Summary {
	summary, err := ingest.Apply(t.Context(), store, ingest.Run{Outlets: outlets, Complete: true}, time.Now())
	require.NoError(t, err)
	return summary
}

func loadStationSet(t *testing.T, store *storage.Store) *feed.StationSet {
	stationSet, err := feed.LoadStationSet(t.Context(), store, station.DayOf(sourcetest.GetTime(0)))
	require.NoError(t, err)
	return stationSet
}

func createStationSet(t *testing.T, outlets ...source.Outlet) *feed.StationSet {
	store := storagetest.Open(t)
	importOutlets(t, store, outlets...)
	return loadStationSet(t, store)
}

// confirmE0 returns one confirmation of E0 at iocl-1.
func confirmE0(dayOffset int) report.Evidence {
	return report.Evidence{"iocl-1": {{Subject: report.Subject{Grade: station.GradeE0}, IsConfirmation: true, CreatedAt: sourcetest.GetTime(dayOffset)}}}
}

func buildStations(t *testing.T, stationSet *feed.StationSet, evidence report.Evidence, dayOffset int) feed.Document {
	document, err := feed.BuildStations(stationSet.MainFeedStations, evidence, station.DayOf(sourcetest.GetTime(dayOffset)))
	require.NoError(t, err)
	return document
}

func decodeStations(t *testing.T, document feed.Document) api.StationFeed {
	var content api.StationFeed
	require.NoError(t, json.Unmarshal(document.Body, &content))
	return content
}

// saveCorrection stores c as made an hour after sourcetest.GetTime(0), and returns its ID.
func saveCorrection(t *testing.T, store *storage.Store, c correction.Correction) int64 {
	c.CreatedAt = sourcetest.GetTime(0).Add(time.Hour)
	require.NoError(t, store.UpdateStations(t.Context(), func(tx *storage.Store) (bool, error) {
		return true, tx.SaveCorrection(t.Context(), &c)
	}))
	return c.ID
}

func saveStation(t *testing.T, store *storage.Store, s station.Station) {
	require.NoError(t, store.SaveStations(t.Context(), []*station.Station{&s}, func(int, int) {}))
}

// addManualProduct adds a product, verified at sourcetest.GetTime(dayOffset), and returns its station.
func addManualProduct(t *testing.T, store *storage.Store, stationID, name string, dayOffset int) station.Station {
	stations, err := store.GetStations(t.Context(), []string{stationID})
	require.NoError(t, err)
	fuel, _ := station.LookUpFuel(name)
	stations[0].Products = append(stations[0].Products,
		station.Product{Name: name, Grade: fuel.Grade, SourceKind: station.SourceManual, SourceName: "Site visit", VerifiedAt: sourcetest.GetTime(dayOffset)})
	saveStation(t, store, stations[0])
	return stations[0]
}
