package singleinterface

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/collection"
	"sahifuel/server/internal/source"
)

func readCapture(t *testing.T, name string) []byte {
	directory := os.Getenv("LOCATOR_CAPTURE_DIR")
	if directory == "" {
		t.Skip("LOCATOR_CAPTURE_DIR is not set")
	}
	body, err := os.ReadFile(filepath.Join(directory, name))
	require.NoError(t, err)
	return body
}

func TestCapturedOutletPages(t *testing.T) {
	for name, test := range map[string]struct {
		outletID string
		expected source.Details
	}{
		"iocl-outlet-102595.html": {"102595", source.Details{
			Name: "Car Care", Address: "Ground Floor, RK Puram, Sector 8", City: "New Delhi", State: "Delhi",
			Pincode: "110022", Hours: "12:00 AM - 11:30 PM", Lat: 28.57078333, Lng: 77.16345,
		}},
		"hpcl-outlet-97365.html": {"97365", source.Details{
			Name: "Angra HP Centre", Address: "Ground Floor, Vinay Marg, Chanakyapuri", City: "New Delhi", State: "Delhi",
			Pincode: "110021", Hours: "05:00 AM - 11:00 PM", Lat: 28.59091433, Lng: 77.19598105,
		}},
	} {
		t.Run(name, func(t *testing.T) {
			details, err := parseOutletPage(readCapture(t, name), test.outletID)

			require.NoError(t, err)
			assert.Regexp(t, `^\+91\d{10}$`, details.Phone)
			details.Phone = ""
			assert.Equal(t, test.expected, *details)
		})
	}
}

func TestCapturedPriceFragments(t *testing.T) {
	for name, test := range map[string]struct {
		site     Site
		expected map[string]float64
	}{
		"iocl-price-102595.html": {IOCL(), map[string]float64{"Petrol": 102.12, "Diesel": 95.20, "XP100": 167.35, "XP95": 109.24}},
		"iocl-price-237882.html": {IOCL(), map[string]float64{"Petrol": 108.94, "Diesel": 94.06}},
		"hpcl-price-97365.html": {HPCL(), map[string]float64{
			"Petrol": 102.15, "Diesel": 95.24, "Power95": 111.83, "TurboJet": 98.98, "Power 99": 142.55, "Power 100": 167.40,
		}},
		"hpcl-price-398563.html": {HPCL(), map[string]float64{"Petrol": 108.77, "Diesel": 93.91, "Power95": 118.02, "TurboJet": 97.21}},
	} {
		t.Run(name, func(t *testing.T) {
			products, err := parsePriceFragment(test.site, readCapture(t, name))

			require.NoError(t, err)
			prices := map[string]float64{}
			for _, product := range products {
				prices[product.Name] = product.PriceINR
			}
			assert.Equal(t, test.expected, prices)
		})
	}
}

func TestCapturedOutletPageIsNotAPriceFragment(t *testing.T) {
	_, err := parsePriceFragment(HPCL(), readCapture(t, "hpcl-outlet-97365.html"))

	require.ErrorIs(t, err, collection.ErrUnknownShape)
}
