package storage

import (
	"context"
	"fmt"

	"sahifuel/server/internal/correction"
)

// SaveReviewAction inserts action and sets its ID. Call it inside UpdateStations.
func (s *Store) SaveReviewAction(ctx context.Context, action *correction.ReviewAction) error {
	if err := s.db.WithContext(ctx).Create(action).Error; err != nil {
		return fmt.Errorf("insert review action: %w", err)
	}
	return nil
}

// FindReviewAction returns the action with id or requestKey. Its ID is zero when there is none.
func (s *Store) FindReviewAction(ctx context.Context, id int64, requestKey string) (correction.ReviewAction, error) {
	var found correction.ReviewAction
	if err := s.db.WithContext(ctx).Where("id = ? OR request_key = ?", id, requestKey).Find(&found).Error; err != nil {
		return correction.ReviewAction{}, fmt.Errorf("read review action: %w", err)
	}
	return found, nil
}
