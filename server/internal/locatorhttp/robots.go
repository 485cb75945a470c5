package locatorhttp

import (
	"context"
	"fmt"
	"net/url"
	"sync"
	"time"

	"sahifuel/server/internal/robots"
)

// robotsLifetime is shorter than the time between runs, so every run reads robots.txt again.
const robotsLifetime = time.Hour

type robotsCache struct {
	mutex     sync.Mutex
	rules     robots.Rules
	expiresAt time.Time
}

// loadRobotsRules returns an error when robots.txt is unreachable, so that nothing
// is requested under unknown rules. An absent file allows every URL (RFC 9309, section 2.3.1).
func (c *Client) loadRobotsRules(ctx context.Context) (robots.Rules, error) {
	c.robots.mutex.Lock()
	defer c.robots.mutex.Unlock()
	if time.Now().Before(c.robots.expiresAt) {
		return c.robots.rules, nil
	}

	target := c.options.Origin.ResolveReference(&url.URL{Path: "/robots.txt"})
	response, err := c.followRedirects(ctx, target, nil, robots.Rules{})
	if err != nil {
		return robots.Rules{}, fmt.Errorf("GET %s: %w", target, err)
	}
	switch response.StatusCode / 100 {
	case 2:
		c.robots.rules = robots.Parse(string(response.Body), botName)
	case 4:
		c.robots.rules = robots.Rules{}
	default:
		return robots.Rules{}, fmt.Errorf("GET %s: %w", target, response.RequireOK())
	}
	c.robots.expiresAt = time.Now().Add(robotsLifetime)
	return c.robots.rules, nil
}
