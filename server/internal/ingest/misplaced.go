package ingest

import (
	"math"

	"sahifuel/server/internal/station"
)

const (
	// Two outlets cannot show which of them is misplaced.
	minPincodeOutletCount = 3
	// A wrong specialty pin costs a rider a long detour, so its limit is tighter.
	maxPincodeDistanceKm          = 50
	maxSpecialtyPincodeDistanceKm = 25
	// A desert or mountain PIN code is large, so the limit grows with its outlets' median distance.
	maxPincodeSpreadFactor = 5
)

// markMisplacedStations sets PincodeDistanceKm on the stations that are far from the median position of their PIN code.
func markMisplacedStations(stations []station.Station) {
	stationsByPincode := map[string][]*station.Station{}
	for i := range stations {
		s := &stations[i]
		s.PincodeDistanceKm = 0
		if s.Pincode != "" && !s.Retired {
			stationsByPincode[s.Pincode] = append(stationsByPincode[s.Pincode], s)
		}
	}
	for _, group := range stationsByPincode {
		if len(group) >= minPincodeOutletCount {
			markMisplacedInPincode(group)
		}
	}
}

func markMisplacedInPincode(group []*station.Station) {
	centre, spreadKm := station.MeasureSpread(group)
	for _, s := range group {
		limitKm := float64(maxPincodeDistanceKm)
		if s.HasSpecialty() {
			limitKm = maxSpecialtyPincodeDistanceKm
		}
		if distanceKm := centre.DistanceKm(s.Position); distanceKm > max(limitKm, maxPincodeSpreadFactor*spreadKm) {
			s.PincodeDistanceKm = int(math.Round(distanceKm))
		}
	}
}
