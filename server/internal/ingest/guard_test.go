package ingest_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/ingest"
	"sahifuel/server/internal/source"
	"sahifuel/server/internal/station"
)

func TestLimitsOnSpecialtyListings(t *testing.T) {
	for name, test := range map[string]struct {
		before, after int
		expected      []string
	}{
		"loses 22%":        {50, 39, []string{"IndianOil: XP100 would lose 11 of its 50 listings"}},
		"loses 20%":        {50, 40, nil},
		"loses all 10":     {10, 0, []string{"IndianOil: XP100 would lose 10 of its 10 listings"}},
		"loses all 9":      {9, 0, nil},
		"gains 52%":        {50, 76, []string{"IndianOil: XP100 would grow from 50 to 76 listings"}},
		"gains 50%":        {50, 75, nil},
		"gains a first 20": {0, 20, []string{"IndianOil: XP100 would grow from 0 to 20 listings"}},
		"gains a first 19": {0, 19, nil},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.applyComplete(newMixedOutlets(test.before, 0)...)

			require.Equal(t, test.expected, listDescriptions(f.applyComplete(newMixedOutlets(test.after, 1)...).Held))
		})
	}
}

func TestLimitsOnPrices(t *testing.T) {
	for name, test := range map[string]struct {
		changedCount int
		priceINR     float64
		expected     []string
	}{
		"all rise 16%":    {40, 116, []string{"IndianOil: 40 of 40 Petrol prices would change, from a median of ₹100.00 to ₹116.00"}},
		"all fall 16%":    {40, 84, []string{"IndianOil: 40 of 40 Petrol prices would change, from a median of ₹100.00 to ₹84.00"}},
		"all rise 15%":    {40, 115, nil},
		"a few double":    {3, 200, nil},
		"9 turn invalid":  {9, 1000, []string{"IndianOil: 9 of 40 Petrol prices would change; 9 would be erased as missing or invalid"}},
		"8 turn invalid":  {8, 1000, nil},
		"all are missing": {40, 0, []string{"IndianOil: 40 of 40 Petrol prices would change; 40 would be erased as missing or invalid"}},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.applyComplete(setPrices(newOutlets(1, 40, 0, "Petrol"), 100)...)
			outlets := setPrices(newOutlets(1, 40, 1, "Petrol"), 100)
			setPrices(outlets[:test.changedCount], test.priceINR)

			require.Equal(t, test.expected, listDescriptions(f.applyComplete(outlets...).Held))
		})
	}
}

func TestRareProductIsHeldWithTheOtherPricesOfItsRun(t *testing.T) {
	f := newFixture(t)
	f.applyComplete(append(newOutlets(2, 9, 0, "Petrol"), newOutlet(1, 0, "E85"))...)

	summary := f.applyComplete(setPrices(append(newOutlets(2, 9, 1, "Petrol"), newOutlet(1, 1, "E85")), 221)...)

	require.Contains(t, listDescriptions(summary.Held), "IndianOil: 1 of 1 E85 prices would change, from a median of ₹110.50 to ₹221.00")
}

func TestLimitsOnPins(t *testing.T) {
	for name, test := range map[string]struct {
		movedCount int
		distanceKm float64
		expected   []string
	}{
		"5.5% move 600 m": {11, 0.6, []string{"IndianOil: 11 of 200 pins would move, by a median of 0.6 km and at most 0.6 km"}},
		"all move 50 km":  {200, 50, []string{"IndianOil: 200 of 200 pins would move, by a median of 50.0 km and at most 50.0 km"}},
		"5% move 4 km":    {10, 4, nil},
		"all move 400 m":  {200, 0.4, nil},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.applyComplete(newMixedOutlets(0, 0)...)
			outlets := newMixedOutlets(0, 1)
			moveNorth(outlets[:test.movedCount], test.distanceKm)

			require.Equal(t, test.expected, listDescriptions(f.applyComplete(outlets...).Held))
		})
	}
}

func TestLongestMoveIsAnExample(t *testing.T) {
	f := newFixture(t)
	f.applyComplete(newMixedOutlets(0, 0)...)
	outlets := moveNorth(newMixedOutlets(0, 1), 4)
	moveNorth(outlets[76:77], 107.195)

	require.Contains(t, f.applyComplete(outlets...).Held[0].String(), "iocl-77: moves 111.2 km, to 14.00000, 76.00000")
}

func TestNewOutletsAreNeverHeld(t *testing.T) {
	f := newFixture(t)
	require.Empty(t, f.applyComplete(newMixedOutlets(40, 0)...).Held)

	require.Empty(t, f.applyPartial(newOutlets(201, 260, 1, "XP100")...).Held)
}

func TestStateWideListingsAreWithheldAndNotHeld(t *testing.T) {
	f := newFixture(t)
	f.applyComplete(newMixedOutlets(10, 0)...)

	require.Empty(t, f.applyComplete(newMixedOutlets(190, 1)...).Held)
}

func TestLostListingKeepsItsAgeWhileTheRestOfTheRunApplies(t *testing.T) {
	f := newFixture(t)
	f.applyComplete(newMixedOutlets(20, 0)...)

	f.applyComplete(newMixedOutlets(0, 1)...)

	require.Equal(t, []string{"XP100 2026-01-01", "Petrol 2026-01-02"}, f.formatProducts("iocl-1"))
}

func TestGainedListingIsNotStoredWhileHeld(t *testing.T) {
	f := newFixture(t)
	f.applyComplete(newMixedOutlets(20, 0)...)

	f.applyComplete(newMixedOutlets(90, 1)...)

	require.Equal(t, 20, f.countPublishedXP100())
}

func TestHeldPriceKeepsItsValueAndAge(t *testing.T) {
	f := newFixture(t)
	f.applyComplete(newMixedOutlets(20, 0)...)
	expected := *f.getStation("iocl-1").FindLocatorProduct("XP100")

	f.applyPartial(setPrices(newOutlets(1, 20, 1, "XP100", "Petrol"), 221)...)

	require.Equal(t, &expected, f.getStation("iocl-1").FindLocatorProduct("XP100"))
}

func TestOtherBrandIsNotHeld(t *testing.T) {
	f := newFixture(t)
	newHPOutlet := func(dayOffset int, productNames ...string) source.Outlet {
		outlet := newOutlet(1, dayOffset, productNames...)
		outlet.Brand = station.BrandHPCL
		return outlet
	}
	f.applyComplete(append(newMixedOutlets(20, 0), newHPOutlet(0, "XP100"))...)

	f.applyComplete(append(newMixedOutlets(0, 1), newHPOutlet(1, "Petrol"))...)

	require.Equal(t, []string{"Petrol 2026-01-02"}, f.formatProducts("hpcl-1"))
}

func TestRetirementOfTheSpecialtyOutletsIsHeldOnce(t *testing.T) {
	f := newFixture(t)
	f.applyComplete(newMixedOutlets(20, 0)...)

	f.applyComplete(newOutlets(21, 200, 100, "Petrol")...)
	f.applyComplete(newOutlets(21, 200, 107, "Petrol")...)

	require.Equal(t, []string{"IndianOil: XP100 would lose 20 of its 20 listings"}, listDescriptions(f.listPendingChanges()))
	require.Equal(t, 20, f.countPublishedXP100())
}

func TestPinsThatMoveTwiceStayWhereTheyWere(t *testing.T) {
	f := newFixture(t)
	f.applyComplete(newMixedOutlets(0, 0)...)

	f.applyComplete(moveNorth(newMixedOutlets(0, 1), 4)...)
	summary := f.applyComplete(moveNorth(newMixedOutlets(0, 2), 8)...)

	require.Zero(t, f.getOffsetKm())
	require.Zero(t, summary.Moved)
}

func TestSmallMovesAddUpFromTheAcceptedPosition(t *testing.T) {
	f := newFixture(t)
	f.applyComplete(newMixedOutlets(0, 0)...)
	f.applyComplete(moveNorth(newMixedOutlets(0, 1), 0.4)...)

	summary := f.applyComplete(moveNorth(newMixedOutlets(0, 2), 0.8)...)

	require.Equal(t, []string{"IndianOil: 200 of 200 pins would move, by a median of 0.8 km and at most 0.8 km"}, listDescriptions(summary.Held))
}

func TestOnePinThatMoves4KmTwiceWaitsForReview(t *testing.T) {
	f := newFixture(t)
	f.applyComplete(newOutlet(1, 0))
	f.applyComplete(moveNorth(newOutlets(1, 1, 1), 4)...)

	summary := f.applyComplete(moveNorth(newOutlets(1, 1, 2), 8)...)

	require.Equal(t, 1, summary.Moved)
	require.InDelta(t, 4, f.getOffsetKm(), 0.01)
}

func TestRecurringFaultUpdatesItsPendingChange(t *testing.T) {
	f := newFixture(t)
	f.applyComplete(newMixedOutlets(20, 0)...)
	f.applyComplete(newMixedOutlets(5, 1)...)

	f.applyComplete(newMixedOutlets(0, 2)...)

	require.Equal(t, []string{"IndianOil: XP100 would lose 20 of its 20 listings"}, listDescriptions(f.listPendingChanges()))
}

func TestSmallRunCannotApplyAPendingLoss(t *testing.T) {
	f := newFixture(t)
	f.applyComplete(newMixedOutlets(20, 0)...)
	f.applyComplete(newMixedOutlets(0, 1)...)

	f.applyPartial(newOutlets(1, 3, 2, "Petrol")...)

	require.Equal(t, 20, f.countPublishedXP100())
}

func TestRepeatedRunReportsItsPendingChangeAgain(t *testing.T) {
	f := newFixture(t)
	f.applyComplete(newMixedOutlets(20, 0)...)
	first := f.applyComplete(newMixedOutlets(0, 1)...)

	repeated := f.applyComplete(newMixedOutlets(0, 1)...)

	require.Len(t, repeated.Held, 1)
	require.Equal(t, first.Held[0].Revision, repeated.Held[0].Revision)
}

func TestOlderRunLeavesAPendingChangeAndDoesNotReportIt(t *testing.T) {
	f := newFixture(t)
	f.applyComplete(newMixedOutlets(20, 0)...)
	f.applyComplete(newMixedOutlets(0, 1)...)

	require.Empty(t, f.applyComplete(newMixedOutlets(20, 0)...).Held)
	require.Len(t, f.listPendingChanges(), 1)
}

func TestGoodRunSupersedesAPendingChange(t *testing.T) {
	f := newFixture(t)
	f.applyComplete(newMixedOutlets(20, 0)...)
	f.applyComplete(newMixedOutlets(0, 1)...)

	require.Empty(t, f.applyComplete(newMixedOutlets(20, 2)...).Held)
	require.Empty(t, f.listPendingChanges())
}

func TestDryRunPrintsAChangeAndDoesNotStoreIt(t *testing.T) {
	f := newFixture(t)
	f.applyComplete(newMixedOutlets(20, 0)...)

	summary := f.applyRun(ingest.Run{Outlets: newMixedOutlets(0, 1), DryRun: true})

	require.Contains(t, summary.String(), "Held for a maintainer: IndianOil: XP100 would lose 20 of its 20 listings\n  iocl-1: XP100 is no longer listed\n")
	require.Empty(t, f.listPendingChanges())
}

func TestSmallRunCannotApplyPendingPrices(t *testing.T) {
	f := newFixture(t)
	f.holdChange(setPrices(newOutlets(1, 20, 1, "XP100", "Petrol"), 221))

	f.applyPartial(setPrices(newOutlets(1, 2, 2, "XP100", "Petrol"), 221)...)

	require.Equal(t, station.Paise(11050), f.getStation("iocl-1").FindLocatorProduct("XP100").Price)
}

func TestSmallRunCannotApplyPendingMoves(t *testing.T) {
	f := newFixture(t)
	f.holdChange(moveNorth(newMixedOutlets(20, 1), 4))

	f.applyPartial(moveNorth(newOutlets(1, 3, 2, "XP100", "Petrol"), 4)...)

	require.Zero(t, f.getOffsetKm())
}
