package place

import (
	"cmp"
	"maps"
	"math"
	"slices"
	"strconv"

	"sahifuel/server/internal/station"
)

const (
	pincodeRadiusKm = 4
	// codesPerRegion codes share their first three digits, and lie in a city or a few districts.
	codesPerRegion    = 1000
	minRegionRadiusKm = 40
	// regionRadiusFactor multiplies the median distance of a region's outlets from its centre.
	regionRadiusFactor = 5
	adjacentCodeCount  = 2
	// Lakshadweep's codes, 682551 to 682559, share their first digits with Kochi's.
	lakshadweepPrefix = 68255
)

type pincodeIndex map[int]*Pincode

// region is the area of the PIN codes that share their first three digits.
type region struct {
	centre   station.Position
	radiusKm float64
	density  densityGrid
	// located holds the PIN codes that have outlets, in ascending order.
	located []*Pincode
}

// buildPincodes places each PIN code at its outlets, and estimates those that only the directory has.
func buildPincodes(outlets []*station.Station, offices []PostOffice, towns townIndex, mentions mentionIndex, density densityGrid) pincodeIndex {
	pincodes, regions := pincodeIndex{}, map[int]region{}
	officesByCode := groupBy(offices, func(office PostOffice) int { return office.Pincode })
	for prefix, regionOutlets := range groupBy(outlets, func(s *station.Station) int { return getRegionPrefix(getCode(s)) }) {
		if prefix == 0 {
			continue
		}
		regions[prefix] = buildRegion(regionOutlets, towns, officesByCode, mentions, density)
		for _, pincode := range regions[prefix].located {
			pincodes[pincode.Code] = pincode
		}
	}
	for code := range officesByCode {
		if r := regions[getRegionPrefix(code)]; pincodes[code] == nil && len(r.located) > 0 {
			pincodes[code] = r.estimatePincode(code, officesByCode, mentions)
		}
	}
	return pincodes
}

// getCode returns zero for an outlet without a PIN code.
func getCode(outlet *station.Station) int {
	code, _ := strconv.Atoi(outlet.Pincode)
	return code
}

func getRegionPrefix(code int) int {
	if code/10 == lakshadweepPrefix {
		return lakshadweepPrefix
	}
	return code / codesPerRegion
}

// buildRegion ignores the outlets far outside the region, whose PIN code is mistyped.
func buildRegion(outlets []*station.Station, towns townIndex, officesByCode map[int][]PostOffice, mentions mentionIndex, density densityGrid) region {
	centre, spreadKm := station.MeasureSpread(outlets)
	r := region{centre: centre, radiusKm: max(minRegionRadiusKm, regionRadiusFactor*spreadKm), density: density}

	outletsByCode := groupBy(slices.DeleteFunc(outlets, func(s *station.Station) bool { return !r.contains(s.Position) }), getCode)
	for _, code := range slices.Sorted(maps.Keys(outletsByCode)) {
		if town := findCommonTown(outletsByCode[code], towns); town != nil {
			r.located = append(r.located, &Pincode{code, findDensestCentre(createSamples(outletsByCode[code]), pincodeRadiusKm), town})
		}
	}
	r.located = r.removeOutliers(outletsByCode, officesByCode, mentions)
	return r
}

func (r region) contains(position station.Position) bool {
	return position.DistanceKm(r.centre) <= r.radiusKm
}

// findCommonTown returns the town that most outlets name, with more weight for a larger town. It returns nil when no outlet has a town.
func findCommonTown(outlets []*station.Station, towns townIndex) (best *Town) {
	scores := map[*Town]float64{}
	for _, outlet := range outlets {
		if town := towns[townKey{outlet.State, outlet.City}]; town != nil {
			scores[&town.Town] += math.Log1p(float64(len(town.samples)))
			if scores[&town.Town] > scores[best] {
				best = &town.Town
			}
		}
	}
	return best
}

// estimatePincode places a PIN code without outlets by its offices' coordinates, else
// by the outlets whose address names its sub or head offices, else by the adjacent codes.
func (r region) estimatePincode(code int, officesByCode map[int][]PostOffice, mentions mentionIndex) *Pincode {
	var listed, mentioned []sample
	for _, office := range officesByCode[code] {
		if r.contains(office.Position) {
			listed = append(listed, sample{office.Position, 1})
		}
		if office.Type != BranchOffice {
			mentioned = append(mentioned, mentions.findNear(office.Name, r.centre, r.radiusKm)...)
		}
	}
	var position station.Position
	if samples := slices.Concat(listed, mentioned); len(samples) > 0 {
		position = findDensestCentre(samples, pincodeRadiusKm)
	} else {
		position = findMedianPosition(r.sampleAdjacentCodes(code, adjacentCodeCount, officesByCode))
	}
	return &Pincode{code, position, findNearestPincode(r.located, position).Town}
}

func findNearestPincode(pincodes []*Pincode, position station.Position) *Pincode {
	return slices.MinFunc(pincodes, func(a, b *Pincode) int {
		return cmp.Compare(a.Position.DistanceKm(position), b.Position.DistanceKm(position))
	})
}

// sampleAdjacentCodes returns up to count other located codes nearest to code by number, those of its district first.
func (r region) sampleAdjacentCodes(code, count int, officesByCode map[int][]PostOffice) (samples []sample) {
	getGap := func(other *Pincode) int {
		gap := max(other.Code-code, code-other.Code)
		if offices := officesByCode[other.Code]; len(offices) == 0 || offices[0].District != officesByCode[code][0].District {
			gap += codesPerRegion
		}
		return gap
	}
	adjacent := slices.SortedStableFunc(slices.Values(r.located), func(a, b *Pincode) int { return cmp.Compare(getGap(a), getGap(b)) })
	adjacent = slices.DeleteFunc(adjacent, func(other *Pincode) bool { return other.Code == code })
	for _, other := range adjacent[:min(count, len(adjacent))] {
		samples = append(samples, sample{other.Position, 1})
	}
	return samples
}

func (pincodes pincodeIndex) list() []*Pincode {
	return slices.SortedFunc(maps.Values(pincodes), func(a, b *Pincode) int { return cmp.Compare(a.Code, b.Code) })
}
