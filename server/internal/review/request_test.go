package review_test

import (
	"context"
	"errors"
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/assert"
)

// disconnectedWriter fails as a closed TCP connection does.
type disconnectedWriter struct {
	*httptest.ResponseRecorder
}

func (disconnectedWriter) Write([]byte) (int, error) {
	return 0, errors.New("write tcp 127.0.0.1:8080->192.0.2.1:50000: write: broken pipe")
}

func TestAddressOfDisconnectedClientIsNotLogged(t *testing.T) {
	f := newFixture(t)

	f.router.ServeHTTP(disconnectedWriter{httptest.NewRecorder()}, httptest.NewRequest(http.MethodGet, "/review", nil))

	assert.Empty(t, f.log.String())
}

func TestCancelledRequestIsNotLogged(t *testing.T) {
	f := newFixture(t)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()
	request := httptest.NewRequestWithContext(ctx, http.MethodGet, "/review", nil)
	request.Header.Set("Cookie", "review_session="+f.token)

	f.router.ServeHTTP(httptest.NewRecorder(), request)

	assert.Empty(t, f.log.String())
}

func TestOversizedFormIsRefusedByItsDeclaredLength(t *testing.T) {
	request := httptest.NewRequest(http.MethodPost, "/review/sign-out", iotest.ErrReader(errors.New("body was read")))
	request.ContentLength = 8193
	recorder := httptest.NewRecorder()

	newFixture(t).router.ServeHTTP(recorder, request)

	assert.Equal(t, http.StatusBadRequest, recorder.Code)
}

func TestMalformedURLIsNoServerError(t *testing.T) {
	f := newFixture(t)
	for target, expected := range map[string]int{
		"/review/assets/%ff":                            http.StatusNotFound,
		"/review/assets/.":                              http.StatusNotFound,
		"/review/assets/..":                             http.StatusNotFound,
		"/review/stations/%ff%00":                       http.StatusNotFound,
		"/review/stations?q=%ed%a0%80%00":               http.StatusOK,
		"/review/withheld?product=%ff&state=%00":        http.StatusOK,
		"/review/history?page=9223372036854775807":      http.StatusOK,
		"/review?page=NaN&changed=99999999999999999999": http.StatusOK,
	} {
		assert.Equal(t, expected, f.getPage(target).Code, target)
	}
}

func TestUnknownPathGetsAPage(t *testing.T) {
	f := newFixture(t)
	for _, target := range []string{"/review/foo", "/review/stations/iocl-1/edit", "/review/corrections/1/undo"} {
		received := f.getPage(target)

		assert.Equal(t, http.StatusNotFound, received.Code)
		assert.Equal(t, []string{"Nothing at this address"}, received.listTexts("h1"))
	}
}

func TestUnknownPathOutsideTheReviewPageIsLeftToTheRouter(t *testing.T) {
	assert.Equal(t, "404 page not found", newFixture(t).getPage("/reviews").Body.String())
}

func TestStylesheetNeedsNoSession(t *testing.T) {
	f := newFixture(t)
	f.token = ""

	assert.Equal(t, "text/css; charset=utf-8", f.getPage("/review/assets/base.css").Header().Get("Content-Type"))
}

func TestEveryTextFieldIsGuardedAgainstBeingDiscarded(t *testing.T) {
	f := newFindFixture(t)
	for path, expectedCount := range map[string]int{"/review/stations/iocl-2": 5, findsPath: 1, "/review/bulk": 2} {
		fields := f.getPage(path).document.Find(`main input:not([type="hidden"])`)

		assert.Equal(t, []int{expectedCount, expectedCount}, []int{fields.Length(), fields.Filter("[data-saved]").Length()}, path)
	}
}
