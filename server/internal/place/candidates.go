package place

import (
	"math"
	"regexp"
	"slices"

	"sahifuel/server/internal/station"
)

const (
	neighbourhoodRadiusKm = 2
	// officeRadiusKm is how far from its PIN code's centre an office can be.
	officeRadiusKm = 15
	// A mention this far from the PIN code's centre counts half, since a city can have a name twice.
	halfWeightDistanceKm = 5
)

// candidateRank orders the kinds of evidence for a name, the most reliable first.
type candidateRank int

const (
	rankHeadOffice candidateRank = iota
	rankSubOffice
	rankOfficeBaseName
	rankDistrict
	rankBranchOffice
	rankAddress
)

// partSuffixPattern finds Borivali in "Borivali East", but not Defence in "Defence Colony".
var partSuffixPattern = regexp.MustCompile(`^(.{4,}) (?:East|West|North|South|RS|R\.S)$|^(\pL{8,}) (?:Colony|Bazaa?r|Town|City|Camp|Cantt|Market)$`)

var officeRanks = map[OfficeType]candidateRank{HeadOffice: rankHeadOffice, SubOffice: rankSubOffice, BranchOffice: rankBranchOffice}

// candidate is a neighbourhood that may repeat a town or another candidate. Its Weight is not set yet.
type candidate struct {
	Neighbourhood
	rank         candidateRank
	mentionCount int
	// district is set for an office.
	district string
}

// locateOffices places an office at the nearby outlets whose address names it, or else at
// its PIN code. A branch office counts only when an outlet names it. Districts follow the offices.
func locateOffices(offices []PostOffice, pincodes pincodeIndex, mentions mentionIndex) (candidates []candidate) {
	pincodesByDistrict := map[district][]*Pincode{}
	for _, office := range offices {
		pincode := pincodes[office.Pincode]
		if pincode == nil {
			continue
		}
		samples := mentions.findNear(office.Name, pincode.Position, officeRadiusKm)
		mentionCount := len(samples)
		if office.Type != BranchOffice {
			key := district{pincode.Town.State, office.District}
			pincodesByDistrict[key] = append(pincodesByDistrict[key], pincode)
			for i := range samples {
				samples[i].weight = 2 / (1 + math.Pow(samples[i].DistanceKm(pincode.Position)/halfWeightDistanceKm, 2))
			}
			samples = append(samples, sample{pincode.Position, 1})
		}
		if len(samples) > 0 {
			place := Neighbourhood{Name: office.Name, Position: findDensestCentre(samples, neighbourhoodRadiusKm), Pincode: pincode}
			candidates = append(candidates, candidate{place, officeRanks[office.Type], mentionCount, office.District})
			if baseName := partSuffixPattern.ReplaceAllString(office.Name, "$1$2"); baseName != office.Name && office.Type != BranchOffice {
				place.Name = baseName
				candidates = append(candidates, candidate{place, rankOfficeBaseName, mentionCount, ""})
			}
		}
	}
	return append(candidates, locateDistricts(pincodesByDistrict)...)
}

type district struct{ state, name string }

const (
	// minDistrictOfficeCount leaves out a district's few offices that lie across a state border.
	minDistrictOfficeCount = 5
)

// locateDistricts places a district at the densest group of its offices' PIN codes.
func locateDistricts(pincodesByDistrict map[district][]*Pincode) (candidates []candidate) {
	for key, pincodes := range pincodesByDistrict {
		if key.name == "" || len(pincodes) < minDistrictOfficeCount {
			continue
		}
		samples := make([]sample, len(pincodes))
		for i, pincode := range pincodes {
			samples[i] = sample{pincode.Position, 1}
		}
		pincode := findNearestPincode(pincodes, findDensestCentre(samples, townRadiusKm))
		candidates = append(candidates, candidate{Neighbourhood{key.name, pincode.Position, pincode, 0}, rankDistrict, len(pincodes), ""})
	}
	return candidates
}

// locateAddressNames places each name in the addresses of a city at the densest group of its outlets.
func locateAddressNames(addressNames map[addressName][]*station.Station, pincodes pincodeIndex, mentions mentionIndex) (candidates []candidate) {
	for key, named := range addressNames {
		position := findDensestCentre(createSamples(named), neighbourhoodRadiusKm)
		samples := mentions.findNear(key.name, position, 2*neighbourhoodRadiusKm)
		if len(samples) == 0 || genericPartPattern.MatchString(key.name) {
			continue
		}
		var namedPincodes []*Pincode
		for _, outlet := range named {
			namedPincodes = append(namedPincodes, pincodes[getCode(outlet)])
		}
		if namedPincodes = slices.DeleteFunc(namedPincodes, func(p *Pincode) bool { return p == nil }); len(namedPincodes) > 0 {
			place := Neighbourhood{key.name, findMedianPosition(samples), findNearestPincode(namedPincodes, position), 0}
			candidates = append(candidates, candidate{place, rankAddress, len(samples), ""})
		}
	}
	return candidates
}
