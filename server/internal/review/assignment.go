package review

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/apigen"
	"saheli/server/internal/audit"
	"saheli/server/internal/model"
	"saheli/server/internal/realtime"
	"saheli/server/internal/support"
)

// TakeReport assigns a report to the reviewer. It returns REPORT_CLOSED, and
// REPORT_ALREADY_TAKEN if another reviewer has it and input.TakeOver is not set.
func (s *Service) TakeReport(ctx context.Context, reviewerID, reportID uuid.UUID, input apigen.TakeInput) error {
	err := s.Transactor.Run(ctx, func(tx *gorm.DB, events *realtime.Batch) error {
		report, err := lockReport(tx, reviewerID, reportID)
		entry := model.AuditEntry{ReviewerID: reviewerID, ReportID: &reportID, SubjectID: report.AssigneeID}
		switch {
		case err != nil:
			return err
		case report.Status == apigen.ReportStatusClosed:
			return errClosed
		case report.AssigneeID == nil:
			entry.Action = apigen.AuditActionTakeReport
		case *report.AssigneeID == reviewerID:
			return nil
		case input.TakeOver != nil && *input.TakeOver:
			entry.Action = apigen.AuditActionTakeOverReport
		default:
			return errAlreadyTaken
		}
		if err := support.AssignReport(tx, reportID, reviewerID, s.Clock.Now()); err != nil {
			return err
		}
		support.AnnounceReport(events, report)
		return audit.Record(tx, entry)
	})
	if err != nil {
		return fmt.Errorf("take report %s: %w", reportID, err)
	}
	return nil
}

// AnswerReport adds the assignee's reply, notifies the author, and closes the
// report if input.Close is set. Repeating input.ID changes nothing. It returns
// REPORT_NOT_TAKEN, REPORT_ALREADY_TAKEN, REPORT_CLOSED or ID_CONFLICT.
func (s *Service) AnswerReport(ctx context.Context, reviewerID, reportID uuid.UUID, input apigen.AnswerInput) error {
	reply := model.ReportReply{ID: input.ID, ReportID: reportID, AuthorID: reviewerID, Body: input.Body}
	err := s.Transactor.Run(ctx, func(tx *gorm.DB, events *realtime.Batch) error {
		report, err := lockReport(tx, reviewerID, reportID)
		if err != nil {
			return err
		}
		if isStored, err := support.IsReplyStored(tx, reply); isStored || err != nil {
			return err
		}
		if err := requireAssignee(report, reviewerID); err != nil {
			return err
		}
		if err := support.AddSupportReply(tx, reply); err != nil {
			return err
		}
		action := apigen.AuditActionAnswerReport
		if input.Close != nil && *input.Close {
			action = apigen.AuditActionCloseReport
			if err := support.CloseReport(tx, reportID, s.Clock.Now()); err != nil {
				return err
			}
		}
		support.AnnounceReport(events, report)
		events.Notify(report.UserID, apigen.Notification{Kind: apigen.NotificationKindReportReply, ReportID: &reportID})
		return audit.Record(tx, model.AuditEntry{ReviewerID: reviewerID, Action: action, ReportID: &reportID})
	})
	if err != nil {
		return fmt.Errorf("answer report %s: %w", reportID, err)
	}
	return nil
}

func requireAssignee(report model.Report, reviewerID uuid.UUID) error {
	switch {
	case report.Status == apigen.ReportStatusClosed:
		return errClosed
	case report.AssigneeID == nil:
		return errNotTaken
	case *report.AssigneeID != reviewerID:
		return errAlreadyTaken
	default:
		return nil
	}
}
