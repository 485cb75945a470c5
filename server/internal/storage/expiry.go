package storage

import (
	"context"
	"fmt"
	"time"

	"sahifuel/server/internal/correction"
	"sahifuel/server/internal/station"
)

// GetOverlay returns the corrections and confirmations that decide what is published today.
func (s *Store) GetOverlay(ctx context.Context, today station.Day) (correction.Overlay, error) {
	corrections, err := s.GetFeedCorrections(ctx)
	if err != nil {
		return correction.Overlay{}, err
	}
	confirmationDays, err := s.GetManualConfirmationDays(ctx, today)
	return correction.Overlay{Today: today, Corrections: corrections, ConfirmationDays: confirmationDays}, err
}

// GetManualConfirmationDays returns correction.Overlay.ConfirmationDays. It counts the
// confirmations received before today, so that every instance gets the same result all day.
func (s *Store) GetManualConfirmationDays(ctx context.Context, today station.Day) (map[correction.StationGrade]station.Day, error) {
	listings := s.db.Table("station_products").Select("station_id, grade").Where("origin = ?", station.SourceManual)
	var rows []struct {
		correction.StationGrade
		ConfirmedAt time.Time
	}
	err := s.queryOpenConfirmations(ctx).Select("station_id, grade, MAX(created_at) AS confirmed_at").
		Where("(station_id, grade) IN (?) AND NOT over_limit AND received_at < ?", listings, today.Start()).
		Group("station_id, grade").Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("read confirmations of manual listings: %w", err)
	}
	days := make(map[correction.StationGrade]station.Day, len(rows))
	for _, row := range rows {
		days[row.StationGrade] = station.DayOf(row.ConfirmedAt)
	}
	return days, nil
}

// ListStationIDsWithOldManualProducts returns the stations that can have an expired listing today, oldest listing first.
func (s *Store) ListStationIDsWithOldManualProducts(ctx context.Context, today station.Day) ([]string, error) {
	var ids []string
	err := s.db.WithContext(ctx).Table("station_products").
		Where("origin = ? AND verified_at < ?", station.SourceManual, (today-correction.MaxManualAgeDays).Start()).
		Group("station_id").Order("MIN(verified_at), station_id").Pluck("station_id", &ids).Error
	if err != nil {
		return nil, fmt.Errorf("list old manual products: %w", err)
	}
	return ids, nil
}
