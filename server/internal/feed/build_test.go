package feed_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/api"
	"sahifuel/server/internal/feed"
	"sahifuel/server/internal/sharedrules"
	"sahifuel/server/internal/source"
	"sahifuel/server/internal/storage/storagetest"
)

func TestStationFeedHasContractShape(t *testing.T) {
	outlet := newOutlet(1, 0, "Petrol", "Diesel")
	outlet.Products = append(outlet.Products, source.Product{Name: "XP100"})
	outlet.Details.Phone = ""

	document := buildStations(t, createStationSet(t, outlet, newOutlet(2, 1, "Petrol")), nil, 8)

	require.JSONEq(t, `{
		"meta": {"version": "`+document.Version+`", "generatedAt": "2026-01-01T06:30:00Z", "stationCount": 1},
		"stations": [{"id": "iocl-1", "name": "Example Fuels 1", "brand": "IndianOil", "lat": 13, "lng": 76,
			"address": "Market Road", "city": "Hassan", "state": "Karnataka", "pincode": "573201", "phone": null,
			"sourceName": "IndianOil outlet locator", "sourceConfirmedAt": "2026-01-01", "confidence": "medium"}],
		"products": [
			{"stationId": "iocl-1", "grade": "E0", "productName": "XP100", "ethanolFree": true,
				"pricePerLitre": null, "priceUpdatedAt": null, "lastVerifiedAt": "2026-01-01"},
			{"stationId": "iocl-1", "grade": "E20", "productName": "Petrol", "ethanolFree": false,
				"pricePerLitre": 110.5, "priceUpdatedAt": "2026-01-01", "lastVerifiedAt": "2026-01-01"}]
	}`, string(document.Body))
}

func TestVersionChangesOnlyWithContent(t *testing.T) {
	stationSet := createStationSet(t, newOutlet(1, 0, "XP100"))

	require.Equal(t, buildStations(t, stationSet, nil, 0).Version, buildStations(t, stationSet, nil, 7).Version)
	require.NotEqual(t, buildStations(t, stationSet, nil, 7).Version, buildStations(t, stationSet, nil, 8).Version)
}

func TestConfidenceFollowsProductNotStationCapture(t *testing.T) {
	stationSet := createStationSet(t, newOutlet(1, 0, "XP100"), newOutlet(1, 40))

	published := decodeStations(t, buildStations(t, stationSet, nil, 40)).Stations[0]

	require.Equal(t, "2026-02-10", published.SourceConfirmedAt)
	require.EqualValues(t, "low", published.Confidence)
}

// listConfirmedProducts confirms E0 on 2026-01-02, and returns XP100 and Petrol as published ageDays later.
func listConfirmedProducts(t *testing.T, ageDays int) []api.StationProduct {
	stationSet := createStationSet(t, newOutlet(1, 0, "XP100", "Petrol"))
	confirmations := confirmE0(1)
	return decodeStations(t, buildStations(t, stationSet, confirmations, 1+ageDays)).Products
}

func TestConfirmationShowsOnlyOnItsGrade(t *testing.T) {
	products := listConfirmedProducts(t, 0)

	require.Equal(t, new("2026-01-02"), products[0].RiderConfirmedAt)
	require.Nil(t, products[1].RiderConfirmedAt)
}

func TestConfirmationLeavesTheVerificationDate(t *testing.T) {
	require.Equal(t, "2026-01-01", listConfirmedProducts(t, 0)[0].LastVerifiedAt)
}

func TestConfirmationExpiresAtTheLimitSharedWithTheApp(t *testing.T) {
	maxAgeDays := sharedrules.Load(t).MaxRiderConfirmationAgeDays

	require.Equal(t, new("2026-01-02"), listConfirmedProducts(t, maxAgeDays)[0].RiderConfirmedAt)
	require.Nil(t, listConfirmedProducts(t, maxAgeDays+1)[0].RiderConfirmedAt)
}

func TestStationWithWithheldListingIsE20Only(t *testing.T) {
	stationSet := createStationSet(t, newOutlets(1, 20, 0, "XP100", "Petrol")...)

	require.Empty(t, stationSet.Specialty)
	require.Len(t, stationSet.E20Only, 20)
}

func TestRetiredStationIsNotPublished(t *testing.T) {
	store := storagetest.Open(t)
	importOutlets(t, store, newOutlets(1, 5, 0, "XP100")...)
	importOutlets(t, store, newOutlets(1, 4, 91, "XP100")...)

	require.Len(t, loadStationSet(t, store).Specialty, 4)
}

func TestSharedPhoneIsNotPublished(t *testing.T) {
	outlets := newOutlets(1, 11, 0, "XP100")
	for _, outlet := range outlets {
		outlet.Details.Phone = "9000012345"
	}

	require.Empty(t, createStationSet(t, outlets...).Specialty[0].Phone)
}

func TestE20PayloadHasContractShape(t *testing.T) {
	south := newOutlet(2, 0)
	south.Products = []source.Product{{Name: "Petrol"}}
	south.Details = &source.Details{Name: "South", Lat: 9.5, Lng: 70.25}
	stationSet := createStationSet(t, newOutlet(1, 0, "Petrol", "XP95"), newOutlet(1, 3), south, newOutlet(3, 0, "XP100"), newOutlet(4, 0, "Diesel"))

	document, _, err := feed.BuildE20(stationSet.E20Only)

	require.NoError(t, err)
	lines := strings.Split(string(document.Body), "\n")
	require.Len(t, lines, 3)
	require.JSONEq(t, `{"formatVersion": 1, "version": "`+document.Version+`", "generatedAt": "2026-01-04T06:30:00Z",
		"stationCount": 2, "blockCount": 1, "states": ["", "Karnataka"], "productNames": ["Petrol", "XP95"],
		"sources": [{"idPrefix": "iocl-", "brand": "IndianOil", "sourceName": "IndianOil outlet locator"}]}`, lines[0])
	require.JSONEq(t, `{"count": 2, "sourceIndexes": [0, 0], "outletIds": "2\n1", "names": "South\nExample Fuels 1",
		"addresses": "\nMarket Road", "cities": "\nHassan", "stateIndexes": [0, 1], "pincodes": "\n573201",
		"phones": "\n9000010001", "latDeltas": [950000, 350000], "lngDeltas": [7025000, 575000],
		"confirmedDays": [20454, 20457], "productCounts": [1, 2], "productNameIndexes": [0, 0, 1],
		"pricesPaise": [0, 11050, 11050], "verifiedDayOffsets": [0, 3, 3], "priceDayOffsets": [0, 3, 3]}`, lines[1])
	require.Empty(t, lines[2])
}

func TestE20BlockHoldsAtMost2048Stations(t *testing.T) {
	_, header, err := feed.BuildE20(createStationSet(t, newOutlets(1, 2049, 0, "Petrol")...).E20Only)

	require.NoError(t, err)
	require.Equal(t, 2, header.BlockCount)
}

func TestPlaceCentresComeFromAllOutlets(t *testing.T) {
	outlets := []source.Outlet{newOutlet(1, 0, "XP100"), newOutlet(2, 0, "Petrol"), newOutlet(3, 0), newOutlet(4, 0, "Petrol")}
	outlets[1].Details.Lat = 13.02
	outlets[2].Details.Lat, outlets[2].Details.Pincode = 13.3, "573213"
	outlets[3].Details = &source.Details{City: "Panaji", State: "Goa", Lat: 15.5, Lng: 73.8}

	document, err := feed.BuildPlaces(createStationSet(t, outlets...))

	require.NoError(t, err)
	require.JSONEq(t, `{"formatVersion": 1, "version": "`+document.Version+`", "states": ["Goa", "Karnataka"],
		"towns": {"names": "Panaji\nHassan", "stateIndexes": [0, 1], "outletCounts": [1, 3],
			"latDeltas": [15500, -2490], "lngDeltas": [73800, 2200]},
		"pincodes": {"codeDeltas": [573201, 12], "townIndexes": [1, 1], "latDeltas": [13010, 290], "lngDeltas": [76000, 0]},
		"neighbourhoods": {"countsByPincode": [0, 0], "names": "", "weights": [], "latOffsets": [], "lngOffsets": []}}`, string(document.Body))
}
