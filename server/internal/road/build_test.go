package road_test

import (
	"math"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/road"
)

const kmPerDegree = orb.EarthRadius / 1000 * math.Pi / 180

// newPoint places a point x km east and y km north of where the equator meets 80° E.
func newPoint(x, y float64) orb.Point { return orb.Point{80 + x/kmPerDegree, y / kmPerDegree} }

// newLine takes alternating x and y values.
func newLine(name string, coordinatesKm ...float64) road.Line {
	line := road.Line{Name: name}
	for i := 0; i < len(coordinatesKm); i += 2 {
		line.Points = append(line.Points, newPoint(coordinatesKm[i], coordinatesKm[i+1]))
	}
	return line
}

func buildNetwork(t *testing.T, lines ...road.Line) (road.Network, road.Summary) {
	network, summary, err := road.Build(lines, func(int, int) {})
	require.NoError(t, err)
	return network, summary
}

// getRoadKm returns the shortest road between the junctions at two points, by Bellman-Ford.
func getRoadKm(network road.Network, from, to orb.Point) float64 {
	distances := map[orb.Point]float64{from: 0}
	for range network.Edges {
		for _, edge := range network.Edges {
			first, last := edge.Path[0].Point, edge.Path[len(edge.Path)-1].Point
			for _, ends := range [][2]orb.Point{{first, last}, {last, first}} {
				km, isReached := distances[ends[0]]
				if known, isKnown := distances[ends[1]]; isReached && (!isKnown || km+edge.Path.LengthKm() < known) {
					distances[ends[1]] = km + edge.Path.LengthKm()
				}
			}
		}
	}
	if km, isReached := distances[to]; isReached {
		return km
	}
	return math.Inf(1)
}

func TestConsecutiveLinesBecomeOneEdgeThatKeepsTheirNames(t *testing.T) {
	network, summary := buildNetwork(t, newLine("NH 1", 0, 0, 20, 0), newLine("NH 2", 20, 30, 20, 0))

	require.Equal(t, 2, summary.JunctionCount)
	require.Len(t, network.Edges, 1)
	lengthsByName := map[string]float64{}
	for i, vertex := range network.Edges[0].Path[1:] {
		lengthsByName[vertex.Name] += vertex.Km - network.Edges[0].Path[i].Km
	}
	require.InDeltaMapValues(t, map[string]float64{"NH 1": 20, "NH 2": 30}, lengthsByName, 0.01)
}

func TestEndBesideAnotherLineJoinsItBetweenItsVertices(t *testing.T) {
	network, summary := buildNetwork(t, newLine("", 0, 0, 100, 0), newLine("", 40, 0.2, 40, 50))

	require.InDelta(t, 90, getRoadKm(network, newPoint(0, 0), newPoint(40, 50)), 0.01)
	require.Zero(t, summary.BridgeCount)
}

func TestLinesThatShareAnInteriorVertexMeetThere(t *testing.T) {
	network, _ := buildNetwork(t, newLine("", -50, 0, 0, 0, 50, 0), newLine("", 0, -50, 0, 0, 0, 50))

	require.InDelta(t, 100, getRoadKm(network, newPoint(-50, 0), newPoint(0, 50)), 0.01)
}

func TestHairpinIsNotCutShort(t *testing.T) {
	_, summary := buildNetwork(t, newLine("", 0, -30, 0, 0, 5, 0, 5, 0.1, 0, 0.1, 0, 30))

	require.InDelta(t, 70, summary.LengthKm, 0.01)
	require.Equal(t, 2, summary.JunctionCount)
}

func TestStatedLengthSurvivesSimplification(t *testing.T) {
	line := newLine("", 0, 0, 10, 0.01, 20, 0)
	line.LengthKm = 31

	network, _ := buildNetwork(t, line)

	require.Len(t, network.Edges[0].Path, 2)
	require.InDelta(t, 31, network.LengthKm(), 0.001)
}

func TestGapIsBridgedOnceAtMoreThanItsStraightLength(t *testing.T) {
	network, summary := buildNetwork(t, newLine("", 0, 0, 50, 0), newLine("", 60, 0, 100, 0))

	require.Equal(t, 1, summary.BridgeCount)
	require.InDelta(t, 103, getRoadKm(network, newPoint(0, 0), newPoint(100, 0)), 0.01)
}

func TestDeadEndThatIsNearByRoadIsNotBridged(t *testing.T) {
	_, summary := buildNetwork(t, newLine("", 0, 0, 100, 0), newLine("", 50, 0, 55, 5))

	require.Zero(t, summary.BridgeCount)
}

func TestIslandStaysSeparate(t *testing.T) {
	network, summary := buildNetwork(t, newLine("", 0, 0, 75, 0), newLine("", 91, 0, 116, 0))

	require.True(t, math.IsInf(getRoadKm(network, newPoint(0, 0), newPoint(116, 0)), 1))
	require.InDelta(t, 0.75, summary.ConnectedShare, 0.001)
}

func TestTwoCarriagewaysBecomeOne(t *testing.T) {
	_, summary := buildNetwork(t,
		newLine("", 0, 0, 20, 0), newLine("", 20, 0, 60, 0),
		newLine("", 60, 0.03, 35, 0.03), newLine("", 35, 0.03, 0, 0.03))

	require.Equal(t, 2, summary.JunctionCount)
	require.InDelta(t, 120, summary.InputKm, 0.01)
	require.InDelta(t, 60, summary.LengthKm, 0.2)
}

func TestBypassOfEqualLengthStays(t *testing.T) {
	_, summary := buildNetwork(t, newLine("", -30, 0, 0, 0, 10, 3, 20, 0, 50, 0), newLine("", 0, 0, 10, -3, 20, 0))

	require.InDelta(t, 101.8, summary.LengthKm, 0.1)
}

func TestRingRoadWithoutJunctionsStays(t *testing.T) {
	_, summary := buildNetwork(t, newLine("", 0, 0, 10, 0, 10, 10, 0, 10, 0, 0))

	require.InDelta(t, 40, summary.LengthKm, 0.01)
}

func TestStrayPiecesAloneAreNoNetwork(t *testing.T) {
	_, _, err := road.Build([]road.Line{newLine("", 0, 0, 1, 0)}, func(int, int) {})

	require.EqualError(t, err, "the file holds no road of 2 km or more")
}
