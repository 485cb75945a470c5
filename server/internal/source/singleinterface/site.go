package singleinterface

import (
	"github.com/PuerkitoBio/goquery"

	"sahifuel/server/internal/station"
)

// Site holds what differs between the locators on the platform.
type Site struct {
	brand          station.Brand
	masterOutletID string
	pricePath      string
	// readProductName returns the product of a price card, or "" when the card names none.
	readProductName func(card *goquery.Selection) string
}

// IOCL returns the site of IndianOil.
func IOCL() Site {
	return Site{station.BrandIOCL, "99528", "/getPetrolPricesForIOCL.php", readProductFromIcon}
}

// HPCL returns the site of HP.
func HPCL() Site {
	return Site{station.BrandHPCL, "96681", "/getPetrolPricesForHPCL.php", readProductFromLabel}
}
