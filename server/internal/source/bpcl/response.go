package bpcl

import (
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"regexp"
	"slices"
	"time"

	"sahifuel/server/internal/collection"
	"sahifuel/server/internal/source"
	"sahifuel/server/internal/station"
)

const priceDateLayout = "2006-01-02T15:04:05Z0700"

var outletIDPattern = regexp.MustCompile(fmt.Sprintf(`^\d{1,%d}$`, collection.MaxOutletIDLength))

// pointOfService omits email and address.cellphone, which are personal data.
type pointOfService struct {
	OutletID    string `json:"roId"`
	Name        string `json:"name"`
	DisplayName string `json:"displayName"`
	Telephone   string `json:"telephone"`
	GeoPoint    struct {
		Latitude  float64 `json:"latitude"`
		Longitude float64 `json:"longitude"`
	} `json:"geoPoint"`
	Address struct {
		Formatted  string `json:"formattedAddress"`
		Town       string `json:"town"`
		PostalCode string `json:"postalCode"`
		Region     struct {
			Name string `json:"name"`
		} `json:"region"`
	} `json:"address"`
	Prices []fuelPrice `json:"weekDayFuelPriceList"`
}

type fuelPrice struct {
	Code  string  `json:"code"`
	Price float64 `json:"price"`
	Date  string  `json:"date"`
}

func parseOutlets(body []byte, capturedAt time.Time) ([]source.Outlet, error) {
	var response struct {
		Points []pointOfService `json:"pointOfServices"`
	}
	if err := json.Unmarshal(body, &response); err != nil {
		return nil, fmt.Errorf("%w: %w", collection.ErrUnknownShape, err)
	}
	if response.Points == nil {
		return nil, fmt.Errorf("%w: no pointOfServices array", collection.ErrUnknownShape)
	}
	outlets := make([]source.Outlet, len(response.Points))
	for index, point := range response.Points {
		var err error
		if outlets[index], err = convertPoint(point, capturedAt); err != nil {
			return nil, fmt.Errorf("%w: pointOfServices[%d]: %w", collection.ErrUnknownShape, index, err)
		}
	}
	return outlets, nil
}

func convertPoint(point pointOfService, capturedAt time.Time) (source.Outlet, error) {
	if !outletIDPattern.MatchString(point.OutletID) {
		return source.Outlet{}, fmt.Errorf("roId is %.40q, expected digits", point.OutletID)
	}
	var products []source.Product
	for index, price := range point.Prices {
		product, err := convertPrice(price)
		if err != nil {
			return source.Outlet{}, fmt.Errorf("weekDayFuelPriceList[%d]: %w", index, err)
		}
		products = append(products, product)
	}
	return source.Outlet{
		Brand:      station.BrandBPCL,
		OutletID:   point.OutletID,
		CapturedAt: capturedAt,
		Products:   products,
		Details: &source.Details{
			Name:    cmp.Or(point.DisplayName, point.Name),
			Address: point.Address.Formatted,
			City:    point.Address.Town,
			State:   point.Address.Region.Name,
			Pincode: point.Address.PostalCode,
			Phone:   point.Telephone,
			Lat:     point.GeoPoint.Latitude,
			Lng:     point.GeoPoint.Longitude,
		},
	}, nil
}

// convertPrice refuses a price without a date, which would otherwise be published as today's.
func convertPrice(price fuelPrice) (source.Product, error) {
	if price.Code == "" {
		return source.Product{}, errors.New("code is empty")
	}
	if price.Price == 0 {
		return source.Product{Name: price.Code}, nil
	}
	pricedAt, err := time.Parse(priceDateLayout, price.Date)
	if err != nil || pricedAt.Unix() <= 0 {
		return source.Product{}, fmt.Errorf("date is %.40q, expected the layout %s", price.Date, priceDateLayout)
	}
	return source.Product{Name: price.Code, PriceINR: price.Price, PricedAt: pricedAt.UTC()}, nil
}

// isNoDataError recognises the body of the 404 that stands for an area without outlets.
func isNoDataError(body []byte) bool {
	type apiError struct {
		Type string `json:"type"`
	}
	var response struct {
		Errors []apiError `json:"errors"`
	}
	return json.Unmarshal(body, &response) == nil && slices.Contains(response.Errors, apiError{"NoDataFoundError"})
}
