package place

import (
	"cmp"
	"math"
	"slices"

	"sahifuel/server/internal/station"
)

const (
	pincodeRadiusKm = 4
	// adjacentCodeCount codes give the area in which a PIN code is expected.
	adjacentCodeCount = 12
	minSpreadKm       = 6
	// A region's first codes lie in the centre of its main town, whose codes end in up to lastMainTownSuffix.
	centralCodeCount   = 6
	lastMainTownSuffix = 119
	centralCodeWeight  = 2
)

// The weights of the evidence for a PIN code's position, relative to one of its outlets.
const (
	officeCoordinatesWeight = 2
	subOfficeMentionWeight  = 1.5
	branchMentionWeight     = 0.5
	roadMentionFactor       = 0.3
	mentioningOutletFactor  = 2
	expectedAreaWeight      = 0.08
)

// expectedArea is where the adjacent codes place a PIN code.
type expectedArea struct {
	centre   station.Position
	spreadKm float64
	isInCity bool
}

// getLikelihood is 1 at the centre, and falls to a half at spreadKm from it.
func (area expectedArea) getLikelihood(position station.Position) float64 {
	return 1 / (1 + math.Pow(position.DistanceKm(area.centre)/area.spreadKm, 2))
}

// locateCode places a code of the directory at its outlets, else at the evidence for its offices, else in its expected area.
func (r region) locateCode(code int, mentions mentionIndex, density densityGrid) station.Position {
	adjacent := r.sampleAdjacentCodes(code)
	if len(adjacent) == 0 {
		return r.located[0].Position
	}
	centre := findMedianPosition(adjacent)
	area := expectedArea{centre, max(minSpreadKm, findMedianDistanceKm(adjacent, centre)), density.getUrbanity(centre) >= minCityUrbanity}
	samples := r.sampleOutlets(code, area, mentions)
	if len(samples) == 0 {
		for _, office := range r.officesByCode[code] {
			samples = append(samples, r.sampleOffice(office, area, mentions)...)
		}
	}
	return findDensestCentre(append(samples, sample{centre, expectedAreaWeight}), pincodeRadiusKm)
}

// sampleOutlets favours the outlets that mention an office of code. It discounts a city's distant outlets, which
// often have their dealer's PIN code. Outside cities, a remote valley can have a code adjacent to those of a town.
func (r region) sampleOutlets(code int, area expectedArea, mentions mentionIndex) []sample {
	samples := createSamples(r.outletsByCode[code])
	for i, outlet := range r.outletsByCode[code] {
		if area.isInCity {
			samples[i].weight = area.getLikelihood(outlet.Position)
		}
		if slices.ContainsFunc(r.officesByCode[code], func(office PostOffice) bool { return mentions.places.includes(office.Name, outlet) }) {
			samples[i].weight *= mentioningOutletFactor
		}
	}
	return samples
}

// sampleOffice returns the coordinates of office and the outlets that mention it. A common name counts less at each outlet.
func (r region) sampleOffice(office PostOffice, area expectedArea, mentions mentionIndex) (samples []sample) {
	if r.contains(office.Position) {
		samples = append(samples, sample{office.Position, officeCoordinatesWeight})
	}
	addMentions := func(index outletsByName, weight float64) {
		found := index.findNear(getBaseName(office.Name), r.centre, r.radiusKm)
		for _, s := range found {
			samples = append(samples, sample{s.Position, weight * area.getLikelihood(s.Position) / math.Sqrt(float64(len(found)))})
		}
	}
	weight := subOfficeMentionWeight
	if office.isBranch() {
		weight = branchMentionWeight
	}
	addMentions(mentions.places, weight)
	addMentions(mentions.roads, weight*roadMentionFactor)
	return samples
}

// sampleAdjacentCodes returns the other located codes nearest to code by number, those of its district first.
// It adds the main town's centre for a code of that town without outlets and villages, which is usually central.
func (r region) sampleAdjacentCodes(code int) (samples []sample) {
	type adjacentCode struct {
		*Pincode
		gap int
	}
	offices := r.officesByCode[code]
	adjacent := make([]adjacentCode, 0, len(r.located))
	for _, other := range r.located {
		gap := max(other.Code-code, code-other.Code)
		if otherOffices := r.officesByCode[other.Code]; len(otherOffices) == 0 || otherOffices[0].District != offices[0].District {
			gap += codesPerRegion
		}
		if other.Code != code {
			adjacent = append(adjacent, adjacentCode{other, gap})
		}
	}
	slices.SortFunc(adjacent, func(a, b adjacentCode) int { return cmp.Or(a.gap-b.gap, a.Code-b.Code) })
	for _, other := range adjacent[:min(adjacentCodeCount, len(adjacent))] {
		samples = append(samples, sample{other.Position, 1 / float64(1+other.gap-adjacent[0].gap)})
	}
	if code%codesPerRegion <= lastMainTownSuffix && len(r.outletsByCode[code]) == 0 && !slices.ContainsFunc(offices, PostOffice.isBranch) {
		centralCodes := r.located[:min(centralCodeCount, len(r.located))]
		samples = append(samples, sample{findMedianPosition(samplePincodes(centralCodes)), centralCodeWeight})
	}
	return samples
}

func samplePincodes(pincodes []*Pincode) []sample {
	samples := make([]sample, len(pincodes))
	for i, pincode := range pincodes {
		samples[i] = sample{pincode.Position, 1}
	}
	return samples
}

func findMedianDistanceKm(samples []sample, centre station.Position) float64 {
	distancesKm := make([]float64, len(samples))
	for i, s := range samples {
		distancesKm[i] = s.DistanceKm(centre)
	}
	return station.FindMedian(distancesKm)
}
