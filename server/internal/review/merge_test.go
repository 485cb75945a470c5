package review_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/report"
	"sahifuel/server/internal/station"
)

const manualID = "iocl-manual-1"

// submitAboutManualStation stores a confirmation of E85, an "It was out" of XP100 and a find of XP95.
func (f *fixture) submitAboutManualStation() {
	_, err := f.store.SaveConfirmation(f.t.Context(), report.Confirmation{Submission: newSubmission(manualID), Grade: station.GradeE85})
	require.NoError(f.t, err)
	f.saveProductReport(manualID, report.ReasonGradeNotAvailable, "XP100", "")
	f.saveProductReport(manualID, report.ReasonAlsoSells, "XP95", "")
}

// locateSubmissions describes the evidence in GET /stations, then the stations in Reports and in Finds.
func (f *fixture) locateSubmissions() []string {
	var descriptions []string
	for _, product := range f.buildFeed().Products {
		if product.RiderConfirmedAt != nil {
			descriptions = append(descriptions, fmt.Sprint(product.StationID, " has ", product.ProductName))
		}
		if product.RiderUnavailableAt != nil {
			descriptions = append(descriptions, fmt.Sprint(product.StationID, " lacks ", product.ProductName))
		}
	}
	descriptions = append(descriptions, f.getPage("/review").listTexts(".station-id")...)
	return append(descriptions, f.getPage(findsPath).listTexts(".station-id")...)
}

func listSubmissionsAt(stationID string) []string {
	return []string{stationID + " lacks XP100", stationID + " has E85", stationID, stationID}
}

func TestMergeMovesConfirmationsReportsAndFindsToTheLocatorsStation(t *testing.T) {
	f := newDuplicateFixture(t)
	f.submitAboutManualStation()

	f.clickButton(f.getPage(duplicatesPath), "Merge", "")

	assert.Equal(t, listSubmissionsAt("iocl-1"), f.locateSubmissions())
}

func TestSubmissionsThatArriveAfterAMergeGoToTheLocatorsStation(t *testing.T) {
	f := newDuplicateFixture(t)
	f.clickButton(f.getPage(duplicatesPath), "Merge", "")

	f.submitAboutManualStation()

	assert.Equal(t, listSubmissionsAt("iocl-1"), f.locateSubmissions())
}

func TestUndoOfAMergeReturnsOnlyTheManualStationsSubmissions(t *testing.T) {
	f := newDuplicateFixture(t)
	f.submitAboutManualStation()
	f.clickButton(f.getPage(duplicatesPath), "Merge", "")
	f.submitAboutManualStation()
	f.saveProductReport("iocl-1", report.ReasonGradeNotAvailable, "Petrol", "")

	f.clickButton(f.getPage("/review/history"), "Undo", "")

	assert.Equal(t, []string{"iocl-1 lacks Petrol", manualID + " lacks XP100", manualID + " has E85", manualID, "iocl-1", manualID}, f.locateSubmissions())
}

func TestReportThatIsReopenedAfterAMergeGoesToTheLocatorsStation(t *testing.T) {
	f := newDuplicateFixture(t)
	f.saveReport(manualID, report.ReasonOther, "", "")
	f.clickButton(f.getPage("/review"), "Dismiss", "")
	f.clickButton(f.getPage(duplicatesPath), "Merge", "")
	history := f.getPage("/review/history")
	history.document.Find(`[aria-label^="Undo: Merged"]`).Remove()

	f.clickButton(history, "Undo", "")

	assert.Equal(t, []string{"iocl-1"}, f.locateSubmissions())
}

func TestPageFromBeforeAMergeResolvesNoReportThatTheMergeBrought(t *testing.T) {
	f := newDuplicateFixture(t)
	f.clickButton(f.getPage("/review/stations/"+manualID), "Remove E85", "")
	f.saveReport(manualID, report.ReasonOther, "", "")
	f.saveReport("iocl-1", report.ReasonOther, "", "")
	stale := f.getPage(stationPath)
	f.clickButton(f.getPage(duplicatesPath), "Merge", "")

	assert.Equal(t, http.StatusConflict, f.clickButton(stale, "Mark as closed", "").Code)
}
