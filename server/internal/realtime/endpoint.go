package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"log/slog"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/jonboulle/clockwork"
	"golang.org/x/time/rate"

	"saheli/server/internal/apigen"
	"saheli/server/internal/apperror"
)

const (
	// Small buffers keep the memory per connection low; a larger frame passes through in parts.
	socketBufferBytes = 512
	maxFrameBytes     = 8 << 10
	framesPerSecond   = 20
	frameBurst        = 100

	authTimeout = 10 * time.Second
)

var errMalformedFrame = apperror.ErrInvalidInput.WithMessage("frame is not a client event")

// Identity is the session behind a socket.
type Identity struct {
	UserID     uuid.UUID
	SessionID  uuid.UUID
	IsReviewer bool
}

func (i Identity) listRecipientIDs() []uuid.UUID {
	if i.IsReviewer {
		return []uuid.UUID{i.UserID, Reviewers}
	}
	return []uuid.UUID{i.UserID}
}

// Endpoint serves GET /ws.
type Endpoint struct {
	Hub   *Hub
	Clock clockwork.Clock
	Log   *slog.Logger
	// PublicHost is the host that phones connect to, which a proxy may not forward.
	PublicHost string
	// AllowOrigin, if not nil, admits browser origins besides the server's own.
	AllowOrigin func(origin string) bool
	// Identify returns an apperror.Error if token is refused.
	Identify func(ctx context.Context, token string) (Identity, error)
	// RecordPing receives a ping that has not been validated.
	RecordPing func(ctx context.Context, userID uuid.UUID, ping apigen.PingInput) error
}

type clientFrame struct {
	Type string          `json:"type"`
	Data json.RawMessage `json:"data"`
}

// ServeHTTP returns once the socket is authenticated, which frees the request's memory.
func (e *Endpoint) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	upgrader := websocket.Upgrader{
		ReadBufferSize:  socketBufferBytes,
		WriteBufferSize: socketBufferBytes,
		CheckOrigin:     e.checkOrigin,
	}
	socket, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return // Upgrade has written the error response.
	}
	socket.SetReadLimit(maxFrameBytes)

	identity, err := e.authenticate(request.Context(), socket)
	if _, isRefusal := errors.AsType[apperror.Error](err); isRefusal {
		closeSocket(socket, closeUnauthenticated)
		return
	}
	if err != nil {
		closeSocket(socket, websocket.CloseTryAgainLater)
		return
	}

	c := newConnection(socket, identity)
	c.enqueue(encodeEvent(Event{Type: "auth.ok", Data: apigen.ClockPayload{ServerTime: e.Clock.Now()}}))
	e.Hub.add(c)
	go e.readFrames(c)
}

// checkOrigin expects a phone to send the address that it connects to, or no origin.
func (e *Endpoint) checkOrigin(request *http.Request) bool {
	origin := request.Header.Get("Origin")
	_, host, _ := strings.Cut(origin, "://")
	return origin == "" || host == request.Host || host == e.PublicHost || (e.AllowOrigin != nil && e.AllowOrigin(origin))
}

func (e *Endpoint) authenticate(ctx context.Context, socket *websocket.Conn) (Identity, error) {
	if err := socket.SetReadDeadline(time.Now().Add(authTimeout)); err != nil {
		return Identity{}, err
	}
	_, content, err := socket.ReadMessage()
	if err := errors.Join(err, socket.SetReadDeadline(time.Time{})); err != nil {
		return Identity{}, err
	}
	var frame clientFrame
	var payload apigen.AuthPayload
	if json.Unmarshal(content, &frame) != nil || frame.Type != "auth" || json.Unmarshal(frame.Data, &payload) != nil {
		return Identity{}, errMalformedFrame
	}
	return e.Identify(ctx, payload.Token)
}

func (e *Endpoint) readFrames(c *connection) {
	defer e.Hub.remove(c)
	c.socket.SetPongHandler(func(string) error {
		c.recordRead()
		return nil
	})
	limiter := rate.NewLimiter(framesPerSecond, frameBurst)
	for {
		_, content, err := c.socket.ReadMessage()
		if err != nil {
			c.close(websocket.CloseGoingAway)
			return
		}
		c.recordRead()
		if !limiter.Allow() {
			c.close(websocket.ClosePolicyViolation)
			return
		}
		err = e.handleFrame(c, content)
		if refusal, ok := errors.AsType[apperror.Error](err); ok {
			c.enqueue(encodeEvent(Event{Type: "error", Data: refusal.Detail}))
		} else if err != nil {
			e.Log.Error("socket frame failed", "userId", c.identity.UserID, "error", err)
		}
	}
}

func (e *Endpoint) handleFrame(c *connection, content []byte) error {
	var frame clientFrame
	if json.Unmarshal(content, &frame) != nil {
		return errMalformedFrame
	}
	switch frame.Type {
	case "heartbeat":
		c.enqueue(encodeEvent(heartbeatEvent))
		return nil
	case "ping":
		var ping apigen.PingInput
		if json.Unmarshal(frame.Data, &ping) != nil {
			return errMalformedFrame
		}
		return e.RecordPing(context.Background(), c.identity.UserID, ping)
	default:
		return errMalformedFrame
	}
}
