package collect_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/collection"
	"sahifuel/server/internal/locatormock"
	"sahifuel/server/internal/station"
)

func isEveryThird(requestNumber int) bool { return requestNumber%3 == 0 }

// The stored stations are 100 days old, so a run mistaken for complete would retire those it missed.
func TestFaultLosesNoStationAndRenewsOnlyConfirmedOnes(t *testing.T) {
	redirectToErrorPage := http.RedirectHandler("/error.html", http.StatusFound).ServeHTTP
	for name, test := range map[string]struct {
		brand                station.Brand
		options              collection.Options
		fault                locatormock.Fault
		expectedOutcome      collection.Outcome
		expectedRenewedCount int
	}{
		"403 mid-run":             {"iocl", sweep, locatormock.RespondWithStatus("500004", 403), "blocked", 8},
		"401 from the API":        {"bpcl", sweep, locatormock.RespondWithStatus("rolocators", 401), "blocked", 0},
		"robots.txt disallows":    {"iocl", sweep, locatormock.ReplaceText("/admin/", "/getPetrolPrices"), "blocked", 0},
		"intermittent 429":        {"hpcl", sweep, locatormock.ApplyWhen(isEveryThird, locatormock.RespondWithStatus("/", 429)), "complete", 12},
		"intermittent 503":        {"iocl", sweep, locatormock.ApplyWhen(isEveryThird, locatormock.RespondWithStatus("/", 503)), "complete", 12},
		"500 for one outlet":      {"iocl", sweep, locatormock.RespondWithStatus("outlet_id=500003", 500), "partial", 11},
		"500 for every cell":      {"bpcl", sweep, locatormock.RespondWithStatus("rolocators", 500), "failed", 0},
		"404 without NoDataFound": {"bpcl", sweep, locatormock.RespondWithStatus("rolocators", 404), "failed", 0},
		"all price replies empty": {"iocl", sweep, locatormock.RespondWithStatus("getPetrolPrices", 200), "failed", 0},
		"one price reply empty":   {"iocl", sweep, locatormock.RespondWithStatus("outlet_id=500003", 200), "complete", 11},
		"empty reply in refresh":  {"iocl", refresh, locatormock.RespondWithStatus("outlet_id=500003", 200), "partial", 3},
		"failed district sitemap": {"hpcl", sweep, locatormock.RespondWithStatus("pune", 404), "partial", 6},
		"district not in index":   {"hpcl", sweep, locatormock.ReplaceText("pune", "nagpur"), "partial", 6},
		"stale slug redirects":    {"hpcl", sweep, locatormock.Intercept("500003/Home", redirectToErrorPage), "complete", 12},
		"stale slug is 404":       {"iocl", sweep, locatormock.RespondWithStatus("500003/Home", 404), "complete", 12},
		"changed card markup":     {"hpcl", sweep, locatormock.ReplaceText("fule-price-card", "price-tile"), "failed", 0},
		"changed page markup":     {"iocl", sweep, locatormock.ReplaceText("GasStation", "Store"), "failed", 0},
		"renamed XP100 icon":      {"iocl", sweep, locatormock.ReplaceText("icn-xp", "icn-octane"), "partial", 8},
		"renamed Power 100":       {"hpcl", refresh, locatormock.ReplaceText("Power 100", "Power Century"), "failed", 0},
		"renamed price list":      {"bpcl", refresh, locatormock.ReplaceText("weekDayFuelPriceList", "prices"), "failed", 0},
		"renamed coordinates":     {"bpcl", refresh, locatormock.ReplaceText("geoPoint", "location"), "failed", 0},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t, test.brand, 12)
			before := f.importOutlets(100)
			f.mock.SetFault(test.fault)

			run := f.collectOutlets(test.options)

			after := listStations(t, f.store)
			assert.Equal(t, test.expectedOutcome, run.Outcome, run.LastError)
			require.Equal(t, removeDates(before), removeDates(after))
			assert.Len(t, listRenewedIDs(before, after), test.expectedRenewedCount)
		})
	}
}

func TestEmptyReplyLeavesAStoredStationUnchanged(t *testing.T) {
	f := newFixture(t, station.BrandIOCL, 12)
	before := f.importOutlets(40)
	f.mock.SetFault(locatormock.RespondWithStatus("outlet_id=500000", http.StatusOK))

	run := f.collectOutlets(sweep)

	assert.Equal(t, 1, run.EmptyOutletCount)
	assert.Equal(t, before[0], listStations(t, f.store)[0])
}

func TestBlockedRunSendsNoFurtherRequest(t *testing.T) {
	f := newFixture(t, station.BrandIOCL, 12)
	f.mock.SetFault(locatormock.RespondWithStatus("/Home", http.StatusForbidden))

	run := f.collectOutlets(sweep)

	assert.Contains(t, run.LastError, "access refused with HTTP status 403")
	assert.Len(t, f.mock.TakeRequests(), 4, "robots.txt, sitemap index, district sitemap, outlet page")
}

func TestRunStopsAfterConsecutiveFailures(t *testing.T) {
	f := newFixture(t, station.BrandBPCL, 1)
	f.mock.SetFault(locatormock.RespondWithStatus("rolocators", http.StatusBadRequest))

	f.collectOutlets(sweep)

	assert.Equal(t, 25, countRequests(f.mock.TakeRequests(), "rolocators"))
}

func TestPauseSetByAnotherProcessIsObeyed(t *testing.T) {
	f := newFixture(t, station.BrandIOCL, 3)
	require.NoError(t, f.store.PauseHost(t.Context(), f.mock.Settings.IOCLURL.Host, time.Hour))
	runID, runner := f.startRun(sweep), f.newRunner()
	ctx, cancel := context.WithTimeout(t.Context(), 500*time.Millisecond)
	defer cancel()

	_, err := runner.AdvanceRun(ctx, runID)

	require.ErrorIs(t, err, context.DeadlineExceeded)
	assert.Empty(t, f.mock.TakeRequests())
}

func TestRunOfAnotherFormatVersionFailsWithoutRequests(t *testing.T) {
	f := newFixture(t, station.BrandIOCL, 3)
	task, err := f.store.FindNextCollectionTask(t.Context(), f.startRun(sweep))
	require.NoError(t, err)
	_, err = f.store.FinishCollectionTask(t.Context(), *task, collection.Result{}, func(run *collection.Run) { run.FormatVersion = 99 })
	require.NoError(t, err)

	run := f.collectOutlets(sweep)

	assert.Equal(t, "run has format version 99, expected 1", run.LastError)
	assert.Empty(t, f.mock.TakeRequests())
}

func TestSweepRetiresAnAbsentOutletButNoUnreadableOne(t *testing.T) {
	f := newFixture(t, station.BrandIOCL, 120)
	before := f.importOutlets(100)
	f.mock.SetOutlets(f.outlets[1:])
	f.mock.SetFault(locatormock.RespondWithStatus("outlet_id=500003", http.StatusInternalServerError))

	run := f.collectOutlets(sweep)

	after := listStations(t, f.store)
	assert.Equal(t, collection.OutcomeComplete, run.Outcome)
	assert.True(t, after[0].Retired)
	assert.Equal(t, before[3], after[3])
}

func TestStaleSlugOfANewOutletIsSkipped(t *testing.T) {
	f := newFixture(t, station.BrandIOCL, 3)
	f.mock.SetFault(locatormock.RespondWithStatus("500001/Home", http.StatusNotFound))

	run := f.collectOutlets(sweep)

	assert.Equal(t, collection.OutcomeComplete, run.Outcome)
	assert.Len(t, listStations(t, f.store), 2)
}

func TestFirstSweepWithOnlyStaleSlugsFails(t *testing.T) {
	f := newFixture(t, station.BrandIOCL, 3)
	f.mock.SetFault(locatormock.RespondWithStatus("/Home", http.StatusNotFound))

	assert.Equal(t, collection.OutcomeFailed, f.collectOutlets(sweep).Outcome)
}
