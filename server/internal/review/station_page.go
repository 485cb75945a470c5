package review

import (
	"net/http"
	"slices"
	"time"

	"github.com/gin-gonic/gin"

	"sahifuel/server/internal/correction"
	"sahifuel/server/internal/report"
	"sahifuel/server/internal/station"
)

type stationContent struct {
	Station *stationView
	// Reports holds the resolved reports when ShowsResolved, and otherwise the open ones.
	Reports       []report.Stored
	ShowsResolved bool
	// ShownAt keeps a form from clearing the confirmations that arrive later.
	ShownAt  time.Time
	evidence report.Evidence
}

// GetEvidence returns what riders are told about product.
func (s stationContent) GetEvidence(product station.Product) report.ProductEvidence {
	return s.evidence.Summarize(&s.Station.Station, product, station.DayOf(s.ShownAt))
}

// GetResolution returns the correction that resolved stored, or nil.
func (s stationContent) GetResolution(stored report.Stored) *historyEntry {
	history := s.Station.ListHistory()
	index := slices.IndexFunc(history, func(entry historyEntry) bool { return entry.ID == stored.CorrectionID })
	if index < 0 {
		return nil
	}
	return &history[index]
}

// GetProductField returns the state of the price field of the product with name.
func (s stationContent) GetProductField(name string) field {
	return s.Station.GetField(name, correction.KindSetPrice, correction.KindReleaseListing, correction.KindRenewListing, correction.KindRemoveProduct,
		correction.KindClearConfirmation, correction.KindClearUnavailability)
}

func (h *handlers) showStation(c *gin.Context) error {
	return h.renderStation(c, http.StatusOK, nil)
}

func (h *handlers) renderStation(c *gin.Context, status int, rejected *rejection) (err error) {
	ctx := c.Request.Context()
	content := stationContent{ShowsResolved: c.Query("reports") == "resolved", ShownAt: time.Now().Truncate(time.Millisecond)}
	if content.Station, err = loadStationView(c, h.store, c.Param("id")); err != nil {
		return err
	}
	content.Station.Rejection = rejected
	listReports := h.store.ListOpenReports
	if content.ShowsResolved {
		listReports = h.store.ListResolvedReports
		// The page shows no open report, so its forms resolve none.
		content.Station.LastReportID = 0
	}
	reports, err := listReports(ctx, content.Station.ID, getPageNumber(c))
	if err != nil {
		return err
	}
	content.Reports = reports.Items
	if content.evidence, err = h.store.GetEvidence(ctx, content.ShownAt); err != nil {
		return err
	}
	return h.renderPage(c, status, page{Name: "station", Title: content.Station.Name, Pagination: reports.Pagination, Content: content})
}
