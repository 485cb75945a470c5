package storage

import (
	"context"
	"fmt"

	"sahifuel/server/internal/correction"
)

// ApplyMerges moves each open submission about a merged station to the station that replaced it, and back
// once the merge is undone. A resolved one stays with its correction. Call it inside UpdateStations.
func (s *Store) ApplyMerges(ctx context.Context) error {
	// STRAIGHT_JOIN reads the merges first, because an UPDATE that scans its table locks out new submissions.
	const (
		moveBack = "UPDATE corrections c STRAIGHT_JOIN %s s ON s.station_id = c.other_station_id AND s.merge_id = c.id " +
			"SET s.station_id = c.station_id, s.merge_id = NULL WHERE c.kind = ? AND c.undone_at IS NOT NULL AND s.correction_id IS NULL"
		moveForward = "UPDATE corrections c STRAIGHT_JOIN %s s ON s.station_id = c.station_id " +
			"SET s.station_id = c.other_station_id, s.merge_id = c.id WHERE c.kind = ? AND c.undone_at IS NULL AND s.correction_id IS NULL"
	)
	for _, table := range submissionTables {
		for _, statement := range []string{moveBack, moveForward} {
			if err := s.db.WithContext(ctx).Exec(fmt.Sprintf(statement, table), correction.KindMergeStation).Error; err != nil {
				return fmt.Errorf("move %s of merged stations: %w", table, err)
			}
		}
	}
	return nil
}
