package ingest

import (
	"crypto/sha256"
	"fmt"
	"strings"

	"sahifuel/server/internal/source/manual"
	"sahifuel/server/internal/station"
)

const (
	// A new station this close to one of its brand is taken for a duplicate.
	duplicateRadiusKm       = 0.05
	duplicateCandidateCount = 10
)

// findStationByID returns the station that listing names, or nil after recording an error.
func (m *manualMerger) findStationByID(listing *manual.Listing) *station.Station {
	target := m.stationsByID[strings.ToLower(listing.StationID)]
	position := listing.Details.Position
	switch {
	case target == nil:
		m.reject(listing, manual.ColumnStationID, "no station has the ID %.70q: copy it from the review page with its brand and leading zeros, as in bpcl-0000123456", listing.StationID)
	case target.Retired:
		m.reject(listing, manual.ColumnStationID, "%s is retired, so it is not published: leave the ID empty and describe it as a new station", target.ID)
	case listing.Brand != "" && listing.Brand != target.Brand:
		m.reject(listing, manual.ColumnBrand, "%s has the brand %s: correct the ID or the brand", target.ID, target.Brand.DisplayName())
	case position != station.Position{} && m.getCorrected(target).Position.DistanceKm(position) > maxMoveKm:
		m.reject(listing, manual.ColumnLatitude, "%s is more than %d km from this position: correct the ID or the position", target.ID, maxMoveKm)
	default:
		return target
	}
	return nil
}

// upsertManualStation adds or updates the manual station at listing's position. It returns nil after recording an error.
func (m *manualMerger) upsertManualStation(listing *manual.Listing) *station.Station {
	id := formatManualID(listing.Brand, listing.Details.Position)
	if first, exists := m.firstDescriptions[id]; !exists {
		m.firstDescriptions[id] = listing
	} else if first.Details != listing.Details {
		m.reject(listing, manual.ColumnName, "row %d gives the station at this position another name, address or phone: make the rows agree", first.RowNumber)
		return nil
	}

	target := m.stationsByID[id]
	if target == nil {
		if !m.checkNotDuplicate(listing) {
			return nil
		}
		m.stations = append(m.stations, station.Station{ID: id, Brand: listing.Brand, SourceKind: station.SourceManual, Details: listing.Details})
		target = &m.stations[len(m.stations)-1]
		m.indexStation(target)
	}
	if verifiedAt := listing.Product.VerifiedAt; !verifiedAt.Before(target.DetailsCapturedAt) {
		target.Details, target.DetailsCapturedAt, target.SourceName = listing.Details, verifiedAt, listing.Product.SourceName
	}
	return target
}

func (m *manualMerger) checkNotDuplicate(listing *manual.Listing) bool {
	for _, nearby := range m.openStations.FindNearest(listing.Details.Position, duplicateCandidateCount, duplicateRadiusKm) {
		if nearby.Brand != listing.Brand {
			continue
		}
		if first, isInFile := m.firstDescriptions[nearby.ID]; isInFile {
			m.reject(listing, manual.ColumnLatitude, "the station of row %d is %.0f m away: give both rows the same position", first.RowNumber, nearby.DistanceKm*1000)
		} else {
			m.reject(listing, manual.ColumnStationID, "%s is stored %.0f m from this position: enter its ID, %s", nearby.Name, nearby.DistanceKm*1000, nearby.ID)
		}
		return false
	}
	return true
}

// formatManualID derives the ID from the position, to about 10 metres, so that a repeated import finds its stations.
func formatManualID(brand station.Brand, position station.Position) string {
	digest := sha256.Sum256(fmt.Appendf(nil, "%.4f,%.4f", position.Lat, position.Lng))
	return station.FormatID(brand, fmt.Sprintf("manual-%x", digest[:6]))
}

func (m *manualMerger) reject(listing *manual.Listing, column manual.Column, format string, arguments ...any) {
	m.errors = append(m.errors, manual.CellError{RowNumber: listing.RowNumber, Column: column, Message: fmt.Sprintf(format, arguments...)})
}
