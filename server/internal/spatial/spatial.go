// Package spatial finds the stations near a position. It performs no I/O.
package spatial

import (
	"cmp"
	"math"
	"slices"

	"github.com/tidwall/rtree"

	"sahifuel/server/internal/station"
)

const firstSearchKm = 4.0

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
	// Widening a box costs a third of the tree's own nearest-first search, which queues every entry that it passes.
	nearest := make([]Neighbour, 0, 2*count)
	for searchKm := firstSearchKm; ; searchKm *= math.Sqrt2 {
		nearest = x.appendWithin(nearest[:0], origin, min(searchKm, radiusKm))
		if len(nearest) >= min(count, x.tree.Len()) || searchKm >= radiusKm {
			break
		}
	}
	slices.SortFunc(nearest, func(a, b Neighbour) int {
		if a.DistanceKm != b.DistanceKm {
			return cmp.Compare(a.DistanceKm, b.DistanceKm)
		}
		return cmp.Compare(a.ID, b.ID)
	})
	return nearest[:min(count, len(nearest))]
}

// appendWithin appends the stations within radiusKm of origin to found, in no order.
func (x *Index) appendWithin(found []Neighbour, origin station.Position, radiusKm float64) []Neighbour {
	kmPerLongitudeDegree := station.KmPerLatitudeDegree * math.Cos(origin.Lat*math.Pi/180)
	latDegrees, lngDegrees := radiusKm/station.KmPerLatitudeDegree, radiusKm/kmPerLongitudeDegree
	low, high := [2]float64{origin.Lat - latDegrees, origin.Lng - lngDegrees}, [2]float64{origin.Lat + latDegrees, origin.Lng + lngDegrees}
	x.tree.Search(low, high, func(point, _ [2]float64, s *station.Station) bool {
		northKm, eastKm := (point[0]-origin.Lat)*station.KmPerLatitudeDegree, (point[1]-origin.Lng)*kmPerLongitudeDegree
		if distanceKm := math.Sqrt(northKm*northKm + eastKm*eastKm); distanceKm <= radiusKm {
			found = append(found, Neighbour{s, distanceKm})
		}
		return true
	})
	return found
}
