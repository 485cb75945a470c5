package config

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestListIsCommaSeparated(t *testing.T) {
	t.Setenv("TRUSTED_PROXIES", "127.0.0.1,10.0.0.0/8")

	settings, err := Load[HTTP]()

	require.NoError(t, err)
	require.Equal(t, []string{"127.0.0.1", "10.0.0.0/8"}, settings.TrustedProxies)
}

func TestInvalidSettingIsNamed(t *testing.T) {
	for name, value := range map[string]string{"CORS_ORIGINS": "*", "TRUSTED_PROXIES": "proxy", "RATE_LIMIT_BURST": "0"} {
		t.Run(name, func(t *testing.T) {
			t.Setenv(name, value)

			_, err := Load[HTTP]()

			require.ErrorContains(t, err, name)
		})
	}
}

func TestDatabaseNeedsDSN(t *testing.T) {
	t.Setenv("MYSQL_DSN", "")

	_, err := Load[Database]()

	require.ErrorContains(t, err, "MYSQL_DSN")
}
