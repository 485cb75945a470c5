package bpcl

import (
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/collection"
	"sahifuel/server/internal/source"
)

const responseBody = `{"status": "success", "pointOfServices": [{
	"roId": "0000500001", "displayName": "RING ROAD FUELS", "telephone": "9000000001", "email": "dealer@example.com",
	"geoPoint": {"latitude": 21.15, "longitude": 79.09},
	"address": {"formattedAddress": "RING ROAD, NAGPUR", "town": "NAGPUR", "postalCode": "440001", "region": {"name": "Maharashtra"}},
	"weekDayFuelPriceList": [{"code": "E85", "price": 91.7, "date": "2026-07-14T00:30:00+0000"}, {"code": "SPEED 97", "price": 0}]
}]}`

var pricedAt = time.Date(2026, time.July, 14, 0, 30, 0, 0, time.UTC)

func TestResponseGivesDetailsAndProducts(t *testing.T) {
	capturedAt := time.Date(2026, 7, 14, 9, 0, 0, 0, time.UTC)

	outlets, err := parseOutlets([]byte(responseBody), capturedAt)

	require.NoError(t, err)
	assert.Equal(t, []source.Outlet{{
		Brand: "bpcl", OutletID: "0000500001", CapturedAt: capturedAt,
		Details: &source.Details{
			Name: "RING ROAD FUELS", Address: "RING ROAD, NAGPUR", City: "NAGPUR", State: "Maharashtra",
			Pincode: "440001", Phone: "9000000001", Lat: 21.15, Lng: 79.09,
		},
		Products: []source.Product{{Name: "E85", PriceINR: 91.7, PricedAt: pricedAt}, {Name: "SPEED 97"}},
	}}, outlets)
}

func TestUnknownResponseShapeIsAnError(t *testing.T) {
	for name, body := range map[string]string{
		"HTML":          "<html></html>",
		"renamed array": strings.Replace(responseBody, "pointOfServices", "outlets", 1),
		"renamed ID":    strings.Replace(responseBody, "roId", "id", 1),
		"renamed code":  strings.Replace(responseBody, `"code"`, `"fuel"`, 1),
		"renamed date":  strings.Replace(responseBody, `"date"`, `"day"`, 1),
		"truncated":     responseBody[:200],
	} {
		t.Run(name, func(t *testing.T) {
			_, err := parseOutlets([]byte(body), time.Time{})

			require.ErrorIs(t, err, collection.ErrUnknownShape)
		})
	}
}

func TestOnlyNoDataFoundErrorMeansAnEmptyArea(t *testing.T) {
	assert.True(t, isNoDataError([]byte(`{"errors":[{"message":"none","type":"NoDataFoundError"}]}`)))
	assert.False(t, isNoDataError([]byte(`{"errors":[{"type":"UnknownResourceError"}]}`)))
	assert.False(t, isNoDataError([]byte(`Not Found`)))
}

func TestCapturedResponse(t *testing.T) {
	directory := os.Getenv("LOCATOR_CAPTURE_DIR")
	if directory == "" {
		t.Skip("LOCATOR_CAPTURE_DIR is not set")
	}
	body, err := os.ReadFile(filepath.Join(directory, "bpcl-rolocators-bengaluru.json"))
	require.NoError(t, err)

	outlets, err := parseOutlets(body, time.Time{})

	require.NoError(t, err)
	require.Len(t, outlets, 90)
	productCounts, speed100Prices, emptyIDs := map[string]int{}, map[string]float64{}, []string{}
	for _, outlet := range outlets {
		if len(outlet.Products) == 0 {
			emptyIDs = append(emptyIDs, outlet.OutletID)
		}
		for _, product := range outlet.Products {
			productCounts[product.Name]++
			assert.Equal(t, pricedAt, product.PricedAt)
			if product.Name == "SPEED 100 BS IV" {
				speed100Prices[outlet.OutletID] = product.PriceINR
			}
		}
	}
	assert.Equal(t, map[string]int{"PETROL": 88, "DIESEL": 88, "SPEED": 61, "SPEED 100 BS IV": 3}, productCounts)
	assert.Equal(t, map[string]float64{"0000104512": 169, "0000148667": 169, "0000261756": 169}, speed100Prices)
	assert.ElementsMatch(t, []string{"0000104442", "0000229849"}, emptyIDs)
	first := outlets[0]
	assert.Equal(t,
		[]any{"0000143084", 12.935718, 77.614515, "Karnataka", "560095"},
		[]any{first.OutletID, first.Details.Lat, first.Details.Lng, first.Details.State, first.Details.Pincode})
	assert.Contains(t, first.Products, source.Product{Name: "PETROL", PriceINR: 110.93, PricedAt: pricedAt})
}

func FuzzParseOutlets(f *testing.F) {
	f.Add(responseBody)
	f.Add(`{"pointOfServices":[null]}`)
	f.Fuzz(func(t *testing.T, body string) {
		outlets, err := parseOutlets([]byte(body), time.Time{})
		if err != nil {
			require.ErrorIs(t, err, collection.ErrUnknownShape)
		}
		for _, outlet := range outlets {
			require.Regexp(t, `^\d{1,20}$`, outlet.OutletID)
			require.NotNil(t, outlet.Details)
		}
	})
}
