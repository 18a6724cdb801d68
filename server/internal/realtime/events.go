// Package realtime delivers events to the sockets of every server instance.
// PostgreSQL holds the state and events only announce it, so delivery is best effort.
package realtime

import (
	"github.com/google/uuid"

	"saheli/server/internal/apigen"
)

// Event is one frame. ServerEvents in openapi.yaml gives the Data of each Type.
type Event struct {
	Type string `json:"type"`
	Data any    `json:"data"`
}

// Events that carry no data.
var (
	AccountUpdatedEvent = Event{Type: "account.updated", Data: struct{}{}}
	ReviewUpdatedEvent  = Event{Type: "review.updated", Data: struct{}{}}
	WalletUpdatedEvent  = Event{Type: "wallet.updated", Data: struct{}{}}

	heartbeatEvent  = Event{Type: "heartbeat", Data: struct{}{}}
	stateStaleEvent = Event{Type: "state.stale", Data: struct{}{}}
)

// NewReportUpdatedEvent tells a report's author that its status or thread changed.
func NewReportUpdatedEvent(reportID uuid.UUID) Event {
	return Event{Type: "report.updated", Data: apigen.ReportPayload{ReportID: reportID}}
}
