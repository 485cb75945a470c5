package place

import (
	"cmp"
	"slices"

	"sahifuel/server/internal/station"
)

const (
	townRadiusKm = 6
	// The PIN codes of a district's main town end in 001 to 009.
	mainTownSuffix = "00"
	mainTownWeight = 2
)

// buildTowns places each town at the densest group of its outlets, because the
// sources often give the district as the city, and a district's median is open country.
func buildTowns(outlets []*station.Station) []*Town {
	samplesByTown := map[Town][]sample{}
	for _, outlet := range outlets {
		if outlet.City == "" || outlet.State == "" {
			continue
		}
		weight := 1.0
		if outlet.Pincode != "" && outlet.Pincode[3:5] == mainTownSuffix {
			weight = mainTownWeight
		}
		key := Town{Name: outlet.City, State: outlet.State}
		samplesByTown[key] = append(samplesByTown[key], sample{outlet.Position, weight})
	}
	towns := make([]*Town, 0, len(samplesByTown))
	for town, samples := range samplesByTown {
		town.Position, town.OutletCount = findDensestCentre(samples, townRadiusKm), len(samples)
		towns = append(towns, &town)
	}
	slices.SortFunc(towns, func(a, b *Town) int {
		return cmp.Or(cmp.Compare(a.State, b.State), cmp.Compare(a.Name, b.Name))
	})
	return towns
}
