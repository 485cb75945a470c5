package table_test

import (
	"archive/zip"
	"bytes"
	"errors"
	"io"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"

	"sahifuel/server/internal/table"
)

func isHeader(cells []string) bool { return slices.Contains(cells, "name") }

func readRows(t *testing.T, content []byte) []table.Row {
	opened, err := table.Open(content, isHeader)
	require.NoError(t, err)
	var rows []table.Row
	for {
		row, err := opened.ReadRow()
		if errors.Is(err, io.EOF) {
			return rows
		}
		require.NoError(t, err)
		rows = append(rows, row)
	}
}

// newWorkbook returns a workbook whose first sheet has a header in row 2 and cells in row 4.
func newWorkbook(t *testing.T, cells ...any) *excelize.File {
	workbook := excelize.NewFile()
	require.NoError(t, workbook.SetCellValue("Sheet1", "A1", "Title"))
	require.NoError(t, workbook.SetCellValue("Sheet1", "A2", "name"))
	require.NoError(t, workbook.SetSheetRow("Sheet1", "A4", &cells))
	return workbook
}

func addSheet(t *testing.T, workbook *excelize.File, sheet, firstCell string) {
	_, err := workbook.NewSheet(sheet)
	require.NoError(t, err)
	require.NoError(t, workbook.SetCellValue(sheet, "A1", firstCell))
}

func saveWorkbook(t *testing.T, workbook *excelize.File) []byte {
	buffer, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return buffer.Bytes()
}

func TestEveryEncodingGivesTheSameText(t *testing.T) {
	encoders := map[string]func(string) (string, error){
		"UTF-8":        unicode.UTF8.NewEncoder().String,
		"UTF-8, BOM":   unicode.UTF8BOM.NewEncoder().String,
		"UTF-16":       unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String,
		"Windows-1252": charmap.Windows1252.NewEncoder().String,
	}
	for name, encode := range encoders {
		for _, cell := range []string{"Sharma’s Fuels", "77.6086°", "Café"} {
			for _, asciiRowCount := range []int{0, 500} {
				content, err := encode("name\n" + strings.Repeat("plain\n", asciiRowCount) + cell)
				require.NoError(t, err)

				assert.Equal(t, []string{cell}, readRows(t, []byte(content))[asciiRowCount].Cells, name)
			}
		}
	}
}

func TestWorkbookKeepsTextAndRowNumbers(t *testing.T) {
	content := saveWorkbook(t, newWorkbook(t, "शर्मा फ्यूल्स", "₹84.10"))

	assert.Equal(t, []table.Row{{Number: 4, Cells: []string{"शर्मा फ्यूल्स", "₹84.10"}}}, readRows(t, content))
}

func TestWorkbookNumberIsNotRoundedByItsFormat(t *testing.T) {
	workbook := newWorkbook(t, 12.9691)
	twoDecimals, err := workbook.NewStyle(&excelize.Style{NumFmt: 2})
	require.NoError(t, err)
	require.NoError(t, workbook.SetCellStyle("Sheet1", "A4", "A4", twoDecimals))

	assert.Equal(t, []string{"12.9691"}, readRows(t, saveWorkbook(t, workbook))[0].Cells)
}

func TestWorkbookNumberLosesItsExponentButTextDoesNot(t *testing.T) {
	workbook := newWorkbook(t, nil, "9.19E+11")
	require.NoError(t, workbook.SetCellDefault("Sheet1", "A4", "8.41E+01"))

	assert.Equal(t, []string{"84.1", "9.19E+11"}, readRows(t, saveWorkbook(t, workbook))[0].Cells)
}

func TestWorkbookDateIsReadInEitherEpoch(t *testing.T) {
	for _, usesEpoch1904 := range []bool{false, true} {
		workbook := newWorkbook(t)
		require.NoError(t, workbook.SetWorkbookProps(&excelize.WorkbookPropsOptions{Date1904: &usesEpoch1904}))
		require.NoError(t, workbook.SetCellValue("Sheet1", "A4", time.Date(2026, time.November, 5, 21, 0, 0, 0, time.UTC)))
		opened, err := table.Open(saveWorkbook(t, workbook), isHeader)
		require.NoError(t, err)
		row, err := opened.ReadRow()
		require.NoError(t, err)

		date, _ := opened.ParseDateSerial(row.Cells[0])

		assert.Equal(t, "2026-11-05", date.Format(time.DateOnly))
	}
}

func TestSheetsThatAreHiddenOrLackAHeaderAreSkipped(t *testing.T) {
	workbook := newWorkbook(t, "Example")
	addSheet(t, workbook, "Notes", "Read me")
	addSheet(t, workbook, "Old", "name")
	require.NoError(t, workbook.SetSheetVisible("Old", false))

	assert.Len(t, readRows(t, saveWorkbook(t, workbook)), 1)
}

func TestUnreadableWorkbookNamesItsCause(t *testing.T) {
	twoTables := newWorkbook(t, "Example")
	addSheet(t, twoTables, "March", "name")
	var otherArchive bytes.Buffer
	writer := zip.NewWriter(&otherArchive)
	_, err := writer.Create("content.xml")
	require.NoError(t, errors.Join(err, writer.Close()))

	for expected, content := range map[string][]byte{
		`the sheets "Sheet1" and "March" both have a header`: saveWorkbook(t, twoTables),
		"not a readable .xlsx workbook":                      saveWorkbook(t, twoTables)[:100],
		"save it as .xlsx or as":                             otherArchive.Bytes(),
		"is an .xls workbook or has a password":              []byte("\xd0\xcf\x11\xe0\xa1\xb1"),
	} {
		_, err := table.Open(content, isHeader)

		assert.ErrorContains(t, err, expected)
	}
}
