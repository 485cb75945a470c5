package storage

import (
	"context"
	"fmt"
	"time"

	"sahifuel/server/internal/collection"
	"sahifuel/server/internal/station"
)

// SaveIngestRuns appends runs to the history.
func (s *Store) SaveIngestRuns(ctx context.Context, runs []collection.IngestRun) error {
	if len(runs) == 0 {
		return nil
	}
	if err := s.db.WithContext(ctx).Create(&runs).Error; err != nil {
		return fmt.Errorf("save ingest runs: %w", err)
	}
	return nil
}

// ListLatestIngestRuns returns each brand's latest applied run, in brand order.
func (s *Store) ListLatestIngestRuns(ctx context.Context) ([]collection.IngestRun, error) {
	var runs []collection.IngestRun
	latestIDs := s.db.Model(&collection.IngestRun{}).Select("MAX(id)").Group("brand")
	if err := s.db.WithContext(ctx).Where("id IN (?)", latestIDs).Order("brand").Find(&runs).Error; err != nil {
		return nil, fmt.Errorf("list latest ingest runs: %w", err)
	}
	return runs, nil
}

// GetLatestCompleteCaptures returns, by brand, the newest capture time of any complete run.
func (s *Store) GetLatestCompleteCaptures(ctx context.Context) (map[station.Brand]time.Time, error) {
	var runs []collection.IngestRun
	err := s.db.WithContext(ctx).
		Select("brand, MAX(newest_capture_at) AS newest_capture_at").
		Where("complete").Group("brand").Find(&runs).Error
	if err != nil {
		return nil, fmt.Errorf("read complete ingest runs: %w", err)
	}
	capturesByBrand := map[station.Brand]time.Time{}
	for _, run := range runs {
		capturesByBrand[run.Brand] = run.NewestCaptureAt
	}
	return capturesByBrand, nil
}

// MarkLaterRunsIncomplete stops the runs that captured later than a complete one of runs from proving that an outlet is absent.
func (s *Store) MarkLaterRunsIncomplete(ctx context.Context, runs []collection.IngestRun) error {
	for _, run := range runs {
		if !run.Complete {
			continue
		}
		later := s.db.WithContext(ctx).Model(&collection.IngestRun{}).Where("brand = ? AND newest_capture_at > ?", run.Brand, run.NewestCaptureAt)
		if err := later.Update("complete", false).Error; err != nil {
			return fmt.Errorf("mark later ingest runs of %s as incomplete: %w", run.Brand, err)
		}
	}
	return nil
}
