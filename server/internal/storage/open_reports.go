package storage

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"sahifuel/server/internal/report"
	"sahifuel/server/internal/station"
)

// OpenReport is a report that no correction has resolved.
type OpenReport struct {
	ID        int64
	Reason    report.Reason
	Grade     station.Grade
	Note      string
	CreatedAt time.Time
}

// ReportGroup summarises a station's open reports of one reason and grade.
type ReportGroup struct {
	StationID    string
	Reason       report.Reason
	Grade        station.Grade
	ReportCount  int
	LastReportID int64
	LatestAt     time.Time
	// LatestNote is empty when no report of the group has a note.
	LatestNote string
}

// ListReportedStationIDs returns one page of the stations with open reports, the most reported first.
func (s *Store) ListReportedStationIDs(ctx context.Context, pageNumber int) (Page[string], error) {
	return findPage[string](s.queryOpenReports(ctx).Select("station_id").Group("station_id"), "COUNT(*) DESC, MIN(id)", pageNumber)
}

// ListOpenReports returns one page of a station's open reports, newest first.
func (s *Store) ListOpenReports(ctx context.Context, stationID string, pageNumber int) (Page[OpenReport], error) {
	query := s.queryOpenReports(ctx).Select("id, reason, grade, note, created_at").Where("station_id = ?", stationID)
	return findPage[OpenReport](query, "id DESC", pageNumber)
}

// ListReportGroups returns the groups of the stations with stationIDs, largest first.
func (s *Store) ListReportGroups(ctx context.Context, stationIDs []string) ([]ReportGroup, error) {
	grouped := s.queryOpenReports(ctx).
		Select("station_id, reason, grade, COUNT(*) AS report_count, MAX(id) AS last_report_id, MAX(created_at) AS latest_at, "+
			"MAX(CASE WHEN note <> '' THEN id END) AS last_note_id").
		Where("station_id IN ?", stationIDs).Group("station_id, reason, grade")
	var groups []ReportGroup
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
