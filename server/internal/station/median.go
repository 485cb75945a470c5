package station

import "slices"

// FindMedian sorts values, which must not be empty, and returns their median.
func FindMedian[Value Paise | float64](values []Value) Value {
	slices.Sort(values)
	return (values[(len(values)-1)/2] + values[len(values)/2]) / 2
}

// FindMedianPosition returns the median latitude and the median longitude of positions, which must not be empty.
func FindMedianPosition(positions []Position) Position {
	lats, lngs := make([]float64, len(positions)), make([]float64, len(positions))
	for i, position := range positions {
		lats[i], lngs[i] = position.Lat, position.Lng
	}
	return Position{FindMedian(lats), FindMedian(lngs)}
}

// MeasureSpread returns the median position of stations, which must not be empty, and their median distance from it.
func MeasureSpread(stations []*Station) (centre Position, spreadKm float64) {
	positions, distancesKm := make([]Position, len(stations)), make([]float64, len(stations))
	for i, s := range stations {
		positions[i] = s.Position
	}
	centre = FindMedianPosition(positions)
	for i, position := range positions {
		distancesKm[i] = centre.DistanceKm(position)
	}
	return centre, FindMedian(distancesKm)
}
