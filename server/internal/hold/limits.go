package hold

import "sahifuel/server/internal/station"

// Each limit has a minimum count, below which a faulty source cannot be told from a change at a few outlets.
const (
	maxLostPercent   = 20
	minLostCount     = 10
	maxGainedPercent = 50
	minGainedCount   = 20

	maxMedianMovePercent = 15
	minMedianCount       = 3
	maxErasedPercent     = 20
	minErasedCount       = 5

	// MinMoveKm is the distance beyond which a pin counts as moved.
	MinMoveKm       = 0.5
	maxMovedPercent = 5
	minMovedCount   = 5
)

// IsLossTooLarge judges the loss of lostCount of a specialty product's published listings.
func IsLossTooLarge(lostCount, publishedCount int) bool {
	return lostCount >= minLostCount && lostCount*100 > publishedCount*maxLostPercent
}

// IsGainTooLarge judges gainedCount new listings of a specialty product.
func IsGainTooLarge(gainedCount, publishedCount int) bool {
	return gainedCount >= minGainedCount && gainedCount*100 > publishedCount*maxGainedPercent
}

// AreTooManyPinsMoved judges the move of movedCount of the pins that a run read.
func AreTooManyPinsMoved(movedCount, readCount int) bool {
	return movedCount >= minMovedCount && movedCount*100 > readCount*maxMovedPercent
}

// PriceComparison collects the old and new prices of one product's listings.
type PriceComparison struct {
	// oldPrices and newPrices hold the listings that have both.
	oldPrices, newPrices []station.Paise
	erasedCount          int
}

// Add records one listing. A price is zero when it is missing or invalid.
func (c *PriceComparison) Add(oldPrice, newPrice station.Paise) {
	switch {
	case oldPrice == 0:
	case newPrice == 0:
		c.erasedCount++
	default:
		c.oldPrices, c.newPrices = append(c.oldPrices, oldPrice), append(c.newPrices, newPrice)
	}
}

// IsTooLarge judges the recorded listings. Once the source has proved faulty, no minimum count applies.
func (c *PriceComparison) IsTooLarge(isSourceFaulty bool) bool {
	comparedCount := len(c.oldPrices)
	if (isSourceFaulty || c.erasedCount >= minErasedCount) && c.erasedCount*100 > (c.erasedCount+comparedCount)*maxErasedPercent {
		return true
	}
	return (isSourceFaulty && comparedCount > 0 || comparedCount >= minMedianCount) &&
		station.FindMedian(c.newPrices).DiffersFrom(station.FindMedian(c.oldPrices), maxMedianMovePercent)
}
