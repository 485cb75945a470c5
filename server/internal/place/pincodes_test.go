package place_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/place"
	"sahifuel/server/internal/station"
)

func getLatsByCode(outlets []*station.Station, offices ...place.PostOffice) map[int]float64 {
	lats := map[int]float64{}
	for _, pincode := range place.BuildGazetteer(outlets, offices).Pincodes {
		lats[pincode.Code] = pincode.Position.Lat
	}
	return lats
}

func TestPincodeIgnoresAnOutletFarOutsideItsRegion(t *testing.T) {
	outlets := append(newOutlets("Hassan", "573201", "", 13, 13, 13), newOutlet("Hassan", "573202", "", 20))

	require.Equal(t, map[int]float64{573201: 13}, getLatsByCode(outlets))
}

func TestLakshadweepIsARegionOfItsOwn(t *testing.T) {
	outlets := append(newOutlets("Kochi", "682001", "", 10, 10, 10), newOutlet("Kavaratti", "682555", "", 14))

	require.Equal(t, map[int]float64{682001: 10, 682555: 14}, getLatsByCode(outlets))
}

func TestPincodeWithoutOutletsIsEstimated(t *testing.T) {
	outlets := slices.Concat(
		newOutlets("Hassan", "573201", "", 13),
		newOutlets("Hassan", "573203", "", 13.125),
		newOutlets("Hassan", "573220", "Vidyanagar", 13.25),
	)
	for name, test := range map[string]struct {
		office      place.PostOffice
		expectedLat float64
	}{
		"at its office's coordinates":            {place.PostOffice{Name: "Fort", Position: station.Position{Lat: 13.2, Lng: 76}}, 13.2},
		"at the outlet that mentions its office": {place.PostOffice{Name: "Vidya Nagar"}, 13.25},
		"at the median of the adjacent codes":    {place.PostOffice{Name: "Fort"}, 13.125},
		"without coordinates outside its region": {place.PostOffice{Name: "Fort", Position: station.Position{Lat: 25, Lng: 85}}, 13.125},
	} {
		t.Run(name, func(t *testing.T) {
			test.office.Pincode, test.office.Type = 573202, place.SubOffice

			require.InDelta(t, test.expectedLat, getLatsByCode(outlets, test.office)[573202], 1e-9)
		})
	}
}

func TestPincodeWithoutOutletsLiesAtAMentionOfItsOffices(t *testing.T) {
	for name, test := range map[string]struct {
		officeType place.OfficeType
		address    string
	}{
		"a branch office":       {place.BranchOffice, "Village Gorur"},
		"the road to an office": {place.SubOffice, "Gorur Road"},
	} {
		t.Run(name, func(t *testing.T) {
			outlets := append(newOutlets("Hassan", "573201", "", 13), newOutlet("Hassan", "573220", test.address, 13.25))
			office := place.PostOffice{Name: "Gorur", Pincode: 573202, Type: test.officeType}

			require.InDelta(t, 13.25, getLatsByCode(outlets, office)[573202], 1e-9)
		})
	}
}

func TestCityPincodeWithoutOutletsIsCentralUnlessItHasVillages(t *testing.T) {
	outlets := newOutlets("Bengaluru", "560099", "", 13.2)
	for _, code := range []string{"560001", "560002", "560003"} {
		outlets = append(outlets, newOutlet("Bengaluru", code, "", 13))
	}
	for officeType, expectedLat := range map[place.OfficeType]float64{place.SubOffice: 13, place.BranchOffice: 13.2} {
		office := place.PostOffice{Name: "Fort", Pincode: 560100, Type: officeType}

		require.InDelta(t, expectedLat, getLatsByCode(outlets, office)[560100], 1e-9, officeType)
	}
}

func TestPincodeOfARegionWithoutOutletsIsLeftOut(t *testing.T) {
	office := place.PostOffice{Name: "Fort", Pincode: 110001, Type: place.SubOffice}

	require.Equal(t, map[int]float64{573201: 13}, getLatsByCode(newOutlets("Hassan", "573201", "", 13), office))
}
