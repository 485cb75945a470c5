package storage_test

import (
	"database/sql"
	"regexp"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"sahifuel/server/internal/storage"
	"sahifuel/server/internal/storage/storagetest"
)

var (
	readOnlyPattern      = regexp.MustCompile(`^(SELECT|SET|DO|START) `)
	autoIncrementPattern = regexp.MustCompile(` AUTO_INCREMENT=\d+`)
)

type tableState struct {
	definition string
	rowCount   int
}

func describeTables(t *testing.T, dsn string) map[string]tableState {
	database, err := sql.Open("mysql", dsn)
	require.NoError(t, err)
	defer database.Close()
	rows, err := database.Query("SHOW TABLES")
	require.NoError(t, err)
	defer rows.Close()
	tables := map[string]tableState{}
	for rows.Next() {
		var name, definition string
		var rowCount int
		require.NoError(t, rows.Scan(&name))
		require.NoError(t, database.QueryRow("SHOW CREATE TABLE "+name).Scan(&name, &definition))
		require.NoError(t, database.QueryRow("SELECT COUNT(*) FROM "+name).Scan(&rowCount))
		tables[name] = tableState{autoIncrementPattern.ReplaceAllString(definition, ""), rowCount}
	}
	require.NoError(t, rows.Err())
	return tables
}

// migrateWithDisconnects repeats Migrate until it succeeds. Each attempt loses its connection
// after the first writing statement that no earlier attempt has sent.
func migrateWithDisconnects(t *testing.T, dsn string) {
	var sentStatements sync.Map
	var hasDisconnected atomic.Bool
	faulty := injectFaults(t, dsn, func(statement string) fault {
		if _, wasSent := sentStatements.LoadOrStore(statement, true); wasSent || readOnlyPattern.MatchString(statement) {
			return noFault
		}
		hasDisconnected.Store(true)
		return faultDisconnect
	})
	for {
		_, err := storage.Migrate(t.Context(), faulty, discardLogger)
		if err == nil {
			return
		}
		require.True(t, hasDisconnected.Swap(false), "an attempt failed without a disconnect: %v", err)
	}
}

func TestEveryMigrationResumesAfterEachOfItsStatements(t *testing.T) {
	t.Parallel()
	dsn := storagetest.CreateUnmigratedDatabase(t, "")

	migrateWithDisconnects(t, dsn)

	require.Equal(t, describeTables(t, storagetest.CreateDatabase(t)), describeTables(t, dsn))
}

func TestUpgradeOfAReleasedDatabaseResumesAfterEachStatement(t *testing.T) {
	t.Parallel()
	dsn := storagetest.CreateUnmigratedDatabase(t, releasedDump)

	migrateWithDisconnects(t, dsn)

	require.Equal(t, describeTables(t, storagetest.RestoreDatabase(t, releasedDump)), describeTables(t, dsn))
}

func TestConcurrentMigrationsApplyEachFileOnce(t *testing.T) {
	t.Parallel()
	dsn := storagetest.CreateUnmigratedDatabase(t, "")

	var group errgroup.Group
	for range 4 {
		group.Go(func() error {
			_, err := storage.Migrate(t.Context(), dsn, discardLogger)
			return err
		})
	}

	require.NoError(t, group.Wait())
	require.Equal(t, describeTables(t, storagetest.CreateDatabase(t)), describeTables(t, dsn))
}
