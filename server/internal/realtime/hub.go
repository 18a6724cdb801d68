package realtime

import (
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
)

// maxSocketsPerUser bounds what one account can hold open. A further socket closes the oldest.
const maxSocketsPerUser = 8

const closePollInterval = 10 * time.Millisecond

// Reviewers is the recipient id that addresses every connected reviewer.
var Reviewers = uuid.Max

// Hub indexes this instance's sockets by recipient id.
type Hub struct {
	mutex       sync.RWMutex
	connections map[uuid.UUID][]*connection
}

// NewHub returns a hub without sockets.
func NewHub() *Hub {
	return &Hub{connections: map[uuid.UUID][]*connection{}}
}

// ListSessionIDs returns the session of each open socket.
func (h *Hub) ListSessionIDs() []uuid.UUID {
	var sessionIDs []uuid.UUID
	h.forEachConnection(func(c *connection) { sessionIDs = append(sessionIDs, c.identity.SessionID) })
	return sessionIDs
}

// CloseAll tells every client to reconnect, which sends it to another instance.
// It returns once every socket is closed and its last frame is handled.
func (h *Hub) CloseAll() {
	for len(h.ListSessionIDs()) > 0 {
		h.forEachConnection(func(c *connection) { c.close(websocket.CloseGoingAway) })
		time.Sleep(closePollInterval)
	}
}

// CheckLiveness pings the sockets that are silent at the wall-clock time now, and closes those that stay silent.
func (h *Hub) CheckLiveness(now time.Time) {
	h.forEachConnection(func(c *connection) { c.checkLiveness(now) })
}

func (h *Hub) add(c *connection) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if existing := h.connections[c.identity.UserID]; len(existing) >= maxSocketsPerUser {
		existing[len(existing)-maxSocketsPerUser].close(websocket.ClosePolicyViolation)
	}
	for _, recipientID := range c.identity.listRecipientIDs() {
		h.connections[recipientID] = append(h.connections[recipientID], c)
	}
}

func (h *Hub) remove(c *connection) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, recipientID := range c.identity.listRecipientIDs() {
		remaining := slices.DeleteFunc(h.connections[recipientID], func(other *connection) bool { return other == c })
		if len(remaining) == 0 {
			delete(h.connections, recipientID)
		} else {
			h.connections[recipientID] = remaining
		}
	}
}

func (h *Hub) deliver(message envelope) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, c := range h.connections[message.RecipientID] {
		switch message.RevokedSessionID {
		case uuid.Nil:
			c.enqueue(message.Frame)
		case c.identity.SessionID:
			c.close(closeUnauthenticated)
		}
	}
}

// CloseSessions closes this instance's sockets that belong to one of sessionIDs.
func (h *Hub) CloseSessions(sessionIDs []uuid.UUID) {
	h.forEachConnection(func(c *connection) {
		if slices.Contains(sessionIDs, c.identity.SessionID) {
			c.close(closeUnauthenticated)
		}
	})
}

func (h *Hub) forEachConnection(visit func(*connection)) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for recipientID, connections := range h.connections {
		if recipientID == Reviewers {
			continue
		}
		for _, c := range connections {
			visit(c)
		}
	}
}
