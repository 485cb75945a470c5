package privacy

import (
	"context"
	"log/slog"
	"time"

	"sahifuel/server/internal/storage"
)

const (
	noteRetentionDays = 180
	erasureInterval   = time.Hour
)

// RunNoteErasure erases the notes that are past their retention, at once and then every hour, until ctx ends.
// Any number of processes may run it.
func RunNoteErasure(ctx context.Context, store *storage.Store, logger *slog.Logger) {
	ticker := time.NewTicker(erasureInterval)
	defer ticker.Stop()
	for {
		count, err := store.EraseResolvedNotes(ctx, time.Now().Add(-noteRetentionDays*24*time.Hour))
		if err != nil && ctx.Err() == nil {
			logger.Error("erase expired notes", "error", err)
		} else if count > 0 {
			logger.Info("erased expired notes", "count", count)
		}
		select {
		case <-ticker.C:
		case <-ctx.Done():
			return
		}
	}
}
