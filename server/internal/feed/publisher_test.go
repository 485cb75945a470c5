package feed_test

import (
	"log/slog"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/config"
	"sahifuel/server/internal/feed"
	"sahifuel/server/internal/report"
	"sahifuel/server/internal/source/sourcetest"
	"sahifuel/server/internal/station"
	"sahifuel/server/internal/storage"
	"sahifuel/server/internal/storage/storagetest"
)

type runningPublisher struct {
	*feed.Publisher
	t         *testing.T
	store     *storage.Store
	now       atomic.Pointer[time.Time]
	pollCount atomic.Int64
}

// startPublisher publishes one XP100 and one E20 station, at the time of their capture.
func startPublisher(t *testing.T) *runningPublisher {
	p := &runningPublisher{t: t, store: storagetest.Open(t)}
	importOutlets(t, p.store, newOutlet(1, 0, "XP100"), newOutlet(2, 0, "Petrol"))
	p.now.Store(new(sourcetest.GetTime(0)))
	settings := config.Feed{PollInterval: 5 * time.Millisecond, ConfirmationInterval: 5 * time.Minute}
	p.Publisher = feed.NewPublisher(p.store, settings, slog.New(slog.DiscardHandler), func() time.Time {
		p.pollCount.Add(1)
		return *p.now.Load()
	})
	go p.Run(t.Context())
	p.waitUntil(func() bool { return p.GetStations() != nil && p.GetE20() != nil && p.GetPlaces() != nil })
	return p
}

func (p *runningPublisher) waitUntil(condition func() bool) {
	require.Eventually(p.t, condition, time.Minute, time.Millisecond)
}

// pollAt sets the clock, waits for one whole poll and returns the station feed.
func (p *runningPublisher) pollAt(now time.Time) feed.Document {
	p.now.Store(&now)
	startCount := p.pollCount.Load()
	p.waitUntil(func() bool { return p.pollCount.Load() >= startCount+2 })
	return p.GetStations().Document
}

func (p *runningPublisher) confirm(createdAt, receivedAt time.Time) {
	submission := report.NewSubmission(uuid.NewString(), "iocl-1", createdAt, receivedAt)
	_, err := p.store.SaveConfirmation(p.t.Context(), report.Confirmation{Submission: submission, Grade: station.GradeE0})
	require.NoError(p.t, err)
}

func TestImportIsPublishedWithoutRestart(t *testing.T) {
	p := startPublisher(t)

	importOutlets(t, p.store, newOutlet(3, 0, "XP100"), newOutlet(4, 0, "Petrol"))

	require.Len(t, decodeStations(t, p.pollAt(sourcetest.GetTime(0))).Stations, 2)
	p.waitUntil(func() bool { return p.GetE20().Header.StationCount == 2 })
}

func TestInstancesWithEqualDataHaveEqualVersions(t *testing.T) {
	first, second := startPublisher(t), startPublisher(t)

	require.Equal(t, first.GetStations().Version, second.GetStations().Version)
	require.Equal(t, first.GetE20().Version, second.GetE20().Version)
	require.Equal(t, first.GetPlaces().Version, second.GetPlaces().Version)
}

func TestConfidenceRollsOverAtMidnightWhileDatabaseIsDown(t *testing.T) {
	p := startPublisher(t)
	require.NoError(t, p.store.Close())
	midnight := station.DayOf(sourcetest.GetTime(8)).Start()

	require.EqualValues(t, "high", decodeStations(t, p.pollAt(midnight.Add(-time.Second))).Stations[0].Confidence)
	require.EqualValues(t, "medium", decodeStations(t, p.pollAt(midnight)).Stations[0].Confidence)
}

func TestFailedPollReportsDatabaseDown(t *testing.T) {
	p := startPublisher(t)
	require.NoError(t, p.store.Close())

	p.pollAt(sourcetest.GetTime(0))

	require.False(t, p.IsDatabaseUp())
}

func TestConfirmationIsPublishedAtNextCutoff(t *testing.T) {
	p := startPublisher(t)
	noon := sourcetest.GetTime(1)
	p.confirm(sourcetest.GetTime(0), noon.Add(time.Minute))

	require.Nil(t, decodeStations(t, p.pollAt(noon.Add(5*time.Minute))).Products[0].RiderConfirmedAt)
	require.Equal(t, new("2026-01-01"), decodeStations(t, p.pollAt(noon.Add(310*time.Second))).Products[0].RiderConfirmedAt)
}

func TestConfirmationIsNeverDatedAfterItsReceipt(t *testing.T) {
	p := startPublisher(t)

	p.confirm(sourcetest.GetTime(900), sourcetest.GetTime(1))

	require.Equal(t, new("2026-01-02"), decodeStations(t, p.pollAt(sourcetest.GetTime(2))).Products[0].RiderConfirmedAt)
}

func TestChangeToMainFeedDoesNotRecompressE20(t *testing.T) {
	p := startPublisher(t)
	e20 := p.GetE20()

	// Places are built before E20, so the second import's places follow the first import's E20 build.
	for number := 3; number <= 4; number++ {
		places := p.GetPlaces()
		importOutlets(t, p.store, newOutlet(number, 0, "XP100"))
		p.waitUntil(func() bool { return p.GetPlaces() != places })
	}

	require.Same(t, e20, p.GetE20())
}
