package feed_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/ingest"
	"sahifuel/server/internal/source/manual"
	"sahifuel/server/internal/source/sourcetest"
	"sahifuel/server/internal/station"
)

var expiryTime = station.DayOf(sourcetest.GetTime(366)).Start()

// startPublisherWithManualListing adds a manual E85 listing to the E20 station iocl-2.
func startPublisherWithManualListing(t *testing.T) *runningPublisher {
	p, today := startPublisher(t), station.DayOf(sourcetest.GetTime(0))
	product := station.Product{Name: "E85", Grade: station.GradeE85, SourceKind: station.SourceManual, SourceName: "Site visit", VerifiedAt: today.Start()}
	_, err := ingest.ApplyManual(t.Context(), p.store, ingest.ManualImport{Rows: []manual.Row{{StationID: "iocl-2", Product: product}}, Today: today})
	require.NoError(t, err)
	return p
}

func TestManualListingLeavesARunningFeedAtMidnight(t *testing.T) {
	p := startPublisherWithManualListing(t)

	require.Len(t, decodeStations(t, p.pollAt(expiryTime.Add(-time.Second))).Stations, 2)
	require.Len(t, decodeStations(t, p.pollAt(expiryTime)).Stations, 1)
}

func TestStationWhoseManualListingExpiredReachesE20Downloads(t *testing.T) {
	p := startPublisherWithManualListing(t)

	require.Regexp(t, `"e20Changes":.*"iocl-2"`, string(p.pollAt(expiryTime).Body))
}
