package storage

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"sahifuel/server/internal/collection"
	"sahifuel/server/internal/station"
)

const (
	collectionRunsTable      = "collection_runs"
	maxCollectionErrorLength = 1000
)

// StartCollectionRun stores a run with its first tasks. When a run with equal options is
// unfinished, it returns that run instead.
func (s *Store) StartCollectionRun(ctx context.Context, brand station.Brand, options collection.Options, tasks []collection.Task) (collection.Run, error) {
	var run collection.Run
	err := s.WithLock(ctx, "start-collection", func() error {
		return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
			err := tx.Table(collectionRunsTable).Where("brand = ? AND kind = ? AND outlet_limit = ? AND dry_run = ? AND outcome = ?",
				brand, options.Kind, options.OutletLimit, options.DryRun, collection.OutcomeRunning).Take(&run).Error
			if !errors.Is(err, gorm.ErrRecordNotFound) {
				return err
			}
			run = collection.Run{Brand: brand, Options: options, FormatVersion: collection.FormatVersion, Outcome: collection.OutcomeRunning, StartedAt: time.Now()}
			if err := tx.Table(collectionRunsTable).Create(&run).Error; err != nil {
				return err
			}
			if run.TaskCount, err = insertCollectionTasks(tx, run.ID, tasks); err != nil {
				return err
			}
			return saveCollectionRun(tx, &run)
		})
	})
	if err != nil {
		return collection.Run{}, fmt.Errorf("start %s of %s: %w", options.Kind, brand, err)
	}
	return run, nil
}

// GetCollectionRun returns the run with runID.
func (s *Store) GetCollectionRun(ctx context.Context, runID int64) (collection.Run, error) {
	var run collection.Run
	if err := s.db.WithContext(ctx).Table(collectionRunsTable).Take(&run, runID).Error; err != nil {
		return collection.Run{}, fmt.Errorf("read collection run %d: %w", runID, err)
	}
	return run, nil
}

// FinishCollectionRun saves the final state of run and deletes its tasks and staged outlets.
func (s *Store) FinishCollectionRun(ctx context.Context, run collection.Run) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := saveCollectionRun(tx, &run); err != nil {
			return err
		}
		if err := tx.Table(collectionTasksTable).Where("run_id = ?", run.ID).Delete(&collection.StoredTask{}).Error; err != nil {
			return err
		}
		return tx.Where("run_id = ?", run.ID).Delete(&collectionRecord{}).Error
	})
	if err != nil {
		return fmt.Errorf("finish collection run %d: %w", run.ID, err)
	}
	return nil
}

// ListLatestCollectionRuns returns the latest run of each brand and kind, ordered by both. It
// omits dry runs and runs with an outlet limit.
func (s *Store) ListLatestCollectionRuns(ctx context.Context) ([]collection.Run, error) {
	latestIDs := s.queryFullRuns(ctx).Select("MAX(id)").Group("brand, kind")
	var runs []collection.Run
	if err := s.db.WithContext(ctx).Table(collectionRunsTable).Where("id IN (?)", latestIDs).Order("brand, kind").Find(&runs).Error; err != nil {
		return nil, fmt.Errorf("list latest collection runs: %w", err)
	}
	return runs, nil
}

// FindLastCollectionSuccess returns the finish time of the latest complete run of brand, or the
// start time of its first run when none is complete. The result is nil when brand has no run.
func (s *Store) FindLastCollectionSuccess(ctx context.Context, brand station.Brand) (*time.Time, error) {
	var instant *time.Time
	err := s.queryFullRuns(ctx).
		Select("COALESCE(MAX(CASE WHEN outcome = ? THEN finished_at END), MIN(started_at))", collection.OutcomeComplete).
		Where("brand = ?", brand).
		Row().Scan(&instant)
	if err != nil {
		return nil, fmt.Errorf("find last complete run of %s: %w", brand, err)
	}
	return instant, nil
}

func (s *Store) queryFullRuns(ctx context.Context) *gorm.DB {
	return s.db.WithContext(ctx).Table(collectionRunsTable).Where("NOT dry_run AND outlet_limit = 0")
}

// saveCollectionRun truncates LastError to the length of its column.
func saveCollectionRun(tx *gorm.DB, run *collection.Run) error {
	runes := []rune(run.LastError) // The conversion also replaces invalid UTF-8.
	run.LastError = string(runes[:min(len(runes), maxCollectionErrorLength)])
	return tx.Table(collectionRunsTable).Save(run).Error
}
