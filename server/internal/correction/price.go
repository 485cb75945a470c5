package correction

import (
	"slices"

	"sahifuel/server/internal/station"
)

// SourcePrices holds each kind of source's price for one product. Zero means none.
type SourcePrices struct {
	LocatorPricePaise station.Paise
	ManualPricePaise  station.Paise
}

// GetSourcePrices returns the stored prices of the product with name.
func GetSourcePrices(stored station.Station, name string) SourcePrices {
	var prices SourcePrices
	for _, product := range stored.Products {
		if product.Name == name {
			*prices.selectPrice(product.SourceKind) = product.Price
		}
	}
	return prices
}

func (p *SourcePrices) selectPrice(kind station.SourceKind) *station.Paise {
	if kind == station.SourceManual {
		return &p.ManualPricePaise
	}
	return &p.LocatorPricePaise
}

// HasPriceLapsed reports whether a source of stored has changed its price since c corrected it.
func (c *Correction) HasPriceLapsed(stored station.Station) bool {
	return c.PriceLapsed || c.Price != 0 && slices.ContainsFunc(stored.Products, func(product station.Product) bool {
		return product.Name == c.ProductName && product.PriceUpdatedAt.After(c.CreatedAt) &&
			product.Price != *c.SourcePrices.selectPrice(product.SourceKind)
	})
}

// FindPriceCorrection returns the correction that gives the price of the product with name, or nil.
// Only the latest can, so that its lapse brings back no earlier one.
func FindPriceCorrection(stored station.Station, corrections []Correction, name string) *Correction {
	for i, c := range slices.Backward(corrections) {
		if c.Price == 0 || c.ProductName != name || c.IsUndone() {
			continue
		}
		if c.HasPriceLapsed(stored) {
			return nil
		}
		return &corrections[i]
	}
	return nil
}
