package feed

import "errors"

// queueLargePayloads replaces any dataset that is still waiting. Only the polling goroutine sends, so it never blocks.
func (p *Publisher) queueLargePayloads(dataset *Dataset) {
	select {
	case <-p.pendingDataset:
	default:
	}
	p.pendingDataset <- dataset
}

// publishLargePayloads runs on its own goroutine, so that its seconds of compression never delay GET /stations.
func (p *Publisher) publishLargePayloads() {
	for dataset := range p.pendingDataset {
		if err := errors.Join(p.publishPlaces(dataset), p.publishE20(dataset)); err != nil {
			p.logger.Error("build large payloads", "revision", dataset.Revision, "error", err)
		}
	}
}

func (p *Publisher) publishPlaces(dataset *Dataset) error {
	document, err := BuildPlaces(dataset)
	if err != nil {
		return err
	}
	return p.publishIfChanged("places", document, p.GetPlaces(), p.places.Store)
}

func (p *Publisher) publishE20(dataset *Dataset) error {
	document, header, err := BuildE20(dataset.E20Only)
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
