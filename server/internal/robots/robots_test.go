package robots_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sahifuel/server/internal/robots"
)

func TestGroupSelection(t *testing.T) {
	for name, test := range map[string]struct {
		content  string
		expected bool
	}{
		"empty file":                    {"", true},
		"any agent":                     {"User-agent: *\nDisallow: /", false},
		"other agent":                   {"User-agent: OtherBot\nDisallow: /", true},
		"own token in another case":     {"USER-AGENT: examplebot\nDISALLOW: /", false},
		"own token with a version":      {"User-agent: ExampleBot/1.0\nDisallow: /", false},
		"prefix of the token":           {"User-agent: Example\nDisallow: /", true},
		"longer token":                  {"User-agent: ExampleBot-News\nDisallow: /", true},
		"own group replaces any agent":  {"User-agent: *\nDisallow: /\nUser-agent: ExampleBot\nDisallow:", true},
		"own group without rules":       {"User-agent: *\nDisallow: /\nUser-agent: ExampleBot", true},
		"own groups are merged":         {"User-agent: ExampleBot\nDisallow: /page\nUser-agent: B\nAllow: /\nUser-agent: ExampleBot\nDisallow: /x", false},
		"several agents share a group":  {"User-agent: ExampleBot\n\nUser-agent: B\nDisallow: /", false},
		"other records end no group":    {"User-agent: ExampleBot\nSitemap: /s.xml\nUser-agent: B\nDisallow: /", false},
		"empty rule ends the agents":    {"User-agent: ExampleBot\nDisallow:\nUser-agent: B\nDisallow: /", true},
		"rule before any group":         {"Disallow: /\nUser-agent: *\nDisallow: /x", true},
		"BOM, CR, comments and garbage": {"\ufeffUser-agent : * # all\r<html>\rDisallow\t: /page # private\r", false},
	} {
		assert.Equal(t, test.expected, robots.Parse(test.content, "ExampleBot").Allows("/page"), name)
	}
}

func TestRuleMatching(t *testing.T) {
	for _, test := range []struct {
		rules, uri string
		expected   bool
	}{
		{"Disallow: *", "/page", false},
		{"Disallow: /Page", "/page", true},
		{"Disallow: /age", "/page", true},
		{"Disallow: /*?id=", "/price?id=1", false},
		{"Disallow: /*.php$", "/a.php", false},
		{"Disallow: /*.php$", "/a.php?id=1", true},
		{"Disallow: /a.php", "/aXphp", true},
		{"Disallow: /page\nAllow: /page", "/page", true},
		{"Allow: /page\nDisallow: /page", "/page", true},
		{"Allow: /page\nDisallow: /page/x", "/page/x", false},
		{"Disallow: /\nAllow: /page", "/page/x", true},
		{"Allow: /page\nDisallow: /*.htm", "/page.htm", false},
		{"Disallow: /ツ", "/%e3%83%84", false},
		{"Disallow: /%62%61%7A", "/baz", false},
		{"Disallow: /a%2Fb", "/a/b", true},
		{"Disallow: /a-%2A", "/a-*", false},
		{"Disallow: /a-%2A", "/a-b", true},
		{"Disallow: /a$b", "/a$b", false},
		{"Disallow: /", "/robots.txt", true},
	} {
		rules := robots.Parse("User-agent: *\n"+test.rules, "ExampleBot")

		assert.Equal(t, test.expected, rules.Allows(test.uri), "%q for %s", test.rules, test.uri)
	}
}

func TestCrawlDelay(t *testing.T) {
	for value, expected := range map[string]time.Duration{"2.5": 2500 * time.Millisecond, "1e30": 24 * time.Hour, "-1": 0, "soon": 0} {
		content := "User-agent: OtherBot\nCrawl-delay: 99\nDisallow: /\nUser-agent: *\nCrawl-delay: " + value

		assert.Equal(t, expected, robots.Parse(content, "ExampleBot").CrawlDelay, value)
	}
}
