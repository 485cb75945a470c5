package review_test

import (
	"crypto/rand"
	"encoding/json"
	"fmt"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"net/url"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/PuerkitoBio/goquery"
	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/access"
	"sahifuel/server/internal/api"
	"sahifuel/server/internal/config"
	"sahifuel/server/internal/feed"
	"sahifuel/server/internal/ingest"
	"sahifuel/server/internal/report"
	"sahifuel/server/internal/review"
	"sahifuel/server/internal/source"
	"sahifuel/server/internal/source/sourcetest"
	"sahifuel/server/internal/station"
	"sahifuel/server/internal/storage"
	"sahifuel/server/internal/storage/storagetest"
)

const stationPath = "/review/stations/iocl-1"

var (
	signingKey = strings.Repeat("k", 32)
	newOutlet  = sourcetest.NewOutlet
)

// fixture is a maintainer's browser on a database in which iocl-1 lists XP100 and Petrol.
type fixture struct {
	t      *testing.T
	store  *storage.Store
	router *gin.Engine
	token  string
	log    strings.Builder

	priceImportCount int
}

type response struct {
	*httptest.ResponseRecorder
	document *goquery.Document
}

func TestMain(m *testing.M) {
	gin.SetMode(gin.TestMode)
	m.Run()
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	f := &fixture{t: t, store: storagetest.Open(t), router: gin.New(), token: issueToken(t, signingKey, time.Now())}
	settings := config.Review{SigningKey: signingKey, PublicURL: "https://example.com"}
	require.NoError(t, review.RegisterRoutes(f.router, settings, f.store, slog.New(slog.NewTextHandler(&f.log, nil))))
	f.importOutlets(newOutlet(1, 0, "XP100", "Petrol"))
	return f
}

func issueToken(t *testing.T, key string, now time.Time) string {
	signer, err := access.NewSigner(key)
	require.NoError(t, err)
	token, err := signer.IssueToken("Maintainer", time.Hour, now)
	require.NoError(t, err)
	return token
}

func (f *fixture) importOutlets(outlets ...source.Outlet) {
	_, err := ingest.Apply(f.t.Context(), f.store, ingest.Run{Outlets: outlets}, time.Now())
	require.NoError(f.t, err)
}

func newSubmission(stationID string) report.Submission {
	return report.NewSubmission(rand.Text(), stationID, time.Now(), time.Now().Add(-time.Millisecond))
}

// saveReport stores a report as version 1.0.0 of the app sends it, without a product name.
func (f *fixture) saveReport(stationID string, reason report.Reason, grade station.Grade, note string) {
	f.saveSubjectReport(stationID, reason, report.Subject{Grade: grade}, note)
}

func (f *fixture) saveProductReport(stationID string, reason report.Reason, productName, note string) {
	fuel, _ := station.LookUpFuel(productName)
	f.saveSubjectReport(stationID, reason, report.Subject{ProductName: productName, Grade: fuel.Grade}, note)
}

func (f *fixture) saveSubjectReport(stationID string, reason report.Reason, subject report.Subject, note string) {
	submitted := report.Report{Submission: newSubmission(stationID), Reason: reason, ProductName: subject.ProductName}
	if subject.Grade != "" {
		submitted.Grade = &subject.Grade
	}
	if note != "" {
		submitted.Note = &note
	}
	_, err := f.store.SaveReport(f.t.Context(), submitted)
	require.NoError(f.t, err)
}

// saveConfirmation confirms E0 at iocl-1.
func (f *fixture) saveConfirmation(receivedAt time.Time) {
	submitted := report.Confirmation{Submission: newSubmission("iocl-1"), Grade: station.GradeE0}
	submitted.ReceivedAt = receivedAt
	_, err := f.store.SaveConfirmation(f.t.Context(), submitted)
	require.NoError(f.t, err)
}

// sendRequest takes headers as alternating names and values.
func (f *fixture) sendRequest(method, target, body string, headers ...string) response {
	request := httptest.NewRequest(method, target, strings.NewReader(body))
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	for i := 0; i < len(headers); i += 2 {
		request.Header.Set(headers[i], headers[i+1])
	}
	if f.token != "" {
		request.AddCookie(&http.Cookie{Name: "review_session", Value: f.token})
	}
	recorder := httptest.NewRecorder()
	f.router.ServeHTTP(recorder, request)
	document, err := goquery.NewDocumentFromReader(strings.NewReader(recorder.Body.String()))
	require.NoError(f.t, err)
	return response{recorder, document}
}

func (f *fixture) getPage(target string) response {
	received := f.sendRequest(http.MethodGet, target, "")
	require.NotContains(f.t, f.log.String(), "level=ERROR")
	return received
}

// fillForm returns the action and the fields that a browser sends for the first button
// labelled label on shown, with value in the form's text field.
func (f *fixture) fillForm(shown response, label, value string) (string, url.Values) {
	button := shown.document.Find("button").FilterFunction(func(_ int, s *goquery.Selection) bool { return s.Text() == label }).First()
	require.Equal(f.t, 1, button.Length(), "no button %q", label)
	form, values := button.Closest("form"), url.Values{}
	for _, control := range form.Find("input").AddSelection(button.Filter("[name]")).EachIter() {
		values.Set(control.AttrOr("name", ""), control.AttrOr("value", ""))
	}
	if value != "" {
		values.Set("value", value)
	}
	return form.AttrOr("action", ""), values
}

// clickButton submits the form of fillForm, and follows its redirect.
func (f *fixture) clickButton(shown response, label, value string) response {
	action, values := f.fillForm(shown, label, value)
	received := f.sendRequest(http.MethodPost, action, values.Encode())
	require.NotContains(f.t, f.log.String(), "level=ERROR")
	if received.Code == http.StatusSeeOther {
		return f.getPage(received.Header().Get("Location"))
	}
	return received
}

// listTexts returns the text of each match of selector, with white space collapsed.
func (r response) listTexts(selector string) []string {
	return r.document.Find(selector).Map(func(_ int, s *goquery.Selection) string { return strings.Join(strings.Fields(s.Text()), " ") })
}

// buildFeed returns the body of GET /stations.
func (f *fixture) buildFeed() api.StationFeed {
	dataset, err := feed.LoadStationSet(f.t.Context(), f.store, station.DayOf(time.Now()))
	require.NoError(f.t, err)
	evidence, err := f.store.GetEvidence(f.t.Context(), time.Now().Add(time.Second))
	require.NoError(f.t, err)
	document, err := feed.BuildStations(dataset.MainFeedStations, evidence, station.DayOf(time.Now()))
	require.NoError(f.t, err)
	var content api.StationFeed
	require.NoError(f.t, json.Unmarshal(document.Body, &content))
	return content
}

// describeFeed returns "<station ID> <product> <price>" for each product of GET /stations.
func (f *fixture) describeFeed() []string {
	var descriptions []string
	for _, product := range f.buildFeed().Products {
		descriptions = append(descriptions, fmt.Sprint(product.StationID, " ", product.ProductName, " ", *product.PricePerLitre))
	}
	return descriptions
}

// countQueue returns the number in the navigation's link to path.
func (f *fixture) countQueue(path string) int {
	count, _ := strconv.Atoi(f.getPage("/review/sources").document.Find(`.tabs [href="` + path + `"] .count`).Text())
	return count
}

func (f *fixture) getRevision() int64 {
	revision, err := f.store.GetRevision(f.t.Context())
	require.NoError(f.t, err)
	return revision
}
