// Package station defines the domain types and their rules. It performs no I/O.
package station

import (
	"cmp"
	"slices"
	"time"
)

// MaxSourceNameLength limits a source label, in code points.
const MaxSourceNameLength = 100

// e20ChangeLifetimeDays is how long the main feed carries a change to the E20 payload. It is
// several times the week after which a phone renews its E20 download.
const e20ChangeLifetimeDays = 30

// IsRecentE20Change tells whether the main feed of today still carries a change made at changedAt.
func IsRecentE20Change(changedAt time.Time, today Day) bool {
	return !changedAt.IsZero() && today-DayOf(changedAt) <= e20ChangeLifetimeDays
}

// SourceKind tells which kind of source wrote a station or product. A source only
// ever changes, removes or retires records of its own kind.
type SourceKind string

// The source kinds.
const (
	SourceLocator SourceKind = "locator"
	SourceManual  SourceKind = "manual"
)

// Details is the descriptive part of a station. An unknown string is empty.
type Details struct {
	Name     string
	Position Position
	// Address excludes the source's city, state and PIN code.
	Address string
	City    string
	State   string
	Pincode string
	// Phone is in E.164 form.
	Phone        string
	OpeningHours OpeningHours
	// CityInferred and StateInferred mark values taken from neighbouring outlets.
	CityInferred  bool
	StateInferred bool
}

// Station is one outlet as stored, including the parts that are not published.
type Station struct {
	ID         string
	Brand      Brand
	SourceKind SourceKind
	SourceName string
	Details
	// PhoneShared marks a number that too many outlets list to be the station's own.
	PhoneShared bool
	// MovedPosition is the source's latest position when that was too far from
	// Position to accept without review, and otherwise nil.
	MovedPosition *Position
	// AcceptedPosition is the first position, or the last that a maintainer accepted, once the
	// source has left it. Moves are measured from it, so that small ones cannot add up.
	AcceptedPosition *Position
	// PincodeDistanceKm is the distance from the rest of the PIN code when that is implausible, and otherwise zero.
	PincodeDistanceKm int
	// E20ChangedAt is when a run or a maintainer's file last changed the station in a way that the main feed tells E20 downloads of.
	E20ChangedAt time.Time
	// DetailsCapturedAt is the capture time of Details.
	DetailsCapturedAt time.Time
	// ProductsCapturedAt is the time of the latest locator capture that listed
	// any product. It is zero when there has been none.
	ProductsCapturedAt time.Time
	Retired            bool
	Products           []Product
}

// FormatID returns the station ID for a brand's outlet ID.
func FormatID(brand Brand, outletID string) string {
	return brand.IDPrefix() + outletID
}

// ConfirmedAt returns the time of the latest capture of the station.
func (s *Station) ConfirmedAt() time.Time {
	if s.ProductsCapturedAt.After(s.DetailsCapturedAt) {
		return s.ProductsCapturedAt
	}
	return s.DetailsCapturedAt
}

// GetSourcePosition returns the position that the source gave last.
func (s *Station) GetSourcePosition() Position {
	return *cmp.Or(s.MovedPosition, &s.Position)
}

// GetAcceptedPosition returns the position that moves are measured from.
func (s *Station) GetAcceptedPosition() Position {
	return *cmp.Or(s.AcceptedPosition, &s.Position)
}

// IsActiveOutlet reports whether s counts as one of its locator's current outlets.
func (s *Station) IsActiveOutlet() bool {
	return s.SourceKind == SourceLocator && !s.Retired
}

// HasSpecialty reports whether s has an E0, E85 or E100 product that is not withheld.
func (s *Station) HasSpecialty() bool {
	return slices.ContainsFunc(s.Products, func(product Product) bool { return product.Grade.IsSpecialty() && !product.Withheld })
}

// FindLocatorProduct returns the locator's product with name, or nil.
func (s *Station) FindLocatorProduct(name string) *Product {
	return s.findProduct(name, SourceLocator)
}

// FindManualProduct returns the manual product with name, or nil.
func (s *Station) FindManualProduct(name string) *Product {
	return s.findProduct(name, SourceManual)
}

func (s *Station) findProduct(name string, sourceKind SourceKind) *Product {
	for i := range s.Products {
		if product := &s.Products[i]; product.Name == name && product.SourceKind == sourceKind {
			return product
		}
	}
	return nil
}
