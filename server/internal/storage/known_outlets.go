package storage

import (
	"context"
	"fmt"
	"strings"
	"time"

	"sahifuel/server/internal/collect/crawl"
	"sahifuel/server/internal/station"
)

// ListKnownOutlets returns the outlets of brand that came from its locator and are not retired.
func (s *Store) ListKnownOutlets(ctx context.Context, brand station.Brand) (crawl.KnownOutlets, error) {
	var rows []struct {
		ID                string
		Lat, Lng          float64
		DetailsCapturedAt time.Time
		HasProducts       bool
		HasSpecialty      bool
	}
	db := s.db.WithContext(ctx)
	specialtyProducts := db.Table("station_products").Select("1").
		Where("station_id = stations.id AND origin = ? AND grade <> ?", station.OriginLocator, station.GradeE20)
	err := db.Table("stations").
		Select("id, lat, lng, details_captured_at, products_captured_at IS NOT NULL AS has_products, EXISTS (?) AS has_specialty", specialtyProducts).
		Where("id LIKE ? AND origin = ? AND NOT retired", brand.IDPrefix()+"%", station.OriginLocator).
		Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list outlets of %s: %w", brand, err)
	}

	outlets := make(crawl.KnownOutlets, len(rows))
	for _, row := range rows {
		outletID := strings.TrimPrefix(row.ID, brand.IDPrefix())
		outlets[outletID] = crawl.KnownOutlet{
			OutletID:          outletID,
			Position:          station.Position{Lat: row.Lat, Lng: row.Lng},
			DetailsCapturedAt: row.DetailsCapturedAt,
			HasProducts:       row.HasProducts,
			HasSpecialty:      row.HasSpecialty,
		}
	}
	return outlets, nil
}
