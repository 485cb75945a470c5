package review

import (
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"sahifuel/server/internal/correction"
	"sahifuel/server/internal/report"
	"sahifuel/server/internal/station"
	"sahifuel/server/internal/storage"
)

type stationContent struct {
	Station *stationView
	Reports []storage.OpenReport
	// Rejection is nil unless the page answers a form that was not saved.
	Rejection *rejection
	evidence  report.Evidence
}

// field is the state of a form's text input.
type field struct {
	Value string
	Error string
}

// GetConfirmationDate returns the date of the latest rider confirmation of grade, or the empty string.
func (s stationContent) GetConfirmationDate(grade station.Grade) string {
	day := s.evidence.Summarize(&s.Station.Station, station.Product{Grade: grade}, station.DayOf(time.Now())).ConfirmedOn
	if day == 0 {
		return ""
	}
	return day.FormatLong()
}

// GetField returns what was typed and its error, if the form of kind and productName was rejected.
func (s stationContent) GetField(kind correction.Kind, productName string) field {
	if r := s.Rejection; r != nil && !r.IsConflict && r.form.Kind == kind && r.form.ProductName == productName {
		return field{r.form.Value, r.Message}
	}
	return field{}
}

func (h *handlers) showStation(c *gin.Context) error {
	return h.renderStation(c, http.StatusOK, nil)
}

func (h *handlers) renderStation(c *gin.Context, status int, rejected *rejection) error {
	ctx := c.Request.Context()
	views, err := loadStationViews(c, h.store, []string{c.Param("id")})
	if err != nil {
		return err
	}
	reports, err := h.store.ListOpenReports(ctx, views[0].ID, getPageNumber(c))
	if err != nil {
		return err
	}
	evidence, err := h.store.GetEvidence(ctx, time.Now())
	if err != nil {
		return err
	}
	content := stationContent{views[0], reports.Items, rejected, evidence}
	return h.renderPage(c, status, page{Name: "station", Title: views[0].Name, Pagination: reports.Pagination, Content: content})
}
