package collect

import (
	"fmt"
	"time"

	"sahifuel/server/internal/collection"
	"sahifuel/server/internal/normalize"
	"sahifuel/server/internal/source"
)

// filterResult is the staged outlets without the replies that would distort a stored station.
type filterResult struct {
	outlets []source.Outlet
	// confirmedCount counts the accepted outlets that have products.
	confirmedCount int
	emptyCount     int
	// unknownProductError describes the last reply in which an unknown product name replaced a stored product.
	unknownProductError string
}

func filterStagedOutlets(staged []source.Outlet, known collection.KnownOutlets, now time.Time) filterResult {
	var result filterResult
	for _, outlet := range staged {
		stored, isStored := known[outlet.OutletID]
		capture, dropReason := normalize.CleanOutlet(outlet, now)
		switch {
		case dropReason != "" || (outlet.Details == nil && !isStored):
			// ingest drops the record and counts it under its reason.
			result.outlets = append(result.outlets, outlet)
		case !capture.HasProductList:
			result.emptyCount++
			// The details alone would renew the date shown beside products that were not confirmed.
			if stored.ProductCount == 0 {
				result.outlets = append(result.outlets, outlet)
			}
		case len(capture.UnknownProductNames) > 0 && len(capture.Products) < stored.ProductCount:
			// The locator may have renamed a product, which must not read as its removal.
			result.unknownProductError = fmt.Sprintf("%s lists unknown products %q instead of stored ones", capture.StationID, capture.UnknownProductNames)
		default:
			result.confirmedCount++
			result.outlets = append(result.outlets, outlet)
		}
	}
	return result
}
