package normalize

import (
	"cmp"
	"regexp"
	"strings"

	"golang.org/x/text/unicode/norm"
)

var (
	// The type ends the name, but for a district in brackets: "Bhainsa S.O (Adilabad)".
	officeTypePattern = regexp.MustCompile(`(?i)[ .]\(?([BSH] ?\.? ?O|G\.? ?P\.? ?O|[HS]?P\.? ?O)\b\.?\)? ?(\(.*)?$`)
	directionPattern  = regexp.MustCompile(`(?i)\( ?(east|west|north|south) ?\)`)
	bracketPattern    = regexp.MustCompile(`\([^)]*\)?`)
)

// CleanPostalName returns the place that a post office or district of India Post's
// directory is named after, without the office's type, under its current name.
func CleanPostalName(raw, rawState string) string {
	name := cleanText(norm.NFC.String(raw))
	// Twice, for "Pune G.P.O. H.O".
	name = officeTypePattern.ReplaceAllString(officeTypePattern.ReplaceAllString(name, ""), "")
	name = bracketPattern.ReplaceAllString(directionPattern.ReplaceAllString(name, " $1"), " ")
	name = trimPunctuation(cleanText(strings.ReplaceAll(name, `"`, "'")))
	return cmp.Or(findCity(name, findState(rawState)), truncateText(formatText(name), maxCityLength))
}
