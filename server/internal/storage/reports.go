package storage

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"sahifuel/server/internal/correction"
	"sahifuel/server/internal/report"
	"sahifuel/server/internal/station"
)

// SaveReport commits a report. The result is false when its LocalID was stored
// before. The error is report.ErrUnknownStation when its station is not stored.
func (s *Store) SaveReport(ctx context.Context, submitted report.Report) (created bool, err error) {
	return s.saveSubmission(ctx, submitted.StationID, &submitted)
}

// SaveConfirmation commits a confirmation, with the results of SaveReport.
func (s *Store) SaveConfirmation(ctx context.Context, submitted report.Confirmation) (created bool, err error) {
	return s.saveSubmission(ctx, submitted.StationID, &submitted)
}

func (s *Store) saveSubmission(ctx context.Context, stationID string, row any) (created bool, err error) {
	db := s.db.WithContext(ctx)
	var stationIDs []string
	if err := db.Model(&stationRow{}).Where("id = ?", stationID).Pluck("id", &stationIDs).Error; err != nil {
		return false, fmt.Errorf("look up station: %w", err)
	}
	// MySQL ignores trailing spaces in the comparison.
	if !slices.Contains(stationIDs, stationID) {
		return false, report.ErrUnknownStation
	}
	err = db.Create(row).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return false, nil
	}
	if err != nil {
		return false, fmt.Errorf("insert submission: %w", err)
	}
	return true, nil
}

// GetLatestConfirmations returns the day of the latest confirmation of each station and grade,
// among those created from createdFrom on and received before receivedBefore.
// It skips those that a maintainer has cleared.
func (s *Store) GetLatestConfirmations(ctx context.Context, createdFrom, receivedBefore time.Time) (map[report.StationGrade]station.Day, error) {
	clearance := s.queryActiveCorrections(correction.KindClearConfirmation).
		Where("c.station_id = confirmations.station_id AND c.grade = confirmations.grade AND c.created_at >= confirmations.received_at")
	var latest []report.Confirmation
	err := s.db.WithContext(ctx).
		Select("station_id, grade, MAX(created_at) AS created_at").
		Where("created_at >= ? AND received_at < ? AND NOT EXISTS (?)", createdFrom, receivedBefore, clearance).
		Group("station_id, grade").Find(&latest).Error
	if err != nil {
		return nil, fmt.Errorf("read confirmations: %w", err)
	}
	days := make(map[report.StationGrade]station.Day, len(latest))
	for _, confirmation := range latest {
		key := report.StationGrade{StationID: confirmation.StationID, Grade: confirmation.Grade}
		days[key] = station.DayOf(confirmation.CreatedAt)
	}
	return days, nil
}
