package storage

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"sahifuel/server/internal/correction"
	"sahifuel/server/internal/report"
)

// ErrNotFound matches the error for an ID that is not stored.
var ErrNotFound = gorm.ErrRecordNotFound

// ReportRange is an inclusive range of report IDs.
type ReportRange struct {
	FirstID int64
	LastID  int64
}

// CorrectionsByStation holds each station's corrections, oldest first.
type CorrectionsByStation map[string][]correction.Correction

// SaveCorrection inserts c, resolves the open reports in reports that it answers,
// and sets c.ID and c.ReportCount. Call it inside UpdateStations.
func (s *Store) SaveCorrection(ctx context.Context, c *correction.Correction, reports ReportRange) error {
	db := s.db.WithContext(ctx)
	if err := db.Create(c).Error; err != nil {
		return fmt.Errorf("insert correction: %w", err)
	}
	answered := s.queryOpenReports(ctx).
		Where("station_id = ? AND id BETWEEN ? AND ? AND reason IN ?", c.StationID, reports.FirstID, reports.LastID, c.ListResolvedReasons())
	if c.Grade != "" {
		answered = answered.Where("grade IS NULL OR grade = ?", c.Grade)
	}
	resolved := answered.Update("correction_id", c.ID)
	if resolved.Error != nil {
		return fmt.Errorf("resolve reports of %s: %w", c.StationID, resolved.Error)
	}
	if err := db.Model(c).Update("report_count", resolved.RowsAffected).Error; err != nil {
		return fmt.Errorf("count resolved reports of %s: %w", c.StationID, err)
	}
	return nil
}

// UndoCorrection withdraws a correction and reopens its reports. Call it inside UpdateStations.
func (s *Store) UndoCorrection(ctx context.Context, id int64, maintainer string, now time.Time) error {
	db := s.db.WithContext(ctx)
	err := db.Model(&correction.Correction{ID: id}).Updates(correction.Correction{UndoneBy: maintainer, UndoneAt: &now}).Error
	if err != nil {
		return fmt.Errorf("undo correction %d: %w", id, err)
	}
	if err := db.Model(&report.Report{}).Where("correction_id = ?", id).Update("correction_id", nil).Error; err != nil {
		return fmt.Errorf("reopen reports of correction %d: %w", id, err)
	}
	return nil
}

// GetCorrection returns the correction with id, or ErrNotFound.
func (s *Store) GetCorrection(ctx context.Context, id int64) (correction.Correction, error) {
	var found correction.Correction
	if err := s.db.WithContext(ctx).Take(&found, id).Error; err != nil {
		return correction.Correction{}, fmt.Errorf("read correction %d: %w", id, err)
	}
	return found, nil
}

// GetFeedCorrections returns the corrections that are neither undone nor dismissals.
func (s *Store) GetFeedCorrections(ctx context.Context) (CorrectionsByStation, error) {
	return groupCorrections(s.db.WithContext(ctx).Where("undone_at IS NULL AND kind <> ?", correction.KindDismissReports))
}

// GetStationCorrections returns all corrections of the stations with stationIDs.
func (s *Store) GetStationCorrections(ctx context.Context, stationIDs []string) (CorrectionsByStation, error) {
	return groupCorrections(s.db.WithContext(ctx).Where("station_id IN ?", stationIDs))
}

// ListCorrections returns one page of all corrections, newest first.
func (s *Store) ListCorrections(ctx context.Context, pageNumber int) (Page[correction.Correction], error) {
	return findPage[correction.Correction](s.db.WithContext(ctx).Model(&correction.Correction{}), "id DESC", pageNumber)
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
