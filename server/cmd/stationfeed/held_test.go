package main

import (
	"fmt"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"testing/fstest"
	"time"

	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/ingest"
	"sahifuel/server/internal/locatormock"
	"sahifuel/server/internal/station"
	"sahifuel/server/internal/storage/storagetest"
)

// importSnapshot imports 12 outlets at lat, captured on that day of January 2026, which list productName.
func importSnapshot(t *testing.T, day int, productName string, lat float64, flags ...string) (string, error) {
	records := make([]string, 12)
	for i := range records {
		records[i] = fmt.Sprintf(`{"schemaVersion":1,"brand":"IOCL","outletId":"%d","capturedAt":"2026-01-%02dT06:30:00Z","lat":%v,"lng":76,
			"products":[{"name":%q,"priceInr":110}]}`, i, day, lat, productName)
	}
	directory := filepath.Join(t.TempDir(), "dataset")
	require.NoError(t, os.CopyFS(directory, fstest.MapFS{
		"index.json": {Data: []byte(`{"schemaVersion":1,"totalOutlets":12,"shards":[{"file":"a.json","count":12}]}`)},
		"a.json":     {Data: []byte(`{"outlets":[` + strings.Join(records, ",") + `]}`)},
	}))
	return executeCommand(t, append([]string{"import", directory}, flags...)...)
}

func importGoodSnapshot(t *testing.T) {
	t.Setenv("MYSQL_DSN", storagetest.CreateDatabase(t))
	t.Setenv("SMTP_HOST", "")
	_, err := importSnapshot(t, 2, "XP100", 13)
	require.NoError(t, err)
}

func TestImportPrintsAHeldChangeAndFails(t *testing.T) {
	importGoodSnapshot(t)

	output, err := importSnapshot(t, 3, "Petrol", 13)

	require.Contains(t, output, "Held for a maintainer: IndianOil: XP100 would lose 12 of its 12 listings\n")
	require.EqualError(t, err, "changes held for a maintainer: 1, to accept or discard at /review/held; the rest of the run is applied")
}

func TestDryRunFailsWhenAChangeWouldBeHeld(t *testing.T) {
	importGoodSnapshot(t)

	_, err := importSnapshot(t, 3, "Petrol", 13, "--dry-run")

	require.EqualError(t, err, "changes that would be held for a maintainer: 1")
}

func TestForcedImportAppliesAnOlderSnapshot(t *testing.T) {
	importGoodSnapshot(t)

	output, err := importSnapshot(t, 1, "Petrol", 13, "--force")

	require.NoError(t, err)
	require.Contains(t, output, "Listings lost: 12\n  XP100: 12\n")
}

func TestImportThatDropsMostRecordsFailsEvenWhenForced(t *testing.T) {
	importGoodSnapshot(t)

	_, err := importSnapshot(t, 3, "XP100", 76, "--force")

	require.EqualError(t, err, "nothing was imported, because 12 of 12 records are invalid (coordinates outside India: 12)")
}

func TestCollectPrintsAHeldChangeAndFails(t *testing.T) {
	prepareCollectCommand(t)
	t.Setenv("SMTP_HOST", "")
	earlier := locatormock.GenerateOutlets(station.BrandHPCL, 6, time.Now().Add(-time.Hour))
	for _, outlet := range earlier {
		outlet.Products[0].PriceINR /= 2
	}
	_, err := ingest.Apply(t.Context(), storagetest.OpenDSN(t, os.Getenv("MYSQL_DSN")), ingest.Run{Outlets: earlier}, time.Now())
	require.NoError(t, err)

	output, err := executeCollectCommand(t, "hpcl")

	require.Contains(t, output, "Held for a maintainer: HP: 6 of 6 Petrol prices would change")
	require.ErrorContains(t, err, "changes held for a maintainer: 1")
}
