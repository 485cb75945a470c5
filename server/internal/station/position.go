package station

import (
	"fmt"
	"math"
)

const earthRadiusKm = 6371.0088

// KmPerLatitudeDegree is the length of one degree of a meridian.
const KmPerLatitudeDegree = 111.195

// MaxMoveKm is the distance up to which a station follows its source without a maintainer's decision.
const MaxMoveKm = 5

// Position is a WGS 84 coordinate in degrees.
type Position struct {
	Lat float64
	Lng float64
}

// String formats p as "latitude, longitude", to about one metre.
func (p Position) String() string {
	return fmt.Sprintf("%.5f, %.5f", p.Lat, p.Lng)
}

// IsInIndia reports whether p is inside India's bounding box.
func (p Position) IsInIndia() bool {
	return p.Lat >= 6 && p.Lat <= 37.6 && p.Lng >= 68 && p.Lng <= 97.6
}

// DistanceKm returns the haversine distance to other.
func (p Position) DistanceKm(other Position) float64 {
	const radiansPerDegree = math.Pi / 180
	sinLat := math.Sin((other.Lat - p.Lat) * radiansPerDegree / 2)
	sinLng := math.Sin((other.Lng - p.Lng) * radiansPerDegree / 2)
	cosProduct := math.Cos(p.Lat*radiansPerDegree) * math.Cos(other.Lat*radiansPerDegree)
	return 2 * earthRadiusKm * math.Asin(math.Sqrt(sinLat*sinLat+cosProduct*sinLng*sinLng))
}
