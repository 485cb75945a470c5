package storage

import (
	"context"
	"fmt"
	"time"

	"sahifuel/server/internal/correction"
)

// GetCorrectionTimes returns, by station ID, when a correction of the station's data was last saved or undone.
func (s *Store) GetCorrectionTimes(ctx context.Context) (map[string]time.Time, error) {
	var rows []struct {
		StationID   string
		CorrectedAt time.Time
	}
	const changedAt = "COALESCE(undone_at, created_at) AS changed_at"
	corrected := s.db.Table("corrections").Select("station_id, "+changedAt).Where("kind NOT IN ?", correction.SubmissionKinds)
	mergedInto := s.db.Table("corrections").Select("other_station_id, "+changedAt).Where("kind = ?", correction.KindMergeStation)
	err := s.db.WithContext(ctx).Table("(? UNION ALL ?) AS changes", corrected, mergedInto).
		Select("station_id, MAX(changed_at) AS corrected_at").Group("station_id").Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("read correction times: %w", err)
	}
	times := make(map[string]time.Time, len(rows))
	for _, row := range rows {
		times[row.StationID] = row.CorrectedAt
	}
	return times, nil
}
