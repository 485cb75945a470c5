package manual

import (
	"cmp"
	"fmt"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"sahifuel/server/internal/normalize"
	"sahifuel/server/internal/source"
	"sahifuel/server/internal/station"
	"sahifuel/server/internal/table"
)

const (
	productNames = "XP100, Power 100, Speed 100, E85, E100, Petrol, Premium petrol, XP95, Power 95, Speed or Speed 97"
)

// An earlier date is a mistyped year.
var earliestDay = station.DayOf(time.Date(2020, time.January, 1, 0, 0, 0, 0, time.UTC))

// rowParser collects the errors of a row's cells while it parses them.
type rowParser struct {
	table  *table.Table
	number int
	cells  map[Column]string
	errors []CellError
}

func newRowParser(input *table.Table, row table.Row, columns []Column) *rowParser {
	r := &rowParser{table: input, number: row.Number, cells: make(map[Column]string, len(columns))}
	for index, cell := range row.Cells {
		switch {
		case cell == "" || len(r.errors) >= MaxErrorCount:
		case index >= len(columns) || columns[index] == "":
			r.reject(Column(table.FormatColumn(index)), "%.40q has no heading: move it, or put quotes around a cell that contains the separator", cell)
		case columns[index] != ColumnNotes:
			r.addCell(columns[index], expandExponent(columns[index], cell))
		}
	}
	return r
}

func (r *rowParser) addCell(column Column, cell string) {
	if utf8.RuneCountInString(cell) > maxCellLength {
		r.reject(column, "%.40q… exceeds %d characters: shorten it", cell, maxCellLength)
	} else if damage := describeDamage(cell); damage != "" {
		r.reject(column, "%.40q %s", cell, damage)
	}
	r.cells[column] = cell
}

// reject records the first error of each column.
func (r *rowParser) reject(column Column, format string, arguments ...any) {
	if !slices.ContainsFunc(r.errors, func(e CellError) bool { return e.Column == column }) {
		r.errors = append(r.errors, CellError{r.number, column, fmt.Sprintf(format, arguments...)})
	}
}

// rejectValue records that the cell is empty or is not what expected describes.
func (r *rowParser) rejectValue(column Column, expected string) {
	if r.cells[column] == "" {
		r.reject(column, "is empty: enter %s", expected)
	} else {
		r.reject(column, "%.40q is not valid: enter %s", r.cells[column], expected)
	}
}

func (r *rowParser) parseRow(today station.Day) Row {
	row := Row{Number: r.number, StationID: r.cells[ColumnStationID], Product: r.parseProduct(today)}
	hasPosition := r.cells[ColumnLatitude]+r.cells[ColumnLongitude]+r.cells[ColumnPosition] != ""
	isNewStation := row.StationID == ""
	if isNewStation && r.cells[ColumnName] == "" {
		if !hasPosition {
			r.rejectValue(ColumnStationID, "a stored station's ID, or the brand, name, latitude and longitude of a new station")
			return row
		}
		r.rejectValue(ColumnName, "the new station's name")
	}
	if isNewStation || r.cells[ColumnBrand] != "" {
		if row.Brand = parseBrand(r.cells[ColumnBrand]); row.Brand == "" {
			r.rejectValue(ColumnBrand, "IndianOil, HP, Bharat Petroleum, Jio-bp, Nayara or Shell")
		}
	}
	row.Details = r.parseDetails()
	if isNewStation || hasPosition {
		row.Details.Position = r.parsePosition()
	}
	return row
}

func (r *rowParser) parseProduct(today station.Day) station.Product {
	fuel, _ := station.LookUpFuel(r.cells[ColumnProduct])
	if !fuel.IsPublished() {
		r.rejectValue(ColumnProduct, productNames)
	}
	product := station.Product{Name: fuel.Name, Grade: fuel.Grade, SourceKind: station.SourceManual, SourceName: r.cells[ColumnSource]}
	if length := utf8.RuneCountInString(product.SourceName); length == 0 || length > station.MaxSourceNameLength {
		r.rejectValue(ColumnSource, fmt.Sprintf("the source that riders will see, in at most %d characters", station.MaxSourceNameLength))
	}

	day, ok := parseDate(r.cells[ColumnVerifiedOn])
	if date, isSerial := r.table.ParseDateSerial(r.cells[ColumnVerifiedOn]); isSerial {
		day, ok = station.DayOf(date), true
	}
	if !ok {
		r.rejectValue(ColumnVerifiedOn, "a date with the day first, such as 25/12/2026, 25-Dec-2026 or 2026-12-25")
	} else if day < earliestDay || day > today {
		r.reject(ColumnVerifiedOn, "%q is read as %s: enter a date from 2020 to today, with the day first", r.cells[ColumnVerifiedOn], day.FormatLong())
	}
	product.VerifiedAt = day.Start()

	if text := r.cells[ColumnPrice]; text != "" {
		product.Price, product.PriceUpdatedAt = normalize.ParsePrice(text), product.VerifiedAt
		if product.Price == 0 {
			r.rejectValue(ColumnPrice, fmt.Sprintf("rupees per litre from %d to %d, such as 91.12, or nothing", station.MinPriceRupees, station.MaxPriceRupees))
		}
	}
	return product
}

// parsePosition accepts a pasted "latitude, longitude" pair in any of the three columns.
func (r *rowParser) parsePosition() station.Position {
	column, latitude, longitude := ColumnLatitude, r.cells[ColumnLatitude], r.cells[ColumnLongitude]
	if latitude == "" && longitude == "" && r.cells[ColumnPosition] != "" {
		column = ColumnPosition
	}
	pair := cmp.Or(latitude, longitude, r.cells[ColumnPosition])
	if first, second, isPair := normalize.SplitPosition(pair); isPair && (latitude == "" || longitude == "" || latitude == longitude) {
		latitude, longitude = first, second
	}
	position, err := normalize.ParseCoordinates(latitude, longitude)
	switch {
	case normalize.ParseDegrees(latitude) == 0:
		r.rejectValue(column, `decimal degrees, such as 12.9736, or the pair "12.9736, 77.6046"`)
	case normalize.ParseDegrees(longitude) == 0:
		r.rejectValue(ColumnLongitude, "decimal degrees, such as 77.6046")
	case err != nil:
		r.reject(column, "%v", err)
	}
	return position
}

// parseDetails rejects the values that normalize.CleanTypedDetails would drop silently. It sets no position.
func (r *rowParser) parseDetails() station.Details {
	pincode := strings.ReplaceAll(numberFormatPattern.ReplaceAllString(r.cells[ColumnPincode], ""), " ", "")
	details := normalize.CleanTypedDetails(source.Details{
		Name:    r.cells[ColumnName],
		Address: r.cells[ColumnAddress],
		City:    r.cells[ColumnCity],
		State:   r.cells[ColumnState],
		Pincode: pincode,
		Phone:   numberFormatPattern.ReplaceAllString(r.cells[ColumnPhone], ""),
	})
	if r.cells[ColumnState] != "" && details.State == "" {
		r.rejectValue(ColumnState, "the full name of a state or union territory")
	}
	if pincode != "" && details.Pincode != pincode {
		r.rejectValue(ColumnPincode, "six digits, or nothing")
	}
	if r.cells[ColumnPhone] != "" && details.Phone == "" {
		r.rejectValue(ColumnPhone, "one mobile number or one landline number with its area code, or nothing")
	}
	return details
}
