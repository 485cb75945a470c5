package dataset

import (
	"fmt"
	"strings"
	"time"

	"sahifuel/server/internal/source"
	"sahifuel/server/internal/station"
)

// record omits the fields that are not imported. JSON null decodes as the zero value.
type record struct {
	SchemaVersion int       `json:"schemaVersion"`
	Brand         string    `json:"brand"`
	OutletID      string    `json:"outletId"`
	CapturedAt    time.Time `json:"capturedAt"`
	Name          string    `json:"name"`
	Address       string    `json:"address"`
	City          string    `json:"city"`
	State         string    `json:"state"`
	Pincode       string    `json:"pincode"`
	Contact       string    `json:"contact"`
	Hours         string    `json:"hours"`
	Lat           float64   `json:"lat"`
	Lng           float64   `json:"lng"`
	Products      []struct {
		Name     string  `json:"name"`
		PriceINR float64 `json:"priceInr"`
	} `json:"products"`
}

func decodeRecord(encoded []byte) (source.Outlet, error) {
	if len(encoded) > maxRecordBytes {
		return source.Outlet{}, fmt.Errorf("record has %d bytes, limit %d", len(encoded), maxRecordBytes)
	}
	var decoded record
	if err := decodeVersioned(encoded, &decoded, &decoded.SchemaVersion); err != nil {
		return source.Outlet{}, err
	}
	return decoded.toOutlet(), nil
}

func (r *record) toOutlet() source.Outlet {
	products := make([]source.Product, len(r.Products))
	for i, product := range r.Products {
		products[i] = source.Product{Name: product.Name, PriceINR: product.PriceINR}
	}
	return source.Outlet{
		Brand:      station.Brand(strings.ToLower(r.Brand)),
		OutletID:   r.OutletID,
		CapturedAt: r.CapturedAt,
		Details: &source.Details{
			Name:    r.Name,
			Address: r.Address,
			City:    r.City,
			State:   r.State,
			Pincode: r.Pincode,
			Phone:   r.Contact,
			Hours:   r.Hours,
			Lat:     r.Lat,
			Lng:     r.Lng,
		},
		Products: products,
	}
}
