package feed

import (
	"math"
	"slices"

	"sahifuel/server/internal/api"
	"sahifuel/server/internal/place"
	"sahifuel/server/internal/station"
)

const (
	placesFormatVersion = 1
	// centreScale keeps three decimals, about 100 metres.
	centreScale = 1e3
	// offsetScale gives steps of about 500 metres.
	offsetScale = 200
)

// BuildPlaces returns the body of GET /places.
func BuildPlaces(stationSet *StationSet) (Document, error) {
	outlets := slices.Concat(stationSet.Specialty, stationSet.E20Only, stationSet.WithoutPetrol)
	gazetteer := place.BuildGazetteer(outlets, stationSet.PostOffices)
	states := dictionary[string]{}
	content := api.Places{
		FormatVersion:  placesFormatVersion,
		Towns:          buildTownColumns(gazetteer.Towns, &states),
		Pincodes:       buildPincodeColumns(gazetteer),
		Neighbourhoods: buildNeighbourhoodColumns(gazetteer),
	}
	content.States = states
	return encodeDocument(contentTypeJSON, &content.Version, &content)
}

func buildTownColumns(towns []*place.Town, states *dictionary[string]) api.TownColumns {
	columns := api.TownColumns{
		Names:        buildTextColumn(towns, func(t *place.Town) string { return t.Name }),
		StateIndexes: buildColumn(towns, func(t *place.Town) int { return states.getIndex(t.State) }),
		OutletCounts: buildColumn(towns, func(t *place.Town) int { return t.OutletCount }),
	}
	columns.LatDeltas, columns.LngDeltas = buildCentreColumns(towns, func(t *place.Town) station.Position { return t.Position })
	return columns
}

func buildPincodeColumns(gazetteer place.Gazetteer) api.PincodeColumns {
	townIndexes := map[*place.Town]int{}
	for index, town := range gazetteer.Towns {
		townIndexes[town] = index
	}
	pincodes := gazetteer.Pincodes
	columns := api.PincodeColumns{
		CodeDeltas:  buildDeltaColumn(pincodes, 1, func(p *place.Pincode) float64 { return float64(p.Code) }),
		TownIndexes: buildColumn(pincodes, func(p *place.Pincode) int { return townIndexes[p.Town] }),
	}
	columns.LatDeltas, columns.LngDeltas = buildCentreColumns(pincodes, func(p *place.Pincode) station.Position { return p.Position })
	return columns
}

func buildNeighbourhoodColumns(gazetteer place.Gazetteer) api.NeighbourhoodColumns {
	neighbourhoods, counts := gazetteer.Neighbourhoods, map[*place.Pincode]int{}
	for _, neighbourhood := range neighbourhoods {
		counts[neighbourhood.Pincode]++
	}
	getOffset := func(degrees, centreDegrees float64) int {
		return int(math.Round((degrees - centreDegrees) * offsetScale))
	}
	return api.NeighbourhoodColumns{
		CountsByPincode: buildColumn(gazetteer.Pincodes, func(p *place.Pincode) int { return counts[p] }),
		Names:           buildTextColumn(neighbourhoods, func(n *place.Neighbourhood) string { return n.Name }),
		Weights:         buildColumn(neighbourhoods, func(n *place.Neighbourhood) int { return n.Weight }),
		LatOffsets:      buildColumn(neighbourhoods, func(n *place.Neighbourhood) int { return getOffset(n.Position.Lat, n.Pincode.Position.Lat) }),
		LngOffsets:      buildColumn(neighbourhoods, func(n *place.Neighbourhood) int { return getOffset(n.Position.Lng, n.Pincode.Position.Lng) }),
	}
}

func buildCentreColumns[Row any](rows []Row, getCentre func(Row) station.Position) (latDeltas, lngDeltas []int) {
	return buildDeltaColumn(rows, centreScale, func(row Row) float64 { return getCentre(row).Lat }),
		buildDeltaColumn(rows, centreScale, func(row Row) float64 { return getCentre(row).Lng })
}
