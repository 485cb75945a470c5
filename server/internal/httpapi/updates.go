package httpapi

import (
	"net/http"
	"net/url"
	"slices"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"sahifuel/server/internal/api"
	"sahifuel/server/internal/feed"
)

const (
	socketWriteTimeout = 10 * time.Second
	// pingInterval is below the 60 s idle timeout of common proxies.
	pingInterval      = 45 * time.Second
	pongTimeout       = pingInterval + 20*time.Second
	socketBufferBytes = 256
)

type watchFunc func() (current *feed.Payload, changed <-chan struct{})

func (h *handlers) GetUpdates(c *gin.Context) {
	if h.publisher.GetStations() == nil {
		respondUnavailable(c, noDataMessage)
		return
	}
	if !h.updateConnections.TryAcquire(1) {
		respondUnavailable(c, "too many connections")
		return
	}
	defer h.updateConnections.Release(1)

	upgrader := websocket.Upgrader{
		HandshakeTimeout: socketWriteTimeout,
		ReadBufferSize:   socketBufferBytes,
		WriteBufferSize:  socketBufferBytes,
		CheckOrigin:      h.isOriginAllowed,
		Error: func(_ http.ResponseWriter, _ *http.Request, status int, reason error) {
			c.JSON(status, api.Error{Code: api.ErrorCodeInvalid, Message: reason.Error()})
		},
	}
	connection, err := upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		return // Upgrade has responded.
	}
	defer connection.Close()
	// A client that disconnects is routine, and the error would name its address.
	_ = streamVersions(connection, h.publisher.WatchStations, h.shutdown)
}

// isOriginAllowed accepts native clients, which send no origin or the server's own, and CORS_ORIGINS.
func (h *handlers) isOriginAllowed(request *http.Request) bool {
	origin := request.Header.Get("Origin")
	if origin == "" || slices.Contains(h.allowedOrigins, origin) {
		return true
	}
	parsed, err := url.Parse(origin)
	return err == nil && strings.EqualFold(parsed.Host, request.Host)
}

// streamVersions writes until the client disconnects or stalls. Nothing is
// queued per client, and each has its own goroutine, so none can delay another.
func streamVersions(connection *websocket.Conn, watchPayload watchFunc, shutdown <-chan struct{}) error {
	disconnected := make(chan error, 1)
	go func() { disconnected <- awaitDisconnect(connection) }()
	pings := time.NewTicker(pingInterval)
	defer pings.Stop()

	changed, err := sendVersion(connection, watchPayload)
	for err == nil {
		select {
		case <-changed:
			changed, err = sendVersion(connection, watchPayload)
		case <-pings.C:
			err = connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(socketWriteTimeout))
		case err := <-disconnected:
			return err
		case <-shutdown:
			message := websocket.FormatCloseMessage(websocket.CloseGoingAway, "")
			return connection.WriteControl(websocket.CloseMessage, message, time.Now().Add(socketWriteTimeout))
		}
	}
	return err
}

func sendVersion(connection *websocket.Conn, watchPayload watchFunc) (changed <-chan struct{}, err error) {
	payload, changed := watchPayload()
	if err := connection.SetWriteDeadline(time.Now().Add(socketWriteTimeout)); err != nil {
		return nil, err
	}
	return changed, connection.WriteJSON(api.VersionAnnouncement{Version: payload.Version})
}

// awaitDisconnect returns when the client closes, misses a pong, or sends a message, which the protocol excludes.
func awaitDisconnect(connection *websocket.Conn) error {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetPongHandler(extendDeadline)
	if err := extendDeadline(""); err != nil {
		return err
	}
	_, _, err := connection.NextReader()
	return err
}
