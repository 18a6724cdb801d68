package realtime

import (
	"encoding/json"
	"fmt"
	"sync"
	"time"

	"github.com/gorilla/websocket"
)

const (
	maxQueuedFrameCount = 64
	controlWriteTimeout = time.Second

	// A phone's network library answers a protocol ping even while the app's timers are paused.
	keepAliveAfter = 25 * time.Second
	readTimeout    = 60 * time.Second

	// closeUnauthenticated tells the app that its token is refused, so it must not reconnect.
	closeUnauthenticated = 4401
)

// connection is one authenticated socket. Its single writer goroutine runs only
// while frames are queued, and it has no timers: thousands of idle stacks and
// deadlines would cost the runtime memory and scheduling time.
type connection struct {
	socket   *websocket.Conn
	identity Identity

	mutex sync.Mutex
	// queue starts with the frame that is being written.
	queue      [][]byte
	lastReadAt time.Time
	isClosed   bool
}

func newConnection(socket *websocket.Conn, identity Identity) *connection {
	return &connection{socket: socket, identity: identity, lastReadAt: time.Now()}
}

// enqueue never blocks: a client whose queue is full is disconnected.
func (c *connection) enqueue(frame []byte) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	switch {
	case c.isClosed:
	case len(c.queue) == maxQueuedFrameCount:
		c.closeLocked(websocket.CloseTryAgainLater)
	default:
		if c.queue = append(c.queue, frame); len(c.queue) == 1 {
			go c.writeFrames(frame)
		}
	}
}

func (c *connection) writeFrames(first []byte) {
	for frame := first; frame != nil; frame = c.advanceQueue() {
		if err := c.socket.WriteMessage(websocket.TextMessage, frame); err != nil {
			c.close(websocket.CloseGoingAway)
			return
		}
	}
}

// advanceQueue drops the frame that was written, and returns the next one or nil.
func (c *connection) advanceQueue() []byte {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.queue = c.queue[1:]; len(c.queue) == 0 {
		c.queue = nil
		return nil
	}
	return c.queue[0]
}

func (c *connection) recordRead() {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.lastReadAt = time.Now()
}

// checkLiveness sends a protocol ping to a silent client, and disconnects it after readTimeout.
func (c *connection) checkLiveness(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if silence := now.Sub(c.lastReadAt); silence >= readTimeout {
		c.closeLocked(websocket.CloseGoingAway)
	} else if silence >= keepAliveAfter {
		go writeControl(c.socket, websocket.PingMessage, nil)
	}
}

// close never blocks. Closing the socket ends the reader, and a writer that is stalled.
func (c *connection) close(code int) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.closeLocked(code)
}

func (c *connection) closeLocked(code int) {
	if !c.isClosed {
		c.isClosed = true
		go closeSocket(c.socket, code)
	}
}

func closeSocket(socket *websocket.Conn, code int) {
	writeControl(socket, websocket.CloseMessage, websocket.FormatCloseMessage(code, ""))
	socket.Close()
}

// writeControl is safe alongside the writer. It ignores errors, because the peer may already be gone.
func writeControl(socket *websocket.Conn, messageType int, payload []byte) {
	_ = socket.WriteControl(messageType, payload, time.Now().Add(controlWriteTimeout))
}

// encodeEvent panics on failure, because every payload is a generated type.
func encodeEvent(event Event) []byte {
	frame, err := json.Marshal(event)
	if err != nil {
		panic(fmt.Errorf("encode event %s: %w", event.Type, err))
	}
	return frame
}
