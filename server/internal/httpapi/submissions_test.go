package httpapi_test

import (
	"bufio"
	"encoding/json"
	"errors"
	"fmt"
	"maps"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/config"
	"sahifuel/server/internal/station"
	"sahifuel/server/internal/storage"
)

const localID = "3b241101-e2bb-4255-8caf-4136c566a962"

type fields = map[string]any

// post sends a body that is valid as a report and as a confirmation, with changes applied.
func (s *testServer) post(path string, changes fields, headers ...string) response {
	body := fields{
		"localId": localID, "stationId": "iocl-1", "reason": "wrong_price", "grade": "E0", "note": nil,
		"createdAt": "2026-01-02T10:00:00.000Z",
	}
	maps.Copy(body, changes)
	encoded, err := json.Marshal(body)
	require.NoError(s.t, err)
	return s.send(http.MethodPost, path, string(encoded), headers...)
}

func TestReportIsStoredWithEveryField(t *testing.T) {
	s := startServer(t)

	received := s.post("/reports", fields{"note": "पंप बंद है ⛽🙏 '; \\"})

	require.Equal(t, http.StatusCreated, received.status)
	require.JSONEq(t, `{"localId": "`+localID+`"}`, received.body)
	require.Equal(t, localID+"|iocl-1|wrong_price|E0|पंप बंद है ⛽🙏 '; \\|2026-01-02 10:00:00.000",
		s.queryText("SELECT CONCAT_WS('|', local_id, station_id, reason, grade, note, created_at) FROM reports"))
}

func TestFiftyConcurrentRepeatsStoreOneRow(t *testing.T) {
	s := startServer(t)

	for _, table := range []string{"reports", "confirmations"} {
		statuses := make(chan int)
		for range 50 {
			go func() { statuses <- s.post("/"+table, nil).status }()
		}
		statusCounts := map[int]int{}
		for range 50 {
			statusCounts[<-statuses]++
		}

		require.Equal(t, map[int]int{201: 1, 200: 49}, statusCounts)
		require.Equal(t, "1", s.queryText("SELECT COUNT(*) FROM "+table))
	}
}

func TestUnusualValidReportIsAccepted(t *testing.T) {
	for name, changes := range map[string]fields{
		"300 emoji":        {"note": strings.Repeat("🙏", 300)},
		"no grade":         {"grade": nil},
		"upper-case UUID":  {"localId": strings.ToUpper(localID)},
		"clock in year 0":  {"createdAt": "0000-01-01T00:00:00+05:30"},
		"clock in future":  {"createdAt": "9999-12-31T23:59:59-12:00"},
		"E20-only station": {"stationId": "iocl-2"},
	} {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, http.StatusCreated, startServer(t).post("/reports", changes).status)
		})
	}
}

func TestReportForRetiredStationIsAccepted(t *testing.T) {
	s := startServer(t)
	_, err := s.database.Exec("UPDATE stations SET retired = TRUE")
	require.NoError(t, err)

	require.Equal(t, http.StatusCreated, s.post("/reports", nil).status)
}

func TestInvalidFieldIsNamed(t *testing.T) {
	s := startServer(t)

	for _, test := range []struct {
		path, field string
		value       any
		message     string
	}{
		{"/reports", "localId", "1", "localId must be a UUID"},
		{"/reports", "stationId", nil, "stationId is required"},
		{"/reports", "stationId", "iocl-9", "stationId is not a known station"},
		{"/reports", "stationId", "iocl-1 ", "stationId is not a known station"},
		{"/reports", "reason", "rude", "reason is not one of the allowed values"},
		{"/reports", "grade", "E5", "grade is not one of the allowed values"},
		{"/reports", "note", strings.Repeat("क", 301), "note must have at most 300 characters"},
		{"/reports", "note", 5, "note must be a string"},
		{"/reports", "createdAt", "yesterday", "createdAt must be an RFC 3339 date-time"},
		{"/reports", "productName", strings.Repeat("x", 41), "productName must have at most 40 characters"},
		{"/finds", "productName", "Petrol", "productName is not one of the allowed values"},
		{"/finds", "productName", nil, "productName is required"},
		{"/confirmations", "grade", "E20", "grade is not one of the allowed values"},
		{"/confirmations", "stationId", "iocl-9", "stationId is not a known station"},
	} {
		received := s.post(test.path, fields{test.field: test.value})

		require.Equal(t, http.StatusBadRequest, received.status, test.message)
		require.JSONEq(t, `{"code": "invalid", "field": "`+test.field+`", "message": "`+test.message+`"}`, received.body)
	}
}

func TestMalformedBodyAnswers400(t *testing.T) {
	s := startServer(t)

	for _, body := range []string{"", "{", "[]", "null", "{} {}"} {
		require.Equal(t, http.StatusBadRequest, s.send(http.MethodPost, "/reports", body).status, body)
	}
}

func TestInvalidUnicodeInNoteIsReplaced(t *testing.T) {
	s := startServer(t)

	s.post("/reports", fields{"note": json.RawMessage("\"a\xff" + `\ud800\u0000b"`)})

	require.Equal(t, "a\ufffd\ufffd\x00b", s.queryText("SELECT note FROM reports"))
}

func TestOversizedBodyIsRefusedBeforeItEnds(t *testing.T) {
	s := startServer(t)

	for _, framing := range []string{
		"Content-Length: 99999999999\r\n\r\n",
		"Transfer-Encoding: chunked\r\n\r\nffffff\r\n" + strings.Repeat(" ", 1<<19),
	} {
		connection, err := net.Dial("tcp", s.address)
		require.NoError(t, err)
		go fmt.Fprint(connection, "POST /reports HTTP/1.1\r\nHost: example.com\r\n"+framing)

		statusLine, err := bufio.NewReader(connection).ReadString('\n')

		require.NoError(t, errors.Join(err, connection.Close()))
		require.Equal(t, "HTTP/1.1 413 Request Entity Too Large\r\n", statusLine)
	}
}

func TestBodyOver8KBAnswers413(t *testing.T) {
	received := startServer(t).send(http.MethodPost, "/reports", strings.Repeat(" ", 8193))

	require.Equal(t, http.StatusRequestEntityTooLarge, received.status)
}

func TestDatabaseFailureAnswers503(t *testing.T) {
	s := startServer(t)
	require.NoError(t, s.store.Close())

	requireRetryable(t, s.post("/reports", nil))
}

func TestOverloadAnswers503(t *testing.T) {
	s := startServer(t, func(settings *config.HTTP) { settings.MaxPendingWrites = 0 })

	requireRetryable(t, s.post("/reports", nil))
}

func TestReportIsAcceptedDuringImport(t *testing.T) {
	s := startServer(t)

	err := s.store.UpdateStations(t.Context(), func(tx *storage.Store) (bool, error) {
		stations, err := tx.ListStations(t.Context())
		require.NoError(t, err)
		return false, tx.SaveStations(t.Context(), []*station.Station{&stations[0]}, func(int, int) {
			require.Equal(t, http.StatusCreated, s.post("/reports", nil).status)
		})
	})

	require.NoError(t, err)
}

func TestRateLimitIgnoresUntrustedForwardedAddress(t *testing.T) {
	s := startServer(t, func(settings *config.HTTP) { settings.RateLimitBurst = 1 })

	require.Equal(t, http.StatusCreated, s.post("/reports", nil, "X-Forwarded-For", "192.0.2.1").status)
	requireRetryable(t, s.post("/reports", nil, "X-Forwarded-For", "192.0.2.2"))
}

func TestRateLimitSeparatesClientsBehindTrustedProxy(t *testing.T) {
	s := startServer(t, func(settings *config.HTTP) {
		settings.RateLimitBurst, settings.TrustedProxies = 1, []string{"127.0.0.1"}
	})

	require.Equal(t, http.StatusCreated, s.post("/reports", nil, "X-Forwarded-For", "2001:db8::1").status)
	requireRetryable(t, s.post("/reports", nil, "X-Forwarded-For", "2001:db8::2"))
	require.Equal(t, http.StatusOK, s.post("/reports", nil, "X-Forwarded-For", "192.0.2.1").status)
}

func TestConfirmationReachesFeed(t *testing.T) {
	s := startServer(t)
	now := time.Now()

	require.Equal(t, http.StatusCreated, s.post("/confirmations", fields{"createdAt": now}).status)

	s.waitUntil(func() bool {
		return strings.Contains(s.get("/stations").body, `"riderConfirmedAt":"`+station.DayOf(now).String()+`"`)
	})
}
