// Package httpapi implements the routes of openapi.yaml. It neither stores nor
// logs client addresses or user agents.
package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"github.com/go-playground/validator/v10"
	"golang.org/x/sync/semaphore"
	"golang.org/x/time/rate"

	"sahifuel/server/internal/api"
	"sahifuel/server/internal/config"
	"sahifuel/server/internal/feed"
	"sahifuel/server/internal/storage"
)

type handlers struct {
	store     *storage.Store
	publisher *feed.Publisher
	logger    *slog.Logger
	validate  *validator.Validate
	// shutdown closes the WebSockets, which http.Server.Shutdown does not track.
	shutdown       <-chan struct{}
	allowedOrigins []string

	limits            *clientLimits
	pendingWrites     *semaphore.Weighted
	updateConnections *semaphore.Weighted
	// writeErrorLog keeps a database outage under load from flooding the log.
	writeErrorLog   rate.Sometimes
	proxyWarningLog rate.Sometimes
}

// NewRouter returns the API's router. Its WebSockets close when ctx ends.
func NewRouter(ctx context.Context, settings config.HTTP, store *storage.Store, publisher *feed.Publisher, logger *slog.Logger, middleware ...gin.HandlerFunc) (*gin.Engine, error) {
	validate, err := newValidator()
	if err != nil {
		return nil, err
	}
	h := &handlers{
		store:             store,
		publisher:         publisher,
		logger:            logger,
		validate:          validate,
		shutdown:          ctx.Done(),
		limits:            newClientLimits(settings),
		pendingWrites:     semaphore.NewWeighted(int64(settings.MaxPendingWrites)),
		updateConnections: semaphore.NewWeighted(int64(settings.MaxUpdateConnections)),
		writeErrorLog:     rate.Sometimes{Interval: time.Second},
		proxyWarningLog:   rate.Sometimes{Interval: time.Hour},
		allowedOrigins:    settings.CORSOrigins,
	}

	router := gin.New()
	router.Use(middleware...)
	if err := router.SetTrustedProxies(settings.TrustedProxies); err != nil {
		return nil, fmt.Errorf("TRUSTED_PROXIES: %w", err)
	}
	if len(settings.CORSOrigins) > 0 {
		router.Use(cors.New(cors.Config{
			AllowOrigins:  settings.CORSOrigins,
			AllowMethods:  []string{http.MethodGet, http.MethodPost},
			AllowHeaders:  []string{"Content-Type", "If-None-Match"},
			ExposeHeaders: []string{"ETag", "Retry-After"},
			MaxAge:        time.Hour,
		}))
	}
	router.NoRoute(func(c *gin.Context) {
		c.JSON(http.StatusNotFound, api.Error{Code: api.ErrorCodeNotFound, Message: "no such route"})
	})
	api.RegisterHandlersWithOptions(router, h, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { respondInvalid(c, "", err.Error()) },
	})
	return router, nil
}
