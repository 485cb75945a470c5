package main

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/spf13/cobra"

	"sahifuel/server/internal/collect"
	"sahifuel/server/internal/config"
	"sahifuel/server/internal/feed"
	"sahifuel/server/internal/mail"
	"sahifuel/server/internal/objectstore"
	"sahifuel/server/internal/station"
	"sahifuel/server/internal/storage"
	"sahifuel/server/internal/worker"
)

type workerSettings struct {
	Worker        config.Worker
	Collection    config.Collection
	Mail          config.Mail
	ObjectStorage config.ObjectStorage
	Feed          config.Feed
}

func newWorkerCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "worker",
		Short: "Collect the locators on schedule, send mail and upload payloads",
		Long: "Run the background jobs through Redis at REDIS_URL. Collection starts at once when a run is due.\n" +
			"LOCATOR_CONTACT_ADDRESS is required. SMTP_HOST turns on mail, and S3_BUCKET turns on uploads.",
		Args: cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return runWorker(command)
		},
	}
}

func runWorker(command *cobra.Command) error {
	ctx, logger := command.Context(), newLogger(command)
	settings, store, err := loadSettingsAndStore[workerSettings](command)
	if err != nil {
		return err
	}
	defer store.Close()

	runners := map[station.Brand]*collect.Runner{}
	for _, brand := range settings.Worker.Sources {
		if runners[brand], err = collect.NewRunner(brand, settings.Collection, store, logger); err != nil {
			return fmt.Errorf("WORKER_SOURCES: %w", err)
		}
	}
	jobs, err := prepareOptionalJobs(ctx, settings, store, logger)
	if err != nil {
		return err
	}
	return worker.Run(ctx, worker.Options{Settings: settings.Worker, Store: store, Runners: runners, Jobs: jobs, Logger: logger})
}

func prepareOptionalJobs(ctx context.Context, settings workerSettings, store *storage.Store, logger *slog.Logger) ([]worker.Job, error) {
	var jobs []worker.Job
	if settings.Mail.Host != "" {
		notifier, err := mail.NewNotifier(settings.Mail, store, settings.Worker.Sources)
		if err != nil {
			return nil, err
		}
		jobs = append(jobs, worker.Job{Name: "mail:send", Execute: func(ctx context.Context) error {
			return notifier.SendDueMail(ctx, time.Now())
		}})
	}
	if settings.ObjectStorage.Bucket != "" {
		// The worker builds the same payloads as `serve`, so an upload can never delay publishing.
		publisher := feed.NewPublisher(store, settings.Feed, logger, time.Now)
		go publisher.Run(ctx)
		uploader := objectstore.NewUploader(settings.ObjectStorage)
		jobs = append(jobs, worker.Job{Name: "payloads:upload", Execute: func(ctx context.Context) error {
			return uploader.UploadPayloads(ctx, publisher)
		}})
	}
	return jobs, nil
}
