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
	err := s.db.WithContext(ctx).Table("corrections").Select("station_id, MAX(COALESCE(undone_at, created_at)) AS corrected_at").
		Where("kind NOT IN ?", correction.SubmissionKinds).Group("station_id").Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("read correction times: %w", err)
	}
	times := make(map[string]time.Time, len(rows))
	for _, row := range rows {
		times[row.StationID] = row.CorrectedAt
	}
	return times, nil
}
