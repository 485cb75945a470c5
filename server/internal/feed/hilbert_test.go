package feed

import (
	"math"
	"testing"

	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/station"
)

func TestHilbertOrderStepsBetweenAdjacentCells(t *testing.T) {
	var stations []*station.Station
	for i := range 32 * 32 {
		position := station.Position{Lat: 6.5 + float64(i/32), Lng: 68.5 + float64(i%32)}
		stations = append(stations, &station.Station{Details: station.Details{Position: position}})
	}

	sorted := sortAlongHilbertCurve(stations)

	for i := 1; i < len(sorted); i++ {
		a, b := sorted[i-1].Position, sorted[i].Position
		require.InDelta(t, 1, math.Hypot(a.Lat-b.Lat, a.Lng-b.Lng), 1e-9)
	}
}
