package place

import (
	"math"

	"sahifuel/server/internal/station"
)

const (
	// cellsPerDegree gives cells of about 5 km.
	cellsPerDegree = 20
	// The squares around a cell are about 16 and 50 km wide.
	localCellRadius    = 1
	regionalCellRadius = 4
	// ruralUrbanity scales the urbanity of settled countryside to about 1.
	ruralUrbanity = 550
)

// densityGrid counts the outlets in each cell.
type densityGrid struct {
	outletCounts map[[2]int]int
	urbanities   map[[2]int]float64
}

func buildDensityGrid(outlets []*station.Station) densityGrid {
	grid := densityGrid{map[[2]int]int{}, map[[2]int]float64{}}
	for _, outlet := range outlets {
		grid.outletCounts[getCell(outlet.Position)]++
	}
	return grid
}

// getUrbanity is about 1 in the countryside, 4 in a city of a million people and 10 or more in the largest cities.
func (grid densityGrid) getUrbanity(position station.Position) float64 {
	cell := getCell(position)
	if _, isKnown := grid.urbanities[cell]; !isKnown {
		grid.urbanities[cell] = math.Sqrt(grid.countAround(cell, localCellRadius)) * grid.countAround(cell, regionalCellRadius) / ruralUrbanity
	}
	return grid.urbanities[cell]
}

func (grid densityGrid) countAround(cell [2]int, cellRadius int) float64 {
	outletCount := 0
	for row := cell[0] - cellRadius; row <= cell[0]+cellRadius; row++ {
		for column := cell[1] - cellRadius; column <= cell[1]+cellRadius; column++ {
			outletCount += grid.outletCounts[[2]int{row, column}]
		}
	}
	return float64(outletCount)
}

func getCell(position station.Position) [2]int {
	return [2]int{int(math.Floor(position.Lat * cellsPerDegree)), int(math.Floor(position.Lng * cellsPerDegree))}
}
