package ingest_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/source/sourcetest"
	"sahifuel/server/internal/station"
)

func TestOlderCaptureNeverOverwritesNewer(t *testing.T) {
	f := newFixture(t)
	f.applyComplete(newOutlet(1, 5, "XP100"))
	older := newOutlet(1, 0, "Petrol")
	older.Details.Name = "Former Name"

	summary := f.applyComplete(older)

	require.Zero(t, summary.Changed)
}

func TestNewestDuplicateInRunIsKept(t *testing.T) {
	f := newFixture(t)

	f.applyComplete(newOutlet(1, 5, "XP100"), newOutlet(1, 0, "Petrol"))

	require.Equal(t, []string{"XP100 2026-01-06"}, f.formatProducts("iocl-1"))
}

func TestEmptyProductListKeepsProductsAndTheirDates(t *testing.T) {
	f := newFixture(t)
	f.applyComplete(newOutlet(1, 0, "XP100"))

	f.applyComplete(newOutlet(1, 5))

	require.Equal(t, []string{"XP100 2026-01-01"}, f.formatProducts("iocl-1"))
}

func TestEmptyProductListConfirmsStation(t *testing.T) {
	f := newFixture(t)
	f.applyComplete(newOutlet(1, 0, "XP100"))

	f.applyComplete(newOutlet(1, 5))

	require.Equal(t, sourcetest.GetTime(5), f.getStation("iocl-1").ConfirmedAt())
}

func TestProductIsRemovedWhenOthersAreListedWithoutIt(t *testing.T) {
	f := newFixture(t)
	f.applyComplete(newOutlet(1, 0, "XP100"))

	f.applyComplete(newOutlet(1, 5, "Diesel"))

	require.Empty(t, f.formatProducts("iocl-1"))
}

func applyPriceOnlyCapture(t *testing.T) fixture {
	f := newFixture(t)
	f.applyComplete(newOutlet(1, 0, "Petrol"))
	f.applyPartial(removeDetails(newOutlet(1, 5, "Petrol", "XP100")))
	return f
}

func TestPriceOnlyCaptureReplacesProducts(t *testing.T) {
	require.Equal(t, []string{"XP100 2026-01-06", "Petrol 2026-01-06"}, applyPriceOnlyCapture(t).formatProducts("iocl-1"))
}

func TestPriceOnlyCaptureKeepsDetails(t *testing.T) {
	require.Equal(t, "Example Fuels 1", applyPriceOnlyCapture(t).getStation("iocl-1").Name)
}

func TestPriceOnlyCaptureConfirmsStation(t *testing.T) {
	require.Equal(t, sourcetest.GetTime(5), applyPriceOnlyCapture(t).getStation("iocl-1").ConfirmedAt())
}

func TestPriceOnlyCaptureWithoutProductsConfirmsNothing(t *testing.T) {
	f := newFixture(t)
	f.applyComplete(newOutlet(1, 0, "Petrol"))

	summary := f.applyPartial(removeDetails(newOutlet(1, 5)))

	require.Zero(t, summary.Changed)
}

func TestMoveOver5KmIsHeldForReview(t *testing.T) {
	f := newFixture(t)
	f.applyComplete(newOutlet(1, 0))
	moved := newOutlet(1, 1)
	moved.Details.Lat = 13.05

	summary := f.applyComplete(moved)

	require.Equal(t, 1, summary.Moved)
	require.Equal(t, station.Position{Lat: 13, Lng: 76}, f.getStation("iocl-1").Position)
	require.Equal(t, &station.Position{Lat: 13.05, Lng: 76}, f.getStation("iocl-1").MovedPosition)
}

func TestMoveWithin5KmIsAcceptedAndEndsReview(t *testing.T) {
	f := newFixture(t)
	far, near := newOutlet(1, 1), newOutlet(1, 2)
	far.Details.Lat, near.Details.Lat = 20, 13.04
	f.applyComplete(newOutlet(1, 0), far)

	f.applyComplete(near)

	require.Equal(t, station.Position{Lat: 13.04, Lng: 76}, f.getStation("iocl-1").Position)
	require.Nil(t, f.getStation("iocl-1").MovedPosition)
}

func TestLocatorRunKeepsManualProduct(t *testing.T) {
	f := newFixture(t)
	f.applyComplete(newOutlet(1, 0, "Petrol"))
	f.addManualE85("iocl-1", 1)

	f.applyComplete(newOutlet(1, 5, "Petrol"))

	require.Equal(t, []string{"E85 2026-01-02", "Petrol 2026-01-06"}, f.formatProducts("iocl-1"))
}
