// Package normalize validates and cleans a source's outlet record.
package normalize

import (
	"regexp"
	"slices"
	"strings"
	"time"

	"sahifuel/server/internal/source"
	"sahifuel/server/internal/station"
)

// DropReason explains why a record is not imported.
type DropReason string

// The reasons that a record itself can give.
const (
	DropUnknownBrand       DropReason = "unknown brand"
	DropInvalidOutletID    DropReason = "invalid outlet ID"
	DropInvalidCaptureTime DropReason = "missing or future capture time"
	DropOutsideIndia       DropReason = "coordinates outside India"
)

// A capture from the future would outrank every real one until that date.
const maxClockSkew = 24 * time.Hour

var outletIDPattern = regexp.MustCompile(`^[A-Za-z0-9_-]{1,48}$`)

// Capture is a valid, cleaned outlet record.
type Capture struct {
	StationID  string
	Brand      station.Brand
	CapturedAt time.Time
	// Details is nil in a price-only capture.
	Details *station.Details
	// HasProductList is false when the source listed no product of any kind.
	HasProductList bool
	// Products holds the listed petrol products.
	Products            []station.Product
	UnknownProductNames []string
}

// CleanOutlet returns the cleaned record, or a non-empty reason to drop it.
func CleanOutlet(outlet source.Outlet, now time.Time) (Capture, DropReason) {
	switch {
	case !outlet.Brand.IsValid():
		return Capture{}, DropUnknownBrand
	case !outletIDPattern.MatchString(outlet.OutletID):
		return Capture{}, DropInvalidOutletID
	case outlet.CapturedAt.Unix() <= 0 || outlet.CapturedAt.After(now.Add(maxClockSkew)):
		return Capture{}, DropInvalidCaptureTime
	}
	capture := Capture{
		StationID:  station.FormatID(outlet.Brand, outlet.OutletID),
		Brand:      outlet.Brand,
		CapturedAt: toStoredTime(outlet.CapturedAt),
	}
	if outlet.Details != nil {
		details := CleanDetails(outlet.Brand, *outlet.Details)
		if !details.Position.IsInIndia() {
			return Capture{}, DropOutsideIndia
		}
		capture.Details = &details
	}
	for _, product := range outlet.Products {
		capture.addProduct(product)
	}
	return capture, ""
}

// CleanDetails cleans the text of an outlet. It does not validate the position.
func CleanDetails(brand station.Brand, raw source.Details) station.Details {
	details := station.Details{
		Name:         cleanName(raw.Name),
		Position:     station.Position{Lat: raw.Lat, Lng: raw.Lng},
		Phone:        CleanPhone(raw.Phone),
		OpeningHours: cleanHours(raw.Hours),
	}
	if details.Name == "" {
		details.Name = brand.DisplayName()
	}
	setLocation(&details, raw)
	return details
}

func (c *Capture) addProduct(listed source.Product) {
	if strings.TrimSpace(listed.Name) == "" {
		return
	}
	c.HasProductList = true
	fuel, known := station.LookUpFuel(listed.Name)
	if !known {
		c.UnknownProductNames = append(c.UnknownProductNames, truncateText(cleanText(listed.Name), maxProductNameLength))
	}
	if !fuel.IsPublished() {
		return
	}
	product := station.Product{
		Name:       fuel.Name,
		Grade:      fuel.Grade,
		SourceKind: station.SourceLocator,
		Price:      station.ConvertPrice(listed.PriceINR),
		VerifiedAt: c.CapturedAt,
	}
	if product.Price != 0 {
		product.PriceUpdatedAt = c.CapturedAt
		if !listed.PricedAt.IsZero() && listed.PricedAt.Before(c.CapturedAt) {
			product.PriceUpdatedAt = toStoredTime(listed.PricedAt)
		}
	}
	// Several source names can stand for one product; the first with a price is kept.
	index := slices.IndexFunc(c.Products, func(p station.Product) bool { return p.Name == fuel.Name })
	if index < 0 {
		c.Products = append(c.Products, product)
	} else if c.Products[index].Price == 0 {
		c.Products[index] = product
	}
}

// toStoredTime applies the database's zone and precision, so that a repeated capture equals the stored one.
func toStoredTime(instant time.Time) time.Time {
	return instant.UTC().Truncate(time.Millisecond)
}
