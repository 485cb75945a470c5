package httpapi

import (
	"context"
	"errors"
	"net/http"
	"net/netip"
	"time"

	"github.com/gin-gonic/gin"

	"sahifuel/server/internal/api"
	"sahifuel/server/internal/report"
	"sahifuel/server/internal/station"
)

const saveTimeout = 5 * time.Second

// submissionRequest is a validated request of any kind.
type submissionRequest struct {
	localID   string
	stationID string
	createdAt string
	// isEvidence is true when the feed publishes the submission.
	isEvidence bool
	save       func(context.Context, report.Submission) (created bool, err error)
}

func (h *handlers) CreateReport(c *gin.Context) {
	var request api.ReportRequest
	if !h.checkRateLimit(c) || !h.decodeRequest(c, &request) {
		return
	}
	submitted := report.Report{Reason: report.Reason(request.Reason), Grade: (*station.Grade)(request.Grade), Note: request.Note}
	if request.ProductName != nil {
		submitted.ProductName = *request.ProductName
	}
	h.storeReport(c, request.LocalID, request.StationID, request.CreatedAt, submitted)
}

func (h *handlers) CreateFind(c *gin.Context) {
	var request api.FindRequest
	if !h.checkRateLimit(c) || !h.decodeRequest(c, &request) {
		return
	}
	fuel, _ := station.LookUpFuel(string(request.ProductName)) // The validator accepts only names in the table.
	submitted := report.Report{Reason: report.ReasonAlsoSells, ProductName: fuel.Name, Grade: &fuel.Grade, Note: request.Note}
	h.storeReport(c, request.LocalID, request.StationID, request.CreatedAt, submitted)
}

func (h *handlers) CreateConfirmation(c *gin.Context) {
	var request api.ConfirmationRequest
	if !h.checkRateLimit(c) || !h.decodeRequest(c, &request) {
		return
	}
	h.storeSubmission(c, submissionRequest{request.LocalID, request.StationID, request.CreatedAt, true,
		func(ctx context.Context, submission report.Submission) (bool, error) {
			return h.store.SaveConfirmation(ctx, report.Confirmation{Submission: submission, Grade: station.Grade(request.Grade)})
		}})
}

func (h *handlers) storeReport(c *gin.Context, localID, stationID, createdAt string, submitted report.Report) {
	h.storeSubmission(c, submissionRequest{localID, stationID, createdAt, submitted.IsEvidence(),
		func(ctx context.Context, submission report.Submission) (bool, error) {
			submitted.Submission = submission
			return h.store.SaveReport(ctx, submitted)
		}})
}

func (h *handlers) checkRateLimit(c *gin.Context) bool {
	if isFromUntrustedProxy(c) {
		h.proxyWarningLog.Do(func() {
			h.logger.Warn("a local proxy is not in TRUSTED_PROXIES, so all riders share one address's daily limits")
		})
	}
	allowed := h.limits.getClient(c.ClientIP()).requests.Allow()
	if !allowed {
		respondUnavailable(c, "too many requests from this address")
	}
	return allowed
}

func isFromUntrustedProxy(c *gin.Context) bool {
	forwardedFor := c.GetHeader("X-Forwarded-For")
	if forwardedFor == "" || forwardedFor == c.RemoteIP() || c.ClientIP() != c.RemoteIP() {
		return false
	}
	peer, err := netip.ParseAddr(c.RemoteIP())
	return err == nil && (peer.IsLoopback() || peer.IsPrivate())
}

// storeSubmission responds only after request.save has committed.
func (h *handlers) storeSubmission(c *gin.Context, request submissionRequest) {
	if !h.pendingWrites.TryAcquire(1) {
		respondUnavailable(c, "the server is overloaded")
		return
	}
	defer h.pendingWrites.Release(1)
	sender, now := h.limits.getClient(c.ClientIP()), time.Now()
	reserved, allowed := sender.reserveSubmission(request.stationID, request.isEvidence, now)
	if !allowed {
		respondLimitReached(c, h.limits.submissionInterval)
		return
	}
	ctx, cancel := context.WithTimeout(c.Request.Context(), saveTimeout)
	defer cancel()

	createdAt, _ := time.Parse(time.RFC3339, request.createdAt) // The validator has parsed it with this layout.
	submission := report.NewSubmission(request.localID, request.stationID, createdAt, now)
	submission.OverLimit = reserved.isOverLimit
	created, err := request.save(ctx, submission)
	// An insert that the client's disconnection interrupts may still commit, so it is charged.
	sender.settleSubmission(reserved, created || errors.Is(err, context.Canceled), time.Now())
	switch {
	case errors.Is(err, report.ErrUnknownStation):
		respondInvalid(c, "stationId", "is not a known station")
	case err != nil:
		h.writeErrorLog.Do(func() { h.logger.Error("save submission", "route", c.FullPath(), "error", err) })
		respondUnavailable(c, "the database is unavailable")
	case created:
		c.JSON(http.StatusCreated, api.Receipt{LocalID: request.localID})
	default:
		c.JSON(http.StatusOK, api.Receipt{LocalID: request.localID})
	}
}
