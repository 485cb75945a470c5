// Package spatial finds the stations near a position. It performs no I/O.
package spatial

import (
	"cmp"
	"math"
	"slices"

	"github.com/tidwall/rtree"

	"sahifuel/server/internal/station"
)

const kmPerLatitudeDegree = 111.195

// Neighbour is a station with its distance from the position that was searched.
type Neighbour struct {
	*station.Station
	DistanceKm float64
}

// Index finds stations near a position. Its zero value is empty.
type Index struct {
	tree rtree.RTreeG[*station.Station]
}

// Add indexes s at its current position.
func (x *Index) Add(s *station.Station) {
	point := [2]float64{s.Position.Lat, s.Position.Lng}
	x.tree.Insert(point, point, s)
}

// FindNearest returns up to count stations within radiusKm of origin, ordered by distance, then by ID.
// Distances are planar, which is accurate to 0.1% within 25 km.
func (x *Index) FindNearest(origin station.Position, count int, radiusKm float64) []Neighbour {
	longitudeScale := math.Cos(origin.Lat * math.Pi / 180)
	getBoxDistanceKm := func(low, high [2]float64, _ *station.Station, _ bool) float64 {
		latDegrees := max(low[0]-origin.Lat, 0, origin.Lat-high[0])
		lngDegrees := max(low[1]-origin.Lng, 0, origin.Lng-high[1])
		return kmPerLatitudeDegree * math.Hypot(latDegrees, lngDegrees*longitudeScale)
	}
	var nearest []Neighbour
	x.tree.Nearby(getBoxDistanceKm, func(_, _ [2]float64, s *station.Station, distanceKm float64) bool {
		// Stations that tie for the last rank are all read, so that insertion order does not choose among them.
		if distanceKm > radiusKm || len(nearest) >= count && distanceKm > nearest[count-1].DistanceKm {
			return false
		}
		nearest = append(nearest, Neighbour{s, distanceKm})
		return true
	})
	slices.SortFunc(nearest, func(a, b Neighbour) int {
		return cmp.Or(cmp.Compare(a.DistanceKm, b.DistanceKm), cmp.Compare(a.ID, b.ID))
	})
	return nearest[:min(count, len(nearest))]
}
