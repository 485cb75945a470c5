package config_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/config"
)

func loadCollection(t *testing.T, interval, ioclURL string) config.Collection {
	t.Setenv("LOCATOR_CONTACT_ADDRESS", "operator@example.com")
	t.Setenv("LOCATOR_REQUEST_INTERVAL", interval)
	t.Setenv("LOCATOR_IOCL_URL", ioclURL)
	settings, err := config.Load[config.Collection]()
	require.NoError(t, err)
	return settings
}

func TestContactAddressMustBeAnEmailAddress(t *testing.T) {
	for _, address := range []string{"", "operator"} {
		t.Setenv("LOCATOR_CONTACT_ADDRESS", address)

		_, err := config.Load[config.Collection]()

		require.ErrorContains(t, err, "LOCATOR_CONTACT_ADDRESS")
	}
}

func TestRequestIntervalDefaultsToOneSecond(t *testing.T) {
	assert.Equal(t, time.Second, loadCollection(t, "", "https://locator.example").RequestInterval)
}

func TestShortRequestIntervalIsOnlyForLoopback(t *testing.T) {
	_, remoteErr := loadCollection(t, "999ms", "https://locator.example").GetOrigin("iocl")
	_, loopbackErr := loadCollection(t, "0s", "http://127.0.0.1:8000").GetOrigin("iocl")

	require.EqualError(t, remoteErr, "LOCATOR_REQUEST_INTERVAL is 999ms: the minimum for locator.example is 1s")
	require.NoError(t, loopbackErr)
}

func TestLocatorURLNeedsAScheme(t *testing.T) {
	_, err := loadCollection(t, "1s", "locator.example").GetOrigin("iocl")

	require.EqualError(t, err, `locator URL of iocl is "locator.example": expected https://host`)
}

func TestHalfConfiguredIntegrationIsRefused(t *testing.T) {
	t.Setenv("MAIL_TO", "maintainer@example.com")
	t.Setenv("S3_BUCKET", "feed")

	_, mailErr := config.Load[config.Mail]()
	_, storageErr := config.Load[config.ObjectStorage]()

	require.ErrorContains(t, mailErr, "SMTP_HOST")
	require.ErrorContains(t, storageErr, "S3_ACCESS_KEY_ID")
}
