package bpcl

import (
	"cmp"
	"encoding/json"
	"fmt"
	"regexp"
	"slices"
	"time"

	"sahifuel/server/internal/collect/crawl"
	"sahifuel/server/internal/source"
	"sahifuel/server/internal/station"
)

var outletIDPattern = regexp.MustCompile(fmt.Sprintf(`^\d{1,%d}$`, crawl.MaxOutletIDLength))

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
	Prices []struct {
		Code  string  `json:"code"`
		Price float64 `json:"price"`
	} `json:"weekDayFuelPriceList"`
}

func parseOutlets(body []byte, capturedAt time.Time) ([]source.Outlet, error) {
	var response struct {
		Points []pointOfService `json:"pointOfServices"`
	}
	if err := json.Unmarshal(body, &response); err != nil {
		return nil, fmt.Errorf("%w: %w", crawl.ErrUnknownShape, err)
	}
	if response.Points == nil {
		return nil, fmt.Errorf("%w: no pointOfServices array", crawl.ErrUnknownShape)
	}
	outlets := make([]source.Outlet, len(response.Points))
	for index, point := range response.Points {
		var err error
		if outlets[index], err = convertPoint(point, capturedAt); err != nil {
			return nil, fmt.Errorf("%w: pointOfServices[%d]: %w", crawl.ErrUnknownShape, index, err)
		}
	}
	return outlets, nil
}

func convertPoint(point pointOfService, capturedAt time.Time) (source.Outlet, error) {
	if !outletIDPattern.MatchString(point.OutletID) {
		return source.Outlet{}, fmt.Errorf("roId is %q, expected digits", point.OutletID)
	}
	var products []source.Product
	for index, price := range point.Prices {
		if price.Code == "" {
			return source.Outlet{}, fmt.Errorf("weekDayFuelPriceList[%d] has no code", index)
		}
		products = append(products, source.Product{Name: price.Code, PriceINR: price.Price})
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
