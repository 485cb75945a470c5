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

const maxNameWordCount = 4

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
		`estate|town|city|rural|sadar|kasaba|east|west|north|south)\b ?)+$`)
)

// mentionIndex holds the outlets that have a name as their city or in their address, by the name's key.
type mentionIndex map[string][]*station.Station

// addressName is a part of an address, in one city.
type addressName struct{ city, name string }

// indexMentions indexes the names of offices, the outlets' cities and addressNames.
func indexMentions(outlets []*station.Station, offices []PostOffice, addressNames map[addressName][]*station.Station) mentionIndex {
	index := mentionIndex{}
	for _, office := range offices {
		index[station.FoldKey(office.Name)] = nil
	}
	for _, outlet := range outlets {
		index[station.FoldKey(outlet.City)] = nil
	}
	for key := range addressNames {
		index[station.FoldKey(key.name)] = nil
	}
	for _, outlet := range outlets {
		for _, key := range append(listPhraseKeys(outlet.Address), station.FoldKey(outlet.City)) {
			if known, isName := index[key]; isName && (len(known) == 0 || known[len(known)-1] != outlet) {
				index[key] = append(known, outlet)
			}
		}
	}
	return index
}

// findNear returns a sample for each outlet within radiusKm of centre that mentions name.
func (index mentionIndex) findNear(name string, centre station.Position, radiusKm float64) (samples []sample) {
	for _, outlet := range index[station.FoldKey(name)] {
		// The latitude rules out most outlets without the cost of a distance.
		if math.Abs(outlet.Position.Lat-centre.Lat)*kmPerLatitudeDegree <= radiusKm && outlet.Position.DistanceKm(centre) <= radiusKm {
			samples = append(samples, sample{outlet.Position, 1})
		}
	}
	return samples
}

// includes reports whether outlet mentions name.
func (index mentionIndex) includes(name string, outlet *station.Station) bool {
	return slices.Contains(index[station.FoldKey(name)], outlet)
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

// listPhraseKeys returns the key of every run of words in a part of address. It leaves
// out the towns that a road is named after: an outlet on Hosur Road is not in Hosur.
func listPhraseKeys(address string) (keys []string) {
	for part := range strings.SplitSeq(strings.ToLower(address), ",") {
		words := strings.FieldsFunc(part, func(r rune) bool { return !unicode.IsLetter(r) && !unicode.IsDigit(r) })
		isBeforeRoad := false
		for end := len(words); end > 0; end-- {
			isRoad := slices.Contains(roadWords, words[end-1])
			for start := max(0, end-maxNameWordCount); start < end && (isRoad || !isBeforeRoad); start++ {
				keys = append(keys, strings.Join(words[start:end], ""))
			}
			isBeforeRoad = isBeforeRoad || isRoad
		}
	}
	return keys
}
