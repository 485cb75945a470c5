package review

import (
	"errors"
	"net/http"
	"net/url"
	"path"
	"strconv"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"

	"sahifuel/server/internal/storage"
)

const (
	pageParameter = "page"
	// changedParameter holds the ID of the correction that the previous request saved or undid.
	changedParameter = "changed"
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

func (h *handlers) renderTemplate(c *gin.Context, status int, name string, data any) {
	c.Render(status, render.HTML{Template: h.templates, Name: name, Data: data})
	if err := c.Errors.Last(); err != nil {
		h.logger.Error("render review page", "template", name, "error", err)
	}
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

// getLocation returns the request's path and query, without changedParameter.
func getLocation(c *gin.Context) url.URL {
	query := c.Request.URL.Query()
	query.Del(changedParameter)
	return url.URL{Path: c.Request.URL.Path, RawQuery: query.Encode()}
}

// redirectAfterChange returns to the page that the form names, which must be a review page.
func redirectAfterChange(c *gin.Context, correctionID int64) {
	location := url.URL{Path: basePath}
	if requested, err := url.Parse(c.PostForm("return")); err == nil && strings.HasPrefix(path.Clean(requested.Path)+"/", basePath+"/") {
		location = url.URL{Path: path.Clean(requested.Path), RawQuery: requested.RawQuery}
	}
	c.Redirect(http.StatusSeeOther, setParameter(location, changedParameter, strconv.FormatInt(correctionID, 10)))
}

func setParameter(location url.URL, name, value string) string {
	query := location.Query()
	query.Set(name, value)
	location.RawQuery = query.Encode()
	return location.String()
}

// getPageNumber returns zero, which selects the first page, for a missing or invalid number.
func getPageNumber(c *gin.Context) int {
	number, _ := strconv.Atoi(c.Query(pageParameter))
	return number
}

// parseID returns zero, which no row has, for invalid text.
func parseID(text string) int64 {
	id, _ := strconv.ParseInt(text, 10, 64)
	return id
}
