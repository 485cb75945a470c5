package locatormock

import (
	"fmt"
	"time"

	"sahifuel/server/internal/source"
	"sahifuel/server/internal/station"
)

// GenerateOutlets returns count invented outlets of brand, with IDs from 500000, that alternate
// between Pune and Nagpur. Every third one, starting with the first, lists the brand's E0 product.
func GenerateOutlets(brand station.Brand, count int, capturedAt time.Time) []source.Outlet {
	e0Names := map[station.Brand]string{station.BrandIOCL: "XP100", station.BrandHPCL: "Power 100", station.BrandBPCL: "SPEED 100 BS IV"}
	cities := []source.Details{
		{City: "Pune", Pincode: "411001", Lat: 18.5, Lng: 73.8},
		{City: "Nagpur", Pincode: "440001", Lat: 21.1, Lng: 79.1},
	}
	outlets := make([]source.Outlet, count)
	for index := range outlets {
		details := cities[index%len(cities)]
		details.Name = fmt.Sprintf("Sample & Sons %d", index)
		details.Address = fmt.Sprintf("Plot %d, Ring Road", index)
		details.State = "Maharashtra"
		details.Phone = fmt.Sprintf("+9190000%05d", index)
		if brand != station.BrandBPCL {
			details.Hours = "06:00 AM - 10:00 PM"
		}
		details.Lat += float64(index) / 1024

		products := []source.Product{{Name: "Petrol", PriceINR: 104.5}, {Name: "Diesel", PriceINR: 91}}
		if index%3 == 0 {
			products = append(products, source.Product{Name: e0Names[brand], PriceINR: 167.35})
		}
		outlets[index] = source.Outlet{Brand: brand, OutletID: fmt.Sprint(500000 + index), CapturedAt: capturedAt, Details: &details, Products: products}
	}
	return outlets
}
