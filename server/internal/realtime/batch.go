package realtime

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/apigen"
)

// Batch collects the events of a transaction, which are published in order
// after it commits. The zero value is empty.
type Batch struct {
	steps []func(Transactor)
}

// Add queues event for a user id or for Reviewers.
func (b *Batch) Add(recipientID uuid.UUID, event Event) {
	b.steps = append(b.steps, func(t Transactor) { t.Bus.Publish(recipientID, event) })
}

// Notify queues a notification.
func (b *Batch) Notify(recipientID uuid.UUID, notification apigen.Notification) {
	b.steps = append(b.steps, func(t Transactor) { t.Notifier.Notify(recipientID, notification) })
}

// CloseSession queues the closing of a revoked session's sockets.
func (b *Batch) CloseSession(userID, sessionID uuid.UUID) {
	b.steps = append(b.steps, func(t Transactor) { t.Bus.CloseSession(userID, sessionID) })
}

// InvalidateUser queues the eviction of userID from the UserCache of every instance.
func (b *Batch) InvalidateUser(userID uuid.UUID) {
	b.steps = append(b.steps, func(t Transactor) { t.Bus.send(envelope{RecipientID: userID, IsInvalidation: true}) })
}

// Transactor runs transactions that announce their changes.
type Transactor struct {
	DB       *gorm.DB
	Bus      *Bus
	Notifier Notifier
}

// Run calls change in a transaction, and publishes its events only if that commits.
func (t Transactor) Run(ctx context.Context, change func(tx *gorm.DB, events *Batch) error) error {
	var events Batch
	if err := t.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return change(tx, &events) }); err != nil {
		return err
	}
	for _, step := range events.steps {
		step(t)
	}
	return nil
}
