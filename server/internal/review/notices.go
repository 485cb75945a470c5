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
	// ReturnURL is the page to go back to, if that is known.
	ReturnURL string
}

var (
	noticeSignedOut = notice{Status: http.StatusUnauthorized, Icon: "key-round", Title: "You are signed out",
		Text: "Open your sign-in link to continue."}
	noticeExpired = notice{Status: http.StatusUnauthorized, Icon: "clock", Title: "Your sign-in link has expired",
		Text: "Links work for a limited time. Everything you saved is kept."}
	noticeInvalidToken = notice{Status: http.StatusUnauthorized, Icon: "shield-x", Title: "This sign-in link is not valid",
		Text: "It may have been cut short when it was copied, or the server’s signing key has changed."}
	noticeCrossOrigin = notice{Status: http.StatusForbidden, Icon: "shield-x", Title: "That request came from another site",
		Text: "Nothing was changed. Use the buttons on the review page."}
	noticeInvalidForm = notice{Status: http.StatusBadRequest, Icon: "triangle-alert", Title: "That form could not be read",
		Text: "Nothing was changed. Go back, reload the page and try again."}
	noticeNotFound = notice{Status: http.StatusNotFound, Icon: "search", Title: "Nothing at this address",
		Text: "The link may be mistyped, or cut short when it was copied."}
	noticeUnavailable = notice{Status: http.StatusServiceUnavailable, Icon: "database", Title: "The database did not answer",
		Text: "It may be down, or busy with an import. Reload this page in a minute to try again."}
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

// handleUnknownPath is middleware, because the router's NoRoute handler belongs to the API.
func (h *handlers) handleUnknownPath(c *gin.Context) {
	if c.FullPath() == "" && isReviewPath(c.Request.URL.Path) {
		setSecurityHeaders(c)
		h.renderNotice(c, noticeNotFound)
	}
}
