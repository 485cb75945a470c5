package mail

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"sahifuel/server/internal/hold"
)

// SendHeldAlert sends one message about the pending held changes that have not been mailed. Unlike
// SendDueMail, it may be called by any number of processes.
func (n *Notifier) SendHeldAlert(ctx context.Context) error {
	return n.store.WithLock(ctx, "mail:held", func() error {
		changes, err := n.store.ListPendingChanges(ctx)
		changes = slices.DeleteFunc(changes, func(change *hold.Change) bool { return change.Mailed })
		if err != nil || len(changes) == 0 {
			return err
		}
		if err := n.sendMessage(ctx, composeHeldAlert(changes)); err != nil {
			return err
		}
		return n.store.MarkChangesMailed(ctx, changes)
	})
}

func composeHeldAlert(changes []*hold.Change) message {
	var body strings.Builder
	for _, change := range changes {
		fmt.Fprintln(&body, change)
	}
	body.WriteString("Riders see the earlier data until you decide. Open Held on the review page to accept or discard each change.\n")
	if len(changes) == 1 {
		return message{"Held for review: " + changes[0].Description, body.String()}
	}
	return message{fmt.Sprintf("Held for review: %d changes", len(changes)), body.String()}
}
