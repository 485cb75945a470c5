package storage

import (
	"context"
	"strings"

	"sahifuel/server/internal/correction"
	"sahifuel/server/internal/paging"
)

var likeEscaper = strings.NewReplacer("!", "!!", "%", "!%", "_", "!_")

// SearchStationIDs returns one page of the stations that match normalize.Search's state and terms, those with
// E0 or flex fuel first. A term is looked for in the ID, name, corrected name, address, city, state and PIN code.
func (s *Store) SearchStationIDs(ctx context.Context, state string, terms [][]string, pageNumber int) (paging.Page[string], error) {
	const storedText = "REPLACE(LOWER(CONCAT_WS(' ', s.id, s.name, s.address, s.city, s.state, s.pincode)), '.', '') LIKE ? ESCAPE '!'"
	query := s.db.WithContext(ctx).Table("stations s").Select("s.id")
	if state != "" {
		query = query.Where("s.state = ?", state)
	}
	for _, spellings := range terms {
		matches := s.db.Where("FALSE")
		for _, spelling := range spellings {
			pattern := "%" + likeEscaper.Replace(spelling) + "%"
			renamed := s.queryActiveCorrections(correction.KindSetName).Select("c.station_id").
				Where("REPLACE(LOWER(c.text), '.', '') LIKE ? ESCAPE '!'", pattern)
			matches = matches.Or(storedText, pattern).Or("s.id IN (?)", renamed)
		}
		query = query.Where(matches)
	}
	return findPage[string](query, specialtyFirstOrder+", s.id", pageNumber)
}
