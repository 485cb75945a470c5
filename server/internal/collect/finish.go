package collect

import (
	"context"
	"fmt"
	"slices"
	"time"

	"sahifuel/server/internal/collection"
	"sahifuel/server/internal/ingest"
	"sahifuel/server/internal/source"
	"sahifuel/server/internal/station"
)

// A national run always has a few broken pages, and about 8% of IndianOil's replies are empty.
const (
	maxFailedTaskPercent  = 1
	maxEmptyOutletPercent = 20
)

// finishRun ingests what the run has read, whatever its outcome, since each reply is evidence for
// its own outlet. Only a complete sweep retires outlets, and none that the locator still lists.
// After a crash between its two writes it runs again, and ingest then changes nothing.
func (r *Runner) finishRun(ctx context.Context, run collection.Run, known collection.KnownOutlets) (Progress, error) {
	staged, err := r.store.ListStagedOutlets(ctx, run.ID)
	if err != nil {
		return Progress{}, err
	}
	if run.OutletLimit > 0 {
		staged = staged[:min(len(staged), run.OutletLimit)]
	}
	filtered := filterStagedOutlets(staged, known, time.Now())
	run.OutletCount, run.EmptyOutletCount = len(staged), filtered.emptyCount
	run.Outcome, run.LastError = assessRun(run, filtered)

	listedIDs, err := r.collectListedIDs(ctx, run.ID, staged)
	if err != nil {
		return Progress{}, err
	}
	claimsComplete := run.Kind == collection.KindSweep && run.Outcome == collection.OutcomeComplete
	summary, err := ingest.Apply(ctx, r.store, ingest.Run{
		Outlets:   filtered.outlets,
		Complete:  claimsComplete,
		ListedIDs: listedIDs,
		DryRun:    run.DryRun,
	}, time.Now())
	if err != nil {
		return Progress{}, fmt.Errorf("ingest collection run %d: %w", run.ID, err)
	}
	// ingest decides whether a run covers enough of the stored outlets.
	if claimsComplete && slices.Contains(summary.IncompleteBrands, r.brand) {
		run.Outcome = collection.OutcomePartial
		run.LastError = fmt.Sprintf("the locator confirmed %d outlets, and %d are stored", filtered.confirmedCount, len(known))
	}
	if len(summary.UnknownProducts) > 0 || len(summary.Dropped) > 0 {
		r.logger.WarnContext(ctx, "run has unusable values", "run", run.ID, "unknownProducts", summary.UnknownProducts, "dropped", summary.Dropped)
	}
	for _, change := range summary.Held {
		r.logger.WarnContext(ctx, "change is held for a maintainer", "run", run.ID, "change", change.Description)
	}
	return r.saveOutcome(ctx, run, &summary)
}

// collectListedIDs returns the station IDs that the locator listed, also where the task failed or the reply was unusable.
func (r *Runner) collectListedIDs(ctx context.Context, runID int64, staged []source.Outlet) (map[string]bool, error) {
	tasks, err := r.store.ListCollectionTasks(ctx, runID)
	if err != nil {
		return nil, err
	}
	listedIDs := make(map[string]bool, len(staged))
	for _, outlet := range staged {
		listedIDs[station.FormatID(r.brand, outlet.OutletID)] = true
	}
	for _, task := range tasks {
		if outletID := r.collector.GetOutletID(task.Task); outletID != "" {
			listedIDs[station.FormatID(r.brand, outletID)] = true
		}
	}
	return listedIDs, nil
}

func (r *Runner) saveOutcome(ctx context.Context, run collection.Run, summary *ingest.Summary) (Progress, error) {
	run.FinishedAt = new(time.Now())
	if err := r.store.FinishCollectionRun(ctx, run); err != nil {
		return Progress{}, err
	}
	return Progress{Run: run, Summary: summary}, nil
}

// assessRun returns the outcome and the error that explains it.
func assessRun(run collection.Run, filtered filterResult) (collection.Outcome, string) {
	hasFailedTasks := run.FailedDiscoveryCount > 0 || run.FailedTaskCount*100 > run.TaskCount*maxFailedTaskPercent
	degradedOutcome := collection.OutcomePartial
	if filtered.confirmedCount == 0 {
		degradedOutcome = collection.OutcomeFailed
	}
	switch {
	case run.Blocked:
		return collection.OutcomeBlocked, run.LastError
	case run.ConsecutiveFailureCount >= maxConsecutiveFailures:
		return collection.OutcomeFailed, run.LastError
	case hasFailedTasks:
		return degradedOutcome, run.LastError
	case filtered.unknownProductError != "":
		return degradedOutcome, filtered.unknownProductError
	case filtered.confirmedCount == 0 || run.EmptyOutletCount*100 > run.OutletCount*maxEmptyOutletPercent:
		return degradedOutcome, fmt.Sprintf("%d of %d outlets had usable products", filtered.confirmedCount, run.OutletCount)
	case run.OutletLimit > 0:
		return collection.OutcomePartial, run.LastError
	default:
		return collection.OutcomeComplete, run.LastError
	}
}
