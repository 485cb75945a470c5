package report

import (
	"slices"

	"sahifuel/server/internal/station"
)

// Subject is the fuel that a rider chose. Either field may be empty: version 1.0.0 of the app sends only a grade.
type Subject struct {
	ProductName string
	Grade       station.Grade
}

// Identifies reports whether s means the product with name, and can mean no other of a station's products.
func (s Subject) Identifies(name string, products []station.Product) bool {
	if s.ProductName != "" {
		return s.ProductName == name
	}
	var candidateNames []string
	for _, product := range products {
		if s.Grade == "" || s.Grade == product.Grade {
			candidateNames = append(candidateNames, product.Name)
		}
	}
	return slices.Equal(slices.Compact(candidateNames), []string{name})
}
