package ingest

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"sahifuel/server/internal/correction"
	"sahifuel/server/internal/plausibility"
	"sahifuel/server/internal/source/manual"
	"sahifuel/server/internal/spatial"
	"sahifuel/server/internal/station"
	"sahifuel/server/internal/storage"
)

// ManualImport is the rows of a maintainer's file, with the options of the command.
type ManualImport struct {
	Rows  []manual.Row
	Today station.Day
	// DryRun computes the result and writes nothing.
	DryRun bool
	// ReplaceNewer lets a row replace a stored manual listing that has a later date.
	ReplaceNewer bool
	// ConfirmedRowNumbers lists the rows whose position is accepted although it is implausible or seems a duplicate.
	ConfirmedRowNumbers []int
}

// ManualResult describes a manual import. When Errors is not empty, nothing was written and the other fields are zero.
type ManualResult struct {
	Rows                []RowResult
	AddedStationCount   int
	ChangedStationCount int
	// DeferredStationCount counts the E20-only stations whose change reaches a phone only with its next E20 download.
	DeferredStationCount int
	Errors               []manual.CellError
}

// ApplyManual merges the rows into the stored stations in one transaction, unless one of them is refused.
func ApplyManual(ctx context.Context, store *storage.Store, input ManualImport) (ManualResult, error) {
	var result ManualResult
	err := store.UpdateStations(ctx, func(tx *storage.Store) (bool, error) {
		stored, err := tx.ListStations(ctx)
		if err != nil {
			return false, err
		}
		overlay, err := tx.GetOverlay(ctx, input.Today)
		if err != nil {
			return false, err
		}
		merger := newManualMerger(input, stored, overlay)
		for i := range input.Rows {
			merger.applyRow(&input.Rows[i])
		}
		if result.Errors = merger.errors; len(result.Errors) > 0 {
			return false, nil
		}
		inferLocalities(merger.stations)
		markSharedPhones(merger.stations)

		modified := listModified(stored, merger.stations)
		result.Rows, result.AddedStationCount = merger.listResults(), len(merger.stations)-len(stored)
		result.ChangedStationCount = len(modified) - result.AddedStationCount
		// The other modified stations only got an inferred city or state, or a shared phone number.
		edited := slices.DeleteFunc(slices.Clone(modified), func(s *station.Station) bool { return merger.rowsByStation[s.ID] == nil })
		result.DeferredStationCount = markEditedStations(edited, merger.stations, overlay)
		if input.DryRun {
			return false, nil
		}
		if err := tx.MarkLapsedPrices(ctx, modified); err != nil {
			return false, err
		}
		return len(modified) > 0, tx.SaveStations(ctx, modified, func(int, int) {})
	})
	if err != nil {
		return ManualResult{}, err
	}
	return result, nil
}

// manualMerger applies rows to a copy of the stored stations.
type manualMerger struct {
	input   ManualImport
	overlay correction.Overlay
	checker *plausibility.Checker
	// stations has the capacity for every new station, so pointers into it stay valid.
	stations []station.Station
	// stationsByID is keyed in lower case, because spreadsheets capitalise a cell's first letter.
	stationsByID map[string]*station.Station
	openStations spatial.Index

	// rowsByStation holds the rows applied so far, by station ID.
	rowsByStation map[string]*stationRows
	applied       []appliedRow
	errors        []manual.CellError
}

type appliedRow struct {
	*manual.Row
	target *station.Station
}

func newManualMerger(input ManualImport, stored []station.Station, overlay correction.Overlay) *manualMerger {
	m := &manualMerger{
		input:         input,
		overlay:       overlay,
		checker:       plausibility.NewChecker(stored),
		stations:      slices.Grow(slices.Clone(stored), len(input.Rows)),
		stationsByID:  make(map[string]*station.Station, len(stored)),
		rowsByStation: map[string]*stationRows{},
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
	return correction.Apply(*s, m.overlay.Corrections[s.ID])
}

func (m *manualMerger) applyRow(row *manual.Row) {
	target, err := m.resolveStation(row)
	if err == nil {
		err = m.checkProduct(row, target)
	}
	if err == nil && target.SourceKind == station.SourceManual {
		err = m.updateDetails(row, target)
	}
	if err != nil {
		m.errors = append(m.errors, *err)
		return
	}
	m.setProduct(row, target)
	m.rowsByStation[target.ID].add(row)
	m.applied = append(m.applied, appliedRow{row, target})
}

func (m *manualMerger) checkProduct(row *manual.Row, target *station.Station) *manual.CellError {
	product := row.Product
	if owner := station.GetProductBrand(product.Name); owner != "" && owner != target.Brand {
		return refuseCell(row, manual.ColumnProduct, "%s belongs to %s, and this station's brand is %s: correct the product or the station",
			product.Name, owner.DisplayName(), target.Brand.DisplayName())
	}
	if earlier := m.rowsByStation[target.ID].byDate[getDatedProduct(row)]; earlier != nil && earlier.Product != product {
		return refuseCell(row, manual.ColumnProduct,
			"row %d gives %s at this station another price or source for the same date: delete one of the rows", earlier.Number, product.Name)
	}
	return nil
}

// setProduct lets a row of the same date replace the stored product, so that a mistake can be fixed.
func (m *manualMerger) setProduct(row *manual.Row, target *station.Station) {
	product := row.Product
	target.Products = slices.Clone(target.Products)
	stored := target.FindManualProduct(product.Name)
	if stored == nil {
		target.Products = append(target.Products, product)
		station.SortProducts(target.Products)
		return
	}
	isFromThisFile := m.rowsByStation[target.ID].latest[product.Name] != nil
	if stored.VerifiedAt.After(product.VerifiedAt) && (isFromThisFile || !m.input.ReplaceNewer) {
		return
	}
	// A later visit that noted no price leaves the earlier price, with its own date.
	if product.Price == 0 && stored.PriceUpdatedAt.Before(product.VerifiedAt) {
		product.Price, product.PriceUpdatedAt = stored.Price, stored.PriceUpdatedAt
	}
	*stored = product
}

func refuseCell(row *manual.Row, column manual.Column, format string, arguments ...any) *manual.CellError {
	return &manual.CellError{RowNumber: row.Number, Column: column, Message: fmt.Sprintf(format, arguments...)}
}
