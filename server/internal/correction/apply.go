package correction

import (
	"slices"

	"sahifuel/server/internal/station"
)

// Corrected is a station as its corrections leave it.
type Corrected struct {
	// Station has one product per name. Its MovedPosition is nil once reviewed.
	station.Station
	Closed bool
}

// Apply returns stored with its corrections, which must be oldest first. It
// skips undone and lapsed corrections, and does not modify stored.
func Apply(stored station.Station, corrections []Correction) Corrected {
	result := Corrected{Station: stored}
	result.Products = slices.Clone(stored.Products)
	for i := range corrections {
		if c := &corrections[i]; !c.IsUndone() && !c.HasLapsed(stored) {
			result.applyCorrection(c)
		}
	}
	result.Products = mergeSourceKinds(result.Products)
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

func (s *Corrected) applyCorrection(c *Correction) {
	switch c.Kind {
	case KindCloseStation:
		s.Closed = true
	case KindSetPosition:
		s.Position = c.Position
		if s.MovedPosition != nil && *s.MovedPosition == c.ReviewedMove {
			s.MovedPosition = nil
		}
	case KindRemoveProduct:
		s.Products = slices.DeleteFunc(s.Products, func(product station.Product) bool { return product.Name == c.ProductName })
	case KindSetPrice:
		s.updateProducts(c.ProductName, func(product *station.Product) { product.Price, product.PriceUpdatedAt = c.Price, c.CreatedAt })
	case KindReleaseListing:
		s.updateProducts(c.ProductName, func(product *station.Product) { product.Withheld = false })
	case KindDismissReports, KindClearConfirmation:
		// These concern riders' submissions, which the storage queries filter.
	}
}

func (s *Corrected) updateProducts(name string, update func(*station.Product)) {
	for i := range s.Products {
		if s.Products[i].Name == name {
			update(&s.Products[i])
		}
	}
}

// mergeSourceKinds keeps one of a locator's and a manual product with the same name:
// the one that is not withheld, or else the one verified later. products must be sorted.
func mergeSourceKinds(products []station.Product) []station.Product {
	merged := products[:0]
	for _, product := range products {
		if len(merged) == 0 || merged[len(merged)-1].Name != product.Name {
			merged = append(merged, product)
		} else if previous := &merged[len(merged)-1]; previous.Withheld || product.VerifiedAt.After(previous.VerifiedAt) {
			*previous = product
		}
	}
	return merged
}
