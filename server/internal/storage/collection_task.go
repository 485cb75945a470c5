package storage

import (
	"context"
	"fmt"
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sahifuel/server/internal/collection"
	"sahifuel/server/internal/source"
)

const (
	collectionTasksTable = "collection_tasks"
	collectionBatchSize  = 500
)

type collectionRecord struct {
	RunID    int64
	OutletID string
	Outlet   source.Outlet `gorm:"serializer:json"`
}

// FindNextCollectionTask returns the newest unfinished task of a run, or nil. That order is depth
// first, so a run with an outlet limit reaches outlets without reading every sitemap.
func (s *Store) FindNextCollectionTask(ctx context.Context, runID int64) (*collection.StoredTask, error) {
	var tasks []collection.StoredTask
	err := s.db.WithContext(ctx).Table(collectionTasksTable).Where("run_id = ? AND finished = FALSE", runID).Order("id DESC").Limit(1).Find(&tasks).Error
	if err != nil {
		return nil, fmt.Errorf("find next task of collection run %d: %w", runID, err)
	}
	if len(tasks) == 0 {
		return nil, nil
	}
	return &tasks[0], nil
}

// FinishCollectionTask marks task as finished, stages its result, lets updateRun record a failure
// and returns the run, all in one transaction. A repeated call for the same task changes nothing.
func (s *Store) FinishCollectionTask(ctx context.Context, task collection.StoredTask, result collection.Result, updateRun func(*collection.Run)) (collection.Run, error) {
	var run collection.Run
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Table(collectionRunsTable).Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&run, task.RunID).Error; err != nil {
			return err
		}
		update := tx.Table(collectionTasksTable).Model(&task).Where("finished = FALSE").Update("finished", true)
		if update.Error != nil || update.RowsAffected == 0 {
			return update.Error
		}
		taskCount, err := insertCollectionTasks(tx, run.ID, result.Tasks)
		if err != nil {
			return err
		}
		outletCount, err := insertCollectionRecords(tx, run.ID, result.Outlets)
		if err != nil {
			return err
		}
		run.FinishedTaskCount++
		run.TaskCount += taskCount
		run.OutletCount += outletCount
		updateRun(&run)
		return saveCollectionRun(tx, &run)
	})
	if err != nil {
		return collection.Run{}, fmt.Errorf("finish task %d of collection run %d: %w", task.ID, task.RunID, err)
	}
	return run, nil
}

// ListCollectionTasks returns every task of a run.
func (s *Store) ListCollectionTasks(ctx context.Context, runID int64) ([]collection.StoredTask, error) {
	var tasks []collection.StoredTask
	if err := s.db.WithContext(ctx).Table(collectionTasksTable).Where("run_id = ?", runID).Find(&tasks).Error; err != nil {
		return nil, fmt.Errorf("list tasks of collection run %d: %w", runID, err)
	}
	return tasks, nil
}

// ListStagedOutlets returns the outlets that the tasks of a run have read, ordered by outlet ID.
func (s *Store) ListStagedOutlets(ctx context.Context, runID int64) ([]source.Outlet, error) {
	var records []collectionRecord
	if err := s.db.WithContext(ctx).Where("run_id = ?", runID).Order("outlet_id").Find(&records).Error; err != nil {
		return nil, fmt.Errorf("list outlets of collection run %d: %w", runID, err)
	}
	outlets := make([]source.Outlet, len(records))
	for index, record := range records {
		outlets[index] = record.Outlet
	}
	return outlets, nil
}

// insertCollectionTasks inserts in reverse, so that the first of tasks is the next to run.
func insertCollectionTasks(tx *gorm.DB, runID int64, tasks []collection.Task) (int, error) {
	rows := make([]collection.StoredTask, 0, len(tasks))
	for _, task := range slices.Backward(tasks) {
		rows = append(rows, collection.StoredTask{RunID: runID, Task: task})
	}
	return insertNewRows(tx.Table(collectionTasksTable), rows)
}

func insertCollectionRecords(tx *gorm.DB, runID int64, outlets []source.Outlet) (int, error) {
	rows := make([]collectionRecord, len(outlets))
	for index, outlet := range outlets {
		rows[index] = collectionRecord{RunID: runID, OutletID: outlet.OutletID, Outlet: outlet}
	}
	return insertNewRows(tx, rows)
}

// insertNewRows skips the rows whose unique key exists, and returns the number of the others.
func insertNewRows[Row any](tx *gorm.DB, rows []Row) (int, error) {
	if len(rows) == 0 {
		return 0, nil
	}
	insert := tx.Clauses(clause.Insert{Modifier: "IGNORE"}).CreateInBatches(rows, collectionBatchSize)
	return int(insert.RowsAffected), insert.Error
}
