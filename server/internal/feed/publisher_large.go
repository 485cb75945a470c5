package feed

import "errors"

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
		if err := errors.Join(p.publishPlaces(stationSet), p.publishE20(stationSet)); err != nil {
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
	var current *Payload
	if e20 := p.GetE20(); e20 != nil {
		current = e20.Payload
	}
	return p.publishIfChanged("e20", document, current, func(payload *Payload) {
		p.e20.Store(&E20Payload{Payload: payload, Header: header})
	})
}
