package road

import (
	"container/heap"
	"slices"

	"github.com/paulmach/orb"
)

// graph is a network while it is being built. Its slices keep every step deterministic.
type graph struct {
	nodes []*node
	// edges holds removed edges until listEdges drops them.
	edges []*edge
}

type node struct {
	point orb.Point
	// edges holds a loop twice.
	edges []*edge
}

type edge struct {
	from, to  *node
	path      Path
	isRemoved bool
}

func (e *edge) getOtherEnd(end *node) *node {
	if end == e.from {
		return e.to
	}
	return e.from
}

func (e *edge) getPathFrom(end *node) Path {
	if end == e.from {
		return e.path
	}
	return e.path.reverse()
}

func (g *graph) addNode(point orb.Point) *node {
	n := &node{point: point}
	g.nodes = append(g.nodes, n)
	return n
}

func (g *graph) addEdge(from, to *node, path Path) *edge {
	e := &edge{from: from, to: to, path: path}
	from.edges = append(from.edges, e)
	to.edges = append(to.edges, e)
	g.edges = append(g.edges, e)
	return e
}

func (e *edge) remove() {
	e.isRemoved = true
	for _, end := range []*node{e.from, e.to} {
		end.edges = slices.DeleteFunc(end.edges, func(other *edge) bool { return other == e })
	}
}

// listEdges returns the current edges. The caller may add and remove edges while it iterates.
func (g *graph) listEdges() []*edge {
	g.edges = slices.DeleteFunc(g.edges, func(e *edge) bool { return e.isRemoved })
	return slices.Clone(g.edges)
}

// listComponents returns the edges of each connected component.
func (g *graph) listComponents() [][]*edge {
	var components [][]*edge
	isVisited := map[*node]bool{}
	for _, root := range g.nodes {
		if isVisited[root] || len(root.edges) == 0 {
			continue
		}
		var component []*edge
		isVisited[root] = true
		for queue := []*node{root}; len(queue) > 0; queue = queue[1:] {
			for _, e := range queue[0].edges {
				if e.from == queue[0] {
					component = append(component, e)
				}
				if next := e.getOtherEnd(queue[0]); !isVisited[next] {
					isVisited[next] = true
					queue = append(queue, next)
				}
			}
		}
		components = append(components, slices.Compact(component))
	}
	return components
}

func sumLengthsKm(edges []*edge) float64 {
	totalKm := 0.0
	for _, e := range edges {
		totalKm += e.path.LengthKm()
	}
	return totalKm
}

// arrival is the last step of the shortest road to a node.
type arrival struct {
	node *node
	km   float64
	edge *edge
}

// findShortestRoads runs Dijkstra's algorithm from source up to maxKm, without excluded, which may be nil.
func findShortestRoads(source *node, maxKm float64, excluded *edge) map[*node]arrival {
	arrivals := map[*node]arrival{}
	for queue := (&arrivalQueue{{node: source}}); queue.Len() > 0; {
		current := heap.Pop(queue).(arrival)
		if _, isSettled := arrivals[current.node]; isSettled {
			continue
		}
		arrivals[current.node] = current
		for _, e := range current.node.edges {
			if km := current.km + e.path.LengthKm(); km <= maxKm && e != excluded {
				heap.Push(queue, arrival{e.getOtherEnd(current.node), km, e})
			}
		}
	}
	return arrivals
}

type arrivalQueue []arrival

func (q *arrivalQueue) Len() int           { return len(*q) }
func (q *arrivalQueue) Less(i, j int) bool { return (*q)[i].km < (*q)[j].km }
func (q *arrivalQueue) Swap(i, j int)      { (*q)[i], (*q)[j] = (*q)[j], (*q)[i] }
func (q *arrivalQueue) Push(item any)      { *q = append(*q, item.(arrival)) }

func (q *arrivalQueue) Pop() any {
	last := (*q)[len(*q)-1]
	*q = (*q)[:len(*q)-1]
	return last
}
