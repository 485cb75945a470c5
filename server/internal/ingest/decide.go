package ingest

import (
	"context"
	"errors"
	"slices"
	"time"

	"sahifuel/server/internal/hold"
	"sahifuel/server/internal/station"
	"sahifuel/server/internal/storage"
)

// ErrChangeOutdated reports that a run or another maintainer has changed a held change since it was shown.
var ErrChangeOutdated = errors.New("held change has another revision or status")

// Decision is a maintainer's answer to the held change that they saw.
type Decision struct {
	ChangeID int64
	Revision int
	// Status is hold.StatusAccepted or hold.StatusDiscarded, or hold.StatusPending to undo either.
	Status     hold.Status
	Maintainer string
}

// DecideChange applies decision, and reports whether that changed stations. Call it inside storage.UpdateStations.
func DecideChange(ctx context.Context, tx *storage.Store, decision Decision, now time.Time) (change *hold.Change, changesStations bool, err error) {
	if change, err = tx.GetHeldChange(ctx, decision.ChangeID); err != nil {
		return nil, false, err
	}
	isAllowed := change.IsPending()
	if decision.Status == hold.StatusPending {
		isAllowed = change.CanBeUndone()
	}
	if !isAllowed || change.Revision != decision.Revision {
		return nil, false, ErrChangeOutdated
	}
	changesStations = change.Status == hold.StatusAccepted || decision.Status == hold.StatusAccepted
	change.SetStatus(decision.Status, decision.Maintainer, now)
	if err := tx.SaveHeldChange(ctx, change); err != nil || !changesStations {
		return change, false, err
	}
	return change, true, applyHeldItems(ctx, tx, change, now)
}

// applyHeldItems gives the stations the run's values if change is accepted, and otherwise their earlier ones.
func applyHeldItems(ctx context.Context, tx *storage.Store, change *hold.Change, now time.Time) error {
	items, err := tx.GetHeldItems(ctx, change.ID)
	if err != nil {
		return err
	}
	statesByID := make(map[string]hold.State, len(items))
	for _, item := range items {
		statesByID[item.StationID] = item.Before
		if change.Status == hold.StatusAccepted {
			statesByID[item.StationID] = item.GetAcceptedState()
		}
	}
	stored, err := tx.ListStations(ctx)
	if err != nil {
		return err
	}
	stations := slices.Clone(stored)
	for i := range stations {
		if state, isHeld := statesByID[stations[i].ID]; isHeld {
			change.WriteState(&stations[i], state)
		}
	}
	inferLocalities(stations)
	if err := markStations(ctx, tx, stored, stations, now); err != nil {
		return err
	}
	return tx.SaveStations(ctx, listModified(stored, stations), func(int, int) {})
}

// markStations sets the fields of stations that follow from the other stations, or from stored.
func markStations(ctx context.Context, tx *storage.Store, stored, stations []station.Station, now time.Time) error {
	corrections, err := tx.GetFeedCorrections(ctx)
	if err != nil {
		return err
	}
	markSharedPhones(stations)
	markPriceOutliers(stations)
	markMisplacedStations(stations)
	markDelistedStations(stored, stations, corrections, now)
	return nil
}
