package main

import (
	"bytes"
	"compress/gzip"
	"fmt"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/storage"
	"sahifuel/server/internal/storage/storagetest"
)

// formatRoads returns a file with one road of lengthKm.
func formatRoads(lengthKm int) string {
	return fmt.Sprintf(`{"type":"FeatureCollection","features":[{"type":"Feature","properties":{"length_km":%d},`+
		`"geometry":{"type":"LineString","coordinates":[[77,13],[77,13.1]]}}]}`, lengthKm)
}

func importRoadText(t *testing.T, text string, flags ...string) (string, error) {
	path := filepath.Join(t.TempDir(), "roads.geojson")
	require.NoError(t, os.WriteFile(path, []byte(text), 0o600))
	return executeCommand(t, append([]string{"import-roads", path}, flags...)...)
}

// openStoreWithRoads returns a store that holds 100 km of roads.
func openStoreWithRoads(t *testing.T) *storage.Store {
	dsn := storagetest.CreateDatabase(t)
	t.Setenv("MYSQL_DSN", dsn)
	_, err := importRoadText(t, formatRoads(100))
	require.NoError(t, err)
	return storagetest.OpenDSN(t, dsn)
}

func requireStoredKm(t *testing.T, store *storage.Store, expectedKm float64) {
	network, err := store.GetRoads(t.Context())
	require.NoError(t, err)
	require.InDelta(t, expectedKm, network.LengthKm(), 0.001)
}

func TestImportRoadsReplacesTheNetworkAndSummarisesIt(t *testing.T) {
	store := openStoreWithRoads(t)

	output, err := importRoadText(t, formatRoads(90))

	require.NoError(t, err)
	require.Contains(t, output, "Connecting 100%")
	require.Contains(t, output, "Kilometres: 90 (90 before merging parallel carriageways)\nJunctions: 2\nBridged gaps: 0\nConnected: 100.0%\n")
	requireStoredKm(t, store, 90)
}

func TestImportRoadsReadsAGzipFile(t *testing.T) {
	store := openStoreWithRoads(t)
	var compressed bytes.Buffer
	writer := gzip.NewWriter(&compressed)
	_, err := writer.Write([]byte(formatRoads(90)))
	require.NoError(t, err)
	require.NoError(t, writer.Close())

	_, err = importRoadText(t, compressed.String())

	require.NoError(t, err)
	requireStoredKm(t, store, 90)
}

func TestTruncatedRoadFileChangesNothing(t *testing.T) {
	store := openStoreWithRoads(t)
	text := formatRoads(200)

	_, err := importRoadText(t, text[:len(text)-1])

	require.ErrorContains(t, err, "roads.geojson: the file is truncated")
	requireStoredKm(t, store, 100)
}

func TestFarSmallerNetworkChangesNothing(t *testing.T) {
	store := openStoreWithRoads(t)

	_, err := importRoadText(t, formatRoads(70))

	require.ErrorContains(t, err, "its 70 km of roads are far fewer than the stored 100 km")
	requireStoredKm(t, store, 100)
}

func TestFarSmallerNetworkIsStoredOnRequest(t *testing.T) {
	store := openStoreWithRoads(t)

	_, err := importRoadText(t, formatRoads(70), "--allow-smaller")

	require.NoError(t, err)
	requireStoredKm(t, store, 70)
}
