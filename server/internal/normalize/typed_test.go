package normalize_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/normalize"
	"sahifuel/server/internal/station"
)

func TestTypedPriceIsReadWithItsCurrencyAndUnit(t *testing.T) {
	for _, text := range []string{"160", "160,00", "₹160", "Rs. 160/-", "160 Rs", "160 rs.", "160 rupees", "INR 160.00", "₹160 per litre", "160 Rs/L", "160/ltr", "? 160.00", "रु. 160"} {
		assert.Equal(t, station.Paise(16000), normalize.ParsePrice(text), text)
	}
}

func TestTextThatIsNotOnePriceGivesZero(t *testing.T) {
	for _, text := range []string{"", "160-165", "$160", "160?", "160/kg", "1,600", "-160"} {
		assert.Zero(t, normalize.ParsePrice(text), text)
	}
}

func TestPastedPairIsReadAsAPosition(t *testing.T) {
	for _, text := range []string{"12.9736, 77.6046", "12.9736,77.6046", "12.9736 77.6046", "(12.9736, 77.6046)", "12.9736° N, 77.6046° E", "12,9736; 77,6046", "12,9736, 77,6046"} {
		position, err := normalize.ParsePosition(text)

		require.NoError(t, err, text)
		assert.Equal(t, station.Position{Lat: 12.9736, Lng: 77.6046}, position, text)
	}
}

func TestUnusablePositionNamesItsCause(t *testing.T) {
	for text, expected := range map[string]string{
		"12,9736":          "enter latitude and longitude",
		"MG Road":          "enter latitude and longitude",
		"77.6046, 12.9736": "is outside India",
		"13, 77":           "is rounded too far",
		"13, 77.6046":      "is rounded too far",
		"12.9736, 77.60":   "is rounded too far",
	} {
		_, err := normalize.ParsePosition(text)

		assert.ErrorContains(t, err, expected, text)
	}
}

func TestTypedNameIsKept(t *testing.T) {
	for _, name := range []string{"Sharma Bharat Petroleum Pump", "MS. Dhoni Fuels", "M/s McLeod & Co.", "Adhoc Fuel St", "Neem F/S (North", "शर्मा फ्यूल्स"} {
		assert.Equal(t, name, normalize.CleanTypedName(name))
	}
}

func TestTypedNameInOneCaseIsCapitalised(t *testing.T) {
	assert.Equal(t, "KR Neem Fuels", normalize.CleanTypedName("KR  NEEM FUELS"))
}
