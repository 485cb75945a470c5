package feed

import (
	"sahifuel/server/internal/api"
	"sahifuel/server/internal/report"
	"sahifuel/server/internal/station"
)

// BuildStations returns the body of GET /stations as of today.
func BuildStations(input MainFeedStations, evidence report.Evidence, today station.Day) (Document, error) {
	content := api.StationFeed{
		Meta:       api.DatasetMeta{GeneratedAt: input.DataTime, StationCount: len(input.Specialty)},
		E20Changes: convertE20Changes(input.E20Changes, evidence, today),
	}
	content.Stations, content.Products = convertStations(input.Specialty, evidence, today)
	return encodeDocument(contentTypeJSON, &content.Meta.Version, &content)
}

func convertStations(published []*station.Station, evidence report.Evidence, today station.Day) ([]api.Station, []api.StationProduct) {
	stations, products := make([]api.Station, 0, len(published)), []api.StationProduct{}
	for _, s := range published {
		stations = append(stations, convertStation(s, today))
		for _, product := range s.Products {
			converted := convertProduct(s.ID, product)
			summary := evidence.Summarize(s, product, today)
			converted.RiderConfirmedAt, converted.RiderUnavailableAt = formatOptionalDay(summary.ConfirmedOn), formatOptionalDay(summary.UnavailableOn)
			products = append(products, converted)
		}
	}
	return stations, products
}

func convertStation(s *station.Station, today station.Day) api.Station {
	// The best grade decides, so that fresh petrol data never makes an old E0 listing look fresh.
	confidence := station.RateConfidence(station.DayOf(s.Products[0].VerifiedAt), today)
	return api.Station{
		ID:                s.ID,
		Name:              s.Name,
		Brand:             s.Brand.DisplayName(),
		Lat:               s.Position.Lat,
		Lng:               s.Position.Lng,
		Address:           s.Address,
		City:              s.City,
		State:             s.State,
		Pincode:           nilIfEmpty(s.Pincode),
		Phone:             nilIfEmpty(s.Phone),
		OpeningHours:      convertHours(s.OpeningHours),
		SourceName:        s.SourceName,
		SourceConfirmedAt: station.DayOf(getSourceConfirmedAt(s)).String(),
		Confidence:        api.Confidence(confidence),
	}
}

func convertHours(hours station.OpeningHours) *api.OpeningHours {
	if hours == "" {
		return nil
	}
	opensAt, closesAt := hours.Split()
	return &api.OpeningHours{OpensAt: opensAt, ClosesAt: closesAt}
}

func convertProduct(stationID string, product station.Product) api.StationProduct {
	converted := api.StationProduct{
		StationID:      stationID,
		Grade:          api.Grade(product.Grade),
		ProductName:    product.Name,
		EthanolFree:    product.Grade == station.GradeE0,
		LastVerifiedAt: station.DayOf(product.VerifiedAt).String(),
	}
	if product.AreaWide {
		converted.AreaWide = new(true)
	}
	if product.Price != 0 {
		converted.PricePerLitre = new(product.Price.Rupees())
		converted.PriceUpdatedAt = new(station.DayOf(product.PriceUpdatedAt).String())
	}
	return converted
}

func nilIfEmpty(text string) *string {
	if text == "" {
		return nil
	}
	return &text
}
