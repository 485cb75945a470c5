package storage

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"sahifuel/server/internal/correction"
	"sahifuel/server/internal/station"
)

// ErrNotFound matches the error for an ID that is not stored.
var ErrNotFound = gorm.ErrRecordNotFound

// CorrectionsByStation holds each station's corrections, oldest first.
type CorrectionsByStation map[string][]correction.Correction

// SaveCorrection inserts c and sets c.ID. Call it inside UpdateStations.
func (s *Store) SaveCorrection(ctx context.Context, c *correction.Correction) error {
	if err := s.db.WithContext(ctx).Create(c).Error; err != nil {
		return fmt.Errorf("insert correction: %w", err)
	}
	return nil
}

// UndoCorrection withdraws a correction and reopens its reports and confirmations. Call it inside UpdateStations.
func (s *Store) UndoCorrection(ctx context.Context, id int64, maintainer string, now time.Time) error {
	db := s.db.WithContext(ctx)
	err := db.Model(&correction.Correction{ID: id}).Updates(correction.Correction{UndoneBy: maintainer, UndoneAt: &now}).Error
	if err != nil {
		return fmt.Errorf("undo correction %d: %w", id, err)
	}
	for _, table := range submissionTables {
		if err := db.Table(table).Where("correction_id = ?", id).Update("correction_id", nil).Error; err != nil {
			return fmt.Errorf("reopen %s of correction %d: %w", table, id, err)
		}
	}
	return s.ApplyMerges(ctx)
}

// GetCorrection returns the correction with id, or ErrNotFound.
func (s *Store) GetCorrection(ctx context.Context, id int64) (correction.Correction, error) {
	var found correction.Correction
	if err := s.db.WithContext(ctx).Take(&found, id).Error; err != nil {
		return correction.Correction{}, fmt.Errorf("read correction %d: %w", id, err)
	}
	return found, nil
}

// GetFeedCorrections returns the corrections that correction.Apply can apply.
func (s *Store) GetFeedCorrections(ctx context.Context) (CorrectionsByStation, error) {
	return groupCorrections(s.db.WithContext(ctx).Where("undone_at IS NULL AND kind NOT IN ?", correction.SubmissionKinds))
}

// GetStationCorrections returns all corrections of the stations with stationIDs.
func (s *Store) GetStationCorrections(ctx context.Context, stationIDs []string) (CorrectionsByStation, error) {
	return groupCorrections(s.db.WithContext(ctx).Where("station_id IN ?", stationIDs))
}

// ListCorrections returns one page of all corrections, newest first.
func (s *Store) ListCorrections(ctx context.Context, pageNumber int) (Page[correction.Correction], error) {
	return findPage[correction.Correction](s.db.WithContext(ctx).Model(&correction.Correction{}), "id DESC", pageNumber)
}

// MarkLapsedPrices makes final each lapse of a price correction that a stored price has caused. Call it
// before SaveStations replaces those prices with newer ones: until then, a rollback restores the correction.
func (s *Store) MarkLapsedPrices(ctx context.Context, replacements []*station.Station) error {
	corrections, err := groupCorrections(s.db.WithContext(ctx).Where("price_paise <> 0 AND NOT price_lapsed"))
	if err != nil {
		return err
	}
	var correctedIDs []string
	for _, replacement := range replacements {
		if len(corrections[replacement.ID]) > 0 {
			correctedIDs = append(correctedIDs, replacement.ID)
		}
	}
	stations, err := s.GetStations(ctx, correctedIDs)
	if err != nil {
		return err
	}
	var lapsedIDs []int64
	for _, stored := range stations {
		for _, c := range corrections[stored.ID] {
			if c.HasPriceLapsed(stored) {
				lapsedIDs = append(lapsedIDs, c.ID)
			}
		}
	}
	if err := s.db.WithContext(ctx).Table("corrections").Where("id IN ?", lapsedIDs).Update("price_lapsed", true).Error; err != nil {
		return fmt.Errorf("mark lapsed price corrections: %w", err)
	}
	return nil
}

func groupCorrections(query *gorm.DB) (CorrectionsByStation, error) {
	var corrections []correction.Correction
	if err := query.Order("id").Find(&corrections).Error; err != nil {
		return nil, fmt.Errorf("read corrections: %w", err)
	}
	grouped := CorrectionsByStation{}
	for _, c := range corrections {
		grouped[c.StationID] = append(grouped[c.StationID], c)
	}
	return grouped, nil
}

// queryActiveCorrections returns a subquery of the corrections of the given kinds that are not undone, as "c".
func (s *Store) queryActiveCorrections(kinds ...correction.Kind) *gorm.DB {
	return s.db.Table("corrections c").Select("1").Where("c.undone_at IS NULL AND c.kind IN ?", kinds)
}
