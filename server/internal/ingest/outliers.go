package ingest

import (
	"cmp"
	"maps"
	"math"
	"slices"

	"sahifuel/server/internal/spatial"
	"sahifuel/server/internal/station"
)

const (
	priceNeighbourCount    = 15
	minPriceNeighbourCount = 5
	maxPriceGapPercent     = 15
)

// markPriceOutliers flags each locator price that is over maxPriceGapPercent from the median of the
// same product, of any brand, at the nearest priceNeighbourCount outlets.
func markPriceOutliers(stations []station.Station) {
	outletsByProduct := map[string][]*station.Station{}
	for i := range stations {
		s := &stations[i]
		for _, product := range s.Products {
			if product.SourceKind == station.SourceLocator && product.Price != 0 && !s.Retired {
				outletsByProduct[product.Name] = append(outletsByProduct[product.Name], s)
			}
		}
	}
	outlierNames := map[*station.Station][]string{}
	for productName, outlets := range outletsByProduct {
		for _, s := range findPriceOutliers(productName, outlets) {
			outlierNames[s] = append(outlierNames[s], productName)
		}
	}
	for i := range stations {
		s := &stations[i]
		for j, product := range s.Products {
			isOutlier := product.SourceKind == station.SourceLocator && slices.Contains(outlierNames[s], product.Name)
			if isOutlier != product.PriceOutlier {
				s.Products = slices.Clone(s.Products) // The stored station may share the array.
				s.Products[j].PriceOutlier = isOutlier
			}
		}
	}
}

// findPriceOutliers searches once for each position, because a search reads all stations that share one.
func findPriceOutliers(productName string, outlets []*station.Station) []*station.Station {
	var index spatial.Index
	outletsByPosition := make(map[station.Position][]*station.Station, len(outlets))
	for _, s := range outlets {
		index.Add(s)
		outletsByPosition[s.Position] = append(outletsByPosition[s.Position], s)
	}
	groups := slices.Collect(maps.Values(outletsByPosition))
	// Consecutive searches then read the same nodes of the index, from the CPU's cache.
	slices.SortFunc(groups, func(a, b []*station.Station) int { return cmp.Compare(a[0].Position.Lat, b[0].Position.Lat) })
	outliers := make([][]*station.Station, len(groups))
	runInParallel(len(groups), func(i int) {
		nearest := index.FindNearest(groups[i][0].Position, priceNeighbourCount+1, math.Inf(1))
		for _, s := range groups[i] {
			if isPriceOutlier(s, productName, nearest) {
				outliers[i] = append(outliers[i], s)
			}
		}
	})
	return slices.Concat(outliers...)
}

func isPriceOutlier(s *station.Station, productName string, nearest []spatial.Neighbour) bool {
	prices := make([]station.Paise, 0, priceNeighbourCount)
	for _, neighbour := range nearest {
		if neighbour.Station != s && len(prices) < priceNeighbourCount {
			prices = append(prices, neighbour.FindLocatorProduct(productName).Price)
		}
	}
	return len(prices) >= minPriceNeighbourCount &&
		s.FindLocatorProduct(productName).Price.DiffersFrom(station.FindMedian(prices), maxPriceGapPercent)
}
