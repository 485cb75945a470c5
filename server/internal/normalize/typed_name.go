package normalize

import (
	"strings"

	"sahifuel/server/internal/source"
	"sahifuel/server/internal/station"
)

// CleanTypedName keeps every word of a name that a person typed, unlike a locator's name, from
// which trade labels are removed. Only a name in a single letter case is capitalised.
func CleanTypedName(typed string) string {
	name := cleanText(typed)
	if name == strings.ToUpper(name) || name == strings.ToLower(name) {
		name = toTitleCase(name)
	}
	return truncateText(name, maxNameLength)
}

// CleanTypedDetails is CleanDetails for text that a person typed. An empty name stays empty.
func CleanTypedDetails(typed source.Details) station.Details {
	details := station.Details{
		Name:     CleanTypedName(typed.Name),
		Position: station.Position{Lat: typed.Lat, Lng: typed.Lng},
		Phone:    CleanPhone(typed.Phone),
	}
	setLocation(&details, typed)
	return details
}
