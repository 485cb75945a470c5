package storage

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"sahifuel/server/internal/paging"
	"sahifuel/server/internal/report"
)

// ListReportedStationIDs returns one page of the stations that have open reports with one of reasons, the most reported first.
func (s *Store) ListReportedStationIDs(ctx context.Context, reasons []report.Reason, pageNumber int) (paging.Page[string], error) {
	query := s.queryOpenReports(ctx).Select("station_id").Where("reason IN ?", reasons).Group("station_id")
	return findPage[string](query, "COUNT(*) DESC, MIN(id)", pageNumber)
}

// CountOpenReports counts the open reports with one of reasons.
func (s *Store) CountOpenReports(ctx context.Context, reasons []report.Reason) (int, error) {
	return countRows(s.queryOpenReports(ctx).Select("id").Where("reason IN ?", reasons))
}

// ListOpenReports returns one page of a station's open reports and finds, newest first.
func (s *Store) ListOpenReports(ctx context.Context, stationID string, pageNumber int) (paging.Page[report.Stored], error) {
	return findPage[report.Stored](s.queryOpenReports(ctx).Where("station_id = ?", stationID), "id DESC", pageNumber)
}

// ListResolvedReports returns one page of a station's resolved reports and finds, newest first.
func (s *Store) ListResolvedReports(ctx context.Context, stationID string, pageNumber int) (paging.Page[report.Stored], error) {
	query := s.db.WithContext(ctx).Table("reports").Where("station_id = ? AND correction_id IS NOT NULL", stationID)
	return findPage[report.Stored](query, "id DESC", pageNumber)
}

// ListReportGroups returns the groups of the stations with stationIDs, largest first.
func (s *Store) ListReportGroups(ctx context.Context, stationIDs []string) ([]report.Group, error) {
	const key = "station_id, reason, grade, product_name"
	grouped := s.queryOpenReports(ctx).
		Select(key+", COUNT(*) AS report_count, MAX(id) AS last_report_id, MAX(received_at) AS latest_received_at, "+
			"MAX(merge_id) AS last_merge_id, MAX(CASE WHEN note <> '' THEN id END) AS last_note_id").
		Where("station_id IN ?", stationIDs).Group(key)
	var groups []report.Group
	err := s.db.WithContext(ctx).Table("(?) AS g", grouped).Select("g.*, r.note AS latest_note").
		Joins("LEFT JOIN reports r ON r.id = g.last_note_id").
		Order("g.report_count DESC, g.last_report_id DESC").Find(&groups).Error
	if err != nil {
		return nil, fmt.Errorf("group open reports: %w", err)
	}
	return groups, nil
}

func (s *Store) queryOpenReports(ctx context.Context) *gorm.DB {
	return s.db.WithContext(ctx).Table("reports").Where("correction_id IS NULL")
}
