package ingest

import (
	"fmt"
	"slices"

	"sahifuel/server/internal/correction"
	"sahifuel/server/internal/source/manual"
	"sahifuel/server/internal/station"
)

// RowEffect tells what a row did to what riders see.
type RowEffect string

// The effects.
const (
	EffectAdded     RowEffect = "added"
	EffectUpdated   RowEffect = "updated"
	EffectUnchanged RowEffect = "unchanged"
	// EffectOutdated marks a row that is older than the stored manual listing.
	EffectOutdated RowEffect = "skipped as older"
	// EffectOverridden marks a stored row of which riders see another date, price, name, position or phone.
	EffectOverridden  RowEffect = "overridden"
	EffectUnpublished RowEffect = "not published"
)

// RowResult describes one row's station and listing as riders see them after the import.
type RowResult struct {
	Row     *manual.Row
	Effect  RowEffect
	Station station.Station
	// Product is the row's own when Effect is EffectUnpublished.
	Product station.Product
	// Notes name the station's changes, and each reason why riders see other values than the row's.
	Notes []string
}

func (m *manualMerger) listResults() []RowResult {
	results := make([]RowResult, len(m.applied))
	for i, row := range m.applied {
		results[i] = m.describeRow(row)
	}
	return results
}

func (m *manualMerger) describeRow(row appliedRow) RowResult {
	after, expired := m.overlay.Apply(*row.target)
	result := RowResult{Row: row.Row, Station: after.Station, Product: row.Product}
	shown := findPublishedProduct(after, row.Product.Name)
	if shown == nil {
		result.Effect, result.Notes = EffectUnpublished, []string{explainAbsence(row, after, expired)}
		return result
	}
	result.Product = *shown

	var shownBefore *station.Product
	if original := m.rowsByStation[row.target.ID].original; original != nil {
		before, _ := m.overlay.Apply(*original)
		shownBefore = findPublishedProduct(before, row.Product.Name)
		result.Notes = describeDetailChanges(before.Details, after.Details)
	}
	overrides := slices.Concat(explainProductOverride(row, shown), explainDetailOverrides(row, after))
	switch {
	case row.target.FindManualProduct(row.Product.Name).VerifiedAt.After(row.Product.VerifiedAt):
		result.Effect, overrides = EffectOutdated, []string{m.explainOutdatedRow(row)}
	case len(overrides) > 0:
		result.Effect = EffectOverridden
	case shownBefore == nil:
		result.Effect = EffectAdded
	case *shownBefore != *shown || len(result.Notes) > 0:
		result.Effect = EffectUpdated
	default:
		result.Effect = EffectUnchanged
	}
	result.Notes = slices.Concat(result.Notes, overrides, describeUnusedCells(row, result))
	return result
}

func findPublishedProduct(s correction.Corrected, name string) *station.Product {
	if product := s.FindProduct(name); product != nil && !product.Withheld && !s.Closed {
		return product
	}
	return nil
}

func explainAbsence(row appliedRow, after correction.Corrected, expired []station.Product) string {
	switch {
	case after.Closed:
		return "the station is marked as closed: undo that on the review page"
	case slices.ContainsFunc(expired, func(product station.Product) bool { return product.Name == row.Product.Name }):
		return "verified over a year ago: enter a later date, or renew it on the review page"
	default:
		return "the product was removed from this station: undo that on the review page"
	}
}

func (m *manualMerger) explainOutdatedRow(row appliedRow) string {
	if latest := m.rowsByStation[row.target.ID].latest[row.Product.Name]; latest.Product.VerifiedAt.After(row.Product.VerifiedAt) {
		return fmt.Sprintf("row %d has a later date", latest.Number)
	}
	return "if the stored date is a mistake, repeat with --replace-newer"
}

func explainProductOverride(row appliedRow, shown *station.Product) []string {
	switch {
	case shown.SourceKind == station.SourceLocator:
		return []string{"riders see the locator's listing, which is not older"}
	case row.Product.Price != 0 && shown.Price != row.Product.Price:
		return []string{fmt.Sprintf("a correction replaces the row's %s: undo it on the review page", row.Product.Price)}
	case !shown.VerifiedAt.Equal(row.Product.VerifiedAt):
		return []string{"it was renewed later on the review page"}
	}
	return nil
}

// explainDetailOverrides concerns a manual station only, since a row never changes a locator's details.
func explainDetailOverrides(row appliedRow, after correction.Corrected) []string {
	switch {
	case row.target.SourceKind != station.SourceManual:
		return nil
	case fillDetails(row.target.Details, row.Details) != row.target.Details:
		return []string{"the station keeps its details, which have a later date: to replace them, repeat with --replace-newer"}
	case fillDetails(after.Details, row.Details) != after.Details:
		return []string{"a correction replaces the row's name, position or phone: undo it on the review page"}
	}
	return nil
}

func describeDetailChanges(before, after station.Details) []string {
	var changes []string
	for _, field := range []struct{ name, before, after string }{
		{"name", before.Name, after.Name},
		{"address", before.Address, after.Address},
		{"city", before.City, after.City},
		{"state", before.State, after.State},
		{"PIN code", before.Pincode, after.Pincode},
		{"phone", before.Phone, after.Phone},
	} {
		if field.before != field.after {
			changes = append(changes, fmt.Sprintf("the %s was %q", field.name, field.before))
		}
	}
	if before.Position != after.Position {
		changes = append(changes, fmt.Sprintf("moved %.0f m", before.Position.DistanceKm(after.Position)*1000))
	}
	return changes
}

// describeUnusedCells names the values of a row that riders do not get, although its listing is published.
func describeUnusedCells(row appliedRow, result RowResult) []string {
	var notes []string
	shown := result.Station
	if shown.SourceKind == station.SourceLocator && fillDetails(shown.Details, row.Details) != shown.Details {
		notes = append(notes, "a locator's station keeps its name, position, address and phone: correct them on the review page")
	}
	if row.Details.Phone != "" && shown.PhoneShared {
		notes = append(notes, "the phone number is not shown, because many stations list it")
	}
	return notes
}
