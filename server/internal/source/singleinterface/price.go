package singleinterface

import (
	"bytes"
	"fmt"
	"regexp"
	"strconv"
	"strings"

	"github.com/PuerkitoBio/goquery"

	"sahifuel/server/internal/collection"
	"sahifuel/server/internal/source"
)

var pricePattern = regexp.MustCompile(`-?\d[\d,]*(\.\d+)?`)

// productNamesByIcon is keyed by whole class names, because icn-xp is a prefix of icn-xptwo.
var productNamesByIcon = map[string]string{
	"icn-petrol":     "Petrol",
	"icn-diesel":     "Diesel",
	"icn-xp":         "XP100",
	"icn-xptwo":      "XP95",
	"icn-indigreen":  "XtraGreen Diesel",
	"icn-extragreen": "XtraGreen Diesel",
	"icn-e20":        "E20",
	"icn-cng":        "CNG",
}

// parsePriceFragment returns one product per price card, and none for a reply without cards. One
// unreadable card fails the whole fragment, since a shorter list would remove a stored product.
func parsePriceFragment(site Site, body []byte) ([]source.Product, error) {
	if len(bytes.TrimSpace(body)) == 0 {
		return nil, nil
	}
	document, err := goquery.NewDocumentFromReader(bytes.NewReader(body))
	if err != nil {
		return nil, fmt.Errorf("%w: %w", collection.ErrUnknownShape, err)
	}
	// Outlet pages reuse the card classes for promotional tiles.
	if document.Find("head > *").Is("title, script[type='application/ld+json']") {
		return nil, fmt.Errorf("%w: got a page, expected a price fragment", collection.ErrUnknownShape)
	}
	items := document.Find(".fuel-section .fuel-wrapper").Children()
	if items.Length() == 0 {
		if document.Find(".fuel-section, #roNumber").Length() == 0 || strings.Contains(document.Text(), "₹") {
			return nil, fmt.Errorf("%w: price fragment has no .fuel-wrapper items", collection.ErrUnknownShape)
		}
		return nil, nil
	}

	var products []source.Product
	for index, item := range items.EachIter() {
		card := item.Find(".fule-price-card") // The misspelling is the platform's.
		name, price := site.readProductName(card), card.Find(".fuel-text")
		if name == "" || price.Length() != 1 {
			return nil, fmt.Errorf("%w: price card %d lacks a product or a price element", collection.ErrUnknownShape, index)
		}
		products = append(products, source.Product{Name: name, PriceINR: parsePrice(price.Text())})
	}
	return products, nil
}

// parsePrice returns zero, which means listed without a price, when text has no positive number.
func parsePrice(text string) float64 {
	price, err := strconv.ParseFloat(pricePattern.FindString(text), 64)
	if err != nil {
		return 0
	}
	return max(price, 0)
}

// readProductFromIcon returns an unknown icon's class as the name, for normalize to report.
func readProductFromIcon(card *goquery.Selection) string {
	for class := range strings.FieldsSeq(card.Find(".fuel-icon").AttrOr("class", "")) {
		if name, known := productNamesByIcon[class]; known {
			return name
		}
		if strings.HasPrefix(class, "icn-") {
			return class
		}
	}
	return ""
}

func readProductFromLabel(card *goquery.Selection) string {
	return strings.TrimSpace(card.Find(".fuel_Name").Text())
}
