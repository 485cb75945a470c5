package storage

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"

	"gorm.io/gorm"

	"sahifuel/server/internal/collection"
	"sahifuel/server/internal/correction"
	"sahifuel/server/internal/station"
)

var likeEscaper = strings.NewReplacer("!", "!!", "%", "!%", "_", "!_")

// QueueCounts counts what awaits a maintainer.
type QueueCounts struct {
	Reports  int
	Withheld int
	Moved    int
}

// WithheldGroup is the withheld listings of one product in one state.
type WithheldGroup struct {
	ProductName  string
	State        string
	ListingCount int
}

// CountQueues returns the numbers of open reports, withheld listings and unreviewed moves.
func (s *Store) CountQueues(ctx context.Context) (QueueCounts, error) {
	reportCount, reportErr := countRows(s.queryOpenReports(ctx).Select("id"))
	withheldCount, withheldErr := countRows(s.queryWithheldListings(ctx).Select("s.id"))
	movedCount, movedErr := countRows(s.queryMovedStations(ctx).Select("s.id"))
	return QueueCounts{reportCount, withheldCount, movedCount}, errors.Join(reportErr, withheldErr, movedErr)
}

// ListWithheldGroups returns the groups that have a listing without a decision, largest first.
func (s *Store) ListWithheldGroups(ctx context.Context) ([]WithheldGroup, error) {
	var groups []WithheldGroup
	err := s.queryWithheldListings(ctx).Select("p.name AS product_name, s.state, COUNT(*) AS listing_count").
		Group("p.name, s.state").Order("listing_count DESC, s.state, p.name").Find(&groups).Error
	if err != nil {
		return nil, fmt.Errorf("group withheld listings: %w", err)
	}
	return groups, nil
}

// ListWithheldStationIDs returns one page of the stations of group, by city and name.
func (s *Store) ListWithheldStationIDs(ctx context.Context, group WithheldGroup, pageNumber int) (Page[string], error) {
	query := s.queryWithheldListings(ctx).Select("s.id").Where("p.name = ? AND s.state = ?", group.ProductName, group.State)
	return findPage[string](query, "s.city, s.name, s.id", pageNumber)
}

// ListMovedStationIDs returns one page of the stations with an unreviewed move, those with E0 or flex fuel first.
func (s *Store) ListMovedStationIDs(ctx context.Context, pageNumber int) (Page[string], error) {
	const order = "EXISTS (SELECT 1 FROM station_products p WHERE p.station_id = s.id AND p.grade <> '" + string(station.GradeE20) + "') DESC, s.id"
	return findPage[string](s.queryMovedStations(ctx).Select("s.id"), order, pageNumber)
}

// SearchStationIDs returns one page of the stations whose ID, name, city or PIN code has every word of text.
func (s *Store) SearchStationIDs(ctx context.Context, text string, pageNumber int) (Page[string], error) {
	query := s.db.WithContext(ctx).Table("stations").Select("id")
	// Each word that matches costs a pass over the table, so a repeated one is dropped.
	for _, word := range slices.Compact(slices.Sorted(strings.FieldsSeq(strings.ToLower(text)))) {
		query = query.Where("LOWER(CONCAT_WS(' ', id, name, city, pincode)) LIKE ? ESCAPE '!'", "%"+likeEscaper.Replace(word)+"%")
	}
	return findPage[string](query, "id", pageNumber)
}

// GetStations returns the stored ones of the stations with ids, as ListStations does.
func (s *Store) GetStations(ctx context.Context, ids []string) ([]station.Station, error) {
	db := s.db.WithContext(ctx)
	var rows []stationRow
	if err := db.Where("id IN ?", ids).Order("id").Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("read stations: %w", err)
	}
	stations, err := attachProducts(rows, db.Where("station_id IN ?", ids))
	if err != nil {
		return nil, fmt.Errorf("read products: %w", err)
	}
	return stations, nil
}

// ListLatestIngestRuns returns each brand's latest applied run, in brand order.
func (s *Store) ListLatestIngestRuns(ctx context.Context) ([]collection.IngestRun, error) {
	var runs []collection.IngestRun
	latestIDs := s.db.Model(&collection.IngestRun{}).Select("MAX(id)").Group("brand")
	if err := s.db.WithContext(ctx).Where("id IN (?)", latestIDs).Order("brand").Find(&runs).Error; err != nil {
		return nil, fmt.Errorf("list latest ingest runs: %w", err)
	}
	return runs, nil
}

// queryOpenStations selects, as "s", the stations that are neither retired nor closed.
func (s *Store) queryOpenStations(ctx context.Context) *gorm.DB {
	closure := s.queryActiveCorrections(correction.KindCloseStation).Where("c.station_id = s.id")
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

func (s *Store) queryMovedStations(ctx context.Context) *gorm.DB {
	decision := s.queryActiveCorrections(correction.KindSetPosition).
		Where("c.station_id = s.id AND c.reviewed_move_lat = s.moved_lat AND c.reviewed_move_lng = s.moved_lng")
	return s.queryOpenStations(ctx).Where("s.moved_lat IS NOT NULL AND NOT EXISTS (?)", decision)
}
