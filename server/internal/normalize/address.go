package normalize

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"sahifuel/server/internal/source"
	"sahifuel/server/internal/station"
)

const (
	partSeparator        = ", "
	minStatePrefixLength = 5
)

var (
	pincodePattern         = regexp.MustCompile(`^[1-8]\d{5}$`)
	trailingPincodePattern = regexp.MustCompile(`(?i)(?:^|[ .:-]|\bPIN[ -]?(?:CODE)?)[ .:-]*([1-8]\d\d ?\d{3})$`)
	fillerPartPattern      = regexp.MustCompile(`(?i)^(|India|N/?A|Nil|0|(Bharat Petroleum|BPCL?) Dealers?|(Lock|LK|L|Tin|Contact|Mobile)\.? ?No\b.*|\(?(CST|KST|TIN)[ .:-]*\d{7}[\d )]*|.*\w@\w.*)$`)
	groundFloorPattern     = regexp.MustCompile(`(?i)\bGround Floor\b`)
	labelPattern           = regexp.MustCompile(` ?:[ -]*`)
)

// setLocation fills the address, city, state and PIN code. The state and PIN
// code come from the end of the address when their own fields are unusable.
func setLocation(details *station.Details, raw source.Details) {
	parts, addressPincode := splitAddress(raw.Address)
	details.Pincode = cmp.Or(pincodePattern.FindString(strings.ReplaceAll(raw.Pincode, " ", "")), addressPincode)

	lastPart := ""
	if len(parts) > 0 {
		lastPart = parts[len(parts)-1]
	}
	details.State = cmp.Or(findState(raw.State), findState(lastPart))
	details.City = cleanCity(raw.City, details.State)
	if district := findCity(stripDivision(lastPart), details.State); metroCities[district] {
		details.City = district
	}
	details.Address = joinAddress(parts, details.City, details.State)
}

// splitAddress returns the informative parts of an address, and its PIN code if it has one.
func splitAddress(raw string) (parts []string, pincode string) {
	text := groundFloorPattern.ReplaceAllString(cleanText(raw), "")
	for part := range strings.SplitSeq(text, ",") {
		part = trimPunctuation(part)
		if match := trailingPincodePattern.FindStringSubmatch(part); match != nil {
			pincode = strings.ReplaceAll(match[1], " ", "")
			part = trimPunctuation(strings.TrimSuffix(part, match[0]))
		}
		if !fillerPartPattern.MatchString(part) {
			parts = append(parts, formatText(removeRepeatedEnding(labelPattern.ReplaceAllString(part, " "))))
		}
	}
	return parts, pincode
}

// removeRepeatedEnding shortens "Tadola Bidar Bidar", where the source appended a town and its district.
func removeRepeatedEnding(part string) string {
	words := strings.Fields(part)
	for len(words) > 2 && strings.EqualFold(words[len(words)-1], words[len(words)-2]) {
		words = words[:len(words)-1]
	}
	return strings.Join(words, " ")
}

// joinAddress leaves out repeated parts and those that only name the city or state.
func joinAddress(parts []string, city, state string) string {
	seenKeys := []string{"", foldPlaceName(city)}
	var keptParts []string
	for _, part := range parts {
		placeName := stripDivision(part)
		if currentName := findCity(placeName, state); currentName != "" {
			part, placeName = currentName, currentName
		}
		key := foldPlaceName(placeName)
		if slices.Contains(seenKeys, key) || state != "" && findState(part) == state || isCityWithState(key, city, state) {
			continue
		}
		seenKeys = append(seenKeys, key)
		keptParts = append(keptParts, part)
	}
	return truncateText(strings.Join(keptParts, partSeparator), maxAddressLength)
}

// isCityWithState matches the key of a part such as "Pune Maharashtra", which BPCL truncates as in "Mumbai City Maharash".
func isCityWithState(key, city, state string) bool {
	rest, hasCity := strings.CutPrefix(key, foldPlaceName(city))
	rest = strings.TrimPrefix(rest, "city")
	return city != "" && hasCity && len(rest) >= minStatePrefixLength && strings.HasPrefix(foldPlaceName(state), rest)
}

// RemoveCity returns a cleaned address without the parts that only name city or state.
func RemoveCity(address, city, state string) string {
	return joinAddress(strings.Split(address, partSeparator), city, state)
}

// ListPlaceNames returns the current name of each part of a cleaned address,
// without words such as "Village" and "Dist.", in address order.
func ListPlaceNames(address, state string) []string {
	parts := strings.Split(address, partSeparator)
	for i, part := range parts {
		name := stripDivision(part)
		parts[i] = cmp.Or(findCity(name, state), name)
	}
	return parts
}
