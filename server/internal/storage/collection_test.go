package storage_test

import (
	"context"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/collection"
	"sahifuel/server/internal/source"
	"sahifuel/server/internal/station"
	"sahifuel/server/internal/storage"
	"sahifuel/server/internal/storage/storagetest"
)

var sweepOptions = collection.Options{Kind: collection.KindSweep}

func startCollectionRun(t *testing.T, store *storage.Store, options collection.Options) collection.Run {
	run, err := store.StartCollectionRun(t.Context(), station.BrandIOCL, options, []collection.Task{{Kind: collection.TaskSitemap, Target: "/sitemap.xml"}})
	require.NoError(t, err)
	return run
}

func TestStartingAnUnfinishedRunAgainReturnsIt(t *testing.T) {
	store := storagetest.Open(t)

	first := startCollectionRun(t, store, sweepOptions)
	second := startCollectionRun(t, store, sweepOptions)

	assert.Equal(t, first.ID, second.ID)
	assert.Equal(t, 1, second.TaskCount)
}

func TestFinishingATaskTwiceCountsItsDistinctResultsOnce(t *testing.T) {
	store := storagetest.Open(t)
	run := startCollectionRun(t, store, sweepOptions)
	task, err := store.FindNextCollectionTask(t.Context(), run.ID)
	require.NoError(t, err)
	result := collection.Result{
		Outlets: []source.Outlet{{OutletID: "1"}, {OutletID: "2"}, {OutletID: "1"}},
		Tasks:   []collection.Task{task.Task, {Kind: collection.TaskPrice, Target: "3"}},
	}

	for range 2 {
		run, err = store.FinishCollectionTask(t.Context(), *task, result, func(*collection.Run) {})
		require.NoError(t, err)
	}

	assert.Equal(t, 2, run.TaskCount)
	assert.Equal(t, 1, run.FinishedTaskCount)
	assert.Equal(t, 2, run.OutletCount)
}

func TestLatestCollectionRunsOmitDryAndLimitedRuns(t *testing.T) {
	store := storagetest.Open(t)
	earlier := startCollectionRun(t, store, sweepOptions)
	earlier.Outcome = collection.OutcomeComplete
	require.NoError(t, store.FinishCollectionRun(t.Context(), earlier))
	latest := startCollectionRun(t, store, sweepOptions)
	startCollectionRun(t, store, collection.Options{Kind: collection.KindSweep, DryRun: true})
	startCollectionRun(t, store, collection.Options{Kind: collection.KindSweep, OutletLimit: 5})

	runs, err := store.ListLatestCollectionRuns(t.Context())

	require.NoError(t, err)
	require.Len(t, runs, 1)
	assert.Equal(t, latest.ID, runs[0].ID)
}

func TestNamedLockExcludesOnlyTheSameDatabase(t *testing.T) {
	store, otherDatabase := storagetest.Open(t), storagetest.Open(t)
	doNothing := func() error { return nil }

	err := store.WithLock(t.Context(), "name", func() error {
		require.ErrorIs(t, store.TryWithLock(t.Context(), "name", doNothing), storage.ErrLockHeld)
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

func TestLongCollectionErrorIsTruncated(t *testing.T) {
	store := storagetest.Open(t)
	run := startCollectionRun(t, store, sweepOptions)
	run.LastError = "\xff" + strings.Repeat("₹", 2000)

	require.NoError(t, store.FinishCollectionRun(t.Context(), run))

	stored, err := store.GetCollectionRun(t.Context(), run.ID)
	require.NoError(t, err)
	assert.Equal(t, "\uFFFD"+strings.Repeat("₹", 999), stored.LastError)
}
