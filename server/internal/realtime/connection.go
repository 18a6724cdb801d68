package realtime

import (
	"encoding/json"
	"fmt"
	"sync"
	"time"

	"github.com/gorilla/websocket"
)

const (
	sendQueueLength = 64
	writeTimeout    = 10 * time.Second
	// A phone's network library answers a protocol ping even while the app's timers are paused.
	keepAliveInterval = 25 * time.Second

	// closeUnauthenticated tells the app that its token is refused, so it must not reconnect.
	closeUnauthenticated = 4401
)

// connection is one authenticated socket. Only writeFrames writes to it.
type connection struct {
	socket    *websocket.Conn
	identity  Identity
	sendQueue chan []byte

	closeOnce sync.Once
	closeCode int
	closed    chan struct{}
}

func newConnection(socket *websocket.Conn, identity Identity) *connection {
	return &connection{
		socket:    socket,
		identity:  identity,
		sendQueue: make(chan []byte, sendQueueLength),
		closed:    make(chan struct{}),
	}
}

// enqueue never blocks: a client whose queue is full is disconnected.
func (c *connection) enqueue(frame []byte) {
	select {
	case c.sendQueue <- frame:
	default:
		c.close(websocket.CloseTryAgainLater)
	}
}

func (c *connection) close(code int) {
	c.closeOnce.Do(func() {
		c.closeCode = code
		close(c.closed)
	})
}

func (c *connection) writeFrames() {
	keepAlive := time.NewTicker(keepAliveInterval)
	defer keepAlive.Stop()
	for {
		select {
		case <-c.closed:
			closeSocket(c.socket, c.closeCode)
			return
		case <-keepAlive.C:
			c.writeFrame(websocket.PingMessage, nil)
		case frame := <-c.sendQueue:
			c.writeFrame(websocket.TextMessage, frame)
		}
	}
}

func (c *connection) writeFrame(messageType int, frame []byte) {
	_ = c.socket.SetWriteDeadline(time.Now().Add(writeTimeout))
	if err := c.socket.WriteMessage(messageType, frame); err != nil {
		c.close(websocket.CloseGoingAway)
	}
}

// closeSocket ignores write errors, because the peer may already be gone.
func closeSocket(socket *websocket.Conn, code int) {
	_ = socket.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(time.Second))
	socket.Close()
}

// encodeEvent panics on failure, because every payload is a generated type.
func encodeEvent(event Event) []byte {
	frame, err := json.Marshal(event)
	if err != nil {
		panic(fmt.Errorf("encode event %s: %w", event.Type, err))
	}
	return frame
}
