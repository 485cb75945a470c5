package review_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/report"
	"sahifuel/server/internal/station"
)

const resolvedPath = stationPath + "?reports=resolved"

func TestActionOnAProductResolvesOnlyReportsThatCanMeanNoOther(t *testing.T) {
	for _, label := range []string{"Save price", "Remove Petrol"} {
		t.Run(label, func(t *testing.T) {
			f := newFixture(t)
			f.importOutlets(newOutlet(1, 1, "XP100", "Petrol", "XP95"))
			f.saveReport("iocl-1", report.ReasonWrongPrice, "", "no fuel chosen")
			f.saveReport("iocl-1", report.ReasonWrongPrice, station.GradeE20, "either E20")
			f.saveProductReport("iocl-1", report.ReasonWrongPrice, "XP95", "about XP95")
			f.saveProductReport("iocl-1", report.ReasonWrongPrice, "Petrol", "about Petrol")
			shown := f.getPage(stationPath)
			shown.document.Find(`form:has([name=product][value=XP100])`).Remove()

			next := f.clickButton(shown, label, actionCases[label].value)

			assert.Equal(t, []string{"about XP95", "either E20", "no fuel chosen"}, next.listTexts("blockquote"))
		})
	}
}

func TestNoteOfAResolvedReportCanBeRead(t *testing.T) {
	f := newFixture(t)
	f.saveReport("iocl-1", report.ReasonWrongPrice, station.GradeE0, "Board says 171")

	f.clickButton(f.getPage(stationPath), "Save price", "171")

	assert.Equal(t, []string{"Board says 171"}, f.getPage(resolvedPath).listTexts("blockquote"))
}

func TestPageOfResolvedReportsResolvesNoOpenOne(t *testing.T) {
	f := newFixture(t)
	f.saveReport("iocl-1", report.ReasonWrongPrice, station.GradeE0, "")

	f.clickButton(f.getPage(resolvedPath), "Save price", "171")

	assert.Equal(t, 1, f.countQueue("/review"))
}

func TestErasingANoteLeavesItsReportAndOtherNotes(t *testing.T) {
	f := newFixture(t)
	f.saveReport("iocl-1", report.ReasonOther, "", "harmless")
	f.saveReport("iocl-1", report.ReasonOther, "", "a phone number")

	next := f.clickButton(f.getPage(stationPath), "Erase note", "")

	assert.Equal(t, []string{"harmless"}, next.listTexts("blockquote"))
	assert.Equal(t, 2, f.countQueue("/review"))
}

func TestErasureOfAResolvedNoteOffersNoUndo(t *testing.T) {
	f := newFixture(t)
	f.saveReport("iocl-1", report.ReasonOther, "", "a phone number")
	f.clickButton(f.getPage(stationPath), "Dismiss", "")

	next := f.clickButton(f.getPage(resolvedPath), "Erase note", "")

	assert.Equal(t, []string{"Note erased Example Fuels 1"}, next.listTexts("[role=status], blockquote"))
}

// saveReportAt stores a report from a phone whose clock says 1970.
func (f *fixture) saveReportAt(reason report.Reason, receivedAt time.Time) {
	submitted := report.Report{Submission: newSubmission("iocl-1"), Reason: reason}
	submitted.CreatedAt, submitted.ReceivedAt = time.Unix(0, 0), receivedAt
	_, err := f.store.SaveReport(f.t.Context(), submitted)
	require.NoError(f.t, err)
}

func TestReportShowsTheTimeOfReceipt(t *testing.T) {
	f := newFixture(t)
	f.saveReportAt(report.ReasonOther, getMinute(0))

	assert.Contains(t, f.getPage("/review").listTexts("main .muted"), "Received 5 Mar 2026")
	assert.Contains(t, f.getPage(stationPath).listTexts("main .muted"), "Received 5 Mar 2026, 12:00 IST")
}

func TestMaintainerClearsAnUnavailabilityAtOnce(t *testing.T) {
	for _, label := range []string{"Clear “It was out”", "Dismiss"} {
		t.Run(label, func(t *testing.T) {
			f := newFixture(t)
			f.saveProductReport("iocl-1", report.ReasonGradeNotAvailable, "XP100", "")
			require.NotNil(t, f.buildFeed().Products[0].RiderUnavailableAt)

			f.clickButton(f.getPage(stationPath), label, "")

			assert.Nil(t, f.buildFeed().Products[0].RiderUnavailableAt)
			assert.EqualValues(t, 2, f.getRevision())
		})
	}
}

func TestUnavailabilityOfAGradesLastProductCanBeCleared(t *testing.T) {
	f := newFixture(t)
	f.importOutlets(newOutlet(1, 1, "XP100", "Petrol", "XP95"))
	f.clickButton(f.getPage(stationPath), "Remove XP95", "")
	f.saveReport("iocl-1", report.ReasonGradeNotAvailable, station.GradeE20, "")

	f.clickButton(f.getPage(stationPath), "Clear “It was out”", "")

	assert.Nil(t, f.buildFeed().Products[1].RiderUnavailableAt)
}

func TestConfirmationThatArrivesAfterThePageIsNotCleared(t *testing.T) {
	f := newFixture(t)
	f.saveConfirmation(time.Now().Add(-time.Minute))
	shown := f.getPage(stationPath)
	f.saveConfirmation(time.Now())

	f.clickButton(shown, "Clear confirmation", "")

	assert.NotNil(t, f.buildFeed().Products[0].RiderConfirmedAt)
}

// bulkPath selects the minutes 0 to 10 of getMinute.
const bulkPath = "/review/bulk?from=2026-03-05T12:00&to=2026-03-05T12:10"

func getMinute(minute int) time.Time {
	return time.Date(2026, time.March, 5, 12, minute, 0, 0, station.IndiaZone)
}

// newFloodFixture has three reports and one confirmation in the range of bulkPath, and two reports around it.
func newFloodFixture(t *testing.T) *fixture {
	f := newFixture(t)
	for _, receivedAt := range []time.Time{getMinute(0).Add(-time.Millisecond), getMinute(0), getMinute(11).Add(-time.Millisecond), getMinute(11)} {
		f.saveReportAt(report.ReasonOther, receivedAt)
	}
	f.saveReportAt(report.ReasonWrongPrice, getMinute(5))
	f.saveConfirmation(getMinute(5))
	return f
}

func TestBulkActionResolvesOnlyItsKindInItsRange(t *testing.T) {
	for label, test := range map[string]struct {
		expectedOpenCount int
		isConfirmed       bool
	}{"Dismiss all 3 reports": {2, true}, "Dismiss": {3, true}, "Clear": {5, false}} {
		t.Run(label, func(t *testing.T) {
			f := newFloodFixture(t)

			f.clickButton(f.getPage(bulkPath), label, "")

			assert.Equal(t, test.expectedOpenCount, f.countQueue("/review"))
			assert.Equal(t, test.isConfirmed, f.buildFeed().Products[0].RiderConfirmedAt != nil)
		})
	}
}

func TestOneUndoReopensABulkAction(t *testing.T) {
	for _, label := range []string{"Dismiss all 3 reports", "Clear"} {
		t.Run(label, func(t *testing.T) {
			f := newFloodFixture(t)
			shown := f.getPage(bulkPath)
			f.clickButton(shown, label, "")

			f.clickButton(f.getPage("/review/history"), "Undo", "")

			assert.Equal(t, shown.listTexts("main li"), f.getPage(bulkPath).listTexts("main li"))
		})
	}
}

func TestBulkActionOnChangedCountsGetsAConflict(t *testing.T) {
	f := newFloodFixture(t)
	stale := f.getPage(bulkPath)
	f.saveReportAt(report.ReasonOther, getMinute(6))

	assert.Equal(t, http.StatusConflict, f.clickButton(stale, "Dismiss", "").Code)
}

func TestBulkActionLeavesReportsThatArriveAfterThePage(t *testing.T) {
	f := newFloodFixture(t)
	shown := f.getPage("/review/bulk?from=2026-01-01T00:00&to=2999-01-01T00:00")
	f.saveReportAt(report.ReasonOther, time.Now().Add(time.Second))

	f.clickButton(shown, "Dismiss all 5 reports", "")

	assert.Equal(t, 1, f.countQueue("/review"))
}

func TestInvalidBulkRangeIsExplained(t *testing.T) {
	f := newFixture(t)
	for query, expected := range map[string]string{
		"from=yesterday": "Enter a date and a time in both fields.",
		"from=2026-03-05T12:00&to=2026-03-05T11:00": "The end is before the start.",
	} {
		assert.Equal(t, []string{expected}, f.getPage("/review/bulk?"+query).listTexts(".error"))
	}
}
