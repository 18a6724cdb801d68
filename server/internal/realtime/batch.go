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
	steps []func(*Bus, Notifier)
}

// Add queues event for a user id or for Reviewers.
func (b *Batch) Add(recipientID uuid.UUID, event Event) {
	b.Defer(func(bus *Bus) { bus.Publish(recipientID, event) })
}

// Notify queues a notification.
func (b *Batch) Notify(recipientID uuid.UUID, notification apigen.Notification) {
	b.steps = append(b.steps, func(_ *Bus, notifier Notifier) { notifier.Notify(recipientID, notification) })
}

// Defer queues a function that publishes on the bus.
func (b *Batch) Defer(publish func(*Bus)) {
	b.steps = append(b.steps, func(bus *Bus, _ Notifier) { publish(bus) })
}

// Publish sends everything that was queued.
func (b *Batch) Publish(bus *Bus, notifier Notifier) {
	for _, step := range b.steps {
		step(bus, notifier)
	}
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
	events.Publish(t.Bus, t.Notifier)
	return nil
}
