package access_test

import (
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/access"
)

var key = strings.Repeat("k", 32)

func newSigner(t *testing.T) *access.Signer {
	signer, err := access.NewSigner(key)
	require.NoError(t, err)
	return signer
}

func TestTokenNamesItsMaintainerAndExpiry(t *testing.T) {
	now := time.Now().Truncate(time.Second)
	token, err := newSigner(t).IssueToken(" Maintainer ", time.Hour, now)
	require.NoError(t, err)

	session, err := newSigner(t).VerifyToken(token)

	require.NoError(t, err)
	require.Equal(t, access.Session{Maintainer: "Maintainer", ExpiresAt: now.Add(time.Hour)}, session)
}

func TestExpiredTokenIsRefused(t *testing.T) {
	token, err := newSigner(t).IssueToken("Maintainer", time.Hour, time.Now().Add(-2*time.Hour))
	require.NoError(t, err)

	_, err = newSigner(t).VerifyToken(token)

	require.ErrorIs(t, err, access.ErrExpired)
}

func TestTokenThatTheSignerDidNotIssueIsRefused(t *testing.T) {
	for name, test := range map[string]struct {
		method       jwt.SigningMethod
		key          any
		omittedClaim string
	}{
		"unsigned":        {jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, ""},
		"other key":       {jwt.SigningMethodHS256, []byte(key + "x"), ""},
		"other algorithm": {jwt.SigningMethodHS512, []byte(key), ""},
		"no expiry":       {jwt.SigningMethodHS256, []byte(key), "exp"},
		"no audience":     {jwt.SigningMethodHS256, []byte(key), "aud"},
		"no subject":      {jwt.SigningMethodHS256, []byte(key), "sub"},
	} {
		claims := jwt.MapClaims{"sub": "Maintainer", "aud": "sahifuel-review-1", "exp": time.Now().Add(time.Hour).Unix()}
		delete(claims, test.omittedClaim)
		token, err := jwt.NewWithClaims(test.method, claims).SignedString(test.key)
		require.NoError(t, err)

		_, err = newSigner(t).VerifyToken(token)

		require.Error(t, err, name)
	}
}

func TestShortKeyIsRefused(t *testing.T) {
	_, err := access.NewSigner(key[1:])

	require.ErrorContains(t, err, "REVIEW_SIGNING_KEY has 31 bytes, expected at least 32")
}

func TestInvalidNameOrLifetimeIsRefused(t *testing.T) {
	for name, lifetime := range map[string]time.Duration{
		" ": time.Hour, "a\nb": time.Hour, strings.Repeat("n", 61): time.Hour, "Zero": 0, "Long": 721 * time.Hour,
	} {
		_, err := newSigner(t).IssueToken(name, lifetime, time.Now())

		require.Error(t, err, name)
	}
}
