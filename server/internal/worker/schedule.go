package worker

import (
	"context"
	"errors"
	"time"

	"sahifuel/server/internal/collect"
	"sahifuel/server/internal/collection"
	"sahifuel/server/internal/station"
)

// Both times are measured from the Indian midnight. The companies revise their prices at 06:00.
const (
	refreshTime  = 6*time.Hour + 15*time.Minute
	sweepTime    = 7 * time.Hour
	sweepWeekday = time.Sunday
)

// getLatestDueTime returns the most recent scheduled start of kind, at or before now.
func getLatestDueTime(kind collection.Kind, now time.Time) time.Time {
	if kind == collection.KindRefresh {
		return station.DayOf(now.Add(-refreshTime)).Start().Add(refreshTime)
	}
	dueTime := station.DayOf(now.Add(-sweepTime)).Start().Add(sweepTime)
	// 07:00 IST is 01:30 UTC on the same date, so the weekday in UTC is the Indian one.
	for dueTime.UTC().Weekday() != sweepWeekday {
		dueTime = dueTime.AddDate(0, 0, -1)
	}
	return dueTime
}

// scheduleRuns starts the due runs and enqueues a batch of every unfinished one. It derives both
// from the stored runs, so a start time that was missed during an outage is made up once.
func (w *worker) scheduleRuns(ctx context.Context) error {
	latestRuns, err := w.options.Store.ListLatestCollectionRuns(ctx)
	if err != nil {
		return err
	}
	var failures []error
	for brand, runner := range w.options.Runners {
		for _, kind := range []collection.Kind{collection.KindRefresh, collection.KindSweep} {
			failures = append(failures, w.scheduleRun(ctx, runner, kind, findRun(latestRuns, brand, kind)))
		}
	}
	return errors.Join(failures...)
}

func (w *worker) scheduleRun(ctx context.Context, runner *collect.Runner, kind collection.Kind, run collection.Run) (err error) {
	if run.Outcome != collection.OutcomeRunning {
		if !run.StartedAt.Before(getLatestDueTime(kind, time.Now())) {
			return nil
		}
		run, err = runner.StartRun(ctx, collection.Options{Kind: kind})
		if errors.Is(err, collect.ErrNothingToRefresh) {
			return nil
		}
		if err != nil {
			return err
		}
	}
	return w.enqueueBatch(ctx, batchPayload{Brand: run.Brand, RunID: run.ID})
}

// findRun returns the zero run when runs has none of brand and kind.
func findRun(runs []collection.Run, brand station.Brand, kind collection.Kind) collection.Run {
	for _, run := range runs {
		if run.Brand == brand && run.Kind == kind {
			return run
		}
	}
	return collection.Run{}
}
