package correction

import (
	"slices"
	"time"

	"sahifuel/server/internal/station"
)

// MaxManualAgeDays is how long a manual listing stays published after it was last verified or confirmed.
const MaxManualAgeDays = 365

// StationGrade is what a rider's confirmation is about.
type StationGrade struct {
	StationID string
	Grade     station.Grade
}

// Overlay holds everything that decides how the stored stations are published on one day.
type Overlay struct {
	Today       station.Day
	Corrections ByStation
	// ConfirmationDays holds the day of the latest rider confirmation, at the stations with a manual listing.
	ConfirmationDays map[StationGrade]station.Day
}

// Apply returns stored with its corrections and without its expired manual listings, which it returns separately.
func (o Overlay) Apply(stored station.Station) (Corrected, []station.Product) {
	corrections := o.Corrections[stored.ID]
	corrected := Apply(stored, corrections)
	var expired []station.Product
	for _, product := range corrected.Products {
		if product.SourceKind == station.SourceManual && o.Today-o.GetLastSeenDay(stored.ID, product) > MaxManualAgeDays {
			expired = append(expired, product)
		}
	}
	if len(expired) == 0 {
		return corrected, nil
	}
	// Applying again brings back a locator's listing that an expired one had replaced.
	stored.Products = slices.DeleteFunc(slices.Clone(stored.Products), func(product station.Product) bool {
		return product.SourceKind == station.SourceManual && slices.ContainsFunc(expired, func(other station.Product) bool { return other.Name == product.Name })
	})
	return Apply(stored, corrections), expired
}

// GetLastSeenDay returns the day on which a manual product was last verified or confirmed.
func (o Overlay) GetLastSeenDay(stationID string, product station.Product) station.Day {
	return max(station.DayOf(product.VerifiedAt), o.ConfirmationDays[StationGrade{stationID, product.Grade}])
}

// GetExpiryTime returns when the last of a station's expired products expired, or zero when it has none.
func (o Overlay) GetExpiryTime(stationID string, expired []station.Product) time.Time {
	var latest time.Time
	for _, product := range expired {
		if expiredAt := (o.GetLastSeenDay(stationID, product) + MaxManualAgeDays + 1).Start(); expiredAt.After(latest) {
			latest = expiredAt
		}
	}
	return latest
}
