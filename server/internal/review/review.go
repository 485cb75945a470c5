// Package review serves the pages on which maintainers act on reports and correct stations.
package review

import (
	"context"
	"embed"
	"html/template"
	"log/slog"
	"net/http"
	"strings"
	"sync/atomic"
	"time"

	"github.com/gin-gonic/gin"

	"sahifuel/server/internal/access"
	"sahifuel/server/internal/assets"
	"sahifuel/server/internal/config"
	"sahifuel/server/internal/storage"
)

const (
	basePath     = "/review"
	maxFormBytes = 8 << 10
	pageTimeout  = 10 * time.Second
	// formTimeout lets a correction wait for a running import.
	formTimeout = time.Minute
)

//go:embed templates
var files embed.FS

type handlers struct {
	store       *storage.Store
	signer      *access.Signer
	logger      *slog.Logger
	templates   *template.Template
	crossOrigin *http.CrossOriginProtection
	usesHTTPS   bool

	duplicateCount atomic.Pointer[countAtRevision]
}

// RegisterRoutes adds the routes under /review, unless the signing key is missing or too short.
func RegisterRoutes(router gin.IRouter, settings config.Review, store *storage.Store, logger *slog.Logger) error {
	signer, err := access.NewSigner(settings.SigningKey)
	if err != nil {
		logger.Warn("review page is off", "cause", err)
		return nil
	}
	templates, err := template.New("").Funcs(templateFunctions).ParseFS(files, "templates/*.gohtml")
	if err != nil {
		return err
	}
	h := &handlers{
		store:       store,
		signer:      signer,
		logger:      logger,
		templates:   templates,
		crossOrigin: http.NewCrossOriginProtection(),
		usesHTTPS:   strings.HasPrefix(strings.ToLower(settings.PublicURL), "https:"),
	}

	router.Use(h.handleUnknownPath)
	public := router.Group(basePath, h.protectRequest)
	public.GET("/assets/:name", h.serveAsset)
	public.GET(signInPath, h.signIn)
	public.POST("/sign-out", h.signOut)

	private := public.Group("", h.requireSession)
	for _, q := range h.listQueues() {
		private.GET(strings.TrimPrefix(q.GetURL(), basePath), h.handleErrors(q.show))
	}
	private.GET("/checks", h.handleErrors(h.showChecks))
	private.GET("/bulk", h.handleErrors(h.showBulk))
	private.GET("/history", h.handleErrors(h.showHistory))
	private.GET("/sources", h.handleErrors(h.showSources))
	private.GET("/stations", h.handleErrors(h.showSearch))
	private.GET("/stations/:id", h.handleErrors(h.showStation))
	private.POST("/stations/:id", h.handleAction(createCorrection))
	private.POST("/held/:id", h.handleAction(decideHeldChange))
	private.POST("/bulk", h.handleAction(resolveInBulk))
	private.POST("/corrections/:id/undo", h.handleAction(undoCorrection))
	return nil
}

func setSecurityHeaders(c *gin.Context) {
	c.Header("Content-Security-Policy", contentSecurityPolicy)
	c.Header("X-Content-Type-Options", "nosniff")
	c.Header("Cache-Control", "no-store")
	// With no-referrer, browsers send "Origin: null", which the cross-origin check refuses over plain HTTP.
	c.Header("Referrer-Policy", "same-origin")
}

func (h *handlers) protectRequest(c *gin.Context) {
	setSecurityHeaders(c)
	if err := h.crossOrigin.Check(c.Request); err != nil {
		h.renderNotice(c, noticeCrossOrigin)
		return
	}
	if c.Request.ContentLength > maxFormBytes {
		c.Header("Connection", "close")
		h.renderNotice(c, noticeInvalidForm)
		return
	}
	timeout := pageTimeout
	if c.Request.Method == http.MethodPost {
		timeout = formTimeout
	}
	ctx, cancel := context.WithTimeout(c.Request.Context(), timeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxFormBytes)
	c.Next()
}

func (h *handlers) serveAsset(c *gin.Context) {
	if !assets.ServeFile(c.Writer, c.Request, c.Param("name")) {
		h.renderNotice(c, noticeNotFound)
	}
}
