package locatorhttp

import (
	"context"
	"fmt"
	"net/url"
	"sync"
	"time"

	"github.com/temoto/robotstxt"
)

// robotsLifetime is shorter than the time between runs, so every run reads robots.txt again.
const robotsLifetime = time.Hour

type robotsCache struct {
	mutex     sync.Mutex
	rules     *robotstxt.Group
	expiresAt time.Time
}

// loadRobotsRules returns an error when robots.txt is unreachable or malformed, so that nothing
// is requested under unknown rules. An absent file allows every URL (RFC 9309, section 2.3.1).
func (c *Client) loadRobotsRules(ctx context.Context) (*robotstxt.Group, error) {
	c.robots.mutex.Lock()
	defer c.robots.mutex.Unlock()
	if time.Now().Before(c.robots.expiresAt) {
		return c.robots.rules, nil
	}

	target := c.options.Origin.ResolveReference(&url.URL{Path: "/robots.txt"})
	response, err := c.followRedirects(ctx, target, nil, &robotstxt.Group{})
	if err != nil {
		return nil, fmt.Errorf("GET %s: %w", target, err)
	}
	robots, err := robotstxt.FromStatusAndBytes(response.StatusCode, response.Body)
	if err != nil {
		return nil, fmt.Errorf("parse %s: %w", target, err)
	}
	c.robots.rules = robots.FindGroup(botName)
	c.robots.expiresAt = time.Now().Add(robotsLifetime)
	return c.robots.rules, nil
}
