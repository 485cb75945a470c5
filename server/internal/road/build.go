package road

import (
	"cmp"
	"fmt"
	"slices"

	"github.com/paulmach/orb"
)

const (
	// inputToleranceKm is well under joinRadiusKm, so that it hardly moves a line beside an end.
	inputToleranceKm = 0.02
	// outputToleranceKm bounds the error of a drawn road. Lengths keep their precision.
	outputToleranceKm = 0.2
	// A shorter component is a stray piece that no trip can use.
	minComponentKm = 2
)

// Build connects lines, which each have at least two points, into a network. Equal input gives equal output.
func Build(lines []Line, onProgress func(done, total int)) (Network, Summary, error) {
	g := &graph{}
	var summary Summary
	var ends []*node
	steps := []func(){
		func() { ends = g.addLines(lines) },
		func() { summary.InputKm = sumLengthsKm(g.edges); g.joinEnds(ends) },
		g.reduce,
		// The second pass links the groups of pieces that the first linked only to each other.
		func() { summary.BridgeCount = g.bridgeGaps() + g.bridgeGaps() },
		g.reduce,
	}
	for i, step := range steps {
		onProgress(i, len(steps))
		step()
	}
	onProgress(len(steps), len(steps))

	components := slices.DeleteFunc(g.listComponents(), func(edges []*edge) bool { return sumLengthsKm(edges) < minComponentKm })
	if len(components) == 0 {
		return Network{}, Summary{}, fmt.Errorf("the file holds no road of %d km or more", minComponentKm)
	}
	slices.SortStableFunc(components, func(a, b []*edge) int { return cmp.Compare(sumLengthsKm(b), sumLengthsKm(a)) })
	edges := slices.Concat(components...)
	network, junctionCount := numberJunctions(edges)
	summary.JunctionCount = junctionCount
	summary.LengthKm = sumLengthsKm(edges)
	summary.ConnectedShare = sumLengthsKm(components[0]) / summary.LengthKm
	return network, summary, nil
}

// addLines returns the nodes at the lines' ends. It splits lines at the vertices that they share,
// because that is how OpenStreetMap draws a crossroads.
func (g *graph) addLines(lines []Line) []*node {
	useCounts := map[orb.Point]int32{}
	for _, line := range lines {
		for _, point := range line.Points {
			useCounts[point]++
		}
	}
	nodes := map[orb.Point]*node{}
	getNode := func(point orb.Point) *node {
		if nodes[point] == nil {
			nodes[point] = g.addNode(point)
		}
		return nodes[point]
	}

	var ends []*node
	isEnd := map[*node]bool{}
	for _, line := range lines {
		path := newPath(line)
		start := 0
		for i := 1; i < len(path); i++ {
			if (useCounts[path[i].Point] > 1 || i == len(path)-1) && path[i].Km > path[start].Km {
				piece := path[start : i+1].rebase().simplify(inputToleranceKm)
				g.addEdge(getNode(path[start].Point), getNode(path[i].Point), piece)
				start = i
			}
		}
		for _, end := range []*node{nodes[path[0].Point], nodes[path[len(path)-1].Point]} {
			if end != nil && !isEnd[end] {
				isEnd[end] = true
				ends = append(ends, end)
			}
		}
	}
	return ends
}

func numberJunctions(edges []*edge) (Network, int) {
	numbers := map[*node]int{}
	getNumber := func(n *node) int {
		if _, isNumbered := numbers[n]; !isNumbered {
			numbers[n] = len(numbers)
		}
		return numbers[n]
	}
	network := Network{Edges: make([]Edge, len(edges))}
	for i, e := range edges {
		network.Edges[i] = Edge{getNumber(e.from), getNumber(e.to), e.path.simplify(outputToleranceKm)}
	}
	return network, len(numbers)
}
