package locatorhttp

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strconv"
	"time"
)

const (
	maxAttemptCount = 4
	// backoffFactor gives pauses of 4, 16, 64 and 256 request intervals.
	backoffFactor = 4
	maxRetryAfter = 24 * time.Hour
)

// Throttle coordinates every process that contacts a host.
type Throttle interface {
	// WithHostLock runs action while no other caller holds the lock of host.
	WithHostLock(ctx context.Context, host string, action func() error) error
	// PauseHost suspends requests to host for duration.
	PauseHost(ctx context.Context, host string, duration time.Duration) error
	// GetHostPause returns the remaining duration of the pause of host, or zero.
	GetHostPause(ctx context.Context, host string) (time.Duration, error)
}

var errTransient = errors.New("host unavailable")

// sendWithRetries repeats a request after a transport error, 429 or 5xx. The backoff is stored
// in the throttle, so it delays every worker and not only this one.
func (c *Client) sendWithRetries(ctx context.Context, target *url.URL, header http.Header, interval time.Duration) (Response, error) {
	backoff := c.options.RequestInterval
	for attempt := 1; ; attempt++ {
		backoff *= backoffFactor
		var response Response
		err := c.withRequestSlot(ctx, interval, func() (err error) {
			response, err = c.sendRequest(ctx, target, header)
			if ctx.Err() != nil || errors.Is(err, ErrBlocked) || errors.Is(err, ErrBodyTooLarge) {
				return err
			}
			if err != nil {
				return c.pauseHost(ctx, backoff, err)
			}
			if response.StatusCode == http.StatusTooManyRequests || response.StatusCode >= http.StatusInternalServerError {
				retryAfter := parseRetryAfter(response.header.Get("Retry-After"), time.Now())
				return c.pauseHost(ctx, max(backoff, retryAfter), response.RequireOK())
			}
			return nil
		})
		if !errors.Is(err, errTransient) || attempt == maxAttemptCount {
			return response, err
		}
	}
}

// withRequestSlot runs action under the host lock. The interval elapses under the lock too, which
// spaces the requests of all processes without a shared clock, even after one is killed.
func (c *Client) withRequestSlot(ctx context.Context, interval time.Duration, action func() error) error {
	throttle, host := c.options.Throttle, c.options.Origin.Host
	for {
		var pause time.Duration
		err := throttle.WithHostLock(ctx, host, func() (err error) {
			if pause, err = throttle.GetHostPause(ctx, host); err != nil || pause > 0 {
				return err
			}
			if err := waitFor(ctx, interval); err != nil {
				return err
			}
			return action()
		})
		if err != nil || pause <= 0 {
			return err
		}
		c.options.Logger.InfoContext(ctx, "waiting for paused host", "host", host, "duration", pause)
		if err := waitFor(ctx, pause); err != nil {
			return err
		}
	}
}

// pauseHost stores the pause and returns cause as a transient error.
func (c *Client) pauseHost(ctx context.Context, duration time.Duration, cause error) error {
	if err := c.options.Throttle.PauseHost(ctx, c.options.Origin.Host, duration); err != nil {
		return err
	}
	return fmt.Errorf("%w: %w", errTransient, cause)
}

// parseRetryAfter accepts seconds or an HTTP date, and returns zero for any other value.
func parseRetryAfter(value string, now time.Time) time.Duration {
	if seconds, err := strconv.ParseUint(value, 10, 32); err == nil {
		return min(time.Duration(seconds)*time.Second, maxRetryAfter)
	}
	if date, err := http.ParseTime(value); err == nil {
		return min(date.Sub(now), maxRetryAfter)
	}
	return 0
}

func waitFor(ctx context.Context, duration time.Duration) error {
	select {
	case <-ctx.Done():
		return ctx.Err()
	case <-time.After(duration):
		return nil
	}
}
