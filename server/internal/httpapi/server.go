package httpapi

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"runtime/debug"
	"time"
)

const (
	readHeaderTimeout = 15 * time.Second
	readTimeout       = 30 * time.Second
	// writeTimeout lets the E20 payload arrive over a 2G connection.
	writeTimeout    = 15 * time.Minute
	idleTimeout     = 2 * time.Minute
	maxHeaderBytes  = 16 << 10
	shutdownTimeout = 10 * time.Second
)

// Serve handles requests until ctx ends, then lets running requests finish for up to shutdownTimeout.
func Serve(ctx context.Context, listener net.Listener, handler http.Handler, logger *slog.Logger) error {
	server := &http.Server{
		Handler:           recoverPanics(routeHeadAsGet(handler), logger),
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelError),
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
	}
	failed := make(chan error, 1)
	go func() { failed <- server.Serve(listener) }()
	select {
	case err := <-failed:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}

	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	err := server.Shutdown(shutdownCtx)
	if errors.Is(err, context.DeadlineExceeded) {
		// Only slow downloads outlast the timeout, and the app repeats those.
		return server.Close()
	}
	return err
}

// routeHeadAsGet answers HEAD on every GET route. net/http keeps the original request, and so drops the body.
func routeHeadAsGet(handler http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if request.Method == http.MethodHead {
			request = request.Clone(request.Context())
			request.Method = http.MethodGet
		}
		handler.ServeHTTP(writer, request)
	})
}

// recoverPanics replaces the recovery of net/http, which logs the client's address,
// and that of Gin, which logs the request's headers.
func recoverPanics(handler http.Handler, logger *slog.Logger) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		defer func() {
			if value := recover(); value != nil {
				logger.Error("handler panicked", "panic", value, "stack", string(debug.Stack()))
				respondInternal(writer)
			}
		}()
		handler.ServeHTTP(writer, request)
	})
}
