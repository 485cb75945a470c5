package httpapi_test

import (
	"compress/gzip"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/andybalholm/brotli"
	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/api"
)

var payloadPaths = []string{"/stations", "/stations/e20", "/places"}

func TestEmptyDatabaseAnswers503(t *testing.T) {
	s := startEmptyServer(t)
	s.waitUntil(s.publisher.IsDatabaseUp)

	for _, path := range append(payloadPaths, "/stations/e20/meta", "/healthz", "/updates") {
		requireRetryable(t, s.get(path))
	}
}

func TestEveryEncodingHoldsSameContent(t *testing.T) {
	s := startServer(t)

	for _, path := range payloadPaths {
		gzipReader, err := gzip.NewReader(strings.NewReader(s.get(path, "Accept-Encoding", "gzip").body))
		require.NoError(t, err)
		brotliReader := brotli.NewReader(strings.NewReader(s.get(path, "Accept-Encoding", "br").body))
		for _, reader := range []io.Reader{gzipReader, brotliReader} {
			decoded, err := io.ReadAll(reader)
			require.NoError(t, err)
			require.Equal(t, s.get(path).body, string(decoded))
		}
	}
}

func TestSmallestAcceptedEncodingIsChosen(t *testing.T) {
	s := startServer(t)

	for accepted, expected := range map[string]string{
		"gzip, deflate, br": "br", "br;q=0.5": "br", "br;q=0, gzip": "gzip", "GZIP": "gzip", "zstd": "", "": "",
	} {
		header := s.get("/stations", "Accept-Encoding", accepted).header
		require.Equal(t, expected, header.Get("Content-Encoding"), accepted)
		require.Equal(t, "Accept-Encoding", header.Get("Vary"))
	}
}

func TestCurrentETagAnswers304(t *testing.T) {
	s := startServer(t)

	for _, path := range payloadPaths {
		etag := s.get(path).header.Get("ETag")
		require.Equal(t, http.StatusNotModified, s.get(path, "If-None-Match", `"old", `+etag).status)
	}
}

func TestOutdatedETagAnswers200(t *testing.T) {
	s := startServer(t)

	for _, path := range payloadPaths {
		require.Equal(t, http.StatusOK, s.get(path, "If-None-Match", `W/"old"`).status)
	}
}

func TestETagIsTheWeakVersion(t *testing.T) {
	s := startServer(t)

	for _, path := range payloadPaths {
		require.Regexp(t, `^W/"[0-9a-f]{16}"$`, s.get(path).header.Get("ETag"))
	}
}

func TestE20MetaStatesDownloadSize(t *testing.T) {
	s := startServer(t)
	compressed := s.get("/stations/e20", "Accept-Encoding", "br")

	require.JSONEq(t, fmt.Sprintf(`{"formatVersion": 1, "version": %s, "generatedAt": "2026-01-01T06:30:00Z",
		"stationCount": 1, "downloadBytes": %d, "uncompressedBytes": %d}`,
		strings.TrimPrefix(compressed.header.Get("ETag"), "W/"), len(compressed.body), len(s.get("/stations/e20").body),
	), s.get("/stations/e20/meta").body)
}

func TestFeedIsServedWhileDatabaseIsDown(t *testing.T) {
	s := startServer(t)

	require.NoError(t, s.store.Close())

	s.waitUntil(func() bool { return !s.publisher.IsDatabaseUp() })
	require.Contains(t, s.get("/stations").body, `"id":"iocl-1"`)
}

func TestHealthFollowsTheDatabase(t *testing.T) {
	s := startServer(t)
	require.Contains(t, s.get("/healthz").body, `"database":"up"`)

	require.NoError(t, s.store.Close())

	s.waitUntil(func() bool { return strings.Contains(s.get("/healthz").body, `"database":"down"`) })
}

func TestCORSIsOffByDefault(t *testing.T) {
	received := startServer(t).get("/stations", "Origin", allowedOrigin)

	require.Empty(t, received.header.Get("Access-Control-Allow-Origin"))
}

func TestConfiguredOriginCanRevalidate(t *testing.T) {
	s := startServer(t, allowOrigin)

	preflight := s.send(http.MethodOptions, "/stations", "", "Origin", allowedOrigin, "Access-Control-Request-Method", "GET")
	received := s.get("/stations", "Origin", allowedOrigin)

	require.Contains(t, preflight.header.Get("Access-Control-Allow-Headers"), "If-None-Match")
	require.Equal(t, allowedOrigin, received.header.Get("Access-Control-Allow-Origin"))
	require.Contains(t, received.header.Get("Access-Control-Expose-Headers"), "Etag")
}

func TestUnknownRouteAnswersJSON404(t *testing.T) {
	received := startEmptyServer(t).get("/missing")

	require.Equal(t, http.StatusNotFound, received.status)
	require.JSONEq(t, `{"code": "not_found", "message": "no such route"}`, received.body)
}

func TestHeadGivesTheHeadersOfGet(t *testing.T) {
	s := startServer(t)

	for _, path := range append(payloadPaths, "/stations/e20/meta", "/healthz") {
		head, get := s.send(http.MethodHead, path, ""), s.get(path)

		require.Equal(t, http.StatusOK, head.status, path)
		require.Empty(t, head.body, path)
		for _, name := range []string{"ETag", "Content-Type", "Content-Length"} {
			require.Equal(t, get.header.Get(name), head.header.Get(name), path)
		}
	}
}

func TestHealthGivesTheAgeOfEachBrand(t *testing.T) {
	var health api.Health

	require.NoError(t, json.Unmarshal([]byte(startServer(t).get("/healthz").body), &health))

	require.Len(t, health.Brands, 1)
	require.Equal(t, "2026-01-01T06:30:00Z", health.Brands["iocl"].CapturedAt)
	require.InDelta(t, time.Since(time.Date(2026, 1, 1, 6, 30, 0, 0, time.UTC)).Seconds(), health.Brands["iocl"].AgeSeconds, 3600)
}
