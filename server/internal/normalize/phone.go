package normalize

import (
	"strings"

	"github.com/nyaruka/phonenumbers"
)

const indiaRegion = "IN"

// CleanPhone returns the E.164 form of an Indian mobile or landline number, and
// the empty string for anything else, such as a helpline or a placeholder.
func CleanPhone(raw string) string {
	number, err := phonenumbers.Parse(cleanText(raw), indiaRegion)
	if err != nil || !phonenumbers.IsValidNumberForRegion(number, indiaRegion) {
		return ""
	}
	nationalNumber := phonenumbers.GetNationalSignificantNumber(number)
	// Helplines start with 1800 or 1860, which no area code does.
	isHelpline := strings.HasPrefix(nationalNumber, "1800") || strings.HasPrefix(nationalNumber, "1860")
	isPlaceholder := strings.Trim(nationalNumber[1:], nationalNumber[1:2]) == ""
	if isHelpline || isPlaceholder {
		return ""
	}
	return phonenumbers.Format(number, phonenumbers.E164)
}
