// Package place derives the positions of towns, neighbourhoods and PIN codes from the
// outlets and India Post's directory. It performs no I/O.
package place

import "sahifuel/server/internal/station"

// OfficeType is the rank of a post office.
type OfficeType string

// The office types. A branch office serves a village, under the PIN code of a sub or head office.
const (
	HeadOffice   OfficeType = "HO"
	SubOffice    OfficeType = "SO"
	BranchOffice OfficeType = "BO"
)

// PostOffice is one row of India Post's directory.
type PostOffice struct {
	// Name excludes the office type.
	Name     string
	Pincode  int
	Type     OfficeType
	District string
	// Position is zero when the directory gives none.
	Position station.Position
}

func (office PostOffice) isBranch() bool {
	return office.Type == BranchOffice
}

// Town is a city, town, village or district that an outlet gives as its city.
type Town struct {
	Name     string
	State    string
	Position station.Position
	// OutletCount counts the outlets that give the town as their city or, if more, the nearby ones
	// that mention it. It adds half of those on the roads that lead there.
	OutletCount int
}

// Pincode is the area of one PIN code.
type Pincode struct {
	Code     int
	Position station.Position
	// Town is the town that most outlets there give as their city.
	Town *Town
}

// Neighbourhood is a named part of a city, or a town, village or district that no outlet gives as its city.
type Neighbourhood struct {
	Name     string
	Position station.Position
	Pincode  *Pincode
	// Weight ranks neighbourhoods of one name, on the scale of Town.OutletCount.
	Weight int
}

// Gazetteer holds every place that a rider can search for.
type Gazetteer struct {
	// Towns is ordered by state, then by name.
	Towns []*Town
	// Pincodes is ordered by code.
	Pincodes []*Pincode
	// Neighbourhoods is ordered by PIN code, then by name.
	Neighbourhoods []*Neighbourhood
}

// BuildGazetteer gives equal results for equal arguments. offices can be empty.
func BuildGazetteer(outlets []*station.Station, offices []PostOffice) Gazetteer {
	addressNames := groupByAddressName(outlets)
	mentions := indexMentions(outlets, offices, addressNames)
	towns := buildTowns(outlets, mentions)
	density := buildDensityGrid(outlets)
	pincodes := buildPincodes(outlets, offices, towns, mentions, density)
	officePlaces := locateOffices(offices, pincodes, mentions, density)
	towns.refine(officePlaces, mentions)
	return Gazetteer{
		Towns:          towns.list(),
		Pincodes:       pincodes.list(),
		Neighbourhoods: selectNeighbourhoods(density, towns, officePlaces, locateAddressNames(addressNames, pincodes, mentions)),
	}
}
