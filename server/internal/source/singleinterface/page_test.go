package singleinterface

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/collection"
	"sahifuel/server/internal/source"
)

const outletPage = `<html><head><script type="application/ld+json">[
	{"name": "An object without a type"},
	{"@type": "WebPageElement", "alternateName": "Neighbour Fuels", "geo": {"latitude": "1", "longitude": "2"}},
	{"@type": "LocalBusiness", "address": [{"streetAddress": "An array here"}]},
	{"@type": "BreadcrumbList", "itemListElement": [
		{"position": 1, "item": {"name": "Home"}},
		{"position": 2, "item": {"name": "Fuel station in Jammu &amp; Kashmir"}}]},
	{"@type": "GasStation", "name": "IndianOil", "alternateName": "Lake &amp; Hill&#039;s Fuels",
		"telephone": ["+919000000001"], "geo": {"latitude": "34.08", "longitude": "74.790000"},
		"contactPoint": {"name": "Contact Name", "email": "dealer@example.com"},
		"address": {"streetAddress": "Lake Road", "addressLocality": "Old Town", "addressRegion": "Srinagar", "postalCode": "190001"}}
]</script></head><body><input value='500001' id=jsOutletId></body></html>`

func TestOutletPageGivesTheGasStationsDetails(t *testing.T) {
	details, err := parseOutletPage([]byte(outletPage), "500001")

	require.NoError(t, err)
	assert.Equal(t, &source.Details{
		Name: "Lake & Hill's Fuels", Address: "Lake Road, Old Town", City: "Srinagar", State: "Jammu & Kashmir",
		Pincode: "190001", Phone: "+919000000001", Lat: 34.08, Lng: 74.79,
	}, details)
}

func TestTelephoneCanBeAStringOrAbsent(t *testing.T) {
	for value, expected := range map[string]string{`"+919000000002"`: "+919000000002", `[]`: "", `null`: ""} {
		details, err := parseOutletPage([]byte(strings.Replace(outletPage, `["+919000000001"]`, value, 1)), "500001")

		require.NoError(t, err)
		assert.Equal(t, expected, details.Phone)
	}
}

func TestHoursAreReadWhenEqualOnAllSevenDays(t *testing.T) {
	const day = `{"opens": "06:00 AM", "closes": "10:00 PM"}`
	sixDays := strings.Repeat(day+",", 5) + day
	for name, test := range map[string]struct{ specification, expected string }{
		"equal":          {"[" + sixDays + "," + day + "]", "06:00 AM - 10:00 PM"},
		"shorter Sunday": {"[" + sixDays + `,{"opens": "06:00 AM", "closes": "01:00 PM"}]`, ""},
		"no Sunday":      {"[" + sixDays + "]", ""},
		"not an array":   {`"always"`, ""},
	} {
		page := strings.Replace(outletPage, `"LocalBusiness",`, `"LocalBusiness", "openingHoursSpecification": `+test.specification+",", 1)

		details, err := parseOutletPage([]byte(page), "500001")

		require.NoError(t, err, name)
		assert.Equal(t, test.expected, details.Hours, name)
	}
}

func TestUnknownPageShapeIsAnError(t *testing.T) {
	for name, replacement := range map[string][2]string{
		"another outlet":     {"500001", "500002"},
		"no GasStation":      {"GasStation", "Store"},
		"no JSON-LD":         {"application/ld+json", "text/plain"},
		"no coordinates":     {`"geo"`, `"location"`},
		"non-numeric string": {`"34.08"`, `"NaN"`},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := parseOutletPage([]byte(strings.ReplaceAll(outletPage, replacement[0], replacement[1])), "500001")

			require.ErrorIs(t, err, collection.ErrUnknownShape)
		})
	}
}

func FuzzParseOutletPage(f *testing.F) {
	f.Add(outletPage)
	f.Add(`<input id="jsOutletId" value="500001"><script type="application/ld+json">[null]</script>`)
	f.Fuzz(func(t *testing.T, body string) {
		details, err := parseOutletPage([]byte(body), "500001")
		if err != nil {
			require.ErrorIs(t, err, collection.ErrUnknownShape)
			return
		}
		require.NotEmpty(t, details.Name)
	})
}
