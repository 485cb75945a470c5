package review_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sahifuel/server/internal/report"
	"sahifuel/server/internal/source/sourcetest"
)

const movedPath = "/review/moved"

// importLatitude imports a capture of iocl-1, which starts at 13, 76.
func (f *fixture) importLatitude(dayOffset int, lat float64) {
	moved := newOutlet(1, dayOffset, "XP100")
	moved.Details.Lat = lat
	f.importOutlets(moved)
}

func (f *fixture) getPublishedLatitude() float64 {
	return f.buildFeed().Stations[0].Lat
}

// newMovedFixture has a source that has moved iocl-1 by 33 km, and a decision on that.
func newMovedFixture(t *testing.T, label string) *fixture {
	f := newFixture(t)
	f.importLatitude(1, 13.3)
	f.clickButton(f.getPage(movedPath), label, "")
	return f
}

func TestLaterSourcePositionIsJudgedAgainstWhatRidersSee(t *testing.T) {
	for name, test := range map[string]struct {
		label             string
		sourceLat         float64
		expectedLat       float64
		expectedDistances []string
	}{
		"accepted, repeated":    {"Accept move", 13.3, 13.3, nil},
		"accepted, 11 m on":     {"Accept move", 13.3001, 13.3001, nil},
		"accepted, taken back":  {"Accept move", 13, 13.3, []string{"33 km away"}},
		"accepted, nearly back": {"Accept move", 13.01, 13.3, []string{"32 km away"}},
		"accepted, moved again": {"Accept move", 15, 13.3, []string{"189 km away"}},
		"kept, repeated":        {"Keep current", 13.3, 13, nil},
		"kept, 11 m on":         {"Keep current", 13.3001, 13, nil},
		"kept, taken back":      {"Keep current", 13, 13, nil},
		"kept, moved again":     {"Keep current", 15, 13, []string{"222 km away"}},
	} {
		t.Run(name, func(t *testing.T) {
			f := newMovedFixture(t, test.label)

			f.importLatitude(2, test.sourceLat)

			assert.InDelta(t, test.expectedLat, f.getPublishedLatitude(), 0)
			assert.ElementsMatch(t, test.expectedDistances, f.getPage(movedPath).listTexts("main .badge"))
		})
	}
}

func TestMoveThatTheSourceTookBackCanBeDecidedEitherWay(t *testing.T) {
	for label, expectedLat := range map[string]float64{"Accept move": 13, "Keep current": 13.3} {
		t.Run(label, func(t *testing.T) {
			f := newMovedFixture(t, "Accept move")
			f.importLatitude(2, 13)

			f.clickButton(f.getPage(movedPath), label, "")

			assert.InDelta(t, expectedLat, f.getPublishedLatitude(), 0)
			assert.Zero(t, f.countQueue(movedPath))
		})
	}
}

func TestMoveThatThePageDidNotShowStaysInTheQueue(t *testing.T) {
	for _, label := range []string{"Accept move", "Keep current"} {
		t.Run(label, func(t *testing.T) {
			f := newFixture(t)
			f.importLatitude(1, 13.3)
			stale := f.getPage(movedPath)
			f.importLatitude(2, 14.313)

			assert.Equal(t, http.StatusConflict, f.clickButton(stale, label, "").Code)
			assert.Equal(t, []string{"146 km away"}, f.getPage(movedPath).listTexts("main .badge"))
		})
	}
}

func TestKeepingAPositionLeavesAReportOfAWrongLocationOpen(t *testing.T) {
	f := newFixture(t)
	f.saveReport("iocl-1", report.ReasonWrongLocation, "", "")
	f.importLatitude(1, 13.3)

	f.clickButton(f.getPage(movedPath), "Keep current", "")

	assert.Equal(t, 1, f.countQueue("/review"))
}

func TestDistantPositionIsPublishedOnlyAfterItsDistanceIsConfirmed(t *testing.T) {
	f := newFixture(t)

	asked := f.clickButton(f.getPage(stationPath), "Save position", "13.100, 76.000")
	latitudeWhenAsked := f.getPublishedLatitude()
	f.clickButton(asked, "Move it 11 km", "")

	assert.Equal(t, []float64{13, 13.1}, []float64{latitudeWhenAsked, f.getPublishedLatitude()})
}

func TestConfirmationDoesNotCoverAnEditedPosition(t *testing.T) {
	f := newFixture(t)
	asked := f.clickButton(f.getPage(stationPath), "Save position", "13.100, 76.000")

	askedAgain := f.clickButton(asked, "Move it 11 km", "13.200, 76.000")

	assert.Equal(t, []string{"That is 22 km from the position that riders see."}, askedAgain.listTexts(".error"))
}

func TestImplausiblePositionIsRefused(t *testing.T) {
	f := newFixture(t)
	f.importOutlets(sourcetest.NewOutlets(2, 5, 0, "Petrol")...)
	for value, expected := range map[string]string{
		"22.0001, 76.0001": "That is 1,001 km from the position that riders see. It is 1001 km from Hassan",
		"13.0001, 72.0001": "It is 433 km from Hassan",
		"31.5204, 74.3587": "It is 2066 km from Hassan",
		"13, 77":           "13, 77 is rounded too far",
	} {
		received := f.clickButton(f.getPage(stationPath), "Save position", value)

		assert.Contains(t, received.listTexts(".error")[0], expected)
		assert.Empty(t, received.listTexts("[name=confirmed]"))
	}
}

func TestTypedPositionIsNotQueuedUntilItsSourceMoves(t *testing.T) {
	f := newFixture(t)
	f.clickButton(f.clickButton(f.getPage(stationPath), "Save position", "13.100, 76.000"), "Move it 11 km", "")

	f.importLatitude(1, 13.0001)
	countBefore := f.countQueue(movedPath)
	f.importLatitude(2, 14)

	assert.Equal(t, []int{0, 1}, []int{countBefore, f.countQueue(movedPath)})
}
