package ingest

import (
	"cmp"
	"slices"
	"time"

	"sahifuel/server/internal/normalize"
	"sahifuel/server/internal/station"
)

// mergeResult is the stored stations with a run's captures applied.
type mergeResult struct {
	// stations holds the stored stations in their order, then the new ones.
	stations    []station.Station
	storedCount int
	indexesByID map[string]int
	// captureTimes holds the run's newest capture time by index in stations.
	captureTimes map[int]time.Time
	// replacedListIndexes holds the indexes of the stations whose product list the run
	// replaced. Only their product slices are not shared with the stored stations.
	replacedListIndexes map[int]bool
	// replacedDetailIndexes holds the indexes of the stations whose details the run replaced.
	replacedDetailIndexes map[int]bool
	// unknownOutletCount counts price-only captures of outlets that are not stored.
	unknownOutletCount int
}

// mergeCaptures applies captures, which must be oldest first. It does not modify stored.
func mergeCaptures(stored []station.Station, captures []*normalize.Capture, run Run) *mergeResult {
	result := &mergeResult{
		stations:              slices.Grow(slices.Clone(stored), max(0, len(captures)-len(stored))),
		storedCount:           len(stored),
		captureTimes:          make(map[int]time.Time, len(captures)),
		replacedListIndexes:   make(map[int]bool, len(captures)),
		replacedDetailIndexes: make(map[int]bool, len(captures)),
		indexesByID:           make(map[string]int, len(stored)),
	}
	for i := range stored {
		result.indexesByID[stored[i].ID] = i
	}
	for _, capture := range captures {
		index, exists := result.indexesByID[capture.StationID]
		if !exists {
			if capture.Details == nil {
				result.unknownOutletCount++
				continue
			}
			index = len(result.stations)
			result.indexesByID[capture.StationID] = index
			result.stations = append(result.stations,
				station.Station{ID: capture.StationID, Brand: capture.Brand, Details: *capture.Details})
		}
		if _, isRepeated := result.captureTimes[index]; run.Force && !isRepeated {
			result.resetCaptures(index, capture)
		}
		result.applyCapture(index, capture, run.SourceName)
	}
	return result
}

// applyCapture replaces the details and the product list, each only with a newer one.
func (m *mergeResult) applyCapture(index int, capture *normalize.Capture, sourceName string) {
	target := &m.stations[index]
	previousConfirmedAt := target.ConfirmedAt()
	if capture.Details != nil && capture.CapturedAt.After(target.DetailsCapturedAt) {
		replaceDetails(target, capture)
		m.replacedDetailIndexes[index] = true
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

// replaceDetails keeps the position when the new one is too far from it, or from the accepted one.
func replaceDetails(target *station.Station, capture *normalize.Capture) {
	details, accepted := *capture.Details, target.GetAcceptedPosition()
	target.MovedPosition = nil
	if max(target.Position.DistanceKm(details.Position), accepted.DistanceKm(details.Position)) > station.MaxMoveKm {
		target.MovedPosition = new(details.Position)
		details.Position = target.Position
	}
	target.AcceptedPosition = nil
	if details.Position != accepted {
		target.AcceptedPosition = new(accepted)
	}
	target.Details = details
	target.DetailsCapturedAt = capture.CapturedAt
}

func listManualProducts(s *station.Station) []station.Product {
	var products []station.Product
	for _, product := range s.Products {
		if product.SourceKind != station.SourceLocator {
			products = append(products, product)
		}
	}
	return products
}

// replaceProducts keeps the manual products. A specialty listing that was not
// published before starts as withheld, until withholdStateWideListings has judged it.
func replaceProducts(target *station.Station, capture *normalize.Capture) {
	products := listManualProducts(target)
	for _, product := range capture.Products {
		previous := target.FindLocatorProduct(product.Name)
		product.Withheld = product.Grade.IsSpecialty() && (previous == nil || previous.Withheld)
		products = append(products, product)
	}
	station.SortProducts(products)
	target.Products = products
	target.ProductsCapturedAt = capture.CapturedAt
}
