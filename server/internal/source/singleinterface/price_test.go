package singleinterface

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/collection"
	"sahifuel/server/internal/source"
)

func buildFragment(cards ...string) string {
	return `<section class="section fuel-section"><ul class="fuel-wrapper">` + strings.Join(cards, "") + `</ul></section><input id="roNumber">`
}

func buildIconCard(icon, price string) string {
	return `<li><div class="fule-price-card"><span class="sprite-icon fuel-icon ` + icon + `"></span><span class="fuel-text">` + price + `</span></div></li>`
}

const labelledCard = `<li><div class="fule-price-card"><span class="fuel_Name"> Power 100 </span><span class="fuel-text">168.00 ₹/L</span></div></li>`

func TestIconCardGivesProductAndPrice(t *testing.T) {
	for name, test := range map[string]struct {
		card     string
		expected source.Product
	}{
		"XP100":             {buildIconCard("icn-xp", "₹ 167.35/ltr"), source.Product{Name: "XP100", PriceINR: 167.35}},
		"XP95 is not XP100": {buildIconCard("icn-xptwo", "₹ 109.24/ltr"), source.Product{Name: "XP95", PriceINR: 109.24}},
		"zero price":        {buildIconCard("icn-xp", "₹ 0/ltr"), source.Product{Name: "XP100"}},
		"unparsable price":  {buildIconCard("icn-xp", "₹ N/A"), source.Product{Name: "XP100"}},
		"negative price":    {buildIconCard("icn-xp", "₹ -99/ltr"), source.Product{Name: "XP100"}},
		"unknown icon":      {buildIconCard("icn-e85", "₹ 82/ltr"), source.Product{Name: "icn-e85", PriceINR: 82}},
	} {
		t.Run(name, func(t *testing.T) {
			products, err := parsePriceFragment(IOCL(), []byte(buildFragment(test.card)))

			require.NoError(t, err)
			assert.Equal(t, []source.Product{test.expected}, products)
		})
	}
}

func TestLabelledCardGivesProductAndPrice(t *testing.T) {
	products, err := parsePriceFragment(HPCL(), []byte(buildFragment(labelledCard)))

	require.NoError(t, err)
	assert.Equal(t, []source.Product{{Name: "Power 100", PriceINR: 168}}, products)
}

func TestReplyWithoutCardsHasNoProducts(t *testing.T) {
	for _, body := range []string{"", " \n", buildFragment(), `<input type="hidden" id="roNumber" value="">`} {
		products, err := parsePriceFragment(IOCL(), []byte(body))

		require.NoError(t, err)
		assert.Empty(t, products)
	}
}

func TestUnknownFragmentShapeIsAnError(t *testing.T) {
	petrol := buildIconCard("icn-petrol", "₹ 102/ltr")
	for name, body := range map[string]string{
		"error text":        "Service unavailable",
		"outlet page":       "<html><head><title>Outlet</title></head><body>" + buildFragment(petrol),
		"renamed wrapper":   strings.ReplaceAll(buildFragment(petrol), "fuel-wrapper", "fuel-list"),
		"one restyled card": buildFragment(petrol, strings.ReplaceAll(buildIconCard("icn-xp", "₹ 167/ltr"), "fule-", "fuel-")),
		"card without icon": buildFragment(buildIconCard("", "₹ 167/ltr")),
		"truncated card":    strings.Split(buildFragment(petrol), `<span class="fuel-text">`)[0],
	} {
		t.Run(name, func(t *testing.T) {
			_, err := parsePriceFragment(IOCL(), []byte(body))

			require.ErrorIs(t, err, collection.ErrUnknownShape)
		})
	}
}

func FuzzParsePriceFragment(f *testing.F) {
	f.Add(buildFragment(buildIconCard("icn-xp", "₹ 167.35/ltr"), buildIconCard("icn-xptwo", "₹ 0")))
	f.Add(buildFragment(labelledCard))
	f.Add(buildFragment())
	f.Fuzz(func(t *testing.T, body string) {
		for _, site := range []Site{IOCL(), HPCL()} {
			products, err := parsePriceFragment(site, []byte(body))
			if err != nil {
				require.ErrorIs(t, err, collection.ErrUnknownShape)
				require.Empty(t, products)
			}
			for _, product := range products {
				require.NotEmpty(t, product.Name)
				require.GreaterOrEqual(t, product.PriceINR, 0.0)
			}
		}
	})
}
