package httpapi_test

import (
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/api"
	"sahifuel/server/internal/config"
	"sahifuel/server/internal/source/sourcetest"
	"sahifuel/server/internal/station"
)

// postNew is post with a new localId, the current time and the reason of "It was out".
func (s *testServer) postNew(path string, changes fields, headers ...string) response {
	body := fields{"localId": uuid.NewString(), "createdAt": time.Now(), "reason": "grade_not_available"}
	maps.Copy(body, changes)
	return s.post(path, body, headers...)
}

func (s *testServer) countPublishedStations() int {
	evidence, err := s.store.GetEvidence(s.t.Context(), time.Now().Add(time.Second))
	require.NoError(s.t, err)
	return len(evidence)
}

func (s *testServer) getFirstProduct() api.StationProduct {
	var content api.StationFeed
	require.NoError(s.t, json.Unmarshal([]byte(s.get("/stations").body), &content))
	return content.Products[0]
}

func trustLoopbackProxy(settings *config.HTTP) { settings.TrustedProxies = []string{"127.0.0.1"} }

func TestReportStoresTheProductThatTheRiderPicked(t *testing.T) {
	s := startServer(t)

	s.post("/reports", fields{"productName": "XP100"})

	require.Equal(t, "XP100", s.queryText("SELECT product_name FROM reports"))
}

func TestFindIsStoredOnceWithItsGrade(t *testing.T) {
	s := startServer(t)
	find := fields{"stationId": "iocl-2", "productName": "Ethanol 100", "note": "New nozzle"}

	statuses := []int{s.post("/finds", find).status, s.post("/finds", find).status}

	require.Equal(t, []int{http.StatusCreated, http.StatusOK}, statuses)
	require.Equal(t, "iocl-2|also_sells|Ethanol 100|E100|New nozzle",
		s.queryText("SELECT GROUP_CONCAT(CONCAT_WS('|', station_id, reason, product_name, grade, note)) FROM reports"))
}

func TestFindOfEverySpecialtyProductIsAccepted(t *testing.T) {
	s := startServer(t)

	for _, name := range []string{"XP100", "Power 100", "Speed 100", "E85", "Ethanol 100"} {
		s.postNew("/finds", fields{"productName": name})
	}

	require.Equal(t, "E0,E0,E0,E85,E100", s.queryText("SELECT GROUP_CONCAT(grade ORDER BY id) FROM reports"))
}

func TestOnlyAnUnavailabilityWithAFuelIsEvidence(t *testing.T) {
	s := startServer(t)

	s.postNew("/finds", fields{"productName": "XP100"})
	s.postNew("/reports", fields{"reason": "wrong_price"})
	s.postNew("/reports", fields{"grade": nil})

	require.Zero(t, s.countPublishedStations())
}

func TestUnavailabilityChangesOnlyItsOwnFieldOfTheFeed(t *testing.T) {
	s := startServer(t)
	expected, now := s.getFirstProduct(), time.Now()
	expected.RiderUnavailableAt = new(station.DayOf(now).String())

	s.postNew("/reports", fields{"productName": "XP100", "createdAt": now})

	s.waitUntil(func() bool { return s.getFirstProduct().RiderUnavailableAt != nil })
	require.Equal(t, expected, s.getFirstProduct())
}

func TestLaterConfirmationWithdrawsAnUnavailability(t *testing.T) {
	s := startServer(t)
	s.postNew("/reports", fields{"createdAt": time.Now().Add(-time.Minute)})
	s.waitUntil(func() bool { return s.getFirstProduct().RiderUnavailableAt != nil })

	s.postNew("/confirmations", nil)

	s.waitUntil(func() bool { return s.getFirstProduct().RiderConfirmedAt != nil })
	require.Nil(t, s.getFirstProduct().RiderUnavailableAt)
}

func TestEvidencePastTheStationLimitIsStoredUnpublished(t *testing.T) {
	s := startServer(t)
	s.importOutlets(sourcetest.NewOutlets(3, 26, 0, "Petrol")...)

	for number := 1; number <= 26; number++ {
		path := []string{"/reports", "/confirmations"}[number%2]
		require.Equal(t, http.StatusCreated, s.postNew(path, fields{"stationId": fmt.Sprint("iocl-", number)}).status)
	}

	require.Equal(t, 20, s.countPublishedStations())
	require.Equal(t, "26", s.queryText("SELECT (SELECT COUNT(*) FROM reports) + (SELECT COUNT(*) FROM confirmations)"))
}

func TestPhonesBehindOneAddressKeepAnsweringAboutItsCountedStations(t *testing.T) {
	s := startServer(t, func(settings *config.HTTP) { settings.DailyEvidenceStationLimit = 1 })

	for range 30 {
		s.postNew("/confirmations", nil)
	}

	require.Equal(t, "30", s.queryText("SELECT COUNT(*) FROM confirmations WHERE NOT over_limit"))
}

func TestStationLimitIsSeparateForEachAddress(t *testing.T) {
	s := startServer(t, trustLoopbackProxy, func(settings *config.HTTP) { settings.DailyEvidenceStationLimit = 1 })

	s.postNew("/confirmations", nil, "X-Forwarded-For", "192.0.2.1")
	s.postNew("/confirmations", fields{"stationId": "iocl-2"}, "X-Forwarded-For", "192.0.2.2")

	require.Equal(t, 2, s.countPublishedStations())
}

func TestSubmissionPastTheDailyLimitIsToldToWait(t *testing.T) {
	s := startServer(t)
	for range 250 {
		require.Equal(t, http.StatusCreated, s.postNew("/reports", nil).status)
	}

	for _, path := range []string{"/reports", "/confirmations", "/finds"} {
		received := s.postNew(path, fields{"productName": "XP100"})

		require.Equal(t, http.StatusServiceUnavailable, received.status)
		require.Equal(t, "346", received.header.Get("Retry-After"))
		require.Contains(t, received.body, `"code":"limit_reached"`)
	}
}

func TestRepeatedAndInvalidSubmissionsUseNoQuota(t *testing.T) {
	s := startServer(t, func(settings *config.HTTP) { settings.DailySubmissionLimit, settings.DailyEvidenceStationLimit = 4, 1 })
	for range 3 {
		s.post("/reports", nil)
		s.postNew("/confirmations", fields{"stationId": "iocl-9"})
		s.postNew("/reports", fields{"note": strings.Repeat("x", 301)})
	}

	s.postNew("/confirmations", nil)

	require.Equal(t, 1, s.countPublishedStations())
}
