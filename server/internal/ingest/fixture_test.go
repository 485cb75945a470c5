package ingest_test

import (
	"fmt"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/hold"
	"sahifuel/server/internal/ingest"
	"sahifuel/server/internal/source"
	"sahifuel/server/internal/source/sourcetest"
	"sahifuel/server/internal/station"
	"sahifuel/server/internal/storage"
	"sahifuel/server/internal/storage/storagetest"
)

var (
	now        = sourcetest.GetTime(365)
	newOutlet  = sourcetest.NewOutlet
	newOutlets = sourcetest.NewOutlets
)

type fixture struct {
	t     *testing.T
	store *storage.Store
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	return fixture{t, storagetest.Open(t)}
}

func (f fixture) applyRun(run ingest.Run) ingest.Summary {
	summary, err := ingest.Apply(f.t.Context(), f.store, run, now)
	require.NoError(f.t, err)
	return summary
}

func (f fixture) applyComplete(outlets ...source.Outlet) ingest.Summary {
	return f.applyRun(ingest.Run{Outlets: outlets, Complete: true})
}

func (f fixture) applyPartial(outlets ...source.Outlet) ingest.Summary {
	return f.applyRun(ingest.Run{Outlets: outlets})
}

func (f fixture) listStations() []station.Station {
	stations, err := f.store.ListStations(f.t.Context())
	require.NoError(f.t, err)
	return stations
}

func (f fixture) getStation(id string) *station.Station {
	stations := f.listStations()
	index := slices.IndexFunc(stations, func(s station.Station) bool { return s.ID == id })
	require.NotEqual(f.t, -1, index, "station %s is not stored", id)
	return &stations[index]
}

func (f fixture) saveStation(s *station.Station) {
	require.NoError(f.t, f.store.SaveStations(f.t.Context(), []*station.Station{s}, func(int, int) {}))
}

func (f fixture) addManualE85(id string, dayOffset int) {
	stored := f.getStation(id)
	stored.Products = append(stored.Products,
		station.Product{Name: "E85", Grade: station.GradeE85, SourceKind: station.SourceManual, VerifiedAt: sourcetest.GetTime(dayOffset)})
	f.saveStation(stored)
}

// formatProducts returns "<name> <verified day>" for each product, followed by " withheld" if it is.
func (f fixture) formatProducts(id string) []string {
	var lines []string
	for _, product := range f.getStation(id).Products {
		line := fmt.Sprint(product.Name, " ", station.DayOf(product.VerifiedAt))
		if product.Withheld {
			line += " withheld"
		}
		lines = append(lines, line)
	}
	return lines
}

func (f fixture) getRevision() int64 {
	revision, err := f.store.GetRevision(f.t.Context())
	require.NoError(f.t, err)
	return revision
}

func removeDetails(outlet source.Outlet) source.Outlet {
	outlet.Details = nil
	return outlet
}

// newMixedOutlets returns 200 outlets with Petrol, of which the first specialtyCount also list XP100.
func newMixedOutlets(specialtyCount, dayOffset int) []source.Outlet {
	return append(newOutlets(1, specialtyCount, dayOffset, "XP100", "Petrol"), newOutlets(specialtyCount+1, 200, dayOffset, "Petrol")...)
}

// setPrices gives the first product of each of outlets the price, and returns outlets.
func setPrices(outlets []source.Outlet, priceINR float64) []source.Outlet {
	for _, outlet := range outlets {
		outlet.Products[0].PriceINR = priceINR
	}
	return outlets
}

// moveNorth moves each of outlets by distanceKm, and returns outlets.
func moveNorth(outlets []source.Outlet, distanceKm float64) []source.Outlet {
	for _, outlet := range outlets {
		outlet.Details.Lat += distanceKm / 111.195
	}
	return outlets
}

func listDescriptions(changes []*hold.Change) []string {
	var descriptions []string
	for _, change := range changes {
		descriptions = append(descriptions, change.Description)
	}
	return descriptions
}

func (f fixture) listPendingChanges() []*hold.Change {
	changes, err := f.store.ListPendingChanges(f.t.Context())
	require.NoError(f.t, err)
	return changes
}

func (f fixture) countPublishedXP100() int {
	count := 0
	for _, s := range f.listStations() {
		if product := s.FindLocatorProduct("XP100"); product != nil && !product.Withheld && !s.Retired {
			count++
		}
	}
	return count
}

// getOffsetKm returns how far iocl-1 is from where newOutlet puts it.
func (f fixture) getOffsetKm() float64 {
	return f.getStation("iocl-1").Position.DistanceKm(station.Position{Lat: 13, Lng: 76})
}
