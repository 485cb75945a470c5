package storage_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/storage"
	"sahifuel/server/internal/storage/storagetest"
)

func TestRepeatedMigrationAppliesNothing(t *testing.T) {
	dsn := storagetest.CreateDatabase(t)

	appliedCount, err := storage.Migrate(t.Context(), dsn)

	require.NoError(t, err)
	require.Zero(t, appliedCount)
	require.NoError(t, storagetest.OpenDSN(t, dsn).CheckSchema(t.Context()))
}

func TestOpenRejectsDSNWithoutDatabase(t *testing.T) {
	_, err := storage.Open(t.Context(), "root@tcp(127.0.0.1:3306)/")

	require.ErrorContains(t, err, "MYSQL_DSN names no database")
}
