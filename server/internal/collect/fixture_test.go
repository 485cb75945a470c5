package collect_test

import (
	"log/slog"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/collect"
	"sahifuel/server/internal/collection"
	"sahifuel/server/internal/ingest"
	"sahifuel/server/internal/locatormock"
	"sahifuel/server/internal/source"
	"sahifuel/server/internal/station"
	"sahifuel/server/internal/storage"
	"sahifuel/server/internal/storage/storagetest"
)

var (
	sweep   = collection.Options{Kind: collection.KindSweep}
	refresh = collection.Options{Kind: collection.KindRefresh}
)

// fixture is a database and a mock that serves the outlets of one brand.
type fixture struct {
	t       *testing.T
	brand   station.Brand
	outlets []source.Outlet
	mock    *locatormock.Mock
	dsn     string
	store   *storage.Store
}

func newFixture(t *testing.T, brand station.Brand, outletCount int) *fixture {
	t.Parallel()
	outlets := locatormock.GenerateOutlets(brand, outletCount, time.Now())
	dsn := storagetest.CreateDatabase(t)
	return &fixture{t: t, brand: brand, outlets: outlets, mock: locatormock.Start(t, outlets), dsn: dsn, store: storagetest.OpenDSN(t, dsn)}
}

// importOutlets stores the mock's outlets as captured ageDays ago, and returns the stations.
func (f *fixture) importOutlets(ageDays int) []station.Station {
	outlets := locatormock.GenerateOutlets(f.brand, len(f.outlets), time.Now().AddDate(0, 0, -ageDays))
	_, err := ingest.Apply(f.t.Context(), f.store, ingest.Run{Outlets: outlets, Complete: true}, time.Now())
	require.NoError(f.t, err)
	return listStations(f.t, f.store)
}

// newRunner has its own connection pool and HTTP client, as another process would.
func (f *fixture) newRunner() *collect.Runner {
	runner, err := collect.NewRunner(f.brand, f.mock.Settings, storagetest.OpenDSN(f.t, f.dsn), slog.New(slog.DiscardHandler))
	require.NoError(f.t, err)
	return runner
}

func (f *fixture) startRun(options collection.Options) int64 {
	run, err := f.newRunner().StartRun(f.t.Context(), options)
	require.NoError(f.t, err)
	return run.ID
}

// collectOutlets executes a whole run and returns its stored record.
func (f *fixture) collectOutlets(options collection.Options) collection.Run {
	runID := f.startRun(options)
	_, err := f.newRunner().CompleteRun(f.t.Context(), runID, ignoreTask)
	require.NoError(f.t, err)
	run, err := f.store.GetCollectionRun(f.t.Context(), runID)
	require.NoError(f.t, err)
	return run
}

func ignoreTask(collection.Run) {}

func listStations(t *testing.T, store *storage.Store) []station.Station {
	stations, err := store.ListStations(t.Context())
	require.NoError(t, err)
	return stations
}

// removeDates returns the stations without their capture times.
func removeDates(stations []station.Station) []station.Station {
	var result []station.Station
	for _, s := range stations {
		s.DetailsCapturedAt, s.ProductsCapturedAt = time.Time{}, time.Time{}
		products := s.Products
		s.Products = nil
		for _, product := range products {
			product.VerifiedAt, product.PriceUpdatedAt = time.Time{}, time.Time{}
			s.Products = append(s.Products, product)
		}
		result = append(result, s)
	}
	return result
}

// listRenewedIDs returns the stations whose date is later in after than in before.
func listRenewedIDs(before, after []station.Station) []string {
	var ids []string
	for index := range before {
		if after[index].ConfirmedAt().After(before[index].ConfirmedAt()) {
			ids = append(ids, before[index].ID)
		}
	}
	return ids
}

func countRequests(requests []locatormock.Request, uriPart string) int {
	count := 0
	for _, request := range requests {
		if strings.Contains(request.URI, uriPart) {
			count++
		}
	}
	return count
}
