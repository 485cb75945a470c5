// Package plausibility judges a position that a person typed against the stored outlets. It performs no I/O.
package plausibility

import (
	"errors"
	"fmt"
	"math"
	"slices"
	"strings"

	"sahifuel/server/internal/spatial"
	"sahifuel/server/internal/station"
)

const (
	// minOutletCount outlets are needed before the absence of outlets means anything.
	minOutletCount = 1000
	// Fewer than one real outlet in a thousand is farther than this from the next.
	maxOutletDistanceKm = 20
	// maxAreaDistanceKm exceeds the extent of a city or a rural PIN code beyond its outlets.
	maxAreaDistanceKm = 50
	// One in outlierRatio outlets of an area, up to maxOutlierCount, can be misplaced without extending the area.
	outlierRatio    = 50
	maxOutlierCount = 5
	neighbourCount  = 100

	// A position is offshore, or across a border, when it is minOffshoreKm from every outlet and
	// at least minShoreOutletCount neighbours leave a sector of minOpenSectorDegrees around it empty.
	minOffshoreKm        = 1.5
	minShoreOutletCount  = 20
	minOpenSectorDegrees = 200
)

// area is a city, a PIN code or a state, with its name as an error shows it.
type area struct {
	name string
	// state separates the cities of one name. It is empty for "any state".
	state string
}

// Checker holds the positions of the locators' outlets.
type Checker struct {
	outlets       spatial.Index
	outletCount   int
	outletsByArea map[area][]*station.Station
}

// NewChecker indexes the active locator outlets among stations, and keeps pointers into that slice.
func NewChecker(stations []station.Station) *Checker {
	c := &Checker{outletsByArea: map[area][]*station.Station{}}
	for i := range stations {
		s := &stations[i]
		if s.SourceKind != station.SourceLocator || s.Retired {
			continue
		}
		c.outlets.Add(s)
		c.outletCount++
		areas := listStatedAreas(s.Details)
		if s.City != "" && s.State != "" && !s.CityInferred {
			areas = append(areas, area{name: s.City})
		}
		for _, stated := range areas {
			c.outletsByArea[stated] = append(c.outletsByArea[stated], s)
		}
	}
	return c
}

// Check returns an error when details.Position is far from the city, PIN code or state in details,
// far from every outlet, or offshore. The error's text completes "<position> …". The station
// with stationID is no evidence for its own position.
func (c *Checker) Check(stationID string, details station.Details) error {
	if err := c.checkAreas(stationID, details); err != nil || c.outletCount < minOutletCount {
		return err
	}
	neighbours := slices.DeleteFunc(c.outlets.FindNearest(details.Position, neighbourCount, maxAreaDistanceKm),
		func(n spatial.Neighbour) bool { return n.ID == stationID })
	switch {
	case len(neighbours) == 0:
		return fmt.Errorf("is more than %d km from every known outlet", maxAreaDistanceKm)
	case neighbours[0].DistanceKm > maxOutletDistanceKm:
		return fmt.Errorf("is %.0f km from the nearest known outlet", neighbours[0].DistanceKm)
	case neighbours[0].DistanceKm > minOffshoreKm && len(neighbours) >= minShoreOutletCount &&
		measureOpenSector(details.Position, neighbours) > minOpenSectorDegrees:
		return fmt.Errorf("seems to be in the sea or across a border, %.1f km beyond the last known outlet", neighbours[0].DistanceKm)
	}
	return nil
}

func (c *Checker) checkAreas(stationID string, details station.Details) error {
	var distances []string
	for _, stated := range listStatedAreas(details) {
		if distanceKm := measureExcessDistance(c.outletsByArea[stated], stationID, details.Position); distanceKm > 0 {
			distances = append(distances, fmt.Sprintf("%.0f km from %s", distanceKm, stated.name))
		}
	}
	if len(distances) == 0 {
		return nil
	}
	return errors.New("is " + strings.Join(distances, " and "))
}

// listStatedAreas omits inferred values, which follow from the position.
func listStatedAreas(details station.Details) []area {
	var areas []area
	if details.City != "" && !details.CityInferred {
		areas = append(areas, area{details.City, details.State})
	}
	if details.Pincode != "" {
		areas = append(areas, area{name: "PIN code " + details.Pincode})
	}
	if details.State != "" && !details.StateInferred {
		areas = append(areas, area{name: "the state of " + details.State})
	}
	return areas
}

// measureExcessDistance returns the distance from position to the area of outlets, or zero when
// that is within maxAreaDistanceKm or outlets has no station but stationID.
func measureExcessDistance(outlets []*station.Station, stationID string, position station.Position) float64 {
	outlierCount := min(len(outlets)/outlierRatio, maxOutlierCount)
	var distances []float64
	nearCount := 0
	for _, s := range outlets {
		if s.ID == stationID {
			continue
		}
		distanceKm := position.DistanceKm(s.Position)
		if distanceKm <= maxAreaDistanceKm {
			if nearCount++; nearCount > outlierCount {
				return 0
			}
		}
		distances = append(distances, distanceKm)
	}
	if len(distances) == 0 {
		return 0
	}
	slices.Sort(distances)
	return distances[outlierCount]
}

// measureOpenSector returns the widest angle around origin, in degrees, that holds no neighbour.
func measureOpenSector(origin station.Position, neighbours []spatial.Neighbour) float64 {
	longitudeScale := math.Cos(origin.Lat * math.Pi / 180)
	angles := make([]float64, len(neighbours))
	for i, n := range neighbours {
		angles[i] = math.Atan2(n.Position.Lat-origin.Lat, (n.Position.Lng-origin.Lng)*longitudeScale) * 180 / math.Pi
	}
	slices.Sort(angles)
	widest := angles[0] + 360 - angles[len(angles)-1]
	for i := 1; i < len(angles); i++ {
		widest = max(widest, angles[i]-angles[i-1])
	}
	return widest
}
