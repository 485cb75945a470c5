package singleinterface

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"html"
	"slices"
	"strings"

	"github.com/PuerkitoBio/goquery"

	"sahifuel/server/internal/collection"
	"sahifuel/server/internal/source"
)

const (
	stateBreadcrumbPosition = 2
	daysPerWeek             = 7
	hpclBreadcrumbPrefix    = "Fuel station in "
)

// gasStation omits contactPoint and address.email, which are personal data.
type gasStation struct {
	AlternateName string          `json:"alternateName"`
	Telephone     json.RawMessage `json:"telephone"`
	Geo           struct {
		Latitude  json.Number `json:"latitude"`
		Longitude json.Number `json:"longitude"`
	} `json:"geo"`
	Address struct {
		Street   string `json:"streetAddress"`
		Locality string `json:"addressLocality"`
		// City is in addressRegion; only the breadcrumbs have the state.
		City       string `json:"addressRegion"`
		PostalCode string `json:"postalCode"`
	} `json:"address"`
}

type localBusiness struct {
	Days []struct {
		Opens  string `json:"opens"`
		Closes string `json:"closes"`
	} `json:"openingHoursSpecification"`
}

type breadcrumbList struct {
	Elements []struct {
		Position int `json:"position"`
		Item     struct {
			Name string `json:"name"`
		} `json:"item"`
	} `json:"itemListElement"`
}

// parseOutletPage reads the details of outletID. It ignores the page's products, which are a
// brand-wide catalogue.
func parseOutletPage(body []byte, outletID string) (*source.Details, error) {
	document, err := goquery.NewDocumentFromReader(bytes.NewReader(body))
	if err != nil {
		return nil, fmt.Errorf("%w: %w", collection.ErrUnknownShape, err)
	}
	if pageID := document.Find("input#jsOutletId").AttrOr("value", ""); pageID != outletID {
		return nil, fmt.Errorf("%w: jsOutletId is %q, expected %q", collection.ErrUnknownShape, pageID, outletID)
	}
	details, err := decodeLinkedData(document.Find("script[type='application/ld+json']").First().Text())
	if err != nil {
		return nil, fmt.Errorf("%w: JSON-LD: %w", collection.ErrUnknownShape, err)
	}
	return details, nil
}

func decodeLinkedData(script string) (*source.Details, error) {
	var objects []json.RawMessage
	if err := json.Unmarshal([]byte(script), &objects); err != nil {
		return nil, err
	}
	var outlet gasStation
	var breadcrumbs breadcrumbList
	if err := errors.Join(
		decodeObject(objects, "GasStation", &outlet),
		decodeObject(objects, "BreadcrumbList", &breadcrumbs),
	); err != nil {
		return nil, err
	}
	lat, latErr := outlet.Geo.Latitude.Float64()
	lng, lngErr := outlet.Geo.Longitude.Float64()
	if latErr != nil || lngErr != nil || outlet.AlternateName == "" {
		return nil, errors.New("GasStation lacks alternateName, geo.latitude or geo.longitude")
	}
	return &source.Details{
		Name:    html.UnescapeString(outlet.AlternateName),
		Address: html.UnescapeString(strings.Trim(outlet.Address.Street+", "+outlet.Address.Locality, ", ")),
		City:    html.UnescapeString(outlet.Address.City),
		State:   html.UnescapeString(breadcrumbs.findState()),
		Pincode: outlet.Address.PostalCode,
		Phone:   decodeFirstPhone(outlet.Telephone),
		Hours:   decodeHours(objects),
		Lat:     lat,
		Lng:     lng,
	}, nil
}

// decodeObject decodes only the object of objectType, because equal keys have different JSON
// types in the other objects.
func decodeObject(objects []json.RawMessage, objectType string, target any) error {
	for _, object := range objects {
		var header struct {
			Type string `json:"@type"`
		}
		if json.Unmarshal(object, &header) == nil && header.Type == objectType {
			return json.Unmarshal(object, target)
		}
	}
	return fmt.Errorf("no %s object", objectType)
}

// decodeHours returns "06:00 AM - 10:00 PM" when the page lists those hours for all seven days, and
// otherwise "". Hours are optional, so an unreadable object does not fail the page.
func decodeHours(objects []json.RawMessage) string {
	var business localBusiness
	if decodeObject(objects, "LocalBusiness", &business) != nil || len(business.Days) != daysPerWeek {
		return ""
	}
	if days := slices.Compact(business.Days); len(days) == 1 {
		return days[0].Opens + " - " + days[0].Closes
	}
	return ""
}

func (b breadcrumbList) findState() string {
	for _, element := range b.Elements {
		if element.Position == stateBreadcrumbPosition {
			return strings.TrimPrefix(element.Item.Name, hpclBreadcrumbPrefix)
		}
	}
	return ""
}

// decodeFirstPhone accepts an array of strings or one string, and returns "" for any other value.
func decodeFirstPhone(value json.RawMessage) string {
	var phones []string
	if json.Unmarshal(value, &phones) == nil && len(phones) > 0 {
		return phones[0]
	}
	var phone string
	if json.Unmarshal(value, &phone) == nil {
		return phone
	}
	return ""
}
