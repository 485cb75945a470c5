package storage

import (
	"context"
	"fmt"
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sahifuel/server/internal/station"
)

const (
	readBatchSize  = 5000
	writeBatchSize = 1000
)

// ListStations returns every stored station in ID order, retired ones included,
// each with all its products in station.SortProducts order. Call it inside
// ReadSnapshot or UpdateStations for a consistent result.
func (s *Store) ListStations(ctx context.Context) ([]station.Station, error) {
	var stations []station.Station
	var rows []stationRow
	err := s.db.WithContext(ctx).FindInBatches(&rows, readBatchSize, func(*gorm.DB, int) error {
		batch, err := attachProducts(rows, s.db.WithContext(ctx).Where("station_id BETWEEN ? AND ?", rows[0].ID, rows[len(rows)-1].ID))
		stations = append(stations, batch...)
		return err
	}).Error
	if err != nil {
		return nil, fmt.Errorf("list stations: %w", err)
	}
	return stations, nil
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

// attachProducts converts rows, with the products that productQuery selects.
func attachProducts(rows []stationRow, productQuery *gorm.DB) ([]station.Station, error) {
	var productRows []productRow
	if err := productQuery.Find(&productRows).Error; err != nil {
		return nil, err
	}
	productsByStation := make(map[string][]station.Product, len(rows))
	for i := range productRows {
		row := &productRows[i]
		productsByStation[row.StationID] = append(productsByStation[row.StationID], row.toProduct())
	}
	stations := make([]station.Station, len(rows))
	for i := range rows {
		stations[i] = rows[i].toStation()
		stations[i].Products = productsByStation[rows[i].ID]
		station.SortProducts(stations[i].Products)
	}
	return stations, nil
}

// SaveStations inserts or replaces stations, each with its whole product list.
// It calls onProgress after each batch. Call it inside UpdateStations.
func (s *Store) SaveStations(ctx context.Context, stations []*station.Station, onProgress func(done, total int)) error {
	savedCount := 0
	for batch := range slices.Chunk(stations, writeBatchSize) {
		if err := s.saveStationBatch(ctx, batch); err != nil {
			return fmt.Errorf("save stations to MySQL, batch from %s: %w", batch[0].ID, err)
		}
		savedCount += len(batch)
		onProgress(savedCount, len(stations))
	}
	return nil
}

// SaveStationsWithoutProducts is SaveStations for stations whose products are as stored.
func (s *Store) SaveStationsWithoutProducts(ctx context.Context, stations []*station.Station) error {
	rows := make([]stationRow, len(stations))
	for i, saved := range stations {
		rows[i] = newStationRow(saved)
	}
	return s.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).CreateInBatches(rows, writeBatchSize).Error
}

func (s *Store) saveStationBatch(ctx context.Context, stations []*station.Station) error {
	if err := s.SaveStationsWithoutProducts(ctx, stations); err != nil {
		return err
	}
	ids := make([]string, len(stations))
	var productRows []productRow
	for i, saved := range stations {
		ids[i] = saved.ID
		for _, product := range saved.Products {
			productRows = append(productRows, newProductRow(saved.ID, product))
		}
	}
	db := s.db.WithContext(ctx)
	if err := db.Where("station_id IN ?", ids).Delete(&productRow{}).Error; err != nil {
		return err
	}
	if len(productRows) == 0 {
		return nil
	}
	return db.Create(&productRows).Error
}
