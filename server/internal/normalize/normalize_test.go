package normalize

import (
	"math"
	"strings"
	"testing"
	"time"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"sahifuel/server/internal/source"
	"sahifuel/server/internal/source/sourcetest"
	"sahifuel/server/internal/station"
)

func TestNamesReadAsTitles(t *testing.T) {
	for raw, expected := range map[string]string{
		"EXAMPLE FUELS BHARAT PETROLEUM DEALERS":                 "Example Fuels",
		"LONG EXAMPLE NAME FILLING STATBHARAT PETROLEUM DEALERS": "Long Example Name Filling Station",
		"EXAMPLE AUTO ADHOC BHARAT PETROLEUM DEALERS":            "Example Auto",
		"M/s. Example Ksk": "Example KSK",
		"Company Owned Company Operated, M/S Example": "Example",
		"Zoë fuels":                "Zoë Fuels",
		"COCO NH 44 HP CENTRE":     "COCO NH 44 HP Centre",
		"P.Q.R & SONS PVT LTD":     "P.Q.R & Sons Pvt Ltd",
		"RAMU'S FUEL AND SERVICE":  "Ramu's Fuel and Service",
		"Example &amp Sons,Hassan": "Example & Sons, Hassan",
		"Example F/stn":            "Example Filling Station",
		"Example Fuels (Unit":      "Example Fuels",
		"Example\nFuels\u202c":     "Example Fuels",
		"उदाहरण पंप":               "उदाहरण पंप",
		" . ":                      "IndianOil",
	} {
		assert.Equal(t, expected, CleanDetails(station.BrandIOCL, source.Details{Name: raw}).Name, raw)
	}
}

func TestAddressesLoseFillerAndRepeatedParts(t *testing.T) {
	for raw, expected := range map[string]string{
		"Ground Floor":                                      "",
		"Ground Floor, Lock No D1/2, Sh 7":                  "SH 7",
		"4TH CROSS, ALUR, ALUR, HASSAN, 573201, India":      "4th Cross, Alur",
		", , Village: Alur,Dist. Hassan, State – Karnataka": "Village Alur",
		"LK No 123, Lake Road, (CST 12345678":               "Lake Road",
		"CST 1234, Lake Road":                               "CST 1234, Lake Road",
		"Lake Road, HASSAN CITY KARNAT":                     "Lake Road",
		"Plot 12A Alur Alur, Email owner@example.com":       "Plot 12A Alur",
	} {
		details := CleanDetails(station.BrandIOCL, source.Details{Address: raw, City: "Hassan", State: "Karnataka"})
		assert.Equal(t, expected, details.Address, raw)
	}
}

func TestStateAndPincodeComeFromAddressWhenMissing(t *testing.T) {
	details := CleanDetails(station.BrandNayara, source.Details{Address: "Lake Road, Orissa-751 001"})

	assert.Equal(t, station.Details{Name: "Nayara", Address: "Lake Road", State: "Odisha", Pincode: "751001"}, details)
}

func TestStatesTakeOfficialNames(t *testing.T) {
	for raw, expected := range map[string]string{
		"Jharkand":           "Jharkhand",
		"Jammu & Kashmir":    "Jammu and Kashmir",
		"34 Pondicherry":     "Puducherry",
		"UT of D&NH and D&D": "Dadra and Nagar Haveli and Daman and Diu",
		"Navi Mumbai":        "",
	} {
		assert.Equal(t, expected, findState(raw), raw)
	}
}

func TestCitiesTakeCurrentNames(t *testing.T) {
	for _, test := range []struct{ raw, state, expected string }{
		{"GURGAON", "Haryana", "Gurugram"},
		{"EXAMPLE LAYOUT, BANGALORE", "Karnataka", "Bengaluru"},
		{"VILL-RAMPUR, EXAMPLE", "Bihar", "Rampur"},
		{"Aurangabad", "Maharashtra", "Chhatrapati Sambhajinagar"},
		{"Aurangabad", "Bihar", "Aurangabad"},
		{"North 24 Parganas", "West Bengal", "North 24 Parganas"},
		{"573201", "Karnataka", ""},
	} {
		assert.Equal(t, test.expected, cleanCity(test.raw, test.state), test.raw)
	}
}

func TestNeighbourhoodInMetroDistrictBelongsToMetro(t *testing.T) {
	details := CleanDetails(station.BrandBPCL, source.Details{
		Address: "MAIN ROAD, EXAMPLE LAYOUT, BANGLAORE-URB, 560001, India", City: "Example Layout", State: "Karnataka",
	})

	assert.Equal(t, "Bengaluru", details.City)
	assert.Equal(t, "Main Road, Example Layout", details.Address)
}

func TestPhonesAreE164OrEmpty(t *testing.T) {
	for raw, expected := range map[string]string{
		"9000012345":            "+919000012345",
		"09000012345":           "+919000012345",
		"+91 90000 12345\u202c": "+919000012345",
		"080 2345 6789":         "+918023456789",
		"18002333555":           "",
		"8888888888":            "",
		"0000000000":            "",
		"12345":                 "",
		"+44 20 7946 0000":      "",
	} {
		assert.Equal(t, expected, CleanPhone(raw), raw)
	}
}

func TestInvalidRecordIsDroppedWithReason(t *testing.T) {
	for name, test := range map[string]struct {
		change   func(*source.Outlet)
		expected DropReason
	}{
		"brand":        {func(o *source.Outlet) { o.Brand = "other" }, DropUnknownBrand},
		"empty ID":     {func(o *source.Outlet) { o.OutletID = "" }, DropInvalidOutletID},
		"no time":      {func(o *source.Outlet) { o.CapturedAt = time.Time{} }, DropInvalidCaptureTime},
		"future time":  {func(o *source.Outlet) { o.CapturedAt = sourcetest.GetTime(2) }, DropInvalidCaptureTime},
		"latitude":     {func(o *source.Outlet) { o.Details.Lat = 1.3 }, DropOutsideIndia},
		"not a number": {func(o *source.Outlet) { o.Details.Lng = math.NaN() }, DropOutsideIndia},
	} {
		outlet := sourcetest.NewOutlet(1, 0)
		test.change(&outlet)

		_, reason := CleanOutlet(outlet, sourcetest.GetTime(0))

		assert.Equal(t, test.expected, reason, name)
	}
}

func TestNamesForOneProductMergeAndKeepPrice(t *testing.T) {
	outlet := sourcetest.NewOutlet(1, 0)
	outlet.Products = []source.Product{{Name: "low_octane_gasoline"}, {Name: "midgrade_gasoline", PriceINR: 120}}

	capture, _ := CleanOutlet(outlet, sourcetest.GetTime(0))

	require.Len(t, capture.Products, 1)
	assert.Equal(t, station.Paise(12000), capture.Products[0].Price)
}

func TestPriceIsNoNewerThanItsSourceDateOrItsCapture(t *testing.T) {
	for name, test := range map[string]struct{ pricedAt, expected time.Time }{
		"undated": {time.Time{}, sourcetest.GetTime(10)},
		"earlier": {sourcetest.GetTime(3), sourcetest.GetTime(3)},
		"later":   {sourcetest.GetTime(11), sourcetest.GetTime(10)},
	} {
		outlet := sourcetest.NewOutlet(1, 10, "E85")
		outlet.Products[0].PricedAt = test.pricedAt

		capture, _ := CleanOutlet(outlet, sourcetest.GetTime(10))

		assert.Equal(t, test.expected, capture.Products[0].PriceUpdatedAt, name)
	}
}

func TestUnknownProductNameIsSafeToPrint(t *testing.T) {
	outlet := sourcetest.NewOutlet(1, 0, "New\x1b\nFuel"+strings.Repeat("x", 1000))

	capture, _ := CleanOutlet(outlet, sourcetest.GetTime(0))

	assert.Equal(t, []string{"New Fuel" + strings.Repeat("x", 32)}, capture.UnknownProductNames)
}

func TestTextBeyondTheInputLimitIsIgnored(t *testing.T) {
	assert.Equal(t, "Example", cleanText("Example"+strings.Repeat(" ", 2000)+"Fuels"))
}

func TestAnyTextFitsItsColumnOnOneLine(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		text := strings.Repeat(string(rapid.SliceOf(rapid.Byte()).Draw(t, "bytes"))+rapid.String().Draw(t, "text"), rapid.IntRange(1, 40).Draw(t, "count"))

		details := CleanDetails(station.BrandIOCL, source.Details{Name: text, Address: text, City: text, State: text, Pincode: text, Phone: text})

		for maxLength, value := range map[int]string{160: details.Name, 400: details.Address, 80: details.City, 6: details.Pincode, 16: details.Phone} {
			require.True(t, utf8.ValidString(value))
			require.NotContains(t, value, "\n")
			require.LessOrEqual(t, utf8.RuneCountInString(value), maxLength)
		}
	})
}
