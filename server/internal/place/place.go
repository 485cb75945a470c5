// Package place derives the positions of towns and PIN codes from the outlets that name them. It performs no I/O.
package place

import "sahifuel/server/internal/station"

// Town is a city, town, village or district that an outlet gives as its city.
type Town struct {
	Name        string
	State       string
	Position    station.Position
	OutletCount int
}

// Pincode is the area of one PIN code.
type Pincode struct {
	Code     int
	Position station.Position
}

// Gazetteer holds every place that a rider can search for.
type Gazetteer struct {
	// Towns is ordered by state, then by name.
	Towns []*Town
	// Pincodes is ordered by code.
	Pincodes []*Pincode
}

// BuildGazetteer gives equal results for equal arguments.
func BuildGazetteer(outlets []*station.Station) Gazetteer {
	return Gazetteer{Towns: buildTowns(outlets), Pincodes: buildPincodes(outlets)}
}
