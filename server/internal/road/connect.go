package road

import (
	"cmp"
	"math"
	"slices"
)

const (
	// joinRadiusKm is how far beside another line an end may lie. More would cut hairpins short.
	joinRadiusKm = 0.25
	// A join that saves less than this only enlarges the graph.
	minJoinSavingKm = 0.1

	bridgeRadiusKm = 15
	// A gap is a point that is this many times as far by road as in a straight line.
	gapDetourFactor = 3
	// A bridge that saves less than this would only cut a bend.
	minBridgeSavingKm = 2
	// offRoadFactor estimates a missing road's length from the straight line.
	offRoadFactor = 1.3

	// A link that meets an edge this close to one of its ends is attached to that end.
	snapKm = 0.02
)

// link is a proposed straight edge from a node to a point of an edge.
type link struct {
	source *node
	target edgePoint
	// targetNode is set by splitTargets.
	targetNode *node
}

// joinEnds joins each of ends to every other line that passes beside it.
func (g *graph) joinEnds(ends []*node) {
	index := newSegmentIndex(g.listEdges())
	var links []link
	for _, end := range ends {
		for _, target := range index.findNearestPoints(end.point, joinRadiusKm) {
			if target.edge.from != end && target.edge.to != end {
				links = append(links, link{source: end, target: target})
			}
		}
	}
	g.addLinks(links, 1, func(straightKm float64) float64 { return straightKm + minJoinSavingKm })
}

// bridgeGaps links each dead end to the nearest point across a gap, and returns the number of bridges.
func (g *graph) bridgeGaps() int {
	index := newSegmentIndex(g.listEdges())
	var links []link
	for _, n := range g.nodes {
		if len(n.edges) != 1 {
			continue
		}
		arrivals := findShortestRoads(n, getGapRoadKm(bridgeRadiusKm), nil)
		targets := slices.DeleteFunc(index.findNearestPoints(n.point, bridgeRadiusKm), func(target edgePoint) bool {
			return getRoadKm(arrivals, target) <= getGapRoadKm(target.offsetKm)
		})
		if len(targets) > 0 {
			links = append(links, link{source: n, target: slices.MinFunc(targets, compareOffsets)})
		}
	}
	return g.addLinks(links, offRoadFactor, getGapRoadKm)
}

// getGapRoadKm returns the distance by road above which two points straightKm apart have a gap between them.
func getGapRoadKm(straightKm float64) float64 {
	return max(gapDetourFactor*straightKm, offRoadFactor*straightKm+minBridgeSavingKm)
}

func getRoadKm(arrivals map[*node]arrival, target edgePoint) float64 {
	roadKm := math.Inf(1)
	if from, isReached := arrivals[target.edge.from]; isReached {
		roadKm = from.km + target.km
	}
	if to, isReached := arrivals[target.edge.to]; isReached {
		roadKm = min(roadKm, to.km+target.edge.path.LengthKm()-target.km)
	}
	return roadKm
}

func compareOffsets(a, b edgePoint) int { return cmp.Compare(a.offsetKm, b.offsetKm) }

// addLinks adds links from the shortest up, at lengthFactor times the straight line, and returns
// their count. It skips one whose ends are by then within getMaxRoadKm of each other by road.
func (g *graph) addLinks(links []link, lengthFactor float64, getMaxRoadKm func(straightKm float64) float64) int {
	g.splitTargets(links)
	slices.SortStableFunc(links, func(a, b link) int { return compareOffsets(a.target, b.target) })
	addedCount := 0
	for _, l := range links {
		straightKm := getDistanceKm(l.source.point, l.targetNode.point)
		if _, isNear := findShortestRoads(l.source, getMaxRoadKm(straightKm), nil)[l.targetNode]; !isNear {
			path := Path{{Point: l.source.point}, {Point: l.targetNode.point, Km: lengthFactor * straightKm}}
			g.addEdge(l.source, l.targetNode, path)
			addedCount++
		}
	}
	return addedCount
}

// splitTargets gives each link a node at its target.
func (g *graph) splitTargets(links []link) {
	linksByEdge := map[*edge][]*link{}
	for i := range links {
		linksByEdge[links[i].target.edge] = append(linksByEdge[links[i].target.edge], &links[i])
	}
	for _, e := range g.listEdges() {
		edgeLinks := linksByEdge[e]
		// From the far end, so that the distances along the remaining head stay valid.
		slices.SortStableFunc(edgeLinks, func(a, b *link) int { return cmp.Compare(b.target.km, a.target.km) })
		head := e
		for _, l := range edgeLinks {
			if l.target.km <= snapKm {
				l.targetNode = head.from
				continue
			}
			if l.target.km < head.path.LengthKm()-snapKm {
				head = g.splitEdge(head, l.target.km)
			}
			l.targetNode = head.to
		}
	}
}

// splitEdge replaces e by two edges that meet at km, and returns the first.
func (g *graph) splitEdge(e *edge, km float64) *edge {
	headPath, tailPath := e.path.split(km)
	middle := g.addNode(tailPath[0].Point)
	e.remove()
	g.addEdge(middle, e.to, tailPath)
	return g.addEdge(e.from, middle, headPath)
}
