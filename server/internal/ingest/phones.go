package ingest

import "sahifuel/server/internal/station"

const maxOutletsPerPhone = 10

// markSharedPhones flags the numbers that more than maxOutletsPerPhone outlets list.
func markSharedPhones(stations []station.Station) {
	outletCounts := make(map[string]int, len(stations))
	for i := range stations {
		if s := &stations[i]; s.Phone != "" && !s.Retired {
			outletCounts[s.Phone]++
		}
	}
	for i := range stations {
		stations[i].PhoneShared = outletCounts[stations[i].Phone] > maxOutletsPerPhone
	}
}
