package ingest

import (
	"slices"
	"time"

	"sahifuel/server/internal/collection"
	"sahifuel/server/internal/normalize"
	"sahifuel/server/internal/station"
)

// resetCaptures prepares the station at index so that capture, a forced run's first of it, counts as the newest.
// An empty product list still means unknown, so only products from a later capture are removed.
func (m *mergeResult) resetCaptures(index int, capture *normalize.Capture) {
	target := &m.stations[index]
	if capture.Details != nil {
		target.Position, target.AcceptedPosition, target.DetailsCapturedAt = capture.Details.Position, nil, time.Time{}
	}
	if capture.HasProductList {
		target.ProductsCapturedAt = time.Time{}
	} else if target.ProductsCapturedAt.After(capture.CapturedAt) {
		target.Products, target.ProductsCapturedAt = listManualProducts(target), time.Time{}
		m.replacedListIndexes[index] = true
	}
}

// retireForForcedRun treats a complete forced run as its brand's latest. It also retires the outlets
// that it lacks and a later run listed, unless a maintainer has added a product to them.
func retireForForcedRun(merged *mergeResult, completeCaptures map[station.Brand]time.Time, runs []collection.IngestRun) {
	for _, run := range runs {
		if run.Complete {
			delete(completeCaptures, run.Brand)
		}
	}
	retireAbsentStations(merged, completeCaptures, runs, nil)
	for i := range merged.stations {
		s := &merged.stations[i]
		if _, isInRun := merged.captureTimes[i]; isInRun || !s.IsActiveOutlet() || len(listManualProducts(s)) > 0 {
			continue
		}
		s.Retired = slices.ContainsFunc(runs, func(run collection.IngestRun) bool {
			return run.Brand == s.Brand && run.Complete && s.ConfirmedAt().After(run.NewestCaptureAt)
		})
	}
}
