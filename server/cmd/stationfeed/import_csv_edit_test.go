package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/correction"
	"sahifuel/server/internal/ingest"
	"sahifuel/server/internal/source/sourcetest"
	"sahifuel/server/internal/storage"
)

// newStationID is the ID that newStationRow creates.
const newStationID = "bpcl-manual-f15ce9122f23"

// newEditFixture has imported newStationRow.
func newEditFixture(t *testing.T) csvFixture {
	f := newCSVFixture(t)
	f.requireImport(newStationRow)
	return f
}

func (f csvFixture) saveCorrection(created correction.Correction) {
	require.NoError(f.t, f.store.UpdateStations(f.t.Context(), func(tx *storage.Store) (bool, error) {
		return true, tx.SaveCorrection(f.t.Context(), &created)
	}))
}

func TestRenamingRowPrintsTheChange(t *testing.T) {
	output := newEditFixture(t).requireImport(",E85,,Site visit,03/01/2026,bpcl,Neem Fuels,13.0123,76.0456")

	assert.Contains(t, output, "updated: E85, no price, verified 3 Jan 2026 (Site visit) at "+newStationID+
		`, Neem Fuels, Hassan, Karnataka, 13.01230, 76.04560 [the name was "Flex Point"]`)
}

func TestRowWithAnIDRenamesAndMovesAManualStation(t *testing.T) {
	output := newEditFixture(t).requireImport(newStationID + ",E85,,Site visit,03/01/2026,,Neem Fuels,13.0132,76.0456")

	assert.Contains(t, output, `Neem Fuels, Hassan, Karnataka, 13.01320, 76.04560 [the name was "Flex Point"; moved 100 m]`)
	assert.Contains(t, output, "Stations added: 0\nStations changed: 1\n")
}

func TestEmptyCellKeepsAManualStationsDetail(t *testing.T) {
	f := newEditFixture(t)
	f.requireImport(newStationID + ",E85,,Site visit,03/01/2026,,,,,Ring Road")

	assert.Contains(t, f.requireImport(newStationRow), "unchanged: E85, no price, verified 3 Jan 2026 (Site visit) at "+newStationID+", Flex Point, Ring Road, ")
}

func TestRowThatWouldDuplicateAStationIsRefusedWithItsID(t *testing.T) {
	f := newEditFixture(t)
	for row, expectedID := range map[string]string{
		",E85,,Visit,04/01/2026,bpcl,Neem Fuels,13.0132,76.0456":      newStationID,
		",E85,,Visit,04/01/2026,bpcl,Flex Point,13.0203,76.0456":      newStationID,
		",E85,,Visit,04/01/2026,iocl,Example Fuels 1,12.9995,76.0001": "iocl-1",
	} {
		output, err := f.importRows(row)

		require.Error(t, err)
		assert.Contains(t, output, "enter its ID, "+expectedID)
	}
}

func TestPositionFarFromTheStatedCityIsRefused(t *testing.T) {
	output, err := newEditFixture(t).importRows(",E85,,Visit,04/01/2026,shell,Neem Fuels,22.0123,76.0456,,Hassan")

	require.Error(t, err)
	assert.Contains(t, output, "row 2, column latitude: 22.01230, 76.04560 is 1002 km from Hassan: correct the row (if the row is right as it is, add --confirm-rows 2)")
}

func TestPositionFarFromEveryOutletIsRefused(t *testing.T) {
	f := newCSVFixture(t)
	_, err := ingest.Apply(t.Context(), f.store, ingest.Run{Outlets: sourcetest.NewOutlets(3, 1000, 0, "Petrol")}, importTime)
	require.NoError(t, err)

	output, err := f.importRows(",E85,,Visit,04/01/2026,shell,Neem Fuels,15.0123,70.0456")

	require.Error(t, err)
	assert.Contains(t, output, "15.01230, 70.04560 is more than 50 km from every known outlet")
}

func TestConfirmedRowIsImportedDespiteItsPosition(t *testing.T) {
	output := newEditFixture(t).requireImport(",E85,,Visit,04/01/2026,shell,Neem Fuels,22.0123,76.0456,,Hassan", "--confirm-rows", "2")

	assert.Contains(t, output, "Stations added: 1\n")
}

func TestOlderRowStatesHowToReplaceTheStoredDate(t *testing.T) {
	output := newEditFixture(t).requireImport(newStationID + ",E85,,Site visit,01/01/2026")

	assert.Regexp(t, `skipped as older: E85, no price, verified 3 Jan 2026 .*repeat with --replace-newer\]`, output)
}

func TestReplaceNewerFixesAMistypedDate(t *testing.T) {
	f := newEditFixture(t)

	f.requireImport(",E85,,Site visit,01/01/2026,bpcl,Neem Fuels,13.0123,76.0456", "--replace-newer")

	assert.Equal(t, []string{"Neem Fuels, Hassan: Site visit, 2026-01-01"}, f.describeFeed())
}

func TestLatestRowOfAFileWinsInEitherOrder(t *testing.T) {
	earlier, later := "iocl-1,E100,70,Visit,13/01/2026\n", "iocl-1,E100,71,Visit,14/01/2026\n"
	for _, rows := range []string{earlier + later, later + earlier} {
		output := newCSVFixture(t).requireImport(rows, "--replace-newer")

		assert.Contains(t, output, "added: Ethanol 100, ₹71.00, verified 14 Jan 2026")
		assert.Contains(t, output, "skipped as older: Ethanol 100, ₹71.00, verified 14 Jan 2026")
	}
}

func TestRowWithoutAPriceKeepsTheLocatorsPrice(t *testing.T) {
	output := newCSVFixture(t).requireImport("iocl-1,Petrol,,Visit,15/01/2026")

	assert.Contains(t, output, "updated: Petrol, ₹110.50 of 1 Jan 2026, verified 15 Jan 2026 (Visit)")
}

func TestLaterRowWithoutAPriceKeepsTheEarlierRowsPrice(t *testing.T) {
	f := newCSVFixture(t)
	f.requireImport(storedStationRow)

	assert.Contains(t, f.requireImport("iocl-1,E100,,Visit,15/01/2026"), "updated: Ethanol 100, ₹79.50 of 2 Jan 2026, verified 15 Jan 2026")
}

func TestRowOfTheSameDateRemovesAMistakenPrice(t *testing.T) {
	f := newCSVFixture(t)
	f.requireImport(storedStationRow)

	assert.Contains(t, f.requireImport("iocl-1,E100,,Visit,02/01/2026"), "updated: Ethanol 100, no price")
}

func TestOutputShowsWhatACorrectionLeavesOfARow(t *testing.T) {
	for expected, created := range map[string]correction.Correction{
		`overridden: E85, ₹90.00, .* \[a correction replaces the row's ₹84.00`:    {Kind: correction.KindSetPrice, ProductName: "E85", Price: 9000},
		`overridden: E85, ₹84.00, .*, Neem Fuels, .* replaces the row's name`:     {Kind: correction.KindSetName, Text: "Neem Fuels"},
		`not published: E85, .* \[the station is marked as closed`:                {Kind: correction.KindCloseStation},
		`not published: E85, .* \[the product was removed`:                        {Kind: correction.KindRemoveProduct, ProductName: "E85"},
		`added: E85, ₹84.00, .* at iocl-1, Example Fuels 1 \[a locator's station`: {Kind: correction.KindMergeStation, OtherStationID: "iocl-1"},
	} {
		f := newEditFixture(t)
		created.StationID, created.CreatedAt = newStationID, sourcetest.GetTime(2)
		f.saveCorrection(created)

		assert.Regexp(t, expected, f.requireImport(",E85,84,Site visit,03/01/2026,bpcl,Flex Point,13.0123,76.0456"))
	}
}

func TestRowOlderThanTheLocatorsListingShowsThatListing(t *testing.T) {
	output := newCSVFixture(t).requireImport("iocl-1,Petrol,95,Visit,31/12/2025")

	assert.Contains(t, output, "overridden: Petrol, ₹110.50, verified 1 Jan 2026 (IndianOil outlet locator) at iocl-1")
}

func TestRowOverAYearOldIsReportedAsNotPublished(t *testing.T) {
	output := newCSVFixture(t).requireImport("iocl-1,E100,,Visit,30/12/2025")

	assert.Regexp(t, `not published: Ethanol 100, .* \[verified over a year ago`, output)
}

func TestDatesThatCouldBeMonthFirstGetAWarning(t *testing.T) {
	output := newCSVFixture(t).requireImport("iocl-1,E100,,Visit,12/1/2026\niocl-2,E100,,Visit,11/5/2026")

	assert.Contains(t, output, `The dates could be day first or month first. They are read day first: "12/1/2026" in row 2 is 12 Jan 2026.`)
}
