package feed

import (
	"cmp"
	"slices"

	"sahifuel/server/internal/station"
)

// The curve fills a 32° square that contains India, in cells of about 50 m.
const (
	hilbertSide    = 1 << 16
	hilbertMinLat  = 6
	hilbertMinLng  = 68
	hilbertDegrees = 32
)

// sortAlongHilbertCurve returns the stations in an order that keeps nearby ones adjacent.
func sortAlongHilbertCurve(stations []*station.Station) []*station.Station {
	type entry struct {
		curveIndex int64
		station    *station.Station
	}
	entries := buildColumn(stations, func(s *station.Station) entry { return entry{getHilbertIndex(s.Position), s} })
	slices.SortFunc(entries, func(a, b entry) int {
		return cmp.Or(cmp.Compare(a.curveIndex, b.curveIndex), cmp.Compare(a.station.ID, b.station.ID))
	})
	return buildColumn(entries, func(e entry) *station.Station { return e.station })
}

func getHilbertIndex(position station.Position) int64 {
	x := int64((position.Lng - hilbertMinLng) / hilbertDegrees * hilbertSide)
	y := int64((position.Lat - hilbertMinLat) / hilbertDegrees * hilbertSide)
	var index int64
	for half := int64(hilbertSide / 2); half > 0; half /= 2 {
		// The curve visits the quadrants in this order, and is reflected in the lower two.
		switch right, upper := x&half != 0, y&half != 0; {
		case !right && !upper:
			x, y = y, x
		case !right:
			index += half * half
		case upper:
			index += 2 * half * half
		default:
			index += 3 * half * half
			x, y = hilbertSide-1-y, hilbertSide-1-x
		}
	}
	return index
}
