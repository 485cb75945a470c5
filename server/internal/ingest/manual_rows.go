package ingest

import (
	"sahifuel/server/internal/source/manual"
	"sahifuel/server/internal/station"
)

type datedProduct struct {
	name string
	day  station.Day
}

// stationRows indexes the rows of one file that have been applied to one station.
type stationRows struct {
	// original is the station as it was stored, and nil when the file adds it.
	original *station.Station
	// describing holds each row that filled in a further detail, and details what they give together.
	describing []*manual.Row
	details    station.Details
	byDate     map[datedProduct]*manual.Row
	// latest holds the row with the latest date of each product.
	latest map[string]*manual.Row
}

func newStationRows(original *station.Station) *stationRows {
	return &stationRows{original: original, byDate: map[datedProduct]*manual.Row{}, latest: map[string]*manual.Row{}}
}

func (r *stationRows) add(row *manual.Row) {
	if filled := fillDetails(row.Details, r.details); filled != r.details {
		r.describing, r.details = append(r.describing, row), filled
	}
	r.byDate[getDatedProduct(row)] = row
	if latest := r.latest[row.Product.Name]; latest == nil || row.Product.VerifiedAt.After(latest.Product.VerifiedAt) {
		r.latest[row.Product.Name] = row
	}
}

func getDatedProduct(row *manual.Row) datedProduct {
	return datedProduct{row.Product.Name, station.DayOf(row.Product.VerifiedAt)}
}
