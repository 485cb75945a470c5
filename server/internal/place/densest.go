package place

import (
	"cmp"
	"math"
	"slices"

	"sahifuel/server/internal/station"
)

// maxCandidateCount bounds the time that one search takes to a multiple of the sample count.
const maxCandidateCount = 1000

// sample is one piece of evidence for where a place lies.
type sample struct {
	station.Position
	weight float64
}

func createSamples(outlets []*station.Station) []sample {
	samples := make([]sample, len(outlets))
	for i, outlet := range outlets {
		samples[i] = sample{outlet.Position, 1}
	}
	return samples
}

// findDensestCentre returns the median position of the densest group of samples, whose
// radius is about radiusKm. Of equally dense groups it takes the first. samples must not be empty.
func findDensestCentre(samples []sample, radiusKm float64) station.Position {
	var peak station.Position
	maxDensity := 0.0
	for i := 0; i < len(samples); i += 1 + len(samples)/maxCandidateCount {
		if density := getDensity(samples, samples[i].Position, radiusKm); density > maxDensity {
			peak, maxDensity = samples[i].Position, density
		}
	}
	return findMedianPosition(slices.DeleteFunc(slices.Clone(samples), func(s sample) bool { return s.DistanceKm(peak) > 2*radiusKm }))
}

// getDensity sums the weights of samples under a kernel that falls to a quarter at radiusKm from centre.
func getDensity(samples []sample, centre station.Position, radiusKm float64) float64 {
	latScale := station.KmPerLatitudeDegree / radiusKm
	lngScale := latScale * math.Cos(centre.Lat*math.Pi/180)
	density := 0.0
	for _, s := range samples {
		north, east := (s.Lat-centre.Lat)*latScale, (s.Lng-centre.Lng)*lngScale
		falloff := 1 + north*north + east*east
		density += s.weight / (falloff * falloff)
	}
	return density
}

// findMedianPosition returns the weighted medians of the latitudes and the longitudes of samples, which must not be empty.
func findMedianPosition(samples []sample) station.Position {
	return station.Position{
		Lat: findWeightedMedian(samples, func(s sample) float64 { return s.Lat }),
		Lng: findWeightedMedian(samples, func(s sample) float64 { return s.Lng }),
	}
}

// findWeightedMedian returns the mean of two values when exactly half of the weight lies on either side.
func findWeightedMedian(samples []sample, getValue func(sample) float64) float64 {
	sorted := slices.SortedFunc(slices.Values(samples), func(a, b sample) int { return cmp.Compare(getValue(a), getValue(b)) })
	surplus := 0.0
	for _, s := range sorted {
		surplus += s.weight
	}
	i := 0
	for ; surplus > 2*sorted[i].weight && i < len(sorted)-1; i++ {
		surplus -= 2 * sorted[i].weight
	}
	if surplus == 2*sorted[i].weight {
		return (getValue(sorted[i]) + getValue(sorted[i+1])) / 2
	}
	return getValue(sorted[i])
}
