package manual

import (
	"fmt"
	"regexp"
	"slices"
	"strings"

	"sahifuel/server/internal/station"
	"sahifuel/server/internal/table"
)

// Column is a column's name in the template.
type Column string

// The columns.
const (
	ColumnStationID  Column = "station_id"
	ColumnProduct    Column = "product"
	ColumnPrice      Column = "price"
	ColumnSource     Column = "source"
	ColumnVerifiedOn Column = "verified_on"
	ColumnBrand      Column = "brand"
	ColumnName       Column = "name"
	ColumnLatitude   Column = "latitude"
	ColumnLongitude  Column = "longitude"
	// ColumnPosition holds "latitude, longitude", in place of those two columns. The template lacks it.
	ColumnPosition Column = "position"
	ColumnAddress  Column = "address"
	ColumnCity     Column = "city"
	ColumnState    Column = "state"
	ColumnPincode  Column = "pincode"
	ColumnPhone    Column = "phone"
	// ColumnNotes is for the file's author and is not imported. An unknown column counts as one.
	ColumnNotes Column = "notes"
)

// minHeadingCount known headings tell the header from a title row.
const minHeadingCount = 3

var requiredColumns = []Column{ColumnProduct, ColumnSource, ColumnVerifiedOn}

// headingPatterns match a heading's station.FoldKey. No key matches two of them.
var headingPatterns = map[Column]*regexp.Regexp{
	ColumnStationID:  compileHeading(`(station|outlet|pump)id`),
	ColumnProduct:    compileHeading(`(product|fuel)(name|type)?`),
	ColumnPrice:      compileHeading(`(price|rate)(in|rs|inr|rupees|per|l|ltr|litre|liter)*`),
	ColumnSource:     compileHeading(`source(name)?`),
	ColumnVerifiedOn: compileHeading(`(date|(date|last)?verified(on|date)?|verificationdate|dateofverification)(ddmmyy(yy)?|yyyymmdd)?`),
	ColumnBrand:      compileHeading(`brand|(oil)?company`),
	ColumnName:       compileHeading(`(station|outlet|pump|dealer)?name`),
	ColumnLatitude:   compileHeading(`lat(itude)?(n|deg|degrees)?`),
	ColumnLongitude:  compileHeading(`(longitude|long|lng|lon)(e|deg|degrees)?`),
	ColumnPosition:   compileHeading(`position|gps|(gps)?(coordinates|coords)|lat(itude)?(and)?(longitude|long|lng|lon)`),
	ColumnAddress:    compileHeading(`address`),
	ColumnCity:       compileHeading(`city(town)?|town(city)?`),
	ColumnState:      compileHeading(`state(ut)?`),
	ColumnPincode:    compileHeading(`pin(code)?|post(al)?code`),
	ColumnPhone:      compileHeading(`(phone|telephone|mobile)(no|number)?|contact(no|number)`),
	ColumnNotes:      compileHeading(`(note|remark|comment)s?`),
}

func compileHeading(expression string) *regexp.Regexp {
	return regexp.MustCompile(`^(` + expression + `)(optional|required)?$`)
}

// findColumn matches heading ignoring case, spaces and punctuation. The result is empty for an unknown heading.
func findColumn(heading string) Column {
	key := station.FoldKey(heading)
	for column, pattern := range headingPatterns {
		if pattern.MatchString(key) {
			return column
		}
	}
	return ""
}

func isHeader(cells []string) bool {
	columns := map[Column]bool{}
	for _, cell := range cells {
		columns[findColumn(cell)] = true
	}
	delete(columns, "")
	return len(columns) >= minHeadingCount
}

// mapColumns returns the column of each heading, which is empty for an empty heading, and the headings that it ignores.
func mapColumns(header table.Row) (columns []Column, ignoredHeadings []string, err error) {
	for index, heading := range header.Cells {
		column := findColumn(heading)
		// Beside "verified_on", a heading such as "Date" means something else.
		isShadowed := !isTemplateHeading(heading, column) && slices.ContainsFunc(header.Cells, func(other string) bool { return isTemplateHeading(other, column) })
		if heading != "" && (column == "" || isShadowed) {
			column, ignoredHeadings = ColumnNotes, append(ignoredHeadings, heading)
		}
		if first := slices.Index(columns, column); first >= 0 && column != "" && column != ColumnNotes {
			return nil, nil, CellError{header.Number, Column(table.FormatColumn(index)),
				fmt.Sprintf("the headings %.40q and %.40q both mean %s: delete or rename one of the columns", header.Cells[first], heading, column)}
		}
		columns = append(columns, column)
	}
	for _, column := range requiredColumns {
		if !slices.Contains(columns, column) {
			return nil, nil, CellError{header.Number, column, "the header lacks this column: add it"}
		}
	}
	// Price is optional, so an unknown spelling of its heading would lose every price unnoticed.
	if index := slices.IndexFunc(ignoredHeadings, mentionsPrice); index >= 0 && !slices.Contains(columns, ColumnPrice) {
		return nil, nil, CellError{header.Number, ColumnPrice,
			fmt.Sprintf(`the heading %.40q is unknown: rename it to "price" if it holds rupees per litre, or else to "notes"`, ignoredHeadings[index])}
	}
	return columns, ignoredHeadings, nil
}

func isTemplateHeading(heading string, column Column) bool {
	return station.FoldKey(heading) == station.FoldKey(string(column))
}

func mentionsPrice(heading string) bool {
	return strings.Contains(station.FoldKey(heading), string(ColumnPrice))
}
