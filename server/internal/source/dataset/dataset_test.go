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
		"name":"Example","address":null,"city":null,"state":"Goa","pincode":null,"contact":"9000012345","hours":"06:00 AM - 10:00 PM","lat":15.5,"lng":73.8,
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
		Details:    &source.Details{Name: "Example", State: "Goa", Phone: "9000012345", Hours: "06:00 AM - 10:00 PM", Lat: 15.5, Lng: 73.8},
		Products:   []source.Product{{Name: "Petrol", PriceINR: 101.5}, {Name: "CNG"}},
	}}, outlets)
}

func TestErrorNamesFaultyFileAndCause(t *testing.T) {
	changeIndex := func(pairs ...string) [2]string {
		return [2]string{strings.NewReplacer(pairs...).Replace(validIndex), validShard}
	}
	changeShard := func(pairs ...string) [2]string {
		return [2]string{validIndex, strings.NewReplacer(pairs...).Replace(validShard)}
	}
	for expected, files := range map[string][2]string{
		"b.json: .*no such file":                     changeIndex("a.json", "b.json"),
		"index.json: truncated or malformed JSON":    {"", validShard},
		"index.json: schemaVersion is 2, expected 1": changeIndex(`"schemaVersion":1`, `"schemaVersion":2`),
		"index.json: schemaVersion is 3, expected 1": {`{"schemaVersion":3,"shards":{}}`, validShard},
		"index.json: totalOutlets is 1, but":         {`{"schemaVersion":1,"totalOutlets":1}`, validShard},
		"index.json: .* at most 2000000 outlets":     changeIndex(`"count":1`, `"count":2000001`),
		"index.json: .* is outside the dataset":      changeIndex("shards/", "../"),
		"index.json: .* exceeds 255 bytes":           changeIndex("shards/", strings.Repeat("x", 255)),
		"shards: not a regular file":                 changeIndex("shards/a.json", "shards"),
		"a.json: truncated or malformed JSON":        {validIndex, validShard[:90]},
		"a.json: .*exceeded max depth":               {validIndex, strings.Repeat("[", 20_000)},
		"a.json: .*invalid character 'N'":            changeShard("15.5", "NaN"),
		"a.json: file has 8000001 bytes":             {validIndex, strings.Repeat(" ", 8_000_001)},
		"a.json: holds 0 outlets":                    {validIndex, `{"outlets":[]}`},
		"a.json: .*schemaVersion is 2, expected 1":   changeShard(`"schemaVersion":1`, `"schemaVersion":2`, "15.5", `"15.5"`),
		"a.json: .*record has .* bytes, limit 16000": changeShard("Example", strings.Repeat("x", 16_000)),
	} {
		_, err := readFiles(t, files[0], files[1])

		require.Error(t, err, expected)
		require.Regexp(t, expected, err.Error())
	}
}

func TestSymbolicLinkMustResolveInsideTheDirectory(t *testing.T) {
	for target, expected := range map[string]string{
		"../outside.json": "path escapes from parent",
		"index.json":      "too many levels of symbolic links",
	} {
		parent := t.TempDir()
		directory := filepath.Join(parent, "dataset")
		require.NoError(t, os.Mkdir(directory, 0o700))
		require.NoError(t, os.WriteFile(filepath.Join(parent, "outside.json"), []byte(validIndex), 0o600))
		require.NoError(t, os.Symlink(target, filepath.Join(directory, "index.json")))

		_, err := Read(t.Context(), directory, func(int, int) {})

		require.ErrorContains(t, err, expected)
	}
}
