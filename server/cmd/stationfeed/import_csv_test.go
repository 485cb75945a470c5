package main

import (
	"encoding/json"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/api"
	"sahifuel/server/internal/feed"
	"sahifuel/server/internal/ingest"
	"sahifuel/server/internal/source/sourcetest"
	"sahifuel/server/internal/station"
	"sahifuel/server/internal/storage"
	"sahifuel/server/internal/storage/storagetest"
)

const (
	storedStationRow = "iocl-1,E100,79.50,Press release,02/01/2026\n"
	newStationRow    = ",E85,,Site visit,03/01/2026,bpcl,Flex Point,13.0123,76.0456\n"
)

var importTime = time.Date(2026, time.December, 31, 12, 0, 0, 0, time.UTC)

// csvFixture is a database in which iocl-1 and iocl-2 list Petrol.
type csvFixture struct {
	t     *testing.T
	store *storage.Store
}

func newCSVFixture(t *testing.T) csvFixture {
	dsn := storagetest.CreateDatabase(t)
	t.Setenv("MYSQL_DSN", dsn)
	f := csvFixture{t, storagetest.OpenDSN(t, dsn)}
	f.runLocator(0, "Petrol")
	return f
}

func (f csvFixture) runLocator(dayOffset int, productNames ...string) {
	_, err := ingest.Apply(f.t.Context(), f.store, ingest.Run{Outlets: sourcetest.NewOutlets(1, 2, dayOffset, productNames...), Complete: true}, time.Now())
	require.NoError(f.t, err)
}

// importRows imports the template with rows below its header.
func (f csvFixture) importRows(rows string, flags ...string) (string, error) {
	template, err := executeCommand(f.t, "import-csv", "--template")
	require.NoError(f.t, err)
	path := filepath.Join(f.t.TempDir(), "pumps.csv")
	require.NoError(f.t, os.WriteFile(path, []byte(template+rows), 0o600))
	return executeWithArguments(f.t, newImportCSVCommand(func() time.Time { return importTime }), append([]string{path}, flags...))
}

func (f csvFixture) requireImport(rows string, flags ...string) string {
	output, err := f.importRows(rows, flags...)
	require.NoError(f.t, err, output)
	return output
}

// buildFeed returns the body of GET /stations on the day of importTime.
func (f csvFixture) buildFeed() api.StationFeed {
	dataset, err := feed.LoadStationSet(f.t.Context(), f.store, station.DayOf(importTime))
	require.NoError(f.t, err)
	document, err := feed.BuildStations(dataset.MainFeedStations, nil, station.DayOf(importTime))
	require.NoError(f.t, err)
	var content api.StationFeed
	require.NoError(f.t, json.Unmarshal(document.Body, &content))
	return content
}

// describeFeed returns "<name>, <city>: <source>, <date>" for each station of GET /stations.
func (f csvFixture) describeFeed() []string {
	var descriptions []string
	for _, s := range f.buildFeed().Stations {
		descriptions = append(descriptions, s.Name+", "+s.City+": "+s.SourceName+", "+s.SourceConfirmedAt)
	}
	return descriptions
}

func TestManualProductsKeepTheirSourceAndDateThroughLocatorRuns(t *testing.T) {
	f := newCSVFixture(t)
	f.requireImport(storedStationRow + newStationRow)

	f.runLocator(200, "Petrol")

	assert.Equal(t, []string{
		"Flex Point, Hassan: Site visit, 2026-01-03",
		"Example Fuels 1, Hassan: Press release (Ethanol 100); IndianOil outlet locator (Petrol), 2026-01-02",
	}, f.describeFeed())
}

func TestNewerLocatorListingReplacesTheManualOneInTheFeed(t *testing.T) {
	f := newCSVFixture(t)
	f.requireImport(storedStationRow)

	f.runLocator(9, "E100")

	assert.Equal(t, "Example Fuels 1, Hassan: IndianOil outlet locator, 2026-01-10", f.describeFeed()[0])
}

func TestRepeatedCSVImportChangesNothing(t *testing.T) {
	f := newCSVFixture(t)
	f.requireImport(storedStationRow + newStationRow)

	output := f.requireImport(storedStationRow + newStationRow)

	assert.Contains(t, output, "Stations added: 0\nStations changed: 0\n")
	revision, err := f.store.GetRevision(t.Context())
	require.NoError(t, err)
	assert.EqualValues(t, 2, revision)
}

func TestOnlyARowThatIsNotOlderReplacesAManualProduct(t *testing.T) {
	f := newCSVFixture(t)
	f.requireImport(storedStationRow)

	assert.Contains(t, f.requireImport("iocl-1,E100,70,Visit,01/01/2026"), "skipped as older: ")
	assert.Contains(t, f.requireImport("IOCL-1,E100,70,Visit,02/01/2026"), "updated: ")
}

func TestCSVDryRunPrintsEachRowAndChangesNothing(t *testing.T) {
	f := newCSVFixture(t)

	output := f.requireImport(storedStationRow, "--dry-run")

	assert.Contains(t, output, "added: Ethanol 100, ₹79.50, verified 2 Jan 2026 (Press release) at iocl-1, Example Fuels 1\n"+
		"Stations added: 0\nStations changed: 1\nDry run: no station was changed\n")
	assert.Empty(t, f.describeFeed())
}

func TestOneInvalidRowStopsTheWholeCSVImport(t *testing.T) {
	f := newCSVFixture(t)
	for row, expected := range map[string]string{
		"iocl-2,E86,,Visit,02/01/2026":                            `row 4, column product: "E86" is not valid`,
		"iocl-2,Power 100,,Visit,02/01/2026":                      "row 4, column product: Power 100 belongs to HP, and this station's brand is IndianOil",
		"143084,E85,,Visit,02/01/2026":                            `row 4, column station_id: no station has the ID "143084"`,
		"iocl-2,E85,,Visit,02/01/2026,HP":                         "row 4, column brand: iocl-2 has the brand IndianOil",
		"iocl-2,E85,,Visit,02/01/2026,,,19.0123,73.0456":          "row 4, column latitude: iocl-2 is 739 km from this position",
		"iocl-1,E100,80,Press release,02/01/2026":                 "row 4, column product: row 2 gives Ethanol 100 at this station another price",
		",E85,,Visit,02/01/2026,iocl,Copy,13.0001,76.0001":        "row 4, column station_id: Example Fuels 1 is stored 16 m from this position: enter its ID, iocl-1",
		",E100,,Visit,02/01/2026,bpcl,Other,13.0123,76.0456":      "row 4, column name: row 3 gives this station another name",
		",E100,,Visit,02/01/2026,bpcl,Flex Point,13.0124,76.0456": "row 4, column latitude: the station of row 3 is 11 m away",
	} {
		output, err := f.importRows(storedStationRow + newStationRow + row)

		require.ErrorContains(t, err, "nothing was imported, invalid cells: 1")
		assert.Contains(t, output, expected)
	}
	assert.Empty(t, f.describeFeed())
}
