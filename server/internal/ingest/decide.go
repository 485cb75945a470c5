package ingest

import (
	"context"
	"errors"
	"fmt"
	"reflect"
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

func applyHeldItems(ctx context.Context, tx *storage.Store, change *hold.Change, now time.Time) error {
	items, err := tx.GetHeldItems(ctx, change.ID)
	if err != nil {
		return err
	}
	itemsByID := make(map[string]*hold.Item, len(items))
	for i := range items {
		itemsByID[items[i].StationID] = &items[i]
	}
	stored, err := tx.ListStations(ctx)
	if err != nil {
		return err
	}
	stations := slices.Clone(stored)
	for i := range stations {
		if item := itemsByID[stations[i].ID]; item != nil {
			change.ApplyItem(&stations[i], *item)
		}
	}
	inferLocalities(stations)
	if err := markStations(ctx, tx, stored, stations, now); err != nil {
		return err
	}
	return saveDifferences(ctx, tx, stored, stations)
}

// saveDifferences rewrites only the product lists that differ, because they are most of a write's time.
func saveDifferences(ctx context.Context, tx *storage.Store, stored, stations []station.Station) error {
	var withProducts, withoutProducts []*station.Station
	for i := range stations {
		if s := &stations[i]; !slices.Equal(stored[i].Products, s.Products) {
			withProducts = append(withProducts, s)
		} else if !reflect.DeepEqual(&stored[i], s) {
			withoutProducts = append(withoutProducts, s)
		}
	}
	if err := tx.SaveStationsWithoutProducts(ctx, withoutProducts); err != nil {
		return fmt.Errorf("save stations to MySQL: %w", err)
	}
	return tx.SaveStations(ctx, withProducts, func(int, int) {})
}
