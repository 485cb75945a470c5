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

func TestShortRequestIntervalIsRefusedForARemoteLocator(t *testing.T) {
	_, err := loadCollection(t, "999ms", "https://locator.example").GetOrigin("iocl")

	require.EqualError(t, err, "LOCATOR_REQUEST_INTERVAL is 999ms: the minimum for locator.example is 1s")
}

func TestShortRequestIntervalIsAllowedOnLoopback(t *testing.T) {
	_, err := loadCollection(t, "0s", "http://127.0.0.1:8000").GetOrigin("iocl")

	require.NoError(t, err)
}

func TestLocatorURLNeedsAScheme(t *testing.T) {
	_, err := loadCollection(t, "1s", "locator.example").GetOrigin("iocl")

	require.EqualError(t, err, `locator URL of iocl is "locator.example": expected https://host`)
}

func TestRecipientsWithoutAnSMTPHostAreRefused(t *testing.T) {
	t.Setenv("MAIL_TO", "maintainer@example.com")

	_, err := config.Load[config.Mail]()

	require.ErrorContains(t, err, "SMTP_HOST")
}

func TestBucketWithoutCredentialsIsRefused(t *testing.T) {
	t.Setenv("S3_BUCKET", "feed")

	_, err := config.Load[config.ObjectStorage]()

	require.ErrorContains(t, err, "S3_ACCESS_KEY_ID")
}

func TestSMTPUsernameWithoutTLSIsRefused(t *testing.T) {
	t.Setenv("SMTP_TLS", "none")
	t.Setenv("SMTP_USERNAME", "feed")
	t.Setenv("SMTP_PASSWORD", "secret")

	_, err := config.Load[config.Mail]()

	require.EqualError(t, err, "SMTP_USERNAME must be unset while SMTP_TLS is none")
}
