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

// actionCases is keyed by button label. Each starts from newReportedFixture.
var actionCases = map[string]struct {
	value             string
	expectedFeed      []string
	expectedOpenCount int
}{
	"Dismiss":        {"", originalFeed, 5},
	"Dismiss all 6":  {"", originalFeed, 0},
	"Mark as closed": {"", nil, 0},
	"Remove XP100":   {"", nil, 6},
	"Remove Petrol":  {"", []string{"iocl-1 XP100 110.5"}, 5},
	"Save price":     {"₹ 171.20", []string{"iocl-1 XP100 171.2", "iocl-1 Petrol 110.5"}, 6},
	"Save position":  {"13.001, 76.002", originalFeed, 5},
}

// newReportedFixture has six open reports: one of each reason, and one of a wrong E20 price.
func newReportedFixture(t *testing.T) *fixture {
	f := newFixture(t)
	for _, reason := range report.Reasons {
		f.saveReport("iocl-1", reason, "", "")
	}
	f.saveReport("iocl-1", report.ReasonWrongPrice, station.GradeE20, "")
	return f
}

func TestActionResolvesTheReportsThatItAnswers(t *testing.T) {
	for label, test := range actionCases {
		t.Run(label, func(t *testing.T) {
			f := newReportedFixture(t)

			f.clickButton(f.getPage(stationPath), label, test.value)

			assert.Equal(t, test.expectedOpenCount, f.countQueue("/review"))
		})
	}
}

func TestActionPersistsThroughACollection(t *testing.T) {
	for label, test := range actionCases {
		t.Run(label, func(t *testing.T) {
			f := newReportedFixture(t)
			f.clickButton(f.getPage(stationPath), label, test.value)

			f.importOutlets(newOutlet(1, 1, "XP100", "Petrol"))

			assert.Equal(t, test.expectedFeed, f.describeFeed())
		})
	}
}

func TestUndoRestoresTheFeedAndTheReports(t *testing.T) {
	for label, test := range actionCases {
		t.Run(label, func(t *testing.T) {
			f := newReportedFixture(t)
			saved := f.clickButton(f.getPage(stationPath), label, test.value)

			f.clickButton(saved, "Undo", "")

			assert.Equal(t, originalFeed, f.describeFeed())
			assert.Equal(t, 6, f.countQueue("/review"))
		})
	}
}

func TestDismissalDoesNotReloadTheFeed(t *testing.T) {
	f := newFixture(t)
	f.saveReport("iocl-1", report.ReasonClosedPermanently, "", "")

	f.clickButton(f.getPage("/review"), "Dismiss", "")

	assert.EqualValues(t, 1, f.getRevision())
}

func TestCorrectionAndItsUndoEachReloadTheFeedOnce(t *testing.T) {
	f := newFixture(t)

	saved := f.clickButton(f.getPage(stationPath), "Mark as closed", "")
	f.clickButton(saved, "Undo", "")
	f.clickButton(saved, "Undo", "")

	assert.EqualValues(t, 3, f.getRevision())
}

func TestCorrectedPositionIsPublished(t *testing.T) {
	f := newFixture(t)

	f.clickButton(f.getPage(stationPath), "Save position", "(13.0023° N, 76.0045° E)")

	published := f.buildFeed().Stations[0]
	assert.Equal(t, []float64{13.0023, 76.0045}, []float64{published.Lat, published.Lng})
}

// importPrice imports a capture of iocl-1 that is newer than every correction and capture so far.
func (f *fixture) importPrice(price float64) {
	f.priceImportCount++
	newer := newOutlet(1, 0, "XP100")
	newer.CapturedAt, newer.Products[0].PriceINR = time.Now().Add(time.Duration(f.priceImportCount)*time.Minute), price
	f.importOutlets(newer)
}

func TestPriceCorrectionLastsUntilTheSourceChangesItsPrice(t *testing.T) {
	for name, test := range map[string]struct {
		sourcePrices []float64
		expected     string
	}{
		"repeated":          {[]float64{110.5, 110.5}, "iocl-1 XP100 171.2"},
		"missing, repeated": {[]float64{0, 110.5}, "iocl-1 XP100 171.2"},
		"changed":           {[]float64{112}, "iocl-1 XP100 112"},
		"changed and back":  {[]float64{112, 110.5}, "iocl-1 XP100 110.5"},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.clickButton(f.getPage(stationPath), "Save price", "171.20")

			for _, price := range test.sourcePrices {
				f.importPrice(price)
			}

			assert.Equal(t, []string{test.expected}, f.describeFeed())
		})
	}
}

func TestHistoryMarksALapsedPrice(t *testing.T) {
	f := newFixture(t)
	f.clickButton(f.getPage(stationPath), "Save price", "171.20")

	f.importPrice(112)

	assert.Equal(t, []string{"Lapsed: newer price"}, f.getPage("/review/history").listTexts("main .badge"))
}

func TestNameAndPhoneAreCorrectedThroughACollection(t *testing.T) {
	f := newFixture(t)
	f.clickButton(f.clickButton(f.getPage(stationPath), "Save name", " MS. Dhoni\nFuels "), "Save number", "090000 20002")

	f.importOutlets(newOutlet(1, 1, "XP100"))

	published := f.buildFeed().Stations[0]
	assert.Equal(t, []string{"MS. Dhoni Fuels", "+919000020002"}, []string{published.Name, *published.Phone})
}

func TestEmptyPhoneNumberRemovesTheListedOne(t *testing.T) {
	f := newFixture(t)

	f.clickButton(f.getPage(stationPath), "Save number", " ")

	assert.Nil(t, f.buildFeed().Stations[0].Phone)
}

func TestUndoOfASecondPriceRestoresTheFirst(t *testing.T) {
	f := newFixture(t)
	f.clickButton(f.getPage(stationPath), "Save price", "150")

	f.clickButton(f.clickButton(f.getPage(stationPath), "Save price", "160"), "Undo", "")

	assert.Equal(t, "iocl-1 XP100 150", f.describeFeed()[0])
}

func TestReportThatArrivesAfterThePageStaysOpen(t *testing.T) {
	f := newFixture(t)
	f.saveReport("iocl-1", report.ReasonOther, "", "seen")
	shown := f.getPage("/review")
	f.saveReport("iocl-1", report.ReasonOther, "", "unseen")

	assert.Equal(t, []string{"unseen"}, f.clickButton(shown, "Dismiss", "").listTexts("blockquote"))
}

// clearConfirmation saves a confirmation of XP100, clears it and returns the next page.
func (f *fixture) clearConfirmation() response {
	f.saveConfirmation(time.Now().Add(-time.Minute))
	return f.clickButton(f.getPage(stationPath), "Clear confirmation", "")
}

func TestClearedConfirmationIsNotPublished(t *testing.T) {
	f := newFixture(t)

	f.clearConfirmation()

	assert.Nil(t, f.buildFeed().Products[0].RiderConfirmedAt)
}

func TestUndoPublishesAClearedConfirmationAgain(t *testing.T) {
	f := newFixture(t)

	f.clickButton(f.clearConfirmation(), "Undo", "")

	assert.NotNil(t, f.buildFeed().Products[0].RiderConfirmedAt)
}

func TestConfirmationAfterAClearanceIsPublished(t *testing.T) {
	f := newFixture(t)
	f.clearConfirmation()

	f.saveConfirmation(time.Now().Add(100 * time.Millisecond))

	assert.NotNil(t, f.buildFeed().Products[0].RiderConfirmedAt)
}

func TestInvalidValueIsKeptBesideItsError(t *testing.T) {
	f := newFixture(t)
	for _, test := range []struct{ label, value, expected string }{
		{"Save price", `17120"><b>`, "Enter a price from ₹40 to ₹400, such as 167.35."},
		{"Save price", "NaN", "Enter a price from ₹40 to ₹400, such as 167.35."},
		{"Remove XP100", "150", "That button saves no price. Save this price first, or empty the field."},
		{"Save name", " ", "Enter the name on the station’s sign."},
		{"Save name", "Example Fuels 1", "Riders already see this name."},
		{"Save number", "12345", "Enter an Indian mobile number, or a landline with its area code, such as 080 2345 6789."},
		{"Save position", "13.01", "Enter latitude and longitude in decimal degrees, such as 12.9736, 77.6046."},
		{"Save position", "76.02, 13.01", "76.02, 13.01 is outside India: check both values, and that latitude and longitude are not swapped."},
	} {
		received := f.clickButton(f.getPage(stationPath), test.label, test.value)

		assert.Equal(t, http.StatusUnprocessableEntity, received.Code)
		assert.Equal(t, test.value, received.document.Find("details[open] input[aria-invalid]").AttrOr("value", ""))
		assert.Equal(t, []string{test.expected}, received.listTexts("details[open] .error"))
	}
	assert.EqualValues(t, 1, f.getRevision())
}

func TestMalformedFormIsRefused(t *testing.T) {
	f := newFixture(t)
	for _, body := range []string{"", "kind=close_station", "nonce=1&kind=delete", "nonce=1&kind=close_station&last_report=x", "nonce=1&kind=close_station&value=" + strings.Repeat("x", 9000)} {
		assert.Equal(t, http.StatusBadRequest, f.sendRequest(http.MethodPost, stationPath, body).Code)
	}
}

func TestFormForUnknownIDAnswers404(t *testing.T) {
	f := newFixture(t)
	for _, target := range []string{"/review/stations/iocl-2", stationPath + "%20", "/review/corrections/1/undo", "/review/corrections/x/undo"} {
		assert.Equal(t, http.StatusNotFound, f.sendRequest(http.MethodPost, target, "nonce=1&kind=close_station").Code, target)
	}
}

func TestStationPageExplainsAPriceThatIsWithheldAsAnOutlier(t *testing.T) {
	f := newFixture(t)
	stations, err := f.store.GetStations(t.Context(), []string{"iocl-1"})
	require.NoError(t, err)
	stations[0].Products[1].PriceOutlier = true
	f.saveStation(stations[0])

	assert.Contains(t, f.getPage(stationPath).listTexts("summary .line"), "The source says ₹110.50, which is too far from nearby prices to publish")
}
