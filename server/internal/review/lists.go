package review

import (
	"errors"
	"net/http"
	"slices"
	"strings"

	"github.com/gin-gonic/gin"

	"sahifuel/server/internal/collection"
	"sahifuel/server/internal/storage"
)

const (
	searchParameter = "q"
	maxSearchLength = 100
)

type withheldContent struct {
	Groups   []storage.WithheldGroup
	Selected storage.WithheldGroup
	Stations []*stationView
}

type sourceContent struct {
	collection.IngestRun
	Collections []collection.Run
}

func (h *handlers) showReports(c *gin.Context) error {
	ids, err := h.store.ListReportedStationIDs(c.Request.Context(), getPageNumber(c))
	if err != nil {
		return err
	}
	return h.renderStationList(c, page{Name: "reports", Title: "Reports"}, ids)
}

func (h *handlers) showMoved(c *gin.Context) error {
	ids, err := h.store.ListMovedStationIDs(c.Request.Context(), getPageNumber(c))
	if err != nil {
		return err
	}
	return h.renderStationList(c, page{Name: "moved", Title: "Moved stations"}, ids)
}

// showSearch opens the station when the text is its ID.
func (h *handlers) showSearch(c *gin.Context) error {
	runes := []rune(strings.TrimSpace(c.Query(searchParameter)))
	text := string(runes[:min(len(runes), maxSearchLength)])
	exact, err := loadStationViews(c, h.store, []string{text})
	if err == nil {
		c.Redirect(http.StatusSeeOther, exact[0].GetURL())
		return nil
	}
	if !errors.Is(err, storage.ErrNotFound) {
		return err
	}
	ids, err := h.store.SearchStationIDs(c.Request.Context(), text, getPageNumber(c))
	if err != nil {
		return err
	}
	return h.renderStationList(c, page{Name: "search", Title: "Stations"}, ids)
}

func (h *handlers) renderStationList(c *gin.Context, shown page, ids storage.Page[string]) (err error) {
	shown.Pagination = ids.Pagination
	if shown.Content, err = loadStationViews(c, h.store, ids.Items); err != nil {
		return err
	}
	return h.renderPage(c, http.StatusOK, shown)
}

func (h *handlers) showWithheld(c *gin.Context) error {
	ctx := c.Request.Context()
	groups, err := h.store.ListWithheldGroups(ctx)
	if err != nil {
		return err
	}
	content := withheldContent{Groups: groups}
	if len(groups) > 0 {
		content.Selected = groups[max(0, slices.IndexFunc(groups, func(group storage.WithheldGroup) bool {
			return group.ProductName == c.Query("product") && group.State == c.Query("state")
		}))]
	}
	ids, err := h.store.ListWithheldStationIDs(ctx, content.Selected, getPageNumber(c))
	if err != nil {
		return err
	}
	if content.Stations, err = loadStationViews(c, h.store, ids.Items); err != nil {
		return err
	}
	return h.renderPage(c, http.StatusOK, page{Name: "withheld", Title: "Withheld listings", Pagination: ids.Pagination, Content: content})
}

func (h *handlers) showHistory(c *gin.Context) error {
	corrections, err := h.store.ListCorrections(c.Request.Context(), getPageNumber(c))
	if err != nil {
		return err
	}
	ids := make([]string, len(corrections.Items))
	for i, item := range corrections.Items {
		ids[i] = item.StationID
	}
	stations, err := loadStationViews(c, h.store, ids)
	if err != nil {
		return err
	}
	entries := make([]historyEntry, len(stations))
	for i, view := range stations {
		entries[i] = historyEntry{corrections.Items[i], view}
	}
	return h.renderPage(c, http.StatusOK, page{Name: "history", Title: "History", Pagination: corrections.Pagination, Content: entries})
}

func (h *handlers) showSources(c *gin.Context) error {
	ingestRuns, err := h.store.ListLatestIngestRuns(c.Request.Context())
	if err != nil {
		return err
	}
	collections, err := h.store.ListLatestCollectionRuns(c.Request.Context())
	if err != nil {
		return err
	}
	sources := make([]sourceContent, len(ingestRuns))
	for i, run := range ingestRuns {
		sources[i].IngestRun = run
	}
	for _, run := range collections {
		index := slices.IndexFunc(sources, func(source sourceContent) bool { return source.Brand == run.Brand })
		if index < 0 {
			// Every run of this brand has failed, or its first is still running.
			index, sources = len(sources), append(sources, sourceContent{IngestRun: collection.IngestRun{Brand: run.Brand}})
		}
		sources[index].Collections = append(sources[index].Collections, run)
	}
	return h.renderPage(c, http.StatusOK, page{Name: "sources", Title: "Sources", Content: sources})
}
