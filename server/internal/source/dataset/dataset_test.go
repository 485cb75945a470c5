package dataset

import (
	"os"
	"path/filepath"
	"strings"
	"testing"
	"testing/fstest"
	"time"

	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/source"
)

const (
	validIndex = `{"schemaVersion":1,"totalOutlets":1,"shards":[{"file":"shards/a.json","count":1}]}`
	validShard = `{"outlets":[{"schemaVersion":1,"brand":"JioBP","outletId":"AB1","capturedAt":"2026-01-01T06:30:00.000Z",
		"name":"Example","address":null,"city":null,"state":"Goa","pincode":null,"contact":"9000012345","lat":15.5,"lng":73.8,
		"products":[{"name":"Petrol","priceInr":101.5},{"name":"CNG","priceInr":null}]}]}`
)

func readFiles(t *testing.T, index, shard string) ([]source.Outlet, error) {
	directory := filepath.Join(t.TempDir(), "dataset")
	require.NoError(t, os.CopyFS(directory, fstest.MapFS{
		"index.json":    {Data: []byte(index)},
		"shards/a.json": {Data: []byte(shard)},
	}))
	return Read(t.Context(), directory, func(int, int) {})
}

func TestRecordBecomesOutlet(t *testing.T) {
	outlets, err := readFiles(t, validIndex, validShard)

	require.NoError(t, err)
	require.Equal(t, []source.Outlet{{
		Brand:      "jiobp",
		OutletID:   "AB1",
		CapturedAt: time.Date(2026, time.January, 1, 6, 30, 0, 0, time.UTC),
		Details:    &source.Details{Name: "Example", State: "Goa", Phone: "9000012345", Lat: 15.5, Lng: 73.8},
		Products:   []source.Product{{Name: "Petrol", PriceINR: 101.5}, {Name: "CNG"}},
	}}, outlets)
}

func TestErrorNamesFaultyFile(t *testing.T) {
	for expected, files := range map[string][2]string{
		"b.json: no such file":                       {strings.Replace(validIndex, "a.json", "b.json", 1), validShard},
		"a.json: truncated or malformed JSON":        {validIndex, validShard[:90]},
		"index.json: truncated or malformed JSON":    {"", validShard},
		"index.json: schemaVersion is 2, expected 1": {strings.Replace(validIndex, ":1", ":2", 1), validShard},
		"a.json: schemaVersion is 2, expected 1":     {validIndex, strings.Replace(validShard, ":1", ":2", 1)},
		"a.json: holds 0 outlets":                    {validIndex, `{"outlets":[]}`},
		"index.json: totalOutlets is 1, but":         {`{"schemaVersion":1,"totalOutlets":1}`, validShard},
		"is outside the dataset directory":           {strings.Replace(validIndex, "shards/", "../", 1), validShard},
	} {
		_, err := readFiles(t, files[0], files[1])

		require.ErrorContains(t, err, expected)
	}
}
