package feed

import (
	"math"
	"slices"
	"strings"
)

// dictionary numbers a few distinct values in order of first use.
type dictionary[Value comparable] []Value

func (d *dictionary[Value]) getIndex(value Value) int {
	if index := slices.Index(*d, value); index >= 0 {
		return index
	}
	*d = append(*d, value)
	return len(*d) - 1
}

func buildColumn[Row, Value any](rows []Row, getValue func(Row) Value) []Value {
	column := make([]Value, len(rows))
	for i, row := range rows {
		column[i] = getValue(row)
	}
	return column
}

// buildTextColumn joins the values with line feeds, which normalised text never contains.
func buildTextColumn[Row any](rows []Row, getValue func(Row) string) string {
	return strings.Join(buildColumn(rows, getValue), "\n")
}

// buildDeltaColumn holds each value's difference from the previous row, after
// multiplying by scale and rounding. The first row is absolute.
func buildDeltaColumn[Row any](rows []Row, scale float64, getValue func(Row) float64) []int {
	previous := 0
	return buildColumn(rows, func(row Row) int {
		current := int(math.Round(getValue(row) * scale))
		delta := current - previous
		previous = current
		return delta
	})
}
