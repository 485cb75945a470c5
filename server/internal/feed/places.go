package feed

import (
	"slices"

	"sahifuel/server/internal/api"
	"sahifuel/server/internal/place"
	"sahifuel/server/internal/station"
)

const (
	placesFormatVersion = 1
	// centreScale keeps three decimals, about 100 metres.
	centreScale = 1e3
)

// BuildPlaces returns the body of GET /places.
func BuildPlaces(stationSet *StationSet) (Document, error) {
	gazetteer := place.BuildGazetteer(slices.Concat(stationSet.Specialty, stationSet.E20Only, stationSet.WithoutPetrol), nil)
	towns, pincodes := gazetteer.Towns, gazetteer.Pincodes

	states := dictionary[string]{}
	content := api.Places{
		FormatVersion: placesFormatVersion,
		Towns: api.TownColumns{
			Names:        buildTextColumn(towns, func(t *place.Town) string { return t.Name }),
			StateIndexes: buildColumn(towns, func(t *place.Town) int { return states.getIndex(t.State) }),
			OutletCounts: buildColumn(towns, func(t *place.Town) int { return t.OutletCount }),
		},
		Pincodes: api.PincodeColumns{
			CodeDeltas: buildDeltaColumn(pincodes, 1, func(p *place.Pincode) float64 { return float64(p.Code) }),
		},
	}
	content.States = states
	content.Towns.LatDeltas, content.Towns.LngDeltas = buildCentreColumns(towns, func(t *place.Town) station.Position { return t.Position })
	content.Pincodes.LatDeltas, content.Pincodes.LngDeltas = buildCentreColumns(pincodes, func(p *place.Pincode) station.Position { return p.Position })
	return encodeDocument(contentTypeJSON, &content.Version, &content)
}

func buildCentreColumns[Row any](rows []Row, getCentre func(Row) station.Position) (latDeltas, lngDeltas []int) {
	return buildDeltaColumn(rows, centreScale, func(row Row) float64 { return getCentre(row).Lat }),
		buildDeltaColumn(rows, centreScale, func(row Row) float64 { return getCentre(row).Lng })
}
