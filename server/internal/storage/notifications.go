package storage

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm/clause"

	"sahifuel/server/internal/report"
)

type notificationCheckpoint struct {
	Topic     string `gorm:"primaryKey"`
	ReachedAt time.Time
}

// GetNotificationCheckpoint returns the instant up to which topic has been sent, or the Unix epoch.
func (s *Store) GetNotificationCheckpoint(ctx context.Context, topic string) (time.Time, error) {
	row := notificationCheckpoint{ReachedAt: time.Unix(0, 0)}
	if err := s.db.WithContext(ctx).Where("topic = ?", topic).Find(&row).Error; err != nil {
		return time.Time{}, fmt.Errorf("read checkpoint %q: %w", topic, err)
	}
	return row.ReachedAt, nil
}

// SetNotificationCheckpoint records that topic has been sent up to reachedAt.
func (s *Store) SetNotificationCheckpoint(ctx context.Context, topic string, reachedAt time.Time) error {
	row := notificationCheckpoint{Topic: topic, ReachedAt: reachedAt}
	if err := s.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
		return fmt.Errorf("save checkpoint %q: %w", topic, err)
	}
	return nil
}

// CountReportsByReason counts the reports received in [start, end), largest count first.
func (s *Store) CountReportsByReason(ctx context.Context, start, end time.Time) ([]report.StationCount, error) {
	var counts []report.StationCount
	err := s.db.WithContext(ctx).Table("reports r").
		Select("r.station_id, s.name AS station_name, s.city, r.reason, COUNT(*) AS count").
		Joins("JOIN stations s ON s.id = r.station_id").
		Where("r.received_at >= ? AND r.received_at < ?", start, end).
		Group("r.station_id, s.name, s.city, r.reason").
		Order("count DESC, r.station_id, r.reason").
		Scan(&counts).Error
	if err != nil {
		return nil, fmt.Errorf("count reports: %w", err)
	}
	return counts, nil
}
