package storage

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"gorm.io/gorm"

	"sahifuel/server/internal/correction"
	"sahifuel/server/internal/paging"
	"sahifuel/server/internal/station"
)

// specialtyFirstOrder puts the stations "s" that have a specialty product, which is not withheld, first.
const specialtyFirstOrder = "EXISTS (SELECT 1 FROM station_products p WHERE p.station_id = s.id AND NOT p.withheld AND p.grade <> '" +
	string(station.GradeE20) + "') DESC"

// CountWithheldListings counts the withheld listings without a decision.
func (s *Store) CountWithheldListings(ctx context.Context) (int, error) {
	return countRows(s.queryWithheldListings(ctx).Select("s.id"))
}

// ListWithheldGroups returns the groups that have a listing without a decision, largest first.
func (s *Store) ListWithheldGroups(ctx context.Context) ([]station.WithheldGroup, error) {
	var groups []station.WithheldGroup
	err := s.queryWithheldListings(ctx).Select("p.name AS product_name, s.state, COUNT(*) AS listing_count").
		Group("p.name, s.state").Order("listing_count DESC, s.state, p.name").Find(&groups).Error
	if err != nil {
		return nil, fmt.Errorf("group withheld listings: %w", err)
	}
	return groups, nil
}

// ListWithheldStationIDs returns one page of the stations of group, by city and name.
func (s *Store) ListWithheldStationIDs(ctx context.Context, group station.WithheldGroup, pageNumber int) (paging.Page[string], error) {
	query := s.queryWithheldListings(ctx).Select("s.id").Where("p.name = ? AND s.state = ?", group.ProductName, group.State)
	return findPage[string](query, "s.city, s.name, s.id", pageNumber)
}

// ListMovedStationIDs returns the stations that have a stored MovedPosition or a corrected position.
// Only correction.Apply tells which of them await a decision.
func (s *Store) ListMovedStationIDs(ctx context.Context) ([]string, error) {
	moved := s.db.Table("stations").Select("id").Where("moved_lat IS NOT NULL")
	return s.listUnionIDs(ctx, moved, s.queryRepositionedIDs())
}

// ListManualStationIDs returns the stations that no locator lists and that are neither retired nor closed.
func (s *Store) ListManualStationIDs(ctx context.Context) ([]string, error) {
	var ids []string
	if err := s.queryOpenStations(ctx).Where("s.origin = ?", station.SourceManual).Order("s.id").Pluck("s.id", &ids).Error; err != nil {
		return nil, fmt.Errorf("list manual stations: %w", err)
	}
	return ids, nil
}

// ListStationIDsNear returns at least the locators' stations that are within radiusKm of a station of
// origins, have its brand, and are there by their stored or their corrected position.
func (s *Store) ListStationIDsNear(ctx context.Context, origins []*station.Station, radiusKm float64) ([]string, error) {
	// A degree of longitude is at least this long in India.
	const minKmPerDegree = 88
	degrees := radiusKm / minKmPerDegree
	queries := []any{s.queryRepositionedIDs()}
	// One query per origin: MariaDB answers a long OR of boxes by testing every box on every row.
	for _, origin := range origins {
		p := origin.Position
		queries = append(queries, s.db.Table("stations").Select("id").Where("origin = ? AND lat BETWEEN ? AND ? AND lng BETWEEN ? AND ? AND id LIKE ?",
			station.SourceLocator, p.Lat-degrees, p.Lat+degrees, p.Lng-degrees, p.Lng+degrees, origin.Brand.IDPrefix()+"%"))
	}
	return s.listUnionIDs(ctx, queries...)
}

func (s *Store) queryRepositionedIDs() *gorm.DB {
	return s.queryActiveCorrections(correction.KindSetPosition, correction.KindAcceptMove).Select("c.station_id")
}

// listUnionIDs returns the distinct results of queries, in order. Each selects one column of station IDs.
func (s *Store) listUnionIDs(ctx context.Context, queries ...any) ([]string, error) {
	const batchSize = 100
	var ids []string
	for batch := range slices.Chunk(queries, batchSize) {
		var batchIDs []string
		if err := s.db.WithContext(ctx).Raw("?"+strings.Repeat(" UNION ALL ?", len(batch)-1), batch...).Scan(&batchIDs).Error; err != nil {
			return nil, fmt.Errorf("list station IDs: %w", err)
		}
		ids = append(ids, batchIDs...)
	}
	slices.Sort(ids)
	return slices.Compact(ids), nil
}

// queryOpenStations selects, as "s", the stations that are neither retired nor closed.
func (s *Store) queryOpenStations(ctx context.Context) *gorm.DB {
	closure := s.queryActiveCorrections(correction.KindCloseStation, correction.KindMergeStation).Where("c.station_id = s.id")
	return s.db.WithContext(ctx).Table("stations s").Where("NOT s.retired AND NOT EXISTS (?)", closure)
}

// queryWithheldListings omits a listing that is released, removed or published as a manual product.
func (s *Store) queryWithheldListings(ctx context.Context) *gorm.DB {
	decision := s.queryActiveCorrections(correction.KindReleaseListing, correction.KindRemoveProduct).
		Where("c.station_id = s.id AND c.product_name = p.name")
	manualProduct := s.db.Table("station_products m").Select("1").
		Where("m.station_id = s.id AND m.name = p.name AND m.origin = ?", station.SourceManual)
	return s.queryOpenStations(ctx).Joins("JOIN station_products p ON p.station_id = s.id").
		Where("p.withheld = TRUE AND NOT EXISTS (?) AND NOT EXISTS (?)", decision, manualProduct)
}
