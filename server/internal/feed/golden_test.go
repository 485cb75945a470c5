package feed_test

import (
	"flag"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/feed"
	"sahifuel/server/internal/place"
	"sahifuel/server/internal/source"
	"sahifuel/server/internal/source/sourcetest"
	"sahifuel/server/internal/station"
)

var updateGolden = flag.Bool("update", false, "rewrite the golden payloads")

// createGoldenStationSet has two stations in each of the main feed and the E20 payload.
func createGoldenStationSet(t *testing.T) *feed.StationSet {
	ethanolFree := newOutlet(1, 9)
	ethanolFree.Details.Hours = "05:30 AM - 11:00 PM"
	ethanolFree.Products = []source.Product{{Name: "XP100", PriceINR: 167.35}, {Name: "Petrol", PriceINR: 102.92}}

	flex := newOutlet(2, 4)
	flex.Brand, flex.OutletID = station.BrandBPCL, "0000900002"
	flex.Details = &source.Details{Name: "उदाहरण पंप", City: "Panaji", State: "Goa", Lat: 15.49891, Lng: 73.82782}
	flex.Products = []source.Product{{Name: "E85", PriceINR: 82.12, PricedAt: sourcetest.GetTime(1)}, {Name: "Speed"}}

	regular := newOutlet(3, 6)
	regular.Details.Lat, regular.Details.Lng = 13.01234, 76.05678
	regular.Products = []source.Product{{Name: "Petrol", PriceINR: 103.07, PricedAt: sourcetest.GetTime(2)}, {Name: "XP95", PriceINR: 110.4}}
	regularWithoutProducts := regular
	regularWithoutProducts.CapturedAt, regularWithoutProducts.Products = sourcetest.GetTime(8), nil

	unpriced := newOutlet(4, 0)
	unpriced.Brand = station.BrandHPCL
	unpriced.Details = &source.Details{Name: "Hill Top & Sons", Lat: 27.5, Lng: 88.25}
	unpriced.Products = []source.Product{{Name: "Petrol"}}

	return createStationSet(t, ethanolFree, flex, regular, regularWithoutProducts, unpriced)
}

// requireGolden compares document with the file that tests/domain/goldenPayloads.test.ts decodes.
func requireGolden(t *testing.T, fileName string, document feed.Document) {
	path := filepath.Join("..", "..", "testdata", "payloads", "current", fileName)
	if *updateGolden {
		require.NoError(t, os.WriteFile(path, document.Body, 0o644))
	}
	expected, err := os.ReadFile(path)
	require.NoError(t, err)
	require.Equal(t, string(expected), string(document.Body), "after an intended change, run `go test ./internal/feed -run Golden -update`")
}

func TestStationFeedEqualsGoldenFile(t *testing.T) {
	confirmations := confirmE0(11)

	stationSet := createGoldenStationSet(t)
	stationSet.Specialty[1].Products[0].AreaWide = true
	stationSet.E20Changes = []feed.E20Change{
		{StationID: "iocl-3", ChangedAt: sourcetest.GetTime(10), Station: stationSet.E20Only[1]},
		{StationID: "iocl-5", ChangedAt: sourcetest.GetTime(10)},
	}

	requireGolden(t, "stations.json", buildStations(t, stationSet, confirmations, 12))
}

func TestE20PayloadEqualsGoldenFile(t *testing.T) {
	document, _, err := feed.BuildE20(createGoldenStationSet(t).E20Only)

	require.NoError(t, err)
	requireGolden(t, "e20.ndjson", document)
}

func TestPlacesEqualGoldenFile(t *testing.T) {
	stationSet := createGoldenStationSet(t)
	stationSet.PostOffices = []place.PostOffice{
		{Name: "Market Road", Pincode: 573201, Type: place.SubOffice},
		{Name: "Vidyanagar", Pincode: 573202, Type: place.SubOffice, Position: station.Position{Lat: 13.02, Lng: 76.11}},
	}

	document, err := feed.BuildPlaces(stationSet)

	require.NoError(t, err)
	requireGolden(t, "places.json", document)
}
