package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgxlisten"
)

const listenReconnectDelay = 500 * time.Millisecond

// RunListener delivers the events of other instances until ctx ends.
func (b *Bus) RunListener(ctx context.Context, databaseURL string) {
	listener := pgxlisten.Listener{
		Connect:        func(ctx context.Context) (*pgx.Conn, error) { return pgx.Connect(ctx, databaseURL) },
		ReconnectDelay: listenReconnectDelay,
		LogError: func(ctx context.Context, err error) {
			if ctx.Err() == nil {
				b.log.Error("listening for events failed", "error", err)
			}
		},
	}
	listener.Handle(notifyChannel, notificationHandler{bus: b})
	// Listen returns only when ctx ends.
	_ = listener.Listen(ctx)
}

type notificationHandler struct {
	bus *Bus
}

func (h notificationHandler) HandleNotification(_ context.Context, notification *pgconn.Notification, _ *pgx.Conn) error {
	senderID, payload, _ := strings.Cut(notification.Payload, " ")
	if senderID == h.bus.instanceID {
		return nil
	}
	var envelopes []envelope
	if err := json.Unmarshal([]byte(payload), &envelopes); err != nil {
		return fmt.Errorf("decode batch: %w", err)
	}
	for _, message := range envelopes {
		h.bus.deliver(message)
	}
	return nil
}

// HandleBacklog runs after each connection. Events sent before it were lost, so clients refetch.
func (h notificationHandler) HandleBacklog(context.Context, string, *pgx.Conn) error {
	h.bus.cache.Clear()
	frame := encodeEvent(stateStaleEvent)
	h.bus.hub.forEachConnection(func(c *connection) { c.enqueue(frame) })
	return nil
}
