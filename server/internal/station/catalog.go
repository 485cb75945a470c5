package station

import (
	"strings"
	"unicode"
)

// Fuel is an entry of the product table. The zero value stands for a product
// that is known but not published.
type Fuel struct {
	Name  string
	Grade Grade
}

// IsPublished reports whether the feed carries this fuel.
func (f Fuel) IsPublished() bool {
	return f.Name != ""
}

// fuelsByKey is keyed by the source's name, in lower case, with letters and digits only.
var fuelsByKey = map[string]Fuel{
	"xp100":        {"XP100", GradeE0},
	"power100":     {"Power 100", GradeE0},
	"speed100":     {"Speed 100", GradeE0},
	"speed100bsiv": {"Speed 100", GradeE0},
	"speed100bsvi": {"Speed 100", GradeE0},

	"e85":        {"E85", GradeE85},
	"e100":       {"Ethanol 100", GradeE100},
	"ethanol100": {"Ethanol 100", GradeE100},

	"petrol":            {"Petrol", GradeE20},
	"e20":               {"Petrol", GradeE20},
	"lowoctanegasoline": {"Petrol", GradeE20},
	"midgradegasoline":  {"Petrol", GradeE20},
	"unleadedsuper":     {"Petrol", GradeE20},
	"premiumgasoline":   {"Premium petrol", GradeE20},
	"premiumpetrol":     {"Premium petrol", GradeE20},
	"xp95":              {"XP95", GradeE20},
	"power95":           {"Power 95", GradeE20},
	"speed":             {"Speed", GradeE20},
	"speed97":           {"Speed 97", GradeE20},

	// The ethanol content of Power 99 is unknown, so no grade describes it.
	"power99": {},

	"alpg":               {},
	"cng":                {},
	"diesel":             {},
	"hispeeddiesel":      {},
	"premiumdiesel":      {},
	"shellrecharge":      {},
	"shellregulardiesel": {},
	"truckdiesel":        {},
	"turbojet":           {},
	"xtragreen":          {},
	"xtragreendiesel":    {},
}

// LookUpFuel classifies a source's product name by exact match, ignoring case,
// spaces and punctuation. The result is false for a name that is not in the table.
func LookUpFuel(sourceName string) (Fuel, bool) {
	fuel, known := fuelsByKey[FoldKey(sourceName)]
	return fuel, known
}

// FoldKey reduces text to its lower-case letters and digits, for comparison.
func FoldKey(text string) string {
	return strings.Map(func(r rune) rune {
		if unicode.IsLetter(r) || unicode.IsDigit(r) {
			return unicode.ToLower(r)
		}
		return -1
	}, text)
}
