package mail_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/ingest"
	"sahifuel/server/internal/source/sourcetest"
)

// holdLoss stores 19 outlets with XP100, then applies runCount runs in which none lists it.
func (f *fixture) holdLoss(runCount int) {
	for dayOffset := range runCount + 1 {
		productNames := []string{"Petrol"}
		if dayOffset == 0 {
			productNames = append(productNames, "XP100")
		}
		_, err := ingest.Apply(f.t.Context(), f.store, ingest.Run{Outlets: sourcetest.NewOutlets(1, 19, dayOffset, productNames...)}, digestTime)
		require.NoError(f.t, err)
		require.NoError(f.t, f.sendDueMail(digestTime))
	}
}

func TestHeldChangeIsMailedWithExamples(t *testing.T) {
	f := newFixture(t, "none")

	f.holdLoss(1)

	require.Equal(t, "Sahi Fuel: Held for review: IndianOil: XP100 would lose 19 of its 39 listings", f.listMail()[0].subject)
	require.Contains(t, f.listMail()[0].body, "iocl-1: XP100 is no longer listed")
}

func TestRecurringHeldChangeIsMailedOnce(t *testing.T) {
	f := newFixture(t, "none")

	f.holdLoss(3)

	require.Len(t, f.listMail(), 1)
}
