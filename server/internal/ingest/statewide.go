package ingest

import "sahifuel/server/internal/station"

const minStateOutletCount = 20

type brandState struct {
	brand station.Brand
	state string
}

type stateProduct struct {
	brandState
	productName string
}

// withholdStateWideListings keeps a captured listing withheld only where the brand
// lists its product at more than half of its outlets in the state:
// that is a price table, not stock. A withheld listing that the run did not
// capture stays withheld, so withdrawing a table never publishes its remains.
func withholdStateWideListings(merged *mergeResult) {
	outletCounts, listingCounts := countListings(merged.stations)
	for index := range merged.replacedListIndexes {
		s := &merged.stations[index]
		stationState := brandState{s.Brand, s.State}
		outletCount := outletCounts[stationState]
		for i := range s.Products {
			product := &s.Products[i]
			isStateWide := outletCount >= minStateOutletCount &&
				2*listingCounts[stateProduct{stationState, product.Name}] > outletCount
			product.Withheld = product.Withheld && isStateWide
		}
	}
}

func countListings(stations []station.Station) (outletCounts map[brandState]int, listingCounts map[stateProduct]int) {
	outletCounts, listingCounts = map[brandState]int{}, map[stateProduct]int{}
	for i := range stations {
		s := &stations[i]
		if !s.IsActiveOutlet() {
			continue
		}
		stationState := brandState{s.Brand, s.State}
		outletCounts[stationState]++
		for _, product := range s.Products {
			if product.SourceKind == station.SourceLocator {
				listingCounts[stateProduct{stationState, product.Name}]++
			}
		}
	}
	return outletCounts, listingCounts
}
