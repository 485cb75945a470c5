// Package access issues and verifies the tokens that identify maintainers.
package access

import (
	"errors"
	"fmt"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"github.com/golang-jwt/jwt/v5"
)

const (
	// minKeyBytes is the size of the HMAC's hash, which RFC 7518 requires.
	minKeyBytes   = 32
	maxNameLength = 60
	maxLifetime   = 30 * 24 * time.Hour
	// audience also versions the claims.
	audience = "sahifuel-review-1"
)

// ErrExpired matches the error for a correctly signed token that has expired.
var ErrExpired = jwt.ErrTokenExpired

// Session is the content of a valid token.
type Session struct {
	Maintainer string
	ExpiresAt  time.Time
}

// Signer issues and verifies tokens with one key.
type Signer struct {
	key []byte
}

// NewSigner returns an error when key is too short.
func NewSigner(key string) (*Signer, error) {
	if len(key) < minKeyBytes {
		return nil, fmt.Errorf("REVIEW_SIGNING_KEY has %d bytes, expected at least %d: generate one with `openssl rand -hex 32`", len(key), minKeyBytes)
	}
	return &Signer{key: []byte(key)}, nil
}

// IssueToken returns a token for maintainer that expires lifetime after now.
func (s *Signer) IssueToken(maintainer string, lifetime time.Duration, now time.Time) (string, error) {
	maintainer = strings.TrimSpace(maintainer)
	if length := utf8.RuneCountInString(maintainer); length == 0 || length > maxNameLength || strings.ContainsFunc(maintainer, unicode.IsControl) {
		return "", fmt.Errorf("maintainer name is %q: expected 1 to %d printable characters", maintainer, maxNameLength)
	}
	if lifetime <= 0 || lifetime > maxLifetime {
		return "", fmt.Errorf("token lifetime is %s: expected more than 0s and at most %s", lifetime, maxLifetime)
	}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		Subject:   maintainer,
		Audience:  jwt.ClaimStrings{audience},
		ExpiresAt: jwt.NewNumericDate(now.Add(lifetime)),
	}).SignedString(s.key)
}

// VerifyToken returns the session of a token that IssueToken made with this key and that has not expired.
func (s *Signer) VerifyToken(token string) (Session, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.key, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithAudience(audience), jwt.WithExpirationRequired())
	if err != nil {
		return Session{}, fmt.Errorf("verify token: %w", err)
	}
	if claims.Subject == "" {
		return Session{}, errors.New("verify token: no subject")
	}
	return Session{Maintainer: claims.Subject, ExpiresAt: claims.ExpiresAt.Time}, nil
}
