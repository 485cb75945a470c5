package manual_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
	"golang.org/x/text/encoding/unicode"

	"sahifuel/server/internal/source/manual"
	"sahifuel/server/internal/station"
)

const (
	header    = "product,price,source,verified_on,brand,name,latitude,longitude,state,pincode,phone\n"
	cleanRow  = "E100,91.12,Press release,2026-10-03,iocl,Example Fuels,13.0123,76.0456,Karnataka,573201,08172 234567\n"
	cleanFile = header + cleanRow
)

var now = time.Date(2026, time.December, 1, 0, 0, 0, 0, time.UTC)

func replaceText(pairs ...string) string {
	return strings.NewReplacer(pairs...).Replace(cleanFile)
}

// listErrors returns the error of the file, or those of its cells.
func listErrors(content string) []string {
	file, err := manual.Read(strings.NewReader(content), now)
	if err != nil {
		return []string{err.Error()}
	}
	var messages []string
	for _, cellError := range file.Errors {
		messages = append(messages, cellError.Error())
	}
	return messages
}

// createWorkbook returns cleanFile as a workbook with typed cells.
func createWorkbook(t *testing.T) string {
	workbook := excelize.NewFile()
	require.NoError(t, workbook.SetSheetRow("Sheet1", "A1", new(strings.Split(strings.TrimSpace(header), ","))))
	require.NoError(t, workbook.SetSheetRow("Sheet1", "A2", &[]any{
		"E100", 91.12, "Press release", time.Date(2026, time.October, 3, 0, 0, 0, 0, time.UTC),
		"iocl", "Example Fuels", 13.0123, 76.0456, "Karnataka", 573201, 918172234567,
	}))
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return content.String()
}

func TestSpreadsheetVariantsGiveTheSameRow(t *testing.T) {
	verifiedAt := time.Date(2026, time.October, 2, 18, 30, 0, 0, time.UTC)
	utf16File, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(replaceText(",", "\t"))
	require.NoError(t, err)
	for name, content := range map[string]string{
		"clean":                      cleanFile,
		"BOM and CRLF":               "\ufeff" + replaceText("\n", "\r\n"),
		"UTF-16 with tabs":           utf16File,
		"header spelling":            replaceText("verified_on", " Verified On ", "pincode", "PIN Code"),
		"title and blank rows":       "Pumps, \"October\" list\n,,,\n" + header + "\n , ,\n" + cleanRow + ",,,\n",
		"semicolons":                 "sep=;\n" + replaceText(",", ";", ".", ","),
		"empty last columns":         replaceText("\n", ",,\n"),
		"rupee sign":                 replaceText("91.12", "₹\u00a091.12"),
		"Rs and a suffix":            replaceText("91.12", "Rs. 91.12/-"),
		"day-first date":             replaceText("2026-10-03", "03/10/2026"),
		"short date":                 replaceText("2026-10-03", "3-10-26"),
		"month name":                 replaceText("2026-10-03", "03-Oct-26"),
		"date with a time":           replaceText("2026-10-03", "03.10.2026 00:00"),
		"long date":                  replaceText("2026-10-03", `"Saturday, 3 October 2026"`),
		"ordinal date":               replaceText("2026-10-03", "Sat 3rd of Oct 2026"),
		"instant in UTC":             replaceText("2026-10-03", "2026-10-02T18:30:00Z"),
		"date serial":                replaceText("2026-10-03", "46298"),
		"currency after the price":   replaceText("91.12", "91.12 Rs"),
		"short headings":             replaceText("latitude", "Lat", "longitude", "Long", "verified_on", "Date"),
		"headings with units":        replaceText("price", "Price (₹/litre)", "verified_on", "Verified on (DD/MM/YYYY)"),
		"pair in one column":         replaceText("latitude,longitude", `"Lat, Lng"`, "13.0123,76.0456", `"13.0123, 76.0456"`),
		"pair as the latitude":       replaceText("13.0123,76.0456", `"13.0123, 76.0456",`),
		"Windows-1252 degrees":       replaceText("13.0123,76.0456", "13.0123\xb0,76.0456\xb0"),
		"company's full name":        replaceText("iocl", "Indian Oil Corporation Ltd."),
		"repeated header":            header + cleanFile,
		"workbook":                   createWorkbook(t),
		"exponents with every digit": replaceText("91.12", "9.112E+01", "13.0123", "1.30123E+01", "573201", "5.73201E+05"),
		"lost leading zero":          replaceText("08172 234567", "8172234567"),
		"lost plus sign":             replaceText("08172 234567", "918172234567"),
		"number formats":             replaceText("573201", `"5,73,201"`, "08172 234567", "8172234567.00"),
		"text markers":               replaceText("573201", `"=""573201"""`, "08172 234567", "'08172234567"),
		"brand and product name":     replaceText("iocl", "Indian Oil", "E100", "ethanol 100"),
	} {
		t.Run(name, func(t *testing.T) {
			file, err := manual.Read(strings.NewReader(content), now)

			require.NoError(t, err)
			require.Empty(t, file.Errors)
			require.Len(t, file.Rows, 1)
			assert.Equal(t, station.BrandIOCL, file.Rows[0].Brand)
			assert.Equal(t, station.Details{
				Name: "Example Fuels", Position: station.Position{Lat: 13.0123, Lng: 76.0456}, State: "Karnataka", Pincode: "573201", Phone: "+918172234567",
			}, file.Rows[0].Details)
			assert.Equal(t, station.Product{
				Name: "Ethanol 100", Grade: "E100", SourceKind: "manual", SourceName: "Press release", Price: 9112, PriceUpdatedAt: verifiedAt, VerifiedAt: verifiedAt,
			}, file.Rows[0].Product)
		})
	}
}

func TestInvalidFileGetsOneErrorWithRowColumnAndFix(t *testing.T) {
	for content, expected := range map[string]string{
		replaceText("08172 234567", "9.18172E+11"):        `row 2, column phone: "9.18172E+11" has lost digits in the spreadsheet: format the column as Text`,
		replaceText("08172 234567", "#NAME?"):             `row 2, column phone: "#NAME?" is a spreadsheet error`,
		replaceText("08172 234567", "234567"):             `row 2, column phone: "234567" is not valid: enter one mobile number`,
		replaceText("2026-10-03", "10/25/2026"):           `row 2, column verified_on: "10/25/2026" is not valid: enter a date with the day first`,
		replaceText("2026-10-03", "10/12/2026"):           `row 2, column verified_on: "10/12/2026" is read as 10 Dec 2026`,
		replaceText("91.12", "9.11E+01"):                  `row 2, column price: "9.11E+01" has lost digits`,
		replaceText("91.12", "9112"):                      `row 2, column price: "9112" is not valid: enter rupees per litre from 40 to 400`,
		replaceText("E100", "Diesel"):                     `row 2, column product: "Diesel" is not valid: enter XP100`,
		replaceText("Press release", ""):                  `row 2, column source: is empty`,
		replaceText("iocl", "Acme"):                       `row 2, column brand: "Acme" is not valid`,
		replaceText("Karnataka", "KA"):                    `row 2, column state: "KA" is not valid`,
		replaceText("573201", "57320"):                    `row 2, column pincode: "57320" is not valid`,
		replaceText("13.0123,76.0456", "76.0456,13.0123"): `row 2, column latitude: 76.0456, 13.0123 is outside India`,
		replaceText("13.0123,76.0456", "13.01,76.05"):     `row 2, column latitude: 13.01, 76.05 is rounded too far`,
		replaceText("13.0123", "13"):                      `row 2, column latitude: 13, 76.0456 is rounded too far`,
		replaceText("Press release", "??? ????"):          `row 2, column source: "??? ????" is Hindi or other text that the spreadsheet lost on saving: type it again, and save the file as .xlsx or "CSV UTF-8"`,
		replaceText("Example", "à¤¨à¥€à¤®"):               `was read in the wrong encoding`,
		replaceText("Example", "₹ Caf\xe9"):               `was read in the wrong encoding`,
		replaceText("price", "Board price"):               `row 1, column price: the heading "Board price" is unknown`,
		replaceText("verified_on", "Date (MM/DD/YYYY)"):   `row 1, column verified_on: the header lacks this column`,
		replaceText("Example", `"Example`):                `row 2, column F: unmatched quotation mark`,
		replaceText("234567", "234567,extra"):             `row 2, column L: "extra" has no heading`,
		replaceText("phone", "Price"):                     `row 1, column K: the headings "price" and "Price" both mean price`,
		replaceText("source", "notes"):                    `row 1, column source: the header lacks this column`,
		header + "E85,,Visit,2026-10-03\n":                `row 2, column station_id: is empty`,
		replaceText("Example", strings.Repeat("x", 400)):  `exceeds 400 characters: shorten it`,
		cleanFile + strings.Repeat(",", 200_000):          `row 3 exceeds 100 kB`,
		header + strings.Repeat("\"\n\",", 50_000):        `row 2 exceeds 100 kB`,
		strings.Repeat("x,", 100_000) + cleanFile:         `row 1 exceeds 100 kB`,
		"a,b\n1,2":                      `no header in the first 30 rows`,
		manual.Template:                 `the file has no rows below its header`,
		strings.Repeat("x", 20_000_001): `the file exceeds 20 MB`,
	} {
		messages := listErrors(content)

		require.Len(t, messages, 1, expected)
		assert.Contains(t, messages[0], expected)
	}
}

func TestReadingStopsAtOneHundredErrors(t *testing.T) {
	content := header + strings.Repeat(strings.Replace(cleanRow, "E100", "Diesel", 1), 500)

	assert.Len(t, listErrors(content), 100)
}

func TestRowLimitDoesNotLimitTheFile(t *testing.T) {
	file, err := manual.Read(strings.NewReader(header+strings.Repeat(cleanRow, 2000)), now)

	require.NoError(t, err)
	assert.Len(t, file.Rows, 2000)
}

func TestRowNumbersAreThoseOfTheSpreadsheet(t *testing.T) {
	content := "Title\n\n" + replaceText("Example Fuels", "\"Example\nFuels\"") + "\n" + strings.Replace(cleanRow, "E100", "", 1)

	assert.Regexp(t, "^row 6, column product", listErrors(content)[0])
}

func TestUnknownColumnIsIgnoredAndNamed(t *testing.T) {
	file, err := manual.Read(strings.NewReader("Sl No,"+header+"1,"+cleanRow), now)

	require.NoError(t, err)
	assert.Len(t, file.Rows, 1)
	assert.Equal(t, []string{"Sl No"}, file.IgnoredHeadings)
}

func readFile(t *testing.T, content string) manual.File {
	file, err := manual.Read(strings.NewReader(content), now)
	require.NoError(t, err)
	require.Empty(t, file.Errors)
	return file
}

func TestShortHeadingIsIgnoredBesideTheTemplates(t *testing.T) {
	assert.Equal(t, []string{"Date"}, readFile(t, "Date,"+header+"soon,"+cleanRow).IgnoredHeadings)
}

func TestCompanyNamesGiveTheirBrand(t *testing.T) {
	for name, expected := range map[string]station.Brand{
		"Hindustan Petroleum": "hpcl", "Hindustan Petroleum Corporation Limited (HPCL)": "hpcl", "IOC": "iocl",
		"Bharat Petroleum Corp. Ltd": "bpcl", "Nayara Energy": "nayara", "Reliance BP Mobility": "jiobp", "Shell India": "shell",
	} {
		assert.Equal(t, expected, readFile(t, replaceText("iocl", name)).Rows[0].Brand, name)
	}
}

func TestTypedNameIsKept(t *testing.T) {
	for _, name := range []string{"Sharma Bharat Petroleum Pump", "MS. Dhoni Fuels"} {
		assert.Equal(t, name, readFile(t, replaceText("Example Fuels", name)).Rows[0].Details.Name)
	}
}

func TestDatesAreAmbiguousUntilOneIsValidOnlyDayFirst(t *testing.T) {
	for dates, expected := range map[string]bool{
		"3/10/2026": true, "3.10.26 2026-10-25": true, "3/10/2026 25/10/2026": false, "3/3/2026": false, "3-Oct-2026": false, "2026-10-03": false,
	} {
		content := header
		for date := range strings.FieldsSeq(dates) {
			content += strings.Replace(cleanRow, "2026-10-03", date, 1)
		}

		assert.Equal(t, expected, readFile(t, content).AmbiguousDate != nil, dates)
	}
}
