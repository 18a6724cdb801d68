package support

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/apigen"
	"saheli/server/internal/model"
)

// AssignReport puts a locked, unclosed report in review, which cancels its escalation.
func AssignReport(tx *gorm.DB, reportID, reviewerID uuid.UUID, now time.Time) error {
	return updateReport(tx, reportID, map[string]any{
		"status":      apigen.ReportStatusInReview,
		"assignee_id": reviewerID,
		"taken_at":    gorm.Expr("COALESCE(taken_at, ?)", now),
		"escalate_at": nil,
	})
}

// AddSupportReply stores a reviewer's reply to a locked report and marks the report unread.
func AddSupportReply(tx *gorm.DB, reply model.ReportReply) error {
	reply.FromSupport = true
	if err := tx.Create(&reply).Error; err != nil {
		return err
	}
	return updateReport(tx, reply.ReportID, map[string]any{"has_unread_reply": true})
}

// CloseReport closes a locked report.
func CloseReport(tx *gorm.DB, reportID uuid.UUID, now time.Time) error {
	return updateReport(tx, reportID, map[string]any{"status": apigen.ReportStatusClosed, "closed_at": now})
}

// reopenReport returns a report to the open queue, because its reviewer may no longer be on duty.
func reopenReport(tx *gorm.DB, reportID uuid.UUID) error {
	return updateReport(tx, reportID, map[string]any{
		"status": apigen.ReportStatusOpen, "assignee_id": nil, "taken_at": nil, "closed_at": nil,
	})
}

func updateReport(db *gorm.DB, reportID uuid.UUID, columns map[string]any) error {
	return db.Model(&model.Report{}).Where("id = ?", reportID).Updates(columns).Error
}
