package ingest_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/ingest"
	"sahifuel/server/internal/source/manual"
	"sahifuel/server/internal/station"
)

func TestDistanceFromPincodeIsStoredWhenImplausible(t *testing.T) {
	for name, test := range map[string]struct {
		productName  string
		distanceKm   float64
		otherOffsets []float64
		expectedKm   int
	}{
		"130 km from two others":      {"Petrol", 130, []float64{0, 0}, 130},
		"130 km from one other":       {"Petrol", 130, []float64{0}, 0},
		"30 km away":                  {"Petrol", 30, []float64{0, 0}, 0},
		"30 km away, with XP100":      {"XP100", 30, []float64{0, 0}, 30},
		"in a PIN code 120 km across": {"Petrol", 130, []float64{-60, -30, 0, 60}, 0},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			outlets := moveNorth(newOutlets(1, 1, 0, test.productName), test.distanceKm)
			for i, offsetKm := range test.otherOffsets {
				outlets = append(outlets, moveNorth(newOutlets(i+2, i+2, 0, "Petrol"), offsetKm)...)
			}

			f.applyComplete(outlets...)

			require.Equal(t, test.expectedKm, f.getStation("iocl-1").PincodeDistanceKm)
		})
	}
}

func TestStationIsNoLongerMisplacedOnceItsPincodeIsFixed(t *testing.T) {
	f := newFixture(t)
	require.Equal(t, 1, f.applyComplete(append(moveNorth(newOutlets(1, 1, 0), 130), newOutlets(2, 4, 0)...)...).Misplaced)
	fixed := moveNorth(newOutlets(1, 1, 1), 130)
	fixed[0].Details.Pincode = "577001"

	f.applyPartial(fixed...)

	require.Zero(t, f.getStation("iocl-1").PincodeDistanceKm)
}

func TestManualStationIsNoLongerMisplacedOnceARowFixesItsPincode(t *testing.T) {
	f := newFixture(t)
	f.saveStation(&station.Station{
		ID: "iocl-manual-1", Brand: station.BrandIOCL, SourceKind: station.SourceManual, DetailsCapturedAt: now,
		Details: station.Details{Position: station.Position{Lat: 14, Lng: 76}, Pincode: "573201"},
	})
	f.applyComplete(newOutlets(1, 3, 0)...)
	require.Equal(t, 111, f.getStation("iocl-manual-1").PincodeDistanceKm)
	row := manual.Row{StationID: "iocl-manual-1", Details: station.Details{Pincode: "577001"},
		Product: station.Product{Name: "E85", Grade: station.GradeE85, SourceKind: station.SourceManual, VerifiedAt: now}}

	_, err := ingest.ApplyManual(t.Context(), f.store, ingest.ManualImport{Rows: []manual.Row{row}, Today: station.DayOf(now)})

	require.NoError(t, err)
	require.Zero(t, f.getStation("iocl-manual-1").PincodeDistanceKm)
}
