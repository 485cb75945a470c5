package normalize

import (
	"regexp"
	"strconv"
	"strings"

	"sahifuel/server/internal/station"
)

// The ranges of prices and coordinates leave no room for digit grouping, so a comma is a decimal mark.
var (
	pricePattern   = regexp.MustCompile(`(?i)^(?:₹|Rs\.?|INR)?\s*(\d+(?:[.,]\d+)?)\s*(?:₹|INR|/-|/\s*l(?:tr|itre)?)?$`)
	degreesPattern = regexp.MustCompile(`(?i)^\+?(\d+(?:[.,]\d+)?)\s*°?\s*[NE]?$`)
)

// ParsePrice reads a price that a person typed, such as "₹ 91.12". The result
// is zero when text is not a price or is outside the range of station.ConvertPrice.
func ParsePrice(text string) station.Paise {
	return station.ConvertPrice(parseNumber(pricePattern, text))
}

// ParseDegrees reads a northern latitude or eastern longitude in decimal degrees. The result is zero for other text.
func ParseDegrees(text string) float64 {
	return parseNumber(degreesPattern, text)
}

func parseNumber(pattern *regexp.Regexp, text string) float64 {
	match := pattern.FindStringSubmatch(strings.TrimSpace(text))
	if match == nil {
		return 0
	}
	number, _ := strconv.ParseFloat(strings.Replace(match[1], ",", ".", 1), 64) // An overflow gives +Inf, which is out of every range.
	return number
}
