package storage

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const (
	stationLockTimeout         = 10 * time.Minute
	stationWriters             = "another import, collection run or review action"
	lockWaitTimeoutErrorNumber = 1205
)

var errStationsLocked = fmt.Errorf("%s has locked the stations for %s: find its connection with SHOW PROCESSLIST", stationWriters, stationLockTimeout)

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
	stopLog := s.logLongWait(ctx, "waiting for "+stationWriters+" to finish", "timeout", stationLockTimeout)
	defer stopLog()
	for deadline := time.Now().Add(stationLockTimeout); ; {
		err := s.tryUpdateStations(ctx, func(tx *Store) (bool, error) {
			stopLog()
			return update(tx)
		})
		if !errors.Is(err, errStationsLocked) || time.Now().After(deadline) {
			return err
		}
	}
}

func (s *Store) tryUpdateStations(ctx context.Context, update func(tx *Store) (changed bool, err error)) error {
	return s.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		var row revisionRow
		err := db.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&row).Error
		if hasErrorNumber(err, lockWaitTimeoutErrorNumber) {
			return errStationsLocked
		}
		if err != nil {
			return fmt.Errorf("lock stations: %w", err)
		}
		changed, err := update(s.withTransaction(db))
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
		return read(s.withTransaction(db))
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
}
