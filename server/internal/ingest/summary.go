package ingest

import (
	"fmt"
	"maps"
	"slices"
	"strings"

	"sahifuel/server/internal/collection"
	"sahifuel/server/internal/normalize"
	"sahifuel/server/internal/station"
)

// DropUnknownOutlet is the reason for a price-only capture of an outlet that is not stored.
const DropUnknownOutlet normalize.DropReason = "prices for an unknown outlet"

// Summary counts what a run did.
type Summary struct {
	Added int
	// Changed counts stored stations with any difference, a newer capture time included.
	Changed int
	// Retired and Moved count the stations that this run retired, or whose new position it held for review.
	Retired int
	Moved   int
	// Withheld counts the withheld listings of the stations in the run.
	Withheld int
	// Dropped counts records by reason, and UnknownProducts counts listings by name.
	Dropped         map[normalize.DropReason]int
	UnknownProducts map[string]int
	// IncompleteBrands lists the brands for which the run was not complete.
	IncompleteBrands []station.Brand
}

func (s *Summary) addOutcome(stored []station.Station, merged *mergeResult, runs []collection.IngestRun, modifiedCount int) {
	s.Added = len(merged.stations) - len(stored)
	s.Changed = modifiedCount - s.Added
	if merged.unknownOutletCount > 0 {
		s.Dropped[DropUnknownOutlet] = merged.unknownOutletCount
	}
	for i := range merged.stations {
		before, after := &station.Station{}, &merged.stations[i]
		if i < len(stored) {
			before = &stored[i]
		}
		if after.Retired && !before.Retired {
			s.Retired++
		}
		if after.MovedPosition != nil && before.MovedPosition == nil {
			s.Moved++
		}
	}
	for index := range merged.captureTimes {
		for _, product := range merged.stations[index].Products {
			if product.Withheld {
				s.Withheld++
			}
		}
	}
	for _, run := range runs {
		if !run.Complete {
			s.IncompleteBrands = append(s.IncompleteBrands, run.Brand)
		}
	}
}

// String formats the summary for a terminal, one count per line.
func (s Summary) String() string {
	var text strings.Builder
	fmt.Fprintf(&text, "Added: %d\nChanged: %d\nRetired: %d\n", s.Added, s.Changed, s.Retired)
	fmt.Fprintf(&text, "Moved over %d km, held for review: %d\n", maxMoveKm, s.Moved)
	fmt.Fprintf(&text, "Withheld area-wide listings: %d\n", s.Withheld)
	writeCounts(&text, "Dropped", s.Dropped)
	writeCounts(&text, "Unknown product names", s.UnknownProducts)
	for _, brand := range s.IncompleteBrands {
		fmt.Fprintf(&text, "Incomplete run for %s: nothing retired\n", brand.DisplayName())
	}
	return text.String()
}

func writeCounts[Key ~string](text *strings.Builder, title string, counts map[Key]int) {
	total := 0
	for _, count := range counts {
		total += count
	}
	fmt.Fprintf(text, "%s: %d\n", title, total)
	for _, key := range slices.Sorted(maps.Keys(counts)) {
		fmt.Fprintf(text, "  %s: %d\n", key, counts[key])
	}
}
