package review

import (
	"bytes"
	"errors"
	"net/http"
	"net/url"
	"strconv"

	"github.com/gin-gonic/gin"

	"sahifuel/server/internal/storage"
)

// page is the data of a template for a signed-in maintainer.
type page struct {
	// Name is the template's file name without its extension, and selects the current tab.
	Name       string
	Title      string
	Pagination storage.Pagination
	Content    any

	// renderPage sets the remaining fields.
	Maintainer string
	Counts     storage.QueueCounts
	Changed    *historyEntry
	SearchText string
	location   url.URL
}

// GetPageURL returns the URL of the page that is offset pages from this one.
func (p page) GetPageURL(offset int) string {
	return setParameter(p.location, pageParameter, strconv.Itoa(p.Pagination.Number+offset))
}

func (h *handlers) renderPage(c *gin.Context, status int, shown page) (err error) {
	shown.Maintainer, shown.SearchText, shown.location = c.GetString(maintainerKey), c.Query(searchParameter), getLocation(c)
	if shown.Counts, err = h.store.CountQueues(c.Request.Context()); err != nil {
		return err
	}
	if shown.Changed, err = h.loadChangedEntry(c); err != nil {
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

// loadChangedEntry returns nil when the URL names no stored correction.
func (h *handlers) loadChangedEntry(c *gin.Context) (*historyEntry, error) {
	id := parseID(c.Query(changedParameter))
	if id == 0 {
		return nil, nil
	}
	changed, err := h.store.GetCorrection(c.Request.Context(), id)
	if errors.Is(err, storage.ErrNotFound) {
		return nil, nil
	}
	if err != nil {
		return nil, err
	}
	stations, err := loadStationViews(c, h.store, []string{changed.StationID})
	if err != nil {
		return nil, err
	}
	return &historyEntry{changed, stations[0]}, nil
}
