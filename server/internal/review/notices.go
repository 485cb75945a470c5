package review

import (
	"context"
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"sahifuel/server/internal/storage"
)

// notice is a page that explains a failure. It needs neither a session nor the database.
type notice struct {
	Status int
	Icon   string
	Title  string
	Text   string
}

var (
	noticeSignedOut    = notice{http.StatusUnauthorized, "key-round", "You are signed out", "Open your sign-in link to continue."}
	noticeExpired      = notice{http.StatusUnauthorized, "clock", "Your sign-in link has expired", "Links work for a limited time. Everything you saved is kept."}
	noticeInvalidToken = notice{http.StatusUnauthorized, "shield-x", "This sign-in link is not valid",
		"It may have been cut short when it was copied, or the server’s signing key has changed."}
	noticeCrossOrigin = notice{http.StatusForbidden, "shield-x", "That request came from another site", "Nothing was changed. Use the buttons on the review page."}
	noticeInvalidForm = notice{http.StatusBadRequest, "triangle-alert", "That form could not be read", "Nothing was changed. Go back, reload the page and try again."}
	noticeNotFound    = notice{http.StatusNotFound, "search", "Nothing at this address", "Search for the station by its ID, name, city or PIN code."}
	noticeUnavailable = notice{http.StatusServiceUnavailable, "database", "The database did not answer",
		"It may be down, or busy with an import. Reload this page in a minute to try again."}
)

var errInvalidForm = errors.New("invalid form")

// NeedsSignIn reports whether a new link resolves the failure.
func (n notice) NeedsSignIn() bool {
	return n.Status == http.StatusUnauthorized
}

// handleErrors renders the notice for the error of handle, which must not have responded.
func (h *handlers) handleErrors(handle func(*gin.Context) error) gin.HandlerFunc {
	return func(c *gin.Context) {
		switch err := handle(c); {
		case errors.Is(err, storage.ErrNotFound):
			h.renderNotice(c, noticeNotFound)
		case errors.Is(err, errInvalidForm):
			h.renderNotice(c, noticeInvalidForm)
		case errors.Is(c.Request.Context().Err(), context.Canceled):
			// The client has disconnected.
		case err != nil:
			h.logger.Error("review request failed", "route", c.FullPath(), "error", err)
			h.renderNotice(c, noticeUnavailable)
		}
	}
}

func (h *handlers) renderNotice(c *gin.Context, shown notice) {
	c.Abort()
	h.renderTemplate(c, shown.Status, "notice.gohtml", shown)
}
