package main

import (
	"fmt"
	"net"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/spf13/cobra"

	"sahifuel/server/internal/config"
	"sahifuel/server/internal/feed"
	"sahifuel/server/internal/httpapi"
	"sahifuel/server/internal/review"
)

type serveSettings struct {
	HTTP   config.HTTP
	Feed   config.Feed
	Review config.Review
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
	router, err := httpapi.NewRouter(ctx, settings.HTTP, store, publisher, logger)
	if err != nil {
		return err
	}
	if err := review.RegisterRoutes(router, settings.Review, store, logger); err != nil {
		return err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.HTTP.ListenAddress)
	if err != nil {
		return fmt.Errorf("LISTEN_ADDRESS: %w", err)
	}
	logger.Info("listening", "address", listener.Addr().String())
	go publisher.Run(ctx)
	return httpapi.Serve(ctx, listener, router, logger)
}
