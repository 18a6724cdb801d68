package main

import (
	"context"
	"log/slog"
	"sync"

	"github.com/google/uuid"

	"saheli/server/internal/apigen"
	"saheli/server/internal/realtime"
	"saheli/server/test/fixture"
)

const maxRecordedNotificationCount = 100

// loggingSender prints each text instead of sending it.
type loggingSender struct {
	*fixture.SMSSender
}

func (s loggingSender) Send(ctx context.Context, channel apigen.Channel, phone, text string) error {
	slog.Info("text message", "channel", channel, "phone", phone, "text", text)
	return s.SMSSender.Send(ctx, channel, phone, text)
}

type recordedNotification struct {
	RecipientID  uuid.UUID           `json:"recipientId"`
	Notification apigen.Notification `json:"notification"`
}

// recordingNotifier keeps the latest notifications, and still delivers them to the app.
type recordingNotifier struct {
	socketNotifier realtime.Notifier

	mutex    sync.Mutex
	recorded []recordedNotification
}

func (n *recordingNotifier) connectBus(bus *realtime.Bus) realtime.Notifier {
	n.socketNotifier = realtime.NewSocketNotifier(bus)
	return n
}

func (n *recordingNotifier) Notify(recipientID uuid.UUID, notification apigen.Notification) {
	n.socketNotifier.Notify(recipientID, notification)

	n.mutex.Lock()
	defer n.mutex.Unlock()
	n.recorded = append(n.recorded, recordedNotification{recipientID, notification})
	n.recorded = n.recorded[max(0, len(n.recorded)-maxRecordedNotificationCount):]
}

func (n *recordingNotifier) listRecorded() []recordedNotification {
	n.mutex.Lock()
	defer n.mutex.Unlock()
	return append([]recordedNotification{}, n.recorded...)
}
