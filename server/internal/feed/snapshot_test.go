package feed_test

import (
	"os"
	"path/filepath"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/api"
	"sahifuel/server/internal/feed"
	"sahifuel/server/internal/source"
	"sahifuel/server/internal/source/dataset"
	"sahifuel/server/internal/station"
	"sahifuel/server/internal/storage/storagetest"
)

// readSnapshot reads the real snapshot of date from the parent of OUTLET_DATASET_DIR.
func readSnapshot(t *testing.T, date string) []source.Outlet {
	if os.Getenv("OUTLET_DATASET_DIR") == "" {
		t.Skip("OUTLET_DATASET_DIR is not set")
	}
	directory := filepath.Join(os.Getenv("OUTLET_DATASET_DIR"), "..", date)
	if _, err := os.Stat(directory); err != nil {
		t.Skipf("no snapshot at %s", directory)
	}
	outlets, err := dataset.Read(t.Context(), directory, func(int, int) {})
	require.NoError(t, err)
	return outlets
}

// findNearest returns the nearest station that lists productName, or any product when that is empty.
func findNearest(content api.StationFeed, origin station.Position, productName string) (id string, distanceKm float64) {
	for _, s := range content.Stations {
		matches := slices.ContainsFunc(content.Products, func(product api.StationProduct) bool {
			return product.StationID == s.ID && (productName == "" || product.ProductName == productName)
		})
		if km := origin.DistanceKm(station.Position{Lat: s.Lat, Lng: s.Lng}); matches && (id == "" || km < distanceKm) {
			id, distanceKm = s.ID, km
		}
	}
	return id, distanceKm
}

func TestOctoberSnapshot(t *testing.T) {
	t.Parallel()
	outlets := readSnapshot(t, "2026-10-03")
	store := storagetest.Open(t)
	summary := importOutlets(t, store, outlets...)
	published := loadStationSet(t, store)
	document := buildStations(t, published, nil, 365)
	content := decodeStations(t, document)

	t.Run("has the expected counts", func(t *testing.T) {
		productCounts := map[string]int{}
		for _, product := range content.Products {
			if product.Grade != api.GradeE20 {
				productCounts[product.ProductName]++
			}
		}
		assert.Len(t, content.Stations, 815)
		assert.Equal(t, map[string]int{"XP100": 241, "Power 100": 333, "Speed 100": 226, "E85": 15}, productCounts)
		assert.Equal(t, 684, summary.Withheld)
		assert.Equal(t, 103652, summary.Added)
	})

	t.Run("has hours for the IndianOil and HP stations", func(t *testing.T) {
		assert.Len(t, slices.DeleteFunc(slices.Clone(content.Stations), func(s api.Station) bool { return s.OpeningHours == nil }), 574)
	})

	t.Run("publishes no years-old price", func(t *testing.T) {
		assert.InDelta(t, 452, summary.PriceOutliers, 5)
		assert.False(t, slices.ContainsFunc(published.E20Only, func(s *station.Station) bool { return s.Products[0].Price == 6471 }))
	})

	t.Run("queues a Bengaluru address in Mysuru", func(t *testing.T) {
		misplaced, err := store.ListMisplacedStationIDs(t.Context(), 1)
		require.NoError(t, err)
		assert.Contains(t, misplaced.Items, "iocl-197312")
	})

	t.Run("keeps stations without a price or phone", func(t *testing.T) {
		var unpricedIDs []string
		for _, product := range content.Products {
			if product.ProductName == "XP100" && product.PricePerLitre == nil {
				unpricedIDs = append(unpricedIDs, product.StationID)
			}
		}
		assert.Len(t, unpricedIDs, 7)
		assert.Contains(t, unpricedIDs, "iocl-102639")
		assert.True(t, slices.ContainsFunc(content.Stations, func(s api.Station) bool { return s.ID == "bpcl-0000142009" && s.Phone == nil }))
	})

	t.Run("has the expected nearest stations", func(t *testing.T) {
		for _, test := range []struct {
			lat, lng                float64
			productName, expectedID string
			expectedKm              float64
		}{
			{12.9756, 77.6066, "", "bpcl-0000104480", 0.49},
			{12.9756, 77.6066, "XP100", "iocl-183339", 0.54},
			{23.2324, 87.0716, "", "iocl-195973", 42.29},
			{34.1526, 77.5771, "", "bpcl-0000139958", 271.15},
		} {
			id, distanceKm := findNearest(content, station.Position{Lat: test.lat, Lng: test.lng}, test.productName)
			assert.Equal(t, test.expectedID, id)
			assert.InDelta(t, test.expectedKm, distanceKm, 0.005)
		}
	})

	t.Run("fits the size limits with Brotli", func(t *testing.T) {
		e20Document, _, err := feed.BuildE20(published.E20Only)
		require.NoError(t, err)
		for maxBytes, document := range map[int]feed.Document{55_000: document, 3_500_000: e20Document} {
			payload, err := document.Compress()
			require.NoError(t, err)
			assert.LessOrEqual(t, len(payload.Brotli), maxBytes)
		}
	})

	t.Run("changes nothing when repeated", func(t *testing.T) {
		repeated := importOutlets(t, store, outlets...)
		assert.Zero(t, repeated.Added+repeated.Changed)
	})
}

func TestSnapshotsInSequence(t *testing.T) {
	t.Parallel()
	september, october, july := readSnapshot(t, "2026-09-08"), readSnapshot(t, "2026-10-03"), readSnapshot(t, "2026-07-22")
	store := storagetest.Open(t)
	importOutlets(t, store, september...)
	summary := importOutlets(t, store, october...)
	before := loadStationSet(t, store)

	t.Run("ordinary growth is not held", func(t *testing.T) {
		assert.Empty(t, summary.Held)
	})

	t.Run("West Bengal keeps its 28 earlier Power 100 stations", func(t *testing.T) {
		stationCount := 0
		for _, s := range before.Specialty {
			if s.State == "West Bengal" && s.Products[0].Name == "Power 100" {
				stationCount++
			}
		}
		assert.Equal(t, 28, stationCount)
	})

	t.Run("a collapsed older run removes nothing and moves no date back", func(t *testing.T) {
		importOutlets(t, store, july...)
		after := loadStationSet(t, store)
		stationsByID := map[string]*station.Station{}
		for _, s := range slices.Concat(after.Specialty, after.E20Only) {
			stationsByID[s.ID] = s
		}
		for _, expected := range slices.Concat(before.Specialty, before.E20Only) {
			actual := stationsByID[expected.ID]
			require.NotNil(t, actual, expected.ID)
			require.Equal(t, expected.Products, actual.Products, expected.ID)
			require.Equal(t, expected.ConfirmedAt(), actual.ConfirmedAt(), expected.ID)
		}
	})
}
