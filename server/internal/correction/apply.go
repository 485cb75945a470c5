package correction

import (
	"slices"
	"time"

	"sahifuel/server/internal/station"
)

// Corrected is a station as its corrections leave it.
type Corrected struct {
	// Station has one product per name. Its MovedPosition is the source's position while that awaits a decision.
	station.Station
	Closed bool
	// MergedInto is the ID of the station that has replaced this one, which is then Closed.
	MergedInto string
}

// Apply returns stored with its corrections, which must be oldest first. It
// skips undone and lapsed corrections, and does not modify stored.
func Apply(stored station.Station, corrections []Correction) Corrected {
	result := Corrected{Station: stored}
	result.Products = removeOutlierPrices(stored.Products)
	for i := range corrections {
		if c := &corrections[i]; !c.IsUndone() {
			result.applyCorrection(c, stored.GetSourcePosition())
		}
	}
	result.Products = mergeSourceKinds(result.Products)
	for i := range result.Products {
		product := &result.Products[i]
		if c := FindPriceCorrection(stored, corrections, product.Name); c != nil {
			product.Price, product.PriceUpdatedAt = c.Price, c.CreatedAt
		}
	}
	return result
}

// FindProduct returns the product with name, or nil.
func (s *Corrected) FindProduct(name string) *station.Product {
	index := slices.IndexFunc(s.Products, func(product station.Product) bool { return product.Name == name })
	if index < 0 {
		return nil
	}
	return &s.Products[index]
}

func (s *Corrected) applyCorrection(c *Correction, source station.Position) {
	switch c.Kind {
	case KindCloseStation:
		s.Closed = true
	case KindMergeStation:
		s.Closed, s.MergedInto = true, c.OtherStationID
	case KindSetName:
		s.Name = c.Text
	case KindSetPhone:
		s.Phone, s.PhoneShared = c.Text, false
	case KindSetPosition, KindAcceptMove, KindKeepPosition:
		s.applyPosition(c, source)
	case KindRemoveProduct:
		s.Products = slices.DeleteFunc(s.Products, func(product station.Product) bool { return product.Name == c.ProductName })
	case KindRenewListing:
		s.updateProducts(c.ProductName, func(product *station.Product) {
			if renewedAt := station.DayOf(c.CreatedAt).Start(); product.SourceKind == station.SourceManual && renewedAt.After(product.VerifiedAt) {
				product.VerifiedAt = renewedAt
			}
		})
	case KindReleaseListing:
		s.updateProducts(c.ProductName, func(product *station.Product) { product.Withheld = false })
	default:
		// Apply sets prices last. The other kinds change only rows of submissions and manual products.
	}
}

// applyPosition judges the source's position against the one that riders see. After an
// accepted move, the station follows its source's small moves, as any other station does.
func (s *Corrected) applyPosition(c *Correction, source station.Position) {
	isNearSource := func(position station.Position) bool { return position.DistanceKm(source) <= station.MaxMoveKm }
	if c.Kind != KindKeepPosition {
		s.Position, s.MovedPosition = c.Position, nil
		if !isNearSource(c.Position) {
			s.MovedPosition = &source
		} else if c.Kind == KindAcceptMove {
			s.Position = source
		}
	}
	if isNearSource(c.SourcePosition) {
		s.MovedPosition = nil
	}
}

func (s *Corrected) updateProducts(name string, update func(*station.Product)) {
	for i := range s.Products {
		if s.Products[i].Name == name {
			update(&s.Products[i])
		}
	}
}

// removeOutlierPrices returns a copy of products without the prices that are flagged as outliers.
func removeOutlierPrices(products []station.Product) []station.Product {
	products = slices.Clone(products)
	for i := range products {
		if product := &products[i]; product.PriceOutlier {
			product.Price, product.PriceUpdatedAt = 0, time.Time{}
		}
	}
	return products
}

// mergeSourceKinds keeps one of a locator's and a manual product with the same name:
// the one that is not withheld, or else the one verified later. A manual product without a price
// keeps the locator's. products must be sorted.
func mergeSourceKinds(products []station.Product) []station.Product {
	merged := products[:0]
	for _, product := range products {
		if len(merged) == 0 || merged[len(merged)-1].Name != product.Name {
			merged = append(merged, product)
		} else if previous := &merged[len(merged)-1]; previous.Withheld || product.VerifiedAt.After(previous.VerifiedAt) {
			if product.Price == 0 {
				product.Price, product.PriceUpdatedAt = previous.Price, previous.PriceUpdatedAt
			}
			*previous = product
		}
	}
	return merged
}
