// Package support owns reports and their replies, including SOS alerts.
package support

import (
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"saheli/server/internal/model"
	"saheli/server/internal/realtime"
	"saheli/server/internal/sms"
)

// Service applies the rules for the author of a report.
type Service struct {
	DB          *gorm.DB
	Clock       clockwork.Clock
	Events      *realtime.Bus
	Notifier    realtime.Notifier
	SMS         sms.Sender
	OnCallPhone string
}

// PublishReport tells the author and the reviewers that report changed. Call it after commit.
func PublishReport(events *realtime.Bus, report model.Report) {
	events.Publish(report.UserID, realtime.NewReportUpdatedEvent(report.ID))
	events.Publish(realtime.Reviewers, realtime.ReviewUpdatedEvent)
}
