package manual

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

const (
	maxHeaderRowNumber = 30
	// minHeadingCount known headings tell the header from a title row.
	minHeadingCount = 2
	// maxRowBytes bounds the memory of csv.Reader, which is many times the size of a row of empty cells.
	maxRowBytes = 100_000
)

var (
	lineEndings   = strings.NewReplacer("\r\n", "\n", "\r", "\n")
	errRowTooLong = errors.New("exceeds 100 kB: shorten it, or close its quotation mark")
)

// table reads the rows of a file.
type table struct {
	reader *csv.Reader
	// input feeds reader. Its limit is reset for each row.
	input *io.LimitedReader
	// rowNumber is that of the last row read.
	rowNumber int
	// columns holds the column of each field. It is empty where the header cell is.
	columns         []Column
	ignoredHeadings []string
	// cellLineBreakCount counts the line breaks inside the cells read so far, which do not start a row.
	cellLineBreakCount int
}

// openTable finds the separator and the header, and returns a table positioned below it.
func openTable(content []byte) (*table, error) {
	decoded, _, err := transform.Bytes(unicode.BOMOverride(unicode.UTF8.NewDecoder()), content)
	if err != nil {
		return nil, fmt.Errorf("decode the file: %w", err)
	}
	text := lineEndings.Replace(string(decoded))
	for _, separator := range ",;\t" {
		candidate := newTable(text, separator)
		headings, err := candidate.findHeader()
		if err != nil {
			return nil, err
		}
		if headings != nil {
			return candidate, candidate.setColumns(headings)
		}
	}
	return nil, fmt.Errorf(`no header with the columns %q in the first %d rows: start from "stationfeed import-csv --template" and save as "CSV UTF-8"`,
		requiredColumns, maxHeaderRowNumber)
}

func newTable(text string, separator rune) *table {
	input := &io.LimitedReader{R: strings.NewReader(text)}
	reader := csv.NewReader(input)
	reader.Comma, reader.FieldsPerRecord, reader.TrimLeadingSpace = separator, -1, separator != '\t'
	return &table{reader: reader, input: input}
}

// findHeader returns nil when this separator yields no header.
func (t *table) findHeader() (headings []string, err error) {
	for range maxHeaderRowNumber {
		// A title row need not be valid CSV, and the end of the file gives no cells.
		cells, err := t.readCells()
		if errors.Is(err, errRowTooLong) {
			return nil, err
		}
		known := slices.DeleteFunc(slices.Clone(cells), func(cell string) bool { return findColumn(cell) == "" })
		if len(known) >= minHeadingCount {
			return cells, nil
		}
	}
	return nil, nil
}

func (t *table) setColumns(headings []string) error {
	for index, heading := range headings {
		column := findColumn(heading)
		if heading != "" && column == "" {
			column, t.ignoredHeadings = ColumnNotes, append(t.ignoredHeadings, heading)
		}
		if column != "" && column != ColumnNotes && slices.Contains(t.columns, column) {
			return CellError{t.rowNumber, getColumnLetters(index), fmt.Sprintf("heading %.40q appears twice: delete one of the columns", heading)}
		}
		t.columns = append(t.columns, column)
	}
	for _, column := range requiredColumns {
		if !slices.Contains(t.columns, column) {
			return CellError{t.rowNumber, column, "the header lacks this column: add it"}
		}
	}
	return nil
}

// readRow returns the next row that is not blank, or io.EOF.
func (t *table) readRow() (*row, error) {
	for {
		cells, err := t.readCells()
		if err != nil {
			return nil, err
		}
		if slices.ContainsFunc(cells, func(cell string) bool { return cell != "" }) {
			return newRow(t.rowNumber, t.columns, cells), nil
		}
	}
}

func (t *table) readCells() ([]string, error) {
	t.input.N = maxRowBytes
	cells, err := t.reader.Read()
	if t.input.N == 0 {
		return nil, fmt.Errorf("row %d %w", t.rowNumber+1, errRowTooLong)
	}
	if parseError, ok := errors.AsType[*csv.ParseError](err); ok {
		return nil, CellError{parseError.StartLine - t.cellLineBreakCount, getColumnLetters(len(cells)),
			`unmatched quotation mark: remove it, or enclose the cell in " and double each " inside it`}
	}
	if err != nil {
		return nil, err
	}
	lineNumber, _ := t.reader.FieldPos(0)
	t.rowNumber = lineNumber - t.cellLineBreakCount
	for index, cell := range cells {
		t.cellLineBreakCount += strings.Count(cell, "\n")
		cells[index] = cleanCell(cell)
	}
	return cells, nil
}
