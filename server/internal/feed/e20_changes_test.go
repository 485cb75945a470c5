package feed_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/api"
	"sahifuel/server/internal/correction"
	"sahifuel/server/internal/ingest"
	"sahifuel/server/internal/source"
	"sahifuel/server/internal/source/sourcetest"
	"sahifuel/server/internal/station"
	"sahifuel/server/internal/storage"
	"sahifuel/server/internal/storage/storagetest"
)

// openStoreWithBothPayloads stores iocl-1 with XP100 and Petrol, and iocl-2 to iocl-5 with Petrol.
func openStoreWithBothPayloads(t *testing.T) *storage.Store {
	store := storagetest.Open(t)
	importOutlets(t, store, append(newOutlets(2, 5, 0, "Petrol"), newOutlet(1, 0, "XP100", "Petrol"))...)
	return store
}

func importOnDay(t *testing.T, store *storage.Store, dayOffset int, outlets ...source.Outlet) {
	_, err := ingest.Apply(t.Context(), store, ingest.Run{Outlets: outlets, Complete: true}, sourcetest.GetTime(dayOffset))
	require.NoError(t, err)
}

func getE20Changes(t *testing.T, store *storage.Store, dayOffset int) *api.E20Changes {
	return decodeStations(t, buildStations(t, loadStationSet(t, store), nil, dayOffset)).E20Changes
}

func listStationIDs(changes *api.E20Changes) []string {
	var ids []string
	for _, s := range changes.Stations {
		ids = append(ids, s.ID)
	}
	return ids
}

func TestClosedStationIsRemovedFromAnE20Download(t *testing.T) {
	store := openStoreWithBothPayloads(t)

	saveCorrection(t, store, correction.Correction{StationID: "iocl-2", Kind: correction.KindCloseStation})

	require.Equal(t, &api.E20Changes{Stations: []api.Station{}, Products: []api.StationProduct{}, RemovedStationIds: []string{"iocl-2"}}, getE20Changes(t, store, 0))
}

func TestCorrectedE20StationIsInTheMainFeedsChanges(t *testing.T) {
	store := openStoreWithBothPayloads(t)

	saveCorrection(t, store, correction.Correction{StationID: "iocl-2", Kind: correction.KindSetPosition, Position: station.Position{Lat: 13.01, Lng: 76}})

	changes := getE20Changes(t, store, 0)
	require.Equal(t, []string{"iocl-2"}, listStationIDs(changes))
	require.InDelta(t, 13.01, changes.Stations[0].Lat, 1e-9)
}

func TestReopenedStationReturnsToAnE20Download(t *testing.T) {
	store := openStoreWithBothPayloads(t)
	id := saveCorrection(t, store, correction.Correction{StationID: "iocl-2", Kind: correction.KindCloseStation})

	require.NoError(t, store.UndoCorrection(t.Context(), id, "Asha", sourcetest.GetTime(60)))

	require.Equal(t, []string{"iocl-2"}, listStationIDs(getE20Changes(t, store, 60)))
}

func TestStationWhoseOnlyE0ProductIsRemovedIsAnE20Change(t *testing.T) {
	store := openStoreWithBothPayloads(t)

	saveCorrection(t, store, correction.Correction{StationID: "iocl-1", Kind: correction.KindRemoveProduct, ProductName: "XP100"})

	require.Equal(t, "Petrol", getE20Changes(t, store, 0).Products[0].ProductName)
}

func TestStationThatARunTakesOutOfTheMainFeedIsAnE20ChangeFor30Days(t *testing.T) {
	store := openStoreWithBothPayloads(t)

	importOnDay(t, store, 1, newOutlets(1, 5, 1, "Petrol")...)

	require.Equal(t, []string{"iocl-1"}, listStationIDs(getE20Changes(t, store, 31)))
	require.Nil(t, getE20Changes(t, store, 32))
}

func TestStationThatLosesAReleasedListingIsAnE20Change(t *testing.T) {
	store := storagetest.Open(t)
	importOutlets(t, store, newOutlets(1, 20, 0, "XP100", "Petrol")...)
	saveCorrection(t, store, correction.Correction{StationID: "iocl-1", Kind: correction.KindReleaseListing, ProductName: "XP100"})

	importOnDay(t, store, 60, newOutlets(1, 20, 60, "Petrol")...)

	require.Equal(t, []string{"iocl-1"}, listStationIDs(getE20Changes(t, store, 60)))
}

func TestRetiredStationIsRemovedFromAnE20Download(t *testing.T) {
	store := openStoreWithBothPayloads(t)

	importOnDay(t, store, 100, append(newOutlets(2, 4, 100, "Petrol"), newOutlet(1, 100, "XP100"))...)

	require.Equal(t, []string{"iocl-5"}, getE20Changes(t, store, 100).RemovedStationIds)
}

func TestCorrectedSpecialtyStationIsNoE20Change(t *testing.T) {
	store := openStoreWithBothPayloads(t)

	saveCorrection(t, store, correction.Correction{StationID: "iocl-1", Kind: correction.KindRemoveProduct, ProductName: "Petrol"})

	require.Nil(t, getE20Changes(t, store, 0))
}
