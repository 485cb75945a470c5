package spatial

import (
	"math"
	"slices"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"sahifuel/server/internal/station"
)

func TestIndexFindsWhatFullScanFinds(t *testing.T) {
	positions := rapid.Custom(func(t *rapid.T) station.Position {
		return station.Position{Lat: rapid.Float64Range(37, 37.15).Draw(t, "lat"), Lng: rapid.Float64Range(75, 75.15).Draw(t, "lng")}
	})
	rapid.Check(t, func(t *rapid.T) {
		origin := positions.Draw(t, "origin")
		var index Index
		var expected, actual []float64
		for _, position := range rapid.SliceOfN(positions, 100, 200).Draw(t, "stations") {
			index.Add(&station.Station{Details: station.Details{Position: position}})
			expected = append(expected, origin.DistanceKm(position))
		}
		slices.Sort(expected)

		for _, found := range index.FindNearest(origin, 3, 25) {
			actual = append(actual, found.DistanceKm)
		}

		require.Len(t, actual, 3)
		require.InDeltaSlice(t, expected[:3], actual, 0.025)
	})
}

func TestLowestIDIsFirstAmongEquallyNearStations(t *testing.T) {
	position := station.Position{Lat: 13, Lng: 76}
	var index Index
	for _, number := range []int{5, 3, 1, 4, 2} {
		index.Add(&station.Station{ID: strconv.Itoa(number), Details: station.Details{Position: position}})
	}

	nearest := index.FindNearest(position, 1, 25)

	require.Len(t, nearest, 1)
	require.Equal(t, "1", nearest[0].ID)
}

func TestSearchWidensUpToItsRadius(t *testing.T) {
	var index Index
	for id, lat := range map[string]float64{"11 km": 13.1, "111 km": 14, "2224 km": 33} {
		index.Add(&station.Station{ID: id, Details: station.Details{Position: station.Position{Lat: lat, Lng: 76}}})
	}
	for radiusKm, expectedCount := range map[float64]int{11: 0, 12: 1, 111: 1, 112: 2, math.Inf(1): 3} {
		require.Len(t, index.FindNearest(station.Position{Lat: 13, Lng: 76}, 5, radiusKm), expectedCount, radiusKm)
	}
}
