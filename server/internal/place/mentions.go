package place

import (
	"math"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"sahifuel/server/internal/normalize"
	"sahifuel/server/internal/station"
)

const (
	maxNameWordCount = 4
	// roadRadiusKm is how far from a place the roads that lead there bear its name.
	roadRadiusKm = 40
)

var (
	roadWords   = []string{"road", "rd", "highway", "hwy", "bypass", "marg", "expressway"}
	namePattern = regexp.MustCompile(`^\pL[\pL .']{2,28}\pL$`)
	// A part with numbers can still hold a name: "Sector-62", "Site 3 BTM Layout 1st Stage".
	sectorPattern = regexp.MustCompile(`\bSec(?:tor)?[ .-]*(?:No[ .]*)?(\d{1,3})\b`)
	estatePattern = regexp.MustCompile(`(?:[\d)] |^)((?:[A-Za-z.]+ ){1,2}(?:Layout|Nagar|Colony|Vihar|Enclave|Park|Bagh))\b`)
	// These parts give directions or name a kind of place.
	genericPartPattern = regexp.MustCompile(`(?i)^(near|nr|opp|opposite|next|beside|behind|adj|adjacent|in|on|via|ps|p\.s|` +
		`survey|sy|plot|khasra|gat|gut|khata|ward|block|mouza|mauza|gram|NH|SH)\b|\b(and|to|no|dealers?|petroleum|pump|highway|hobli)\b|` +
		`^((main|station|by ?e?-? ?pass|ring|link|service|trunk|college|market|bus|railway|old|new|industrial|cross|road|stand|area|` +
		`estate|sector|phase|town|city|rural|sadar|kasaba|east|west|north|south)\b ?)+$`)
)

// outletsByName holds outlets by the key of a name.
type outletsByName map[string][]*station.Station

// mentionIndex holds the outlets that mention a name.
type mentionIndex struct {
	// places holds the outlets that have the name as their city or in their address.
	places outletsByName
	// roads holds the outlets on a road that has the name. An outlet on Hosur Road is not in Hosur, but on the way there.
	roads outletsByName
}

// addressName is a part of an address, in one city.
type addressName struct{ city, name string }

// indexMentions indexes the names of offices, the outlets' cities and addressNames.
func indexMentions(outlets []*station.Station, offices []PostOffice, addressNames map[addressName][]*station.Station) mentionIndex {
	isName := map[string]bool{}
	for _, office := range offices {
		isName[station.FoldKey(office.Name)] = true
		isName[station.FoldKey(getBaseName(office.Name))] = true
	}
	for _, outlet := range outlets {
		isName[station.FoldKey(outlet.City)] = true
	}
	for key := range addressNames {
		isName[station.FoldKey(key.name)] = true
	}
	index := mentionIndex{outletsByName{}, outletsByName{}}
	for _, outlet := range outlets {
		placeKeys, roadKeys := listPhraseKeys(outlet.Address)
		index.places.add(outlet, append(placeKeys, station.FoldKey(outlet.City)), isName)
		index.roads.add(outlet, roadKeys, isName)
	}
	return index
}

// add adds outlet once under each of keys that is a name.
func (index outletsByName) add(outlet *station.Station, keys []string, isName map[string]bool) {
	for _, key := range keys {
		if known := index[key]; isName[key] && (len(known) == 0 || known[len(known)-1] != outlet) {
			index[key] = append(known, outlet)
		}
	}
}

// findNear returns a sample for each outlet of name within radiusKm of centre.
func (index outletsByName) findNear(name string, centre station.Position, radiusKm float64) (samples []sample) {
	for _, outlet := range index[station.FoldKey(name)] {
		// The latitude rules out most outlets without the cost of a distance.
		if math.Abs(outlet.Position.Lat-centre.Lat)*station.KmPerLatitudeDegree <= radiusKm && outlet.Position.DistanceKm(centre) <= radiusKm {
			samples = append(samples, sample{outlet.Position, 1})
		}
	}
	return samples
}

func (index outletsByName) includes(name string, outlet *station.Station) bool {
	return slices.Contains(index[station.FoldKey(name)], outlet)
}

// countRoadOutlets counts the outlets on the roads that lead to the place called name at position.
func (index mentionIndex) countRoadOutlets(name string, position station.Position) int {
	return len(index.roads.findNear(name, position, roadRadiusKm))
}

// groupByAddressName groups outlets by each part of their address that has the form of a name.
func groupByAddressName(outlets []*station.Station) map[addressName][]*station.Station {
	groups := map[addressName][]*station.Station{}
	for _, outlet := range outlets {
		for part := range strings.SplitSeq(outlet.Address, ", ") {
			if name := findAddressName(part, outlet.State); name != "" {
				groups[addressName{outlet.City, name}] = append(groups[addressName{outlet.City, name}], outlet)
			}
		}
	}
	return groups
}

// findAddressName returns the empty string when part holds no name.
func findAddressName(part, state string) string {
	if strings.ContainsAny(part, "0123456789") {
		if match := sectorPattern.FindStringSubmatch(part); match != nil {
			return "Sector " + match[1]
		}
		match := estatePattern.FindStringSubmatch(part)
		if match == nil {
			return ""
		}
		part = match[1]
	}
	return namePattern.FindString(normalize.ListPlaceNames(part, state)[0])
}

func isRoadName(name string) bool {
	return slices.Contains(roadWords, strings.ToLower(name[strings.LastIndexByte(name, ' ')+1:]))
}

// listPhraseKeys returns the key of every run of words in a part of address. The
// runs that end before a word such as "Road" are in roadKeys, and the others in placeKeys.
func listPhraseKeys(address string) (placeKeys, roadKeys []string) {
	for part := range strings.SplitSeq(strings.ToLower(address), ",") {
		words := strings.FieldsFunc(part, func(r rune) bool { return !unicode.IsLetter(r) && !unicode.IsDigit(r) })
		isBeforeRoad := false
		for end := len(words); end > 0; end-- {
			isRoad := slices.Contains(roadWords, words[end-1])
			keys := &placeKeys
			if isBeforeRoad && !isRoad {
				keys = &roadKeys
			}
			for start := max(0, end-maxNameWordCount); start < end; start++ {
				*keys = append(*keys, strings.Join(words[start:end], ""))
			}
			isBeforeRoad = isBeforeRoad || isRoad
		}
	}
	return placeKeys, roadKeys
}
