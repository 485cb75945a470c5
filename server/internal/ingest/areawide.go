package ingest

import "sahifuel/server/internal/station"

const minAreaOutletCount = 20

type area struct {
	brand station.Brand
	state string
}

type areaProduct struct {
	area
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
		stationArea := area{s.Brand, s.State}
		outletCount := outletCounts[stationArea]
		for i := range s.Products {
			product := &s.Products[i]
			isAreaWide := outletCount >= minAreaOutletCount &&
				2*listingCounts[areaProduct{stationArea, product.Name}] > outletCount
			product.Withheld = product.Withheld && isAreaWide
		}
	}
}

func countListings(stations []station.Station) (outletCounts map[area]int, listingCounts map[areaProduct]int) {
	outletCounts, listingCounts = map[area]int{}, map[areaProduct]int{}
	for i := range stations {
		s := &stations[i]
		if !isActiveOutlet(s) {
			continue
		}
		stationArea := area{s.Brand, s.State}
		outletCounts[stationArea]++
		for _, product := range s.Products {
			if product.SourceKind == station.SourceLocator {
				listingCounts[areaProduct{stationArea, product.Name}]++
			}
		}
	}
	return outletCounts, listingCounts
}
