package locatorhttp_test

import (
	"context"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"net/url"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/locatorhttp"
)

// recordingThrottle records pauses without enforcing them.
type recordingThrottle struct {
	pauses []time.Duration
}

func (*recordingThrottle) WithHostLock(_ context.Context, _ string, action func() error) error {
	return action()
}

func (r *recordingThrottle) PauseHost(_ context.Context, _ string, duration time.Duration) error {
	r.pauses = append(r.pauses, duration)
	return nil
}

func (*recordingThrottle) GetHostPause(context.Context, string) (time.Duration, error) {
	return 0, nil
}

type testServer struct {
	options  locatorhttp.Options
	throttle *recordingThrottle

	mutex sync.Mutex
	paths []string
}

func startServer(t *testing.T, routes map[string]http.HandlerFunc) *testServer {
	s := &testServer{throttle: &recordingThrottle{}}
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		s.mutex.Lock()
		s.paths = append(s.paths, r.URL.Path)
		s.mutex.Unlock()
		if handler, found := routes[r.URL.Path]; found {
			handler(w, r)
			return
		}
		http.NotFound(w, r)
	}))
	t.Cleanup(server.Close)
	origin, err := url.Parse(server.URL)
	require.NoError(t, err)
	s.options = locatorhttp.Options{
		Origin:          *origin,
		ContactAddress:  "operator@example.com",
		RequestInterval: time.Millisecond,
		RequestTimeout:  time.Minute,
		Throttle:        s.throttle,
		Logger:          slog.New(slog.DiscardHandler),
	}
	return s
}

func (s *testServer) getPage(t *testing.T, reference string) (locatorhttp.Response, error) {
	return locatorhttp.NewClient(s.options).Get(t.Context(), reference, nil)
}

func (s *testServer) listPaths() []string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.paths
}

func respondWith(status int, body string) http.HandlerFunc {
	return func(w http.ResponseWriter, _ *http.Request) {
		w.WriteHeader(status)
		_, _ = io.WriteString(w, body)
	}
}

func redirectTo(location string) http.HandlerFunc {
	return http.RedirectHandler(location, http.StatusFound).ServeHTTP
}

func TestUserAgentNamesTheOperator(t *testing.T) {
	s := startServer(t, map[string]http.HandlerFunc{"/page": func(w http.ResponseWriter, r *http.Request) {
		_, _ = io.WriteString(w, r.UserAgent())
	}})

	response, err := s.getPage(t, "/page")

	require.NoError(t, err)
	assert.Equal(t, "SahiFuelBot/1.0 (+mailto:operator@example.com)", string(response.Body))
}

func TestRobotsIsReadOnceBeforeTheFirstRequest(t *testing.T) {
	s := startServer(t, nil)
	client := locatorhttp.NewClient(s.options)

	for _, path := range []string{"/a", "/b"} {
		_, err := client.Get(t.Context(), path, nil)
		require.NoError(t, err)
	}

	assert.Equal(t, []string{"/robots.txt", "/a", "/b"}, s.listPaths())
}

func TestDisallowedURLIsNotRequested(t *testing.T) {
	for name, robots := range map[string]string{
		"every agent":     "User-agent: *\nDisallow: /",
		"this agent":      "User-agent: *\nAllow: /\n\nUser-agent: sahifuelbot\nDisallow: /price",
		"any path":        "User-agent: *\nDisallow: *",
		"versioned token": "User-agent: SahiFuelBot/1.0\nDisallow: /",
		"query":           "User-agent: *\nDisallow: /*?id=",
	} {
		t.Run(name, func(t *testing.T) {
			s := startServer(t, map[string]http.HandlerFunc{"/robots.txt": respondWith(200, robots)})

			_, err := s.getPage(t, "/price?id=1")

			require.ErrorIs(t, err, locatorhttp.ErrBlocked)
			assert.Equal(t, []string{"/robots.txt"}, s.listPaths())
		})
	}
}

func TestUnavailableRobotsPreventsRequests(t *testing.T) {
	s := startServer(t, map[string]http.HandlerFunc{"/robots.txt": respondWith(500, "")})

	_, err := s.getPage(t, "/page")

	require.ErrorContains(t, err, "status 500")
	assert.NotContains(t, s.listPaths(), "/page")
}

func TestCrawlDelayPostponesTheRequest(t *testing.T) {
	s := startServer(t, map[string]http.HandlerFunc{"/robots.txt": respondWith(200, "User-agent: *\nCrawl-delay: 3600")})
	ctx, cancel := context.WithTimeout(t.Context(), 300*time.Millisecond)
	defer cancel()

	_, err := locatorhttp.NewClient(s.options).Get(ctx, "/page", nil)

	require.ErrorIs(t, err, context.DeadlineExceeded)
	assert.NotContains(t, s.listPaths(), "/page")
}

func TestRefusalIsNotRetried(t *testing.T) {
	for _, status := range []int{401, 403} {
		s := startServer(t, map[string]http.HandlerFunc{"/page": respondWith(status, "")})

		_, err := s.getPage(t, "/page")

		require.ErrorIs(t, err, locatorhttp.ErrBlocked)
		assert.Equal(t, []string{"/robots.txt", "/page"}, s.listPaths())
	}
}

func TestServerErrorBacksOffExponentially(t *testing.T) {
	s := startServer(t, map[string]http.HandlerFunc{"/page": respondWith(502, "")})

	_, err := s.getPage(t, "/page")

	require.ErrorContains(t, err, "status 502")
	assert.Equal(t, []time.Duration{4 * time.Millisecond, 16 * time.Millisecond, 64 * time.Millisecond, 256 * time.Millisecond}, s.throttle.pauses)
}

func TestRetryAfterSetsThePause(t *testing.T) {
	for retryAfter, expected := range map[string]time.Duration{
		"120":                           2 * time.Minute,
		"999999999":                     24 * time.Hour,
		"Fri, 01 Jan 2100 00:00:00 GMT": 24 * time.Hour,
		"Sat, 01 Jan 2000 00:00:00 GMT": 4 * time.Millisecond,
		"soon":                          4 * time.Millisecond,
	} {
		t.Run(retryAfter, func(t *testing.T) {
			var firstRequest sync.Once
			s := startServer(t, map[string]http.HandlerFunc{"/page": func(w http.ResponseWriter, _ *http.Request) {
				firstRequest.Do(func() {
					w.Header().Set("Retry-After", retryAfter)
					w.WriteHeader(http.StatusTooManyRequests)
				})
			}})

			response, err := s.getPage(t, "/page")

			require.NoError(t, err)
			assert.Equal(t, 200, response.StatusCode)
			assert.Equal(t, []time.Duration{expected}, s.throttle.pauses)
		})
	}
}

func TestRedirectOnTheOriginIsFollowed(t *testing.T) {
	s := startServer(t, map[string]http.HandlerFunc{"/old": redirectTo("/new"), "/new": respondWith(200, "content")})

	response, err := s.getPage(t, "/old")

	require.NoError(t, err)
	assert.Equal(t, "content", string(response.Body))
	assert.True(t, response.Redirected)
}

func TestURLOnAnotherOriginIsNotRequested(t *testing.T) {
	other := startServer(t, nil)

	_, err := startServer(t, nil).getPage(t, other.options.Origin.String()+"/page")

	require.ErrorIs(t, err, locatorhttp.ErrForeignOrigin)
	assert.Empty(t, other.listPaths())
}

func TestRedirectToAnotherOriginIsNotFollowed(t *testing.T) {
	other := startServer(t, nil)
	s := startServer(t, map[string]http.HandlerFunc{"/old": redirectTo(other.options.Origin.String() + "/page")})

	_, err := s.getPage(t, "/old")

	require.ErrorIs(t, err, locatorhttp.ErrRedirectRefused)
	assert.Empty(t, other.listPaths())
}

func TestRedirectToDisallowedURLIsRefusedWithoutBlocking(t *testing.T) {
	s := startServer(t, map[string]http.HandlerFunc{
		"/robots.txt": respondWith(200, "User-agent: *\nDisallow: /error.html"),
		"/old":        redirectTo("/error.html"),
	})

	_, err := s.getPage(t, "/old")

	require.ErrorIs(t, err, locatorhttp.ErrRedirectRefused)
	assert.NotErrorIs(t, err, locatorhttp.ErrBlocked)
}

func TestRedirectLoopEnds(t *testing.T) {
	s := startServer(t, map[string]http.HandlerFunc{"/loop": redirectTo("/loop")})

	_, err := s.getPage(t, "/loop")

	require.ErrorContains(t, err, "more than 5 redirects")
}

func TestOversizedBodyIsRefused(t *testing.T) {
	s := startServer(t, map[string]http.HandlerFunc{"/page": respondWith(200, strings.Repeat("x", 8<<20+1))})

	_, err := s.getPage(t, "/page")

	require.ErrorIs(t, err, locatorhttp.ErrBodyTooLarge)
}

func TestStalledBodyTimesOut(t *testing.T) {
	s := startServer(t, map[string]http.HandlerFunc{"/page": func(w http.ResponseWriter, r *http.Request) {
		_ = http.NewResponseController(w).Flush()
		<-r.Context().Done()
	}})
	s.options.RequestTimeout = 100 * time.Millisecond

	_, err := s.getPage(t, "/page")

	require.ErrorIs(t, err, context.DeadlineExceeded)
}
