package place

import (
	"maps"
	"slices"
	"strconv"

	"sahifuel/server/internal/station"
)

const pincodeRadiusKm = 3

func buildPincodes(outlets []*station.Station) []*Pincode {
	samplesByCode := map[int][]sample{}
	for _, outlet := range outlets {
		if code, err := strconv.Atoi(outlet.Pincode); err == nil {
			samplesByCode[code] = append(samplesByCode[code], sample{outlet.Position, 1})
		}
	}
	var pincodes []*Pincode
	for _, code := range slices.Sorted(maps.Keys(samplesByCode)) {
		pincodes = append(pincodes, &Pincode{Code: code, Position: findDensestCentre(samplesByCode[code], pincodeRadiusKm)})
	}
	return pincodes
}
