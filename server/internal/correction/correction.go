// Package correction defines maintainers' decisions and their effect on a station. It performs no I/O.
package correction

import (
	"slices"
	"time"

	"sahifuel/server/internal/report"
	"sahifuel/server/internal/station"
)

// Kind is the action that a maintainer took.
type Kind string

// The kinds.
const (
	KindCloseStation Kind = "close_station"
	KindMergeStation Kind = "merge_station"
	KindKeepSeparate Kind = "keep_separate"
	KindSetName      Kind = "set_name"
	KindSetPhone     Kind = "set_phone"
	KindSetPosition  Kind = "set_position"
	KindAcceptMove   Kind = "accept_move"
	KindKeepPosition Kind = "keep_position"

	KindRemoveProduct  Kind = "remove_product"
	KindSetPrice       Kind = "set_price"
	KindReleaseListing Kind = "release_listing"
	KindRenewListing   Kind = "renew_listing"
	KindPublishFind    Kind = "publish_find"

	KindDismissReports      Kind = "dismiss_reports"
	KindDismissFinds        Kind = "dismiss_finds"
	KindClearConfirmation   Kind = "clear_confirmation"
	KindClearUnavailability Kind = "clear_unavailability"
	KindEraseNote           Kind = "erase_note"
	KindDismissInBulk       Kind = "dismiss_in_bulk"
	KindClearInBulk         Kind = "clear_in_bulk"
)

// SubmissionKinds concern only riders' submissions, so Apply ignores them.
var SubmissionKinds = []Kind{
	KindDismissReports, KindDismissFinds, KindClearConfirmation, KindClearUnavailability, KindEraseNote, KindDismissInBulk, KindClearInBulk,
}

// Correction is one decision. It never modifies a locator's data.
type Correction struct {
	ID int64
	// StationID is empty for KindDismissInBulk and KindClearInBulk.
	StationID string
	Kind      Kind
	// ProductName and Grade are set for the kinds that concern a product.
	ProductName string
	Grade       station.Grade
	// Price is set for KindSetPrice, and may be for KindReleaseListing.
	Price        station.Paise
	SourcePrices SourcePrices
	// PriceLapsed keeps Price from returning when its source returns to an earlier price.
	PriceLapsed bool
	// Position is the chosen position, and SourcePosition the source's at that time.
	Position       station.Position
	SourcePosition station.Position
	// Text is the name of KindSetName, the number of KindSetPhone, or the time range of a bulk action.
	Text string
	// OtherStationID is the locator's station of KindMergeStation and KindKeepSeparate.
	OtherStationID string
	// AddedProducts holds the manual products that KindPublishFind or KindMergeStation stored.
	AddedProducts []AddedProduct
	// ReportCount counts the reports that the correction resolved, or the confirmations that KindClearInBulk cleared.
	ReportCount int

	CreatedBy string
	CreatedAt time.Time
	UndoneBy  string
	UndoneAt  *time.Time
}

// ByStation holds each station's corrections, oldest first.
type ByStation map[string][]Correction

// AddedProduct identifies one version of a manual product. It is stored as JSON.
type AddedProduct struct {
	Name       string      `json:"name"`
	SourceName string      `json:"sourceName"`
	VerifiedOn station.Day `json:"verifiedOn"`
}

// IdentifyProduct returns the AddedProduct of a manual product.
func IdentifyProduct(product station.Product) AddedProduct {
	return AddedProduct{product.Name, product.SourceName, station.DayOf(product.VerifiedAt)}
}

// IsUndone reports whether a maintainer has withdrawn c.
func (c *Correction) IsUndone() bool {
	return c.UndoneAt != nil
}

// IsDismissal reports whether c only resolves reports.
func (c *Correction) IsDismissal() bool {
	return c.Kind == KindDismissReports || c.Kind == KindDismissFinds || c.Kind == KindDismissInBulk
}

// IsReplaced reports whether a later one of the station's corrections sets the value that c sets.
func (c *Correction) IsReplaced(corrections []Correction) bool {
	return slices.ContainsFunc(corrections, func(other Correction) bool {
		if other.ID <= c.ID || other.IsUndone() {
			return false
		}
		switch c.Kind {
		case KindSetPrice:
			return other.Price != 0 && other.ProductName == c.ProductName
		case KindSetPosition, KindAcceptMove, KindKeepPosition:
			return other.Kind == KindSetPosition || other.Kind == KindAcceptMove
		case KindSetName, KindSetPhone:
			return other.Kind == c.Kind
		default:
			return false
		}
	})
}

// Answers reports whether c resolves a report with reason and subject, at a station with products.
// An action on a product leaves every report that could be about another product.
func (c *Correction) Answers(reason report.Reason, subject report.Subject, products []station.Product) bool {
	isAboutProduct := subject.Identifies(c.ProductName, products)
	switch c.Kind {
	case KindCloseStation:
		return true
	case KindDismissReports:
		return reason != report.ReasonAlsoSells
	case KindSetPosition, KindAcceptMove:
		return reason == report.ReasonWrongLocation
	case KindRemoveProduct:
		return isAboutProduct && (reason == report.ReasonGradeNotAvailable || reason == report.ReasonWrongPrice)
	case KindSetPrice:
		return isAboutProduct && reason == report.ReasonWrongPrice
	case KindClearUnavailability:
		return isAboutProduct && reason == report.ReasonGradeNotAvailable
	case KindPublishFind, KindDismissFinds, KindReleaseListing:
		return isAboutProduct && reason == report.ReasonAlsoSells
	default:
		return false
	}
}
