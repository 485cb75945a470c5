package review

import (
	"crypto/sha256"
	"errors"
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"

	"sahifuel/server/internal/correction"
	"sahifuel/server/internal/storage"
)

// action applies a form inside storage.UpdateStations. Any error rolls it back.
type action func(c *gin.Context, tx *storage.Store) (actionResult, error)

// actionResult tells the next page what an action did.
type actionResult struct {
	ChangesFeed bool
	// CorrectionID names the correction that was saved or undone. Other actions set Message.
	CorrectionID int64
	Message      string
}

// conflictError explains to the maintainer why an action no longer applies.
type conflictError struct {
	message string
}

func (e conflictError) Error() string { return e.message }

// handleAction applies a form once. Its repeat, as from a double click, gets the first one's result.
// The form must hold the template "action-fields", whose nonce tells a repeat from a new decision.
func (h *handlers) handleAction(apply action) gin.HandlerFunc {
	return h.handleErrors(func(c *gin.Context) error {
		if err := c.Request.ParseForm(); err != nil || c.PostForm("nonce") == "" {
			return errInvalidForm
		}
		ctx, requestKey := c.Request.Context(), formatDigest(c.Request.URL.Path, c.Request.PostForm.Encode())
		var record correction.ReviewAction
		err := h.store.UpdateStations(ctx, func(tx *storage.Store) (changed bool, err error) {
			if record, err = tx.FindReviewAction(ctx, 0, requestKey); err != nil || record.ID != 0 {
				return false, err
			}
			result, err := apply(c, tx)
			if err != nil {
				return false, err
			}
			record = correction.ReviewAction{RequestKey: requestKey, CorrectionID: result.CorrectionID, Message: result.Message}
			return result.ChangesFeed, tx.SaveReviewAction(ctx, &record)
		})
		if rejected, ok := errors.AsType[*rejection](err); ok {
			return h.renderStation(c, rejected.getStatus(), rejected)
		}
		if conflict, ok := errors.AsType[conflictError](err); ok {
			returnURL := getReturnLocation(c)
			h.renderNotice(c, notice{Status: http.StatusConflict, Icon: "triangle-alert", Title: "Nothing was saved", Text: conflict.message, ReturnURL: returnURL.String()})
			return nil
		}
		if err == nil {
			redirectAfterAction(c, record.ID)
		}
		return err
	})
}

// formatDigest returns a hash of values, which must hold no pointer. A form carries the digest of
// what its page showed in the field "seen", for isStale.
func formatDigest(values ...any) string {
	return fmt.Sprintf("%x", sha256.Sum256(fmt.Appendf(nil, "%#v", values)))
}

// isStale reports whether the form's page showed another state than the one with currentDigest.
func isStale(c *gin.Context, currentDigest string) bool {
	return c.PostForm("seen") != currentDigest
}
