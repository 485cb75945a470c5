package ingest

import (
	"fmt"
	"maps"
	"slices"
	"strings"

	"sahifuel/server/internal/collection"
	"sahifuel/server/internal/hold"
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
	// ListingsGained and ListingsLost count, by product name, the locators' listings that the run published or removed.
	ListingsGained map[string]int
	ListingsLost   map[string]int
	// PriceOutliers and Misplaced count, among the stations in the run, the unpublished prices and the stations far from their PIN code.
	PriceOutliers int
	Misplaced     int
	// Held lists the pending changes that hold data of the run.
	Held []*hold.Change
	// Dropped counts records by reason, and UnknownProducts counts listings by name.
	Dropped         map[normalize.DropReason]int
	UnknownProducts map[string]int
	// IncompleteBrands lists the brands for which the run was not complete.
	IncompleteBrands []station.Brand
}

func newSummary() Summary {
	return Summary{
		ListingsGained:  map[string]int{},
		ListingsLost:    map[string]int{},
		Dropped:         map[normalize.DropReason]int{},
		UnknownProducts: map[string]int{},
	}
}

func (s *Summary) addOutcome(stored []station.Station, merged *mergeResult, runs []collection.IngestRun, modifiedCount int) {
	s.Added = len(merged.stations) - len(stored)
	s.Changed = modifiedCount - s.Added
	if merged.unknownOutletCount > 0 {
		s.Dropped[DropUnknownOutlet] = merged.unknownOutletCount
	}
	for i := range merged.stations {
		before := &station.Station{}
		if i < len(stored) {
			before = &stored[i]
		}
		s.addStationChange(before, &merged.stations[i])
	}
	for index := range merged.captureTimes {
		s.addCapturedStation(&merged.stations[index])
	}
	for _, run := range runs {
		if !run.Complete {
			s.IncompleteBrands = append(s.IncompleteBrands, run.Brand)
		}
	}
}

func (s *Summary) addStationChange(before, after *station.Station) {
	if after.Retired && !before.Retired {
		s.Retired++
	}
	if after.MovedPosition != nil && before.MovedPosition == nil {
		s.Moved++
	}
	for _, product := range listMissingListings(after, before) {
		s.ListingsGained[product.Name]++
	}
	for _, product := range listMissingListings(before, after) {
		s.ListingsLost[product.Name]++
	}
}

func (s *Summary) addCapturedStation(captured *station.Station) {
	if captured.PincodeDistanceKm > 0 {
		s.Misplaced++
	}
	for _, product := range captured.Products {
		if product.Withheld {
			s.Withheld++
		}
		if product.PriceOutlier {
			s.PriceOutliers++
		}
	}
}

func (s Summary) formatDropReasons() string {
	var reasons []string
	for _, reason := range slices.Sorted(maps.Keys(s.Dropped)) {
		reasons = append(reasons, fmt.Sprintf("%s: %d", reason, s.Dropped[reason]))
	}
	return strings.Join(reasons, ", ")
}

// String formats the summary for a terminal, one count per line.
func (s Summary) String() string {
	var text strings.Builder
	fmt.Fprintf(&text, "Added: %d\nChanged: %d\nRetired: %d\n", s.Added, s.Changed, s.Retired)
	fmt.Fprintf(&text, "Moved over %d km, held for review: %d\n", station.MaxMoveKm, s.Moved)
	fmt.Fprintf(&text, "Withheld area-wide listings: %d\n", s.Withheld)
	fmt.Fprintf(&text, "Prices far from their neighbours', not published: %d\n", s.PriceOutliers)
	fmt.Fprintf(&text, "Far from their PIN code: %d\n", s.Misplaced)
	writeCounts(&text, "Listings gained", s.ListingsGained)
	writeCounts(&text, "Listings lost", s.ListingsLost)
	writeCounts(&text, "Dropped", s.Dropped)
	writeCounts(&text, "Unknown product names", s.UnknownProducts)
	for _, brand := range s.IncompleteBrands {
		fmt.Fprintf(&text, "Incomplete run for %s: nothing retired\n", brand.DisplayName())
	}
	for _, change := range s.Held {
		fmt.Fprint(&text, "Held for a maintainer: ", change)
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
