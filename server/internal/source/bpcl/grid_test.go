package bpcl

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"sahifuel/server/internal/station"
)

func TestEveryPositionInIndiaIsCoveredAtEveryDepth(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		position := station.Position{Lat: rapid.Float64Range(6, 37.6).Draw(t, "lat"), Lng: rapid.Float64Range(68, 97.6).Draw(t, "lng")}

		cells := listRootCells()
		for depth := range maxDepth + 1 {
			cells = slices.DeleteFunc(cells, func(c cell) bool {
				return position.DistanceKm(station.Position{Lat: c.lat, Lng: c.lng})*1000 > float64(c.getRadiusMetres())
			})
			require.NotEmpty(t, cells, "depth %d", depth)

			var quadrants []cell
			for _, c := range cells {
				quadrants = append(quadrants, c.splitIntoQuadrants()...)
			}
			cells = quadrants
		}
	})
}
