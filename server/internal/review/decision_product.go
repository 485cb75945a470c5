package review

import (
	"fmt"
	"strings"
	"time"

	"sahifuel/server/internal/correction"
	"sahifuel/server/internal/normalize"
	"sahifuel/server/internal/station"
)

func (d *decision) correctProduct() (err error) {
	product := d.target.FindProduct(d.form.ProductName)
	if product == nil {
		return d.rejectConflict("That fuel is not listed at this station.")
	}
	d.created.ProductName, d.created.Grade = product.Name, product.Grade
	if d.created.Price, err = d.parsePrice(); err != nil {
		return err
	}
	if d.created.Price != 0 {
		d.created.SourcePrices = correction.GetSourcePrices(d.target.Stored, product.Name)
	}
	if err := d.saveCorrection(); err != nil || d.form.Kind != correction.KindClearConfirmation {
		return err
	}
	return d.tx.ClearConfirmations(d.ctx, &d.created, time.UnixMilli(d.form.ShownAtMs))
}

// parsePrice returns zero for an optional field that is empty. It rejects a price for a kind that saves none.
func (d *decision) parsePrice() (station.Paise, error) {
	kind := d.form.Kind
	if strings.TrimSpace(d.form.Value) == "" && kind != correction.KindSetPrice {
		return 0, nil
	}
	if kind != correction.KindSetPrice && kind != correction.KindReleaseListing && kind != correction.KindPublishFind {
		return 0, d.rejectValue("That button saves no price. Save this price first, or empty the field.")
	}
	price := normalize.ParsePrice(d.form.Value)
	if price == 0 {
		return 0, d.rejectValue(fmt.Sprintf("Enter a price from ₹%d to ₹%d, such as 167.35.", station.MinPriceRupees, station.MaxPriceRupees))
	}
	return price, nil
}
