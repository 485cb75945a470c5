package storage

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"sahifuel/server/internal/correction"
	"sahifuel/server/internal/report"
)

var submissionTables = []string{"reports", "confirmations"}

type reportRow struct {
	report.Report
	MergeID *int64
}

func (reportRow) TableName() string { return "reports" }

type confirmationRow struct {
	report.Confirmation
	MergeID *int64
}

func (confirmationRow) TableName() string { return "confirmations" }

// SaveReport commits a report, under the station that has replaced its own if that is merged. The result is
// false when its LocalID was stored before. The error is report.ErrUnknownStation when its station is not stored.
func (s *Store) SaveReport(ctx context.Context, submitted report.Report) (created bool, err error) {
	row := reportRow{Report: submitted}
	if row.StationID, row.MergeID, err = s.resolveStationID(ctx, submitted.StationID); err != nil {
		return false, err
	}
	return s.insertSubmission(ctx, &row)
}

// SaveConfirmation commits a confirmation, as SaveReport does a report.
func (s *Store) SaveConfirmation(ctx context.Context, submitted report.Confirmation) (created bool, err error) {
	row := confirmationRow{Confirmation: submitted}
	if row.StationID, row.MergeID, err = s.resolveStationID(ctx, submitted.StationID); err != nil {
		return false, err
	}
	return s.insertSubmission(ctx, &row)
}

// resolveStationID returns id, or else the ID of the station that has replaced that one, and of their merge.
func (s *Store) resolveStationID(ctx context.Context, id string) (resolvedID string, mergeID *int64, err error) {
	var found struct {
		ID, ResolvedID string
		MergeID        *int64
	}
	result := s.db.WithContext(ctx).Table("stations s").Select("s.id, COALESCE(c.other_station_id, s.id) AS resolved_id, c.id AS merge_id").
		Joins("LEFT JOIN corrections c ON c.station_id = s.id AND c.kind = ? AND c.undone_at IS NULL", correction.KindMergeStation).
		Where("s.id = ?", id).Scan(&found)
	if result.Error != nil {
		return "", nil, fmt.Errorf("look up station: %w", result.Error)
	}
	// MySQL ignores trailing spaces in the comparison.
	if result.RowsAffected == 0 || found.ID != id {
		return "", nil, report.ErrUnknownStation
	}
	return found.ResolvedID, found.MergeID, nil
}

func (s *Store) insertSubmission(ctx context.Context, row any) (created bool, err error) {
	err = s.db.WithContext(ctx).Create(row).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return false, nil
	}
	if err != nil {
		return false, fmt.Errorf("insert submission: %w", err)
	}
	return true, nil
}
