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
	neighbourCount      = 100

	// A position is offshore, or across a border, when it is minOffshoreKm from every outlet and
	// at least minShoreOutletCount neighbours leave a sector of minOpenSectorDegrees around it empty.
	minOffshoreKm        = 1.5
	minShoreOutletCount  = 20
	minOpenSectorDegrees = 200
)

// Checker holds the positions of the locators' outlets. It is not safe for concurrent use.
type Checker struct {
	outlets     spatial.Index
	outletCount int
	areas       map[areaKey]*area
}

// NewChecker indexes the active locator outlets among stations, and keeps pointers into that slice.
func NewChecker(stations []station.Station) *Checker {
	c := &Checker{areas: map[areaKey]*area{}}
	for i := range stations {
		s := &stations[i]
		if !s.IsActiveOutlet() {
			continue
		}
		c.outlets.Add(s)
		c.outletCount++
		keys := listStatedAreas(s.Details)
		if s.City != "" && s.State != "" && !s.CityInferred {
			keys = append(keys, areaKey{name: s.City})
		}
		for _, key := range keys {
			if c.areas[key] == nil {
				c.areas[key] = &area{}
			}
			c.areas[key].outlets = append(c.areas[key].outlets, s)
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
	for _, key := range listStatedAreas(details) {
		// A state adds nothing to a city or PIN code that is already far.
		if key.isState && len(distances) > 0 {
			break
		}
		if stated := c.areas[key]; stated != nil && stated.isFarFrom(details.Position, stationID) {
			distances = append(distances, fmt.Sprintf("%.0f km from %s", stated.centre.DistanceKm(details.Position), key.name))
		}
	}
	if len(distances) == 0 {
		return nil
	}
	return errors.New("is " + strings.Join(distances, " and "))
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
