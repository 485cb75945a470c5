// Package hold defines the parts of a run that are too large to publish without a maintainer's
// decision, and the limits that make them so. It performs no I/O.
package hold

import (
	"time"

	"sahifuel/server/internal/station"
)

// Kind is what a held change would do.
type Kind string

// The kinds.
const (
	KindListingsLost   Kind = "listings_lost"
	KindListingsGained Kind = "listings_gained"
	KindPrices         Kind = "prices"
	KindPositions      Kind = "positions"
)

// Status is the stage of a held change.
type Status string

// The statuses.
const (
	StatusPending   Status = "pending"
	StatusAccepted  Status = "accepted"
	StatusDiscarded Status = "discarded"
	// StatusSuperseded marks a change all of whose stations a later run captured again.
	StatusSuperseded Status = "superseded"
)

// Key identifies the subject of a change. At most one change of a key is pending.
type Key struct {
	Brand station.Brand
	Kind  Kind
	// ProductName is empty for KindPositions.
	ProductName string
}

// Change is one held change, without its items.
type Change struct {
	ID int64
	Key
	Status Status
	// Revision grows when the items or the status change, so that a stale page decides nothing.
	Revision int
	// ItemCount is the number of stations that would change, among BaseCount that were compared.
	ItemCount int
	BaseCount int
	// Description is a sentence with the brand, the product and the counts.
	Description string
	Examples    []Example
	HeldAt      time.Time
	Mailed      bool
	DecidedBy   string
	DecidedAt   *time.Time
	// HasItems is false once a later run of the brand has made a decision final.
	HasItems bool
}

// Example describes one item.
type Example struct {
	StationID string `json:"stationId"`
	Text      string `json:"text"`
}

// SetStatus records a decision, or its withdrawal when status is StatusPending.
func (c *Change) SetStatus(status Status, maintainer string, now time.Time) {
	c.Revision++
	c.Status, c.DecidedBy, c.DecidedAt = status, maintainer, &now
}

// CountOtherItems counts the items that are not among the examples.
func (c *Change) CountOtherItems() int {
	return c.ItemCount - len(c.Examples)
}

// IsPending reports whether c waits for a decision.
func (c *Change) IsPending() bool {
	return c.Status == StatusPending
}

// CanBeUndone reports whether the decision on c can still be withdrawn.
func (c *Change) CanBeUndone() bool {
	return !c.IsPending() && c.HasItems
}
