// Package ingest merges a run of outlet captures into the stored stations.
package ingest

import (
	"context"
	"fmt"
	"reflect"
	"runtime"
	"slices"
	"strings"
	"sync"
	"time"
	"unicode/utf8"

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
	summary := Summary{Dropped: map[normalize.DropReason]int{}, UnknownProducts: map[string]int{}}
	captures := cleanOutlets(run.Outlets, now, &summary)
	run.Outlets = nil // Lets the garbage collector free the raw records.

	err := store.UpdateStations(ctx, func(tx *storage.Store) (bool, error) {
		stored, err := tx.ListStations(ctx)
		if err != nil {
			return false, err
		}
		completeCaptures, err := tx.GetLatestCompleteCaptures(ctx)
		if err != nil {
			return false, err
		}

		merged := mergeCaptures(stored, captures, run.SourceName)
		captures = nil // Lets the garbage collector free the cleaned records before the write.
		brandRuns := summarizeBrandRuns(stored, merged, run.Complete, now)
		retireAbsentStations(merged, completeCaptures, brandRuns, run.ListedIDs)
		inferLocalities(merged.stations)
		markSharedPhones(merged.stations)
		withholdStateWideListings(merged)

		modified := listModified(stored, merged.stations)
		summary.addOutcome(stored, merged, brandRuns, len(modified))
		if run.DryRun {
			return false, nil
		}
		if err := tx.SaveStations(ctx, modified, run.OnProgress); err != nil {
			return false, err
		}
		return len(modified) > 0, tx.SaveIngestRuns(ctx, brandRuns)
	})
	if err != nil {
		return Summary{}, err
	}
	return summary, nil
}

// cleanOutlets returns the valid captures, oldest first.
func cleanOutlets(outlets []source.Outlet, now time.Time, summary *Summary) []*normalize.Capture {
	cleaned := make([]normalize.Capture, len(outlets))
	dropReasons := make([]normalize.DropReason, len(outlets))
	// Cleaning text is most of an import's CPU time.
	workerCount := runtime.GOMAXPROCS(0)
	var workers sync.WaitGroup
	for worker := range workerCount {
		workers.Go(func() {
			for i := worker; i < len(outlets); i += workerCount {
				cleaned[i], dropReasons[i] = normalize.CleanOutlet(outlets[i], now)
			}
		})
	}
	workers.Wait()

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
