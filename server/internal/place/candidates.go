package place

import (
	"slices"

	"sahifuel/server/internal/station"
)

const (
	neighbourhoodRadiusKm = 2
	// officeRadiusKm is how far from its PIN code's centre an office can be.
	officeRadiusKm = 15
	// minAddressNameCount outlets must agree on a name that the directory lacks.
	minAddressNameCount = 2
)

// candidateRank orders the kinds of evidence for a name, the most reliable first.
type candidateRank int

const (
	rankHeadOffice candidateRank = iota
	rankSubOffice
	rankDistrict
	rankBranchOffice
	rankAddress
)

var officeRanks = map[OfficeType]candidateRank{HeadOffice: rankHeadOffice, SubOffice: rankSubOffice, BranchOffice: rankBranchOffice}

// candidate is a neighbourhood that may repeat a town or another candidate. Its Weight is not set yet.
type candidate struct {
	Neighbourhood
	rank         candidateRank
	mentionCount int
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
		position, samples := pincode.Position, mentions.findNear(office.Name, pincode.Position, officeRadiusKm)
		if office.Type != BranchOffice {
			key := district{pincode.Town.State, office.District}
			pincodesByDistrict[key] = append(pincodesByDistrict[key], pincode)
		} else if len(samples) == 0 {
			continue
		}
		if len(samples) > 0 {
			// The PIN code's centre decides between groups of equal size.
			position = findDensestCentre(append(samples, sample{position, 1}), neighbourhoodRadiusKm)
		}
		candidates = append(candidates, candidate{Neighbourhood{office.Name, position, pincode, 0}, officeRanks[office.Type], len(samples)})
	}
	return append(candidates, locateDistricts(pincodesByDistrict)...)
}

type district struct{ state, name string }

const (
	// minDistrictOfficeCount leaves out a district's few offices that lie across a state border.
	minDistrictOfficeCount = 5
	// officesPerMention converts a district's size to the scale of the other candidates.
	officesPerMention = 3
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
		candidates = append(candidates, candidate{Neighbourhood{key.name, pincode.Position, pincode, 0}, rankDistrict, len(pincodes) / officesPerMention})
	}
	return candidates
}

// locateAddressNames finds the names that several outlets of one city have as a part of their address, close together.
func locateAddressNames(addressNames map[addressName][]*station.Station, pincodes pincodeIndex, mentions mentionIndex) (candidates []candidate) {
	for key, named := range addressNames {
		position := findDensestCentre(createSamples(named), neighbourhoodRadiusKm)
		samples := mentions.findNear(key.name, position, 2*neighbourhoodRadiusKm)
		if len(samples) < minAddressNameCount || genericPartPattern.MatchString(key.name) {
			continue
		}
		var namedPincodes []*Pincode
		for _, outlet := range named {
			namedPincodes = append(namedPincodes, pincodes[getCode(outlet)])
		}
		if namedPincodes = slices.DeleteFunc(namedPincodes, func(p *Pincode) bool { return p == nil }); len(namedPincodes) > 0 {
			place := Neighbourhood{key.name, findMedianPosition(samples), findNearestPincode(namedPincodes, position), 0}
			candidates = append(candidates, candidate{place, rankAddress, len(samples)})
		}
	}
	return candidates
}
