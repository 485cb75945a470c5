package storage

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"sahifuel/server/internal/collect/crawl"
	"sahifuel/server/internal/station"
)

// CollectionFormatVersion changes with the encoding of task targets or of source.Outlet.
const CollectionFormatVersion = 1

const maxCollectionErrorLength = 1000

// CollectionKind is the scope of a run.
type CollectionKind string

// The run kinds.
const (
	// CollectionSweep reads every outlet.
	CollectionSweep CollectionKind = "sweep"
	// CollectionRefresh reads the outlets that list E0 or flex fuel.
	CollectionRefresh CollectionKind = "refresh"
)

// CollectionOutcome is the state of a run.
type CollectionOutcome string

// The outcomes.
const (
	OutcomeRunning  CollectionOutcome = "running"
	OutcomeComplete CollectionOutcome = "complete"
	OutcomePartial  CollectionOutcome = "partial"
	OutcomeBlocked  CollectionOutcome = "blocked"
	OutcomeFailed   CollectionOutcome = "failed"
)

// CollectionOptions describes what a run collects.
type CollectionOptions struct {
	Kind CollectionKind
	// OutletLimit ends the run after this number of outlets. Zero means no limit.
	OutletLimit int
	// DryRun leaves the stations unchanged.
	DryRun bool
}

// CollectionRun is the record of one run of a collector.
type CollectionRun struct {
	ID    int64
	Brand station.Brand
	CollectionOptions
	FormatVersion int
	Outcome       CollectionOutcome
	StartedAt     time.Time
	FinishedAt    *time.Time

	// TaskCount grows as tasks discover others. FinishedTaskCount includes the failed tasks.
	TaskCount               int
	FinishedTaskCount       int
	FailedTaskCount         int
	FailedDiscoveryCount    int
	ConsecutiveFailureCount int
	// OutletCount counts distinct outlets, including those of EmptyOutletCount.
	OutletCount int
	// EmptyOutletCount counts the outlets whose reply had no products. It is set when the run finishes.
	EmptyOutletCount int
	// Blocked is true once the locator has refused a request.
	Blocked bool
	// LastError describes the latest failure. It can contain text from the locator.
	LastError string
}

// BeforeSave is a GORM hook that fits LastError to its column.
func (r *CollectionRun) BeforeSave(*gorm.DB) error {
	runes := []rune(r.LastError) // The conversion also replaces invalid UTF-8.
	r.LastError = string(runes[:min(len(runes), maxCollectionErrorLength)])
	return nil
}

// StartCollectionRun stores a run with its first tasks. When a run with equal options is
// unfinished, it returns that run instead.
func (s *Store) StartCollectionRun(ctx context.Context, brand station.Brand, options CollectionOptions, tasks []crawl.Task) (CollectionRun, error) {
	var run CollectionRun
	err := s.WithLock(ctx, "start-collection", func() error {
		return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
			err := tx.Where("brand = ? AND kind = ? AND outlet_limit = ? AND dry_run = ? AND outcome = ?",
				brand, options.Kind, options.OutletLimit, options.DryRun, OutcomeRunning).Take(&run).Error
			if !errors.Is(err, gorm.ErrRecordNotFound) {
				return err
			}
			run = CollectionRun{Brand: brand, CollectionOptions: options, FormatVersion: CollectionFormatVersion, Outcome: OutcomeRunning, StartedAt: time.Now()}
			if err := tx.Create(&run).Error; err != nil {
				return err
			}
			if run.TaskCount, err = insertCollectionTasks(tx, run.ID, tasks); err != nil {
				return err
			}
			return tx.Save(&run).Error
		})
	})
	if err != nil {
		return CollectionRun{}, fmt.Errorf("start %s of %s: %w", options.Kind, brand, err)
	}
	return run, nil
}

// GetCollectionRun returns the run with runID.
func (s *Store) GetCollectionRun(ctx context.Context, runID int64) (CollectionRun, error) {
	var run CollectionRun
	if err := s.db.WithContext(ctx).Take(&run, runID).Error; err != nil {
		return CollectionRun{}, fmt.Errorf("read collection run %d: %w", runID, err)
	}
	return run, nil
}

// FinishCollectionRun saves the final state of run and deletes its tasks and staged outlets.
func (s *Store) FinishCollectionRun(ctx context.Context, run CollectionRun) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Save(&run).Error; err != nil {
			return err
		}
		if err := tx.Where("run_id = ?", run.ID).Delete(&CollectionTask{}).Error; err != nil {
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
func (s *Store) ListLatestCollectionRuns(ctx context.Context) ([]CollectionRun, error) {
	latestIDs := s.queryFullRuns(ctx).Select("MAX(id)").Group("brand, kind")
	var runs []CollectionRun
	if err := s.db.WithContext(ctx).Where("id IN (?)", latestIDs).Order("brand, kind").Find(&runs).Error; err != nil {
		return nil, fmt.Errorf("list latest collection runs: %w", err)
	}
	return runs, nil
}

// FindLastCollectionSuccess returns the finish time of the latest complete run of brand, or the
// start time of its first run when none is complete. The result is nil when brand has no run.
func (s *Store) FindLastCollectionSuccess(ctx context.Context, brand station.Brand) (*time.Time, error) {
	var instant *time.Time
	err := s.queryFullRuns(ctx).
		Select("COALESCE(MAX(CASE WHEN outcome = ? THEN finished_at END), MIN(started_at))", OutcomeComplete).
		Where("brand = ?", brand).
		Row().Scan(&instant)
	if err != nil {
		return nil, fmt.Errorf("find last complete run of %s: %w", brand, err)
	}
	return instant, nil
}

func (s *Store) queryFullRuns(ctx context.Context) *gorm.DB {
	return s.db.WithContext(ctx).Model(&CollectionRun{}).Where("NOT dry_run AND outlet_limit = 0")
}
