// Package feed builds the published payloads and keeps the current ones in memory.
package feed

import (
	"context"
	"slices"
	"time"

	"sahifuel/server/internal/correction"
	"sahifuel/server/internal/normalize"
	"sahifuel/server/internal/place"
	"sahifuel/server/internal/station"
	"sahifuel/server/internal/storage"
)

// StationSet is the publishable view of the stored stations at one revision, with their
// corrections. Its three lists are disjoint and in ID order, and hold no retired or
// closed station, withheld product or shared phone number.
type StationSet struct {
	Revision int64
	// Specialty holds the stations with an E0, E85 or E100 product.
	Specialty []*station.Station
	// E20Only holds the other stations with a petrol product.
	E20Only []*station.Station
	// WithoutPetrol holds the rest, which only contribute to town and PIN code centres.
	WithoutPetrol []*station.Station
	// PostOffices names the neighbourhoods of GET /places. It is empty until a directory is imported.
	PostOffices []place.PostOffice
}

// LoadStationSet reads one consistent state of the database. Every payload is built from its result.
func LoadStationSet(ctx context.Context, store *storage.Store) (*StationSet, error) {
	stationSet := &StationSet{}
	var stations []station.Station
	var corrections storage.CorrectionsByStation
	err := store.ReadSnapshot(ctx, func(tx *storage.Store) (err error) {
		if stationSet.Revision, err = tx.GetRevision(ctx); err != nil {
			return err
		}
		if corrections, err = tx.GetFeedCorrections(ctx); err != nil {
			return err
		}
		if stationSet.PostOffices, err = tx.ListPostOffices(ctx); err != nil {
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
			stationSet.add(corrected.Station)
		}
	}
	return stationSet, nil
}

// IsEmpty reports whether there is no station to publish.
func (set *StationSet) IsEmpty() bool {
	return len(set.Specialty) == 0 && len(set.E20Only) == 0
}

func (set *StationSet) add(s station.Station) {
	s.Products = slices.DeleteFunc(s.Products, func(product station.Product) bool { return product.Withheld })
	s.SourceName = formatSourceLabel(&s)
	if s.PhoneShared {
		s.Phone = ""
	}
	if s.CityInferred || s.StateInferred {
		s.Address = normalize.RemoveCity(s.Address, s.City, s.State)
	}
	switch {
	case len(s.Products) == 0:
		set.WithoutPetrol = append(set.WithoutPetrol, &s)
	case s.Products[0].Grade.IsSpecialty():
		set.Specialty = append(set.Specialty, &s)
	default:
		set.E20Only = append(set.E20Only, &s)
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
