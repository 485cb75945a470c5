package ingest

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"sahifuel/server/internal/station"
)

func TestGridFindsWhatFullScanFinds(t *testing.T) {
	positions := rapid.Custom(func(t *rapid.T) station.Position {
		return station.Position{Lat: rapid.Float64Range(37, 37.6).Draw(t, "lat"), Lng: rapid.Float64Range(75, 75.6).Draw(t, "lng")}
	})
	rapid.Check(t, func(t *rapid.T) {
		origin := positions.Draw(t, "origin")
		grid := stationGrid{}
		var expected, actual []float64
		for _, position := range rapid.SliceOf(positions).Draw(t, "stations") {
			grid.add(&station.Station{Details: station.Details{Position: position}})
			if distanceKm := origin.DistanceKm(position); distanceKm <= 25 {
				expected = append(expected, distanceKm)
			}
		}
		slices.Sort(expected)

		for _, found := range grid.findNearest(origin, 3, 25) {
			actual = append(actual, found.distanceKm)
		}

		require.Equal(t, expected[:min(3, len(expected))], actual)
	})
}
