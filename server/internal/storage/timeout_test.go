package storage_test

import (
	"strings"
	"testing"
	"time"

	"github.com/go-sql-driver/mysql"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"sahifuel/server/internal/storage"
	"sahifuel/server/internal/storage/storagetest"
)

func changeStations(*storage.Store) (bool, error) { return true, nil }

// stallWriter returns the error of a writer whose connection stalls while it holds the station lock.
func stallWriter(t *testing.T, dsn string) error {
	stalling := injectFaults(t, dsn, func(statement string) fault {
		if strings.HasPrefix(statement, "UPDATE") {
			return faultStall
		}
		return noFault
	})
	store := storagetest.OpenDSN(t, stalling+"?readTimeout=3s&wait_timeout=5")
	return store.UpdateStations(t.Context(), changeStations)
}

func TestStalledConnectionFailsWithItsCause(t *testing.T) {
	t.Parallel()

	err := stallWriter(t, storagetest.CreateDatabase(t))

	require.ErrorIs(t, err, mysql.ErrInvalidConn)
	require.ErrorContains(t, storage.ExplainError(err), "MySQL closed the connection or did not answer in time: increment")
}

func TestNextWriterProceedsAfterAStalledOne(t *testing.T) {
	t.Parallel()
	dsn := storagetest.CreateDatabase(t)
	require.Error(t, stallWriter(t, dsn))

	err := storagetest.OpenDSN(t, dsn+"?innodb_lock_wait_timeout=1").UpdateStations(t.Context(), changeStations)

	require.NoError(t, err)
}

func TestWaitingWriterLogsWhatItWaitsFor(t *testing.T) {
	t.Parallel()
	logger, lines := newRecordingLogger()
	store, err := storage.Open(t.Context(), storagetest.CreateDatabase(t), logger)
	require.NoError(t, err)
	defer store.Close()
	var waiter errgroup.Group

	require.NoError(t, store.UpdateStations(t.Context(), func(*storage.Store) (bool, error) {
		waiter.Go(func() error { return store.UpdateStations(t.Context(), changeStations) })
		require.Contains(t, <-lines, "waiting for another import, collection run or review action to finish")
		return false, nil
	}))

	require.NoError(t, waiter.Wait())
}

func TestWaitForANamedLockIsLogged(t *testing.T) {
	t.Parallel()
	logger, lines := newRecordingLogger()
	dsn := storagetest.CreateDatabase(t)
	var waiter errgroup.Group

	require.NoError(t, storagetest.OpenDSN(t, dsn).WithLock(t.Context(), "migrate", func() error {
		waiter.Go(func() error {
			_, err := storage.Migrate(t.Context(), dsn, logger)
			return err
		})
		require.Contains(t, <-lines, `msg="waiting for another stationfeed process to release a lock" lock=migrate`)
		return nil
	}))

	require.NoError(t, waiter.Wait())
}

func TestNamedLockOutlastsTheIdleTimeout(t *testing.T) {
	t.Parallel()
	store := storagetest.OpenDSN(t, storagetest.CreateDatabase(t)+"?wait_timeout=4")

	err := store.WithLock(t.Context(), "name", func() error {
		time.Sleep(6 * time.Second)
		return store.TryWithLock(t.Context(), "name", func() error { return nil })
	})

	require.ErrorIs(t, err, storage.ErrLockHeld)
}
