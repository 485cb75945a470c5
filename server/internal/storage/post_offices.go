package storage

import (
	"context"
	"fmt"

	"sahifuel/server/internal/place"
	"sahifuel/server/internal/station"
)

const postOfficeBatchSize = 5000

type postOfficeRow struct {
	ID         int
	Pincode    int
	Name       string
	OfficeType place.OfficeType
	District   string
	Lat        float64
	Lng        float64
}

func (postOfficeRow) TableName() string { return "post_offices" }

// ListPostOffices returns the offices in the order in which they were stored.
func (s *Store) ListPostOffices(ctx context.Context) ([]place.PostOffice, error) {
	var rows []postOfficeRow
	if err := s.db.WithContext(ctx).Order("id").Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("list post offices: %w", err)
	}
	offices := make([]place.PostOffice, len(rows))
	for i, row := range rows {
		offices[i] = place.PostOffice{
			Name: row.Name, Pincode: row.Pincode, Type: row.OfficeType, District: row.District,
			Position: station.Position{Lat: row.Lat, Lng: row.Lng},
		}
	}
	return offices, nil
}

// ReplacePostOffices stores offices in place of the stored ones. Call it within UpdateStations.
func (s *Store) ReplacePostOffices(ctx context.Context, offices []place.PostOffice) error {
	rows := make([]postOfficeRow, len(offices))
	for i, office := range offices {
		rows[i] = postOfficeRow{i + 1, office.Pincode, office.Name, office.Type, office.District, office.Position.Lat, office.Position.Lng}
	}
	db := s.db.WithContext(ctx)
	if err := db.Where("id > 0").Delete(&postOfficeRow{}).Error; err != nil {
		return fmt.Errorf("delete post offices: %w", err)
	}
	if err := db.CreateInBatches(rows, postOfficeBatchSize).Error; err != nil {
		return fmt.Errorf("insert %d post offices: %w", len(rows), err)
	}
	return nil
}
