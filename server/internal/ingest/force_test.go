package ingest_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/ingest"
	"sahifuel/server/internal/source"
)

func (f fixture) applyForced(outlets ...source.Outlet) ingest.Summary {
	return f.applyRun(ingest.Run{Outlets: outlets, Complete: true, Force: true})
}

func TestForcedSnapshotRestoresEveryStation(t *testing.T) {
	for name, createOutlets := range faultyRuns {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.applyComplete(newMixedOutlets(20, 0)...)
			expected := f.listStationsWithoutE20ChangeTime()
			f.applyForced(createOutlets()...)
			require.NotEqual(t, expected, f.listStationsWithoutE20ChangeTime())

			f.applyForced(newMixedOutlets(20, 0)...)

			require.Equal(t, expected, f.listStationsWithoutE20ChangeTime())
		})
	}
}

func TestForcedRunMovesAPinAnyDistance(t *testing.T) {
	f := newFixture(t)
	f.applyComplete(moveNorth(newOutlets(1, 1, 5), 100)...)

	f.applyForced(newOutlet(1, 0))

	require.Zero(t, f.getOffsetKm())
}

func TestForcedRunKeepsItsNewestDuplicate(t *testing.T) {
	f := newFixture(t)

	f.applyForced(newOutlet(1, 5, "XP100"), newOutlet(1, 0, "Petrol"))

	require.Equal(t, []string{"XP100 2026-01-06"}, f.formatProducts("iocl-1"))
}

func TestForcedEmptyProductListRemovesOnlyLaterProducts(t *testing.T) {
	f := newFixture(t)
	f.applyComplete(newOutlet(1, 0, "XP100"), newOutlet(2, 9, "XP100"))

	f.applyForced(newOutlets(1, 2, 5)...)

	require.Equal(t, []string{"XP100 2026-01-01"}, f.formatProducts("iocl-1"))
	require.Empty(t, f.formatProducts("iocl-2"))
}

func TestForcedRunKeepsManualProduct(t *testing.T) {
	f := newFixture(t)
	f.applyComplete(newOutlet(1, 5, "Petrol"))
	f.addManualE85("iocl-1", 6)

	f.applyForced(newOutlet(1, 0, "Petrol"))

	require.Equal(t, []string{"E85 2026-01-07", "Petrol 2026-01-01"}, f.formatProducts("iocl-1"))
}

func TestForcedRunKeepsALaterOutletWithAManualProduct(t *testing.T) {
	f := newFixture(t)
	f.applyComplete(newOutlets(1, 10, 5)...)
	f.addManualE85("iocl-10", 6)

	require.Zero(t, f.applyForced(newOutlets(1, 9, 0)...).Retired)
}

func TestForcedRunSupersedesAPendingChange(t *testing.T) {
	f := newFixture(t)
	f.holdChange(newMixedOutlets(0, 1))

	f.applyForced(newMixedOutlets(20, 0)...)

	require.Empty(t, f.listPendingChanges())
}

func TestOutletThatOnlyALaterRunListedStaysRetiredUntilItIsListedAgain(t *testing.T) {
	f := newFixture(t)
	f.applyComplete(newOutlets(1, 10, 5)...)

	f.applyForced(newOutlets(1, 9, 0)...)
	f.applyComplete(newOutlets(1, 9, 1)...)
	require.True(t, f.getStation("iocl-10").Retired)

	f.applyComplete(newOutlets(1, 10, 5)...)
	require.False(t, f.getStation("iocl-10").Retired)
}

func TestIncompleteForcedRunRetiresNothing(t *testing.T) {
	f := newFixture(t)
	f.applyComplete(newOutlets(1, 10, 5)...)

	require.Zero(t, f.applyForced(newOutlets(1, 7, 0)...).Retired)
}

func TestRunThatAForcedOneReplacedRetiresNoLaterOutlet(t *testing.T) {
	f := newFixture(t)
	f.applyComplete(newOutlets(1, 10, 200)...)
	f.applyForced(newOutlets(1, 10, 0)...)

	require.Zero(t, f.applyComplete(newOutlets(1, 11, 1)...).Retired)
}
