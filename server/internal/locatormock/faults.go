package locatormock

import (
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync/atomic"
)

// Fault wraps a locator's normal handler.
type Fault func(next http.Handler) http.Handler

// Intercept answers the requests whose URI contains uriPart with handler.
func Intercept(uriPart string, handler http.HandlerFunc) Fault {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			if strings.Contains(r.RequestURI, uriPart) {
				handler(w, r)
				return
			}
			next.ServeHTTP(w, r)
		})
	}
}

// RespondWithStatus answers the requests whose URI contains uriPart with status and an empty body.
func RespondWithStatus(uriPart string, status int) Fault {
	return Intercept(uriPart, func(w http.ResponseWriter, _ *http.Request) { w.WriteHeader(status) })
}

// ReplaceText changes the markup of every response.
func ReplaceText(oldText, newText string) Fault {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			recorder := httptest.NewRecorder()
			next.ServeHTTP(recorder, r)
			w.WriteHeader(recorder.Code)
			_, _ = io.WriteString(w, strings.ReplaceAll(recorder.Body.String(), oldText, newText))
		})
	}
}

// ApplyWhen applies fault to the requests whose number, counted from 1, satisfies condition.
func ApplyWhen(condition func(requestNumber int) bool, fault Fault) Fault {
	var requestCount atomic.Int64
	return func(next http.Handler) http.Handler {
		if condition(int(requestCount.Add(1))) {
			return fault(next)
		}
		return next
	}
}
