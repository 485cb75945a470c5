package feed

import "maps"

// ListPayloads returns the payloads that have been built, by file name.
func (p *Publisher) ListPayloads() map[string]*Payload {
	payloads := map[string]*Payload{"stations.json": p.GetStations(), "places.json": p.GetPlaces()}
	payloads["roads.json"], _ = p.GetRoads()
	if e20 := p.GetE20(); e20 != nil {
		payloads["e20.ndjson"] = e20.Payload
	}
	maps.DeleteFunc(payloads, func(_ string, payload *Payload) bool { return payload == nil })
	return payloads
}
