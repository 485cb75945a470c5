// Package postoffice reads India Post's All India Pincode Directory, in its 2015 and current editions.
package postoffice

import (
	"cmp"
	"errors"
	"fmt"
	"io"
	"slices"

	"sahifuel/server/internal/gunzip"
	"sahifuel/server/internal/place"
	"sahifuel/server/internal/table"
)

const (
	// MaxFileMegabytes limits a file after decompression. The current edition has about 25.
	MaxFileMegabytes = 64
	// rowsPerInvalidRow lets the published files pass, which have a few faulty rows.
	rowsPerInvalidRow = 1000
)

// Directory is the usable content of a file.
type Directory struct {
	// Offices is sorted, and holds no office twice.
	Offices []place.PostOffice
	// SkippedRows says why each invalid row was left out.
	SkippedRows []error
}

// Read fails when the file is not a directory, is cut short, or has more than a few invalid rows.
func Read(input io.Reader) (Directory, error) {
	content, err := readContent(input)
	if err != nil {
		return Directory{}, err
	}
	rows, err := table.Open(content, isHeader)
	if errors.Is(err, table.ErrNoHeader) {
		return Directory{}, fmt.Errorf("%w: expected India Post's directory, with the columns officename, pincode and officetype", err)
	}
	if err != nil {
		return Directory{}, err
	}
	directory, err := readOffices(rows)
	if err != nil {
		return Directory{}, err
	}
	slices.SortFunc(directory.Offices, compareOffices)
	directory.Offices = slices.Compact(directory.Offices)
	return directory, nil
}

func readContent(input io.Reader) (content []byte, err error) {
	if input, err = gunzip.NewReader(input); err != nil {
		return nil, err
	}
	content, err = io.ReadAll(io.LimitReader(input, MaxFileMegabytes*1e6+1))
	if errors.Is(err, io.ErrUnexpectedEOF) {
		return nil, errors.New("the gzip file is cut short: download it again")
	}
	if len(content) > MaxFileMegabytes*1e6 {
		return nil, fmt.Errorf("the file exceeds %d MB", MaxFileMegabytes)
	}
	return content, err
}

func readOffices(rows *table.Table) (Directory, error) {
	var directory Directory
	var lastRowErr error
	columns := findColumns(rows.Header.Cells)
	for {
		row, err := rows.ReadRow()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return Directory{}, err
		}
		office, err := columns.parseOffice(row.Cells)
		if lastRowErr = err; err != nil {
			lastRowErr = fmt.Errorf("row %d: %w", row.Number, err)
			directory.SkippedRows = append(directory.SkippedRows, lastRowErr)
		} else if office.Pincode < firstArmyPincode {
			directory.Offices = append(directory.Offices, office)
		}
	}
	switch skippedCount := len(directory.SkippedRows); {
	case skippedCount > len(directory.Offices)/rowsPerInvalidRow:
		return Directory{}, fmt.Errorf("%w (invalid rows: %d, valid rows: %d)", directory.SkippedRows[0], skippedCount, len(directory.Offices))
	case lastRowErr != nil:
		return Directory{}, fmt.Errorf("%w; it is the last row, so the file may be cut short", lastRowErr)
	case len(directory.Offices) == 0:
		return Directory{}, errors.New("the file has no post office below its header")
	}
	return directory, nil
}

func compareOffices(a, b place.PostOffice) int {
	return cmp.Or(cmp.Compare(a.Pincode, b.Pincode), cmp.Compare(a.Name, b.Name), cmp.Compare(a.Type, b.Type),
		cmp.Compare(a.District, b.District), cmp.Compare(a.Position.Lat, b.Position.Lat), cmp.Compare(a.Position.Lng, b.Position.Lng))
}
