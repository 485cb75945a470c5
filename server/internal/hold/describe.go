package hold

import (
	"cmp"
	"fmt"
	"slices"
	"strings"

	"sahifuel/server/internal/station"
)

const maxExampleCount = 8

// SetItems updates the revision, description and examples of c. items must not be empty.
func (c *Change) SetItems(items []Item) {
	c.Revision++
	c.ItemCount, c.HasItems = len(items), true
	c.Description = c.Brand.DisplayName() + ": " + c.summarizeItems(items)
	c.Examples = make([]Example, min(maxExampleCount, len(items)))
	for i := range c.Examples {
		item := items[i*len(items)/len(c.Examples)]
		c.Examples[i] = Example{item.StationID, c.formatItem(item)}
	}
	if c.Kind == KindPositions {
		longest := slices.MaxFunc(items, func(a, b Item) int { return cmp.Compare(a.getMoveKm(), b.getMoveKm()) })
		if example := (Example{longest.StationID, c.formatItem(longest)}); !slices.Contains(c.Examples, example) {
			c.Examples[0] = example
		}
	}
}

// String formats c for a terminal or a mail: its description, then one line for each example.
func (c *Change) String() string {
	var text strings.Builder
	fmt.Fprintln(&text, c.Description)
	for _, example := range c.Examples {
		fmt.Fprintf(&text, "  %s: %s\n", example.StationID, example.Text)
	}
	return text.String()
}

func (c *Change) summarizeItems(items []Item) string {
	switch c.Kind {
	case KindListingsLost:
		return fmt.Sprintf("%s would lose %d of its %d listings", c.ProductName, len(items), c.BaseCount)
	case KindListingsGained:
		return fmt.Sprintf("%s would grow from %d to %d listings", c.ProductName, c.BaseCount, c.BaseCount+len(items))
	case KindPrices:
		return fmt.Sprintf("%d of %d %s prices would change%s", len(items), c.BaseCount, c.ProductName, summarizePrices(items))
	case KindPositions:
		distances := make([]float64, len(items))
		for i, item := range items {
			distances[i] = item.getMoveKm()
		}
		return fmt.Sprintf("%d of %d pins would move, by a median of %.1f km and at most %.1f km", len(items), c.BaseCount, station.FindMedian(distances), slices.Max(distances))
	}
	return ""
}

func summarizePrices(items []Item) string {
	var prices PriceComparison
	for _, item := range items {
		prices.Add(item.Before.Listing.Price, item.After.Listing.Price)
	}
	text := ""
	if len(prices.oldPrices) > 0 {
		text = fmt.Sprintf(", from a median of %s to %s", station.FindMedian(prices.oldPrices), station.FindMedian(prices.newPrices))
	}
	if prices.erasedCount > 0 {
		text += fmt.Sprintf("; %d would be erased as missing or invalid", prices.erasedCount)
	}
	return text
}

func (c *Change) formatItem(item Item) string {
	switch c.Kind {
	case KindListingsLost:
		if item.After.Retired {
			return "the outlet is no longer listed"
		}
		return c.ProductName + " is no longer listed"
	case KindListingsGained:
		return fmt.Sprintf("%s is now listed, with %s", c.ProductName, formatPrice(item.After.Listing))
	case KindPrices:
		return formatPrice(item.Before.Listing) + " becomes " + formatPrice(item.After.Listing)
	case KindPositions:
		return fmt.Sprintf("moves %.1f km, to %s", item.getMoveKm(), item.After.Pin.getSourcePosition())
	}
	return ""
}

func formatPrice(listing *Listing) string {
	if listing.Price == 0 {
		return "no price"
	}
	return listing.Price.String()
}
