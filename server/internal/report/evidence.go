package report

import (
	"cmp"
	"time"

	"sahifuel/server/internal/station"
)

// The ages up to which evidence is published, in Indian calendar days.
const (
	MaxConfirmationAgeDays   = 14
	MaxUnavailabilityAgeDays = 3
)

// Answer is a confirmation, or a report that a fuel was not available.
type Answer struct {
	Subject
	IsConfirmation bool
	CreatedAt      time.Time
	ReceivedAt     time.Time
}

// Evidence holds the publishable answers by station ID.
type Evidence map[string][]Answer

// ProductEvidence is what is published about one product. A day is zero when nothing is.
type ProductEvidence struct {
	ConfirmedOn   station.Day
	UnavailableOn station.Day
}

// Summarize returns the evidence about product, one of the products of s, as of today.
// Answers are ordered by the time of the rider's tap, so that a queued one never replaces a newer one.
func (e Evidence) Summarize(s *station.Station, product station.Product, today station.Day) ProductEvidence {
	var confirmation, unavailability Answer
	for _, answer := range e[s.ID] {
		switch {
		case answer.IsConfirmation && answer.Grade == product.Grade && answer.isAfter(confirmation):
			confirmation = answer
		case !answer.IsConfirmation && answer.Identifies(product.Name, s.Products) && answer.isAfter(unavailability):
			unavailability = answer
		}
	}
	summary := ProductEvidence{ConfirmedOn: confirmation.getDayIfRecent(today, MaxConfirmationAgeDays)}
	if unavailability.isAfter(confirmation) {
		summary.UnavailableOn = unavailability.getDayIfRecent(today, MaxUnavailabilityAgeDays)
	}
	return summary
}

func (a Answer) isAfter(other Answer) bool {
	return cmp.Or(a.CreatedAt.Compare(other.CreatedAt), a.ReceivedAt.Compare(other.ReceivedAt)) > 0
}

func (a Answer) getDayIfRecent(today, maxAgeDays station.Day) station.Day {
	if a.CreatedAt.Before((today - maxAgeDays).Start()) {
		return 0
	}
	return station.DayOf(a.CreatedAt)
}
