package storage

import (
	"database/sql"
	"time"

	"sahifuel/server/internal/station"
)

type stationRow struct {
	ID                 string `gorm:"primaryKey"`
	Brand              string
	SourceKind         string `gorm:"column:origin"`
	SourceName         string
	Name               string
	Lat                float64
	Lng                float64
	Address            string
	City               string
	CityInferred       bool
	State              string
	StateInferred      bool
	Pincode            string
	Phone              string
	PhoneShared        bool
	OpeningHours       string
	MovedLat           *float64
	MovedLng           *float64
	AcceptedLat        *float64
	AcceptedLng        *float64
	PincodeDistanceKm  int
	E20ChangedAt       sql.NullTime `gorm:"column:delisted_at"`
	DetailsCapturedAt  time.Time
	ProductsCapturedAt sql.NullTime
	Retired            bool
}

func (stationRow) TableName() string { return "stations" }

type productRow struct {
	StationID      string
	Name           string
	SourceKind     string `gorm:"column:origin"`
	SourceName     string
	Grade          string
	Price          sql.NullFloat64
	PriceUpdatedAt sql.NullTime
	VerifiedAt     time.Time
	Withheld       bool
	PriceOutlier   bool
}

func (productRow) TableName() string { return "station_products" }

func newStationRow(s *station.Station) stationRow {
	row := stationRow{
		ID:                 s.ID,
		Brand:              string(s.Brand),
		SourceKind:         string(s.SourceKind),
		SourceName:         s.SourceName,
		Name:               s.Name,
		Lat:                s.Position.Lat,
		Lng:                s.Position.Lng,
		Address:            s.Address,
		City:               s.City,
		CityInferred:       s.CityInferred,
		State:              s.State,
		StateInferred:      s.StateInferred,
		Pincode:            s.Pincode,
		Phone:              s.Phone,
		PhoneShared:        s.PhoneShared,
		OpeningHours:       string(s.OpeningHours),
		DetailsCapturedAt:  s.DetailsCapturedAt,
		ProductsCapturedAt: toNullTime(s.ProductsCapturedAt),
		Retired:            s.Retired,
		PincodeDistanceKm:  s.PincodeDistanceKm,
		E20ChangedAt:       toNullTime(s.E20ChangedAt),
	}
	row.MovedLat, row.MovedLng = splitPosition(s.MovedPosition)
	row.AcceptedLat, row.AcceptedLng = splitPosition(s.AcceptedPosition)
	return row
}

func (r *stationRow) toStation() station.Station {
	return station.Station{
		ID:         r.ID,
		Brand:      station.Brand(r.Brand),
		SourceKind: station.SourceKind(r.SourceKind),
		SourceName: r.SourceName,
		Details: station.Details{
			Name:          r.Name,
			Position:      station.Position{Lat: r.Lat, Lng: r.Lng},
			Address:       r.Address,
			City:          r.City,
			State:         r.State,
			Pincode:       r.Pincode,
			Phone:         r.Phone,
			OpeningHours:  station.OpeningHours(r.OpeningHours),
			CityInferred:  r.CityInferred,
			StateInferred: r.StateInferred,
		},
		PhoneShared:        r.PhoneShared,
		DetailsCapturedAt:  r.DetailsCapturedAt,
		ProductsCapturedAt: r.ProductsCapturedAt.Time,
		Retired:            r.Retired,
		MovedPosition:      joinPosition(r.MovedLat, r.MovedLng),
		AcceptedPosition:   joinPosition(r.AcceptedLat, r.AcceptedLng),
		PincodeDistanceKm:  r.PincodeDistanceKm,
		E20ChangedAt:       r.E20ChangedAt.Time,
	}
}

func splitPosition(position *station.Position) (lat, lng *float64) {
	if position == nil {
		return nil, nil
	}
	return &position.Lat, &position.Lng
}

func joinPosition(lat, lng *float64) *station.Position {
	if lat == nil || lng == nil {
		return nil
	}
	return &station.Position{Lat: *lat, Lng: *lng}
}

func newProductRow(stationID string, p station.Product) productRow {
	return productRow{
		StationID:      stationID,
		Name:           p.Name,
		SourceKind:     string(p.SourceKind),
		SourceName:     p.SourceName,
		Grade:          string(p.Grade),
		Price:          sql.NullFloat64{Float64: p.Price.Rupees(), Valid: p.Price != 0},
		PriceUpdatedAt: toNullTime(p.PriceUpdatedAt),
		VerifiedAt:     p.VerifiedAt,
		Withheld:       p.Withheld,
		PriceOutlier:   p.PriceOutlier,
	}
}

func (r *productRow) toProduct() station.Product {
	return station.Product{
		Name:           r.Name,
		SourceKind:     station.SourceKind(r.SourceKind),
		SourceName:     r.SourceName,
		Grade:          station.Grade(r.Grade),
		Price:          station.ConvertPrice(r.Price.Float64),
		PriceUpdatedAt: r.PriceUpdatedAt.Time,
		VerifiedAt:     r.VerifiedAt,
		Withheld:       r.Withheld,
		PriceOutlier:   r.PriceOutlier,
	}
}

func toNullTime(t time.Time) sql.NullTime {
	return sql.NullTime{Time: t, Valid: !t.IsZero()}
}
