package storage

import (
	"context"
	"fmt"
	"strings"
	"time"

	"sahifuel/server/internal/collection"
	"sahifuel/server/internal/station"
)

// ListKnownOutlets returns the outlets of brand that came from its locator and are not retired.
func (s *Store) ListKnownOutlets(ctx context.Context, brand station.Brand) (collection.KnownOutlets, error) {
	var rows []struct {
		ID                string
		Lat, Lng          float64
		DetailsCapturedAt time.Time
		ProductCount      int
		HasSpecialty      bool
	}
	err := s.db.WithContext(ctx).Table("stations s").
		Select("s.id, s.lat, s.lng, s.details_captured_at, COUNT(p.name) AS product_count, COALESCE(MAX(p.grade <> ?), FALSE) AS has_specialty", station.GradeE20).
		Joins("LEFT JOIN station_products p ON p.station_id = s.id AND p.origin = s.origin").
		Where("s.id LIKE ? AND s.origin = ? AND NOT s.retired", brand.IDPrefix()+"%", station.SourceLocator).
		Group("s.id, s.lat, s.lng, s.details_captured_at").
		Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list outlets of %s: %w", brand, err)
	}

	outlets := make(collection.KnownOutlets, len(rows))
	for _, row := range rows {
		outletID := strings.TrimPrefix(row.ID, brand.IDPrefix())
		outlets[outletID] = collection.KnownOutlet{
			OutletID:          outletID,
			Position:          station.Position{Lat: row.Lat, Lng: row.Lng},
			DetailsCapturedAt: row.DetailsCapturedAt,
			ProductCount:      row.ProductCount,
			HasSpecialty:      row.HasSpecialty,
		}
	}
	return outlets, nil
}
