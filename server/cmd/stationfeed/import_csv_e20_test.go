package main

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/ingest"
	"sahifuel/server/internal/source/sourcetest"
)

// newLargeCSVFixture is a database in which iocl-1 to iocl-102 list Petrol.
func newLargeCSVFixture(t *testing.T) csvFixture {
	f := newCSVFixture(t)
	_, err := ingest.Apply(t.Context(), f.store, ingest.Run{Outlets: sourcetest.NewOutlets(3, 102, 0, "Petrol")}, importTime)
	require.NoError(t, err)
	return f
}

func formatPetrolRows(firstNumber, lastNumber int, price string) string {
	var rows strings.Builder
	for number := firstNumber; number <= lastNumber; number++ {
		fmt.Fprintf(&rows, "iocl-%d,Petrol,%s,Visit,15/12/2026\n", number, price)
	}
	return rows.String()
}

func TestPriceAtAnE20StationIsInTheMainFeedsChanges(t *testing.T) {
	f := newCSVFixture(t)

	f.requireImport(formatPetrolRows(2, 2, "104.20"))

	products := f.buildFeed().E20Changes.Products
	require.Len(t, products, 1)
	assert.Equal(t, "iocl-2 104.2", fmt.Sprint(products[0].StationID, " ", *products[0].PricePerLitre))
}

func TestNewE20StationIsInTheMainFeedsChanges(t *testing.T) {
	f := newCSVFixture(t)

	f.requireImport(",Petrol,,Visit,15/12/2026,bpcl,Neem Fuels,13.0123,76.0456")

	assert.Equal(t, newStationID, f.buildFeed().E20Changes.Stations[0].ID)
}

func TestEditOfAMainFeedStationIsNoE20Change(t *testing.T) {
	f := newCSVFixture(t)

	f.requireImport(storedStationRow)

	assert.Nil(t, f.buildFeed().E20Changes)
}

func TestFileOfOver100E20StationsWaitsForTheWeeklyDownload(t *testing.T) {
	f := newLargeCSVFixture(t)

	output := f.requireImport(formatPetrolRows(1, 101, "104.20"))

	assert.Contains(t, output, "weekly download, because the main feed has no room for them: 101\n")
	assert.Nil(t, f.buildFeed().E20Changes)
}

func TestFilesOf30DaysShareTheLimitOfE20Changes(t *testing.T) {
	f := newLargeCSVFixture(t)
	f.requireImport(formatPetrolRows(1, 100, "104.20"))

	output := f.requireImport(formatPetrolRows(100, 102, "105.20"))

	assert.Contains(t, output, "no room for them: 2\n")
	assert.Len(t, f.buildFeed().E20Changes.Stations, 100)
}
