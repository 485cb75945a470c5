package storage

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"sahifuel/server/internal/correction"
	"sahifuel/server/internal/paging"
	"sahifuel/server/internal/station"
)

// ErrNotFound matches the error for an ID that is not stored.
var ErrNotFound = gorm.ErrRecordNotFound

// correctionRow has the fields of correction.Correction, so that Go converts between the two.
type correctionRow struct {
	ID             int64
	StationID      string `gorm:"default:null"`
	Kind           correction.Kind
	ProductName    string
	Grade          station.Grade
	Price          station.Paise           `gorm:"column:price_paise"`
	SourcePrices   correction.SourcePrices `gorm:"embedded"`
	PriceLapsed    bool
	Position       station.Position `gorm:"embedded"`
	SourcePosition station.Position `gorm:"embedded;embeddedPrefix:reviewed_move_"`
	Text           string
	OtherStationID string
	AddedProducts  []correction.AddedProduct `gorm:"serializer:json"`
	ReportCount    int
	CreatedBy      string
	CreatedAt      time.Time
	UndoneBy       string
	UndoneAt       *time.Time
}

func (correctionRow) TableName() string { return "corrections" }

func (r correctionRow) toCorrection() correction.Correction { return correction.Correction(r) }

// SaveCorrection inserts c and sets c.ID. Call it inside UpdateStations.
func (s *Store) SaveCorrection(ctx context.Context, c *correction.Correction) error {
	if err := s.db.WithContext(ctx).Create((*correctionRow)(c)).Error; err != nil {
		return fmt.Errorf("insert correction: %w", err)
	}
	return nil
}

// UndoCorrection withdraws a correction and reopens its reports and confirmations. Call it inside UpdateStations.
func (s *Store) UndoCorrection(ctx context.Context, id int64, maintainer string, now time.Time) error {
	db := s.db.WithContext(ctx)
	err := db.Model(&correctionRow{ID: id}).Updates(correctionRow{UndoneBy: maintainer, UndoneAt: &now}).Error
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
	var row correctionRow
	if err := s.db.WithContext(ctx).Take(&row, id).Error; err != nil {
		return correction.Correction{}, fmt.Errorf("read correction %d: %w", id, err)
	}
	return row.toCorrection(), nil
}

// GetFeedCorrections returns the corrections that correction.Apply can apply.
func (s *Store) GetFeedCorrections(ctx context.Context) (correction.ByStation, error) {
	return groupCorrections(s.db.WithContext(ctx).Where("undone_at IS NULL AND kind NOT IN ?", correction.SubmissionKinds))
}

// GetStationCorrections returns all corrections of the stations with stationIDs.
func (s *Store) GetStationCorrections(ctx context.Context, stationIDs []string) (correction.ByStation, error) {
	return groupCorrections(s.db.WithContext(ctx).Where("station_id IN ?", stationIDs))
}

// ListCorrections returns one page of all corrections, newest first.
func (s *Store) ListCorrections(ctx context.Context, pageNumber int) (paging.Page[correction.Correction], error) {
	return findConvertedPage(s.db.WithContext(ctx).Model(&correctionRow{}), "id DESC", pageNumber, correctionRow.toCorrection)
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

func groupCorrections(query *gorm.DB) (correction.ByStation, error) {
	var rows []correctionRow
	if err := query.Order("id").Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("read corrections: %w", err)
	}
	grouped := correction.ByStation{}
	for _, row := range rows {
		grouped[row.StationID] = append(grouped[row.StationID], row.toCorrection())
	}
	return grouped, nil
}

// queryActiveCorrections returns a subquery of the corrections of the given kinds that are not undone, as "c".
func (s *Store) queryActiveCorrections(kinds ...correction.Kind) *gorm.DB {
	return s.db.Table("corrections c").Select("1").Where("c.undone_at IS NULL AND c.kind IN ?", kinds)
}
