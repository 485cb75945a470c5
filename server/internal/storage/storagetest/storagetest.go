// Package storagetest gives each test its own migrated MySQL database.
package storagetest

import (
	"cmp"
	"context"
	"crypto/rand"
	"database/sql"
	"fmt"
	"log/slog"
	"os"
	"strings"
	"testing"

	"github.com/go-sql-driver/mysql"
	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/storage"
)

const defaultServerDSN = "root@tcp(127.0.0.1:3306)/"

// Open returns a store on a new database, which is dropped when the test ends.
func Open(t testing.TB) *storage.Store {
	t.Helper()
	return OpenDSN(t, CreateDatabase(t))
}

// OpenDSN returns a store on dsn, which is closed when the test ends.
func OpenDSN(t testing.TB, dsn string) *storage.Store {
	t.Helper()
	store, err := storage.Open(t.Context(), dsn, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, store.Close()) })
	return store
}

// CreateDatabase creates and migrates a database on the server that MYSQL_DSN
// names, and returns its DSN. The database is dropped when the test ends.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	return RestoreDatabase(t, "")
}

// RestoreDatabase is CreateDatabase, but executes the SQL statements in dump before it migrates.
func RestoreDatabase(t testing.TB, dump string) string {
	t.Helper()
	dsn := CreateUnmigratedDatabase(t, dump)
	_, err := storage.Migrate(t.Context(), dsn, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	return dsn
}

// CreateUnmigratedDatabase is RestoreDatabase without the migration.
func CreateUnmigratedDatabase(t testing.TB, dump string) string {
	t.Helper()
	settings, err := mysql.ParseDSN(cmp.Or(os.Getenv("MYSQL_DSN"), defaultServerDSN))
	require.NoError(t, err)
	settings.DBName = ""
	serverSettings := settings.Clone()
	serverSettings.MultiStatements = true
	settings.DBName = "sahifuel_test_" + strings.ToLower(rand.Text())

	server, err := sql.Open("mysql", serverSettings.FormatDSN())
	require.NoError(t, err)
	require.NoError(t, server.PingContext(t.Context()), "tests need MySQL at %s; set MYSQL_DSN", settings.Addr)
	t.Cleanup(func() {
		defer server.Close()
		_, err := server.ExecContext(context.Background(), "DROP DATABASE IF EXISTS "+settings.DBName)
		require.NoError(t, err)
	})

	_, err = server.ExecContext(t.Context(), fmt.Sprintf("CREATE DATABASE %[1]s; USE %[1]s; %s", settings.DBName, dump))
	require.NoError(t, err)
	return settings.FormatDSN()
}
