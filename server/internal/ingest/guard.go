package ingest

import (
	"context"
	"slices"
	"time"

	"sahifuel/server/internal/collection"
	"sahifuel/server/internal/hold"
	"sahifuel/server/internal/station"
	"sahifuel/server/internal/storage"
)

// runGuard takes the differences that exceed the limits of package hold out of a merge.
type runGuard struct {
	stored []station.Station
	merged *mergeResult
	brands []station.Brand
	now    time.Time
	// changes holds the pending changes of the run's brands, then the new ones.
	changes []*guardedChange
}

type guardedChange struct {
	*hold.Change
	items      []hold.Item
	isModified bool
	// holdsRunData is true when an item comes from this run, or from an earlier run of the same captures.
	holdsRunData bool
}

// loadRunGuard reads the pending changes of the brands of runs, without the items whose stations merged has captured again.
func loadRunGuard(ctx context.Context, tx *storage.Store, stored []station.Station, merged *mergeResult, runs []collection.IngestRun, now time.Time) (*runGuard, error) {
	pending, err := tx.ListPendingChanges(ctx)
	if err != nil {
		return nil, err
	}
	guard := &runGuard{stored: stored, merged: merged, now: now}
	for _, run := range runs {
		guard.brands = append(guard.brands, run.Brand)
	}
	for _, change := range pending {
		if !slices.Contains(guard.brands, change.Brand) {
			continue
		}
		items, err := tx.GetHeldItems(ctx, change.ID)
		if err != nil {
			return nil, err
		}
		guard.addPendingChange(change, items)
	}
	return guard, nil
}

func (g *runGuard) addPendingChange(change *hold.Change, items []hold.Item) {
	recaptured := g.merged.replacedListIndexes
	if change.Kind == hold.KindPositions {
		recaptured = g.merged.replacedDetailIndexes
	}
	guarded := &guardedChange{Change: change}
	for _, item := range items {
		index := g.merged.indexesByID[item.StationID]
		capturedAt, isInRun := g.merged.captureTimes[index]
		if recaptured[index] || isInRun && item.After.Retired {
			guarded.isModified = true
			continue
		}
		guarded.items = append(guarded.items, item)
		guarded.holdsRunData = guarded.holdsRunData || isInRun && capturedAt.Equal(item.CapturedAt)
	}
	g.changes = append(g.changes, guarded)
}

// holdLargeDifferences restores the stored state of the stations of each difference that is too large.
func (g *runGuard) holdLargeDifferences(differences []*difference) {
	// Every item is read before any is reverted, because a retirement can belong to two products.
	heldItems := map[*difference][]hold.Item{}
	for _, d := range differences {
		if items := g.holdIfTooLarge(d); items != nil {
			heldItems[d] = items
		}
	}
	for d, items := range heldItems {
		for i, item := range items {
			d.key.WriteState(&g.merged.stations[d.indexes[i]], item.Before)
		}
	}
}

// holdIfTooLarge adds the items of d to the pending change of its key, and returns them.
func (g *runGuard) holdIfTooLarge(d *difference) []hold.Item {
	change := &guardedChange{Change: &hold.Change{Key: d.key, Status: hold.StatusPending, HeldAt: g.now}}
	changeIndex := slices.IndexFunc(g.changes, func(pending *guardedChange) bool { return pending.Key == d.key })
	if changeIndex >= 0 {
		change = g.changes[changeIndex]
	}
	// A held retirement recurs without a new capture.
	otherItems := slices.DeleteFunc(slices.Clone(change.items), func(item hold.Item) bool {
		_, recurs := slices.BinarySearch(d.indexes, g.merged.indexesByID[item.StationID])
		return recurs
	})
	if !d.isTooLarge(len(otherItems)) {
		change.isModified = change.isModified || len(otherItems) < len(change.items)
		change.items = otherItems
		return nil
	}
	if changeIndex < 0 {
		g.changes = append(g.changes, change)
	}
	items := make([]hold.Item, len(d.indexes))
	for i, index := range d.indexes {
		items[i] = hold.Item{
			StationID:  g.stored[index].ID,
			CapturedAt: g.merged.captureTimes[index],
			Before:     d.key.ReadState(&g.stored[index]),
			After:      d.key.ReadState(&g.merged.stations[index]),
		}
	}
	if len(otherItems) == 0 {
		change.BaseCount = 0
	}
	change.items, change.BaseCount = slices.Concat(items, otherItems), max(change.BaseCount, d.baseCount)
	change.isModified, change.holdsRunData = true, true
	return items
}

// finishChanges updates each modified change from its items, and returns those that hold data of the run.
func (g *runGuard) finishChanges() []*hold.Change {
	var held []*hold.Change
	for _, change := range g.changes {
		switch {
		case len(change.items) == 0:
			change.SetStatus(hold.StatusSuperseded, "", g.now)
		case change.isModified:
			change.SetItems(change.items)
		}
		if change.holdsRunData {
			held = append(held, change.Change)
		}
	}
	return held
}

// saveChanges writes the modified changes. Call finishChanges first.
func (g *runGuard) saveChanges(ctx context.Context, tx *storage.Store) error {
	for _, change := range g.changes {
		if !change.isModified {
			continue
		}
		if err := tx.SaveHeldChange(ctx, change.Change); err != nil {
			return err
		}
		if err := tx.SaveHeldItems(ctx, change.ID, change.items); err != nil {
			return err
		}
		change.items = nil
	}
	// An undo after this run could restore values that it has replaced.
	return tx.DeleteClosedItems(ctx, g.brands)
}
