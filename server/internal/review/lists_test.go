package review_test

import (
	"fmt"
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/collection"
	"sahifuel/server/internal/report"
	"sahifuel/server/internal/source/sourcetest"
	"sahifuel/server/internal/station"
)

// newPagedFixture has open reports at 21 stations, which fill two pages.
func newPagedFixture(t *testing.T) *fixture {
	f := newFixture(t)
	f.importOutlets(sourcetest.NewOutlets(2, 21, 0, "Petrol")...)
	for number := 1; number <= 21; number++ {
		f.saveReport(fmt.Sprint("iocl-", number), report.ReasonOther, "", "")
	}
	return f
}

func TestMostReportedStationComesFirst(t *testing.T) {
	f := newPagedFixture(t)
	f.saveReport("iocl-7", report.ReasonOther, "", "")

	assert.Equal(t, []string{"iocl-7", "iocl-1"}, f.getPage("/review").listTexts(".station-id")[:2])
}

func TestNextPageContinuesTheList(t *testing.T) {
	f := newPagedFixture(t)

	nextURL := f.getPage("/review").document.Find("[rel=next]").AttrOr("href", "")

	assert.Equal(t, []string{"iocl-21"}, f.getPage(nextURL).listTexts(".station-id"))
}

func TestPageNumberPastTheEndShowsTheLastPage(t *testing.T) {
	assert.Equal(t, []string{"Page 2 of 2"}, newPagedFixture(t).getPage("/review?page=99").listTexts(".pager"))
}

func TestNoteIsShownAsText(t *testing.T) {
	f := newFixture(t)
	f.saveReport("iocl-1", report.ReasonOther, "", "<script>alert(1)</script>")

	for _, target := range []string{"/review", stationPath} {
		assert.Equal(t, []string{"<script>alert(1)</script>"}, f.getPage(target).listTexts("blockquote"))
	}
}

// newWithheldFixture has 30 withheld XP100 listings, at iocl-10 to iocl-39.
func newWithheldFixture(t *testing.T) *fixture {
	f := newFixture(t)
	f.importOutlets(sourcetest.NewOutlets(10, 39, 0, "XP100")...)
	return f
}

func TestWithheldListingIsReleasedForOneStation(t *testing.T) {
	f := newWithheldFixture(t)

	f.clickButton(f.getPage("/review/withheld"), "Release", "")
	f.importOutlets(sourcetest.NewOutlets(10, 39, 1, "XP100")...)

	assert.Equal(t, []string{"iocl-1 XP100 110.5", "iocl-1 Petrol 110.5", "iocl-10 XP100 110.5"}, f.describeFeed())
	assert.Equal(t, 29, f.countQueue("/review/withheld"))
}

func TestUndoReturnsAReleasedListingToItsQueue(t *testing.T) {
	f := newWithheldFixture(t)
	released := f.clickButton(f.getPage("/review/withheld"), "Release", "")

	assert.Equal(t, []string{"XP100 · Karnataka 30"}, f.clickButton(released, "Undo", "").listTexts(".chips a"))
}

func TestPriceTypedBeforeReleaseIsPublished(t *testing.T) {
	f := newWithheldFixture(t)

	f.clickButton(f.getPage("/review/stations/iocl-10"), "Release XP100", "171.20")

	assert.Equal(t, "iocl-10 XP100 171.2", f.describeFeed()[2])
}

func TestReleaseOutlastsThePriceThatCameWithIt(t *testing.T) {
	f := newWithheldFixture(t)
	f.clickButton(f.getPage("/review/stations/iocl-10"), "Release XP100", "171.20")
	newer := newOutlet(10, 0, "XP100")
	newer.CapturedAt, newer.Products[0].PriceINR = time.Now().Add(time.Minute), 112

	f.importOutlets(newer)

	assert.Equal(t, "iocl-10 XP100 112", f.describeFeed()[2])
}

func TestPriceOfAWithheldListingIsSaidToBeUnpublished(t *testing.T) {
	f := newWithheldFixture(t)

	saved := f.clickButton(f.getPage("/review/stations/iocl-10"), "Save price", "171.20")

	assert.Contains(t, saved.listTexts("[role=status]")[0], "Riders do not see XP100 until you release it.")
}

func TestHistoryTellsWhoAndWhen(t *testing.T) {
	f := newFixture(t)
	f.saveReport("iocl-1", report.ReasonWrongPrice, station.GradeE0, "")
	f.clickButton(f.clickButton(f.getPage(stationPath), "Save price", "150"), "Undo", "")

	const timePattern = `\d+ \w+ \d{4}, \d\d:\d\d IST`
	assert.Regexp(t, `^Example Fuels 1, Hassan XP100 price set to ₹150.00 Undone Maintainer · `+timePattern+` · resolved 1 report Undone by Maintainer · `+timePattern+`$`,
		f.getPage("/review/history").listTexts("main li")[0])
}

func TestSearchForAnIDOpensItsStation(t *testing.T) {
	assert.Equal(t, stationPath, newFixture(t).getPage("/review/stations?q=+iocl-1").Header().Get("Location"))
}

func TestSearchMatchesWordsInAnyOrderAndCase(t *testing.T) {
	assert.Equal(t, []string{"iocl-1"}, newFixture(t).getPage("/review/stations?q=HASSAN+example+hassan").listTexts(".station-id"))
}

func TestSearchFindsFormerNamesStatesStreetsAndBrands(t *testing.T) {
	f := newFixture(t)
	city, namesake := newOutlet(2, 0, "Petrol"), newOutlet(3, 0, "Petrol")
	city.Details.City, city.Details.Address = "Bengaluru", "M.G. Road"
	namesake.Details.City, namesake.Details.State, namesake.Details.Name, namesake.Details.Pincode = "Cuttack", "Odisha", "Karnataka Auto", "753001"
	f.importOutlets(city, namesake)

	for text, expected := range map[string][]string{
		"Bangalore":         {"iocl-2"},
		"mg rd, bangalore":  {"iocl-2"},
		"Karnataka":         {"iocl-1", "iocl-2"},
		"Orissa":            {"iocl-3"},
		"market orissa":     {"iocl-3"},
		"IndianOil cuttack": {"iocl-3"},
	} {
		assert.Equal(t, expected, f.getPage("/review/stations?q="+url.QueryEscape(text)).listTexts(".station-id"), text)
	}
}

func TestSearchFindsACorrectedName(t *testing.T) {
	f := newFixture(t)
	f.clickButton(f.getPage(stationPath), "Save name", "Neem Point")

	assert.Equal(t, []string{"iocl-1"}, f.getPage("/review/stations?q=neem+hassan").listTexts(".station-id"))
}

func TestSearchHasNoWildcard(t *testing.T) {
	assert.Empty(t, newFixture(t).getPage("/review/stations?q=%25").listTexts(".station-id"))
}

func TestSourcesShowImportsAndCollectionRuns(t *testing.T) {
	f := newFixture(t)
	run, err := f.store.StartCollectionRun(t.Context(), station.BrandBPCL, collection.Options{Kind: collection.KindSweep}, nil)
	require.NoError(t, err)
	run.Outcome, run.LastError = collection.OutcomeBlocked, "HTTP status 403"
	require.NoError(t, f.store.FinishCollectionRun(t.Context(), run))

	cards := f.getPage("/review/sources").listTexts("article")

	assert.Regexp(t, `^IndianOil Last stored.* 1 outlet Newest capture1 Jan 2026, 12:00 IST`, cards[0])
	assert.Regexp(t, `^Bharat Petroleum Weekly sweep blocked .* HTTP status 403$`, cards[1])
}

func TestDatabaseFailureGetsAnExplanation(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.store.Close())

	received := f.sendRequest(http.MethodGet, "/review", "")

	assert.Equal(t, http.StatusServiceUnavailable, received.Code)
	assert.Equal(t, []string{"The database did not answer"}, received.listTexts("h1"))
}
