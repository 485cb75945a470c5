package place

import (
	"cmp"
	"math"
	"slices"

	"sahifuel/server/internal/station"
)

const (
	// maxNeighbourhoodCount keeps GET /places within 450 KB with Brotli.
	maxNeighbourhoodCount = 42_000
	// cellsPerDegree gives cells of about 5 km.
	cellsPerDegree = 20
	// cityOutletCount outlets in a cell and the eight around it mark the inside of a large city.
	cityOutletCount = 60
	// districtRadiusKm is how far a town can be from the centre of the district that is named after it.
	districtRadiusKm = 100
)

// selectNeighbourhoods weighs the candidates, and keeps the best one of each name and area.
func selectNeighbourhoods(outlets []*station.Station, towns townIndex, candidateLists ...[]candidate) []*Neighbourhood {
	density := buildDensityGrid(outlets)
	candidates := slices.Concat(candidateLists...)
	for i := range candidates {
		c := &candidates[i]
		c.Weight = (1 + c.mentionCount) * (cityOutletCount + density.countAround(c.Position)) / cityOutletCount
	}
	slices.SortFunc(candidates, func(a, b candidate) int {
		// An address name that many outlets use is worth more than a branch office that one does.
		return cmp.Or(cmp.Compare(min(a.rank, rankBranchOffice), min(b.rank, rankBranchOffice)), cmp.Compare(b.Weight, a.Weight),
			cmp.Compare(a.rank, b.rank), compareNeighbourhoods(&a.Neighbourhood, &b.Neighbourhood))
	})

	townsByKey := groupBy(towns.list(), func(town *Town) string { return station.FoldKey(town.Name) })
	selectedByKey := map[string][]*Neighbourhood{}
	var selected []*Neighbourhood
	for _, c := range candidates {
		key := station.FoldKey(c.Name)
		isInCity := c.rank != rankDistrict && density.countAround(c.Position) >= cityOutletCount
		isRepeated := slices.ContainsFunc(townsByKey[key], func(town *Town) bool {
			// A few outlets give a neighbourhood as their city, which does not make it a town.
			return c.repeats(town.Position, town.OutletCount) && (!isInCity || town.OutletCount > c.Weight)
		}) || slices.ContainsFunc(selectedByKey[key], func(other *Neighbourhood) bool { return c.repeats(other.Position, 0) })
		if !isRepeated && len(selected) < maxNeighbourhoodCount {
			selected, selectedByKey[key] = append(selected, &c.Neighbourhood), append(selectedByKey[key], &c.Neighbourhood)
		}
	}
	slices.SortFunc(selected, compareNeighbourhoods)
	return selected
}

// repeats reports whether c stands for the place of its name that lies at position.
// Addresses all over a district end with the district's name, which is that of a town with many outlets.
func (c candidate) repeats(position station.Position, outletCount int) bool {
	radiusKm := float64(namesakeRadiusKm)
	if c.rank == rankDistrict || c.rank == rankAddress && outletCount > c.Weight {
		radiusKm = districtRadiusKm
	}
	return c.Position.DistanceKm(position) <= radiusKm
}

func compareNeighbourhoods(a, b *Neighbourhood) int {
	return cmp.Or(cmp.Compare(a.Pincode.Code, b.Pincode.Code), cmp.Compare(a.Name, b.Name),
		cmp.Compare(a.Position.Lat, b.Position.Lat), cmp.Compare(a.Position.Lng, b.Position.Lng))
}

// densityGrid counts the outlets in each cell.
type densityGrid map[[2]int]int

func buildDensityGrid(outlets []*station.Station) densityGrid {
	grid := densityGrid{}
	for _, outlet := range outlets {
		grid[getCell(outlet.Position)]++
	}
	return grid
}

// countAround counts the outlets in the cell of position and the eight around it.
func (grid densityGrid) countAround(position station.Position) (outletCount int) {
	cell := getCell(position)
	for row := cell[0] - 1; row <= cell[0]+1; row++ {
		for column := cell[1] - 1; column <= cell[1]+1; column++ {
			outletCount += grid[[2]int{row, column}]
		}
	}
	return outletCount
}

func getCell(position station.Position) [2]int {
	return [2]int{int(math.Floor(position.Lat * cellsPerDegree)), int(math.Floor(position.Lng * cellsPerDegree))}
}
