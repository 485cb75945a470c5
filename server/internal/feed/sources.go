package feed

import (
	"cmp"
	"slices"
	"strings"
	"time"

	"sahifuel/server/internal/station"
)

// formatSourceLabel returns the source label of s. Where its products have several
// sources, each is followed by its products, the best grade's source first.
func formatSourceLabel(s *station.Station) string {
	if !slices.ContainsFunc(s.Products, func(product station.Product) bool { return product.SourceKind == station.SourceManual }) {
		return s.SourceName
	}
	var sourceNames []string
	productNames := map[string][]string{}
	for _, product := range s.Products {
		sourceName := cmp.Or(product.SourceName, s.SourceName)
		if productNames[sourceName] == nil {
			sourceNames = append(sourceNames, sourceName)
		}
		productNames[sourceName] = append(productNames[sourceName], product.Name)
	}
	if len(sourceNames) > 1 {
		for i, sourceName := range sourceNames {
			sourceNames[i] += " (" + strings.Join(productNames[sourceName], ", ") + ")"
		}
	}
	return strings.Join(sourceNames, "; ")
}

// getSourceConfirmedAt returns the date of the best product's source, so that a
// locator's capture never makes a manual listing look fresh. s must have a product.
func getSourceConfirmedAt(s *station.Station) time.Time {
	if best := s.Products[0]; best.SourceKind == station.SourceManual {
		return best.VerifiedAt
	}
	return s.ConfirmedAt()
}
