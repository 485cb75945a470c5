package storage

import (
	"context"
	"fmt"

	"github.com/paulmach/orb"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sahifuel/server/internal/road"
)

type roadNetworkRow struct {
	ID       int
	Revision int64
	LengthKm float64
}

func (roadNetworkRow) TableName() string { return "road_network" }

type roadEdgeRow struct {
	ID           int `gorm:"autoIncrement:false"`
	FromJunction int
	ToJunction   int
	Vertices     []roadVertexRecord `gorm:"serializer:json"`
}

func (roadEdgeRow) TableName() string { return "road_edges" }

type roadVertexRecord struct {
	Lat  float64 `json:"lat"`
	Lng  float64 `json:"lng"`
	Km   float64 `json:"km"`
	Name string  `json:"name,omitempty"`
}

// GetRoadRevision returns a number that grows with every road import, from zero before the first.
func (s *Store) GetRoadRevision(ctx context.Context) (int64, error) {
	var row roadNetworkRow
	if err := s.db.WithContext(ctx).Take(&row).Error; err != nil {
		return 0, fmt.Errorf("read road revision: %w", err)
	}
	return row.Revision, nil
}

// GetRoads returns the stored network, which has no edges before the first import.
func (s *Store) GetRoads(ctx context.Context) (road.Network, error) {
	var rows []roadEdgeRow
	if err := s.db.WithContext(ctx).Order("id").Find(&rows).Error; err != nil {
		return road.Network{}, fmt.Errorf("read roads: %w", err)
	}
	network := road.Network{Edges: make([]road.Edge, len(rows))}
	for i, row := range rows {
		path := make(road.Path, len(row.Vertices))
		for j, vertex := range row.Vertices {
			path[j] = road.Vertex{Point: orb.Point{vertex.Lng, vertex.Lat}, Km: vertex.Km, Name: vertex.Name}
		}
		network.Edges[i] = road.Edge{From: row.FromJunction, To: row.ToJunction, Path: path}
	}
	return network, nil
}

// ReplaceRoads stores network in one transaction, unless check refuses to replace a network of storedKm.
func (s *Store) ReplaceRoads(ctx context.Context, network road.Network, check func(storedKm float64) error) error {
	rows := make([]roadEdgeRow, len(network.Edges))
	for i, edge := range network.Edges {
		vertices := make([]roadVertexRecord, len(edge.Path))
		for j, vertex := range edge.Path {
			vertices[j] = roadVertexRecord{vertex.Point.Lat(), vertex.Point.Lon(), vertex.Km, vertex.Name}
		}
		rows[i] = roadEdgeRow{i + 1, edge.From, edge.To, vertices}
	}
	return s.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		var stored roadNetworkRow
		if err := db.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&stored).Error; err != nil {
			return fmt.Errorf("lock roads: %w", err)
		}
		if err := check(stored.LengthKm); err != nil {
			return err
		}
		if err := db.Where("TRUE").Delete(&roadEdgeRow{}).Error; err != nil {
			return fmt.Errorf("delete roads: %w", err)
		}
		if err := db.CreateInBatches(rows, writeBatchSize).Error; err != nil {
			return fmt.Errorf("insert roads: %w", err)
		}
		if err := db.Save(&roadNetworkRow{stored.ID, stored.Revision + 1, network.LengthKm()}).Error; err != nil {
			return fmt.Errorf("increment road revision: %w", err)
		}
		return nil
	})
}
