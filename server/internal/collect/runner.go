// Package collect executes the runs of the locator collectors. A run's tasks and the outlets that
// they read are stored in MySQL, so any process can continue it; its last step ingests them once.
package collect

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"maps"
	"slices"

	"sahifuel/server/internal/collection"
	"sahifuel/server/internal/config"
	"sahifuel/server/internal/ingest"
	"sahifuel/server/internal/locatorhttp"
	"sahifuel/server/internal/station"
	"sahifuel/server/internal/storage"
)

const (
	// batchTaskCount is about two minutes of requests.
	batchTaskCount = 100
	// maxConsecutiveFailures ends a run whose locator is down or has changed its markup.
	maxConsecutiveFailures = 25
)

// ErrNothingToRefresh reports a refresh of a brand that has no station with E0 or flex fuel.
var ErrNothingToRefresh = errors.New("no stored station lists E0 or flex fuel")

// Runner starts and advances the runs of one brand.
type Runner struct {
	brand     station.Brand
	collector collection.Collector
	store     *storage.Store
	logger    *slog.Logger
}

// Progress is the state of a run after a batch.
type Progress struct {
	Run collection.Run
	// Summary is set only for the caller that finished the run.
	Summary *ingest.Summary
}

// NewRunner returns an error when brand has no collector or its settings are invalid.
func NewRunner(brand station.Brand, settings config.Collection, store *storage.Store, logger *slog.Logger) (*Runner, error) {
	logger = logger.With("source", brand)
	collector, err := newCollector(brand, settings, store, logger)
	if err != nil {
		return nil, err
	}
	return &Runner{brand: brand, collector: collector, store: store, logger: logger}, nil
}

// StartRun stores a new run, or returns the unfinished run with equal options.
func (r *Runner) StartRun(ctx context.Context, options collection.Options) (collection.Run, error) {
	if options.Kind == collection.KindSweep {
		return r.store.StartCollectionRun(ctx, r.brand, options, r.collector.PlanSweep())
	}
	known, err := r.store.ListKnownOutlets(ctx, r.brand)
	if err != nil {
		return collection.Run{}, err
	}
	var tasks []collection.Task
	for _, outletID := range slices.Sorted(maps.Keys(known)) {
		if outlet := known[outletID]; outlet.HasSpecialty {
			tasks = append(tasks, r.collector.PlanRefresh(outlet))
		}
	}
	if len(tasks) == 0 {
		return collection.Run{}, ErrNothingToRefresh
	}
	return r.store.StartCollectionRun(ctx, r.brand, options, tasks)
}

// AdvanceRun executes one batch of the run, and finishes the run when no work remains. It returns
// storage.ErrLockHeld while another process executes a batch of the same run.
func (r *Runner) AdvanceRun(ctx context.Context, runID int64) (progress Progress, err error) {
	err = r.store.TryWithLock(ctx, formatLockName(runID), func() error {
		progress, err = r.executeBatch(ctx, runID, func(collection.Run) {})
		return err
	})
	return progress, err
}

// CompleteRun executes batches until the run has finished, and calls onTask after each task.
func (r *Runner) CompleteRun(ctx context.Context, runID int64, onTask func(collection.Run)) (progress Progress, err error) {
	for {
		err = r.store.WithLock(ctx, formatLockName(runID), func() error {
			progress, err = r.executeBatch(ctx, runID, onTask)
			return err
		})
		if err != nil || progress.Run.Outcome != collection.OutcomeRunning {
			return progress, err
		}
	}
}

func formatLockName(runID int64) string {
	return fmt.Sprintf("collection-run:%d", runID)
}

func (r *Runner) executeBatch(ctx context.Context, runID int64, onTask func(collection.Run)) (Progress, error) {
	run, err := r.store.GetCollectionRun(ctx, runID)
	if err != nil || run.Outcome != collection.OutcomeRunning {
		return Progress{Run: run}, err
	}
	if run.FormatVersion != collection.FormatVersion {
		run.Outcome = collection.OutcomeFailed
		run.LastError = fmt.Sprintf("run has format version %d, expected %d", run.FormatVersion, collection.FormatVersion)
		return r.saveOutcome(ctx, run, nil)
	}
	known, err := r.store.ListKnownOutlets(ctx, r.brand)
	if err != nil {
		return Progress{}, err
	}
	for range batchTaskCount {
		task, err := r.store.FindNextCollectionTask(ctx, runID)
		if err != nil {
			return Progress{}, err
		}
		if task == nil || mustStopEarly(run) {
			return r.finishRun(ctx, run, known)
		}
		if run, err = r.executeTask(ctx, *task, known); err != nil {
			return Progress{}, err
		}
		onTask(run)
	}
	return Progress{Run: run}, nil
}

func mustStopEarly(run collection.Run) bool {
	return run.Blocked || run.ConsecutiveFailureCount >= maxConsecutiveFailures ||
		(run.OutletLimit > 0 && run.OutletCount >= run.OutletLimit)
}

// executeTask records a failure of the task in the run. An interrupted task stays unfinished.
func (r *Runner) executeTask(ctx context.Context, task collection.StoredTask, known collection.KnownOutlets) (collection.Run, error) {
	result, failure := r.collector.ExecuteTask(ctx, task.Task, known)
	if err := ctx.Err(); err != nil {
		return collection.Run{}, err
	}
	if failure != nil {
		r.logger.WarnContext(ctx, "task failed", "run", task.RunID, "kind", task.Kind, "target", task.Target, "error", failure)
	}
	return r.store.FinishCollectionTask(ctx, task, result, func(run *collection.Run) {
		if failure == nil {
			run.ConsecutiveFailureCount = 0
			return
		}
		run.FailedTaskCount++
		run.ConsecutiveFailureCount++
		if task.Kind.IsDiscovery() {
			run.FailedDiscoveryCount++
		}
		run.Blocked = errors.Is(failure, locatorhttp.ErrBlocked)
		run.LastError = fmt.Sprintf("%s %s: %v", task.Kind, task.Target, failure)
	})
}
