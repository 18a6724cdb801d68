package realtime

import (
	"github.com/google/uuid"

	"saheli/server/internal/apigen"
)

// Notifier asks for a user's attention. A failed delivery is not reported,
// because the app also refetches its state.
type Notifier interface {
	Notify(recipientID uuid.UUID, notification apigen.Notification)
}

type socketNotifier struct {
	bus *Bus
}

// NewSocketNotifier returns a Notifier that delivers over the recipient's sockets.
func NewSocketNotifier(bus *Bus) Notifier {
	return socketNotifier{bus: bus}
}

func (n socketNotifier) Notify(recipientID uuid.UUID, notification apigen.Notification) {
	n.bus.Publish(recipientID, Event{Type: "notification", Data: notification})
}
