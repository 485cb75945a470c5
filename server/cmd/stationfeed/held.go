package main

import (
	"context"
	"errors"
	"fmt"

	"sahifuel/server/internal/config"
	"sahifuel/server/internal/ingest"
	"sahifuel/server/internal/mail"
	"sahifuel/server/internal/storage"
)

// reportHeldChanges returns an error when a run has held changes, and mails them where SMTP_HOST is set.
func reportHeldChanges(ctx context.Context, store *storage.Store, summary *ingest.Summary, isDryRun bool) error {
	switch {
	case summary == nil || len(summary.Held) == 0:
		return nil
	case isDryRun:
		return fmt.Errorf("changes that would be held for a maintainer: %d", len(summary.Held))
	}
	heldErr := fmt.Errorf("changes held for a maintainer: %d, to accept or discard at /review/held; the rest of the run is applied", len(summary.Held))
	if err := mailHeldChanges(ctx, store); err != nil {
		return errors.Join(heldErr, fmt.Errorf("mail them: %w", err))
	}
	return heldErr
}

func mailHeldChanges(ctx context.Context, store *storage.Store) error {
	settings, err := config.Load[config.Mail]()
	if err != nil || settings.Host == "" {
		return err
	}
	notifier, err := mail.NewNotifier(settings, store, nil)
	if err != nil {
		return err
	}
	return notifier.SendHeldAlert(ctx)
}
