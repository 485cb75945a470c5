package mail

import (
	"context"
	"errors"
	"fmt"
	"time"

	gomail "github.com/wneessen/go-mail"

	"sahifuel/server/internal/collection"
	"sahifuel/server/internal/config"
	"sahifuel/server/internal/station"
	"sahifuel/server/internal/storage"
)

const (
	// digestTime is measured from the Indian midnight.
	digestTime     = 9 * time.Hour
	staleSourceAge = 3 * 24 * time.Hour
)

// Notifier decides from the database which mail is due, and sends it.
type Notifier struct {
	settings config.Mail
	client   *gomail.Client
	store    *storage.Store
	sources  []station.Brand
}

// NewNotifier returns a notifier that watches the reports and the runs of sources.
func NewNotifier(settings config.Mail, store *storage.Store, sources []station.Brand) (*Notifier, error) {
	client, err := newClient(settings)
	if err != nil {
		return nil, err
	}
	return &Notifier{settings: settings, client: client, store: store, sources: sources}, nil
}

// SendDueMail sends each due message once; a message that fails stays due. Calls must not
// overlap, in any process.
func (n *Notifier) SendDueMail(ctx context.Context, now time.Time) error {
	failures := []error{n.sendDigest(ctx, now), n.sendBlockedAlerts(ctx), n.SendHeldAlert(ctx)}
	for _, brand := range n.sources {
		failures = append(failures, n.sendStaleAlert(ctx, brand, now))
	}
	return errors.Join(failures...)
}

// sendOnce calls send with the topic's checkpoint and advances the checkpoint to eventAt, unless it
// is there already. A crash in between repeats a message rather than losing it.
func (n *Notifier) sendOnce(ctx context.Context, topic string, eventAt time.Time, send func(checkpoint time.Time) error) error {
	checkpoint, err := n.store.GetNotificationCheckpoint(ctx, topic)
	if err != nil || !eventAt.After(checkpoint) {
		return err
	}
	if err := send(checkpoint); err != nil {
		return err
	}
	return n.store.SetNotificationCheckpoint(ctx, topic, eventAt)
}

func (n *Notifier) sendDigest(ctx context.Context, now time.Time) error {
	periodEnd := station.DayOf(now.Add(-digestTime)).Start().Add(digestTime)
	return n.sendOnce(ctx, "digest", periodEnd, func(periodStart time.Time) error {
		counts, err := n.store.CountReportsByReason(ctx, periodStart, periodEnd)
		if err != nil || len(counts) == 0 {
			return err
		}
		return n.sendMessage(ctx, composeDigest(counts))
	})
}

func (n *Notifier) sendBlockedAlerts(ctx context.Context) error {
	runs, err := n.store.ListLatestCollectionRuns(ctx)
	failures := []error{err}
	for _, run := range runs {
		if run.Outcome == collection.OutcomeBlocked {
			topic := fmt.Sprintf("blocked:%s:%s", run.Brand, run.Kind)
			failures = append(failures, n.sendOnce(ctx, topic, run.StartedAt, func(time.Time) error {
				return n.sendMessage(ctx, composeBlockedAlert(run))
			}))
		}
	}
	return errors.Join(failures...)
}

func (n *Notifier) sendStaleAlert(ctx context.Context, brand station.Brand, now time.Time) error {
	lastSuccess, err := n.store.FindLastCollectionSuccess(ctx, brand)
	if err != nil || lastSuccess == nil || now.Sub(*lastSuccess) < staleSourceAge {
		return err
	}
	return n.sendOnce(ctx, "stale:"+string(brand), *lastSuccess, func(time.Time) error {
		runs, err := n.store.ListLatestCollectionRuns(ctx)
		if err != nil {
			return err
		}
		return n.sendMessage(ctx, composeStaleAlert(brand, *lastSuccess, runs))
	})
}
