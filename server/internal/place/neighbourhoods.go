package place

import (
	"cmp"
	"math"
	"slices"

	"sahifuel/server/internal/station"
)

const (
	// maxNeighbourhoodCount keeps GET /places within 450 KB with Brotli.
	maxNeighbourhoodCount = 43_500
	// minCityUrbanity marks the inside of a city of about a million people.
	minCityUrbanity = 3
	// minMetroUrbanity marks the largest cities, which have absorbed the villages of their branch offices.
	minMetroUrbanity = 6
	// Outside cities, this many outlets must agree on a name that the directory lacks.
	minAddressNameCount = 2
	// districtRadiusKm is how far a town can be from the centre of the district that is named after it.
	districtRadiusKm = 100
	// A town with this many outlets is probably a district too.
	minDistrictOutletCount = 20
	// A few outlets give a neighbourhood as their city, which does not make it a town.
	maxNeighbourhoodOutletCount = 40
)

// selectNeighbourhoods weighs the candidates, and keeps the best one of each name and area.
func selectNeighbourhoods(density densityGrid, towns townIndex, candidateLists ...[]candidate) []*Neighbourhood {
	candidates := slices.DeleteFunc(slices.Concat(candidateLists...), func(c candidate) bool {
		return c.rank == rankAddress && c.mentionCount+c.roadOutletCount < minAddressNameCount && density.getUrbanity(c.Position) < minCityUrbanity
	})
	for i, c := range candidates {
		candidates[i].prominence = c.getProminence(density.getUrbanity(c.Position))
		candidates[i].Weight = max(1, int(math.Round(candidates[i].prominence)))
	}
	slices.SortFunc(candidates, func(a, b candidate) int {
		// An address name that many outlets use is worth more than a branch office that one does.
		return cmp.Or(cmp.Compare(min(a.rank, rankBranchOffice), min(b.rank, rankBranchOffice)), cmp.Compare(b.prominence, a.prominence),
			cmp.Compare(a.rank, b.rank), compareNeighbourhoods(&a.Neighbourhood, &b.Neighbourhood))
	})

	townsByKey := groupBy(towns.list(), func(town *Town) string { return station.FoldKey(town.Name) })
	selectedByKey := map[string][]*Neighbourhood{}
	var selected []*Neighbourhood
	for _, c := range candidates {
		key := station.FoldKey(c.Name)
		isInCity := c.rank != rankDistrict && density.getUrbanity(c.Position) >= minCityUrbanity
		isRepeated := slices.ContainsFunc(townsByKey[key], func(town *Town) bool {
			return c.repeats(town.Position, town.OutletCount) && (!isInCity || town.OutletCount > maxNeighbourhoodOutletCount)
		}) || slices.ContainsFunc(selectedByKey[key], func(other *Neighbourhood) bool { return c.repeats(other.Position, 0) })
		if !isRepeated && len(selected) < maxNeighbourhoodCount {
			selected, selectedByKey[key] = append(selected, &c.Neighbourhood), append(selectedByKey[key], &c.Neighbourhood)
		}
	}
	slices.SortFunc(selected, compareNeighbourhoods)
	return selected
}

// getProminence grows with the size of the surrounding city, and with the outlets that name c or a road that leads there.
func (c candidate) getProminence(urbanity float64) float64 {
	prominence := math.Pow(1+urbanity, 0.7) * math.Sqrt(float64(1+c.mentionCount+2*c.roadOutletCount))
	switch {
	case c.rank == rankDistrict:
		return float64(c.mentionCount)
	case c.rank == rankHeadOffice:
		return 3 * prominence
	case c.rank == rankSubOffice:
		return prominence
	case c.rank == rankAddress && isRoadName(c.Name):
		// A rider who types a town's name does not mean the road that leads there.
		return prominence / 4
	default:
		return prominence / 2
	}
}

// repeats reports whether c stands for the place of its name that lies at position.
// Addresses all over a district end with the district's name, which is that of a town with many outlets.
func (c candidate) repeats(position station.Position, outletCount int) bool {
	radiusKm := float64(namesakeRadiusKm)
	if c.rank == rankDistrict || c.rank == rankAddress && outletCount >= minDistrictOutletCount {
		radiusKm = districtRadiusKm
	}
	return c.Position.DistanceKm(position) <= radiusKm
}

func compareNeighbourhoods(a, b *Neighbourhood) int {
	return cmp.Or(cmp.Compare(a.Pincode.Code, b.Pincode.Code), cmp.Compare(a.Name, b.Name),
		cmp.Compare(a.Position.Lat, b.Position.Lat), cmp.Compare(a.Position.Lng, b.Position.Lng))
}
