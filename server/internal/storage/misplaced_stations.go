package storage

import (
	"context"

	"gorm.io/gorm"

	"sahifuel/server/internal/correction"
	"sahifuel/server/internal/paging"
)

// keptPositionDegrees, about a kilometre, is how far a source may move a kept position before it needs a new decision.
const keptPositionDegrees = 0.01

// CountMisplacedStations counts the stations far from their PIN code that have no decision.
func (s *Store) CountMisplacedStations(ctx context.Context) (int, error) {
	return countRows(s.queryMisplacedStations(ctx))
}

// ListMisplacedStationIDs returns one page of those stations: the ones with E0 or flex fuel, then the farthest.
func (s *Store) ListMisplacedStationIDs(ctx context.Context, pageNumber int) (paging.Page[string], error) {
	return findPage[string](s.queryMisplacedStations(ctx), specialtyFirstOrder+", s.pincode_distance_km DESC, s.id", pageNumber)
}

func (s *Store) queryMisplacedStations(ctx context.Context) *gorm.DB {
	decision := s.queryActiveCorrections(correction.KindSetPosition, correction.KindAcceptMove, correction.KindKeepPosition).
		Where("c.station_id = s.id").
		Where("c.kind <> ? OR GREATEST(ABS(c.lat - s.lat), ABS(c.lng - s.lng)) < ?", correction.KindKeepPosition, keptPositionDegrees)
	return s.queryOpenStations(ctx).Select("s.id").Where("s.pincode_distance_km > 0 AND NOT EXISTS (?)", decision)
}
