package place

import (
	"slices"

	"sahifuel/server/internal/station"
)

const (
	// referenceCodeCount adjacent codes give the area in which a PIN code is expected.
	referenceCodeCount = 6
	// An outlier is farther from the adjacent codes' centre than both minOutlierDistanceKm
	// and outlierDistanceFactor times their median distance from it.
	minOutlierDistanceKm  = 15
	outlierDistanceFactor = 2
)

// removeOutliers returns the located codes, each placed without its outliers. It leaves out a code whose
// only outlet is an outlier, to be estimated. A code stays where it is when all of several outlets are outliers.
func (r region) removeOutliers(outletsByCode map[int][]*station.Station, officesByCode map[int][]PostOffice, mentions mentionIndex) (located []*Pincode) {
	for _, pincode := range r.located {
		outlets := outletsByCode[pincode.Code]
		inliers := r.selectInliers(pincode.Code, outlets, officesByCode, mentions)
		switch {
		case len(inliers) > 0 && len(inliers) < len(outlets):
			located = append(located, &Pincode{pincode.Code, findDensestCentre(createSamples(inliers), pincodeRadiusKm), pincode.Town})
		case len(inliers) > 0 || len(outlets) > 1:
			located = append(located, pincode)
		}
	}
	return located
}

// selectInliers returns the outlets that lie near the codes adjacent to code, or that mention one of its offices.
func (r region) selectInliers(code int, outlets []*station.Station, officesByCode map[int][]PostOffice, mentions mentionIndex) []*station.Station {
	offices := officesByCode[code]
	if len(offices) == 0 || len(r.located) <= referenceCodeCount {
		return outlets
	}
	adjacent := r.sampleAdjacentCodes(code, referenceCodeCount, officesByCode)
	centre := findMedianPosition(adjacent)
	// Outside cities, a remote valley can have a code adjacent to those of a town.
	if r.density.getUrbanity(centre) < minCityUrbanity {
		return outlets
	}
	spreadKm := findMedianDistanceKm(adjacent, centre)
	return slices.DeleteFunc(slices.Clone(outlets), func(outlet *station.Station) bool {
		return outlet.Position.DistanceKm(centre) > max(minOutlierDistanceKm, outlierDistanceFactor*spreadKm) &&
			!slices.ContainsFunc(offices, func(office PostOffice) bool { return mentions.includes(office.Name, outlet) })
	})
}

func findMedianDistanceKm(samples []sample, centre station.Position) float64 {
	distancesKm := make([]float64, len(samples))
	for i, s := range samples {
		distancesKm[i] = s.DistanceKm(centre)
	}
	return station.FindMedian(distancesKm)
}
