package storage

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"sahifuel/server/internal/correction"
	"sahifuel/server/internal/report"
)

// ResolveReports resolves the open reports of groups that are in reports, and sets c.ReportCount.
func (s *Store) ResolveReports(ctx context.Context, c *correction.Correction, groups []report.Group, reports report.IDRange) error {
	inGroups := s.db.Where("FALSE")
	for _, group := range groups {
		inGroups = inGroups.Or("reason = ? AND COALESCE(grade, '') = ? AND product_name = ?", group.Reason, group.Grade, group.ProductName)
	}
	return s.resolveSubmissions(ctx, c,
		s.queryOpenReports(ctx).Where("station_id = ? AND id BETWEEN ? AND ?", c.StationID, reports.FirstID, reports.LastID).Where(inGroups))
}

// ClearConfirmations withdraws the confirmations of c's station and grade that were received before end.
func (s *Store) ClearConfirmations(ctx context.Context, c *correction.Correction, end time.Time) error {
	err := s.queryOpenConfirmations(ctx).Where("station_id = ? AND grade = ? AND received_at < ?", c.StationID, c.Grade, end).
		Update("correction_id", c.ID).Error
	if err != nil {
		return fmt.Errorf("clear confirmations of %s: %w", c.StationID, err)
	}
	return nil
}

// CountSubmissions returns the counts of the open reports in received, by reason, and that of its confirmations.
func (s *Store) CountSubmissions(ctx context.Context, received report.ReceiptRange) (reports []report.SubmissionCount, confirmations report.SubmissionCount, err error) {
	const counts = "COUNT(*) AS count, COUNT(DISTINCT station_id) AS station_count"
	err = s.queryOpenReports(ctx).Scopes(limitToReceived(received)).Select("reason, " + counts).Group("reason").Order("count DESC, reason").Find(&reports).Error
	if err == nil {
		err = s.queryOpenConfirmations(ctx).Scopes(limitToReceived(received)).Select(counts).Find(&confirmations).Error
	}
	if err != nil {
		return nil, report.SubmissionCount{}, fmt.Errorf("count submissions: %w", err)
	}
	return reports, confirmations, nil
}

// DismissReportsInBulk resolves the open reports in received that have reason, or any if it is empty, and sets c.ReportCount.
func (s *Store) DismissReportsInBulk(ctx context.Context, c *correction.Correction, received report.ReceiptRange, reason report.Reason) error {
	query := s.queryOpenReports(ctx).Scopes(limitToReceived(received))
	if reason != "" {
		query = query.Where("reason = ?", reason)
	}
	return s.resolveSubmissions(ctx, c, query)
}

// ClearConfirmationsInBulk withdraws the confirmations in received, and sets c.ReportCount.
func (s *Store) ClearConfirmationsInBulk(ctx context.Context, c *correction.Correction, received report.ReceiptRange) error {
	return s.resolveSubmissions(ctx, c, s.queryOpenConfirmations(ctx).Scopes(limitToReceived(received)))
}

// HasResolvedEvidence reports whether the correction with id resolves a report that the feed could show.
func (s *Store) HasResolvedEvidence(ctx context.Context, id int64) (bool, error) {
	count, err := countRows(s.db.WithContext(ctx).Table("reports").Select("id").
		Where("correction_id = ? AND reason = ?", id, report.ReasonGradeNotAvailable).Limit(1))
	return count > 0, err
}

// EraseNote erases the note of one of a station's reports. The result is false when it has none.
func (s *Store) EraseNote(ctx context.Context, stationID string, reportID int64) (bool, error) {
	count, err := eraseNotes(s.db.WithContext(ctx).Where("id = ? AND station_id = ?", reportID, stationID))
	return count > 0, err
}

// EraseResolvedNotes erases the notes of the reports resolved up to cutoff, and returns their count.
func (s *Store) EraseResolvedNotes(ctx context.Context, cutoff time.Time) (int64, error) {
	// The IDs are read first, because an UPDATE that scans the table would lock out new reports.
	var ids []int64
	err := s.db.WithContext(ctx).Table("reports r").Joins("JOIN corrections c ON c.id = r.correction_id").
		Where("c.created_at <= ? AND r.note <> ''", cutoff).Pluck("r.id", &ids).Error
	if err != nil {
		return 0, fmt.Errorf("list notes resolved up to %s: %w", cutoff.Format(time.RFC3339), err)
	}
	return eraseNotes(s.db.WithContext(ctx).Where("id IN ?", ids))
}

func eraseNotes(query *gorm.DB) (int64, error) {
	erased := query.Table("reports").Where("note <> ''").Updates(map[string]any{"note": nil, "note_erased": true})
	if erased.Error != nil {
		return 0, fmt.Errorf("erase notes: %w", erased.Error)
	}
	return erased.RowsAffected, nil
}

func (s *Store) resolveSubmissions(ctx context.Context, c *correction.Correction, query *gorm.DB) error {
	resolved := query.Update("correction_id", c.ID)
	if resolved.Error != nil {
		return fmt.Errorf("resolve submissions with correction %d: %w", c.ID, resolved.Error)
	}
	if err := s.db.WithContext(ctx).Model((*correctionRow)(c)).Update("report_count", resolved.RowsAffected).Error; err != nil {
		return fmt.Errorf("count submissions of correction %d: %w", c.ID, err)
	}
	return nil
}

func (s *Store) queryOpenConfirmations(ctx context.Context) *gorm.DB {
	return s.db.WithContext(ctx).Table("confirmations").Where("correction_id IS NULL")
}

func limitToReceived(received report.ReceiptRange) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		return query.Where("received_at >= ? AND received_at < ?", received.Start, received.End)
	}
}
