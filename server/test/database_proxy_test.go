package test

import (
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
)

// databaseProxy forwards loopback connections to the test's database, and can cut them.
type databaseProxy struct {
	upstreamNetwork string
	upstreamAddress string

	mutex       sync.Mutex
	isCut       bool
	connections []net.Conn
}

// startProxiedInstance starts another instance that reaches env's database only through the proxy.
func (env *testEnv) startProxiedInstance(t *testing.T) (*testEnv, *databaseProxy) {
	upstream, err := pgconn.ParseConfig(env.settings.Database.URL)
	require.NoError(t, err)
	proxy := &databaseProxy{}
	proxy.upstreamNetwork, proxy.upstreamAddress = pgconn.NetworkAddress(upstream.Host, upstream.Port)
	listener := listenOnLoopback(t)
	t.Cleanup(proxy.cut)
	go proxy.acceptConnections(listener)

	proxiedURL, err := url.Parse(env.settings.Database.URL)
	require.NoError(t, err)
	options := proxiedURL.Query()
	options.Del("host")
	proxiedURL.Host, proxiedURL.RawQuery = listener.Addr().String(), options.Encode()
	proxied := *env
	proxied.settings.Database.URL = proxiedURL.String()
	return proxied.startInstance(t), proxy
}

func listenOnLoopback(t *testing.T) net.Listener {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })
	return listener
}

func (p *databaseProxy) acceptConnections(listener net.Listener) {
	for {
		client, err := listener.Accept()
		if err != nil {
			return
		}
		if !p.forward(client) {
			client.Close()
		}
	}
}

// forward reports whether it has connected client to the database.
func (p *databaseProxy) forward(client net.Conn) bool {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isCut {
		return false
	}
	upstream, err := net.Dial(p.upstreamNetwork, p.upstreamAddress)
	if err != nil {
		return false
	}
	p.connections = append(p.connections, client, upstream)
	go copyThenClose(client, upstream)
	go copyThenClose(upstream, client)
	return true
}

func copyThenClose(destination, source net.Conn) {
	_, _ = io.Copy(destination, source)
	destination.Close()
}

// cut closes every connection, and refuses new ones until restore.
func (p *databaseProxy) cut() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, connection := range p.connections {
		connection.Close()
	}
	p.isCut, p.connections = true, nil
}

func (p *databaseProxy) restore() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isCut = false
}
