// Package feed builds the published payloads and keeps the current ones in memory.
package feed

import (
	"context"
	"slices"
	"time"

	"sahifuel/server/internal/correction"
	"sahifuel/server/internal/normalize"
	"sahifuel/server/internal/station"
	"sahifuel/server/internal/storage"
)

// Dataset is the publishable view of the stored stations at one revision, with their
// corrections. Its three lists are disjoint and in ID order, and hold no retired or
// closed station, withheld product or shared phone number.
type Dataset struct {
	Revision int64
	// Specialty holds the stations with an E0, E85 or E100 product.
	Specialty []*station.Station
	// E20Only holds the other stations with a petrol product.
	E20Only []*station.Station
	// WithoutPetrol holds the rest, which only contribute to town and PIN code centres.
	WithoutPetrol []*station.Station
}

// LoadDataset reads one consistent state of the database. Every payload is built from its result.
func LoadDataset(ctx context.Context, store *storage.Store) (*Dataset, error) {
	dataset := &Dataset{}
	var stations []station.Station
	var corrections storage.CorrectionsByStation
	err := store.ReadSnapshot(ctx, func(tx *storage.Store) (err error) {
		if dataset.Revision, err = tx.GetRevision(ctx); err != nil {
			return err
		}
		if corrections, err = tx.GetFeedCorrections(ctx); err != nil {
			return err
		}
		stations, err = tx.ListStations(ctx)
		return err
	})
	if err != nil {
		return nil, err
	}
	for _, stored := range stations {
		if corrected := correction.Apply(stored, corrections[stored.ID]); !corrected.Retired && !corrected.Closed {
			dataset.add(corrected.Station)
		}
	}
	return dataset, nil
}

// IsEmpty reports whether there is no station to publish.
func (d *Dataset) IsEmpty() bool {
	return len(d.Specialty) == 0 && len(d.E20Only) == 0
}

func (d *Dataset) add(s station.Station) {
	s.Products = slices.DeleteFunc(s.Products, func(product station.Product) bool { return product.Withheld })
	s.SourceName = describeSources(&s)
	if s.PhoneShared {
		s.Phone = ""
	}
	if s.CityInferred || s.StateInferred {
		s.Address = normalize.RemoveCity(s.Address, s.City, s.State)
	}
	switch {
	case len(s.Products) == 0:
		d.WithoutPetrol = append(d.WithoutPetrol, &s)
	case s.Products[0].Grade.IsSpecialty():
		d.Specialty = append(d.Specialty, &s)
	default:
		d.E20Only = append(d.E20Only, &s)
	}
}

// formatNewestCapture returns the latest capture time in stations, in RFC 3339 form.
func formatNewestCapture(stations []*station.Station) string {
	newest := time.Unix(0, 0)
	for _, s := range stations {
		if confirmedAt := s.ConfirmedAt(); confirmedAt.After(newest) {
			newest = confirmedAt
		}
		for _, product := range s.Products {
			if product.VerifiedAt.After(newest) {
				newest = product.VerifiedAt
			}
		}
	}
	return newest.UTC().Format(time.RFC3339)
}
