package review_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/report"
	"sahifuel/server/internal/station"
	"sahifuel/server/internal/storage"
)

const (
	findsPath      = "/review/finds"
	duplicatesPath = "/review/duplicates"
)

// newFindFixture has a find of E85 at the E20-only station iocl-2.
func newFindFixture(t *testing.T) *fixture {
	f := newFixture(t)
	f.importOutlets(newOutlet(2, 0, "Petrol"))
	f.saveProductReport("iocl-2", report.ReasonAlsoSells, "E85", "")
	return f
}

func TestFindWaitsWithTheStationsPhoneNumberAndPublishesNothing(t *testing.T) {
	f := newFindFixture(t)

	assert.Equal(t, []string{"+919000010002"}, f.getPage(findsPath).listTexts(`[href^="tel:"]`))
	assert.Equal(t, originalFeed, f.describeFeed())
}

func TestFindIsCountedApartFromReports(t *testing.T) {
	f := newFindFixture(t)

	assert.Equal(t, []int{0, 1}, []int{f.countQueue("/review"), f.countQueue(findsPath)})
}

func TestPublishedFindIsAManualProductThatPersistsThroughACollection(t *testing.T) {
	f := newFindFixture(t)

	f.clickButton(f.getPage(findsPath), "Publish E85", "82.12")
	f.importOutlets(newOutlet(2, 1, "Petrol"))

	assert.Equal(t, append(originalFeed, "iocl-2 E85 82.12", "iocl-2 Petrol 110.5"), f.describeFeed())
	assert.Equal(t, "A rider’s find, checked by a maintainer (E85); IndianOil outlet locator (Petrol)", f.buildFeed().Stations[1].SourceName)
}

func TestDecisionOnAFindResolvesOnlyTheFindsOfItsProduct(t *testing.T) {
	for _, label := range []string{"Publish E85", "Dismiss"} {
		t.Run(label, func(t *testing.T) {
			f := newFindFixture(t)
			f.saveProductReport("iocl-2", report.ReasonAlsoSells, "E85", "")
			f.saveProductReport("iocl-2", report.ReasonAlsoSells, "XP100", "")
			f.saveReport("iocl-2", report.ReasonOther, "", "")

			next := f.clickButton(f.getPage(findsPath), label, "")

			assert.Equal(t, []string{"XP100"}, next.listTexts(".product"))
			assert.Equal(t, 1, f.countQueue("/review"))
		})
	}
}

func TestDismissingReportsLeavesFinds(t *testing.T) {
	f := newFindFixture(t)
	f.saveReport("iocl-2", report.ReasonOther, "", "")

	f.clickButton(f.getPage("/review"), "Dismiss", "")

	assert.Equal(t, 1, f.countQueue(findsPath))
}

func TestUndoWithdrawsAPublishedFind(t *testing.T) {
	f := newFindFixture(t)

	f.clickButton(f.clickButton(f.getPage(findsPath), "Publish E85", ""), "Undo", "")

	assert.Equal(t, originalFeed, f.describeFeed())
	assert.Equal(t, 1, f.countQueue(findsPath))
}

func TestUndoOfAFindKeepsAProductThatAnImportHasReplaced(t *testing.T) {
	f := newFindFixture(t)
	f.clickButton(f.getPage(findsPath), "Publish E85", "")
	stations, err := f.store.GetStations(t.Context(), []string{"iocl-2"})
	require.NoError(t, err)
	stations[0].Products[0].SourceName = "Visit"
	f.saveStation(stations[0])

	assert.Equal(t, http.StatusConflict, f.clickButton(f.getPage("/review/history"), "Undo", "").Code)
}

func TestFindThatWouldNotReachRidersSaysWhyInPlaceOfPublish(t *testing.T) {
	for label, expected := range map[string]string{
		"Save price":     "XP100 is already listed at Example Fuels 1.",
		"Remove XP100":   "A maintainer removed XP100 at Example Fuels 1. Undo that in its history.",
		"Mark as closed": "Riders do not see Example Fuels 1.",
	} {
		t.Run(label, func(t *testing.T) {
			f := newFixture(t)
			f.clickButton(f.getPage(stationPath), label, actionCases[label].value)
			f.saveProductReport("iocl-1", report.ReasonAlsoSells, "XP100", "")

			shown := f.getPage(findsPath)

			assert.Equal(t, []string{expected, "Dismiss"}, shown.listTexts("main .caution, main button"))
		})
	}
}

func TestFindOfAnotherBrandsProductCannotBePublished(t *testing.T) {
	f := newFixture(t)
	f.saveProductReport("iocl-1", report.ReasonAlsoSells, "Power 100", "")

	assert.Equal(t, []string{"Only HP sells Power 100. The rider may have picked another pump or fuel.", "Dismiss"},
		f.getPage(findsPath).listTexts("main .caution, main button"))
}

func (f *fixture) saveStation(saved station.Station) {
	require.NoError(f.t, f.store.UpdateStations(f.t.Context(), func(tx *storage.Store) (bool, error) {
		return true, tx.SaveStations(f.t.Context(), []*station.Station{&saved}, func(int, int) {})
	}))
}

// saveManualStation stores a station that lists XP100 and E85, at lat, 76.
func (f *fixture) saveManualStation(brand station.Brand, lat float64) {
	verifiedAt := station.DayOf(time.Now()).Start()
	manual := station.Station{
		ID: station.FormatID(brand, "manual-1"), Brand: brand, SourceKind: station.SourceManual, SourceName: "Visit", DetailsCapturedAt: verifiedAt,
		Details: station.Details{Name: "Sample Flex Point", Position: station.Position{Lat: lat, Lng: 76}},
	}
	for name, grade := range map[string]station.Grade{"XP100": station.GradeE0, "E85": station.GradeE85} {
		manual.Products = append(manual.Products, station.Product{
			Name: name, Grade: grade, SourceKind: station.SourceManual, SourceName: "Visit", Price: 9000, PriceUpdatedAt: verifiedAt, VerifiedAt: verifiedAt,
		})
	}
	f.saveStation(manual)
}

var duplicatedFeed = append(originalFeed, "iocl-manual-1 XP100 90", "iocl-manual-1 E85 90")

func newDuplicateFixture(t *testing.T) *fixture {
	f := newFixture(t)
	f.saveManualStation(station.BrandIOCL, 13.00002)
	return f
}

func TestManualStationBesideALocatorsIsQueued(t *testing.T) {
	shown := newDuplicateFixture(t).getPage(duplicatesPath)

	assert.Equal(t, []string{"2 m apart", "iocl-manual-1", "iocl-1"}, shown.listTexts("main .warning, .station-id"))
}

func TestStationOfAnotherBrandOrFarAwayIsNoDuplicate(t *testing.T) {
	f := newFixture(t)
	f.saveManualStation(station.BrandHPCL, 13.00002)
	f.saveManualStation(station.BrandIOCL, 13.01)

	assert.Zero(t, f.countQueue(duplicatesPath))
}

func TestDuplicateIsJudgedByCorrectedPositions(t *testing.T) {
	f := newFixture(t)
	f.saveManualStation(station.BrandIOCL, 13.1)

	f.clickButton(f.clickButton(f.getPage(stationPath), "Save position", "13.100, 76.000"), "Move it 11 km", "")

	assert.Equal(t, 1, f.countQueue(duplicatesPath))
}

func TestMergeLeavesTheLocatorsStationWithEveryProduct(t *testing.T) {
	f := newDuplicateFixture(t)

	f.clickButton(f.getPage(duplicatesPath), "Merge", "")
	f.importOutlets(newOutlet(1, 1, "XP100", "Petrol"))

	assert.Equal(t, []string{"iocl-1 XP100 110.5", "iocl-1 E85 90", "iocl-1 Petrol 110.5"}, f.describeFeed())
	assert.Zero(t, f.countQueue(duplicatesPath))
}

func TestKeptPairLeavesTheQueueAndStaysPublished(t *testing.T) {
	f := newDuplicateFixture(t)

	f.clickButton(f.getPage(duplicatesPath), "Keep both", "")

	assert.Equal(t, duplicatedFeed, f.describeFeed())
	assert.Zero(t, f.countQueue(duplicatesPath))
}

func TestUndoOfAMergeRestoresBothStations(t *testing.T) {
	f := newDuplicateFixture(t)

	f.clickButton(f.clickButton(f.getPage(duplicatesPath), "Merge", ""), "Undo", "")

	assert.Equal(t, duplicatedFeed, f.describeFeed())
	assert.Equal(t, 1, f.countQueue(duplicatesPath))
}

func TestUndoOfAMergeReachesAnE20DownloadThatLacksTheLocatorsStation(t *testing.T) {
	f := newDuplicateFixture(t)
	f.importOutlets(newOutlet(2, 0, "Petrol"))
	f.clickButton(f.getPage(stationPath), "Mark as closed", "")

	f.clickButton(f.clickButton(f.getPage(duplicatesPath), "Merge", ""), "Undo", "")

	assert.Equal(t, "iocl-2", f.buildFeed().E20Changes.Stations[0].ID)
}

func TestMergeIntoAStationThatChangedGetsAConflict(t *testing.T) {
	f := newDuplicateFixture(t)
	stale := f.getPage(duplicatesPath)
	f.clickButton(f.getPage(stationPath), "Remove XP100", "")

	assert.Equal(t, http.StatusConflict, f.clickButton(stale, "Merge", "").Code)
}
