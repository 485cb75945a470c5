package feed

import (
	"context"
	"time"
)

// publishedRoads is the payload of one road revision. It is nil for revision zero.
type publishedRoads struct {
	revision int64
	payload  *Payload
}

// GetRoads returns the payload of GET /roads. isAbsent tells a database
// without roads from one whose roads have not been read yet.
func (p *Publisher) GetRoads() (payload *Payload, isAbsent bool) {
	roads := p.roads.Load()
	if roads == nil {
		return nil, false
	}
	return roads.payload, roads.payload == nil
}

// pollRoads runs on its own goroutine, because roads and stations change independently.
func (p *Publisher) pollRoads(ctx context.Context) {
	ticker := time.NewTicker(p.settings.PollInterval)
	defer ticker.Stop()
	for {
		// Run already logs an outage.
		if err := p.publishRoads(ctx); err != nil && ctx.Err() == nil && p.IsDatabaseUp() {
			p.logger.Error("refresh roads", "error", err)
		}
		select {
		case <-ticker.C:
		case <-ctx.Done():
			return
		}
	}
}

func (p *Publisher) publishRoads(ctx context.Context) error {
	pollCtx, cancelPoll := context.WithTimeout(ctx, pollTimeout)
	defer cancelPoll()
	revision, err := p.store.GetRoadRevision(pollCtx)
	if err != nil {
		return err
	}
	if current := p.roads.Load(); current != nil && current.revision == revision {
		return nil
	}
	next := &publishedRoads{revision: revision}
	if revision > 0 {
		if next.payload, err = p.loadRoadsPayload(ctx); err != nil {
			return err
		}
	}
	p.roads.Store(next)
	return nil
}

func (p *Publisher) loadRoadsPayload(ctx context.Context) (*Payload, error) {
	loadCtx, cancelLoad := context.WithTimeout(ctx, loadTimeout)
	defer cancelLoad()
	network, err := p.store.GetRoads(loadCtx)
	if err != nil {
		return nil, err
	}
	document, err := BuildRoads(network)
	if err != nil {
		return nil, err
	}
	payload, _ := p.GetRoads()
	err = p.publishIfChanged("roads", document, payload, func(changed *Payload) { payload = changed })
	return payload, err
}
