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

// partSuffixPattern finds Borivali in "Borivali East" and Loni in "Loni BK" (Budruk), but not Defence in "Defence Colony".
var partSuffixPattern = regexp.MustCompile(`^(.{4,}) (?:East|West|North|South|RS|R\.S|BK|KH|GDS|Seasonal)$|^(\pL{8,}) (?:Colony|Bazaa?r|Town|City|Camp|Cantt|Market)$`)

var officeRanks = map[OfficeType]candidateRank{HeadOffice: rankHeadOffice, SubOffice: rankSubOffice, BranchOffice: rankBranchOffice}

// candidate is a neighbourhood that may repeat a town or another candidate. selectNeighbourhoods sets its Weight and prominence.
type candidate struct {
	Neighbourhood
	rank            candidateRank
	mentionCount    int
	roadOutletCount int
	// district is set for an office.
	district string
	// prominence is Weight before rounding.
	prominence float64
}

// getBaseName returns officeName when it does not name a part of a place.
func getBaseName(officeName string) string {
	return partSuffixPattern.ReplaceAllString(officeName, "$1$2")
}

// locateOffices returns the offices and the places that they are a part of, then the districts.
func locateOffices(offices []PostOffice, pincodes pincodeIndex, mentions mentionIndex, density densityGrid) (candidates []candidate) {
	pincodesByDistrict := map[district][]*Pincode{}
	for _, office := range offices {
		pincode := pincodes[office.Pincode]
		if pincode == nil {
			continue
		}
		if !office.isBranch() {
			key := district{pincode.Town.State, office.District}
			pincodesByDistrict[key] = append(pincodesByDistrict[key], pincode)
		}
		c := locateOffice(office, pincode, mentions)
		if office.isBranch() && c.mentionCount+c.roadOutletCount == 0 && density.getUrbanity(c.Position) < minMetroUrbanity {
			continue
		}
		candidates = append(candidates, c)
		if baseName := getBaseName(office.Name); baseName != office.Name {
			c.Name, c.rank, c.district = baseName, max(c.rank, rankOfficeBaseName), ""
			candidates = append(candidates, c)
		}
	}
	return append(candidates, locateDistricts(pincodesByDistrict)...)
}

// locateOffice places office at the nearby outlets whose address names it, or else at its PIN code.
func locateOffice(office PostOffice, pincode *Pincode, mentions mentionIndex) candidate {
	samples := mentions.places.findNear(office.Name, pincode.Position, officeRadiusKm)
	mentionCount := len(samples)
	// A branch office's village is rarely the centre of its PIN code.
	if !office.isBranch() || mentionCount == 0 {
		for i := range samples {
			samples[i].weight = 2 / (1 + math.Pow(samples[i].DistanceKm(pincode.Position)/halfWeightDistanceKm, 2))
		}
		samples = append(samples, sample{pincode.Position, 1})
	}
	place := Neighbourhood{Name: office.Name, Position: findDensestCentre(samples, neighbourhoodRadiusKm), Pincode: pincode}
	return candidate{
		Neighbourhood: place, rank: officeRanks[office.Type], district: office.District,
		mentionCount: mentionCount, roadOutletCount: mentions.countRoadOutlets(office.Name, pincode.Position),
	}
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
		pincode := findNearestPincode(pincodes, findDensestCentre(samplePincodes(pincodes), townRadiusKm))
		candidates = append(candidates, candidate{Neighbourhood: Neighbourhood{key.name, pincode.Position, pincode, 0}, rank: rankDistrict, mentionCount: len(pincodes)})
	}
	return candidates
}

// locateAddressNames places each name in the addresses of a city at the densest group of its outlets.
func locateAddressNames(addressNames map[addressName][]*station.Station, pincodes pincodeIndex, mentions mentionIndex) (candidates []candidate) {
	pincodesByCell := groupBy(pincodes.list(), func(p *Pincode) [2]int { return getCell(p.Position) })
	for key, named := range addressNames {
		position := findDensestCentre(createSamples(named), neighbourhoodRadiusKm)
		samples := mentions.places.findNear(key.name, position, 2*neighbourhoodRadiusKm)
		if len(samples) == 0 || genericPartPattern.MatchString(key.name) {
			continue
		}
		var namedPincodes []*Pincode
		for _, outlet := range named {
			namedPincodes = append(namedPincodes, pincodes[getCode(outlet)])
		}
		if namedPincodes = slices.DeleteFunc(namedPincodes, func(p *Pincode) bool { return p == nil }); len(namedPincodes) == 0 {
			namedPincodes = pincodesByCell[getCell(position)]
		}
		if len(namedPincodes) > 0 {
			place := Neighbourhood{key.name, findMedianPosition(samples), findNearestPincode(namedPincodes, position), 0}
			candidates = append(candidates, candidate{
				Neighbourhood: place, rank: rankAddress, mentionCount: len(samples), roadOutletCount: mentions.countRoadOutlets(key.name, position),
			})
		}
	}
	return candidates
}
