// Package source defines the record that every locator reader yields. Its
// subpackages are the readers.
package source

import (
	"time"

	"sahifuel/server/internal/station"
)

// Outlet is one capture of one outlet, in the source's own spelling.
type Outlet struct {
	Brand station.Brand
	// OutletID is the locator's ID, without the brand prefix.
	OutletID   string
	CapturedAt time.Time
	// Details is nil in a price-only capture, which keeps the stored details.
	Details *Details
	// Products lists everything that the source shows, diesel included. An empty
	// list means unknown.
	Products []Product
}

// Details describes an outlet. An unknown string is empty.
type Details struct {
	Name    string
	Address string
	City    string
	State   string
	Pincode string
	Phone   string
	Hours   string
	Lat     float64
	Lng     float64
}

// Product is one listed product.
type Product struct {
	Name string
	// PriceINR is zero when the source lists no price.
	PriceINR float64
	// PricedAt is the source's own date of the price. It is zero when the source gives none.
	PricedAt time.Time
}
