// Package sourcetest builds invented outlet records for tests.
package sourcetest

import (
	"strconv"
	"time"

	"sahifuel/server/internal/source"
	"sahifuel/server/internal/station"
)

// GetTime returns noon in India, dayOffset days after 2026-01-01.
func GetTime(dayOffset int) time.Time {
	return time.Date(2026, time.January, 1+dayOffset, 6, 30, 0, 0, time.UTC)
}

// NewOutlet returns the IndianOil outlet "iocl-<number>" in Hassan, captured at
// GetTime(dayOffset), which lists the named products at 110.50 INR.
func NewOutlet(number, dayOffset int, productNames ...string) source.Outlet {
	outlet := source.Outlet{
		Brand:      station.BrandIOCL,
		OutletID:   strconv.Itoa(number),
		CapturedAt: GetTime(dayOffset),
		Details: &source.Details{
			Name:    "Example Fuels " + strconv.Itoa(number),
			Address: "Market Road",
			City:    "Hassan",
			State:   "Karnataka",
			Pincode: "573201",
			Phone:   strconv.FormatInt(9000010000+int64(number), 10),
			Lat:     13,
			Lng:     76,
		},
	}
	for _, name := range productNames {
		outlet.Products = append(outlet.Products, source.Product{Name: name, PriceINR: 110.5})
	}
	return outlet
}

// NewOutlets returns the outlets numbered first to last, as NewOutlet builds them.
func NewOutlets(first, last, dayOffset int, productNames ...string) []source.Outlet {
	var outlets []source.Outlet
	for number := first; number <= last; number++ {
		outlets = append(outlets, NewOutlet(number, dayOffset, productNames...))
	}
	return outlets
}
