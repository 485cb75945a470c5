package feed

import "golang.org/x/sync/errgroup"

// minDraftBytes is the size of a body whose compression takes about a second.
const minDraftBytes = 1 << 20

// queueLargePayloads replaces any station set that is still waiting. Only the polling goroutine sends, so it never blocks.
func (p *Publisher) queueLargePayloads(stationSet *StationSet) {
	select {
	case <-p.pendingSet:
	default:
	}
	p.pendingSet <- stationSet
}

// publishLargePayloads runs on its own goroutine, so that its seconds of compression never delay GET /stations.
func (p *Publisher) publishLargePayloads() {
	for stationSet := range p.pendingSet {
		var builds errgroup.Group
		builds.Go(func() error { return p.publishPlaces(stationSet) })
		builds.Go(func() error { return p.publishE20(stationSet) })
		if err := builds.Wait(); err != nil {
			p.logger.Error("build large payloads", "revision", stationSet.Revision, "error", err)
		}
	}
}

func (p *Publisher) publishPlaces(stationSet *StationSet) error {
	document, err := BuildPlaces(stationSet)
	if err != nil {
		return err
	}
	return p.publishIfChanged("places", document, p.GetPlaces(), p.places.Store)
}

func (p *Publisher) publishE20(stationSet *StationSet) error {
	document, header, err := BuildE20(stationSet.E20Only)
	if err != nil {
		return err
	}
	publish := func(payload *Payload) { p.e20.Store(&E20Payload{Payload: payload, Header: header}) }
	if current := p.GetE20(); current != nil {
		return p.publishIfChanged("e20", document, current.Payload, publish)
	}
	// With no earlier version to serve, a quickly compressed draft covers the time of the full compression.
	if len(document.Body) >= minDraftBytes {
		draft, err := document.compressAt(draftBrotliQuality)
		if err != nil {
			return err
		}
		publish(draft)
		p.logger.Info("published a draft", "payload", "e20", "version", draft.Version, "brotli_bytes", len(draft.Brotli))
	}
	return p.publishIfChanged("e20", document, nil, publish)
}
