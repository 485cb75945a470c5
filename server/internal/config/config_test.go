package config

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestListIsCommaSeparated(t *testing.T) {
	t.Setenv("TRUSTED_PROXIES", "127.0.0.1,10.0.0.0/8")

	settings, err := Load[HTTP]()

	require.NoError(t, err)
	require.Equal(t, []string{"127.0.0.1", "10.0.0.0/8"}, settings.TrustedProxies)
}

func TestInvalidSettingIsNamedWithItsRequirement(t *testing.T) {
	for assignment, expected := range map[string]string{
		"CORS_ORIGINS=*":                    "CORS_ORIGINS[0] must be an http:// or https:// URL",
		"CORS_ORIGINS=https://example.com/": "CORS_ORIGINS[0] must be an origin without a path, such as https://example.com",
		"CORS_ORIGINS=HTTPS://example.com":  "CORS_ORIGINS[0] must be in lower case",
		"TRUSTED_PROXIES=proxy":             "TRUSTED_PROXIES[0] must be an IP address or a CIDR range",
		"RATE_LIMIT_BURST=0":                "RATE_LIMIT_BURST must be greater than 0",
		"FEED_POLL_INTERVAL=3":              `FEED_POLL_INTERVAL: unable to parse duration: time: missing unit in duration "3"`,
		"REVIEW_SIGNING_KEY=secret":         "REVIEW_PUBLIC_URL must be set together with REVIEW_SIGNING_KEY",
	} {
		t.Run(assignment, func(t *testing.T) {
			name, value, _ := strings.Cut(assignment, "=")
			t.Setenv(name, value)

			_, err := Load[struct {
				HTTP   HTTP
				Feed   Feed
				Review Review
			}]()

			require.EqualError(t, err, expected)
		})
	}
}

func TestDatabaseNeedsDSN(t *testing.T) {
	t.Setenv("MYSQL_DSN", "")

	_, err := Load[Database]()

	require.ErrorContains(t, err, "MYSQL_DSN")
}
