package review_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"sahifuel/server/internal/report"
)

func TestRepeatedFormGetsTheFirstResultAndSavesNothing(t *testing.T) {
	for label, test := range actionCases {
		t.Run(label, func(t *testing.T) {
			f := newReportedFixture(t)
			shown := f.getPage(stationPath)
			first := f.clickButton(shown, label, test.value)

			second := f.clickButton(shown, label, test.value)

			assert.Equal(t, first.listTexts("[role=status]"), second.listTexts("[role=status]"))
			assert.Len(t, f.getPage("/review/history").listTexts("main li"), 1)
		})
	}
}

func TestConcurrentRepeatsSaveOneCorrection(t *testing.T) {
	f := newFixture(t)
	action, values := f.fillForm(f.getPage(stationPath), "Save price", "171.20")

	var requests sync.WaitGroup
	for range 8 {
		requests.Go(func() {
			assert.Equal(t, stationPath+"?changed=1", f.sendRequest(http.MethodPost, action, values.Encode()).Header().Get("Location"))
		})
	}
	requests.Wait()

	assert.Len(t, f.getPage("/review/history").listTexts("main li"), 1)
}

func TestSameDecisionFromANewPageIsSavedAgainAfterAnUndo(t *testing.T) {
	f := newFixture(t)
	undone := f.clickButton(f.clickButton(f.getPage(stationPath), "Mark as closed", ""), "Undo", "")

	f.clickButton(undone, "Mark as closed", "")

	assert.Empty(t, f.describeFeed())
}

func TestPageFromBeforeAnotherDecisionGetsAConflict(t *testing.T) {
	for label, test := range actionCases {
		t.Run(label, func(t *testing.T) {
			f := newReportedFixture(t)
			stale := f.getPage(stationPath)
			f.clickButton(f.getPage(stationPath), "Save price", "150")

			received := f.clickButton(stale, label, test.value)

			assert.Equal(t, http.StatusConflict, received.Code)
			assert.Regexp(t, "^Nothing was savedThis station changed", received.listTexts("[role=alert]")[0])
			assert.Len(t, f.getPage("/review/history").listTexts("main li"), 1)
		})
	}
}

func TestConflictKeepsTheTypedValue(t *testing.T) {
	f := newFixture(t)
	stale := f.getPage(stationPath)
	f.importPrice(120)

	received := f.clickButton(stale, "Save price", "171.20")

	assert.Equal(t, "171.20", received.document.Find("details[open] input[name=value]").AttrOr("value", ""))
}

func TestRefreshThatChangesOnlyDatesCausesNoConflict(t *testing.T) {
	f := newFixture(t)
	shown := f.getPage(stationPath)
	f.importOutlets(newOutlet(1, 1, "XP100", "Petrol"))

	assert.Equal(t, http.StatusOK, f.clickButton(shown, "Save price", "171.20").Code)
}

func TestUndoFromBeforeAnotherDecisionGetsAConflict(t *testing.T) {
	f := newFixture(t)
	stale := f.clickButton(f.getPage(stationPath), "Save price", "150")
	f.clickButton(f.getPage(stationPath), "Save price", "160")

	received := f.clickButton(stale, "Undo", "")

	assert.Equal(t, http.StatusConflict, received.Code)
	assert.Equal(t, stationPath, received.document.Find(".button").AttrOr("href", ""))
}

func TestSecondMaintainerIsToldWhoHasUndoneADecision(t *testing.T) {
	f := newFixture(t)
	f.saveReport("iocl-1", report.ReasonOther, "", "")
	saved := f.clickButton(f.getPage("/review"), "Dismiss", "")
	f.clickButton(f.getPage("/review/history"), "Undo", "")

	assert.Equal(t, []string{"Maintainer has already undone that."}, f.clickButton(saved, "Undo", "").listTexts(".empty p"))
}

func TestReplacedDecisionOffersNoUndo(t *testing.T) {
	for label, values := range map[string][2]string{
		"Save price": {"150", "160"}, "Save position": {"13.001, 76.001", "13.002, 76.002"}, "Save name": {"A Fuels", "B Fuels"},
	} {
		t.Run(label, func(t *testing.T) {
			f := newFixture(t)
			f.clickButton(f.clickButton(f.getPage(stationPath), label, values[0]), label, values[1])

			entries := f.getPage("/review/history").listTexts("main li")

			assert.Regexp(t, `IST Undo$`, entries[0])
			assert.Regexp(t, ` Replaced .*IST$`, entries[1])
		})
	}
}
