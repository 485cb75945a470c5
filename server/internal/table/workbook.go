package table

import (
	"bytes"
	"cmp"
	"errors"
	"fmt"
	"io"
	"math"
	"regexp"
	"strconv"
	"strings"
	"time"

	"github.com/xuri/excelize/v2"
)

const maxUnpackedBytes = 200 << 20

// Five digits are the days from 1927 to 2173. A fraction is the time of day.
var dateSerialPattern = regexp.MustCompile(`^\d{5}(\.\d+)?$`)

// openWorkbook reads the one visible sheet that has a header.
func openWorkbook(content []byte, isHeader func(cells []string) bool) (*Table, error) {
	// With equal limits the library unpacks to memory, and leaves no temporary file to close.
	workbook, err := excelize.OpenReader(bytes.NewReader(content),
		excelize.Options{UnzipSizeLimit: maxUnpackedBytes, UnzipXMLSizeLimit: maxUnpackedBytes})
	if err != nil {
		return nil, fmt.Errorf(`the file is not a readable .xlsx workbook (%w): save it as .xlsx or as "CSV UTF-8"`, err)
	}
	properties, err := workbook.GetWorkbookProps()
	if err != nil {
		return nil, err
	}

	var found *Table
	var foundSheet string
	for _, sheet := range workbook.GetSheetList() {
		candidate, err := openSheet(workbook, sheet, isHeader)
		switch {
		case errors.Is(err, ErrNoHeader):
		case err != nil:
			return nil, fmt.Errorf("sheet %q: %w", sheet, err)
		case found != nil:
			return nil, fmt.Errorf("the sheets %q and %q both have a header: move the rows to one sheet, or hide the other", foundSheet, sheet)
		default:
			found, foundSheet = candidate, sheet
		}
	}
	if found == nil {
		return nil, ErrNoHeader
	}
	found.usesEpoch1904 = properties.Date1904 != nil && *properties.Date1904
	return found, nil
}

// openSheet returns ErrNoHeader for a hidden sheet too.
func openSheet(workbook *excelize.File, sheet string, isHeader func(cells []string) bool) (*Table, error) {
	if isVisible, err := workbook.GetSheetVisible(sheet); err != nil || !isVisible {
		return nil, errors.Join(err, ErrNoHeader)
	}
	rows, err := workbook.Rows(sheet)
	if err != nil {
		return nil, err
	}
	rowNumber := 0
	opened := &Table{rows: func() (Row, error) {
		if !rows.Next() {
			return Row{}, cmp.Or(rows.Error(), io.EOF)
		}
		rowNumber++
		cells, err := rows.Columns(excelize.Options{RawCellValue: true})
		for index, cell := range cells {
			cells[index] = formatStoredNumber(workbook, sheet, index, rowNumber, cell)
		}
		return Row{rowNumber, cells}, err
	}}
	return opened, opened.findHeader(isHeader)
}

// formatStoredNumber returns cell without an exponent if the workbook stores it as a number, which is exact in any notation.
func formatStoredNumber(workbook *excelize.File, sheet string, columnIndex, rowNumber int, cell string) string {
	number, err := strconv.ParseFloat(cell, 64)
	if err != nil || !strings.ContainsAny(cell, "Ee") {
		return cell
	}
	cellType, err := workbook.GetCellType(sheet, FormatColumn(columnIndex)+strconv.Itoa(rowNumber))
	if err != nil || cellType != excelize.CellTypeUnset && cellType != excelize.CellTypeNumber {
		return cell
	}
	return strconv.FormatFloat(number, 'f', -1, 64)
}

// ParseDateSerial reads the day number as which a spreadsheet stores a date. The result is in UTC.
func (t *Table) ParseDateSerial(cell string) (date time.Time, ok bool) {
	serial, err := strconv.ParseFloat(dateSerialPattern.FindString(cell), 64)
	if err != nil {
		return time.Time{}, false
	}
	date, err = excelize.ExcelDateToTime(math.Floor(serial), t.usesEpoch1904)
	return date, err == nil
}
