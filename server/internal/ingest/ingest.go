// Package ingest merges a run of outlet captures into the stored stations.
package ingest

import (
	"context"
	"fmt"
	"reflect"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"sahifuel/server/internal/collection"
	"sahifuel/server/internal/normalize"
	"sahifuel/server/internal/source"
	"sahifuel/server/internal/station"
	"sahifuel/server/internal/storage"
)

// Run is the output of one import or collection. It may mix brands.
type Run struct {
	Outlets []source.Outlet
	// SourceName replaces the default label, such as "IndianOil outlet locator".
	SourceName string
	// Complete claims that Outlets and ListedIDs hold every outlet of each brand in Outlets.
	Complete bool
	// ListedIDs holds station IDs that the source still lists, although it may not
	// have been possible to read them. The run retires none of them.
	ListedIDs map[string]bool
	// Force makes the captures stand whatever their dates, and holds nothing.
	Force bool
	// MaxDroppedPercent, unless zero, fails a run that drops a larger share of Outlets.
	MaxDroppedPercent int
	// DryRun computes the summary and writes nothing.
	DryRun bool
	// OnProgress, if set, receives the number of stations written and the total.
	OnProgress func(done, total int)
}

// Apply merges run into the stored stations in one transaction. Concurrent
// calls, from any process, take effect one after another.
func Apply(ctx context.Context, store *storage.Store, run Run, now time.Time) (Summary, error) {
	if length := utf8.RuneCountInString(run.SourceName); length > station.MaxSourceNameLength {
		return Summary{}, fmt.Errorf("source name has %d characters, limit %d", length, station.MaxSourceNameLength)
	}
	if run.OnProgress == nil {
		run.OnProgress = func(int, int) {}
	}
	summary := newSummary()
	captures := cleanOutlets(run.Outlets, now, &summary)
	if droppedCount := len(run.Outlets) - len(captures); run.MaxDroppedPercent > 0 && droppedCount*100 > len(run.Outlets)*run.MaxDroppedPercent {
		return Summary{}, fmt.Errorf("nothing was imported, because %d of %d records are invalid (%s)", droppedCount, len(run.Outlets), summary.formatDropReasons())
	}
	run.Outlets = nil // Lets the garbage collector free the raw records.

	err := store.UpdateStations(ctx, func(tx *storage.Store) (bool, error) {
		stored, err := tx.ListStations(ctx)
		if err != nil {
			return false, err
		}
		merged := mergeCaptures(stored, captures, run)
		captures = nil // Lets the garbage collector free the cleaned records before the write.
		brandRuns := summarizeBrandRuns(stored, merged, run.Complete, now)
		guard, err := applyRunRules(ctx, tx, stored, merged, brandRuns, run, now)
		if err != nil {
			return false, err
		}

		modified := listModified(stored, merged.stations)
		summary.addOutcome(stored, merged, brandRuns, len(modified))
		summary.Held = guard.finishChanges()
		if run.DryRun {
			return false, nil
		}
		return len(modified) > 0, saveRun(ctx, tx, modified, guard, brandRuns, run)
	})
	if err != nil {
		return Summary{}, err
	}
	return summary, nil
}

// applyRunRules applies the rules that judge the run as a whole to merged. The result has what they held.
func applyRunRules(ctx context.Context, tx *storage.Store, stored []station.Station, merged *mergeResult, brandRuns []collection.IngestRun, run Run, now time.Time) (*runGuard, error) {
	completeCaptures, err := tx.GetLatestCompleteCaptures(ctx)
	if err != nil {
		return nil, err
	}
	guard, err := loadRunGuard(ctx, tx, stored, merged, brandRuns, now)
	if err != nil {
		return nil, err
	}
	if run.Force {
		retireForForcedRun(merged, completeCaptures, brandRuns)
	} else {
		retireAbsentStations(merged, completeCaptures, brandRuns, run.ListedIDs)
		guard.holdLargeDifferences(comparePositions(stored, merged))
	}
	// A state is inferred from the position, and decides whether a listing is withheld.
	inferLocalities(merged.stations)
	withholdStateWideListings(merged)
	if !run.Force {
		guard.holdLargeDifferences(compareListings(stored, merged))
	}
	return guard, markStations(ctx, tx, stored, merged.stations, now)
}

// markStations sets the fields of stations that follow from the other stations, or from stored.
func markStations(ctx context.Context, tx *storage.Store, stored, stations []station.Station, now time.Time) error {
	overlay, err := tx.GetOverlay(ctx, station.DayOf(now))
	if err != nil {
		return err
	}
	markSharedPhones(stations)
	markPriceOutliers(stations)
	markMisplacedStations(stations)
	markE20Changes(stored, stations, overlay, now)
	return nil
}

func saveRun(ctx context.Context, tx *storage.Store, modified []*station.Station, guard *runGuard, brandRuns []collection.IngestRun, run Run) error {
	if err := guard.saveChanges(ctx, tx); err != nil {
		return err
	}
	if run.Force {
		if err := tx.MarkLaterRunsIncomplete(ctx, brandRuns); err != nil {
			return err
		}
	} else if err := tx.MarkLapsedPrices(ctx, modified); err != nil {
		return err
	}
	if err := tx.SaveStations(ctx, modified, run.OnProgress); err != nil {
		return err
	}
	return tx.SaveIngestRuns(ctx, brandRuns)
}

// cleanOutlets returns the valid captures, oldest first.
func cleanOutlets(outlets []source.Outlet, now time.Time, summary *Summary) []*normalize.Capture {
	cleaned := make([]normalize.Capture, len(outlets))
	dropReasons := make([]normalize.DropReason, len(outlets))
	// Cleaning text is most of an import's CPU time.
	runInParallel(len(outlets), func(i int) { cleaned[i], dropReasons[i] = normalize.CleanOutlet(outlets[i], now) })

	captures := make([]*normalize.Capture, 0, len(outlets))
	for i, dropReason := range dropReasons {
		if dropReason != "" {
			summary.Dropped[dropReason]++
			continue
		}
		for _, name := range cleaned[i].UnknownProductNames {
			summary.UnknownProducts[name]++
		}
		captures = append(captures, &cleaned[i])
	}
	slices.SortStableFunc(captures, func(a, b *normalize.Capture) int { return a.CapturedAt.Compare(b.CapturedAt) })
	return captures
}

// listModified returns the new and changed stations. merged starts with the stations of stored.
func listModified(stored, merged []station.Station) []*station.Station {
	var modified []*station.Station
	for i := range merged {
		if i >= len(stored) || !reflect.DeepEqual(&stored[i], &merged[i]) {
			modified = append(modified, &merged[i])
		}
	}
	// InnoDB inserts fastest in primary key order.
	slices.SortFunc(modified, func(a, b *station.Station) int { return strings.Compare(a.ID, b.ID) })
	return modified
}
