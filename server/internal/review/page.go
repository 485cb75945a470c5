package review

import (
	"bytes"
	"net/http"
	"net/url"
	"slices"
	"strconv"

	"github.com/gin-gonic/gin"

	"sahifuel/server/internal/paging"
)

// page is the data of a template for a signed-in maintainer.
type page struct {
	// Name is the template's file name without its extension, and selects the current tab.
	Name       string
	Title      string
	Pagination paging.Pagination
	Content    any

	// renderPage sets the remaining fields.
	Maintainer string
	Queues     []queue
	// Changed or ChangeMessage describes the action that led to this page.
	Changed       *historyEntry
	ChangeMessage string
	// FollowsClick is true when a form led to this page, so that a second click may be on its way.
	FollowsClick bool
	SearchText   string
	location     url.URL
}

// GetURL returns the page's own URL, for a form to return to.
func (p page) GetURL() string {
	return p.location.String()
}

// GetPageURL returns the URL of the page that is offset pages from this one.
func (p page) GetPageURL(offset int) string {
	return setParameter(p.location, pageParameter, strconv.Itoa(p.Pagination.Number+offset))
}

// GetCount returns the number of items in the queue with name.
func (p page) GetCount(name string) int {
	return p.Queues[slices.IndexFunc(p.Queues, func(q queue) bool { return q.Name == name })].ItemCount
}

// CountChecks sums the queues that a phone shows under one tab.
func (p page) CountChecks() int {
	count := 0
	for _, q := range p.Queues {
		if q.Summary != "" {
			count += q.ItemCount
		}
	}
	return count
}

// IsCheck reports whether the page is one of the queues that CountChecks sums.
func (p page) IsCheck() bool {
	return slices.ContainsFunc(p.Queues, func(q queue) bool { return q.Name == p.Name && q.Summary != "" })
}

func (h *handlers) renderPage(c *gin.Context, status int, shown page) (err error) {
	shown.Maintainer, shown.SearchText, shown.location = c.GetString(maintainerKey), c.Query(searchParameter), getLocation(c)
	shown.FollowsClick = c.Request.Method == http.MethodPost || c.Query(changedParameter) != ""
	shown.Queues = h.listQueues()
	for i, q := range shown.Queues {
		if shown.Queues[i].ItemCount, err = q.count(c); err != nil {
			return err
		}
	}
	if err := h.loadChange(c, &shown); err != nil {
		return err
	}
	h.renderTemplate(c, status, shown.Name+".gohtml", shown)
	return nil
}

// renderTemplate buffers the page, so that it never logs a write error, which names the client's address.
func (h *handlers) renderTemplate(c *gin.Context, status int, name string, data any) {
	var body bytes.Buffer
	if err := h.templates.ExecuteTemplate(&body, name, data); err != nil {
		h.logger.Error("render review page", "template", name, "error", err)
		c.AbortWithStatus(http.StatusInternalServerError)
		return
	}
	c.Data(status, "text/html; charset=utf-8", body.Bytes())
}

// loadChange sets nothing when the URL names no stored action.
func (h *handlers) loadChange(c *gin.Context, shown *page) error {
	id := parseID(c.Query(changedParameter))
	if id == 0 {
		return nil
	}
	record, err := h.store.FindReviewAction(c.Request.Context(), id, "")
	if shown.ChangeMessage = record.Message; err != nil || record.CorrectionID == 0 {
		return err
	}
	shown.Changed, err = loadHistoryEntry(c, h.store, record.CorrectionID)
	return err
}
