package ingest_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"sahifuel/server/internal/ingest"
	"sahifuel/server/internal/source"
)

func TestSummaryCountsEveryOutcome(t *testing.T) {
	f := newFixture(t)
	f.applyComplete(newOutlets(1, 2, 0, "Petrol")...)
	outside := newOutlet(4, 1)
	outside.Details.Lat = 1

	summary := f.applyComplete(newOutlet(1, 1, "Petrol"), newOutlet(3, 1, "XP105"), outside, removeDetails(newOutlet(5, 1, "Petrol")))

	require.Equal(t, `Added: 1
Changed: 1
Retired: 0
Moved over 5 km, held for review: 0
Withheld area-wide listings: 0
Prices far from their neighbours', not published: 0
Far from their PIN code: 0
Listings gained: 0
Listings lost: 0
Dropped: 2
  coordinates outside India: 1
  prices for an unknown outlet: 1
Unknown product names: 1
  XP105: 1
Incomplete run for IndianOil: nothing retired
`, summary.String())
}

func TestSummaryCountsListingsGainedAndLostByProduct(t *testing.T) {
	f := newFixture(t)
	f.applyComplete(newOutlets(1, 3, 0, "XP100", "Petrol")...)

	summary := f.applyRun(ingest.Run{Outlets: append(newOutlets(2, 3, 1, "E85", "Petrol"), newOutlet(4, 1, "Petrol")), DryRun: true})

	require.Contains(t, summary.String(), "Listings gained: 3\n  E85: 2\n  Petrol: 1\nListings lost: 2\n  XP100: 2\n")
}

func TestRunThatDropsMostRecordsFailsAndWritesNothing(t *testing.T) {
	f := newFixture(t)
	outlets := newOutlets(1, 3, 0, "Petrol")
	outlets[0].Details.Lat, outlets[1].Brand = 0, "other"

	_, err := ingest.Apply(t.Context(), f.store, ingest.Run{Outlets: outlets, MaxDroppedPercent: 50}, now)

	require.EqualError(t, err, "nothing was imported, because 2 of 3 records are invalid (coordinates outside India: 1, unknown brand: 1)")
	require.Empty(t, f.listStations())
}

func TestRunThatDropsHalfItsRecordsIsApplied(t *testing.T) {
	outlets := newOutlets(1, 2, 0, "Petrol")
	outlets[0].Details.Lat = 0

	require.Equal(t, 1, newFixture(t).applyRun(ingest.Run{Outlets: outlets, MaxDroppedPercent: 50}).Added)
}

func TestRepeatedRunChangesNothing(t *testing.T) {
	f := newFixture(t)
	outlets := []source.Outlet{newOutlet(1, 0, "XP100", "Petrol"), newOutlet(2, 0), newOutlet(3, 0, "Diesel")}
	outlets[0].CapturedAt = outlets[0].CapturedAt.Add(123456789)
	outlets[2].Details.City = ""
	f.applyComplete(outlets...)

	summary := f.applyComplete(outlets...)

	require.Zero(t, summary.Added+summary.Changed)
	require.EqualValues(t, 1, f.getRevision())
}

func TestDryRunCountsAndWritesNothing(t *testing.T) {
	f := newFixture(t)

	summary := f.applyRun(ingest.Run{Outlets: newOutlets(1, 3, 0, "Petrol"), DryRun: true})

	require.Equal(t, 3, summary.Added)
	require.Empty(t, f.listStations())
	require.Zero(t, f.getRevision())
}

func TestSourceNameReplacesDefaultLabel(t *testing.T) {
	f := newFixture(t)

	f.applyPartial(newOutlet(1, 0))
	f.applyRun(ingest.Run{Outlets: newOutlets(2, 2, 0), SourceName: "Sample data"})

	require.Equal(t, "IndianOil outlet locator", f.getStation("iocl-1").SourceName)
	require.Equal(t, "Sample data", f.getStation("iocl-2").SourceName)
}

func TestInterruptedRunLeavesDatabaseUnchanged(t *testing.T) {
	f := newFixture(t)
	f.applyComplete(newOutlet(1, 0, "XP100"))
	before := f.listStations()
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	run := ingest.Run{Outlets: newOutlets(1, 1500, 1, "Petrol"), OnProgress: func(int, int) { cancel() }}

	_, err := ingest.Apply(ctx, f.store, run, now)

	require.Error(t, err)
	require.Equal(t, before, f.listStations())
	require.EqualValues(t, 1, f.getRevision())
}

func TestConcurrentRunsKeepNewestCapture(t *testing.T) {
	f := newFixture(t)
	var runs errgroup.Group

	for dayOffset := 9; dayOffset >= 0; dayOffset-- {
		runs.Go(func() error {
			_, err := ingest.Apply(t.Context(), f.store, ingest.Run{Outlets: newOutlets(1, 5, dayOffset, "Petrol")}, now)
			return err
		})
	}

	require.NoError(t, runs.Wait())
	require.Equal(t, []string{"Petrol 2026-01-10"}, f.formatProducts("iocl-1"))
}

func TestPhoneSharedByElevenOutletsIsFlaggedAcrossRuns(t *testing.T) {
	f := newFixture(t)
	outlets := newOutlets(1, 11, 0)
	for _, outlet := range outlets {
		outlet.Details.Phone = "9000012345"
	}

	f.applyPartial(outlets[:10]...)
	require.False(t, f.getStation("iocl-1").PhoneShared)

	f.applyPartial(outlets[10])
	require.True(t, f.getStation("iocl-1").PhoneShared)
}
