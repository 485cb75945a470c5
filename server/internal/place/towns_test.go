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
