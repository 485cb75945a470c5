package feed

import (
	"context"
	"errors"
	"log/slog"
	"sync/atomic"
	"time"

	"sahifuel/server/internal/api"
	"sahifuel/server/internal/config"
	"sahifuel/server/internal/report"
	"sahifuel/server/internal/station"
	"sahifuel/server/internal/storage"
)

const (
	pollTimeout = 5 * time.Second
	loadTimeout = 5 * time.Minute
)

// E20Payload is the E20 payload with its header line.
type E20Payload struct {
	*Payload
	Header api.E20Header
}

// Publisher keeps the current payloads in memory. Each getter returns nil until
// its payload is first built, and keeps returning the last one while MySQL is down.
type Publisher struct {
	store    *storage.Store
	settings config.Feed
	logger   *slog.Logger
	getTime  func() time.Time

	stations     watchedPayload
	e20          atomic.Pointer[E20Payload]
	places       atomic.Pointer[Payload]
	roads        atomic.Pointer[publishedRoads]
	databaseUp   atomic.Bool
	captureTimes atomic.Pointer[CaptureTimes]

	// pendingSet hands the newest station set to the goroutine that builds the large payloads.
	pendingSet chan *StationSet
	// inputs belongs to the polling goroutine.
	inputs stationInputs
}

// stationInputs is what GET /stations is built from.
type stationInputs struct {
	revision int64
	stations MainFeedStations
	// hasStations is false until the first import. From then on the feed is published, also when it is empty.
	hasStations bool
	// loadedOn is the day of the last load. Manual listings expire at midnight, without a new revision.
	loadedOn station.Day
	cutoff   time.Time
	evidence report.Evidence
	// builtOn is the day of the last build, and zero after the other fields change.
	builtOn station.Day
}

// NewPublisher returns a publisher that reads the clock through getTime. Call Run to start it.
func NewPublisher(store *storage.Store, settings config.Feed, logger *slog.Logger, getTime func() time.Time) *Publisher {
	return &Publisher{
		store:      store,
		settings:   settings,
		logger:     logger,
		getTime:    getTime,
		stations:   watchedPayload{changed: make(chan struct{})},
		pendingSet: make(chan *StationSet, 1),
	}
}

// WatchStations returns the payload of GET /stations, and a channel that closes when it is replaced.
func (p *Publisher) WatchStations() (*Payload, <-chan struct{}) { return p.stations.watch() }

// GetStations returns the payload of GET /stations.
func (p *Publisher) GetStations() *Payload {
	payload, _ := p.stations.watch()
	return payload
}

// GetE20 returns the payload of GET /stations/e20.
func (p *Publisher) GetE20() *E20Payload { return p.e20.Load() }

// GetPlaces returns the payload of GET /places.
func (p *Publisher) GetPlaces() *Payload { return p.places.Load() }

// IsDatabaseUp reports whether the latest poll succeeded.
func (p *Publisher) IsDatabaseUp() bool { return p.databaseUp.Load() }

// Run polls the database and rebuilds the payloads until ctx ends.
func (p *Publisher) Run(ctx context.Context) {
	go p.pollRoads(ctx)
	go p.publishLargePayloads()
	defer close(p.pendingSet)

	ticker := time.NewTicker(p.settings.PollInterval)
	defer ticker.Stop()
	for {
		now := p.getTime()
		loadErr := p.loadInputs(ctx, now)
		if ctx.Err() != nil {
			return
		}
		p.databaseUp.Store(loadErr == nil)
		// Confidence labels roll over at midnight even while the database is down.
		if err := errors.Join(loadErr, p.publishStations(station.DayOf(now))); err != nil {
			p.logger.Error("refresh feed", "error", err)
		}
		select {
		case <-ticker.C:
		case <-ctx.Done():
			return
		}
	}
}

// loadInputs reloads what changed. After an error, p.inputs is as it was.
func (p *Publisher) loadInputs(ctx context.Context, now time.Time) error {
	pollCtx, cancelPoll := context.WithTimeout(ctx, pollTimeout)
	defer cancelPoll()
	revision, err := p.store.GetRevision(pollCtx)
	if err != nil {
		return err
	}
	next := p.inputs
	next.cutoff, next.builtOn = GetEvidenceCutoff(now, p.settings.ConfirmationInterval), 0
	next.loadedOn = station.DayOf(now)
	isCurrent := revision == p.inputs.revision && next.loadedOn == p.inputs.loadedOn
	if isCurrent && next.cutoff.Equal(p.inputs.cutoff) {
		return nil
	}

	loadCtx, cancelLoad := context.WithTimeout(ctx, loadTimeout)
	defer cancelLoad()
	if !isCurrent {
		stationSet, err := LoadStationSet(loadCtx, p.store, next.loadedOn)
		if err != nil {
			return err
		}
		p.captureTimes.Store(findCaptureTimes(stationSet))
		next.revision, next.stations, next.hasStations = stationSet.Revision, stationSet.MainFeedStations, stationSet.StoredCount > 0
		if next.hasStations {
			p.queueLargePayloads(stationSet)
		}
	}
	if next.evidence, err = p.store.GetEvidence(loadCtx, next.cutoff); err != nil {
		return err
	}
	p.inputs = next
	return nil
}

func (p *Publisher) publishStations(today station.Day) error {
	if !p.inputs.hasStations || p.inputs.builtOn == today {
		return nil
	}
	document, err := BuildStations(p.inputs.stations, p.inputs.evidence, today)
	if err != nil {
		return err
	}
	if err := p.publishIfChanged("stations", document, p.GetStations(), p.stations.replace); err != nil {
		return err
	}
	p.inputs.builtOn = today
	return nil
}

// publishIfChanged compresses document and passes it to publish, unless current has its version.
func (p *Publisher) publishIfChanged(name string, document Document, current *Payload, publish func(*Payload)) error {
	if current != nil && current.Version == document.Version {
		return nil
	}
	payload, err := document.Compress()
	if err != nil {
		return err
	}
	publish(payload)
	p.logger.Info("published", "payload", name, "version", payload.Version, "brotli_bytes", len(payload.Brotli))
	return nil
}
