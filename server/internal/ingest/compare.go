package ingest

import (
	"cmp"
	"maps"
	"slices"

	"sahifuel/server/internal/hold"
	"sahifuel/server/internal/station"
)

// difference is how a run would change the stored stations, for one hold.Key.
type difference struct {
	key hold.Key
	// indexes holds, in ascending order, the indexes in mergeResult.stations of the stations that would change.
	indexes   []int
	baseCount int
	// prices and hasFaultyPeer are set for hold.KindPrices. The peer is another product of the run.
	hasFaultyPeer bool
	prices        hold.PriceComparison
}

// isTooLarge judges d. pendingCount other stations already wait for the same change, and
// count towards the limits, so that a small run cannot apply a part of that change.
func (d *difference) isTooLarge(pendingCount int) bool {
	switch d.key.Kind {
	case hold.KindListingsLost:
		return hold.IsLossTooLarge(len(d.indexes)+pendingCount, d.baseCount)
	case hold.KindListingsGained:
		return hold.IsGainTooLarge(len(d.indexes)+pendingCount, d.baseCount)
	case hold.KindPrices:
		return d.prices.IsTooLarge(d.hasFaultyPeer || pendingCount > 0)
	case hold.KindPositions:
		return hold.AreTooManyPinsMoved(len(d.indexes)+pendingCount, d.baseCount+pendingCount)
	}
	return false
}

type differencesByKey map[hold.Key]*difference

func (differences differencesByKey) getOrCreate(brand station.Brand, kind hold.Kind, productName string) *difference {
	key := hold.Key{Brand: brand, Kind: kind, ProductName: productName}
	if differences[key] == nil {
		differences[key] = &difference{key: key}
	}
	return differences[key]
}

// listChanging returns the differences that have a station, in a fixed order.
func (differences differencesByKey) listChanging() []*difference {
	maps.DeleteFunc(differences, func(_ hold.Key, d *difference) bool { return len(d.indexes) == 0 })
	return slices.SortedFunc(maps.Values(differences), func(a, b *difference) int {
		return cmp.Or(cmp.Compare(a.key.Brand, b.key.Brand), cmp.Compare(a.key.Kind, b.key.Kind), cmp.Compare(a.key.ProductName, b.key.ProductName))
	})
}

// comparePositions finds the stored pins that the source moved in this run to beyond hold.MinMoveKm from their accepted position.
func comparePositions(stored []station.Station, merged *mergeResult) []*difference {
	differences := differencesByKey{}
	for i := range stored {
		before, after := &stored[i], &merged.stations[i]
		awaitsOwnDecision := before.MovedPosition != nil && after.MovedPosition != nil
		if !before.IsActiveOutlet() || !merged.replacedDetailIndexes[i] || awaitsOwnDecision {
			continue
		}
		d := differences.getOrCreate(before.Brand, hold.KindPositions, "")
		d.baseCount++
		position := after.GetSourcePosition()
		if position != before.GetSourcePosition() && position.DistanceKm(before.GetAcceptedPosition()) > hold.MinMoveKm {
			d.indexes = append(d.indexes, i)
		}
	}
	return differences.listChanging()
}

// compareListings finds the specialty listings that stored outlets lose or gain, and the prices that change.
func compareListings(stored []station.Station, merged *mergeResult) []*difference {
	differences := differencesByKey{}
	for i := range stored {
		if before := &stored[i]; before.IsActiveOutlet() {
			differences.addSpecialtyListings(i, before, &merged.stations[i])
			if merged.replacedListIndexes[i] {
				differences.addPrices(i, before, &merged.stations[i])
			}
		}
	}
	changing := differences.listChanging()
	hasFaultyPrices := slices.ContainsFunc(changing, func(d *difference) bool { return d.prices.IsTooLarge(false) })
	for _, d := range changing {
		d.hasFaultyPeer = hasFaultyPrices
	}
	return changing
}

func (differences differencesByKey) addSpecialtyListings(index int, before, after *station.Station) {
	for _, product := range before.Products {
		if product.Grade.IsSpecialty() && isListingPublished(before, product) {
			differences.getOrCreate(before.Brand, hold.KindListingsGained, product.Name).baseCount++
			differences.getOrCreate(before.Brand, hold.KindListingsLost, product.Name).baseCount++
		}
	}
	addChanged := func(kind hold.Kind, products []station.Product) {
		for _, product := range products {
			if product.Grade.IsSpecialty() {
				d := differences.getOrCreate(before.Brand, kind, product.Name)
				d.indexes = append(d.indexes, index)
			}
		}
	}
	addChanged(hold.KindListingsLost, listMissingListings(before, after))
	addChanged(hold.KindListingsGained, listMissingListings(after, before))
}

func (differences differencesByKey) addPrices(index int, before, after *station.Station) {
	for _, product := range before.Products {
		captured := after.FindLocatorProduct(product.Name)
		// A listing that is no longer withheld belongs to the gained ones.
		if product.SourceKind != station.SourceLocator || captured == nil || captured.Withheld != product.Withheld {
			continue
		}
		d := differences.getOrCreate(before.Brand, hold.KindPrices, product.Name)
		d.baseCount++
		d.prices.Add(product.Price, captured.Price)
		if captured.Price != product.Price {
			d.indexes = append(d.indexes, index)
		}
	}
}

// isListingPublished reports whether product is a locator's listing that s publishes, corrections aside.
func isListingPublished(s *station.Station, product station.Product) bool {
	return product.SourceKind == station.SourceLocator && !product.Withheld && !s.Retired
}

// listMissingListings returns the locator's listings that s publishes and other does not.
func listMissingListings(s, other *station.Station) []station.Product {
	var missing []station.Product
	for _, product := range s.Products {
		counterpart := other.FindLocatorProduct(product.Name)
		if isListingPublished(s, product) && (counterpart == nil || !isListingPublished(other, *counterpart)) {
			missing = append(missing, product)
		}
	}
	return missing
}
