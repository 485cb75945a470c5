package worker_test

import (
	"fmt"
	"os"
	"slices"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/feed"
	"sahifuel/server/internal/ingest"
	"sahifuel/server/internal/source"
	"sahifuel/server/internal/source/dataset"
	"sahifuel/server/internal/station"
	"sahifuel/server/internal/storage"
	"sahifuel/server/internal/storage/storagetest"
)

func TestNationalCollectionPublishesTheSameFeedAsAnImport(t *testing.T) {
	directory := os.Getenv("OUTLET_DATASET_DIR")
	if directory == "" || os.Getenv("NATIONAL_COLLECTION_TEST") == "" {
		t.Skip("OUTLET_DATASET_DIR and NATIONAL_COLLECTION_TEST are not both set")
	}
	outlets := readLatestCaptures(t, directory)
	imported := storagetest.Open(t)
	_, err := ingest.Apply(t.Context(), imported, ingest.Run{Outlets: outlets, Complete: true}, time.Now())
	require.NoError(t, err)
	d := newDeployment(t, outlets)
	d.environment["WORKER_SOURCES"] = "iocl,hpcl,bpcl"

	startedAt := time.Now()
	command := d.startWorker()
	d.waitForOutcomes(time.Hour,
		"bpcl refresh complete", "bpcl sweep complete", "hpcl refresh complete", "hpcl sweep complete", "iocl refresh complete", "iocl sweep complete")
	duration := time.Since(startedAt)
	require.NoError(t, command.Process.Signal(os.Interrupt))
	require.NoError(t, command.Wait())

	expected, actual := describeFeed(t, imported), describeFeed(t, d.store)
	t.Logf("%d outlets, %d requests, %d published stations, %s, worker CPU time %s, worker maxrss %d",
		len(outlets), len(d.mock.TakeRequests()), len(actual), duration.Round(time.Second),
		command.ProcessState.UserTime()+command.ProcessState.SystemTime(), command.ProcessState.SysUsage().(*syscall.Rusage).Maxrss)
	for index := range min(len(expected), len(actual)) {
		require.Equal(t, expected[index], actual[index])
	}
	require.Len(t, actual, len(expected))
}

// readLatestCaptures returns one capture of each outlet of the brands that have a collector.
func readLatestCaptures(t *testing.T, directory string) []source.Outlet {
	outlets, err := dataset.Read(t.Context(), directory, func(int, int) {})
	require.NoError(t, err)
	slices.SortStableFunc(outlets, func(a, b source.Outlet) int { return b.CapturedAt.Compare(a.CapturedAt) })
	seen := map[string]bool{}
	return slices.DeleteFunc(outlets, func(outlet source.Outlet) bool {
		id := station.FormatID(outlet.Brand, outlet.OutletID)
		isRepeated := seen[id]
		seen[id] = true
		return isRepeated || !slices.Contains([]station.Brand{station.BrandIOCL, station.BrandHPCL, station.BrandBPCL}, outlet.Brand)
	})
}

// describeFeed returns every published field of each station, except its dates.
func describeFeed(t *testing.T, store *storage.Store) []string {
	published, err := feed.LoadStationSet(t.Context(), store, station.DayOf(time.Now()))
	require.NoError(t, err)
	var descriptions []string
	for _, s := range slices.Concat(published.Specialty, published.E20Only) {
		description := fmt.Sprintf("%s %s %+v", s.ID, s.SourceName, s.Details)
		for _, product := range s.Products {
			description += fmt.Sprintf(", %s %s %d", product.Name, product.Grade, product.Price)
		}
		descriptions = append(descriptions, description)
	}
	return descriptions
}
