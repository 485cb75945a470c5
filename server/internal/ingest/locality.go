package ingest

import (
	"slices"

	"sahifuel/server/internal/normalize"
	"sahifuel/server/internal/spatial"
	"sahifuel/server/internal/station"
)

const (
	// neighbourCount outlets within neighbourRadiusKm supply the city names that an address can match.
	neighbourCount    = 15
	neighbourRadiusKm = 25
	// A majority is counted among the nearest majoritySampleSize of them.
	majoritySampleSize = 5
	minMajorityCount   = 2
	// Outlets at a border are often listed under the wrong state, so one in five may differ.
	minStatePercent = 80
	minCityPercent  = 60
)

// inferLocalities fills each city and state that the source left out from the
// neighbouring outlets, or leaves it empty where they disagree. Only values that
// a source stated count as evidence, so the result does not depend on earlier runs.
func inferLocalities(stations []station.Station) {
	var complete spatial.Index
	var incomplete []*station.Station
	for i := range stations {
		s := &stations[i]
		if s.CityInferred {
			s.City, s.CityInferred = "", false
		}
		if s.StateInferred {
			s.State, s.StateInferred = "", false
		}
		if s.City == "" || s.State == "" {
			incomplete = append(incomplete, s)
		} else if !s.Retired {
			complete.Add(s)
		}
	}
	for _, s := range incomplete {
		neighbours := complete.FindNearest(s.Position, neighbourCount, neighbourRadiusKm)
		if s.State == "" {
			s.State = findMajorityValue(neighbours, minStatePercent, func(n spatial.Neighbour) string { return n.State })
			s.StateInferred = s.State != ""
		}
		if s.City == "" {
			s.City = inferCity(s, neighbours)
			s.CityInferred = s.City != ""
		}
	}
}

// inferCity prefers a neighbour's city that the address names.
func inferCity(s *station.Station, neighbours []spatial.Neighbour) string {
	neighbours = slices.DeleteFunc(neighbours, func(n spatial.Neighbour) bool { return n.State != s.State })
	for _, placeName := range slices.Backward(normalize.ListPlaceNames(s.Address, s.State)) {
		if slices.ContainsFunc(neighbours, func(n spatial.Neighbour) bool { return n.City == placeName }) {
			return placeName
		}
	}
	return findMajorityValue(neighbours, minCityPercent, func(n spatial.Neighbour) string { return n.City })
}

// findMajorityValue returns the value that minPercent (over 50) of the nearest neighbours share, or the empty string.
func findMajorityValue(neighbours []spatial.Neighbour, minPercent int, getValue func(spatial.Neighbour) string) string {
	sample := neighbours[:min(majoritySampleSize, len(neighbours))]
	valueCounts := map[string]int{}
	for _, n := range sample {
		value := getValue(n)
		valueCounts[value]++
		if valueCounts[value] >= minMajorityCount && valueCounts[value]*100 >= len(sample)*minPercent {
			return value
		}
	}
	return ""
}
