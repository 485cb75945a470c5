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
	// codesPerRegion codes share their first three digits, and lie in a city or a few districts.
	codesPerRegion    = 1000
	minRegionRadiusKm = 40
	// regionRadiusFactor multiplies the median distance of a region's outlets from its centre.
	regionRadiusFactor = 5
	// Lakshadweep's codes, 682551 to 682559, share their first digits with Kochi's.
	lakshadweepPrefix = 68255
)

type pincodeIndex map[int]*Pincode

// region is the area of the PIN codes that share their first three digits.
type region struct {
	centre        station.Position
	radiusKm      float64
	outletsByCode map[int][]*station.Station
	officesByCode map[int][]PostOffice
	// located holds the PIN codes that have outlets, in ascending order, each at the densest group of them.
	located []*Pincode
}

// buildPincodes places each PIN code of the outlets and the directory. It leaves out a region without outlets.
func buildPincodes(outlets []*station.Station, offices []PostOffice, towns townIndex, mentions mentionIndex, density densityGrid) pincodeIndex {
	pincodes := pincodeIndex{}
	officesByRegion := groupBy(offices, func(office PostOffice) int { return getRegionPrefix(office.Pincode) })
	for prefix, regionOutlets := range groupBy(outlets, func(s *station.Station) int { return getRegionPrefix(getCode(s)) }) {
		if prefix == 0 {
			continue
		}
		r := buildRegion(regionOutlets, officesByRegion[prefix], towns)
		if len(r.located) == 0 {
			continue
		}
		for _, pincode := range r.located {
			pincodes[pincode.Code] = pincode
		}
		for code := range r.officesByCode {
			position := r.locateCode(code, mentions, density)
			town := cmp.Or(pincodes[code], findNearestPincode(r.located, position)).Town
			pincodes[code] = &Pincode{code, position, town}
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
func buildRegion(outlets []*station.Station, offices []PostOffice, towns townIndex) region {
	centre, spreadKm := station.MeasureSpread(outlets)
	r := region{centre: centre, radiusKm: max(minRegionRadiusKm, regionRadiusFactor*spreadKm)}
	r.officesByCode = groupBy(offices, func(office PostOffice) int { return office.Pincode })
	r.outletsByCode = groupBy(slices.DeleteFunc(outlets, func(s *station.Station) bool { return !r.contains(s.Position) }), getCode)
	for _, code := range slices.Sorted(maps.Keys(r.outletsByCode)) {
		if town := findCommonTown(r.outletsByCode[code], towns); town != nil {
			r.located = append(r.located, &Pincode{code, findDensestCentre(createSamples(r.outletsByCode[code]), pincodeRadiusKm), town})
		}
	}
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

func findNearestPincode(pincodes []*Pincode, position station.Position) *Pincode {
	return slices.MinFunc(pincodes, func(a, b *Pincode) int {
		return cmp.Compare(a.Position.DistanceKm(position), b.Position.DistanceKm(position))
	})
}

func (pincodes pincodeIndex) list() []*Pincode {
	return slices.SortedFunc(maps.Values(pincodes), func(a, b *Pincode) int { return cmp.Compare(a.Code, b.Code) })
}
