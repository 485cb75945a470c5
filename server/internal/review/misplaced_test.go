package review_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/report"
	"sahifuel/server/internal/source/sourcetest"
)

const misplacedPath = "/review/misplaced"

// importMisplaced puts iocl-5, with Petrol, 222 km from its PIN code, and iocl-6, with XP100, 111 km.
func (f *fixture) importMisplaced() response {
	outlets := append(sourcetest.NewOutlets(2, 5, 0, "Petrol"), newOutlet(6, 0, "XP100"))
	outlets[3].Details.Lat, outlets[4].Details.Lat = 15, 14
	f.importOutlets(outlets...)
	return f.getPage(misplacedPath)
}

func TestMisplacedSpecialtyStationIsQueuedFirst(t *testing.T) {
	shown := newFixture(t).importMisplaced()

	require.Equal(t, []string{"iocl-6", "iocl-5"}, shown.listTexts("article .station-id"))
	require.Equal(t, []string{"111 km from PIN 573201", "222 km from PIN 573201"}, shown.listTexts("article .warning"))
}

func TestKeptPinLeavesTheMisplacedQueue(t *testing.T) {
	f := newFixture(t)

	shown := f.clickButton(f.importMisplaced(), "The pin is right", "")

	require.Equal(t, []string{"iocl-5"}, shown.listTexts("article .station-id"))
}

func TestUndoReturnsAKeptPinToTheMisplacedQueue(t *testing.T) {
	f := newFixture(t)

	f.clickButton(f.clickButton(f.importMisplaced(), "The pin is right", ""), "Undo", "")

	require.Equal(t, 2, f.countQueue(misplacedPath))
}

func TestCorrectedPinLeavesTheMisplacedQueue(t *testing.T) {
	f := newFixture(t)
	f.importMisplaced()

	asked := f.clickButton(f.getPage("/review/stations/iocl-6"), "Save position", "13.0012, 76.0012")
	f.clickButton(asked, "Move it 111 km", "")

	require.Equal(t, 1, f.countQueue(misplacedPath))
}

func TestMisplacedStationShowsTheReportsThatAcceptingItsMoveResolves(t *testing.T) {
	f := newFixture(t)
	f.importMisplaced()
	f.importOutlets(newOutlet(6, 1, "XP100"))
	f.saveReport("iocl-6", report.ReasonWrongLocation, "", "Beside the bus stand")

	require.Equal(t, []string{"Beside the bus stand"}, f.getPage(misplacedPath).listTexts("blockquote"))
}
