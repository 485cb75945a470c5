package ingest_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/hold"
	"sahifuel/server/internal/ingest"
	"sahifuel/server/internal/source"
	"sahifuel/server/internal/station"
	"sahifuel/server/internal/storage"
)

// faultyRuns each give one held change after newMixedOutlets(20, 0).
var faultyRuns = map[string]func() []source.Outlet{
	"lost listings":   func() []source.Outlet { return newMixedOutlets(0, 1) },
	"retired outlets": func() []source.Outlet { return newOutlets(21, 200, 100, "Petrol") },
	"gained listings": func() []source.Outlet { return newMixedOutlets(60, 1) },
	"doubled prices":  func() []source.Outlet { return setPrices(newOutlets(1, 20, 1, "XP100", "Petrol"), 221) },
	"erased prices":   func() []source.Outlet { return setPrices(newOutlets(1, 20, 1, "XP100", "Petrol"), 1105) },
	"far pins":        func() []source.Outlet { return moveNorth(newMixedOutlets(20, 1), 8) },
	"moved pins":      func() []source.Outlet { return moveNorth(newMixedOutlets(20, 1), 4) },
}

func (f fixture) holdChange(outlets []source.Outlet) *hold.Change {
	f.applyComplete(newMixedOutlets(20, 0)...)
	held := f.applyComplete(outlets...).Held
	require.Len(f.t, held, 1)
	return held[0]
}

// decideChange sets the status of change, whose revision has since grown by revisionOffset.
func (f fixture) decideChange(change *hold.Change, revisionOffset int, status hold.Status) error {
	decision := ingest.Decision{ChangeID: change.ID, Revision: change.Revision + revisionOffset, Status: status, Maintainer: "Asha"}
	return f.store.UpdateStations(f.t.Context(), func(tx *storage.Store) (bool, error) {
		_, changesStations, err := ingest.DecideChange(f.t.Context(), tx, decision, now)
		return changesStations, err
	})
}

// listStationsWithoutE20ChangeTime leaves out the one field that records a decision and its undo.
func (f fixture) listStationsWithoutE20ChangeTime() []station.Station {
	stations := f.listStations()
	for i := range stations {
		stations[i].E20ChangedAt = now
	}
	return stations
}

func TestAcceptedChangeGivesTheDataOfTheRun(t *testing.T) {
	for name, createOutlets := range faultyRuns {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			change := f.holdChange(createOutlets())

			require.NoError(t, f.decideChange(change, 0, hold.StatusAccepted))

			require.Zero(t, f.applyRun(ingest.Run{Outlets: createOutlets(), Complete: true, Force: true, DryRun: true}).Changed)
		})
	}
}

func TestUndoneAcceptanceRestoresEveryStation(t *testing.T) {
	for name, createOutlets := range faultyRuns {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			change := f.holdChange(createOutlets())
			expected := f.listStationsWithoutE20ChangeTime()
			require.NoError(t, f.decideChange(change, 0, hold.StatusAccepted))
			require.NotEqual(t, expected, f.listStationsWithoutE20ChangeTime())

			require.NoError(t, f.decideChange(change, 1, hold.StatusPending))

			require.Equal(t, expected, f.listStationsWithoutE20ChangeTime())
			require.Len(t, f.listPendingChanges(), 1)
		})
	}
}

func TestDiscardedChangeLeavesTheStations(t *testing.T) {
	f := newFixture(t)
	change := f.holdChange(newMixedOutlets(0, 1))

	require.NoError(t, f.decideChange(change, 0, hold.StatusDiscarded))

	require.Equal(t, 20, f.countPublishedXP100())
	require.Empty(t, f.listPendingChanges())
}

func TestFaultIsHeldAgainAfterItWasDiscarded(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.decideChange(f.holdChange(newMixedOutlets(0, 1)), 0, hold.StatusDiscarded))

	require.Len(t, f.applyComplete(newMixedOutlets(0, 2)...).Held, 1)
}

func TestAcceptedMoveLeavesAStationThatAwaitsItsOwnDecision(t *testing.T) {
	f := newFixture(t)
	f.applyComplete(append(newMixedOutlets(20, -2), moveNorth(newOutlets(1, 1, 0), 900)...)...)
	outlets := moveNorth(newMixedOutlets(20, 1), 4)
	moveNorth(outlets[:1], 900)

	require.NoError(t, f.decideChange(f.applyComplete(outlets...).Held[0], 0, hold.StatusAccepted))

	require.Zero(t, f.getOffsetKm())
}

func TestLaterMovesAreMeasuredFromAnAcceptedMove(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.decideChange(f.holdChange(moveNorth(newMixedOutlets(20, 1), 4)), 0, hold.StatusAccepted))

	require.Empty(t, f.applyComplete(moveNorth(newMixedOutlets(20, 2), 4.1)...).Held)
}

func TestOpposingDecisionIsRefused(t *testing.T) {
	f := newFixture(t)
	change := f.holdChange(newMixedOutlets(0, 1))
	require.NoError(t, f.decideChange(change, 0, hold.StatusDiscarded))

	require.ErrorIs(t, f.decideChange(change, 0, hold.StatusAccepted), ingest.ErrChangeOutdated)
}

func TestDecisionOnAChangeThatARunHasUpdatedIsRefused(t *testing.T) {
	f := newFixture(t)
	change := f.holdChange(newMixedOutlets(10, 1))
	f.applyComplete(newMixedOutlets(0, 2)...)

	require.ErrorIs(t, f.decideChange(change, 0, hold.StatusAccepted), ingest.ErrChangeOutdated)
}

func TestUndoAfterALaterRunIsRefused(t *testing.T) {
	f := newFixture(t)
	change := f.holdChange(newMixedOutlets(0, 1))
	require.NoError(t, f.decideChange(change, 0, hold.StatusAccepted))
	f.applyComplete(newMixedOutlets(0, 2)...)

	require.ErrorIs(t, f.decideChange(change, 1, hold.StatusPending), ingest.ErrChangeOutdated)
}

func TestAcceptedChangeLeavesAStationRetiredThatALaterRunRetired(t *testing.T) {
	f := newFixture(t)
	f.holdChange(setPrices(newOutlets(1, 20, 1, "XP100", "Petrol"), 221))
	f.applyComplete(newMixedOutlets(20, 100)[3:]...)

	require.NoError(t, f.decideChange(f.listPendingChanges()[0], 0, hold.StatusAccepted))

	require.True(t, f.getStation("iocl-1").Retired)
}
