package manual

import (
	"slices"

	"sahifuel/server/internal/station"
)

// Column is a column's name in the template.
type Column string

// The columns.
const (
	ColumnStationID  Column = "station_id"
	ColumnProduct    Column = "product"
	ColumnPrice      Column = "price"
	ColumnSource     Column = "source"
	ColumnVerifiedOn Column = "verified_on"
	ColumnBrand      Column = "brand"
	ColumnName       Column = "name"
	ColumnLatitude   Column = "latitude"
	ColumnLongitude  Column = "longitude"
	ColumnAddress    Column = "address"
	ColumnCity       Column = "city"
	ColumnState      Column = "state"
	ColumnPincode    Column = "pincode"
	ColumnPhone      Column = "phone"
	// ColumnNotes is for the file's author and is not imported. An unknown column counts as one.
	ColumnNotes Column = "notes"
)

var (
	requiredColumns = []Column{ColumnProduct, ColumnSource, ColumnVerifiedOn}
	allColumns      = []Column{
		ColumnStationID, ColumnProduct, ColumnPrice, ColumnSource, ColumnVerifiedOn, ColumnBrand, ColumnName,
		ColumnLatitude, ColumnLongitude, ColumnAddress, ColumnCity, ColumnState, ColumnPincode, ColumnPhone, ColumnNotes,
	}
)

// findColumn matches heading ignoring case, spaces and punctuation. The result is empty for an unknown heading.
func findColumn(heading string) Column {
	key := station.FoldKey(heading)
	index := slices.IndexFunc(allColumns, func(column Column) bool { return station.FoldKey(string(column)) == key })
	if index < 0 {
		return ""
	}
	return allColumns[index]
}

// getColumnLetters returns a spreadsheet's name for the column at index: A, B, … Z, AA.
func getColumnLetters(index int) Column {
	const letters = "ABCDEFGHIJKLMNOPQRSTUVWXYZ"
	last := Column(letters[index%len(letters)])
	if index < len(letters) {
		return last
	}
	return getColumnLetters(index/len(letters)-1) + last
}
