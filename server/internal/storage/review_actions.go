package storage

import (
	"context"
	"fmt"
)

// ReviewAction records a form that the review page has applied.
type ReviewAction struct {
	ID int64
	// RequestKey is equal for the repeats of one form, and for no other.
	RequestKey string
	// CorrectionID is zero when the action saved or undid no correction. Message then describes it.
	CorrectionID int64
	Message      string
}

// SaveReviewAction inserts action and sets its ID. Call it inside UpdateStations.
func (s *Store) SaveReviewAction(ctx context.Context, action *ReviewAction) error {
	if err := s.db.WithContext(ctx).Create(action).Error; err != nil {
		return fmt.Errorf("insert review action: %w", err)
	}
	return nil
}

// FindReviewAction returns the action with id or requestKey. Its ID is zero when there is none.
func (s *Store) FindReviewAction(ctx context.Context, id int64, requestKey string) (ReviewAction, error) {
	var found ReviewAction
	if err := s.db.WithContext(ctx).Where("id = ? OR request_key = ?", id, requestKey).Find(&found).Error; err != nil {
		return ReviewAction{}, fmt.Errorf("read review action: %w", err)
	}
	return found, nil
}
