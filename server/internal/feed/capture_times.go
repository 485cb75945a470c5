package feed

import (
	"slices"
	"time"

	"sahifuel/server/internal/station"
)

// CaptureTimes holds the time of the newest published locator capture of each brand that has one.
type CaptureTimes map[station.Brand]time.Time

// GetCaptureTimes returns the capture times of the stations that were last loaded.
func (p *Publisher) GetCaptureTimes() CaptureTimes {
	if times := p.captureTimes.Load(); times != nil {
		return *times
	}
	return nil
}

// findCaptureTimes ignores manual stations and products, which say nothing about a locator's freshness.
func findCaptureTimes(set *StationSet) *CaptureTimes {
	times := CaptureTimes{}
	for _, s := range slices.Concat(set.Specialty, set.E20Only) {
		if s.SourceKind == station.SourceLocator && s.ConfirmedAt().After(times[s.Brand]) {
			times[s.Brand] = s.ConfirmedAt()
		}
	}
	return &times
}
