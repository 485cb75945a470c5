package plausibility

import (
	"slices"
	"strings"
	"unicode"

	"sahifuel/server/internal/station"
)

const (
	// DuplicateRadiusKm is the largest distance at which IsLikelyDuplicate can be true.
	DuplicateRadiusKm = 2
	// DuplicateCandidateCount is the number of nearest stations to test with IsLikelyDuplicate.
	DuplicateCandidateCount = 50
	// sameForecourtKm covers two pins on one forecourt, whatever their names.
	sameForecourtKm = 0.15
)

// genericNameWords do not tell one dealer from another.
var genericNameWords = strings.Fields(`and m s ms sri shri shree the auto automobiles bunk center centre co company
	enterprise enterprises filling fuel fuels petrol petroleum point pump service services station
	bharat bp bpcl hindustan hp hpcl indian indianoil iocl jio nayara oil shell`)

// IsLikelyDuplicate reports whether a and b seem to be one pump: they have one brand, and
// either stand on one forecourt or share a dealer's name within DuplicateRadiusKm.
func IsLikelyDuplicate(a, b *station.Station) bool {
	if a.Brand != b.Brand {
		return false
	}
	distanceKm := a.Position.DistanceKm(b.Position)
	if distanceKm > DuplicateRadiusKm {
		return false
	}
	dealer := getDealerKey(a.Name)
	return distanceKm <= sameForecourtKm || dealer != "" && dealer == getDealerKey(b.Name)
}

func getDealerKey(name string) string {
	words := strings.FieldsFunc(strings.ToLower(name), func(r rune) bool { return unicode.IsSpace(r) || unicode.IsPunct(r) })
	return strings.Join(slices.DeleteFunc(words, func(word string) bool { return slices.Contains(genericNameWords, word) }), "")
}
