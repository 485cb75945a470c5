package ingest

import (
	"cmp"
	"crypto/sha256"
	"fmt"
	"slices"
	"strings"

	"sahifuel/server/internal/plausibility"
	"sahifuel/server/internal/source/manual"
	"sahifuel/server/internal/station"
)

// resolveStation returns the station of row, which it adds when it is new. The rows
// of a manual station that a maintainer has merged go to the station that replaced it.
func (m *manualMerger) resolveStation(row *manual.Row) (*station.Station, *manual.CellError) {
	id := cmp.Or(row.StationID, formatManualID(row.Brand, row.Details.Position))
	target := m.stationsByID[strings.ToLower(id)]
	if target == nil && row.StationID == "" {
		return m.addStation(row, id)
	}
	if target == nil {
		return nil, refuseCell(row, manual.ColumnStationID, "no station has the ID %.70q: copy it from the review page with its brand and leading zeros, as in bpcl-0000123456", id)
	}
	if err := m.checkIdentity(row, target); err != nil {
		return nil, err
	}
	if mergedInto := m.getCorrected(target).MergedInto; mergedInto != "" {
		target = m.stationsByID[strings.ToLower(mergedInto)]
	}
	if target.Retired {
		return nil, refuseCell(row, manual.ColumnStationID, "%s is retired, so it is not published: leave the ID empty and describe it as a new station", target.ID)
	}
	if m.rowsByStation[target.ID] == nil {
		m.rowsByStation[target.ID] = newStationRows(new(*target))
	}
	return target, nil
}

// checkIdentity uses the brand and position of a row with an ID to detect a wrong ID.
func (m *manualMerger) checkIdentity(row *manual.Row, target *station.Station) *manual.CellError {
	if row.Brand != "" && row.Brand != target.Brand {
		return refuseCell(row, manual.ColumnBrand, "%s has the brand %s: correct the ID or the brand", target.ID, target.Brand.DisplayName())
	}
	const tooFarFormat = "%s is %.0f km from this position: correct the ID or the position"
	position := row.Details.Position
	distanceKm := min(target.Position.DistanceKm(position), m.getCorrected(target).Position.DistanceKm(position))
	switch {
	case position == station.Position{} || distanceKm <= station.MaxMoveKm:
		return nil
	case target.SourceKind == station.SourceManual:
		return m.refuseUnlessConfirmed(row, manual.ColumnLatitude, tooFarFormat, target.ID, distanceKm)
	default:
		return refuseCell(row, manual.ColumnLatitude, tooFarFormat, target.ID, distanceKm)
	}
}

func (m *manualMerger) addStation(row *manual.Row, id string) (*station.Station, *manual.CellError) {
	added := station.Station{ID: id, Brand: row.Brand, SourceKind: station.SourceManual, Details: row.Details}
	if err := cmp.Or(m.checkLocation(row, &added), m.checkNotDuplicate(row, &added)); err != nil {
		return nil, err
	}
	m.stations = append(m.stations, added)
	target := &m.stations[len(m.stations)-1]
	m.indexStation(target)
	m.rowsByStation[id] = newStationRows(nil)
	return target, nil
}

// updateDetails gives a manual station the details that row fills in, unless the row is older than they are.
func (m *manualMerger) updateDetails(row *manual.Row, target *station.Station) *manual.CellError {
	earlierRows := m.rowsByStation[target.ID]
	for _, earlier := range earlierRows.describing {
		if fillDetails(earlier.Details, row.Details) != fillDetails(row.Details, earlier.Details) {
			return refuseCell(row, manual.ColumnName, "row %d gives this station another name, position, address or phone: make the rows agree", earlier.Number)
		}
	}
	verifiedAt := row.Product.VerifiedAt
	isNewest := !verifiedAt.Before(target.DetailsCapturedAt) || m.input.ReplaceNewer && len(earlierRows.latest) == 0
	if original := earlierRows.original; original != nil && verifiedAt.Before(original.DetailsCapturedAt) && !m.input.ReplaceNewer {
		return nil
	}

	updated := *target
	updated.Details = fillDetails(target.Details, row.Details)
	if isNewest {
		updated.DetailsCapturedAt, updated.SourceName = verifiedAt, row.Product.SourceName
	}
	if updated.Position != target.Position || updated.City != target.City || updated.Pincode != target.Pincode || updated.State != target.State {
		if err := m.checkLocation(row, &updated); err != nil {
			return err
		}
		updated.PincodeDistanceKm = 0
	}
	if updated.Position != target.Position {
		if err := m.checkNotDuplicate(row, &updated); err != nil {
			return err
		}
		m.openStations.Add(&updated)
	}
	*target = updated
	return nil
}

// fillDetails returns stored with each field that typed has.
func fillDetails(stored, typed station.Details) station.Details {
	stored.Name = cmp.Or(typed.Name, stored.Name)
	stored.Position = cmp.Or(typed.Position, stored.Position)
	stored.Address = cmp.Or(typed.Address, stored.Address)
	stored.Pincode = cmp.Or(typed.Pincode, stored.Pincode)
	stored.Phone = cmp.Or(typed.Phone, stored.Phone)
	if typed.City != "" {
		stored.City, stored.CityInferred = typed.City, false
	}
	if typed.State != "" {
		stored.State, stored.StateInferred = typed.State, false
	}
	return stored
}

func (m *manualMerger) checkLocation(row *manual.Row, s *station.Station) *manual.CellError {
	if err := m.checker.Check(s.ID, s.Details); err != nil {
		return m.refuseUnlessConfirmed(row, manual.ColumnLatitude, "%s %v: correct the row", s.Position, err)
	}
	return nil
}

func (m *manualMerger) checkNotDuplicate(row *manual.Row, s *station.Station) *manual.CellError {
	for _, nearby := range m.openStations.FindNearest(s.Position, plausibility.DuplicateCandidateCount, plausibility.DuplicateRadiusKm) {
		if nearby.ID == s.ID || !plausibility.IsLikelyDuplicate(s, nearby.Station) {
			continue
		}
		metres := nearby.DistanceKm * 1000
		if rows := m.rowsByStation[nearby.ID]; rows != nil && rows.original == nil && len(rows.describing) > 0 {
			return m.refuseUnlessConfirmed(row, manual.ColumnLatitude,
				"the station of row %d is %.0f m away: give both rows the same position", rows.describing[0].Number, metres)
		}
		return m.refuseUnlessConfirmed(row, manual.ColumnStationID, "%s is stored %.0f m from this position: enter its ID, %s", nearby.Name, metres, nearby.ID)
	}
	return nil
}

// refuseUnlessConfirmed is refuseCell for a check that a real pump can fail.
func (m *manualMerger) refuseUnlessConfirmed(row *manual.Row, column manual.Column, format string, arguments ...any) *manual.CellError {
	if slices.Contains(m.input.ConfirmedRowNumbers, row.Number) {
		return nil
	}
	return refuseCell(row, column, "%s (if the row is right as it is, add --confirm-rows %d)", fmt.Sprintf(format, arguments...), row.Number)
}

// formatManualID derives the ID from the position, to about 10 metres, so that a repeated import finds its stations.
func formatManualID(brand station.Brand, position station.Position) string {
	digest := sha256.Sum256(fmt.Appendf(nil, "%.4f,%.4f", position.Lat, position.Lng))
	return station.FormatID(brand, fmt.Sprintf("manual-%x", digest[:6]))
}
