package worker_test

import (
	"context"
	"io"
	"net"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// outageProxy forwards TCP connections to a shared server, so that one test can make that server unreachable.
type outageProxy struct {
	t       *testing.T
	address string
	mutex   sync.Mutex
	// uptime ends when the proxy is stopped.
	uptime    context.Context
	endUptime context.CancelFunc
}

func startProxy(t *testing.T, network, targetAddress string) *outageProxy {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })
	p := &outageProxy{t: t, address: listener.Addr().String()}
	p.startForwarding()
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go p.forwardConnection(client, network, targetAddress)
		}
	}()
	return p
}

func (p *outageProxy) forwardConnection(client net.Conn, network, targetAddress string) {
	defer client.Close()
	p.mutex.Lock()
	uptime := p.uptime
	p.mutex.Unlock()
	server, err := new(net.Dialer).DialContext(uptime, network, targetAddress)
	if err != nil {
		return
	}
	defer context.AfterFunc(uptime, func() { server.Close() })()
	go func() {
		_, _ = io.Copy(server, client)
		server.Close()
	}()
	_, _ = io.Copy(client, server)
}

// stopForwarding closes every connection, and each new one until startForwarding.
func (p *outageProxy) stopForwarding() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.endUptime()
}

func (p *outageProxy) startForwarding() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.uptime, p.endUptime = context.WithCancel(context.Background())
	p.t.Cleanup(p.endUptime)
}
