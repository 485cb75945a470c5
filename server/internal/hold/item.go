package hold

import (
	"cmp"
	"slices"
	"time"

	"sahifuel/server/internal/station"
)

// Item is what a held change would do to one station. Its JSON form is stored.
type Item struct {
	StationID string `json:"stationId"`
	// CapturedAt is the run's newest capture of the station, and zero when the run retired it.
	CapturedAt time.Time `json:"capturedAt,omitzero"`
	Before     State     `json:"before"`
	After      State     `json:"after"`
}

// State is the part of a station that a change concerns.
type State struct {
	// Listing is nil when the locator does not list the product.
	Listing *Listing `json:"listing,omitempty"`
	Retired bool     `json:"retired,omitempty"`
	// Pin is set only for KindPositions, which uses no other field.
	Pin *Pin `json:"pin,omitempty"`
}

// Listing holds the values of a locator's product.
type Listing struct {
	Price          station.Paise `json:"pricePaise"`
	PriceUpdatedAt time.Time     `json:"priceUpdatedAt,omitzero"`
	VerifiedAt     time.Time     `json:"verifiedAt"`
	Withheld       bool          `json:"withheld,omitempty"`
}

// Pin holds a station's positions.
type Pin struct {
	Position station.Position  `json:"position"`
	Moved    *station.Position `json:"moved,omitempty"`
	Accepted *station.Position `json:"accepted,omitempty"`
}

// ReadState returns the part of s that k concerns.
func (k Key) ReadState(s *station.Station) State {
	if k.Kind == KindPositions {
		return State{Pin: &Pin{s.Position, s.MovedPosition, s.AcceptedPosition}}
	}
	state := State{Retired: s.Retired}
	if product := s.FindLocatorProduct(k.ProductName); product != nil {
		state.Listing = &Listing{product.Price, product.PriceUpdatedAt, product.VerifiedAt, product.Withheld}
	}
	return state
}

// WriteState replaces the part of s that k concerns. It does not modify the array of s.Products.
func (k Key) WriteState(s *station.Station, state State) {
	if pin := state.Pin; pin != nil {
		s.Position, s.MovedPosition, s.AcceptedPosition = pin.Position, pin.Moved, pin.Accepted
		return
	}
	s.Retired = state.Retired
	s.Products = slices.DeleteFunc(slices.Clone(s.Products), func(product station.Product) bool {
		return product.Name == k.ProductName && product.SourceKind == station.SourceLocator
	})
	if listing := state.Listing; listing != nil {
		fuel, _ := station.LookUpFuel(k.ProductName)
		s.Products = append(s.Products, station.Product{
			Name: fuel.Name, Grade: fuel.Grade, SourceKind: station.SourceLocator,
			Price: listing.Price, PriceUpdatedAt: listing.PriceUpdatedAt, VerifiedAt: listing.VerifiedAt, Withheld: listing.Withheld,
		})
		station.SortProducts(s.Products)
	}
}

// getSourcePosition returns the position that the source gave last.
func (p *Pin) getSourcePosition() station.Position {
	return *cmp.Or(p.Moved, &p.Position)
}

// getMoveKm returns the distance from the accepted position to the one that the source now gives.
func (i Item) getMoveKm() float64 {
	return cmp.Or(i.Before.Pin.Accepted, &i.Before.Pin.Position).DistanceKm(i.After.Pin.getSourcePosition())
}

// ApplyItem gives s the run's values if c is accepted, and otherwise its earlier ones.
func (c *Change) ApplyItem(s *station.Station, item Item) {
	state := item.Before
	if c.Status == StatusAccepted {
		state = item.getAcceptedState()
	}
	if !item.After.Retired {
		// A later run or another change may have retired s.
		state.Retired = s.Retired
	}
	c.WriteState(s, state)
}

// getAcceptedState returns the state once a maintainer has accepted i. A pin then moves any
// distance, and later moves are measured from there.
func (i Item) getAcceptedState() State {
	if pin := i.After.Pin; pin != nil {
		return State{Pin: &Pin{Position: pin.getSourcePosition()}}
	}
	return i.After
}
