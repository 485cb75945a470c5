package storage_test

import (
	"context"
	"crypto/rand"
	"log/slog"
	"net"
	"testing"

	"github.com/go-sql-driver/mysql"
	"github.com/stretchr/testify/require"
)

const (
	packetHeaderBytes = 4
	queryCommand      = 0x03
)

// fault is what happens to a connection when the client sends a statement.
type fault int

const (
	noFault fault = iota
	// faultDisconnect lets MySQL execute the statement, and closes the connection before the reply.
	faultDisconnect
	// faultStall delivers nothing more, not even the client's close.
	faultStall
)

type faultyConnection struct {
	net.Conn
	chooseFault func(statement string) fault
	isStalled   bool
}

// injectFaults returns a DSN for the database of dsn whose connections call chooseFault for each statement.
func injectFaults(t *testing.T, dsn string, chooseFault func(statement string) fault) string {
	settings, err := mysql.ParseDSN(dsn)
	require.NoError(t, err)
	network := settings.Net
	settings.Net = rand.Text()
	mysql.RegisterDialContext(settings.Net, func(ctx context.Context, address string) (net.Conn, error) {
		connection, err := new(net.Dialer).DialContext(ctx, network, address)
		if err != nil {
			return nil, err
		}
		t.Cleanup(func() { connection.Close() })
		return &faultyConnection{Conn: connection, chooseFault: chooseFault}, nil
	})
	return settings.FormatDSN()
}

func (c *faultyConnection) Write(packet []byte) (int, error) {
	chosen := noFault
	if isFirstPacket := packet[packetHeaderBytes-1] == 0; isFirstPacket && packet[packetHeaderBytes] == queryCommand {
		chosen = c.chooseFault(string(packet[packetHeaderBytes+1:]))
	}
	if c.isStalled = c.isStalled || chosen == faultStall; c.isStalled {
		return len(packet), nil
	}
	count, err := c.Conn.Write(packet)
	if chosen == faultDisconnect {
		_, _ = c.Read(make([]byte, 1))
		c.Conn.Close()
	}
	return count, err
}

func (c *faultyConnection) Close() error {
	if c.isStalled {
		return nil
	}
	return c.Conn.Close()
}

// logLines receives each line of a logger.
type logLines chan string

func (l logLines) Write(line []byte) (int, error) {
	l <- string(line)
	return len(line), nil
}

func newRecordingLogger() (*slog.Logger, logLines) {
	lines := make(logLines, 100)
	return slog.New(slog.NewTextHandler(lines, nil)), lines
}
