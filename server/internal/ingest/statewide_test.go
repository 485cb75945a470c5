package ingest_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/ingest"
)

func TestListingAtOverHalfOfAtLeast20OutletsIsWithheld(t *testing.T) {
	for name, test := range map[string]struct{ listingCount, outletCount, expectedWithheld int }{
		"11 of 20": {11, 20, 11},
		"10 of 20": {10, 20, 0},
		"19 of 19": {19, 19, 0},
	} {
		t.Run(name, func(t *testing.T) {
			outlets := append(newOutlets(1, test.listingCount, 0, "XP100", "Petrol"),
				newOutlets(test.listingCount+1, test.outletCount, 0, "Petrol")...)

			require.Equal(t, test.expectedWithheld, newFixture(t).applyComplete(outlets...).Withheld)
		})
	}
}

func TestPreviouslyPublishedListingSurvivesPriceTable(t *testing.T) {
	f := newFixture(t)
	f.applyComplete(append(newOutlets(2, 20, 0, "Petrol"), newOutlet(1, 0, "XP100"))...)

	f.applyComplete(newOutlets(1, 20, 1, "XP100")...)
	f.applyComplete(newOutlets(1, 20, 2, "XP100")...)

	require.Equal(t, []string{"XP100 2026-01-03"}, f.formatProducts("iocl-1"))
	require.Equal(t, []string{"XP100 2026-01-03 withheld"}, f.formatProducts("iocl-2"))
}

func TestPartialRunIsJudgedAgainstAllStoredOutlets(t *testing.T) {
	f := newFixture(t)
	f.applyComplete(newOutlets(1, 50, 0, "Petrol")...)

	require.Zero(t, f.applyRun(ingest.Run{Outlets: newOutlets(1, 25, 1, "XP100"), Force: true}).Withheld)
	require.Equal(t, 1, f.applyPartial(removeDetails(newOutlet(26, 2, "XP100"))).Withheld)
}

func TestWithdrawnPriceTableReleasesOnlyRecapturedListings(t *testing.T) {
	f := newFixture(t)
	f.applyComplete(newOutlets(1, 20, 0, "XP100")...)

	f.applyPartial(append(newOutlets(3, 20, 1, "Petrol"), newOutlet(1, 1, "XP100"))...)

	require.Equal(t, []string{"XP100 2026-01-02"}, f.formatProducts("iocl-1"))
	require.Equal(t, []string{"XP100 2026-01-01 withheld"}, f.formatProducts("iocl-2"))
}
