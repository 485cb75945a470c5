package review_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/report"
	"sahifuel/server/internal/station"
)

var originalFeed = []string{"iocl-1 XP100 110.5", "iocl-1 Petrol 110.5"}

func TestActionResolvesItsReportsSurvivesCollectionAndCanBeUndone(t *testing.T) {
	for label, test := range map[string]struct {
		value             string
		expectedFeed      []string
		expectedOpenCount int
	}{
		"Dismiss":        {"", originalFeed, 5},
		"Dismiss all 6":  {"", originalFeed, 0},
		"Mark as closed": {"", nil, 0},
		"Remove XP100":   {"", nil, 4},
		"Remove Petrol":  {"", []string{"iocl-1 XP100 110.5"}, 3},
		"Save price":     {"₹ 171.20", []string{"iocl-1 XP100 171.2", "iocl-1 Petrol 110.5"}, 5},
		"Save position":  {"13.01, 76.02", originalFeed, 5},
	} {
		t.Run(label, func(t *testing.T) {
			f := newFixture(t)
			for _, reason := range report.Reasons {
				f.saveReport("iocl-1", reason, "", "")
			}
			f.saveReport("iocl-1", report.ReasonWrongPrice, station.GradeE20, "")

			saved := f.press(f.get(stationPath), label, test.value)
			f.importOutlets(newOutlet(1, 1, "XP100", "Petrol"))

			assert.Equal(t, test.expectedFeed, f.describeFeed())
			assert.Equal(t, test.expectedOpenCount, f.countQueues().Reports)

			f.press(saved, "Undo", "")

			assert.Equal(t, originalFeed, f.describeFeed())
			assert.Equal(t, 6, f.countQueues().Reports)
		})
	}
}

func TestOnlyACorrectionAndItsUndoReloadTheFeed(t *testing.T) {
	f := newFixture(t)
	f.saveReport("iocl-1", report.ReasonClosedPermanently, "", "")
	f.press(f.get("/review"), "Dismiss", "")
	require.EqualValues(t, 1, f.getRevision())

	saved := f.press(f.get(stationPath), "Mark as closed", "")
	f.press(saved, "Undo", "")
	f.press(saved, "Undo", "")

	require.EqualValues(t, 3, f.getRevision())
}

func TestCorrectedPositionIsPublished(t *testing.T) {
	f := newFixture(t)

	f.press(f.get(stationPath), "Save position", "(13.0123° N, 76.0456° E)")

	published := f.buildFeed().Stations[0]
	assert.Equal(t, []float64{13.0123, 76.0456}, []float64{published.Lat, published.Lng})
}

func TestPriceCorrectionLapsesWhenTheSourceReportsANewerPrice(t *testing.T) {
	f := newFixture(t)
	f.press(f.get(stationPath), "Save price", "171.20")
	newer := newOutlet(1, 0, "XP100")
	newer.CapturedAt, newer.Products[0].PriceINR = time.Now().Add(time.Minute), 0

	f.importOutlets(newer)
	require.Equal(t, []string{"iocl-1 XP100 171.2"}, f.describeFeed(), "a capture without a price")

	newer.CapturedAt, newer.Products[0].PriceINR = time.Now().Add(time.Hour), 172
	f.importOutlets(newer)
	assert.Equal(t, []string{"iocl-1 XP100 172"}, f.describeFeed())
	assert.Equal(t, []string{"Lapsed: newer price"}, f.get("/review/history").listTexts("main .badge"))
}

func TestUndoOfASecondPriceRestoresTheFirst(t *testing.T) {
	f := newFixture(t)
	f.press(f.get(stationPath), "Save price", "150")

	f.press(f.press(f.get(stationPath), "Save price", "160"), "Undo", "")

	assert.Equal(t, "iocl-1 XP100 150", f.describeFeed()[0])
}

func TestReportThatArrivesAfterThePageStaysOpen(t *testing.T) {
	f := newFixture(t)
	f.saveReport("iocl-1", report.ReasonOther, "", "seen")
	shown := f.get("/review")
	f.saveReport("iocl-1", report.ReasonOther, "", "unseen")

	assert.Equal(t, []string{"unseen"}, f.press(shown, "Dismiss", "").listTexts("blockquote"))
}

func TestClearedConfirmationIsHiddenUntilUndoneOrRepeated(t *testing.T) {
	f := newFixture(t)
	confirm := func(receivedAt time.Time) {
		submitted := report.Confirmation{Submission: newSubmission("iocl-1"), Grade: station.GradeE0}
		submitted.ReceivedAt = receivedAt
		_, err := f.store.SaveConfirmation(t.Context(), submitted)
		require.NoError(t, err)
	}
	confirm(time.Now().Add(-time.Minute))

	cleared := f.press(f.get(stationPath), "Clear confirmation", "")
	require.Nil(t, f.buildFeed().Products[0].RiderConfirmedAt)

	f.press(f.press(cleared, "Undo", ""), "Clear confirmation", "")
	confirm(time.Now().Add(100 * time.Millisecond))
	require.NotNil(t, f.buildFeed().Products[0].RiderConfirmedAt)
}

func TestInvalidValueIsKeptBesideItsError(t *testing.T) {
	f := newFixture(t)
	for _, test := range []struct{ label, value, expected string }{
		{"Save price", `17120"><b>`, "Enter a price from ₹40 to ₹400, such as 167.35."},
		{"Save price", "NaN", "Enter a price from ₹40 to ₹400, such as 167.35."},
		{"Save position", "13.01", "Enter latitude and longitude in decimal degrees, such as 12.9736, 77.6046."},
		{"Save position", "76.02, 13.01", "That is not a position in India. Put the latitude first, as in 12.9736, 77.6046."},
	} {
		received := f.press(f.get(stationPath), test.label, test.value)

		assert.Equal(t, http.StatusUnprocessableEntity, received.Code)
		assert.Equal(t, test.value, received.document.Find("details[open] input[aria-invalid]").AttrOr("value", ""))
		assert.Equal(t, []string{test.expected}, received.listTexts("details[open] .error"))
	}
	assert.EqualValues(t, 1, f.getRevision())
}

func TestRepeatedSubmissionSavesNothing(t *testing.T) {
	for _, label := range []string{"Dismiss", "Mark as closed", "Remove XP100"} {
		t.Run(label, func(t *testing.T) {
			f := newFixture(t)
			f.saveReport("iocl-1", report.ReasonOther, "", "")
			shown := f.get(stationPath)
			f.press(shown, label, "")

			assert.Equal(t, http.StatusConflict, f.press(shown, label, "").Code)
			assert.Len(t, f.get("/review/history").listTexts("main li"), 1)
		})
	}
}

func TestMalformedFormIsRefused(t *testing.T) {
	f := newFixture(t)
	for _, body := range []string{"", "kind=delete", "kind=close_station&last_report=x", "kind=close_station&value=" + strings.Repeat("x", 9000)} {
		assert.Equal(t, http.StatusBadRequest, f.send(http.MethodPost, stationPath, body).Code)
	}
}

func TestFormForUnknownIDAnswers404(t *testing.T) {
	f := newFixture(t)
	for _, target := range []string{"/review/stations/iocl-2", stationPath + "%20", "/review/corrections/1/undo", "/review/corrections/x/undo"} {
		assert.Equal(t, http.StatusNotFound, f.send(http.MethodPost, target, "kind=close_station").Code, target)
	}
}
