package place_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/place"
	"sahifuel/server/internal/station"
)

// newOutlet returns an outlet on the meridian 76° E, where 0.01° is 1.1 km.
func newOutlet(city, pincode, address string, lat float64) *station.Station {
	return &station.Station{Details: station.Details{
		City: city, State: "Karnataka", Pincode: pincode, Address: address, Position: station.Position{Lat: lat, Lng: 76},
	}}
}

func newOutlets(city, pincode, address string, lats ...float64) (outlets []*station.Station) {
	for _, lat := range lats {
		outlets = append(outlets, newOutlet(city, pincode, address, lat))
	}
	return outlets
}

func TestTownIsAtItsDensestOutletsAndNotAtItsDistrictsMedian(t *testing.T) {
	outlets := newOutlets("Hassan", "573201", "", 13.9, 13.7, 13.5, 13.3, 13.02, 13.01, 13)

	towns := place.BuildGazetteer(outlets, nil).Towns

	require.Equal(t, []*place.Town{
		{Name: "Hassan", State: "Karnataka", Position: station.Position{Lat: 13.01, Lng: 76}, OutletCount: 7},
	}, towns)
}

func TestMainTownPincodeOutweighsASlightlyLargerGroup(t *testing.T) {
	outlets := append(newOutlets("Mandya", "571428", "", 12.9, 12.9, 12.9), newOutlets("Mandya", "571001", "", 12.5, 12.5)...)

	require.InDelta(t, 12.5, place.BuildGazetteer(outlets, nil).Towns[0].Position.Lat, 1e-9)
}

func TestTownMovesToThePostOfficeOfItsName(t *testing.T) {
	outlets := append(newOutlets("Hassan", "573103", "", 13.3, 13.3, 13.3, 13.3), newOutlet("Hassan", "573201", "", 13))
	offices := []place.PostOffice{{Name: "Hassan", Pincode: 573201, Type: place.HeadOffice}}

	require.InDelta(t, 13, place.BuildGazetteer(outlets, offices).Towns[0].Position.Lat, 1e-9)
}

func TestDistrictTownMovesToTheHeadOfficeWhoseNameStartsWithIt(t *testing.T) {
	outlets := append(newOutlets("Hassan", "573103", "", 13.3, 13.3, 13.3, 13.3), newOutlet("Gorur", "573201", "", 13))
	for officeType, expectedLat := range map[place.OfficeType]float64{place.HeadOffice: 13, place.SubOffice: 13.3} {
		offices := []place.PostOffice{{Name: "Hassan Fort", Pincode: 573201, Type: officeType, District: "Hassan"}}

		require.InDelta(t, expectedLat, place.BuildGazetteer(outlets, offices).Towns[1].Position.Lat, 1e-9, officeType)
	}
}

func TestTownIgnoresADistantPostOfficeOfItsName(t *testing.T) {
	outlets := append(newOutlets("Rampur", "573103", "", 13.5), newOutlet("Bidar", "585401", "", 17.9))
	offices := []place.PostOffice{{Name: "Rampur", Pincode: 585401, Type: place.SubOffice}}

	require.InDelta(t, 13.5, place.BuildGazetteer(outlets, offices).Towns[1].Position.Lat, 1e-9)
}

func TestTownCountsTheNearbyOutletsThatMentionIt(t *testing.T) {
	outlets := append(newOutlets("Hassan", "573115", "Temple Street Belur", 13.16, 13.17), newOutlet("Belur", "573115", "", 13.16))
	outlets = append(outlets, newOutlet("Hassan", "573115", "Belur Road", 13.15), newOutlet("Hassan", "573201", "Belur", 12.9))

	require.Equal(t, 3, place.BuildGazetteer(outlets, nil).Towns[0].OutletCount)
}

func TestTownCountsHalfOfTheOutletsOnItsRoads(t *testing.T) {
	outlets := append(newOutlets("Hassan", "573201", "Belur Road", 13, 13, 13, 13), newOutlet("Belur", "573115", "", 13.16))

	require.Equal(t, 3, place.BuildGazetteer(outlets, nil).Towns[0].OutletCount)
}

func TestTownIsTheNamesakeOfItsStateThatAddressesMention(t *testing.T) {
	outlets := append(newOutlets("Belur", "580011", "", 15.5), newOutlet("Belur", "573115", "", 13.16), newOutlet("Hassan", "573115", "Belur Road", 13.15))

	require.InDelta(t, 13.16, place.BuildGazetteer(outlets, nil).Towns[0].Position.Lat, 1e-9)
}
