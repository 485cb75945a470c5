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

// inputTimeLayout is the value of <input type="datetime-local">, which the page labels as Indian time.
const inputTimeLayout = "2006-01-02T15:04"

// bulkContent is the submissions received from the minute From through the minute To.
type bulkContent struct {
	From, To string
	// Error explains an invalid range. The remaining fields are then zero.
	Error string
	// Received ends no later than the time when the page was shown.
	Received      report.ReceiptRange
	Reports       []report.SubmissionCount
	Confirmations report.SubmissionCount
}

// CountReports sums Reports.
func (b bulkContent) CountReports() int {
	count := 0
	for _, group := range b.Reports {
		count += group.Count
	}
	return count
}

// DescribeRange returns the first and the last minute of Received.
func (b bulkContent) DescribeRange() string {
	return formatTime(b.Received.Start) + " to " + formatTime(b.Received.End.Add(-time.Millisecond))
}

// GetDigest describes the counts that the page shows.
func (b bulkContent) GetDigest() string {
	return formatDigest(b.Reports, b.Confirmations)
}

func (h *handlers) showBulk(c *gin.Context) error {
	now := time.Now().In(station.IndiaZone).Truncate(time.Millisecond)
	content := bulkContent{
		From: c.DefaultQuery("from", now.Add(-time.Hour).Format(inputTimeLayout)),
		To:   c.DefaultQuery("to", now.Format(inputTimeLayout)),
	}
	start, startErr := time.ParseInLocation(inputTimeLayout, content.From, station.IndiaZone)
	last, lastErr := time.ParseInLocation(inputTimeLayout, content.To, station.IndiaZone)
	switch {
	case startErr != nil || lastErr != nil || start.Unix() < 0:
		content.Error = "Enter a date and a time in both fields."
	case last.Before(start):
		content.Error = "The end is before the start."
	default:
		content.Received = report.ReceiptRange{Start: start, End: time.UnixMilli(min(last.Add(time.Minute).UnixMilli(), now.UnixMilli()+1))}
		var err error
		if content.Reports, content.Confirmations, err = h.store.CountSubmissions(c.Request.Context(), content.Received); err != nil {
			return err
		}
	}
	return h.renderPage(c, http.StatusOK, page{Name: "bulk", Title: "Clear by time", Content: content})
}

// resolveInBulk saves one correction for the whole range, so that one Undo reopens it.
func resolveInBulk(c *gin.Context, tx *storage.Store) (result actionResult, err error) {
	ctx := c.Request.Context()
	current := bulkContent{Received: report.ReceiptRange{Start: time.UnixMilli(parseID(c.PostForm("start"))), End: time.UnixMilli(parseID(c.PostForm("end")))}}
	if current.Reports, current.Confirmations, err = tx.CountSubmissions(ctx, current.Received); err != nil {
		return actionResult{}, err
	}
	if isStale(c, current.GetDigest()) {
		return actionResult{}, conflictError{"The submissions of that time changed after you loaded the page. Check the new counts, then decide again."}
	}

	target := c.PostForm("target")
	created := newCorrection(c, correction.KindDismissInBulk)
	if target == "confirmations" {
		created.Kind = correction.KindClearInBulk
	}
	created.Text = current.DescribeRange()
	if err := tx.SaveCorrection(ctx, &created); err != nil {
		return actionResult{}, err
	}
	if created.Kind == correction.KindClearInBulk {
		err = tx.ClearConfirmationsInBulk(ctx, &created, current.Received)
	} else {
		err = tx.DismissReportsInBulk(ctx, &created, current.Received, report.Reason(target))
	}
	if err != nil {
		return actionResult{}, err
	}
	if created.ReportCount == 0 {
		return actionResult{}, errInvalidForm
	}
	return buildActionResult(ctx, tx, &created)
}
