package highways

import (
	"cmp"
	"regexp"
	"strings"

	"golang.org/x/text/cases"
	"golang.org/x/text/language"
)

const maxNameRunes = 60

// routeNumberPattern matches the first number of "NH48", "NH 151 A", "NH 30, 27" or "NH 965G;NH 166".
var routeNumberPattern = regexp.MustCompile(`^(NH|NE|SH)[ -]?(\d+)(?: ?([A-Z]{1,2})\b)?`)

// getRoadName prefers OpenStreetMap's route number to a name. Of several values it keeps the first.
func getRoadName(properties map[string]any) string {
	getText := func(key string) string {
		text, _ := properties[key].(string)
		first, _, _ := strings.Cut(text, ";")
		return strings.Join(strings.Fields(first), " ")
	}
	name := cmp.Or(getText("ref"), getText("Name"), getText("name"))
	match := routeNumberPattern.FindStringSubmatch(strings.ToUpper(name))
	if match == nil {
		if name == strings.ToUpper(name) && !strings.ContainsAny(name, "0123456789") {
			name = cases.Title(language.English).String(name)
		}
		runes := []rune(name)
		return string(runes[:min(len(runes), maxNameRunes)])
	}
	series, number, suffix := match[1], match[2], match[3]
	if suffix == series {
		// "NH 48 NH 148D" has no suffix.
		suffix = ""
	}
	return series + " " + number + suffix
}
