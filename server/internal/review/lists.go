package review

import (
	"errors"
	"net/http"
	"slices"
	"strings"

	"github.com/gin-gonic/gin"

	"sahifuel/server/internal/collection"
	"sahifuel/server/internal/normalize"
	"sahifuel/server/internal/paging"
	"sahifuel/server/internal/report"
	"sahifuel/server/internal/station"
	"sahifuel/server/internal/storage"
)

const (
	searchParameter = "q"
	maxSearchLength = 100
)

type withheldContent struct {
	Groups   []station.WithheldGroup
	Selected station.WithheldGroup
	Stations []*stationView
}

type sourceContent struct {
	collection.IngestRun
	Collections []collection.Run
}

func (h *handlers) showReports(c *gin.Context) error {
	ids, err := h.store.ListReportedStationIDs(c.Request.Context(), report.Reasons, getPageNumber(c))
	if err != nil {
		return err
	}
	return h.renderStationList(c, page{Name: "reports", Title: "Reports"}, ids)
}

func (h *handlers) showMoved(c *gin.Context) error {
	return renderItemList(h, c, page{Name: "moved", Title: "Moved stations"}, h.listMovedStations)
}

// listMovedStations returns the stations whose move awaits a decision, those with E0 or flex fuel first.
func (h *handlers) listMovedStations(c *gin.Context) ([]*stationView, error) {
	ids, err := h.store.ListMovedStationIDs(c.Request.Context())
	if err != nil {
		return nil, err
	}
	views, err := loadStationViews(c, h.store, ids)
	var specialty, others []*stationView
	for _, view := range views {
		switch {
		case view.MovedPosition == nil || view.Closed || view.Retired:
		case len(view.Products) > 0 && view.Products[0].Grade.IsSpecialty():
			specialty = append(specialty, view)
		default:
			others = append(others, view)
		}
	}
	return append(specialty, others...), err
}

// showSearch opens the station when the text is its ID.
func (h *handlers) showSearch(c *gin.Context) error {
	runes := []rune(strings.TrimSpace(c.Query(searchParameter)))
	text := string(runes[:min(len(runes), maxSearchLength)])
	exact, err := loadStationView(c, h.store, strings.ToLower(text))
	if err == nil {
		c.Redirect(http.StatusSeeOther, exact.GetURL())
		return nil
	}
	if !errors.Is(err, storage.ErrNotFound) {
		return err
	}
	search := normalize.ParseSearch(text)
	ids, err := h.store.SearchStationIDs(c.Request.Context(), search.State, search.Terms, getPageNumber(c))
	if err != nil {
		return err
	}
	return h.renderStationList(c, page{Name: "search", Title: "Stations"}, ids)
}

func (h *handlers) renderStationList(c *gin.Context, shown page, ids paging.Page[string]) (err error) {
	shown.Pagination = ids.Pagination
	if shown.Content, err = loadStationViews(c, h.store, ids.Items); err != nil {
		return err
	}
	return h.renderPage(c, http.StatusOK, shown)
}

// renderItemList renders the requested page of the items that list returns.
func renderItemList[Item any](h *handlers, c *gin.Context, shown page, list func(*gin.Context) ([]Item, error)) error {
	items, err := list(c)
	if err != nil {
		return err
	}
	itemPage := paging.Paginate(items, getPageNumber(c))
	shown.Pagination, shown.Content = itemPage.Pagination, itemPage.Items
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
		content.Selected = groups[max(0, slices.IndexFunc(groups, func(group station.WithheldGroup) bool {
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
