package storage

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"sahifuel/server/internal/report"
	"sahifuel/server/internal/station"
)

// GetEvidence returns the latest publishable answers that were received before cutoff and had not expired by then.
func (s *Store) GetEvidence(ctx context.Context, cutoff time.Time) (report.Evidence, error) {
	const times = "MAX(created_at) AS created_at, MAX(received_at) AS received_at"
	confirmations := s.queryOpenConfirmations(ctx).Scopes(limitToPublished(cutoff, report.MaxConfirmationAgeDays)).
		Select("station_id, '' AS product_name, grade, TRUE AS is_confirmation, " + times).Group("station_id, grade")
	unavailabilities := s.queryPublishedReports(ctx, cutoff).
		Select("station_id, product_name, grade, FALSE AS is_confirmation, " + times).Group("station_id, product_name, grade")
	var rows []struct {
		StationID string
		report.Answer
	}
	if err := s.db.WithContext(ctx).Raw("? UNION ALL ?", confirmations, unavailabilities).Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("read evidence: %w", err)
	}
	evidence := report.Evidence{}
	for _, row := range rows {
		evidence[row.StationID] = append(evidence[row.StationID], row.Answer)
	}
	return evidence, nil
}

// queryPublishedReports applies the rule of report.Report.IsEvidence.
func (s *Store) queryPublishedReports(ctx context.Context, cutoff time.Time) *gorm.DB {
	return s.queryOpenReports(ctx).Where("reason = ? AND (grade IS NOT NULL OR product_name <> '')", report.ReasonGradeNotAvailable).
		Scopes(limitToPublished(cutoff, report.MaxUnavailabilityAgeDays))
}

func limitToPublished(cutoff time.Time, maxAgeDays station.Day) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		return query.Where("NOT over_limit AND created_at >= ? AND received_at < ?", (station.DayOf(cutoff) - maxAgeDays).Start(), cutoff)
	}
}
