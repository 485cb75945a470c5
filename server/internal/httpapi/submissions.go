package httpapi

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"sahifuel/server/internal/api"
	"sahifuel/server/internal/report"
	"sahifuel/server/internal/station"
)

const saveTimeout = 5 * time.Second

type saveFunc func(context.Context, report.Submission) (created bool, err error)

func (h *handlers) CreateReport(c *gin.Context) {
	var request api.ReportRequest
	if !h.checkRateLimit(c) || !h.decodeRequest(c, &request) {
		return
	}
	h.submit(c, request.LocalID, request.StationID, request.CreatedAt,
		func(ctx context.Context, submission report.Submission) (bool, error) {
			return h.store.SaveReport(ctx, report.Report{
				Submission: submission,
				Reason:     report.Reason(request.Reason),
				Grade:      (*station.Grade)(request.Grade),
				Note:       request.Note,
			})
		})
}

func (h *handlers) CreateConfirmation(c *gin.Context) {
	var request api.ConfirmationRequest
	if !h.checkRateLimit(c) || !h.decodeRequest(c, &request) {
		return
	}
	h.submit(c, request.LocalID, request.StationID, request.CreatedAt,
		func(ctx context.Context, submission report.Submission) (bool, error) {
			return h.store.SaveConfirmation(ctx, report.Confirmation{Submission: submission, Grade: station.Grade(request.Grade)})
		})
}

func (h *handlers) checkRateLimit(c *gin.Context) bool {
	allowed := h.rateLimiter.allow(c.ClientIP())
	if !allowed {
		respondUnavailable(c, "too many requests from this address")
	}
	return allowed
}

// submit responds only after save has committed.
func (h *handlers) submit(c *gin.Context, localID, stationID, createdAtText string, save saveFunc) {
	if !h.pendingWrites.TryAcquire(1) {
		respondUnavailable(c, "the server is overloaded")
		return
	}
	defer h.pendingWrites.Release(1)
	ctx, cancel := context.WithTimeout(c.Request.Context(), saveTimeout)
	defer cancel()

	createdAt, _ := time.Parse(time.RFC3339, createdAtText) // The validator has parsed it with this layout.
	created, err := save(ctx, report.NewSubmission(localID, stationID, createdAt, time.Now()))
	switch {
	case errors.Is(err, report.ErrUnknownStation):
		respondInvalid(c, "stationId", "is not a known station")
	case err != nil:
		h.writeErrorLog.Do(func() { h.logger.Error("save submission", "route", c.FullPath(), "error", err) })
		respondUnavailable(c, "the database is unavailable")
	case created:
		c.JSON(http.StatusCreated, api.Receipt{LocalID: localID})
	default:
		c.JSON(http.StatusOK, api.Receipt{LocalID: localID})
	}
}
