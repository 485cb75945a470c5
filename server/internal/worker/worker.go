// Package worker runs the background jobs on asynq. Redis only distributes them: each job derives
// what to do from MySQL and is enqueued again periodically, so a lost job is only a delay.
package worker

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"

	"sahifuel/server/internal/collect"
	"sahifuel/server/internal/config"
	"sahifuel/server/internal/station"
	"sahifuel/server/internal/storage"
)

const (
	// concurrency exceeds the jobs that can be busy at once: six runs and the periodic jobs.
	concurrency        = 12
	periodicJobTimeout = 10 * time.Minute
)

// Job is an idempotent action that repeats at the job interval, on one worker at a time.
type Job struct {
	Name    string
	Execute func(ctx context.Context) error
}

// Options configures a worker.
type Options struct {
	Settings config.Worker
	Store    *storage.Store
	Runners  map[station.Brand]*collect.Runner
	// Jobs run in addition to the scheduling of collection.
	Jobs   []Job
	Logger *slog.Logger
}

type worker struct {
	options Options
	client  *asynq.Client
}

// Run executes jobs until ctx is cancelled. An interrupted job loses at most its current request.
func Run(ctx context.Context, options Options) error {
	connection, err := asynq.ParseRedisURI(options.Settings.RedisURL)
	if err != nil {
		// The parser's error would repeat the URL with its password.
		return errors.New("REDIS_URL is invalid: expected redis://[:password@]host[:port][/database]")
	}
	w := &worker{options: options, client: asynq.NewClient(connection)}
	defer w.client.Close()

	mux := asynq.NewServeMux()
	mux.Use(ignoreHeldLock)
	mux.HandleFunc(batchTaskType, w.executeBatch)
	scheduler := asynq.NewScheduler(connection, &asynq.SchedulerOpts{LogLevel: asynq.WarnLevel})
	for _, job := range append([]Job{{"collection:schedule", w.scheduleRuns}}, options.Jobs...) {
		if err := w.registerJob(ctx, job, mux, scheduler); err != nil {
			return err
		}
	}

	server := w.newServer(ctx, connection)
	if err := server.Start(mux); err != nil {
		return fmt.Errorf("start job server: %w", err)
	}
	defer server.Shutdown()
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start scheduler: %w", err)
	}
	defer scheduler.Shutdown()

	options.Logger.InfoContext(ctx, "worker started", "queue", options.Settings.Queue, "sources", options.Settings.Sources)
	<-ctx.Done()
	return nil
}

// registerJob also enqueues the job, so that a restarted worker resumes at once.
func (w *worker) registerJob(ctx context.Context, job Job, mux *asynq.ServeMux, scheduler *asynq.Scheduler) error {
	mux.HandleFunc(job.Name, func(ctx context.Context, _ *asynq.Task) error {
		return w.options.Store.TryWithLock(ctx, "job:"+job.Name, func() error { return job.Execute(ctx) })
	})
	task := w.newTask(job.Name, nil, periodicJobTimeout)
	if _, err := scheduler.Register("@every "+w.options.Settings.JobInterval.String(), task); err != nil {
		return fmt.Errorf("schedule job %s: %w", job.Name, err)
	}
	if _, err := w.client.EnqueueContext(ctx, task); err != nil {
		return fmt.Errorf("enqueue job %s at REDIS_URL: %w", job.Name, err)
	}
	return nil
}

// newTask disables asynq's retries, because the next interval repeats a failed job.
func (w *worker) newTask(taskType string, payload []byte, timeout time.Duration) *asynq.Task {
	return asynq.NewTask(taskType, payload, asynq.Queue(w.options.Settings.Queue), asynq.MaxRetry(0), asynq.Timeout(timeout))
}

func (w *worker) newServer(ctx context.Context, connection asynq.RedisConnOpt) *asynq.Server {
	return asynq.NewServer(connection, asynq.Config{
		Concurrency: concurrency,
		Queues:      map[string]int{w.options.Settings.Queue: 1},
		BaseContext: func() context.Context { return ctx },
		LogLevel:    asynq.ErrorLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(func(_ context.Context, task *asynq.Task, err error) {
			if ctx.Err() == nil {
				w.options.Logger.ErrorContext(ctx, "job failed", "job", task.Type(), "error", err)
			}
		}),
	})
}

// ignoreHeldLock treats a job as done when another worker is doing the same work.
func ignoreHeldLock(next asynq.Handler) asynq.Handler {
	return asynq.HandlerFunc(func(ctx context.Context, task *asynq.Task) error {
		if err := next.ProcessTask(ctx, task); !errors.Is(err, storage.ErrLockHeld) {
			return err
		}
		return nil
	})
}
