package review

import (
	"cmp"
	"context"
	"slices"

	"sahifuel/server/internal/correction"
	"sahifuel/server/internal/station"
	"sahifuel/server/internal/storage"
)

// ExplainRefusal returns why a manual product with name would not reach riders at this station, or the empty string.
func (v *stationView) ExplainRefusal(name string) string {
	product, brand := v.FindProduct(name), station.GetProductBrand(name)
	switch {
	case brand != "" && brand != v.Brand:
		return "Only " + brand.DisplayName() + " sells " + name + ". The rider may have picked another pump or fuel."
	case v.Closed || v.Retired:
		return "Riders do not see " + v.Name + "."
	case v.IsExpired(name):
		return name + " has expired at " + v.Name + ". Renew it on the station’s page."
	case product != nil && !product.Withheld:
		return name + " is already listed at " + v.Name + "."
	case slices.ContainsFunc(v.Corrections, func(c correction.Correction) bool {
		return c.Kind == correction.KindRemoveProduct && c.ProductName == name && !c.IsUndone()
	}):
		return "A maintainer removed " + name + " at " + v.Name + ". Undo that in its history."
	default:
		return ""
	}
}

// addManualProducts stores products at target, and records them in the correction for its Undo.
func (d *decision) addManualProducts(target *stationView, products ...station.Product) error {
	updated := target.Stored
	updated.Products = slices.Concat(updated.Products, products)
	for _, product := range products {
		if refusal := target.ExplainRefusal(product.Name); refusal != "" {
			return d.rejectConflict(refusal)
		}
		d.created.AddedProducts = append(d.created.AddedProducts, correction.IdentifyProduct(product))
	}
	return d.tx.SaveStations(d.ctx, []*station.Station{&updated}, func(int, int) {})
}

// removeManualProducts deletes the products that c added, unless a CSV import has replaced one since.
func removeManualProducts(ctx context.Context, tx *storage.Store, c *correction.Correction) error {
	if len(c.AddedProducts) == 0 {
		return nil
	}
	stations, err := tx.GetStations(ctx, []string{cmp.Or(c.OtherStationID, c.StationID)})
	if err != nil {
		return err
	}
	updated := &stations[0]
	previousCount := len(updated.Products)
	updated.Products = slices.DeleteFunc(updated.Products, func(product station.Product) bool {
		return product.SourceKind == station.SourceManual && slices.Contains(c.AddedProducts, correction.IdentifyProduct(product))
	})
	if previousCount-len(updated.Products) != len(c.AddedProducts) {
		return conflictError{"An import has since updated the fuel that this added to " + updated.Name + ", so it cannot be undone. Correct the station on its page."}
	}
	return tx.SaveStations(ctx, []*station.Station{updated}, func(int, int) {})
}
