// Package locatorhttp is the HTTP client of the collectors. It identifies its operator, obeys
// robots.txt, limits its request rate, backs off on overload and never leaves its origin.
package locatorhttp

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"net/url"
	"time"

	"sahifuel/server/internal/robots"
)

const (
	botName          = "SahiFuelBot"
	maxRedirectCount = 5
	maxBodyBytes     = 8 << 20
)

var (
	// ErrBlocked reports that the host refuses this client, through 401, 403 or robots.txt.
	ErrBlocked = errors.New("access refused")
	// ErrForeignOrigin reports a URL whose scheme, host or port differs from the client's origin.
	ErrForeignOrigin = errors.New("URL is outside the origin")
	// ErrRedirectRefused reports a redirect loop, or a redirect to a URL that may not be requested.
	ErrRedirectRefused = errors.New("redirect refused")
	// ErrBodyTooLarge reports a response body over the size limit.
	ErrBodyTooLarge = fmt.Errorf("response body exceeds %d bytes", maxBodyBytes)
)

// Options configures a Client.
type Options struct {
	// Origin is the only scheme, host and port that the client contacts.
	Origin url.URL
	// ContactAddress is the operator's e-mail address, sent in User-Agent.
	ContactAddress string
	// RequestInterval is the minimum time between one response and the next request.
	RequestInterval time.Duration
	// RequestTimeout limits one request, including the transfer of its body.
	RequestTimeout time.Duration
	Throttle       Throttle
	Logger         *slog.Logger
}

// Response is a completely read HTTP response.
type Response struct {
	StatusCode int
	Body       []byte
	// Redirected is true when the response came from another URL than the requested one.
	Redirected bool

	header http.Header
}

// RequireOK returns an error unless the status is 200.
func (r Response) RequireOK() error {
	if r.StatusCode != http.StatusOK {
		return fmt.Errorf("unexpected HTTP status %d", r.StatusCode)
	}
	return nil
}

// Client sends GET requests to one origin. It is safe for concurrent use.
type Client struct {
	options    Options
	httpClient *http.Client
	robots     robotsCache
}

// NewClient returns a client for options.Origin.
func NewClient(options Options) *Client {
	return &Client{
		options: options,
		httpClient: &http.Client{
			Timeout: options.RequestTimeout,
			// followRedirects applies the origin check, robots.txt and the rate limit to every hop.
			CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
		},
	}
}

// Get requests reference, a path or an absolute URL on the client's origin. A 401, 403, 429 or
// 5xx status is an error; the caller interprets any other.
func (c *Client) Get(ctx context.Context, reference string, header http.Header) (Response, error) {
	target, err := c.options.Origin.Parse(reference)
	if err != nil {
		return Response{}, err
	}
	rules, err := c.loadRobotsRules(ctx)
	if err != nil {
		return Response{}, err
	}
	response, err := c.followRedirects(ctx, target, header, rules)
	if err != nil {
		return Response{}, fmt.Errorf("GET %s: %w", target, err)
	}
	return response, nil
}

func (c *Client) followRedirects(ctx context.Context, target *url.URL, header http.Header, rules robots.Rules) (Response, error) {
	if err := c.checkTarget(target, rules); err != nil {
		return Response{}, err
	}
	for redirectCount := range maxRedirectCount + 1 {
		response, err := c.sendWithRetries(ctx, target, header, max(c.options.RequestInterval, rules.CrawlDelay))
		if err != nil {
			return Response{}, err
		}
		location := response.header.Get("Location")
		if response.StatusCode/100 != 3 || location == "" {
			response.Redirected = redirectCount > 0
			return response, nil
		}
		if target, err = target.Parse(location); err != nil || c.checkTarget(target, rules) != nil {
			return Response{}, fmt.Errorf("%w: Location %q", ErrRedirectRefused, location)
		}
	}
	return Response{}, fmt.Errorf("%w: more than %d redirects", ErrRedirectRefused, maxRedirectCount)
}

func (c *Client) checkTarget(target *url.URL, rules robots.Rules) error {
	origin := c.options.Origin
	if target.Scheme != origin.Scheme || target.Host != origin.Host || target.User != nil {
		return ErrForeignOrigin
	}
	if !rules.Allows(target.RequestURI()) {
		return fmt.Errorf("%w by robots.txt", ErrBlocked)
	}
	return nil
}

func (c *Client) sendRequest(ctx context.Context, target *url.URL, header http.Header) (Response, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, target.String(), nil)
	if err != nil {
		return Response{}, err
	}
	if header != nil {
		request.Header = header.Clone()
	}
	request.Header.Set("User-Agent", fmt.Sprintf("%s/1.0 (+mailto:%s)", botName, c.options.ContactAddress))

	response, err := c.httpClient.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer func() { _ = response.Body.Close() }()

	if response.StatusCode == http.StatusUnauthorized || response.StatusCode == http.StatusForbidden {
		return Response{}, fmt.Errorf("%w with HTTP status %d", ErrBlocked, response.StatusCode)
	}
	body, err := ReadLimitedBody(response.Body)
	if err != nil {
		return Response{}, err
	}
	return Response{StatusCode: response.StatusCode, Body: body, header: response.Header}, nil
}

// ReadLimitedBody reads body to its end, or returns ErrBodyTooLarge at the response size limit.
func ReadLimitedBody(body io.Reader) ([]byte, error) {
	content, err := io.ReadAll(io.LimitReader(body, maxBodyBytes+1))
	if err != nil {
		return nil, err
	}
	if len(content) > maxBodyBytes {
		return nil, ErrBodyTooLarge
	}
	return content, nil
}
