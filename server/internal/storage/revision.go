package storage

import (
	"context"
	"database/sql"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

type revisionRow struct {
	ID       int
	Revision int64
}

func (revisionRow) TableName() string { return "dataset_revision" }

// GetRevision returns a number that grows with every change to the feed's inputs.
func (s *Store) GetRevision(ctx context.Context) (int64, error) {
	var row revisionRow
	if err := s.db.WithContext(ctx).Take(&row).Error; err != nil {
		return 0, fmt.Errorf("read station revision: %w", err)
	}
	return row.Revision, nil
}

// UpdateStations runs update in a transaction that excludes every other station
// writer, in any process. When update reports a change, every serving instance
// reloads after the commit. An error rolls everything back.
func (s *Store) UpdateStations(ctx context.Context, update func(tx *Store) (changed bool, err error)) error {
	return s.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		var row revisionRow
		if err := db.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&row).Error; err != nil {
			return fmt.Errorf("lock stations: %w", err)
		}
		changed, err := update(&Store{db: db, pool: s.pool})
		if err != nil || !changed {
			return err
		}
		if err := db.Model(&row).Update("revision", row.Revision+1).Error; err != nil {
			return fmt.Errorf("increment station revision: %w", err)
		}
		return nil
	})
}

// ReadSnapshot runs read against one consistent state of the database, without blocking writers.
func (s *Store) ReadSnapshot(ctx context.Context, read func(tx *Store) error) error {
	return s.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		return read(&Store{db: db, pool: s.pool})
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
}
