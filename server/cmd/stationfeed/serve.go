package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/spf13/cobra"
	"golang.org/x/sync/errgroup"

	"sahifuel/server/internal/config"
	"sahifuel/server/internal/feed"
	"sahifuel/server/internal/httpapi"
	"sahifuel/server/internal/metrics"
	"sahifuel/server/internal/privacy"
	"sahifuel/server/internal/review"
)

type serveSettings struct {
	HTTP    config.HTTP
	Feed    config.Feed
	Review  config.Review
	Privacy config.Privacy
}

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the HTTP API at LISTEN_ADDRESS from the database at MYSQL_DSN",
		Long: "Serve the HTTP API at LISTEN_ADDRESS (default 127.0.0.1:8080) from the database at MYSQL_DSN.\n" +
			"REVIEW_SIGNING_KEY and REVIEW_PUBLIC_URL turn on the review page. docs/api.md lists the other settings.",
		Args: cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return serveAPI(command)
		},
	}
}

func serveAPI(command *cobra.Command) error {
	ctx, logger := command.Context(), newLogger(command)
	settings, store, err := loadSettingsAndStore[serveSettings](command)
	if err != nil {
		return err
	}
	defer store.Close()

	gin.SetMode(gin.ReleaseMode)
	publisher := feed.NewPublisher(store, settings.Feed, logger, time.Now)
	servers, ctx := errgroup.WithContext(ctx)
	var middleware []gin.HandlerFunc
	if settings.HTTP.MetricsAddress != "" {
		registry := metrics.New(publisher, getVersion())
		middleware = append(middleware, registry.RecordRequest)
		servers.Go(func() error {
			return listenAndServe(ctx, "METRICS_ADDRESS", settings.HTTP.MetricsAddress, registry.NewHandler(), logger.With("serves", "metrics"))
		})
	}
	router, err := httpapi.NewRouter(ctx, settings.HTTP, store, publisher, logger, middleware...)
	if err != nil {
		return err
	}
	if err := review.RegisterRoutes(router, settings.Review, store, logger); err != nil {
		return err
	}
	if err := privacy.RegisterRoutes(router, settings.Privacy, logger); err != nil {
		return err
	}
	servers.Go(func() error {
		return listenAndServe(ctx, "LISTEN_ADDRESS", settings.HTTP.ListenAddress, router, logger)
	})
	go publisher.Run(ctx)
	go privacy.RunNoteErasure(ctx, store, logger)
	return servers.Wait()
}

// listenAndServe names variableName, the setting that holds address, in the error of a failed listen.
func listenAndServe(ctx context.Context, variableName, address string, handler http.Handler, logger *slog.Logger) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("%s: %w", variableName, err)
	}
	logger.Info("listening", "address", listener.Addr().String())
	return httpapi.Serve(ctx, listener, handler, logger)
}
