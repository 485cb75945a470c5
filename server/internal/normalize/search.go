package normalize

import (
	"slices"
	"strings"
	"unicode"

	"sahifuel/server/internal/station"
)

var streetSynonyms = map[string]string{"road": "rd", "rd": "road"}

// Search is a maintainer's query, in the spellings that stations are stored with.
type Search struct {
	// State is set, and Terms is empty, when the whole query names a state.
	State string
	// Terms holds the lower-case spellings of each word, without full stops. One of each must match.
	Terms [][]string
}

// ParseSearch accepts former names of cities and states, and brand names.
func ParseSearch(text string) Search {
	if state := statesByKey[foldPlaceName(text)]; state != "" {
		return Search{State: state}
	}
	words := strings.FieldsFunc(strings.ReplaceAll(strings.ToLower(text), ".", ""), func(r rune) bool { return unicode.IsSpace(r) || r == ',' })
	var search Search
	// Each term that matches costs a pass over the table, so a repeated word is dropped.
	for _, word := range slices.Compact(slices.Sorted(slices.Values(words))) {
		key := foldPlaceName(word)
		spellings := []string{word, citiesByKey[key], statesByKey[key], streetSynonyms[key], string(station.FindBrand(word))}
		for _, cities := range stateCityVariants {
			spellings = append(spellings, cities[key])
		}
		var term []string
		for _, spelling := range spellings {
			if spelling = strings.ToLower(spelling); spelling != "" && !slices.Contains(term, spelling) {
				term = append(term, spelling)
			}
		}
		search.Terms = append(search.Terms, term)
	}
	return search
}
