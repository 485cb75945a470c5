package httpapi

import (
	"fmt"
	"io"
	"log/slog"
	"net"
	"strings"
	"sync"
	"testing"
	"testing/synctest"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/feed"
)

const getRequest = "GET / HTTP/1.1\r\nHost: example.com\r\n\r\n"

// pipeServer runs Serve on one in-memory connection, so that timeouts pass on synctest's clock.
type pipeServer struct {
	client     net.Conn
	unaccepted chan net.Conn
	closeOnce  sync.Once
	log        strings.Builder
}

func startPipeServer(t *testing.T, handle gin.HandlerFunc) *pipeServer {
	client, server := net.Pipe()
	s := &pipeServer{client: client, unaccepted: make(chan net.Conn, 1)}
	s.unaccepted <- server
	router := gin.New()
	router.Any("/", handle)
	var serving sync.WaitGroup
	serving.Go(func() { assert.NoError(t, Serve(t.Context(), s, router, slog.New(slog.NewTextHandler(&s.log, nil)))) })
	t.Cleanup(serving.Wait)
	t.Cleanup(func() { client.Close() })
	return s
}

func (s *pipeServer) Accept() (net.Conn, error) {
	if connection, open := <-s.unaccepted; open {
		return connection, nil
	}
	return nil, net.ErrClosed
}

func (s *pipeServer) Close() error {
	s.closeOnce.Do(func() { close(s.unaccepted) })
	return nil
}

func (s *pipeServer) Addr() net.Addr { return s.client.RemoteAddr() }

// readUntilClosed returns what the server sent, and the time until it closed the connection.
func (s *pipeServer) readUntilClosed() (string, time.Duration) {
	start := time.Now()
	received, _ := io.ReadAll(s.client)
	return string(received), time.Since(start)
}

// startUpdateServer returns the client's WebSocket, and a channel with the time for which the server kept it.
func startUpdateServer(t *testing.T) (*websocket.Conn, <-chan time.Duration) {
	lifetime := make(chan time.Duration, 1)
	s := startPipeServer(t, func(c *gin.Context) {
		connection, err := new(websocket.Upgrader).Upgrade(c.Writer, c.Request, nil)
		if err != nil {
			t.Error(err)
			return
		}
		defer connection.Close()
		start := time.Now()
		_ = streamVersions(connection, func() (*feed.Payload, <-chan struct{}) { return &feed.Payload{}, nil }, nil)
		lifetime <- time.Since(start)
	})
	dialer := websocket.Dialer{NetDial: func(string, string) (net.Conn, error) { return s.client, nil }}
	connection, received, err := dialer.Dial("ws://example.com/", nil)
	require.NoError(t, err)
	require.NoError(t, received.Body.Close())
	return connection, lifetime
}

func discardMessages(connection *websocket.Conn) {
	for err := error(nil); err == nil; {
		_, _, err = connection.ReadMessage()
	}
}

func serveBody(body []byte) gin.HandlerFunc {
	return func(c *gin.Context) { servePayload(c, &feed.Payload{Document: feed.Document{Body: body}}, nil) }
}

func TestPanicIsLoggedWithoutAddressOrToken(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		s := startPipeServer(t, func(*gin.Context) { panic("defect") })

		fmt.Fprint(s.client, "GET /?token=secret HTTP/1.1\r\nHost: example.com\r\nCookie: token=secret\r\n\r\n")
		s.readUntilClosed()

		require.Regexp(t, `^time=\S+ level=ERROR msg="handler panicked" panic=defect stack=".*"\n$`, s.log.String())
		require.NotContains(t, s.log.String(), "secret")
	})
}

func TestPanicAnswers500(t *testing.T) {
	s := startPipeServer(t, func(*gin.Context) { panic("defect") })

	fmt.Fprint(s.client, getRequest)

	received, _ := s.readUntilClosed()
	require.Regexp(t, `(?s)^HTTP/1.1 500 .*\{"code":"internal","message":"internal error"\}`, received)
}

func TestStalledHeaderIsClosedAfter15Seconds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		s := startPipeServer(t, serveBody(nil))

		fmt.Fprint(s.client, "GET / HTTP/1.1\r\n")

		_, elapsed := s.readUntilClosed()
		require.Equal(t, 15*time.Second, elapsed)
	})
}

func TestStalledBodyAnswers503After30Seconds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		s := startPipeServer(t, func(c *gin.Context) { new(handlers).decodeRequest(c, nil) })

		fmt.Fprint(s.client, "POST / HTTP/1.1\r\nHost: example.com\r\nContent-Length: 2\r\n\r\n{")

		received, elapsed := s.readUntilClosed()
		require.Contains(t, received, "HTTP/1.1 503")
		require.Equal(t, 30*time.Second, elapsed)
	})
}

func TestUnreadDownloadIsClosedAfter15Minutes(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		s := startPipeServer(t, serveBody(make([]byte, 50000)))

		fmt.Fprint(s.client, getRequest)
		time.Sleep(15*time.Minute + time.Second)

		received, _ := s.readUntilClosed()
		require.Empty(t, received)
	})
}

func TestWebSocketThatNeverReadsIsClosedAfter10Seconds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		_, lifetime := startUpdateServer(t)

		require.Equal(t, 10*time.Second, <-lifetime)
	})
}

func TestWebSocketThatIgnoresPingsIsClosedAfter65Seconds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		connection, lifetime := startUpdateServer(t)
		connection.SetPingHandler(func(string) error { return nil })

		discardMessages(connection)

		require.Equal(t, 65*time.Second, <-lifetime)
	})
}

func TestWebSocketThatAnswersPingsStaysOpen(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		connection, lifetime := startUpdateServer(t)
		go discardMessages(connection)

		time.Sleep(time.Hour)

		require.Empty(t, lifetime)
	})
}
