package storage

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"sahifuel/server/internal/report"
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
