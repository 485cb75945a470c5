package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/api"
	"sahifuel/server/internal/config"
	"sahifuel/server/internal/source/sourcetest"
)

func (s *testServer) connect(origin string) (*websocket.Conn, int) {
	connection, received, err := websocket.DefaultDialer.Dial("ws://"+s.address+"/updates", http.Header{"Origin": {origin}})
	require.NotNil(s.t, received, err)
	defer received.Body.Close()
	if connection != nil {
		s.t.Cleanup(func() { connection.Close() })
	}
	return connection, received.StatusCode
}

func readETag(t *testing.T, connection *websocket.Conn) string {
	var announcement api.VersionAnnouncement
	require.NoError(t, connection.ReadJSON(&announcement))
	return `W/"` + announcement.Version + `"`
}

func TestVersionIsSentOnConnection(t *testing.T) {
	s := startServer(t)

	connection, _ := s.connect("")

	require.Equal(t, s.get("/stations").header.Get("ETag"), readETag(t, connection))
}

func TestVersionIsSentOnChange(t *testing.T) {
	s := startServer(t)
	s.connect("") // A client that never reads.
	connection, _ := s.connect("")
	firstETag := readETag(t, connection)

	s.importOutlets(sourcetest.NewOutlet(3, 0, "XP100"))

	secondETag := readETag(t, connection)
	require.NotEqual(t, firstETag, secondETag)
	require.Equal(t, s.get("/stations").header.Get("ETag"), secondETag)
}

func TestNativeAndConfiguredOriginsCanConnect(t *testing.T) {
	s := startServer(t, allowOrigin)

	for _, origin := range []string{"", "http://" + s.address, allowedOrigin} {
		_, status := s.connect(origin)
		require.Equal(t, http.StatusSwitchingProtocols, status, origin)
	}
}

func TestOtherOriginCannotConnect(t *testing.T) {
	_, status := startServer(t).connect(allowedOrigin)

	require.Equal(t, http.StatusForbidden, status)
}

func TestConnectionOverLimitIsRefusedUntilOneCloses(t *testing.T) {
	s := startServer(t, func(settings *config.HTTP) { settings.MaxUpdateConnections = 1 })
	first, _ := s.connect("")

	_, status := s.connect("")
	require.Equal(t, http.StatusServiceUnavailable, status)

	require.NoError(t, first.Close())
	s.waitUntil(func() bool {
		_, status := s.connect("")
		return status == http.StatusSwitchingProtocols
	})
}

func TestShutdownClosesConnections(t *testing.T) {
	s := startServer(t)
	connection, _ := s.connect("")
	readETag(t, connection)

	s.shutDown()

	_, _, err := connection.ReadMessage()
	require.True(t, websocket.IsCloseError(err, websocket.CloseGoingAway), err)
}

func TestRequestWithoutUpgradeGetsJSONError(t *testing.T) {
	received := startServer(t).get("/updates")

	require.Equal(t, http.StatusBadRequest, received.status)
	require.Contains(t, received.body, `{"code":"invalid","message":"websocket: the client is not using the websocket protocol`)
}
