// Package robots applies a robots.txt file as RFC 9309 defines, and reads its Crawl-delay.
package robots

import (
	"cmp"
	"fmt"
	"net/url"
	"regexp"
	"strconv"
	"strings"
	"time"
)

const (
	anyAgent      = "*"
	maxCrawlDelay = 24 * time.Hour
)

var (
	// A product token ends before a version or a comment, as in "ExampleBot/1.0".
	productTokenPattern = regexp.MustCompile(`^(\*$|[A-Za-z_-]+)`)
	escapePattern       = regexp.MustCompile(`%[0-9A-Fa-f]{2}`)
	unreservedPattern   = regexp.MustCompile(`^[A-Za-z0-9._~-]$`)
	literalWildcards    = strings.NewReplacer("*", "%2A", "$", "%24")
)

type rule struct {
	allows  bool
	pattern *regexp.Regexp
	// length is that of the rule's path, in octets.
	length int
}

// Rules holds the rules for one crawler. Its zero value allows every URL.
type Rules struct {
	rules []rule
	// CrawlDelay is zero when the file sets none.
	CrawlDelay time.Duration
}

// Parse merges the groups for productToken or, when there is none, the groups for every
// crawler. It ignores the lines that it cannot read, as section 2.3.1.5 requires.
func Parse(content, productToken string) Rules {
	rulesByAgent := map[string]*Rules{}
	group := map[string]*Rules{}
	groupHasRule := false
	isLineBreak := func(r rune) bool { return r == '\n' || r == '\r' }
	productToken = strings.ToLower(productToken)

	for line := range strings.FieldsFuncSeq(strings.TrimPrefix(content, "\ufeff"), isLineBreak) {
		switch key, value := splitLine(line); key {
		case "user-agent":
			if groupHasRule {
				group, groupHasRule = map[string]*Rules{}, false
			}
			if agent := strings.ToLower(productTokenPattern.FindString(value)); agent == productToken || agent == anyAgent {
				if rulesByAgent[agent] == nil {
					rulesByAgent[agent] = &Rules{}
				}
				group[agent] = rulesByAgent[agent]
			}
		case "allow", "disallow":
			groupHasRule = true
			for _, rules := range group {
				rules.addRule(key == "allow", value)
			}
		case "crawl-delay":
			for _, rules := range group {
				rules.raiseCrawlDelay(value)
			}
		}
	}
	return *cmp.Or(rulesByAgent[productToken], rulesByAgent[anyAgent], &Rules{})
}

// Allows reports whether a URL's path and query may be requested. The longest matching
// rule decides, and Allow wins a tie.
func (r Rules) Allows(requestURI string) bool {
	if requestURI == "/robots.txt" {
		return true
	}
	target := literalWildcards.Replace(normalizeEscapes(requestURI))
	best := rule{allows: true}
	for _, candidate := range r.rules {
		isStronger := candidate.length > best.length || candidate.length == best.length && candidate.allows
		if isStronger && candidate.pattern.MatchString(target) {
			best = candidate
		}
	}
	return best.allows
}

func splitLine(line string) (key, value string) {
	line, _, _ = strings.Cut(line, "#")
	key, value, _ = strings.Cut(line, ":")
	return strings.ToLower(strings.TrimSpace(key)), strings.TrimSpace(value)
}

func (r *Rules) addRule(allows bool, path string) {
	if path == "" {
		return
	}
	path = normalizeEscapes(path)
	prefix, isAnchored := strings.CutSuffix(path, "$")
	expression := "^" + strings.ReplaceAll(regexp.QuoteMeta(strings.ReplaceAll(prefix, "$", "%24")), `\*`, ".*")
	if isAnchored {
		expression += "$"
	}
	// Only a path of megabytes fails to compile, and that matches no URL.
	if pattern, err := regexp.Compile(expression); err == nil {
		r.rules = append(r.rules, rule{allows, pattern, len(path)})
	}
}

func (r *Rules) raiseCrawlDelay(value string) {
	if seconds, err := strconv.ParseFloat(value, 64); err == nil && seconds > 0 {
		r.CrawlDelay = max(r.CrawlDelay, time.Duration(min(seconds, maxCrawlDelay.Seconds())*float64(time.Second)))
	}
}

// normalizeEscapes gives equal paths one spelling: unreserved characters
// are decoded, and every octet outside printable ASCII is percent-encoded.
func normalizeEscapes(path string) string {
	path = escapePattern.ReplaceAllStringFunc(path, func(escape string) string {
		if decoded, _ := url.PathUnescape(escape); unreservedPattern.MatchString(decoded) {
			return decoded
		}
		return strings.ToUpper(escape)
	})
	var encoded strings.Builder
	for _, octet := range []byte(path) {
		if octet <= ' ' || octet > '~' {
			fmt.Fprintf(&encoded, "%%%02X", octet)
		} else {
			encoded.WriteByte(octet)
		}
	}
	return encoded.String()
}
