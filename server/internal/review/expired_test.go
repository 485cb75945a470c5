package review_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/ingest"
	"sahifuel/server/internal/report"
	"sahifuel/server/internal/source/manual"
	"sahifuel/server/internal/station"
)

const expiredPath = "/review/expired"

// newManualListingFixture adds a manual E85 listing to iocl-1, verified ageDays ago.
func newManualListingFixture(t *testing.T, ageDays station.Day) *fixture {
	f, today := newFixture(t), station.DayOf(time.Now())
	verifiedAt := (today - ageDays).Start()
	product := station.Product{Name: "E85", Grade: station.GradeE85, SourceKind: station.SourceManual, SourceName: "Site visit",
		Price: 8400, PriceUpdatedAt: verifiedAt, VerifiedAt: verifiedAt}
	_, err := ingest.ApplyManual(t.Context(), f.store, ingest.ManualImport{Rows: []manual.Row{{StationID: "iocl-1", Product: product}}, Today: today})
	require.NoError(t, err)
	return f
}

func (f *fixture) confirmE85(ageDays int) {
	confirmedAt := time.Now().AddDate(0, 0, -ageDays)
	submitted := report.Confirmation{Submission: newSubmission("iocl-1"), Grade: station.GradeE85}
	submitted.CreatedAt, submitted.ReceivedAt = confirmedAt, confirmedAt
	_, err := f.store.SaveConfirmation(f.t.Context(), submitted)
	require.NoError(f.t, err)
}

func TestManualListingOverAYearOldMovesFromTheFeedToTheQueue(t *testing.T) {
	f := newManualListingFixture(t, 400)

	assert.NotContains(t, f.describeFeed(), "iocl-1 E85 84")
	assert.Equal(t, 1, f.countQueue(expiredPath))
}

func TestConfirmationWithinAYearKeepsAManualListing(t *testing.T) {
	f := newManualListingFixture(t, 700)

	f.confirmE85(300)

	assert.Contains(t, f.describeFeed(), "iocl-1 E85 84")
	assert.Zero(t, f.countQueue(expiredPath))
}

func TestConfirmationOverAYearOldDoesNotKeepAManualListing(t *testing.T) {
	f := newManualListingFixture(t, 700)

	f.confirmE85(400)

	assert.Equal(t, 1, f.countQueue(expiredPath))
}

func TestStillSoldPublishesAnExpiredListingAgain(t *testing.T) {
	f := newManualListingFixture(t, 400)

	f.clickButton(f.getPage(expiredPath), "Still sold", "")

	assert.Contains(t, f.describeFeed(), "iocl-1 E85 84")
	assert.Zero(t, f.countQueue(expiredPath))
}

func TestUndoneRenewalReturnsToTheQueue(t *testing.T) {
	f := newManualListingFixture(t, 400)

	f.clickButton(f.clickButton(f.getPage(expiredPath), "Still sold", ""), "Undo", "")

	assert.Equal(t, 1, f.countQueue(expiredPath))
}

func TestRemovedExpiredListingLeavesTheQueue(t *testing.T) {
	f := newManualListingFixture(t, 400)

	f.clickButton(f.getPage(expiredPath), "Remove", "")

	assert.Zero(t, f.countQueue(expiredPath))
}

func TestStationPageMarksAnExpiredListing(t *testing.T) {
	f := newManualListingFixture(t, 400)

	assert.Contains(t, f.getPage(stationPath).listTexts(".badge"), "Expired")
}

func TestStationLeftWithAnExpiredListingAndPetrolIsAnE20Change(t *testing.T) {
	f := newManualListingFixture(t, 500)

	f.importOutlets(newOutlet(1, 1, "Petrol"))

	changes := f.buildFeed().E20Changes
	require.NotNil(t, changes)
	assert.Equal(t, "iocl-1", changes.Stations[0].ID)
}

func TestPriceOfAnExpiredListingIsSavedWithAWarning(t *testing.T) {
	f := newManualListingFixture(t, 400)
	f.clickButton(f.getPage(stationPath), "Remove XP100", "")

	shown := f.clickButton(f.getPage(stationPath), "Save price", "85")

	assert.Contains(t, shown.listTexts("[role=status]")[0], "Riders do not see E85 until you renew it.")
}
