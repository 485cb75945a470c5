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
// closed station, withheld or expired product, or shared phone number.
type StationSet struct {
	Revision int64
	MainFeedStations
	// E20Only holds the other stations with a petrol product.
	E20Only []*station.Station
	// WithoutPetrol holds the rest, which only contribute to town and PIN code centres.
	WithoutPetrol []*station.Station
	// StoredCount also counts the stations that are not published.
	StoredCount int
	// PostOffices names the neighbourhoods of GET /places. It is empty until a directory is imported.
	PostOffices []place.PostOffice
}

// MainFeedStations is the part of a StationSet that GET /stations is built from.
type MainFeedStations struct {
	// Specialty holds the stations with an E0, E85 or E100 product.
	Specialty []*station.Station
	// E20Changes is in ID order, and holds changes of any age.
	E20Changes []E20Change
	// DataTime is the feed's generatedAt.
	DataTime string
}

// LoadStationSet reads one consistent state of the database. Every payload is built from its result.
func LoadStationSet(ctx context.Context, store *storage.Store, today station.Day) (*StationSet, error) {
	stationSet := &StationSet{}
	var stations []station.Station
	var overlay correction.Overlay
	var correctionTimes map[string]time.Time
	err := store.ReadSnapshot(ctx, func(tx *storage.Store) (err error) {
		if stationSet.Revision, err = tx.GetRevision(ctx); err != nil {
			return err
		}
		if overlay, err = tx.GetOverlay(ctx, today); err != nil {
			return err
		}
		if correctionTimes, err = tx.GetCorrectionTimes(ctx); err != nil {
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
	markAreaWideListings(stations)
	for _, stored := range stations {
		corrected, expired := overlay.Apply(stored)
		changedAt := slices.MaxFunc([]time.Time{stored.E20ChangedAt, correctionTimes[stored.ID], overlay.GetExpiryTime(stored.ID, expired)}, time.Time.Compare)
		stationSet.addStation(corrected, changedAt)
	}
	stationSet.StoredCount, stationSet.DataTime = len(stations), formatDataTime(stationSet.Specialty)
	if len(stationSet.Specialty) == 0 {
		stationSet.DataTime = formatDataTime(listPointers(stations))
	}
	return stationSet, nil
}

// addStation adds corrected to the list that it belongs in. changedAt is zero unless a
// maintainer or a run has changed it in a way that an E20 download must learn of.
func (set *StationSet) addStation(corrected correction.Corrected, changedAt time.Time) {
	change := E20Change{StationID: corrected.ID, ChangedAt: changedAt}
	switch s := prepareStation(corrected.Station); {
	case corrected.Retired || corrected.Closed:
	case len(s.Products) == 0:
		set.WithoutPetrol = append(set.WithoutPetrol, s)
	case s.HasSpecialty():
		set.Specialty = append(set.Specialty, s)
		return
	default:
		set.E20Only = append(set.E20Only, s)
		change.Station = s
	}
	if !changedAt.IsZero() {
		set.E20Changes = append(set.E20Changes, change)
	}
}

// prepareStation returns s as riders see it.
func prepareStation(s station.Station) *station.Station {
	s.Products = slices.DeleteFunc(s.Products, func(product station.Product) bool { return product.Withheld })
	s.SourceName = formatSourceLabel(&s)
	if s.PhoneShared {
		s.Phone = ""
	}
	if s.CityInferred || s.StateInferred {
		s.Address = normalize.RemoveCity(s.Address, s.City, s.State)
	}
	return &s
}

func listPointers(stations []station.Station) []*station.Station {
	pointers := make([]*station.Station, len(stations))
	for i := range stations {
		pointers[i] = &stations[i]
	}
	return pointers
}
