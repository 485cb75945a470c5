package storage_test

import (
	"context"
	"log/slog"
	"net"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/storage"
	"sahifuel/server/internal/storage/storagetest"
)

var discardLogger = slog.New(slog.DiscardHandler)

func TestRepeatedMigrationAppliesNothing(t *testing.T) {
	dsn := storagetest.CreateDatabase(t)

	appliedCount, err := storage.Migrate(t.Context(), dsn, discardLogger)

	require.NoError(t, err)
	require.Zero(t, appliedCount)
	require.NoError(t, storagetest.OpenDSN(t, dsn).CheckSchema(t.Context()))
}

func TestOpenRejectsDSNWithoutDatabase(t *testing.T) {
	_, err := storage.Open(t.Context(), "root@tcp(127.0.0.1:3306)/", discardLogger)

	require.ErrorContains(t, err, "MYSQL_DSN names no database")
}

func TestOpenOfMissingDatabaseSuggestsMigration(t *testing.T) {
	dsn := strings.Replace(storagetest.CreateDatabase(t), "sahifuel_test_", "sahifuel_test_missing_", 1)

	_, err := storage.Open(t.Context(), dsn, discardLogger)

	require.ErrorContains(t, err, "run `stationfeed migrate`")
}

func TestOpenTimesOutOnServerThatNeverResponds(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()

	_, err = storage.Open(t.Context(), "root@tcp("+listener.Addr().String()+")/sahifuel?timeout=10ms", discardLogger)

	require.ErrorIs(t, err, context.DeadlineExceeded)
}
