package station

import (
	"cmp"
	"fmt"
	"math"
	"slices"
	"time"
)

// Grade is a petrol's ethanol class.
type Grade string

// The grades.
const (
	GradeE0   Grade = "E0"
	GradeE20  Grade = "E20"
	GradeE85  Grade = "E85"
	GradeE100 Grade = "E100"
)

var gradesBestFirst = []Grade{GradeE0, GradeE85, GradeE100, GradeE20}

// IsSpecialty reports whether g is ethanol-free or flex fuel.
func (g Grade) IsSpecialty() bool {
	return g != GradeE20
}

// Paise is a price per litre in hundredths of a rupee. Zero means not listed.
type Paise int

// The range of valid prices, in rupees per litre.
const (
	MinPriceRupees = 40
	MaxPriceRupees = 400
)

// ConvertPrice returns the price in paise, or zero when rupees is outside MinPriceRupees–MaxPriceRupees.
func ConvertPrice(rupees float64) Paise {
	if rupees >= MinPriceRupees && rupees <= MaxPriceRupees {
		return Paise(math.Round(rupees * 100))
	}
	return 0
}

// Rupees returns the price in INR.
func (p Paise) Rupees() float64 {
	return float64(p) / 100
}

// DiffersFrom reports whether p is more than percent above or below reference.
func (p Paise) DiffersFrom(reference Paise, percent int) bool {
	return max(p-reference, reference-p)*100 > reference*Paise(percent)
}

// String formats p as in "₹91.12".
func (p Paise) String() string {
	return fmt.Sprintf("₹%.2f", p.Rupees())
}

// Product is one petrol listing at a station, identified by Name and SourceKind.
type Product struct {
	Name       string
	Grade      Grade
	SourceKind SourceKind
	// SourceName is empty for a locator's product, which has its station's source.
	SourceName string
	Price      Paise
	// PriceUpdatedAt is zero when Price is zero.
	PriceUpdatedAt time.Time
	VerifiedAt     time.Time
	// Withheld marks a state-wide listing, which is stored but not published.
	Withheld bool
	// PriceOutlier marks a price too far from its neighbours' to be published.
	PriceOutlier bool
	// AreaWide marks a city-wide listing. The feed sets it, and it is not stored.
	AreaWide bool
}

// SortProducts orders products best grade first, then by name and source kind.
func SortProducts(products []Product) {
	slices.SortFunc(products, func(a, b Product) int {
		return cmp.Or(
			cmp.Compare(slices.Index(gradesBestFirst, a.Grade), slices.Index(gradesBestFirst, b.Grade)),
			cmp.Compare(a.Name, b.Name),
			cmp.Compare(a.SourceKind, b.SourceKind),
		)
	})
}

// WithheldGroup is the withheld listings of one product in one state.
type WithheldGroup struct {
	ProductName  string
	State        string
	ListingCount int
}
