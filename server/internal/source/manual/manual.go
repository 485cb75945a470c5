// Package manual reads the CSV file or workbook in which maintainers list products that no locator has.
package manual

import (
	_ "embed"
	"errors"
	"fmt"
	"io"
	"time"

	"sahifuel/server/internal/station"
	"sahifuel/server/internal/table"
)

const maxFileBytes = 20_000_000

// MaxErrorCount is the number of invalid cells at which Read stops.
const MaxErrorCount = 100

// Template is a file with the header row only. Its byte order mark makes Excel save it as UTF-8.
//
//go:embed template.csv
var Template string

// Row is one valid row: a product at a stored station or at a new one.
type Row struct {
	Number int
	// StationID is empty when the row identifies its station by Brand and Details.Position.
	// Otherwise Brand and every field of Details are optional.
	StationID string
	Brand     station.Brand
	Details   station.Details
	Product   station.Product
}

// CellError describes an invalid cell and its fix.
type CellError struct {
	// RowNumber counts as a spreadsheet does, from 1 and with blank rows.
	RowNumber int
	Column    Column
	Message   string
}

func (e CellError) Error() string {
	return fmt.Sprintf("row %d, column %s: %s", e.RowNumber, e.Column, e.Message)
}

// File holds a file's valid rows, and an error for each invalid cell of the others.
type File struct {
	Rows   []Row
	Errors []CellError
	// IgnoredHeadings names the columns that are not the template's.
	IgnoredHeadings []string
	// AmbiguousDate is nil unless the file's dates could have been meant month first.
	AmbiguousDate *AmbiguousDate
}

// Read returns an error only when the file as a whole is unusable.
func Read(input io.Reader, now time.Time) (File, error) {
	content, err := io.ReadAll(io.LimitReader(input, maxFileBytes+1))
	if err != nil {
		return File{}, err
	}
	if len(content) > maxFileBytes {
		return File{}, errors.New("the file exceeds 20 MB: split it into smaller files")
	}
	source, err := table.Open(content, isHeader)
	if errors.Is(err, table.ErrNoHeader) {
		return File{}, fmt.Errorf(`%w: it needs the columns %q; start from "stationfeed import-csv --template"`, err, requiredColumns)
	}
	if err != nil {
		return File{}, err
	}
	return readRows(source, station.DayOf(now))
}

func readRows(source *table.Table, today station.Day) (File, error) {
	columns, ignoredHeadings, err := mapColumns(source.Header)
	if err != nil {
		return File{}, err
	}
	file := File{IgnoredHeadings: ignoredHeadings}
	var order dateOrder
	for len(file.Errors) < MaxErrorCount {
		cells, err := source.ReadRow()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return File{}, err
		}
		parser := newRowParser(source, cells, columns)
		if row := parser.parseRow(today); len(parser.errors) == 0 {
			file.Rows = append(file.Rows, row)
			order.addDate(AmbiguousDate{row.Number, parser.cells[ColumnVerifiedOn], station.DayOf(row.Product.VerifiedAt)})
		}
		file.Errors = append(file.Errors, parser.errors...)
	}
	if len(file.Rows) == 0 && len(file.Errors) == 0 {
		return File{}, errors.New("the file has no rows below its header")
	}
	file.AmbiguousDate = order.getAmbiguousDate()
	return file, nil
}
