package feed

import "sahifuel/server/internal/station"

const (
	minAreaWideListingCount = 10
	minAreaWidePercent      = 20
)

type brandCity struct {
	brand       station.Brand
	state, city string
}

type cityProduct struct {
	brandCity
	productName string
}

// markAreaWideListings flags the specialty products that a locator lists at many of its outlets in a
// city. A listing that a maintainer has checked, by releasing it or by entering it, is not flagged.
func markAreaWideListings(stored []station.Station) {
	outletCounts, listings := map[brandCity]int{}, map[cityProduct][]*station.Station{}
	for i := range stored {
		s := &stored[i]
		if !s.IsActiveOutlet() || s.City == "" {
			continue
		}
		city := brandCity{s.Brand, s.State, s.City}
		outletCounts[city]++
		for _, product := range s.Products {
			if product.SourceKind == station.SourceLocator && product.Grade.IsSpecialty() {
				key := cityProduct{city, product.Name}
				listings[key] = append(listings[key], s)
			}
		}
	}
	for key, outlets := range listings {
		if len(outlets) < minAreaWideListingCount || len(outlets)*100 < outletCounts[key.brandCity]*minAreaWidePercent {
			continue
		}
		for _, s := range outlets {
			product := s.FindLocatorProduct(key.productName)
			product.AreaWide = !product.Withheld && s.FindManualProduct(key.productName) == nil
		}
	}
}
