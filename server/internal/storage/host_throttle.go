package storage

import (
	"context"
	"fmt"
	"time"
)

// WithHostLock runs action while no other process sends a request to host.
func (s *Store) WithHostLock(ctx context.Context, host string, action func() error) error {
	return s.WithLock(ctx, "host:"+host, action)
}

// PauseHost suspends requests to host for duration, measured on the database's clock.
func (s *Store) PauseHost(ctx context.Context, host string, duration time.Duration) error {
	err := s.db.WithContext(ctx).Exec(
		"REPLACE INTO host_pauses (host, paused_until) VALUES (?, UTC_TIMESTAMP(6) + INTERVAL ? MICROSECOND)",
		host, duration.Microseconds(),
	).Error
	if err != nil {
		return fmt.Errorf("pause host %s: %w", host, err)
	}
	return nil
}

// GetHostPause returns the remaining duration of the pause of host, or zero.
func (s *Store) GetHostPause(ctx context.Context, host string) (time.Duration, error) {
	var microseconds int64
	err := s.db.WithContext(ctx).Table("host_pauses").
		Select("TIMESTAMPDIFF(MICROSECOND, UTC_TIMESTAMP(6), paused_until)").
		Where("host = ?", host).
		Scan(&microseconds).Error
	if err != nil {
		return 0, fmt.Errorf("read pause of host %s: %w", host, err)
	}
	return time.Duration(max(microseconds, 0)) * time.Microsecond, nil
}
