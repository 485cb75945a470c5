package collect_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"sahifuel/server/internal/collect"
	"sahifuel/server/internal/collection"
	"sahifuel/server/internal/ingest"
	"sahifuel/server/internal/locatormock"
	"sahifuel/server/internal/station"
	"sahifuel/server/internal/storage/storagetest"
)

func TestSweepStoresTheSameStationsAsAnImport(t *testing.T) {
	// 220 outlets put 110 in each city, more than one BPCL reply holds.
	for brand, outletCount := range map[station.Brand]int{station.BrandIOCL: 30, station.BrandHPCL: 30, station.BrandBPCL: 220} {
		t.Run(string(brand), func(t *testing.T) {
			f := newFixture(t, brand, outletCount)
			imported := storagetest.Open(t)
			_, err := ingest.Apply(t.Context(), imported, ingest.Run{Outlets: f.outlets, Complete: true}, time.Now())
			require.NoError(t, err)

			run := f.collectOutlets(sweep)

			assert.Equal(t, collection.OutcomeComplete, run.Outcome)
			assert.Equal(t, outletCount, run.OutletCount)
			assert.Equal(t, removeDates(listStations(t, imported)), removeDates(listStations(t, f.store)))
		})
	}
}

func TestRefreshRequestsOnlyThePricesOfSpecialtyStations(t *testing.T) {
	f := newFixture(t, station.BrandHPCL, 6)
	before := f.importOutlets(3)

	run := f.collectOutlets(refresh)

	assert.Equal(t, collection.OutcomeComplete, run.Outcome)
	assert.Equal(t, []string{"hpcl-500000", "hpcl-500003"}, listRenewedIDs(before, listStations(t, f.store)))
	assert.Zero(t, countRequests(f.mock.TakeRequests(), "/Home"))
}

func TestRefreshUpdatesABPCLPrice(t *testing.T) {
	f := newFixture(t, station.BrandBPCL, 2)
	f.importOutlets(3)
	f.mock.SetFault(locatormock.ReplaceText("167.35", "171"))

	f.collectOutlets(refresh)

	assert.Equal(t, station.Paise(17100), listStations(t, f.store)[0].Products[0].Price)
}

func TestBPCLPriceKeepsTheLocatorsDate(t *testing.T) {
	f := newFixture(t, station.BrandBPCL, 1)
	f.importOutlets(3)

	f.collectOutlets(refresh)

	assert.Equal(t, "2026-07-14", station.DayOf(listStations(t, f.store)[0].Products[0].PriceUpdatedAt).String())
}

func TestRefreshWithoutSpecialtyStationsStartsNoRun(t *testing.T) {
	f := newFixture(t, station.BrandIOCL, 1)

	_, err := f.newRunner().StartRun(t.Context(), refresh)

	require.ErrorIs(t, err, collect.ErrNothingToRefresh)
}

func TestSweepReadsPagesOnlyForSpecialtyStationsAndOldDetails(t *testing.T) {
	for name, test := range map[string]struct{ ageDays, expectedPageCount int }{"recent": {7, 2}, "old": {80, 6}} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t, station.BrandIOCL, 6)
			f.importOutlets(test.ageDays)

			f.collectOutlets(sweep)

			requests := f.mock.TakeRequests()
			assert.Equal(t, test.expectedPageCount, countRequests(requests, "/Home"))
			assert.Equal(t, 6, countRequests(requests, "getPetrolPrices"))
		})
	}
}

func TestSweepFallsBackToTheLocationsSitemap(t *testing.T) {
	f := newFixture(t, station.BrandHPCL, 2)
	f.mock.SetFault(locatormock.RespondWithStatus("/sitemap.xml", http.StatusNotFound))

	assert.Equal(t, 2, f.collectOutlets(sweep).OutletCount)
}

func TestCardsWithoutAProductRemoveIt(t *testing.T) {
	f := newFixture(t, station.BrandIOCL, 1)
	f.importOutlets(3)
	f.outlets[0].Products = f.outlets[0].Products[:2]
	f.mock.SetOutlets(f.outlets)

	f.collectOutlets(refresh)

	products := listStations(t, f.store)[0].Products
	require.Len(t, products, 1)
	assert.Equal(t, "Petrol", products[0].Name)
}

func TestCompleteSweepRetiresALongAbsentOutlet(t *testing.T) {
	f := newFixture(t, station.BrandIOCL, 10)
	f.importOutlets(100)
	f.mock.SetOutlets(f.outlets[1:])

	f.collectOutlets(sweep)

	assert.True(t, listStations(t, f.store)[0].Retired)
}

func TestDistantMoveKeepsTheStoredPosition(t *testing.T) {
	f := newFixture(t, station.BrandIOCL, 1)
	f.importOutlets(3)
	f.mock.SetFault(locatormock.ReplaceText(`"18.5"`, `"19.5"`))

	f.collectOutlets(sweep)

	moved := listStations(t, f.store)[0]
	assert.Equal(t, station.Position{Lat: 18.5, Lng: 73.8}, moved.Position)
	assert.Equal(t, &station.Position{Lat: 19.5, Lng: 73.8}, moved.MovedPosition)
}

func TestOutletLimitEndsTheRunBeforeTheNextDistrict(t *testing.T) {
	f := newFixture(t, station.BrandIOCL, 10)

	run := f.collectOutlets(collection.Options{Kind: collection.KindSweep, OutletLimit: 2})

	assert.Equal(t, collection.OutcomePartial, run.Outcome)
	assert.Len(t, listStations(t, f.store), 2)
	assert.Equal(t, 1, countRequests(f.mock.TakeRequests(), ".xml.gz"))
}

func TestDryRunStoresNoStation(t *testing.T) {
	f := newFixture(t, station.BrandIOCL, 3)

	run := f.collectOutlets(collection.Options{Kind: collection.KindSweep, DryRun: true})

	assert.Equal(t, 3, run.OutletCount)
	assert.Empty(t, listStations(t, f.store))
}

func TestFinishedRunKeepsNoStagedOutlets(t *testing.T) {
	f := newFixture(t, station.BrandIOCL, 3)

	staged, err := f.store.ListStagedOutlets(t.Context(), f.collectOutlets(sweep).ID)

	require.NoError(t, err)
	assert.Empty(t, staged)
}

func TestInterruptedRunResumesWithoutRepeatingTasks(t *testing.T) {
	f := newFixture(t, station.BrandIOCL, 10)
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	_, err := f.newRunner().CompleteRun(ctx, f.startRun(sweep), func(run collection.Run) {
		if run.OutletCount == 4 {
			cancel()
		}
	})
	require.ErrorIs(t, err, context.Canceled)

	run := f.collectOutlets(sweep)

	assert.Equal(t, collection.OutcomeComplete, run.Outcome)
	assert.Len(t, listStations(t, f.store), 10)
	assert.Equal(t, 10, countRequests(f.mock.TakeRequests(), "getPetrolPrices"))
}

func TestConcurrentProcessesShareARunWithoutRepeatingTasks(t *testing.T) {
	f := newFixture(t, station.BrandIOCL, 150)
	runID := f.startRun(sweep)

	var group errgroup.Group
	for _, runner := range []*collect.Runner{f.newRunner(), f.newRunner()} {
		group.Go(func() error {
			_, err := runner.CompleteRun(t.Context(), runID, ignoreTask)
			return err
		})
	}

	require.NoError(t, group.Wait())
	assert.Len(t, listStations(t, f.store), 150)
	assert.Equal(t, 150, countRequests(f.mock.TakeRequests(), "getPetrolPrices"))
}

// A slow machine only widens the gaps, so the lower bound cannot fail by chance.
func TestRequestIntervalHoldsAcrossProcesses(t *testing.T) {
	f := newFixture(t, station.BrandIOCL, 12)
	f.importOutlets(3)
	f.mock.Settings.RequestInterval = 30 * time.Millisecond

	var group errgroup.Group
	for _, runID := range []int64{f.startRun(sweep), f.startRun(refresh)} {
		runner := f.newRunner()
		group.Go(func() error {
			_, err := runner.CompleteRun(t.Context(), runID, ignoreTask)
			return err
		})
	}

	require.NoError(t, group.Wait())
	requests := f.mock.TakeRequests()
	require.Len(t, requests, 25)
	for index, request := range requests[1:] {
		assert.GreaterOrEqual(t, request.ReceivedAt.Sub(requests[index].ReceivedAt), 30*time.Millisecond)
	}
}
