package main

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/storage"
	"sahifuel/server/internal/storage/storagetest"
)

const (
	lakeviewRow = "Lakeview S.O,560901,SO\n"
	hilltopRow  = "Hilltop B.O,573901,BO\n"
)

func importOfficeRows(t *testing.T, rows string, flags ...string) (string, error) {
	path := filepath.Join(t.TempDir(), "offices.csv")
	require.NoError(t, os.WriteFile(path, []byte("officename,pincode,officetype\n"+rows), 0o600))
	return executeCommand(t, append([]string{"import-post-offices", path}, flags...)...)
}

// createOfficeStore returns a database with both offices, and its revision.
func createOfficeStore(t *testing.T) (*storage.Store, int64) {
	dsn := storagetest.CreateDatabase(t)
	t.Setenv("MYSQL_DSN", dsn)
	store := storagetest.OpenDSN(t, dsn)
	output, err := importOfficeRows(t, lakeviewRow+hilltopRow)
	require.NoError(t, err)
	require.Equal(t, "Sub and head offices: 1\nBranch offices: 1\nPIN codes: 2\n", output)
	revision, err := store.GetRevision(t.Context())
	require.NoError(t, err)
	return store, revision
}

func requireOffices(t *testing.T, store *storage.Store, expectedRevision int64, expectedNames ...string) {
	offices, err := store.ListPostOffices(t.Context())
	require.NoError(t, err)
	var names []string
	for _, office := range offices {
		names = append(names, office.Name)
	}
	require.Equal(t, expectedNames, names)
	revision, err := store.GetRevision(t.Context())
	require.NoError(t, err)
	require.Equal(t, expectedRevision, revision)
}

func TestRepeatedPostOfficeImportChangesNothing(t *testing.T) {
	store, revision := createOfficeStore(t)

	output, err := importOfficeRows(t, hilltopRow+lakeviewRow)

	require.NoError(t, err)
	require.Contains(t, output, "nothing changed")
	requireOffices(t, store, revision, "Lakeview", "Hilltop")
}

func TestBadOrFarSmallerDirectoryChangesNothing(t *testing.T) {
	store, revision := createOfficeStore(t)

	for rows, expected := range map[string]string{
		lakeviewRow + hilltopRow + "Riverside,56,SO\n": `row 4: pincode "56"`,
		lakeviewRow: "its 1 post offices are far fewer than the stored 2",
	} {
		_, err := importOfficeRows(t, rows)

		require.ErrorContains(t, err, expected)
	}
	requireOffices(t, store, revision, "Lakeview", "Hilltop")
}

func TestAllowSmallerReplacesTheDirectory(t *testing.T) {
	store, revision := createOfficeStore(t)

	_, err := importOfficeRows(t, hilltopRow, "--allow-smaller")

	require.NoError(t, err)
	requireOffices(t, store, revision+1, "Hilltop")
}
