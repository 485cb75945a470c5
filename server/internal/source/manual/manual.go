// Package manual reads the CSV file in which maintainers list products that no locator has.
package manual

import (
	_ "embed"
	"errors"
	"fmt"
	"io"
	"time"

	"sahifuel/server/internal/station"
)

const maxFileBytes = 20_000_000

// MaxErrorCount is the number of invalid cells at which Read stops.
const MaxErrorCount = 100

// Template is a file with the header row only. Its byte order mark makes Excel save it as UTF-8.
//
//go:embed template.csv
var Template string

// Listing is one valid row: a product at a stored station or at a new one.
type Listing struct {
	RowNumber int
	// StationID is empty when the row describes its station in Brand and Details.
	// Otherwise those two are optional, and serve only to detect a wrong ID.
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
	Listings []Listing
	Errors   []CellError
	// IgnoredHeadings names the columns that are not the template's.
	IgnoredHeadings []string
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
	rows, err := openTable(content)
	if err != nil {
		return File{}, err
	}
	file := File{IgnoredHeadings: rows.ignoredHeadings}
	for len(file.Errors) < MaxErrorCount {
		next, err := rows.readRow()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return File{}, err
		}
		if listing := next.parseListing(station.DayOf(now)); len(next.errors) == 0 {
			file.Listings = append(file.Listings, listing)
		}
		file.Errors = append(file.Errors, next.errors...)
	}
	if len(file.Listings) == 0 && len(file.Errors) == 0 {
		return File{}, errors.New("the file has no rows below its header")
	}
	return file, nil
}
