package ingest

import (
	"cmp"
	"slices"
	"time"

	"sahifuel/server/internal/normalize"
	"sahifuel/server/internal/station"
)

const maxMoveKm = station.MaxMoveKm

// mergeResult is the stored stations with a run's captures applied.
type mergeResult struct {
	// stations holds the stored stations in their order, then the new ones.
	stations    []station.Station
	storedCount int
	// captureTimes holds the run's newest capture time by index in stations.
	captureTimes map[int]time.Time
	// replacedListIndexes holds the indexes of the stations whose product list the run
	// replaced. Only their product slices are not shared with the stored stations.
	replacedListIndexes map[int]bool
	// unknownOutletCount counts price-only captures of outlets that are not stored.
	unknownOutletCount int
}

// mergeCaptures applies captures, which must be oldest first. It does not modify stored.
func mergeCaptures(stored []station.Station, captures []*normalize.Capture, sourceName string) *mergeResult {
	result := &mergeResult{
		stations:            slices.Grow(slices.Clone(stored), max(0, len(captures)-len(stored))),
		storedCount:         len(stored),
		captureTimes:        make(map[int]time.Time, len(captures)),
		replacedListIndexes: make(map[int]bool, len(captures)),
	}
	indexesByID := make(map[string]int, len(stored))
	for i := range stored {
		indexesByID[stored[i].ID] = i
	}
	for _, capture := range captures {
		index, exists := indexesByID[capture.StationID]
		if !exists {
			if capture.Details == nil {
				result.unknownOutletCount++
				continue
			}
			index = len(result.stations)
			indexesByID[capture.StationID] = index
			result.stations = append(result.stations,
				station.Station{ID: capture.StationID, Brand: capture.Brand, Details: *capture.Details})
		}
		result.applyCapture(index, capture, sourceName)
	}
	return result
}

// applyCapture replaces the details and the product list, each only with a newer one.
func (m *mergeResult) applyCapture(index int, capture *normalize.Capture, sourceName string) {
	target := &m.stations[index]
	previousConfirmedAt := target.ConfirmedAt()
	if capture.Details != nil && capture.CapturedAt.After(target.DetailsCapturedAt) {
		replaceDetails(target, capture)
	}
	if capture.HasProductList && capture.CapturedAt.After(target.ProductsCapturedAt) {
		replaceProducts(target, capture)
		m.replacedListIndexes[index] = true
	}
	if target.ConfirmedAt().After(previousConfirmedAt) {
		target.SourceKind = station.SourceLocator
		target.SourceName = cmp.Or(sourceName, capture.Brand.LocatorName())
	}
	m.captureTimes[index] = capture.CapturedAt
}

func replaceDetails(target *station.Station, capture *normalize.Capture) {
	details := *capture.Details
	target.MovedPosition = nil
	if target.Position.DistanceKm(details.Position) > maxMoveKm {
		target.MovedPosition = &capture.Details.Position
		details.Position = target.Position
	}
	target.Details = details
	target.DetailsCapturedAt = capture.CapturedAt
}

// replaceProducts keeps the manual products. A specialty listing that was not
// published before starts as withheld, until withholdStateWideListings has judged it.
func replaceProducts(target *station.Station, capture *normalize.Capture) {
	var products []station.Product
	for _, product := range target.Products {
		if product.SourceKind != station.SourceLocator {
			products = append(products, product)
		}
	}
	for _, product := range capture.Products {
		wasPublished := slices.ContainsFunc(target.Products, func(previous station.Product) bool {
			return previous.Name == product.Name && previous.SourceKind == product.SourceKind && !previous.Withheld
		})
		product.Withheld = product.Grade.IsSpecialty() && !wasPublished
		products = append(products, product)
	}
	station.SortProducts(products)
	target.Products = products
	target.ProductsCapturedAt = capture.CapturedAt
}
