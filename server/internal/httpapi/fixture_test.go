package httpapi_test

import (
	"context"
	"database/sql"
	"io"
	"log/slog"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/config"
	"sahifuel/server/internal/feed"
	"sahifuel/server/internal/httpapi"
	"sahifuel/server/internal/ingest"
	"sahifuel/server/internal/source"
	"sahifuel/server/internal/source/sourcetest"
	"sahifuel/server/internal/storage"
	"sahifuel/server/internal/storage/storagetest"
)

const allowedOrigin = "http://localhost:8081"

type testServer struct {
	t         *testing.T
	address   string
	store     *storage.Store
	database  *sql.DB
	publisher *feed.Publisher
	shutDown  context.CancelFunc
}

type response struct {
	status int
	header http.Header
	body   string
}

func TestMain(m *testing.M) {
	gin.SetMode(gin.TestMode)
	m.Run()
}

func startEmptyServer(t *testing.T, changes ...func(*config.HTTP)) *testServer {
	t.Parallel()
	settings := config.HTTP{
		RateLimitPerMinute: 1, RateLimitBurst: 1000, DailySubmissionLimit: 500, DailyEvidenceStationLimit: 20,
		MaxPendingWrites: 100, MaxUpdateConnections: 10,
	}
	for _, change := range changes {
		change(&settings)
	}
	dsn := storagetest.CreateDatabase(t)
	database, err := sql.Open("mysql", dsn)
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)

	ctx, shutDown := context.WithCancel(t.Context())
	logger := slog.New(slog.DiscardHandler)
	store := storagetest.OpenDSN(t, dsn)
	publisher := feed.NewPublisher(store, config.Feed{PollInterval: 20 * time.Millisecond, ConfirmationInterval: 20 * time.Millisecond}, logger, time.Now)
	router, err := httpapi.NewRouter(ctx, settings, store, publisher, logger)
	require.NoError(t, err)
	go publisher.Run(ctx)
	served := make(chan error)
	go func() { served <- httpapi.Serve(ctx, listener, router, logger) }()
	t.Cleanup(func() {
		assert.NoError(t, <-served)
		assert.NoError(t, database.Close())
	})
	return &testServer{t, listener.Addr().String(), store, database, publisher, shutDown}
}

// startServer serves the XP100 station iocl-1 and the E20 station iocl-2.
func startServer(t *testing.T, changes ...func(*config.HTTP)) *testServer {
	s := startEmptyServer(t, changes...)
	s.importOutlets(sourcetest.NewOutlet(1, 0, "XP100"), sourcetest.NewOutlet(2, 0, "Petrol"))
	s.waitUntil(func() bool {
		return s.publisher.GetStations() != nil && s.publisher.GetE20() != nil && s.publisher.GetPlaces() != nil
	})
	return s
}

func allowOrigin(settings *config.HTTP) { settings.CORSOrigins = []string{allowedOrigin} }

func (s *testServer) importOutlets(outlets ...source.Outlet) {
	_, err := ingest.Apply(s.t.Context(), s.store, ingest.Run{Outlets: outlets}, time.Now())
	require.NoError(s.t, err)
}

func (s *testServer) waitUntil(condition func() bool) {
	require.Eventually(s.t, condition, time.Minute, 5*time.Millisecond)
}

// send takes headers as alternating names and values.
func (s *testServer) send(method, path, body string, headers ...string) response {
	request, err := http.NewRequest(method, "http://"+s.address+path, strings.NewReader(body))
	require.NoError(s.t, err)
	for i := 0; i < len(headers); i += 2 {
		request.Header.Set(headers[i], headers[i+1])
	}
	client := http.Client{Transport: &http.Transport{DisableCompression: true, DisableKeepAlives: true}}
	received, err := client.Do(request)
	require.NoError(s.t, err)
	defer received.Body.Close()
	receivedBody, err := io.ReadAll(received.Body)
	require.NoError(s.t, err)
	return response{received.StatusCode, received.Header, string(receivedBody)}
}

func (s *testServer) get(path string, headers ...string) response {
	return s.send(http.MethodGet, path, "", headers...)
}

func (s *testServer) queryText(query string) string {
	var value string
	require.NoError(s.t, s.database.QueryRow(query).Scan(&value))
	return value
}

func requireRetryable(t *testing.T, received response) {
	require.Equal(t, http.StatusServiceUnavailable, received.status)
	require.Equal(t, "30", received.header.Get("Retry-After"))
}
