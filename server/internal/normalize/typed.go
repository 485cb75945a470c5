package normalize

import (
	"errors"
	"fmt"
	"regexp"
	"strconv"
	"strings"

	"sahifuel/server/internal/station"
)

// MinCoordinateDecimals is the precision of a typed latitude or longitude. Two decimals can be a kilometre from the pump.
const MinCoordinateDecimals = 3

const (
	// The ranges of prices and coordinates leave no room for digit grouping, so a comma is a decimal mark.
	numberExpression  = `(\d+(?:[.,]\d+)?)`
	rupeesExpression  = `(?:₹|Rs\.?|Re\.?|INR|rupees|रु\.?|रुपये)?\s*`
	degreesExpression = `(?:[NE]\s*)?\+?` + numberExpression + `\s*[°º]?\s*[NE]?`
)

var (
	// A file saved as ANSI holds "?" in place of "₹".
	pricePattern   = regexp.MustCompile(`(?i)^\??` + rupeesExpression + numberExpression + `\s*` + rupeesExpression + `(?:/-)?\s*(?:(?:/|per)\s*(?:l|ltr|litre|liter)\.?)?$`)
	degreesPattern = regexp.MustCompile(`(?i)^` + degreesExpression + `$`)
	pairPattern    = regexp.MustCompile(`(?i)^[(@]?\s*(` + degreesExpression + `)\s*[,; ]\s*(` + degreesExpression + `)\s*\)?$`)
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

// SplitPosition returns the two parts of a pair as map apps copy it, such as "12.9736, 77.6046".
func SplitPosition(text string) (latitude, longitude string, ok bool) {
	text = strings.TrimSpace(text)
	match := pairPattern.FindStringSubmatch(text)
	// "12,9736" is one number with a decimal comma.
	if match == nil || degreesPattern.MatchString(text) {
		return "", "", false
	}
	return strings.TrimSpace(match[1]), match[3], true
}

// ParsePosition reads a pair that SplitPosition accepts, under the rules of ParseCoordinates.
func ParsePosition(text string) (station.Position, error) {
	latitude, longitude, _ := SplitPosition(text)
	return ParseCoordinates(latitude, longitude)
}

// ParseCoordinates reads a position in India that is precise enough to find a pump.
// Its error tells the person who typed the values what to change.
func ParseCoordinates(latitude, longitude string) (station.Position, error) {
	position := station.Position{Lat: ParseDegrees(latitude), Lng: ParseDegrees(longitude)}
	switch {
	case position.Lat == 0 || position.Lng == 0:
		return station.Position{}, errors.New("enter latitude and longitude in decimal degrees, such as 12.9736, 77.6046")
	case !position.IsInIndia():
		return station.Position{}, fmt.Errorf("%.20s, %.20s is outside India: check both values, and that latitude and longitude are not swapped", latitude, longitude)
	case min(countDecimals(latitude), countDecimals(longitude)) < MinCoordinateDecimals:
		return station.Position{}, fmt.Errorf("%.20s, %.20s is rounded too far to find a pump: give both values at least three decimals", latitude, longitude)
	}
	return position, nil
}

// countDecimals returns the number of digits after the decimal mark of text.
func countDecimals(text string) int {
	_, fraction, _ := strings.Cut(strings.Replace(text, ",", ".", 1), ".")
	return len(fraction) - len(strings.TrimLeft(fraction, "0123456789"))
}

func parseNumber(pattern *regexp.Regexp, text string) float64 {
	match := pattern.FindStringSubmatch(strings.TrimSpace(text))
	if match == nil {
		return 0
	}
	number, _ := strconv.ParseFloat(strings.Replace(match[1], ",", ".", 1), 64) // An overflow gives +Inf, which is out of every range.
	return number
}
