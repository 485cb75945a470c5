package road

import (
	"cmp"
	"slices"
)

const (
	// A road is a duplicate of another that stays within parallelOffsetKm of it, and is at most
	// parallelLengthFactor times as long plus parallelSlackKm.
	parallelOffsetKm     = 0.4
	parallelLengthFactor = 1.02
	parallelSlackKm      = 0.3

	// A shorter dead end is the remainder of a slip road or a join.
	minSpurKm = 0.3
)

// reduce removes what a phone need not search: second carriageways, the detail of interchanges,
// and nodes that are not junctions. It disconnects nothing and makes no route shorter.
func (g *graph) reduce() {
	for previousCount := -1; previousCount != len(g.listEdges()); {
		previousCount = len(g.edges)
		// First, because two carriageways that end together would merge into one road out and back.
		g.removeDuplicates()
		g.mergeChains()
		g.removeSpurs()
	}
}

// mergeChains replaces the two edges of each node that has only two by one.
func (g *graph) mergeChains() {
	for _, n := range g.nodes {
		if len(n.edges) != 2 || n.edges[0] == n.edges[1] {
			continue
		}
		first, second := n.edges[0], n.edges[1]
		if len(second.path) > len(first.path) {
			first, second = second, first
		}
		from, to := first.getOtherEnd(n), second.getOtherEnd(n)
		path := first.getPathFrom(from).extend(second.getPathFrom(n))
		first.remove()
		second.remove()
		first.path, second.path = nil, nil
		g.addEdge(from, to, path)
	}
	g.nodes = slices.DeleteFunc(g.nodes, func(n *node) bool { return len(n.edges) == 0 })
}

func (g *graph) removeSpurs() {
	for _, e := range g.listEdges() {
		fromDegree, toDegree := len(e.from.edges), len(e.to.edges)
		if e.path.LengthKm() < minSpurKm && min(fromDegree, toDegree) == 1 && max(fromDegree, toDegree) > 2 {
			e.remove()
		}
	}
}

// removeDuplicates starts with the longest edges, so that the shorter of two carriageways stays.
func (g *graph) removeDuplicates() {
	edges := g.listEdges()
	slices.SortStableFunc(edges, func(a, b *edge) int { return cmp.Compare(b.path.LengthKm(), a.path.LengthKm()) })
	for _, e := range edges {
		if isDuplicate(e) {
			e.remove()
		}
	}
}

func isDuplicate(e *edge) bool {
	arrivals := findShortestRoads(e.from, parallelLengthFactor*e.path.LengthKm()+parallelSlackKm, e)
	last, isReached := arrivals[e.to]
	if !isReached {
		return false
	}
	// The first path, of no length, stands for the other road when e is a loop.
	otherPaths := []Path{{e.path[0], e.path[0]}}
	for step := last; step.edge != nil; step = arrivals[step.edge.getOtherEnd(step.node)] {
		otherPaths = append(otherPaths, step.edge.path)
	}
	return !slices.ContainsFunc(e.path, func(vertex Vertex) bool {
		return !slices.ContainsFunc(otherPaths, func(other Path) bool { return other.isWithin(parallelOffsetKm, vertex.Point) })
	})
}
