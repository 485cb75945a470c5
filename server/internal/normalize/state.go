package normalize

import (
	"strings"

	"sahifuel/server/internal/station"
)

// stateVariants maps the 36 states and union territories to their other spellings.
var stateVariants = map[string][]string{
	"Andaman and Nicobar Islands": {"Andaman and Nicobar"},
	"Andhra Pradesh":              {"AP"},
	"Arunachal Pradesh":           nil,
	"Assam":                       nil,
	"Bihar":                       nil,
	"Chandigarh":                  nil,
	"Chhattisgarh":                {"Chattisgarh", "Chhatisgarh", "Chattishgarh"},
	"Dadra and Nagar Haveli and Daman and Diu": {
		"Dadra and Nagar Haveli", "Daman and Diu", "UT of D&NH and D&D",
	},
	"Delhi":             {"NCT of Delhi"},
	"Goa":               nil,
	"Gujarat":           {"Gujrat"},
	"Haryana":           nil,
	"Himachal Pradesh":  nil,
	"Jammu and Kashmir": {"J&K"},
	"Jharkhand":         {"Jharkand"},
	"Karnataka":         nil,
	"Kerala":            nil,
	"Ladakh":            nil,
	"Lakshadweep":       nil,
	"Madhya Pradesh":    {"MP"},
	"Maharashtra":       {"Maharastra"},
	"Manipur":           nil,
	"Meghalaya":         {"Megalaya"},
	"Mizoram":           nil,
	"Nagaland":          nil,
	"Odisha":            {"Orissa"},
	"Puducherry":        {"Pondicherry"},
	"Punjab":            nil,
	"Rajasthan":         nil,
	"Sikkim":            nil,
	"Tamil Nadu":        {"TN"},
	"Telangana":         {"Telengana"},
	"Tripura":           nil,
	"Uttar Pradesh":     {"UP"},
	"Uttarakhand":       {"Uttrakhand", "Uttaranchal"},
	"West Bengal":       {"WB"},
}

var statesByKey = indexVariants(stateVariants)

// findState returns the official name that text spells, or the empty string.
// It ignores a tax code before the name and the word "State" around it.
func findState(text string) string {
	key := strings.TrimLeft(foldPlaceName(text), "0123456789")
	return statesByKey[strings.TrimSuffix(strings.TrimPrefix(key, "state"), "state")]
}

func foldPlaceName(text string) string {
	return station.FoldKey(strings.ReplaceAll(text, "&", "and"))
}

func indexVariants(variantsByName map[string][]string) map[string]string {
	namesByKey := map[string]string{}
	for name, variants := range variantsByName {
		namesByKey[foldPlaceName(name)] = name
		for _, variant := range variants {
			namesByKey[foldPlaceName(variant)] = name
		}
	}
	return namesByKey
}
