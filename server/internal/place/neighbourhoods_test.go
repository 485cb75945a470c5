package place_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/place"
	"sahifuel/server/internal/station"
)

func listNeighbourhoodNames(outlets []*station.Station, offices ...place.PostOffice) (names []string) {
	for _, neighbourhood := range place.BuildGazetteer(outlets, offices).Neighbourhoods {
		names = append(names, neighbourhood.Name)
	}
	return names
}

func newOffice(name string, officeType place.OfficeType) place.PostOffice {
	return place.PostOffice{Name: name, Pincode: 573201, Type: officeType}
}

// newCity returns enough outlets for a large city.
func newCity(name, pincode string, lat float64) []*station.Station {
	return newOutlets(name, pincode, "", slices.Repeat([]float64{lat}, 200)...)
}

func TestSubOfficeLiesAtItsPincode(t *testing.T) {
	gazetteer := place.BuildGazetteer(newOutlets("Hassan", "573201", "", 13), []place.PostOffice{newOffice("Fort", place.SubOffice)})

	require.Equal(t, []*place.Neighbourhood{
		{Name: "Fort", Position: station.Position{Lat: 13, Lng: 76}, Pincode: gazetteer.Pincodes[0], Weight: 1},
	}, gazetteer.Neighbourhoods)
}

func TestOfficeMovesToTheOutletsThatMentionIt(t *testing.T) {
	outlets := append(newOutlets("Hassan", "573201", "", 13), newOutlets("Hassan", "573202", "Plot 4 Vidya Nagar", 13.05, 13.05)...)

	neighbourhoods := place.BuildGazetteer(outlets, []place.PostOffice{newOffice("Vidyanagar", place.SubOffice)}).Neighbourhoods

	require.Len(t, neighbourhoods, 1)
	require.InDelta(t, 13.05, neighbourhoods[0].Position.Lat, 1e-9)
}

func TestRuralBranchOfficeCountsOnlyWhenAnOutletMentionsItOrItsRoad(t *testing.T) {
	outlets := []*station.Station{newOutlet("Hassan", "573201", "Village Kattaya", 13), newOutlet("Hassan", "573201", "Gorur Road", 13)}

	names := listNeighbourhoodNames(outlets,
		newOffice("Kattaya", place.BranchOffice), newOffice("Gorur", place.BranchOffice), newOffice("Dudda", place.BranchOffice))

	require.Equal(t, []string{"Gorur", "Kattaya"}, names)
}

func TestBranchOfficeOfAMetropolisNeedsNoMention(t *testing.T) {
	outlets := append(newCity("Hassan", "573201", 13), newCity("Hassan", "573201", 13)...)

	require.Equal(t, []string{"Dudda", "Dudda BK"}, listNeighbourhoodNames(outlets, newOffice("Dudda BK", place.BranchOffice)))
}

func TestAddressNameOfOutletsWithoutAPincodeTakesTheNearestOne(t *testing.T) {
	outlets := append(newOutlets("Hassan", "", "Kattaya", 13.01, 13.01), newOutlet("Hassan", "573201", "", 13.02))

	neighbourhoods := place.BuildGazetteer(outlets, nil).Neighbourhoods

	require.Len(t, neighbourhoods, 1)
	require.Equal(t, 573201, neighbourhoods[0].Pincode.Code)
}

func TestOfficeOutweighsItsNamesake(t *testing.T) {
	for name, test := range map[string]struct {
		officeType      place.OfficeType
		address         string
		expectedWeights []int
	}{
		"as a head office":           {place.HeadOffice, "", []int{3, 1}},
		"when a road bears its name": {place.SubOffice, "NH 75 Fort Road", []int{2, 1}},
	} {
		t.Run(name, func(t *testing.T) {
			outlets := []*station.Station{newOutlet("Bengaluru", "560001", test.address, 15), newOutlet("Hassan", "573201", "", 13)}
			offices := []place.PostOffice{{Name: "Fort", Pincode: 560001, Type: test.officeType}, newOffice("Fort", place.SubOffice)}

			neighbourhoods := place.BuildGazetteer(outlets, offices).Neighbourhoods

			require.Equal(t, test.expectedWeights, []int{neighbourhoods[0].Weight, neighbourhoods[1].Weight})
		})
	}
}

func TestOfficeOfATownsNameAddsNothing(t *testing.T) {
	require.Empty(t, listNeighbourhoodNames(newOutlets("Hassan", "573201", "", 13), newOffice("Hassan", place.HeadOffice)))
}

func TestOfficeOfAPartAlsoNamesTheWhole(t *testing.T) {
	names := listNeighbourhoodNames(newOutlets("Hassan", "573201", "", 13),
		newOffice("Kuvempu East", place.SubOffice), newOffice("Kuvempu West", place.SubOffice), newOffice("Model Town", place.SubOffice))

	require.Equal(t, []string{"Kuvempu", "Kuvempu East", "Kuvempu West", "Model Town"}, names)
}

func TestAddressNamesANeighbourhoodInACity(t *testing.T) {
	for address, expected := range map[string][]string{
		"Survey No 12, Kuvempu":          {"Kuvempu"},
		"Site 3 ABC Layout 1st Stage":    {"ABC Layout"},
		"Plot 5 Sector-62":               {"Sector 62"},
		"Near Bus Stand, Main Road, 4/B": nil,
	} {
		outlets := append(newCity("Hassan", "573201", 13), newOutlet("Hassan", "573201", address, 13))

		require.Equal(t, expected, listNeighbourhoodNames(outlets), address)
	}
}

func TestAddressNameOutsideCitiesNeedsTwoOutlets(t *testing.T) {
	outlets := append(newOutlets("Hassan", "573201", "Kattaya", 13, 13.01), newOutlet("Hassan", "573201", "Gorur", 13))

	require.Equal(t, []string{"Kattaya"}, listNeighbourhoodNames(outlets))
}

func TestNeighbourhoodOfALargeCityOutweighsItsNamesake(t *testing.T) {
	outlets := append(newCity("Bengaluru", "560001", 15), newOutlet("Hassan", "573201", "", 13))
	offices := []place.PostOffice{{Name: "Fort", Pincode: 560001, Type: place.SubOffice}, newOffice("Fort", place.SubOffice)}

	neighbourhoods := place.BuildGazetteer(outlets, offices).Neighbourhoods

	require.Equal(t, []int{4, 1}, []int{neighbourhoods[0].Weight, neighbourhoods[1].Weight})
}
