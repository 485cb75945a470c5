package road

import (
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/tidwall/rtree"
)

// segmentIndex finds the edges near a point.
type segmentIndex struct {
	tree rtree.RTreeG[segment]
}

type segment struct {
	edge *edge
	// end is the index of the segment's second vertex.
	end int
}

type edgePoint struct {
	edge *edge
	projection
}

func newSegmentIndex(edges []*edge) *segmentIndex {
	index := &segmentIndex{}
	for _, e := range edges {
		for end := 1; end < len(e.path); end++ {
			bound := e.path[end-1].Point.Bound().Extend(e.path[end].Point)
			index.tree.Insert(bound.Min, bound.Max, segment{e, end})
		}
	}
	return index
}

// findNearestPoints returns the nearest point of each edge that passes within radiusKm of point.
func (s *segmentIndex) findNearestPoints(point orb.Point, radiusKm float64) []edgePoint {
	var nearest []edgePoint
	bound := geo.NewBoundAroundPoint(point, radiusKm*1000)
	s.tree.Search(bound.Min, bound.Max, func(_, _ [2]float64, found segment) bool {
		candidate := edgePoint{found.edge, found.edge.path.projectOnSegment(found.end, point)}
		if candidate.offsetKm > radiusKm {
			return true
		}
		i := slices.IndexFunc(nearest, func(other edgePoint) bool { return other.edge == found.edge })
		if i < 0 {
			nearest = append(nearest, candidate)
		} else if candidate.offsetKm < nearest[i].offsetKm {
			nearest[i] = candidate
		}
		return true
	})
	return nearest
}
