package ingest

import (
	"context"
	"slices"
	"strings"

	"sahifuel/server/internal/correction"
	"sahifuel/server/internal/source/manual"
	"sahifuel/server/internal/spatial"
	"sahifuel/server/internal/station"
	"sahifuel/server/internal/storage"
)

// RowEffect tells what a row of a CSV file did to its product.
type RowEffect string

// The effects.
const (
	EffectAdded     RowEffect = "added"
	EffectUpdated   RowEffect = "updated"
	EffectUnchanged RowEffect = "unchanged"
	// EffectOutdated marks a row that is older than the stored manual product.
	EffectOutdated RowEffect = "skipped as older"
)

// RowResult describes one applied row.
type RowResult struct {
	*manual.Listing
	Effect RowEffect
	// Station is the row's station after the import.
	Station *station.Station
	// Hidden is true when a correction closes the station or removes the product.
	Hidden bool
}

// ManualResult describes a CSV import. When Errors is not empty, nothing was written and the other fields are zero.
type ManualResult struct {
	Rows                []RowResult
	AddedStationCount   int
	ChangedStationCount int
	Errors              []manual.CellError
}

// ApplyManual merges listings into the stored stations in one transaction, unless dryRun is set or one of them conflicts.
func ApplyManual(ctx context.Context, store *storage.Store, listings []manual.Listing, dryRun bool) (ManualResult, error) {
	var result ManualResult
	err := store.UpdateStations(ctx, func(tx *storage.Store) (bool, error) {
		stored, err := tx.ListStations(ctx)
		if err != nil {
			return false, err
		}
		corrections, err := tx.GetFeedCorrections(ctx)
		if err != nil {
			return false, err
		}
		merger := newManualMerger(stored, corrections, len(listings))
		for i := range listings {
			merger.applyListing(&listings[i])
		}
		if result.Errors = merger.errors; len(result.Errors) > 0 {
			return false, nil
		}
		inferLocalities(merger.stations)
		markSharedPhones(merger.stations)

		modified := listModified(stored, merger.stations)
		result.Rows, result.AddedStationCount = merger.rows, len(merger.stations)-len(stored)
		result.ChangedStationCount = len(modified) - result.AddedStationCount
		if dryRun {
			return false, nil
		}
		return len(modified) > 0, tx.SaveStations(ctx, modified, func(int, int) {})
	})
	if err != nil {
		return ManualResult{}, err
	}
	return result, nil
}

// manualMerger applies listings to a copy of the stored stations.
type manualMerger struct {
	// stations has the capacity for every new station, so pointers into it stay valid.
	stations    []station.Station
	corrections storage.CorrectionsByStation
	// stationsByID is keyed in lower case, because spreadsheets capitalise a cell's first letter.
	stationsByID map[string]*station.Station
	openStations spatial.Index
	// firstDescriptions and firstListings hold the first row about each station, and about each product and date.
	firstDescriptions map[string]*manual.Listing
	firstListings     map[datedProduct]*manual.Listing

	rows   []RowResult
	errors []manual.CellError
}

type datedProduct struct {
	stationID string
	name      string
	day       station.Day
}

func newManualMerger(stored []station.Station, corrections storage.CorrectionsByStation, listingCount int) *manualMerger {
	m := &manualMerger{
		stations:          slices.Grow(slices.Clone(stored), listingCount),
		corrections:       corrections,
		stationsByID:      make(map[string]*station.Station, len(stored)),
		firstDescriptions: map[string]*manual.Listing{},
		firstListings:     map[datedProduct]*manual.Listing{},
	}
	for i := range m.stations {
		m.indexStation(&m.stations[i])
	}
	return m
}

func (m *manualMerger) indexStation(s *station.Station) {
	m.stationsByID[strings.ToLower(s.ID)] = s
	if corrected := m.getCorrected(s); !s.Retired && !corrected.Closed {
		m.openStations.Add(&corrected.Station)
	}
}

func (m *manualMerger) getCorrected(s *station.Station) correction.Corrected {
	return correction.Apply(*s, m.corrections[s.ID])
}

func (m *manualMerger) applyListing(listing *manual.Listing) {
	resolveStation := m.findStationByID
	if listing.StationID == "" {
		resolveStation = m.upsertManualStation
	}
	target := resolveStation(listing)
	if target == nil {
		return
	}
	key := datedProduct{target.ID, listing.Product.Name, station.DayOf(listing.Product.VerifiedAt)}
	if first, exists := m.firstListings[key]; !exists {
		m.firstListings[key] = listing
	} else if first.Product != listing.Product {
		m.reject(listing, manual.ColumnProduct, "row %d gives %s at this station another price or source for the same date: delete one of the rows", first.RowNumber, key.name)
		return
	}
	effect := setManualProduct(target, listing.Product)
	corrected := m.getCorrected(target)
	m.rows = append(m.rows, RowResult{listing, effect, target, corrected.Closed || corrected.FindProduct(key.name) == nil})
}

// setManualProduct lets a product of the same date replace the stored one, so that a mistake can be fixed.
func setManualProduct(target *station.Station, product station.Product) RowEffect {
	target.Products = slices.Clone(target.Products)
	index := slices.IndexFunc(target.Products, func(p station.Product) bool { return p.Name == product.Name && p.SourceKind == product.SourceKind })
	switch {
	case index < 0:
		target.Products = append(target.Products, product)
		station.SortProducts(target.Products)
		return EffectAdded
	case target.Products[index] == product:
		return EffectUnchanged
	case target.Products[index].VerifiedAt.After(product.VerifiedAt):
		return EffectOutdated
	default:
		target.Products[index] = product
		return EffectUpdated
	}
}
