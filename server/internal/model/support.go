package model

import (
	"time"

	"github.com/google/uuid"

	"saheli/server/internal/apigen"
)

// Report is a problem report or an SOS alert. The database generates Number and Priority.
type Report struct {
	ID             uuid.UUID
	Number         int64 `gorm:"->"`
	UserID         uuid.UUID
	TripID         *uuid.UUID
	OtherUserID    *uuid.UUID
	Category       apigen.ReportCategory
	Source         apigen.ReportSource
	Priority       int32 `gorm:"->"`
	Description    string
	CancelReason   *apigen.CancelReason
	Lat            *float64
	Lng            *float64
	Status         apigen.ReportStatus
	AssigneeID     *uuid.UUID
	HasUnreadReply bool
	CreatedAt      time.Time
	TakenAt        *time.Time
	ClosedAt       *time.Time
	EscalateAt     *time.Time
}

// ReportReply is one message in a report's thread.
type ReportReply struct {
	ID          uuid.UUID
	ReportID    uuid.UUID
	AuthorID    uuid.UUID
	FromSupport bool
	Body        string
	CreatedAt   time.Time
}

// AuditEntry records one reviewer action. SubjectID is the user whom it affected.
type AuditEntry struct {
	ID         uuid.UUID
	ReviewerID uuid.UUID
	Action     apigen.AuditAction
	ReportID   *uuid.UUID
	SubjectID  *uuid.UUID
	Note       string
	Amount     *int
	CreatedAt  time.Time
}
