package highways

import (
	"errors"
	"fmt"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/paulmach/orb/geojson"

	"sahifuel/server/internal/road"
	"sahifuel/server/internal/station"
)

type feature struct {
	Geometry   *geojson.Geometry `json:"geometry"`
	Properties map[string]any    `json:"properties"`
}

// getParts returns the feature's lines that have at least two points.
func (f feature) getParts() orb.MultiLineString {
	if f.Geometry == nil {
		return nil
	}
	var parts orb.MultiLineString
	switch geometry := f.Geometry.Coordinates.(type) {
	case orb.LineString:
		parts = orb.MultiLineString{geometry}
	case orb.MultiLineString:
		parts = geometry
	}
	return slices.DeleteFunc(parts, func(part orb.LineString) bool { return len(part) < 2 })
}

func (c *Content) addFeature(f feature) error {
	parts := f.getParts()
	if len(parts) == 0 {
		c.NonLineCount++
		return nil
	}
	name := getRoadName(f.Properties)
	lengthKm, _ := f.Properties["length_km"].(float64)
	drawnMetres := geo.Length(parts)
	for _, part := range parts {
		if c.vertexCount += len(part); c.vertexCount > MaxVertexCount {
			return fmt.Errorf("the file exceeds the limit of %d vertices", MaxVertexCount)
		}
		if i := slices.IndexFunc(part, isSwapped); i >= 0 {
			return fmt.Errorf("the coordinates %v are swapped: GeoJSON has longitude first, then latitude", part[i])
		}
		if slices.ContainsFunc(part, isOutsideIndia) {
			c.ForeignLineCount++
		} else if partMetres := geo.Length(part); partMetres > 0 {
			c.Lines = append(c.Lines, road.Line{Name: name, Points: part, LengthKm: lengthKm * partMetres / drawnMetres})
		}
	}
	return nil
}

func (c *Content) checkLines() error {
	if c.ForeignLineCount > len(c.Lines) {
		return fmt.Errorf("%d of %d lines lie outside India: expected WGS 84 longitudes and latitudes",
			c.ForeignLineCount, c.ForeignLineCount+len(c.Lines))
	}
	if len(c.Lines) == 0 {
		return errors.New("the file holds no LineString or MultiLineString feature")
	}
	return nil
}

func isOutsideIndia(point orb.Point) bool {
	return !station.Position{Lat: point.Lat(), Lng: point.Lon()}.IsInIndia()
}

func isSwapped(point orb.Point) bool {
	return !isOutsideIndia(orb.Point{point[1], point[0]})
}
