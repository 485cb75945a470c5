package ingest

import (
	"cmp"
	"math"
	"slices"

	"sahifuel/server/internal/station"
)

const (
	cellDegrees = 0.02
	// minCellKm is a cell's width at India's northern edge, where it is narrowest.
	minCellKm = 1.75
)

type cell struct{ row, column int }

type neighbour struct {
	*station.Station
	distanceKm float64
}

// stationGrid finds stations near a position.
type stationGrid map[cell][]*station.Station

func locateCell(position station.Position) cell {
	return cell{int(math.Floor(position.Lat / cellDegrees)), int(math.Floor(position.Lng / cellDegrees))}
}

func (g stationGrid) add(s *station.Station) {
	key := locateCell(s.Position)
	g[key] = append(g[key], s)
}

// findNearest returns up to count stations within radiusKm of position, nearest first.
func (g stationGrid) findNearest(position station.Position, count int, radiusKm float64) []neighbour {
	centre := locateCell(position)
	var nearest []neighbour
	for ring := 0; ; ring++ {
		for _, key := range listRing(centre, ring) {
			for _, s := range g[key] {
				if distanceKm := position.DistanceKm(s.Position); distanceKm <= radiusKm {
					nearest = append(nearest, neighbour{s, distanceKm})
				}
			}
		}
		slices.SortFunc(nearest, func(a, b neighbour) int {
			return cmp.Or(cmp.Compare(a.distanceKm, b.distanceKm), cmp.Compare(a.ID, b.ID))
		})
		nearest = nearest[:min(count, len(nearest))]
		searchedKm := float64(ring) * minCellKm
		if searchedKm >= radiusKm || len(nearest) == count && nearest[count-1].distanceKm <= searchedKm {
			return nearest
		}
	}
}

// listRing returns the cells at Chebyshev distance ring from centre.
func listRing(centre cell, ring int) []cell {
	if ring == 0 {
		return []cell{centre}
	}
	cells := make([]cell, 0, 8*ring)
	for offset := -ring; offset < ring; offset++ {
		cells = append(cells,
			cell{centre.row - ring, centre.column + offset},
			cell{centre.row + offset, centre.column + ring},
			cell{centre.row + ring, centre.column - offset},
			cell{centre.row - offset, centre.column - ring},
		)
	}
	return cells
}
