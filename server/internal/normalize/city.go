package normalize

import (
	"regexp"
	"strings"
	"unicode"
)

const minCityLength = 3

// cityVariants maps current city names to former names and common misspellings.
var cityVariants = map[string][]string{
	"Ahmedabad":          {"Ahmadabad"},
	"Ayodhya":            {"Faizabad"},
	"Ballari":            {"Bellary"},
	"Belagavi":           {"Belgaum"},
	"Bengaluru":          {"Bangalore", "Banglore", "Bangaluru", "Banglaore", "Bangtalore"},
	"Chennai":            {"Madras"},
	"Chikkamagaluru":     {"Chikmagalur", "Chickmagalur"},
	"Coimbatore":         nil,
	"Ernakulam":          {"Eranakulam"},
	"Ghaziabad":          {"Ghazaibad"},
	"Gurugram":           {"Gurgaon"},
	"Hosapete":           {"Hospet"},
	"Hubballi":           {"Hubli"},
	"Hyderabad":          nil,
	"Jaipur":             nil,
	"Kalaburagi":         {"Gulbarga", "Kalaburgi"},
	"Kochi":              {"Cochin"},
	"Kolkata":            {"Calcutta", "Kolkatta"},
	"Kollam":             {"Quilon"},
	"Kozhikode":          {"Calicut"},
	"Mangaluru":          {"Mangalore"},
	"Mumbai":             {"Bombay", "Greater Mumbai", "Mumbai Suburban"},
	"Mysuru":             {"Mysore"},
	"Narmadapuram":       {"Hoshangabad"},
	"Nashik":             {"Nasik"},
	"New Delhi":          nil,
	"Panaji":             {"Panjim"},
	"Prayagraj":          {"Allahabad"},
	"Puducherry":         {"Pondicherry"},
	"Pune":               {"Poona"},
	"Shivamogga":         {"Shimoga"},
	"Thiruvananthapuram": {"Trivandrum"},
	"Thoothukudi":        {"Tuticorin"},
	"Thrissur":           {"Trichur", "Trissur"},
	"Tiruchirappalli":    {"Trichy", "Tiruchirapalli"},
	"Tumakuru":           {"Tumkur"},
	"Vadodara":           {"Baroda"},
	"Visakhapatnam":      {"Vizag", "Vishakhapatnam", "Vishakapatnam"},
}

// These former names also belong to towns elsewhere, so they apply in one state only.
var stateCityVariants = map[string]map[string]string{
	"Karnataka": indexVariants(map[string][]string{"Vijayapura": {"Bijapur"}}),
	"Maharashtra": indexVariants(map[string][]string{
		"Ahilyanagar":               {"Ahmednagar", "Ahmadnagar"},
		"Chhatrapati Sambhajinagar": {"Aurangabad"},
		"Dharashiv":                 {"Osmanabad"},
	}),
}

// metroCities are the cities that fill their district, so that any place in the district is in the city.
var metroCities = newWordSet("Bengaluru Chennai Hyderabad Kolkata Mumbai")

const divisionWords = `village|vill|vil|vpo|post|po|at|district|distt|dist|dt|tehsil|teh|taluka|taluk|tal|tq|tk|mandal`

var (
	citiesByKey           = indexVariants(cityVariants)
	divisionPrefixPattern = regexp.MustCompile(`(?i)^((` + divisionWords + `)\b[ .:&-]*)+`)
	divisionSuffixPattern = regexp.MustCompile(`(?i)([ .&-]+(` + divisionWords + `|urban|urb))+$`)
	citySeparatorPattern  = regexp.MustCompile(`(?i)[,(/;]|[ -]+\d+$| (?:` + divisionWords + `)\b`)
)

// cleanCity reduces a free-text town field, such as "Koramangala, Bangalore" or
// "Vill-Ramgarh", to one name: a listed city if it has one, else its first part.
func cleanCity(raw, state string) string {
	city := ""
	for _, part := range citySeparatorPattern.Split(cleanText(raw), -1) {
		name := stripDivision(strings.Trim(part, ") "))
		if currentName := findCity(name, state); currentName != "" {
			return currentName
		}
		if city == "" && len(name) >= minCityLength && strings.ContainsFunc(name, unicode.IsLetter) {
			city = name
		}
	}
	return truncateText(toTitleCase(city), maxCityLength)
}

// findCity returns the current name of the listed city that name spells, or the empty string.
func findCity(name, state string) string {
	key := strings.TrimSuffix(foldPlaceName(name), "city")
	if city := stateCityVariants[state][key]; city != "" {
		return city
	}
	return citiesByKey[key]
}

// stripDivision removes words such as "Village" and "Dist." from both ends of a place name.
func stripDivision(text string) string {
	text = divisionPrefixPattern.ReplaceAllString(trimPunctuation(text), "")
	return trimPunctuation(divisionSuffixPattern.ReplaceAllString(text, ""))
}
