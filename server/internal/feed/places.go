package feed

import (
	"cmp"
	"maps"
	"slices"
	"strconv"

	"sahifuel/server/internal/api"
	"sahifuel/server/internal/station"
)

const (
	placesFormatVersion = 1
	// centreScale keeps three decimals, about 100 metres.
	centreScale = 1e3
)

type town struct{ state, name string }

// BuildPlaces returns the body of GET /places: the median position of the outlets of each town and PIN code.
func BuildPlaces(stationSet *StationSet) (Document, error) {
	outletsByTown, outletsByPincode := map[town][]*station.Station{}, map[int][]*station.Station{}
	for _, s := range slices.Concat(stationSet.Specialty, stationSet.E20Only, stationSet.WithoutPetrol) {
		if s.City != "" && s.State != "" {
			key := town{s.State, s.City}
			outletsByTown[key] = append(outletsByTown[key], s)
		}
		if pincode, err := strconv.Atoi(s.Pincode); err == nil {
			outletsByPincode[pincode] = append(outletsByPincode[pincode], s)
		}
	}
	towns := slices.SortedFunc(maps.Keys(outletsByTown), func(a, b town) int {
		return cmp.Or(cmp.Compare(a.state, b.state), cmp.Compare(a.name, b.name))
	})
	pincodes := slices.Sorted(maps.Keys(outletsByPincode))

	states := dictionary[string]{}
	content := api.Places{
		FormatVersion: placesFormatVersion,
		Towns: api.TownColumns{
			Names:        buildTextColumn(towns, func(t town) string { return t.name }),
			StateIndexes: buildColumn(towns, func(t town) int { return states.getIndex(t.state) }),
			OutletCounts: buildColumn(towns, func(t town) int { return len(outletsByTown[t]) }),
		},
		Pincodes: api.PincodeColumns{
			CodeDeltas: buildDeltaColumn(pincodes, 1, func(pincode int) float64 { return float64(pincode) }),
		},
	}
	content.States = states
	content.Towns.LatDeltas, content.Towns.LngDeltas = buildCentreColumns(towns, outletsByTown)
	content.Pincodes.LatDeltas, content.Pincodes.LngDeltas = buildCentreColumns(pincodes, outletsByPincode)
	return encodeDocument(contentTypeJSON, &content.Version, &content)
}

func buildCentreColumns[Key comparable](keys []Key, outlets map[Key][]*station.Station) (latDeltas, lngDeltas []int) {
	buildAxis := func(getDegrees func(*station.Station) float64) []int {
		return buildDeltaColumn(keys, centreScale, func(key Key) float64 {
			return findMedian(buildColumn(outlets[key], getDegrees))
		})
	}
	return buildAxis(func(s *station.Station) float64 { return s.Position.Lat }),
		buildAxis(func(s *station.Station) float64 { return s.Position.Lng })
}

// findMedian sorts values in place.
func findMedian(values []float64) float64 {
	slices.Sort(values)
	return (values[(len(values)-1)/2] + values[len(values)/2]) / 2
}
