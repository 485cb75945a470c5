package table

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
	"unicode/utf8"

	"golang.org/x/net/html/charset"
)

// maxRowBytes bounds the memory of csv.Reader, which is many times the size of a row of empty cells.
const maxRowBytes = 100_000

var (
	lineEndings   = strings.NewReplacer("\r\n", "\n", "\r", "\n")
	errRowTooLong = errors.New("exceeds 100 kB: shorten it, or close its quotation mark")
)

type csvReader struct {
	reader *csv.Reader
	// input feeds reader. Its limit is reset for each row.
	input *io.LimitedReader
	// rowNumber is that of the last row read.
	rowNumber int
	// cellLineBreakCount counts the line breaks inside the cells read so far, which do not start a row.
	cellLineBreakCount int
}

// openCSV takes the first separator that yields a header.
func openCSV(content []byte, isHeader func(cells []string) bool) (*Table, error) {
	text, err := decodeText(content)
	if err != nil {
		return nil, fmt.Errorf("decode the file: %w", err)
	}
	text = lineEndings.Replace(strings.TrimPrefix(text, "\ufeff"))
	for _, separator := range ",;\t|" {
		candidate := &Table{rows: newCSVReader(text, separator).readRow}
		if err := candidate.findHeader(isHeader); !errors.Is(err, ErrNoHeader) {
			return candidate, err
		}
	}
	return nil, ErrNoHeader
}

// decodeText reads UTF-8, UTF-16 with a byte order mark, and Windows-1252.
func decodeText(content []byte) (string, error) {
	// The library inspects only 1,024 bytes and ignores their last character, so it is
	// shown the text from its first character outside ASCII, with a line break after it.
	start := max(0, slices.IndexFunc(content, func(b byte) bool { return b >= utf8.RuneSelf }))
	encoding, _, _ := charset.DetermineEncoding(append(slices.Clip(content[start:]), '\n'), "text/csv")
	return encoding.NewDecoder().String(string(content))
}

func newCSVReader(text string, separator rune) *csvReader {
	input := &io.LimitedReader{R: strings.NewReader(text)}
	reader := csv.NewReader(input)
	reader.Comma, reader.FieldsPerRecord, reader.TrimLeadingSpace = separator, -1, separator != '\t'
	return &csvReader{reader: reader, input: input}
}

func (r *csvReader) readRow() (Row, error) {
	r.input.N = maxRowBytes
	cells, err := r.reader.Read()
	if r.input.N == 0 {
		return Row{}, fmt.Errorf("row %d %w", r.rowNumber+1, errRowTooLong)
	}
	if parseError, ok := errors.AsType[*csv.ParseError](err); ok {
		return Row{}, fmt.Errorf(`row %d, column %s: unmatched quotation mark: remove it, or enclose the cell in " and double each " inside it`,
			parseError.StartLine-r.cellLineBreakCount, FormatColumn(len(cells)))
	}
	if err != nil {
		return Row{}, err
	}
	lineNumber, _ := r.reader.FieldPos(0)
	r.rowNumber = lineNumber - r.cellLineBreakCount
	for _, cell := range cells {
		r.cellLineBreakCount += strings.Count(cell, "\n")
	}
	return Row{r.rowNumber, cells}, nil
}
