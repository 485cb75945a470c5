package correction_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sahifuel/server/internal/correction"
	"sahifuel/server/internal/station"
)

const verifiedDay station.Day = 20000

func newDatedProduct(kind station.SourceKind, day station.Day) station.Product {
	return station.Product{Name: "E85", Grade: station.GradeE85, SourceKind: kind, VerifiedAt: day.Start()}
}

func TestManualListingExpiresAfter365Days(t *testing.T) {
	stored := station.Station{Products: []station.Product{newDatedProduct(station.SourceManual, verifiedDay)}}

	for ageDays, expectedCount := range map[station.Day]int{365: 1, 366: 0} {
		published, _ := correction.Overlay{Today: verifiedDay + ageDays}.Apply(stored)

		assert.Len(t, published.Products, expectedCount)
	}
}

func TestLocatorsListingOutlastsTheManualOneThatReplacedIt(t *testing.T) {
	locator := newDatedProduct(station.SourceLocator, verifiedDay-1)
	stored := station.Station{Products: []station.Product{locator, newDatedProduct(station.SourceManual, verifiedDay)}}

	published, _ := correction.Overlay{Today: verifiedDay + 366}.Apply(stored)

	assert.Equal(t, []station.Product{locator}, published.Products)
}
