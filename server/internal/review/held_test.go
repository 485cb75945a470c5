package review_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/ingest"
	"sahifuel/server/internal/report"
	"sahifuel/server/internal/source/sourcetest"
)

const heldPath = "/review/held"

// holdLoss imports 12 outlets with XP100, then a run in which none lists it, and returns the page Held.
func (f *fixture) holdLoss() response {
	f.importOutlets(sourcetest.NewOutlets(1, 12, 1, "XP100", "Petrol")...)
	f.importOutlets(sourcetest.NewOutlets(1, 12, 2, "Petrol")...)
	return f.getPage(heldPath)
}

func TestHeldChangeShowsItsCountsAndExamples(t *testing.T) {
	f := newFixture(t)

	shown := f.holdLoss()

	require.Equal(t, []string{"IndianOil: XP100 would lose 12 of its 12 listings"}, shown.listTexts("article h2"))
	require.Equal(t, "Example Fuels 1, Hassan", shown.listTexts("article li a")[0])
	require.Equal(t, 1, f.countQueue(heldPath))
}

func TestAcceptedChangeReachesTheFeed(t *testing.T) {
	f := newFixture(t)
	shown := f.holdLoss()
	revision := f.getRevision()

	shown = f.clickButton(shown, "Accept", "")

	require.Equal(t, []string{"Accepted. IndianOil: XP100 would lose 12 of its 12 listings"}, shown.listTexts("[role=status]"))
	require.Empty(t, f.buildFeed().Stations)
	require.Equal(t, revision+1, f.getRevision())
}

func TestDiscardedChangeLeavesTheQueueAndTheFeedAsItWas(t *testing.T) {
	f := newFixture(t)

	f.clickButton(f.holdLoss(), "Discard", "")

	require.Zero(t, f.countQueue(heldPath))
	require.Len(t, f.buildFeed().Stations, 12)
}

func TestUndoneAcceptanceRestoresTheFeed(t *testing.T) {
	f := newFixture(t)

	f.clickButton(f.clickButton(f.holdLoss(), "Accept", ""), "Undo", "")

	require.Len(t, f.buildFeed().Stations, 12)
	require.Equal(t, 1, f.countQueue(heldPath))
}

func TestSecondClickOnAcceptGetsTheFirstResult(t *testing.T) {
	f := newFixture(t)
	shown := f.holdLoss()
	first := f.clickButton(shown, "Accept", "")

	second := f.clickButton(shown, "Accept", "")

	require.Equal(t, first.listTexts("[role=status]"), second.listTexts("[role=status]"))
}

func TestStalePageCannotAcceptAChangeThatARunHasReplaced(t *testing.T) {
	f := newFixture(t)
	shown := f.holdLoss()
	f.importOutlets(sourcetest.NewOutlets(1, 12, 3, "XP100", "Petrol")...)

	require.Equal(t, http.StatusConflict, f.clickButton(shown, "Accept", "").Code)
	require.Len(t, f.buildFeed().Stations, 12)
}

func TestForcedImportKeepsReportsAndCorrections(t *testing.T) {
	f := newFixture(t)
	f.clickButton(f.getPage(stationPath), "Remove Petrol", "")
	f.saveReport("iocl-1", report.ReasonOther, "", "")

	_, err := ingest.Apply(t.Context(), f.store, ingest.Run{Outlets: sourcetest.NewOutlets(1, 1, -5, "XP100", "Petrol"), Complete: true, Force: true}, time.Now())

	require.NoError(t, err)
	require.Len(t, f.buildFeed().Products, 1)
	require.Equal(t, 1, f.countQueue("/review"))
}

func TestFormCannotSupersedeAHeldChange(t *testing.T) {
	f := newFixture(t)
	action, values := f.fillForm(f.holdLoss(), "Accept", "")
	values.Set("status", "superseded")

	require.Equal(t, http.StatusBadRequest, f.sendRequest(http.MethodPost, action, values.Encode()).Code)
}

// importCorrectedPrices imports 3 outlets with XP100, corrects the price of iocl-1, and imports a later run at priceINR.
func (f *fixture) importCorrectedPrices(priceINR float64) {
	f.importOutlets(sourcetest.NewOutlets(1, 3, 1, "XP100")...)
	f.clickButton(f.getPage(stationPath), "Save price", "171.20")
	outlets := sourcetest.NewOutlets(1, 3, 1, "XP100")
	for i := range outlets {
		outlets[i].CapturedAt, outlets[i].Products[0].PriceINR = time.Now().Add(time.Minute), priceINR
	}
	f.importOutlets(outlets...)
}

func TestUndoneAcceptanceRestoresACorrectedPrice(t *testing.T) {
	f := newFixture(t)
	f.importCorrectedPrices(221)
	accepted := f.clickButton(f.getPage(heldPath), "Accept", "")
	require.Equal(t, "iocl-1 XP100 221", f.describeFeed()[0])

	f.clickButton(accepted, "Undo", "")

	require.Equal(t, "iocl-1 XP100 171.2", f.describeFeed()[0])
}

func TestForcedImportRestoresACorrectedPriceThatTheLastRunEnded(t *testing.T) {
	f := newFixture(t)
	f.importCorrectedPrices(120)
	require.Equal(t, "iocl-1 XP100 120", f.describeFeed()[0])

	_, err := ingest.Apply(t.Context(), f.store, ingest.Run{Outlets: sourcetest.NewOutlets(1, 3, 1, "XP100"), Force: true}, time.Now())

	require.NoError(t, err)
	require.Equal(t, "iocl-1 XP100 171.2", f.describeFeed()[0])
}
