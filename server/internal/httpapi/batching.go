package httpapi

import (
	"context"
	"errors"
	"net"

	"github.com/gin-gonic/gin"
)

// maxPendingBytes is the size of net/http's write buffer.
const maxPendingBytes = 4 << 10

type connectionKey struct{}

// batchingListener accepts batchingConnections.
type batchingListener struct {
	net.Listener
}

// batchingConnection saves a system call and a TCP push per payload. net/http sends a
// large response in two writes, its full buffer and then the rest; a batch joins them.
type batchingConnection struct {
	net.Conn
	isBatching bool
	pending    []byte
}

func (l batchingListener) Accept() (net.Conn, error) {
	connection, err := l.Listener.Accept()
	if err != nil {
		return nil, err
	}
	return &batchingConnection{Conn: connection}, nil
}

func attachConnection(ctx context.Context, connection net.Conn) context.Context {
	return context.WithValue(ctx, connectionKey{}, connection)
}

// writeBatched sends a complete response in one write. The request must have arrived through Serve.
func writeBatched(c *gin.Context, status int, contentType string, body []byte) {
	connection := c.Request.Context().Value(connectionKey{}).(*batchingConnection)
	connection.isBatching = true
	defer connection.endBatch()
	c.Data(status, contentType, body)
	c.Writer.Flush()
}

func (c *batchingConnection) Write(data []byte) (int, error) {
	if !c.isBatching {
		return c.Conn.Write(data)
	}
	if len(c.pending)+len(data) <= maxPendingBytes {
		c.pending = append(c.pending, data...)
		return len(data), nil
	}
	pendingBytes := len(c.pending)
	buffers := net.Buffers{c.pending, data}
	c.pending = c.pending[:0]
	writtenBytes, err := buffers.WriteTo(c.Conn)
	return max(0, int(writtenBytes)-pendingBytes), err
}

// CloseWrite lets net/http deliver a 413 response to a client that is still sending.
func (c *batchingConnection) CloseWrite() error {
	if connection, ok := c.Conn.(*net.TCPConn); ok {
		return connection.CloseWrite()
	}
	return errors.ErrUnsupported
}

func (c *batchingConnection) endBatch() {
	c.isBatching = false
	if len(c.pending) == 0 {
		return
	}
	if _, err := c.Conn.Write(c.pending); err != nil {
		// net/http counts these bytes as sent, so it must not reuse the connection.
		_ = c.Close()
	}
	c.pending = c.pending[:0]
}
