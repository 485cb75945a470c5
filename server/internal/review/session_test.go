package review_test

import (
	"crypto/sha256"
	"encoding/base64"
	"log/slog"
	"net/http"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/config"
	"sahifuel/server/internal/review"
)

func TestRoutesDoNotExistWithoutALongEnoughKey(t *testing.T) {
	for _, key := range []string{"", signingKey[1:]} {
		router := gin.New()

		require.NoError(t, review.RegisterRoutes(router, config.Review{SigningKey: key}, nil, slog.New(slog.DiscardHandler)))

		assert.Empty(t, router.Routes())
	}
}

func TestSignInLinkIsExchangedForACookie(t *testing.T) {
	f := newFixture(t)
	link := review.FormatSignInLink("https://example.com/", f.token)
	f.token = ""

	received := f.getPage(link)

	assert.Equal(t, "/review", received.Header().Get("Location"))
	assert.Regexp(t, `^review_session=[\w.-]+; Path=/review; Expires=.+; HttpOnly; Secure; SameSite=Lax$`, received.Header().Get("Set-Cookie"))
}

func TestRefusedTokenGetsAnExplanationAndIsNotLogged(t *testing.T) {
	f := newFixture(t)
	for token, expected := range map[string]string{
		issueToken(t, signingKey, time.Now().Add(-2*time.Hour)): "Your sign-in link has expired",
		issueToken(t, signingKey+"x", time.Now()):               "This sign-in link is not valid",
		"truncated": "This sign-in link is not valid",
	} {
		f.token = token
		for _, target := range []string{review.FormatSignInLink("", token), "/review"} {
			received := f.getPage(target)

			assert.Equal(t, http.StatusUnauthorized, received.Code)
			assert.Equal(t, []string{expected}, received.listTexts("h1"))
			assert.Empty(t, received.Header().Get("Set-Cookie"))
		}
	}
	assert.Empty(t, f.log.String())
}

func TestEveryRouteWithDataNeedsASession(t *testing.T) {
	f := newFixture(t)
	f.token = ""
	for _, route := range f.router.Routes() {
		if route.Path != "/review/assets/:name" && route.Path != "/review/sign-out" {
			assert.Equal(t, http.StatusUnauthorized, f.sendRequest(route.Method, route.Path, "").Code, route.Path)
		}
	}
}

func TestCrossSiteFormIsRefused(t *testing.T) {
	f := newFixture(t)
	for name, value := range map[string]string{"Sec-Fetch-Site": "same-site", "Origin": "https://other.example"} {
		assert.Equal(t, http.StatusForbidden, f.sendRequest(http.MethodPost, stationPath, "kind=close_station", name, value).Code)
	}
	assert.Len(t, f.buildFeed().Stations, 1)
}

func TestFormReturnsOnlyToAReviewPage(t *testing.T) {
	f := newFixture(t)
	for _, target := range []string{"https://other.example/", "//other.example", "/review/../stations", "/reviews"} {
		action, values := f.fillForm(f.getPage(stationPath), "Save price", "150")
		values.Set("return", target)

		received := f.sendRequest(http.MethodPost, action, values.Encode())

		assert.Regexp(t, `^/review\?changed=\d$`, received.Header().Get("Location"), target)
	}
}

func TestPagesAllowOnlyTheScriptThatTheyHold(t *testing.T) {
	shown := newFixture(t).getPage("/review")

	digest := sha256.Sum256([]byte(shown.document.Find("script").Text()))
	assert.Equal(t, "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; form-action 'self'; frame-ancestors 'none'; base-uri 'none'; "+
		"script-src 'sha256-"+base64.StdEncoding.EncodeToString(digest[:])+"'", shown.Header().Get("Content-Security-Policy"))
}
