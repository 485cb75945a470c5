package worker

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/hibiken/asynq"

	"sahifuel/server/internal/collection"
	"sahifuel/server/internal/station"
)

const (
	batchTaskType = "collection:batch:v1"
	// batchTimeout only interrupts a batch that is blocked by long host pauses. The next one continues it.
	batchTimeout = time.Hour
)

type batchPayload struct {
	Brand station.Brand `json:"brand"`
	RunID int64         `json:"runId"`
}

func (w *worker) enqueueBatch(ctx context.Context, payload batchPayload) error {
	encoded, err := json.Marshal(payload)
	if err != nil {
		return err
	}
	if _, err := w.client.EnqueueContext(ctx, w.newTask(batchTaskType, encoded, batchTimeout)); err != nil {
		return fmt.Errorf("enqueue batch of run %d: %w", payload.RunID, err)
	}
	return nil
}

// executeBatch enqueues its successor, which any worker can take. A duplicate batch finds the
// run's lock held and ends without a successor, so each run has one chain.
func (w *worker) executeBatch(ctx context.Context, task *asynq.Task) error {
	var payload batchPayload
	if err := json.Unmarshal(task.Payload(), &payload); err != nil {
		return fmt.Errorf("decode batch: %w", err)
	}
	runner, found := w.options.Runners[payload.Brand]
	if !found {
		return fmt.Errorf("source %q of run %d is not in WORKER_SOURCES", payload.Brand, payload.RunID)
	}
	progress, err := runner.AdvanceRun(ctx, payload.RunID)
	if err != nil {
		return err
	}
	run := progress.Run
	if run.Outcome == collection.OutcomeRunning {
		return w.enqueueBatch(ctx, payload)
	}
	if progress.Summary != nil {
		w.options.Logger.InfoContext(ctx, "run finished", "source", run.Brand, "run", run.ID, "kind", run.Kind, "outcome", run.Outcome,
			"outlets", run.OutletCount, "failedTasks", run.FailedTaskCount, "added", progress.Summary.Added, "changed", progress.Summary.Changed)
	}
	return nil
}
