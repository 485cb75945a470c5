package httpapi

import (
	"hash/maphash"
	"maps"
	"net/netip"
	"sync"
	"time"

	"golang.org/x/time/rate"

	"sahifuel/server/internal/config"
)

const (
	clientCount = 1 << 16
	// One IPv6 subscriber controls a whole /64.
	ipv6PrefixBits = 64
	quotaPeriod    = 24 * time.Hour
)

// clientLimits hashes addresses into a fixed number of clients, so its memory is bounded and holds no address.
type clientLimits struct {
	seed    maphash.Seed
	clients []client
	// submissionInterval is the time in which an exhausted client may store one more submission.
	submissionInterval time.Duration
}

// client holds the limits of one address. It is safe for concurrent use.
type client struct {
	requests        *rate.Limiter
	maxStationCount int

	mutex       sync.Mutex
	submissions *rate.Limiter
	// pendingCount counts the reservations that are not yet settled.
	pendingCount int
	// evidence is keyed by the IDs of the stations with publishable evidence in the last quotaPeriod.
	evidence map[string]stationEvidence
}

type stationEvidence struct {
	submissionCount int
	latestAt        time.Time
}

// reservation is a client's permission to store one submission.
type reservation struct {
	// isOverLimit marks evidence that must be stored unpublished.
	isOverLimit bool
	// countedStationID is empty unless the submission counts as publishable evidence.
	countedStationID string
}

func newClientLimits(settings config.HTTP) *clientLimits {
	// Half is available at once and half accrues, so that no 24 hours exceed the limit, and
	// the phones behind a carrier's exhausted address wait for minutes instead of a day.
	dailyHalf := settings.DailySubmissionLimit / 2
	limits := &clientLimits{seed: maphash.MakeSeed(), clients: make([]client, clientCount), submissionInterval: quotaPeriod / time.Duration(dailyHalf)}
	for i := range limits.clients {
		limits.clients[i] = client{
			requests:        rate.NewLimiter(rate.Limit(settings.RateLimitPerMinute)/60, settings.RateLimitBurst),
			submissions:     rate.NewLimiter(rate.Every(limits.submissionInterval), dailyHalf),
			maxStationCount: settings.DailyEvidenceStationLimit,
		}
	}
	return limits
}

func (l *clientLimits) getClient(clientIP string) *client {
	key := clientIP
	if address, err := netip.ParseAddr(clientIP); err == nil && address.Unmap().Is6() {
		key = netip.PrefixFrom(address, ipv6PrefixBits).Masked().String()
	}
	return &l.clients[maphash.String(l.seed, key)%clientCount]
}

// reserveSubmission returns false past the daily limit. Otherwise the caller must call settleSubmission.
func (c *client) reserveSubmission(stationID string, isEvidence bool, now time.Time) (reservation, bool) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.submissions.TokensAt(now) < float64(c.pendingCount+1) {
		return reservation{}, false
	}
	c.pendingCount++
	if !isEvidence {
		return reservation{}, true
	}

	maps.DeleteFunc(c.evidence, func(_ string, e stationEvidence) bool { return now.Sub(e.latestAt) >= quotaPeriod })
	previous, isCounted := c.evidence[stationID]
	if !isCounted && len(c.evidence) >= c.maxStationCount {
		return reservation{isOverLimit: true}, true
	}
	if c.evidence == nil {
		c.evidence = map[string]stationEvidence{}
	}
	c.evidence[stationID] = stationEvidence{previous.submissionCount + 1, now}
	return reservation{countedStationID: stationID}, true
}

// settleSubmission charges only for a new row, so that a repeat or a failure uses no quota.
func (c *client) settleSubmission(reserved reservation, created bool, now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.pendingCount--
	if created {
		c.submissions.ReserveN(now, 1)
	} else if counted := c.evidence[reserved.countedStationID]; counted.submissionCount > 1 {
		c.evidence[reserved.countedStationID] = stationEvidence{counted.submissionCount - 1, counted.latestAt}
	} else {
		delete(c.evidence, reserved.countedStationID)
	}
}
