package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/jobs"
)

const (
	notifyChannel  = "saheli_events"
	notifyInterval = 10 * time.Millisecond
	notifyTimeout  = 5 * time.Second
	// maxBatchBytes leaves room for the instance id within NOTIFY's 8,000 bytes.
	maxBatchBytes    = 7800
	envelopeOverhead = 100
	// maxPendingCount bounds memory while the database is unreachable.
	maxPendingCount = 50_000
)

// envelope carries a frame, the revocation of a session, or a cache invalidation, for one recipient.
type envelope struct {
	RecipientID      uuid.UUID       `json:"r"`
	Frame            json.RawMessage `json:"f,omitempty"`
	RevokedSessionID uuid.UUID       `json:"s,omitzero"`
	IsInvalidation   bool            `json:"c,omitempty"`
}

// UserCache is an instance's in-memory copy of data about users.
type UserCache interface {
	Evict(userID uuid.UUID)
	Clear()
}

// Bus delivers to this instance's sockets at once, and to other instances in batches.
type Bus struct {
	db         *gorm.DB
	hub        *Hub
	cache      UserCache
	log        *slog.Logger
	instanceID string

	mutex   sync.Mutex
	pending []envelope
}

// NewBus returns a bus that reaches other instances while RunPublisher and RunListener run.
func NewBus(db *gorm.DB, hub *Hub, cache UserCache, log *slog.Logger) *Bus {
	return &Bus{db: db, hub: hub, cache: cache, log: log, instanceID: uuid.NewString()}
}

// Publish sends event to a user id or to Reviewers without blocking. Call it
// after the transaction that the event announces has committed.
func (b *Bus) Publish(recipientID uuid.UUID, event Event) {
	b.send(envelope{RecipientID: recipientID, Frame: encodeEvent(event)})
}

// CloseSession closes the sockets of a revoked session on every instance.
func (b *Bus) CloseSession(userID, sessionID uuid.UUID) {
	b.send(envelope{RecipientID: userID, RevokedSessionID: sessionID})
}

func (b *Bus) deliver(message envelope) {
	if message.IsInvalidation {
		b.cache.Evict(message.RecipientID)
	} else {
		b.hub.deliver(message)
	}
}

func (b *Bus) send(message envelope) {
	b.deliver(message)

	if len(message.Frame)+envelopeOverhead > maxBatchBytes {
		message.Frame = encodeEvent(stateStaleEvent)
	}
	b.mutex.Lock()
	defer b.mutex.Unlock()
	if len(b.pending) < maxPendingCount {
		b.pending = append(b.pending, message)
	}
}

// RunPublisher forwards pending events to the other instances until ctx ends.
func (b *Bus) RunPublisher(ctx context.Context) {
	jobs.RepeatFlush(ctx, notifyInterval, func(ctx context.Context) {
		if err := b.flush(ctx); err != nil {
			b.log.Error("forwarding events failed", "error", err)
		}
	})
}

func (b *Bus) flush(ctx context.Context) error {
	b.mutex.Lock()
	envelopes := b.pending
	b.pending = nil
	b.mutex.Unlock()
	if len(envelopes) == 0 {
		return nil
	}

	var payloads []string
	for _, group := range splitBySize(envelopes) {
		payload, err := json.Marshal(group)
		if err != nil {
			return fmt.Errorf("encode batch: %w", err)
		}
		// The prefix lets this instance skip its own batch without decoding it.
		payloads = append(payloads, b.instanceID+" "+string(payload))
	}
	ctx, cancel := context.WithTimeout(ctx, notifyTimeout)
	defer cancel()
	return b.db.WithContext(ctx).
		Exec("SELECT pg_notify($1, payload) FROM unnest($2::text[]) AS payload", notifyChannel, payloads).Error
}

func splitBySize(envelopes []envelope) [][]envelope {
	var groups [][]envelope
	startIndex, byteCount := 0, 0
	for index, message := range envelopes {
		size := len(message.Frame) + envelopeOverhead
		if byteCount+size > maxBatchBytes {
			groups = append(groups, envelopes[startIndex:index])
			startIndex, byteCount = index, 0
		}
		byteCount += size
	}
	return append(groups, envelopes[startIndex:])
}
