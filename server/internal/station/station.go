// Package station defines the domain types and their rules. It performs no I/O.
package station

import "time"

// MaxSourceNameLength limits a source label, in code points.
const MaxSourceNameLength = 100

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

// GetSourcePosition returns the position that the station's source gave last.
func (s *Station) GetSourcePosition() Position {
	if s.MovedPosition != nil {
		return *s.MovedPosition
	}
	return s.Position
}
