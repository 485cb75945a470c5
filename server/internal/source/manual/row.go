package manual

import (
	"fmt"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"sahifuel/server/internal/normalize"
	"sahifuel/server/internal/source"
	"sahifuel/server/internal/station"
)

const (
	// Two decimals can be a kilometre from the pump.
	minCoordinateDecimals = 3
	maxCellLength         = 400
	productNames          = "XP100, Power 100, Speed 100, E85, E100, Petrol, Premium petrol, XP95, Power 95, Speed or Speed 97"
)

// An earlier date is a mistyped year.
var earliestDay = station.DayOf(time.Date(2020, time.January, 1, 0, 0, 0, 0, time.UTC))

// row collects the errors of its cells while they are parsed.
type row struct {
	number int
	cells  map[Column]string
	errors []CellError
}

func newRow(number int, columns []Column, cells []string) *row {
	r := &row{number: number, cells: make(map[Column]string, len(allColumns))}
	for index, cell := range cells {
		if index >= len(columns) || columns[index] == "" {
			if cell != "" && len(r.errors) < MaxErrorCount {
				r.reject(getColumnLetters(index), "%.40q has no heading: move it, or put quotes around a cell that contains the separator", cell)
			}
			continue
		}
		switch column := columns[index]; {
		case column == ColumnNotes:
		case utf8.RuneCountInString(cell) > maxCellLength:
			r.reject(column, "%.40q… exceeds %d characters: shorten it", cell, maxCellLength)
		case strings.ContainsRune(cell, utf8.RuneError):
			r.reject(column, `the text is not UTF-8: save the file as "CSV UTF-8"`)
		case spreadsheetErrorPattern.MatchString(cell):
			r.reject(column, "%q is a spreadsheet error: format the column as Text and type the value again", cell)
		case scientificPattern.MatchString(cell):
			r.reject(column, "%q has lost digits in the spreadsheet: format the column as Text and type the value again", cell)
		default:
			r.cells[column] = cell
		}
	}
	return r
}

// reject records the first error of each column.
func (r *row) reject(column Column, format string, arguments ...any) {
	if !slices.ContainsFunc(r.errors, func(e CellError) bool { return e.Column == column }) {
		r.errors = append(r.errors, CellError{r.number, column, fmt.Sprintf(format, arguments...)})
	}
}

// rejectValue records that the cell is empty or is not what expected describes.
func (r *row) rejectValue(column Column, expected string) {
	if r.cells[column] == "" {
		r.reject(column, "is empty: enter %s", expected)
	} else {
		r.reject(column, "%.40q is not valid: enter %s", r.cells[column], expected)
	}
}

func (r *row) parseListing(today station.Day) Listing {
	listing := Listing{RowNumber: r.number, StationID: r.cells[ColumnStationID], Product: r.parseProduct(today)}
	isNewStation := listing.StationID == ""
	if isNewStation && r.cells[ColumnName]+r.cells[ColumnLatitude]+r.cells[ColumnLongitude] == "" {
		r.rejectValue(ColumnStationID, "a stored station's ID, or the brand, name, latitude and longitude of a new station")
		return listing
	}
	if isNewStation || r.cells[ColumnBrand] != "" {
		if listing.Brand = station.FindBrand(r.cells[ColumnBrand]); listing.Brand == "" {
			r.rejectValue(ColumnBrand, "IndianOil, HP, Bharat Petroleum, Jio-bp, Nayara or Shell")
		}
	}
	if isNewStation || r.cells[ColumnLatitude]+r.cells[ColumnLongitude] != "" {
		listing.Details.Position = r.parsePosition()
	}
	if isNewStation {
		listing.Details = r.parseDetails(listing.Brand, listing.Details.Position)
	}
	return listing
}

func (r *row) parseProduct(today station.Day) station.Product {
	fuel, _ := station.LookUpFuel(r.cells[ColumnProduct])
	if !fuel.IsPublished() {
		r.rejectValue(ColumnProduct, productNames)
	}
	product := station.Product{Name: fuel.Name, Grade: fuel.Grade, SourceKind: station.SourceManual, SourceName: r.cells[ColumnSource]}
	if length := utf8.RuneCountInString(product.SourceName); length == 0 || length > station.MaxSourceNameLength {
		r.rejectValue(ColumnSource, fmt.Sprintf("the source that riders will see, in at most %d characters", station.MaxSourceNameLength))
	}

	day, ok := parseDate(r.cells[ColumnVerifiedOn])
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

func (r *row) parsePosition() station.Position {
	latitude, longitude := r.cells[ColumnLatitude], r.cells[ColumnLongitude]
	position := station.Position{Lat: normalize.ParseDegrees(latitude), Lng: normalize.ParseDegrees(longitude)}
	switch {
	case position.Lat == 0:
		r.rejectValue(ColumnLatitude, "decimal degrees, such as 12.9736")
	case position.Lng == 0:
		r.rejectValue(ColumnLongitude, "decimal degrees, such as 77.6046")
	case !position.IsInIndia():
		r.reject(ColumnLatitude, "%.20s, %.20s is outside India: check both values, and that latitude and longitude are not swapped", latitude, longitude)
	case max(countDecimals(latitude), countDecimals(longitude)) < minCoordinateDecimals:
		r.reject(ColumnLatitude, "%s, %s is rounded too far to find a pump: show four or more decimals before saving", latitude, longitude)
	}
	return position
}

// parseDetails rejects the values that normalize.CleanDetails would drop silently.
func (r *row) parseDetails(brand station.Brand, position station.Position) station.Details {
	pincode := strings.ReplaceAll(numberFormatPattern.ReplaceAllString(r.cells[ColumnPincode], ""), " ", "")
	details := normalize.CleanDetails(brand, source.Details{
		Name:    r.cells[ColumnName],
		Address: r.cells[ColumnAddress],
		City:    r.cells[ColumnCity],
		State:   r.cells[ColumnState],
		Pincode: pincode,
		Phone:   numberFormatPattern.ReplaceAllString(r.cells[ColumnPhone], ""),
		Lat:     position.Lat,
		Lng:     position.Lng,
	})
	if r.cells[ColumnName] == "" {
		r.rejectValue(ColumnName, "the new station's name")
	}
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
