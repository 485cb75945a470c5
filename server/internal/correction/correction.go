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
	KindDismissReports    Kind = "dismiss_reports"
	KindCloseStation      Kind = "close_station"
	KindSetPosition       Kind = "set_position"
	KindRemoveProduct     Kind = "remove_product"
	KindSetPrice          Kind = "set_price"
	KindReleaseListing    Kind = "release_listing"
	KindClearConfirmation Kind = "clear_confirmation"
)

// Correction is one decision about one station. It never modifies the stored source data.
type Correction struct {
	ID        int64
	StationID string
	Kind      Kind
	// ProductName and Grade are set for the kinds that concern a product.
	ProductName string
	Grade       station.Grade
	// Price is set for KindSetPrice.
	Price station.Paise `gorm:"column:price_paise"`
	// Position is set for KindSetPosition, and so is ReviewedMove if the station had a MovedPosition.
	Position     station.Position `gorm:"embedded"`
	ReviewedMove station.Position `gorm:"embedded;embeddedPrefix:reviewed_move_"`
	// ReportCount counts the reports that the correction resolved.
	ReportCount int

	CreatedBy string
	CreatedAt time.Time
	UndoneBy  string
	UndoneAt  *time.Time
}

// IsUndone reports whether a maintainer has withdrawn c.
func (c *Correction) IsUndone() bool {
	return c.UndoneAt != nil
}

// ChangesFeed reports whether saving or undoing c can change a payload.
func (c *Correction) ChangesFeed() bool {
	return c.Kind != KindDismissReports
}

// HasLapsed reports whether c corrects a price that a source of s has since reported again.
func (c *Correction) HasLapsed(s station.Station) bool {
	return c.Kind == KindSetPrice && slices.ContainsFunc(s.Products, func(product station.Product) bool {
		return product.Name == c.ProductName && product.PriceUpdatedAt.After(c.CreatedAt)
	})
}

// ListResolvedReasons returns the reasons of the reports that c answers. When c
// has a Grade, it does not answer a report about another grade.
func (c *Correction) ListResolvedReasons() []report.Reason {
	switch c.Kind {
	case KindDismissReports, KindCloseStation:
		return report.Reasons
	case KindSetPosition:
		return []report.Reason{report.ReasonWrongLocation}
	case KindRemoveProduct:
		return []report.Reason{report.ReasonGradeNotAvailable, report.ReasonWrongPrice}
	case KindSetPrice:
		return []report.Reason{report.ReasonWrongPrice}
	default:
		return nil
	}
}
