package ingest_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/ingest"
	"sahifuel/server/internal/station"
)

func TestAbsentStationIsRetiredOnlyByCompleteRunOver90DaysNewer(t *testing.T) {
	for name, test := range map[string]struct {
		run      ingest.Run
		expected bool
	}{
		"91 days, 80% of outlets": {ingest.Run{Outlets: newOutlets(1, 8, 91), Complete: true}, true},
		"90 days":                 {ingest.Run{Outlets: newOutlets(1, 8, 90), Complete: true}, false},
		"70% of outlets":          {ingest.Run{Outlets: newOutlets(1, 7, 91), Complete: true}, false},
		"partial run":             {ingest.Run{Outlets: newOutlets(1, 9, 91)}, false},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.applyComplete(newOutlets(1, 10, 0)...)

			f.applyRun(test.run)

			require.Equal(t, test.expected, f.getStation("iocl-10").Retired)
		})
	}
}

func TestRunOfAnotherBrandRetiresNothing(t *testing.T) {
	f := newFixture(t)
	f.applyComplete(newOutlet(1, 0))
	other := newOutlet(1, 100)
	other.Brand = station.BrandHPCL

	require.Zero(t, f.applyComplete(other).Retired)
}

func TestRetiredStationReturnsOnlyWithRecentCapture(t *testing.T) {
	f := newFixture(t)
	f.applyComplete(newOutlets(1, 10, 0)...)
	f.applyComplete(newOutlets(1, 9, 100)...)

	f.applyPartial(newOutlet(10, 1))
	require.True(t, f.getStation("iocl-10").Retired)

	f.applyPartial(newOutlet(10, 101))
	require.False(t, f.getStation("iocl-10").Retired)
}

func TestManualStationIsNeverRetired(t *testing.T) {
	f := newFixture(t)
	f.applyComplete(newOutlets(1, 10, 0)...)
	manual := f.getStation("iocl-10")
	manual.SourceKind = station.SourceManual
	f.saveStation(manual)

	require.Zero(t, f.applyComplete(newOutlets(1, 9, 100)...).Retired)
}

// applyRunThatListsUnreadStation omits iocl-9 and iocl-10, but its source still lists iocl-10.
func applyRunThatListsUnreadStation(f fixture) ingest.Summary {
	f.applyComplete(newOutlets(1, 10, 0)...)
	return f.applyRun(ingest.Run{Outlets: newOutlets(1, 8, 100), Complete: true, ListedIDs: map[string]bool{"iocl-10": true}})
}

func TestListedButUnreadStationIsNotRetired(t *testing.T) {
	f := newFixture(t)

	summary := applyRunThatListsUnreadStation(f)
	f.applyPartial(newOutlet(1, 101))

	require.Equal(t, 1, summary.Retired)
	require.False(t, f.getStation("iocl-10").Retired)
}

func TestUnreadStationIsRetiredOnceItIsAbsent(t *testing.T) {
	f := newFixture(t)
	applyRunThatListsUnreadStation(f)

	f.applyComplete(newOutlets(1, 8, 107)...)

	require.True(t, f.getStation("iocl-10").Retired)
}
