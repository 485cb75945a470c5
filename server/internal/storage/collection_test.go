package storage_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/collect/crawl"
	"sahifuel/server/internal/source"
	"sahifuel/server/internal/station"
	"sahifuel/server/internal/storage"
	"sahifuel/server/internal/storage/storagetest"
)

var ioclSweepRequest = storage.CollectionRequest{Brand: station.BrandIOCL, Kind: storage.CollectionSweep}

func startCollectionRun(t *testing.T, store *storage.Store, request storage.CollectionRequest) storage.CollectionRun {
	run, err := store.StartCollectionRun(t.Context(), request, []crawl.Task{{Kind: crawl.TaskSitemap, Target: "/sitemap.xml"}})
	require.NoError(t, err)
	return run
}

func TestStartingAnUnfinishedRunAgainReturnsIt(t *testing.T) {
	store := storagetest.Open(t)

	first := startCollectionRun(t, store, ioclSweepRequest)
	second := startCollectionRun(t, store, ioclSweepRequest)

	assert.Equal(t, first.ID, second.ID)
	assert.Equal(t, 1, second.TaskCount)
}

func TestFinishingATaskTwiceCountsItsDistinctResultsOnce(t *testing.T) {
	store := storagetest.Open(t)
	run := startCollectionRun(t, store, ioclSweepRequest)
	task, err := store.FindNextCollectionTask(t.Context(), run.ID)
	require.NoError(t, err)
	result := crawl.Result{
		Outlets: []source.Outlet{{OutletID: "1"}, {OutletID: "2"}, {OutletID: "1"}},
		Tasks:   []crawl.Task{task.Task, {Kind: crawl.TaskPrice, Target: "3"}},
	}

	for range 2 {
		run, err = store.FinishCollectionTask(t.Context(), *task, result, func(*storage.CollectionRun) {})
		require.NoError(t, err)
	}

	assert.Equal(t, 2, run.TaskCount)
	assert.Equal(t, 1, run.FinishedTaskCount)
	assert.Equal(t, 2, run.OutletCount)
}

func TestLatestCollectionRunsOmitTrialRuns(t *testing.T) {
	store := storagetest.Open(t)
	earlier := startCollectionRun(t, store, ioclSweepRequest)
	earlier.Outcome = storage.OutcomeComplete
	require.NoError(t, store.FinishCollectionRun(t.Context(), earlier))
	latest := startCollectionRun(t, store, ioclSweepRequest)
	startCollectionRun(t, store, storage.CollectionRequest{Brand: station.BrandIOCL, Kind: storage.CollectionSweep, DryRun: true})
	startCollectionRun(t, store, storage.CollectionRequest{Brand: station.BrandIOCL, Kind: storage.CollectionSweep, OutletLimit: 5})

	runs, err := store.ListLatestCollectionRuns(t.Context())

	require.NoError(t, err)
	require.Len(t, runs, 1)
	assert.Equal(t, latest.ID, runs[0].ID)
}

func TestNamedLockExcludesOnlyTheSameDatabase(t *testing.T) {
	store, otherDatabase := storagetest.Open(t), storagetest.Open(t)
	doNothing := func() error { return nil }

	err := store.WithLock(t.Context(), "name", func() error {
		assert.ErrorIs(t, store.TryWithLock(t.Context(), "name", doNothing), storage.ErrLockHeld)
		return otherDatabase.TryWithLock(t.Context(), "name", doNothing)
	})

	require.NoError(t, err)
}

func TestNamedLockIsReleasedAfterCancellation(t *testing.T) {
	dsn := storagetest.CreateDatabase(t)
	store, otherProcess := storagetest.OpenDSN(t, dsn), storagetest.OpenDSN(t, dsn)
	ctx, cancel := context.WithCancel(t.Context())

	require.NoError(t, store.WithLock(ctx, "name", func() error { cancel(); return nil }))

	require.NoError(t, otherProcess.WithLock(t.Context(), "name", func() error { return nil }))
}

func TestHostPauseAppliesToOneHost(t *testing.T) {
	store := storagetest.Open(t)
	require.NoError(t, store.PauseHost(t.Context(), "paused.example", 24*time.Hour))

	pause, err := store.GetHostPause(t.Context(), "paused.example")
	require.NoError(t, err)
	otherPause, err := store.GetHostPause(t.Context(), "other.example")
	require.NoError(t, err)

	assert.Equal(t, 24*time.Hour, pause.Round(time.Hour))
	assert.Zero(t, otherPause)
}
