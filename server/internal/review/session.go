package review

import (
	"errors"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"sahifuel/server/internal/access"
)

const (
	signInPath     = "/sign-in"
	tokenParameter = "token"
	cookieName     = "review_session"
	maintainerKey  = "maintainer"
)

// FormatSignInLink returns the URL that exchanges token for a session.
func FormatSignInLink(publicURL, token string) string {
	return strings.TrimSuffix(publicURL, "/") + basePath + signInPath + "?" + url.Values{tokenParameter: {token}}.Encode()
}

// signIn redirects, so that the token leaves the address bar.
func (h *handlers) signIn(c *gin.Context) {
	token := c.Query(tokenParameter)
	if session, ok := h.verifyToken(c, token); ok {
		h.setSessionCookie(c, token, session.ExpiresAt)
		c.Redirect(http.StatusSeeOther, basePath)
	}
}

func (h *handlers) signOut(c *gin.Context) {
	h.setSessionCookie(c, "", time.Unix(0, 0))
	c.Redirect(http.StatusSeeOther, basePath)
}

func (h *handlers) requireSession(c *gin.Context) {
	token, err := c.Cookie(cookieName)
	if err != nil {
		h.renderNotice(c, noticeSignedOut)
		return
	}
	if session, ok := h.verifyToken(c, token); ok {
		c.Set(maintainerKey, session.Maintainer)
	}
}

// verifyToken responds and aborts when it refuses token.
func (h *handlers) verifyToken(c *gin.Context, token string) (access.Session, bool) {
	session, err := h.signer.VerifyToken(token)
	if errors.Is(err, access.ErrExpired) {
		h.renderNotice(c, noticeExpired)
	} else if err != nil {
		h.renderNotice(c, noticeInvalidToken)
	}
	return session, err == nil
}

func (h *handlers) setSessionCookie(c *gin.Context, token string, expiresAt time.Time) {
	http.SetCookie(c.Writer, &http.Cookie{ //nolint:gosec // Secure follows the scheme of REVIEW_PUBLIC_URL.
		Name:     cookieName,
		Value:    token,
		Path:     basePath,
		Expires:  expiresAt,
		HttpOnly: true,
		Secure:   h.usesHTTPS,
		// A Strict cookie is not sent after the redirect when the link was opened from another site.
		SameSite: http.SameSiteLaxMode,
	})
}
