package review

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"

	"sahifuel/server/internal/report"
)

// queue is a page of items that await a decision. Its template is templates/<Name>.gohtml.
type queue struct {
	Name  string
	Label string
	// Icon is a name in templates/icons.gohtml.
	Icon string
	// Summary describes the queue on the page Checks. A queue without one has its own tab on a phone.
	Summary string
	show    func(*gin.Context) error
	// count runs for every page, so it must take milliseconds on the national data.
	count func(*gin.Context) (int, error)

	// renderPage sets ItemCount.
	ItemCount int
}

// listQueues returns the queues in the order of the navigation. RegisterRoutes routes each.
func (h *handlers) listQueues() []queue {
	return []queue{
		{Name: "reports", Label: "Reports", Icon: "flag", show: h.showReports, count: h.countOpenReports(report.Reasons)},
		{Name: "finds", Label: "Finds", Icon: "circle-plus", show: h.showFinds, count: h.countOpenReports(findReasons)},
		{
			Name: "held", Label: "Held", Icon: "circle-pause", Summary: "Changes of a run that are too large to publish unseen",
			show: h.showHeld, count: countItems(h.listPendingChanges),
		},
		{
			Name: "withheld", Label: "Withheld", Icon: "eye-off", Summary: "Listings that look like a price table for a whole state",
			show: h.showWithheld, count: countInStore(h.store.CountWithheldListings),
		},
		{
			Name: "moved", Label: "Moved", Icon: "map-pin", Summary: "Stations that their source puts far from where riders see them",
			show: h.showMoved, count: countItems(h.listMovedStations),
		},
		{
			Name: "misplaced", Label: "Misplaced", Icon: "map-pin-off", Summary: "Stations far from the rest of their PIN code",
			show: h.showMisplaced, count: countInStore(h.store.CountMisplacedStations),
		},
		{
			Name: "duplicates", Label: "Duplicates", Icon: "copy", Summary: "Manual stations that a locator now seems to list",
			show: h.showDuplicates, count: h.countDuplicates,
		},
		{
			Name: "expired", Label: "Expired", Icon: "clock", Summary: "Manual listings that nobody has checked for a year",
			show: h.showExpired, count: countItems(h.listExpired),
		},
	}
}

// GetURL returns the path of the queue's page.
func (q queue) GetURL() string {
	if q.Name == "reports" {
		return basePath
	}
	return basePath + "/" + q.Name
}

func (h *handlers) showChecks(c *gin.Context) error {
	return h.renderPage(c, http.StatusOK, page{Name: "checks", Title: "Checks"})
}

func (h *handlers) countOpenReports(reasons []report.Reason) func(*gin.Context) (int, error) {
	return func(c *gin.Context) (int, error) { return h.store.CountOpenReports(c.Request.Context(), reasons) }
}

func countInStore(count func(context.Context) (int, error)) func(*gin.Context) (int, error) {
	return func(c *gin.Context) (int, error) { return count(c.Request.Context()) }
}

func countItems[Item any](list func(*gin.Context) ([]Item, error)) func(*gin.Context) (int, error) {
	return func(c *gin.Context) (int, error) {
		items, err := list(c)
		return len(items), err
	}
}
