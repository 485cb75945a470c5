package feed

import (
	"sahifuel/server/internal/api"
	"sahifuel/server/internal/road"
)

const (
	roadsFormatVersion = 1
	// roadPositionScale keeps three decimals, about 100 metres.
	roadPositionScale = 1e3
	decametresPerKm   = 100
)

// BuildRoads returns the body of GET /roads.
func BuildRoads(network road.Network) (Document, error) {
	var vertices []road.Vertex
	var lengths []int
	for _, edge := range network.Edges {
		vertices = append(vertices, edge.Path...)
		// Rounding the distances from the edge's start keeps the errors from adding up.
		lengths = append(lengths, buildDeltaColumn(edge.Path, decametresPerKm, func(v road.Vertex) float64 { return v.Km })...)
	}

	names := dictionary[string]{""}
	content := api.Roads{
		FormatVersion: roadsFormatVersion,
		Edges: api.RoadEdgeColumns{
			FromJunctions: buildColumn(network.Edges, func(e road.Edge) int { return e.From }),
			ToJunctions:   buildColumn(network.Edges, func(e road.Edge) int { return e.To }),
			VertexCounts:  buildColumn(network.Edges, func(e road.Edge) int { return len(e.Path) }),
		},
		Vertices: api.RoadVertexColumns{
			LatDeltas:         buildDeltaColumn(vertices, roadPositionScale, func(v road.Vertex) float64 { return v.Point.Lat() }),
			LngDeltas:         buildDeltaColumn(vertices, roadPositionScale, func(v road.Vertex) float64 { return v.Point.Lon() }),
			LengthsDecametres: lengths,
			NameIndexes:       buildColumn(vertices, func(v road.Vertex) int { return names.getIndex(v.Name) }),
		},
	}
	content.Names = names
	return encodeDocument(contentTypeJSON, &content.Version, &content)
}
