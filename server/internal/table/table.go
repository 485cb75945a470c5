// Package table reads the rows of a CSV file or an Excel workbook, as people and spreadsheets save them.
package table

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"regexp"
	"slices"
	"strings"
	"unicode"
)

const maxHeaderRowNumber = 30

var (
	// ErrNoHeader reports that no row at the top of the file satisfies the caller's isHeader.
	ErrNoHeader = fmt.Errorf("no header in the first %d rows", maxHeaderRowNumber)

	zipSignature = []byte("PK\x03\x04")
	// Excel uses this container for .xls, and for any workbook with a password.
	compoundFileSignature = []byte("\xd0\xcf\x11\xe0")

	// A spreadsheet keeps digits as text when they are written as ="0123" or '0123.
	textFormulaPattern = regexp.MustCompile(`^="(.*)"$|^'([+\d].*)$`)
	emptyValuePattern  = regexp.MustCompile(`(?i)^(-+|–|—|n/?a|n\.a\.|null|nil|none)$`)
)

// Row is one row of a table.
type Row struct {
	// Number counts as a spreadsheet does, from 1 and with blank rows.
	Number int
	// Cells are trimmed, and empty where they hold a placeholder such as "-" or "NA".
	// A workbook's numbers and dates are its stored numbers, whatever their display format.
	Cells []string
}

// Table yields the rows below a header.
type Table struct {
	Header Row
	rows   rowReader
	// usesEpoch1904 is set for a workbook that counts its dates from 1904.
	usesEpoch1904 bool
}

// rowReader returns io.EOF after its last row.
type rowReader func() (Row, error)

// Open finds the header, the first row for which isHeader is true, and returns a table positioned below it.
func Open(content []byte, isHeader func(cells []string) bool) (*Table, error) {
	switch {
	case bytes.HasPrefix(content, zipSignature):
		return openWorkbook(content, isHeader)
	case bytes.HasPrefix(content, compoundFileSignature):
		return nil, errors.New("the file is an .xls workbook or has a password: save it as .xlsx, without a password")
	default:
		return openCSV(content, isHeader)
	}
}

// ReadRow returns the next row, or io.EOF. It skips blank rows, and the repeats of the header in joined files.
func (t *Table) ReadRow() (Row, error) {
	for {
		row, err := t.readCleanRow()
		isBlank := !slices.ContainsFunc(row.Cells, func(cell string) bool { return cell != "" })
		if err != nil || !isBlank && !slices.Equal(row.Cells, t.Header.Cells) {
			return row, err
		}
	}
}

// FormatColumn returns a spreadsheet's name for the column at index: A, B, … Z, AA.
func FormatColumn(index int) string {
	const letters = "ABCDEFGHIJKLMNOPQRSTUVWXYZ"
	last := string(letters[index%len(letters)])
	if index < len(letters) {
		return last
	}
	return FormatColumn(index/len(letters)-1) + last
}

// findHeader returns ErrNoHeader, or the error of a row that is too long to read.
func (t *Table) findHeader(isHeader func(cells []string) bool) error {
	for range maxHeaderRowNumber {
		// A title row need not be valid CSV.
		row, err := t.readCleanRow()
		switch {
		case errors.Is(err, io.EOF):
			return ErrNoHeader
		case errors.Is(err, errRowTooLong):
			return err
		case isHeader(row.Cells):
			t.Header = row
			return nil
		}
	}
	return ErrNoHeader
}

func (t *Table) readCleanRow() (Row, error) {
	row, err := t.rows()
	for index, cell := range row.Cells {
		row.Cells[index] = cleanCell(cell)
	}
	return row, err
}

// cleanCell collapses white space, and removes invisible characters and a spreadsheet's text markers.
func cleanCell(cell string) string {
	visible := strings.Map(func(r rune) rune {
		if unicode.IsSpace(r) || unicode.IsGraphic(r) {
			return r
		}
		return -1
	}, cell)
	cell = textFormulaPattern.ReplaceAllString(strings.Join(strings.Fields(visible), " "), "$1$2")
	return emptyValuePattern.ReplaceAllString(cell, "")
}
