package plausibility

import (
	"slices"

	"sahifuel/server/internal/station"
)

const (
	// maxAreaDistanceKm exceeds the extent of a city or a rural PIN code beyond its outlets.
	maxAreaDistanceKm = 50
	// An outlet is misplaced when it is spreadFactor median distances, plus maxAreaDistanceKm, from its area's centre.
	spreadFactor = 3
)

// areaKey identifies a city, a PIN code or a state.
type areaKey struct {
	// name is as an error shows it.
	name string
	// state separates the cities of one name. It is empty for "any state".
	state   string
	isState bool
}

// area holds the outlets that name one city, PIN code or state.
type area struct {
	outlets []*station.Station
	// centre is nil until the first use, which also removes the misplaced outlets.
	centre *station.Position
}

// listStatedAreas returns the smallest areas first. It omits inferred values, which follow from the position.
func listStatedAreas(details station.Details) []areaKey {
	var keys []areaKey
	if details.City != "" && !details.CityInferred {
		keys = append(keys, areaKey{name: details.City, state: details.State})
	}
	if details.Pincode != "" {
		keys = append(keys, areaKey{name: "PIN code " + details.Pincode})
	}
	if details.State != "" && !details.StateInferred {
		keys = append(keys, areaKey{name: "the middle of " + details.State, isState: true})
	}
	return keys
}

// isFarFrom reports whether the area has outlets other than stationID, and all are far from position.
func (a *area) isFarFrom(position station.Position, stationID string) bool {
	if a.centre == nil {
		a.locateCentre()
	}
	hasEvidence := false
	for _, s := range a.outlets {
		if s.ID == stationID {
			continue
		}
		if position.DistanceKm(s.Position) <= maxAreaDistanceKm {
			return false
		}
		hasEvidence = true
	}
	return hasEvidence
}

func (a *area) locateCentre() {
	centre, spreadKm := station.MeasureSpread(a.outlets)
	a.centre = &centre
	radiusKm := spreadFactor*spreadKm + maxAreaDistanceKm
	a.outlets = slices.DeleteFunc(a.outlets, func(s *station.Station) bool { return a.centre.DistanceKm(s.Position) > radiusKm })
}
