package review

import (
	"fmt"
	"strings"
	"unicode"

	"sahifuel/server/internal/correction"
	"sahifuel/server/internal/normalize"
	"sahifuel/server/internal/station"
)

// correctionForm is the body of POST /review/stations/:id.
type correctionForm struct {
	Kind        correction.Kind `form:"kind"`
	ProductName string          `form:"product"`
	// Value is the typed price or position.
	Value         string `form:"value"`
	FirstReportID int64  `form:"first_report"`
	LastReportID  int64  `form:"last_report"`
}

// rejection explains to the maintainer why a form was not saved.
type rejection struct {
	form    correctionForm
	Message string
	// IsConflict is true when the station changed after the form was shown, and false when Value is invalid.
	IsConflict bool
}

func (r *rejection) Error() string { return r.Message }

func (f correctionForm) rejectValue(message string) error {
	return &rejection{form: f, Message: message}
}

func (f correctionForm) rejectConflict(message string) error {
	return &rejection{form: f, Message: message, IsConflict: true}
}

// fillCorrection checks the form against the current state of target. Its error is a *rejection or errInvalidForm.
func (f correctionForm) fillCorrection(created *correction.Correction, target *stationView) error {
	switch f.Kind {
	case correction.KindDismissReports:
		return nil
	case correction.KindCloseStation:
		if target.Closed {
			return f.rejectConflict("This station is already marked as closed.")
		}
		return nil
	case correction.KindSetPosition:
		return f.fillPosition(created, target)
	case correction.KindRemoveProduct, correction.KindSetPrice, correction.KindReleaseListing, correction.KindClearConfirmation:
		return f.fillProduct(created, target)
	default:
		return errInvalidForm
	}
}

func (f correctionForm) fillProduct(created *correction.Correction, target *stationView) error {
	product := target.FindProduct(f.ProductName)
	if product == nil {
		return f.rejectConflict("That fuel is no longer listed at this station.")
	}
	created.ProductName, created.Grade = product.Name, product.Grade
	if f.Kind == correction.KindReleaseListing && !product.Withheld {
		return f.rejectConflict(product.Name + " is already published.")
	}
	if f.Kind == correction.KindSetPrice {
		if created.Price = normalize.ParsePrice(f.Value); created.Price == 0 {
			return f.rejectValue(fmt.Sprintf("Enter a price from ₹%d to ₹%d, such as 167.35.", station.MinPriceRupees, station.MaxPriceRupees))
		}
	}
	return nil
}

func (f correctionForm) fillPosition(created *correction.Correction, target *stationView) error {
	parts := strings.FieldsFunc(f.Value, func(r rune) bool { return unicode.IsSpace(r) || strings.ContainsRune(",()°NE", r) })
	if len(parts) != 2 {
		return f.rejectValue("Enter latitude and longitude in decimal degrees, such as 12.9736, 77.6046.")
	}
	created.Position = station.Position{Lat: normalize.ParseDegrees(parts[0]), Lng: normalize.ParseDegrees(parts[1])}
	if !created.Position.IsInIndia() {
		return f.rejectValue("That is not a position in India. Put the latitude first, as in 12.9736, 77.6046.")
	}
	if moved := target.Stored.MovedPosition; moved != nil {
		created.ReviewedMove = *moved
	}
	return nil
}
