package bpcl

import (
	"fmt"

	"sahifuel/server/internal/collection"
)

// The grid covers India's bounding box with cells of at most 100 km a side.
const (
	gridSouth       = 6.0
	gridWest        = 68.0
	gridRowCount    = 36
	gridColumnCount = 33
	rootCellDegrees = 0.9
	// rootRadiusMetres exceeds half of a root cell's diagonal, which is at most 70.9 km.
	rootRadiusMetres = 75_000

	// maxDepth is a cell of 780 m a side.
	maxDepth = 7
	// refreshDepth has a radius of 4.7 km, about the largest move that ingest accepts.
	refreshDepth = 4
)

// cell is a square of the grid, given by its centre. Its side halves with each level of depth.
type cell struct {
	lat, lng float64
	depth    int
}

func listRootCells() []cell {
	cells := make([]cell, 0, gridRowCount*gridColumnCount)
	for row := range gridRowCount {
		for column := range gridColumnCount {
			cells = append(cells, cell{
				lat: gridSouth + (float64(row)+0.5)*rootCellDegrees,
				lng: gridWest + (float64(column)+0.5)*rootCellDegrees,
			})
		}
	}
	return cells
}

func (c cell) getRadiusMetres() int {
	return rootRadiusMetres >> c.depth
}

func (c cell) splitIntoQuadrants() []cell {
	offset := rootCellDegrees / float64(int(4)<<c.depth)
	return []cell{
		{c.lat - offset, c.lng - offset, c.depth + 1},
		{c.lat - offset, c.lng + offset, c.depth + 1},
		{c.lat + offset, c.lng - offset, c.depth + 1},
		{c.lat + offset, c.lng + offset, c.depth + 1},
	}
}

func (c cell) createTask() collection.Task {
	return collection.Task{Kind: collection.TaskArea, Target: fmt.Sprintf("%.6f,%.6f,%d", c.lat, c.lng, c.depth)}
}

func createTasks(cells []cell) []collection.Task {
	tasks := make([]collection.Task, len(cells))
	for index, c := range cells {
		tasks[index] = c.createTask()
	}
	return tasks
}

func parseCell(target string) (cell, error) {
	var c cell
	if _, err := fmt.Sscanf(target, "%f,%f,%d", &c.lat, &c.lng, &c.depth); err != nil {
		return cell{}, fmt.Errorf("parse cell %q: %w", target, err)
	}
	return c, nil
}
