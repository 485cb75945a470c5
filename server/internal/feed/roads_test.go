package feed_test

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/feed"
	"sahifuel/server/internal/road"
	"sahifuel/server/internal/storage/storagetest"
)

// The network is a T of three roads, and an island.
func TestRoadsEqualGoldenFile(t *testing.T) {
	network, _, err := road.Build([]road.Line{
		{Name: "NH 44", Points: orb.LineString{{77, 13}, {77, 15}}, LengthKm: 240},
		{Name: "NH 75", Points: orb.LineString{{77, 14}, {77.5, 14.25}, {78, 14}}, LengthKm: 130},
		{Name: "Hill Road", Points: orb.LineString{{78, 14}, {78.1234, 13.8766}}, LengthKm: 45.5},
		{Points: orb.LineString{{92.7, 11.6}, {92.7, 12}}, LengthKm: 50},
	}, func(int, int) {})
	require.NoError(t, err)
	store := storagetest.Open(t)
	require.NoError(t, store.ReplaceRoads(t.Context(), network, func(float64) error { return nil }))
	stored, err := store.GetRoads(t.Context())
	require.NoError(t, err)

	document, err := feed.BuildRoads(stored)

	require.NoError(t, err)
	requireGolden(t, "roads.json", document)
}
