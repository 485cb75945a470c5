package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/road"
)

// importRoad stores one road of lengthKm, and returns its response once it is served.
func (s *testServer) importRoad(lengthKm float64) response {
	previousTag := s.get("/roads").header.Get("Etag")
	path := road.Path{{Point: orb.Point{77, 13}}, {Point: orb.Point{77, 14}, Km: lengthKm, Name: "NH 44"}}
	network := road.Network{Edges: []road.Edge{{From: 0, To: 1, Path: path}}}
	require.NoError(s.t, s.store.ReplaceRoads(s.t.Context(), network, func(float64) error { return nil }))
	s.waitUntil(func() bool { return s.get("/roads").header.Get("Etag") != previousTag })
	return s.get("/roads")
}

func TestRoadsAreNotFoundBeforeTheFirstImport(t *testing.T) {
	s := startEmptyServer(t)

	s.waitUntil(func() bool { return s.get("/roads").status != http.StatusServiceUnavailable })

	received := s.get("/roads")
	require.Equal(t, http.StatusNotFound, received.status)
	require.Contains(t, received.body, "import-roads")
}

func TestCurrentRoadsAreNotSentAgain(t *testing.T) {
	s := startEmptyServer(t)
	etag := s.importRoad(120).header.Get("Etag")

	require.Equal(t, http.StatusNotModified, s.get("/roads", "If-None-Match", etag).status)
}

func TestRunningServerPublishesReplacedRoads(t *testing.T) {
	s := startEmptyServer(t)
	s.importRoad(120)

	require.Contains(t, s.importRoad(130).body, `"lengthsDecametres":[0,13000]`)
}
