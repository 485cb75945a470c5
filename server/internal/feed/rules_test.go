package feed_test

import (
	"encoding/json"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/api"
	"sahifuel/server/internal/correction"
	"sahifuel/server/internal/feed"
	"sahifuel/server/internal/source"
	"sahifuel/server/internal/source/sourcetest"
	"sahifuel/server/internal/station"
	"sahifuel/server/internal/storage/storagetest"
)

// newPricedOutlets returns Petrol outlets 1 km apart, numbered from 1, with pricesINR in turn.
func newPricedOutlets(pricesINR ...float64) []source.Outlet {
	outlets := newOutlets(1, len(pricesINR), 0, "Petrol")
	for i, outlet := range outlets {
		outlet.Products[0].PriceINR = pricesINR[i]
		outlet.Details.Lat += float64(i) / 111
	}
	return outlets
}

func TestPriceFarFromItsNeighboursIsNotPublished(t *testing.T) {
	for name, test := range map[string]struct {
		pricesINR []float64
		expected  station.Paise
	}{
		"years old":       {[]float64{64.71, 112, 112, 112, 112, 112}, 0},
		"15.1% higher":    {[]float64{115.1, 100, 100, 100, 100, 100}, 0},
		"15% higher":      {[]float64{115, 100, 100, 100, 100, 100}, 11500},
		"four neighbours": {[]float64{64.71, 112, 112, 112, 112}, 6471},
		"beside outliers": {[]float64{112, 64, 64, 112, 112, 112}, 11200},
	} {
		t.Run(name, func(t *testing.T) {
			product := createStationSet(t, newPricedOutlets(test.pricesINR...)...).E20Only[0].Products[0]

			require.Equal(t, test.expected, product.Price)
			require.Equal(t, test.expected == 0, product.PriceUpdatedAt.IsZero())
		})
	}
}

func TestPriceIsJudgedByIts15NearestOutletsOnly(t *testing.T) {
	prices := append(slices.Repeat([]float64{82}, 9), slices.Repeat([]float64{110}, 40)...)

	require.EqualValues(t, 8200, createStationSet(t, newPricedOutlets(prices...)...).E20Only[0].Products[0].Price)
}

func TestOutlierIsPublishedOnceItsNeighboursAgree(t *testing.T) {
	store := storagetest.Open(t)
	importOutlets(t, store, newPricedOutlets(120, 100, 100, 100, 100, 100)...)

	importOutlets(t, store, newOutlets(2, 6, 1, "Petrol")...)

	require.EqualValues(t, 12000, loadStationSet(t, store).E20Only[0].Products[0].Price)
}

func TestCorrectedPriceReplacesAnOutlier(t *testing.T) {
	store := storagetest.Open(t)
	importOutlets(t, store, newPricedOutlets(64.71, 112, 112, 112, 112, 112)...)

	saveCorrection(t, store, correction.Correction{StationID: "iocl-1", Kind: correction.KindSetPrice, ProductName: "Petrol", Price: 11150})

	require.EqualValues(t, 11150, loadStationSet(t, store).E20Only[0].Products[0].Price)
}

func TestListingsAt10OutletsAnd20PercentOfACityAreAreaWide(t *testing.T) {
	for name, test := range map[string]struct {
		listingCount, outletCount int
		expected                  *bool
	}{
		"10 of 50": {10, 50, new(true)},
		"10 of 51": {10, 51, nil},
		"9 of 20":  {9, 20, nil},
	} {
		t.Run(name, func(t *testing.T) {
			outlets := append(newOutlets(1, test.listingCount, 0, "XP100", "Petrol"), newOutlets(test.listingCount+1, test.outletCount, 0, "Petrol")...)

			content := decodeStations(t, buildStations(t, createStationSet(t, outlets...), nil, 0))

			require.Len(t, content.Stations, test.listingCount)
			require.Equal(t, []*bool{test.expected, nil}, []*bool{content.Products[0].AreaWide, content.Products[1].AreaWide})
		})
	}
}

func TestListingInAnotherCityIsNotAreaWide(t *testing.T) {
	outlets := newOutlets(1, 11, 0, "XP100")
	outlets[0].Details.City = "Alur"

	specialty := createStationSet(t, outlets...).Specialty

	require.Equal(t, []bool{false, true}, []bool{specialty[0].Products[0].AreaWide, specialty[1].Products[0].AreaWide})
}

func TestReleasedListingIsNotAreaWide(t *testing.T) {
	store := storagetest.Open(t)
	importOutlets(t, store, newOutlets(1, 20, 0, "XP100")...)

	saveCorrection(t, store, correction.Correction{StationID: "iocl-1", Kind: correction.KindReleaseListing, ProductName: "XP100"})

	require.False(t, loadStationSet(t, store).Specialty[0].Products[0].AreaWide)
}

func TestManualRowsDoNotRedateTheFeed(t *testing.T) {
	store := storagetest.Open(t)
	importOutlets(t, store, newOutlet(1, 0, "XP100"))
	stored := addManualProduct(t, store, "iocl-1", "E85", 30)
	stored.ID, stored.SourceKind, stored.DetailsCapturedAt = "iocl-manual-1", station.SourceManual, sourcetest.GetTime(30)
	saveStation(t, store, stored)

	require.Equal(t, "2026-01-01T06:30:00Z", decodeStations(t, buildStations(t, loadStationSet(t, store), nil, 30)).Meta.GeneratedAt)
}

func TestFeedIsRedatedOnlyByOver5PercentOfItsStations(t *testing.T) {
	for recentCount, expected := range map[int]string{2: "2026-01-01T06:30:00Z", 3: "2026-01-31T06:30:00Z"} {
		outlets := append(newOutlets(1, 40, 0, "XP100"), newOutlets(41, 100, 0, "Petrol")...)

		stationSet := createStationSet(t, append(outlets, newOutlets(1, recentCount, 30, "XP100")...)...)

		require.Equal(t, expected, stationSet.DataTime)
	}
}

func TestLocatorCaptureDoesNotRedateAManualE20Listing(t *testing.T) {
	store := storagetest.Open(t)
	importOutlets(t, store, newOutlet(1, 30, "Diesel"))
	addManualProduct(t, store, "iocl-1", "Petrol", 0)

	document, _, err := feed.BuildE20(loadStationSet(t, store).E20Only)

	require.NoError(t, err)
	var block api.E20Block
	require.NoError(t, json.Unmarshal([]byte(strings.Split(string(document.Body), "\n")[1]), &block))
	require.Equal(t, "2026-01-01", station.Day(block.ConfirmedDays[0]).String())
	require.Equal(t, []int{0}, block.VerifiedDayOffsets)
}

func TestClosingTheLastStationEmptiesTheFeed(t *testing.T) {
	p := startPublisher(t)

	for _, id := range []string{"iocl-2", "iocl-1"} {
		saveCorrection(t, p.store, correction.Correction{StationID: id, Kind: correction.KindCloseStation})
	}

	content := decodeStations(t, p.pollAt(sourcetest.GetTime(0)))
	require.Equal(t, []api.Station{}, content.Stations)
	require.Equal(t, "2026-01-01T06:30:00Z", content.Meta.GeneratedAt)
	p.waitUntil(func() bool { return p.GetE20().Header.StationCount == 0 })
}
