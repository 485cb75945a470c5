package feed

import (
	"slices"
	"strings"

	"sahifuel/server/internal/api"
	"sahifuel/server/internal/station"
)

const (
	e20FormatVersion = 1
	e20BlockSize     = 2048
	indiaCallingCode = "+91"
	// coordinateScale keeps five decimals, about one metre.
	coordinateScale = 1e5
)

// e20Dictionaries collects the header's lists while the blocks are built.
type e20Dictionaries struct {
	sources      dictionary[api.E20Source]
	states       dictionary[string]
	productNames dictionary[string]
}

// BuildE20 returns the body of GET /stations/e20, and its header line.
func BuildE20(e20Only []*station.Station) (Document, api.E20Header, error) {
	header := api.E20Header{
		FormatVersion: e20FormatVersion,
		GeneratedAt:   formatDataTime(e20Only),
		StationCount:  len(e20Only),
	}
	// Non-nil, so that an empty list is encoded as [].
	dictionaries := e20Dictionaries{[]api.E20Source{}, []string{}, []string{}}
	lines := []any{&header}
	for stations := range slices.Chunk(sortAlongHilbertCurve(e20Only), e20BlockSize) {
		lines = append(lines, dictionaries.buildBlock(stations))
		header.BlockCount++
	}
	header.Sources, header.States, header.ProductNames = dictionaries.sources, dictionaries.states, dictionaries.productNames

	document, err := encodeDocument(contentTypeNDJSON, &header.Version, lines...)
	return document, header, err
}

func (d *e20Dictionaries) buildBlock(stations []*station.Station) *api.E20Block {
	type row = *station.Station
	block := &api.E20Block{
		Count: len(stations),
		SourceIndexes: buildColumn(stations, func(s row) int {
			source := api.E20Source{IDPrefix: s.Brand.IDPrefix(), Brand: s.Brand.DisplayName(), SourceName: s.SourceName}
			return d.sources.getIndex(source)
		}),
		OutletIds:     buildTextColumn(stations, func(s row) string { return strings.TrimPrefix(s.ID, s.Brand.IDPrefix()) }),
		Names:         buildTextColumn(stations, func(s row) string { return s.Name }),
		Addresses:     buildTextColumn(stations, func(s row) string { return s.Address }),
		Cities:        buildTextColumn(stations, func(s row) string { return s.City }),
		StateIndexes:  buildColumn(stations, func(s row) int { return d.states.getIndex(s.State) }),
		Pincodes:      buildTextColumn(stations, func(s row) string { return s.Pincode }),
		Phones:        buildTextColumn(stations, func(s row) string { return strings.TrimPrefix(s.Phone, indiaCallingCode) }),
		LatDeltas:     buildDeltaColumn(stations, coordinateScale, func(s row) float64 { return s.Position.Lat }),
		LngDeltas:     buildDeltaColumn(stations, coordinateScale, func(s row) float64 { return s.Position.Lng }),
		ConfirmedDays: buildColumn(stations, func(s row) int { return int(station.DayOf(getSourceConfirmedAt(s))) }),
		ProductCounts: buildColumn(stations, func(s row) int { return len(s.Products) }),
	}
	for _, s := range stations {
		d.appendProducts(block, s)
	}
	return block
}

func (d *e20Dictionaries) appendProducts(block *api.E20Block, s *station.Station) {
	confirmedDay := station.DayOf(getSourceConfirmedAt(s))
	for _, product := range s.Products {
		priceDay := confirmedDay
		if product.Price != 0 {
			priceDay = station.DayOf(product.PriceUpdatedAt)
		}
		block.ProductNameIndexes = append(block.ProductNameIndexes, d.productNames.getIndex(product.Name))
		block.PricesPaise = append(block.PricesPaise, int(product.Price))
		block.VerifiedDayOffsets = append(block.VerifiedDayOffsets, int(confirmedDay-station.DayOf(product.VerifiedAt)))
		block.PriceDayOffsets = append(block.PriceDayOffsets, int(confirmedDay-priceDay))
	}
}
