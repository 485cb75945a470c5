package manual

import (
	"regexp"
	"strconv"
	"strings"
	"unicode/utf8"

	"sahifuel/server/internal/normalize"
	"sahifuel/server/internal/station"
)

const (
	maxCellLength = 400
	saveAsUnicode = `save the file as .xlsx or "CSV UTF-8"`
)

var (
	spreadsheetErrorPattern = regexp.MustCompile(`^(#{3,}|#N/A|#[A-Z/0]+[!?])$`)
	scientificPattern       = regexp.MustCompile(`(?i)^\d(?:[.,](\d+))?E\+?(\d+)$`)
	// Plain "CSV" replaces each letter outside Windows-1252 with a question mark.
	lostTextPattern = regexp.MustCompile(`(^|[^\pL?])\?{2,}|\?{3,}`)
	// These begin Indian scripts, "₹", "°" and curly quotes when UTF-8 is read as Windows-1252.
	misdecodedTextPattern = regexp.MustCompile(`à[¤-µ]|â[‚€]|Â°|Ã[©¨]`)
	// A number format adds digit grouping and decimals to a PIN code or phone number.
	numberFormatPattern = regexp.MustCompile(`[.,]00?$|[.,]`)

	companySuffixPattern = regexp.MustCompile(`(corporation|corp|energy|india|markets|mobility|private|pvt|limited|ltd)+$`)
	brandsByOtherName    = map[string]station.Brand{
		"ioc": station.BrandIOCL, "hindustanpetroleum": station.BrandHPCL, "hpc": station.BrandHPCL, "bpc": station.BrandBPCL,
		"jio": station.BrandJioBP, "reliance": station.BrandJioBP, "reliancebp": station.BrandJioBP, "essar": station.BrandNayara,
	}
)

// requiredDecimals holds the decimals that a column's number needs, where that is not zero.
var requiredDecimals = map[Column]int{ColumnPrice: 2, ColumnLatitude: normalize.MinCoordinateDecimals, ColumnLongitude: normalize.MinCoordinateDecimals}

// expandExponent rewrites a number such as 8.410E+01 in plain form, unless that notation has dropped digits that column needs.
func expandExponent(column Column, cell string) string {
	match := scientificPattern.FindStringSubmatch(cell)
	if match == nil {
		return cell
	}
	exponent, exponentErr := strconv.Atoi(match[2])
	number, numberErr := strconv.ParseFloat(strings.Replace(cell, ",", ".", 1), 64)
	decimalCount := len(match[1]) - exponent
	if exponentErr != nil || numberErr != nil || decimalCount < requiredDecimals[column] {
		return cell
	}
	return strconv.FormatFloat(number, 'f', decimalCount, 64)
}

// describeDamage returns what a spreadsheet did to cell and how to fix it, or the empty string.
func describeDamage(cell string) string {
	switch {
	case strings.ContainsRune(cell, utf8.RuneError), misdecodedTextPattern.MatchString(cell):
		return "was read in the wrong encoding: type it again, and " + saveAsUnicode
	case lostTextPattern.MatchString(cell):
		return "is Hindi or other text that the spreadsheet lost on saving: type it again, and " + saveAsUnicode
	case spreadsheetErrorPattern.MatchString(cell):
		return "is a spreadsheet error: format the column as Text and type the value again"
	case scientificPattern.MatchString(cell):
		return "has lost digits in the spreadsheet: format the column as Text and type the value again"
	}
	return ""
}

// parseBrand also reads a company's full or former name. The result is empty for other text.
func parseBrand(text string) station.Brand {
	name, _, _ := strings.Cut(text, "(")
	key := companySuffixPattern.ReplaceAllString(station.FoldKey(name), "")
	if brand, found := brandsByOtherName[key]; found {
		return brand
	}
	return station.FindBrand(key)
}
