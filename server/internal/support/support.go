// Package support owns reports and their replies, including SOS alerts.
package support

import (
	"net/http"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"saheli/server/internal/apperror"
	"saheli/server/internal/model"
	"saheli/server/internal/realtime"
	"saheli/server/internal/sms"
)

// ErrReportNotFound is also the answer for a report that the user may not see.
var ErrReportNotFound = apperror.New(http.StatusNotFound, "REPORT_NOT_FOUND", "report does not exist")

var (
	errTripNotFound  = apperror.New(http.StatusNotFound, "TRIP_NOT_FOUND", "trip does not exist")
	errReopenExpired = apperror.New(http.StatusConflict, "REPORT_REOPEN_EXPIRED", "report was closed more than 7 days ago")
	errSOSExpired    = apperror.New(http.StatusConflict, "SOS_EXPIRED", "trip ended more than 30 minutes before the alert")
)

// Service applies the rules for the author of a report.
type Service struct {
	DB          *gorm.DB
	Clock       clockwork.Clock
	Transactor  realtime.Transactor
	SMS         sms.Sender
	OnCallPhone string
}

// AnnounceReport tells the author and the reviewers that report changed.
func AnnounceReport(events *realtime.Batch, report model.Report) {
	events.Add(report.UserID, realtime.NewReportUpdatedEvent(report.ID))
	events.Add(realtime.Reviewers, realtime.ReviewUpdatedEvent)
}
