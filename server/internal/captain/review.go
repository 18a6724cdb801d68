package captain

import (
	"context"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/account"
	"saheli/server/internal/apigen"
	"saheli/server/internal/apperror"
	"saheli/server/internal/audit"
	"saheli/server/internal/model"
	"saheli/server/internal/realtime"
)

var (
	errOwnApplication     = apperror.New(http.StatusForbidden, "REVIEW_CONFLICT_OF_INTEREST", "application is the reviewer's own")
	errApplicationChanged = apperror.New(http.StatusConflict, "APPLICATION_CHANGED", "application was resubmitted or decided after submittedAt")
)

// decision is a reviewer's verdict on the version submitted at submittedAt.
type decision struct {
	submittedAt  time.Time
	status       apigen.CaptainStatus
	action       apigen.AuditAction
	rejectReason *string
}

// ViewApplication returns an application to a reviewer and audits the view of its
// CNIC. It returns REVIEW_CONFLICT_OF_INTEREST, NOT_FOUND or APPLICATION_NOT_FOUND.
func (s *Service) ViewApplication(ctx context.Context, reviewerID, captainID uuid.UUID) (apigen.ReviewApplication, error) {
	var view apigen.ReviewApplication
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, record, err := lockForReview(tx, reviewerID, captainID)
		if err != nil {
			return err
		}
		entry := model.AuditEntry{ReviewerID: reviewerID, Action: apigen.AuditActionViewCnic, SubjectID: &captainID}
		if err := audit.Record(tx, entry); err != nil {
			return err
		}
		view.Application, view.SuspensionReason = record.NewApplicationView(user), user.SuspensionReason
		items, err := s.loadQueueItems(tx, []queueRow{{captainID, view.Application.Status, view.Application.SubmittedAt}})
		if err != nil {
			return err
		}
		view.Summary = items[0]
		view.AuditEntries, err = audit.ListBySubject(tx, captainID)
		return err
	})
	if err != nil {
		return apigen.ReviewApplication{}, fmt.Errorf("view application %s: %w", captainID, err)
	}
	return view, nil
}

// ApproveApplication approves the pending version that the reviewer saw; repeating it changes
// nothing. It returns the errors of ViewApplication, or APPLICATION_CHANGED.
func (s *Service) ApproveApplication(ctx context.Context, reviewerID, captainID uuid.UUID, input apigen.ApprovalInput) error {
	return s.applyDecision(ctx, reviewerID, captainID, decision{
		submittedAt: input.SubmittedAt,
		status:      apigen.CaptainStatusApproved,
		action:      apigen.AuditActionApproveCaptain,
	})
}

// RejectApplication is ApproveApplication for a rejection, whose reason the applicant sees.
func (s *Service) RejectApplication(ctx context.Context, reviewerID, captainID uuid.UUID, input apigen.RejectionInput) error {
	return s.applyDecision(ctx, reviewerID, captainID, decision{
		submittedAt:  input.SubmittedAt,
		status:       apigen.CaptainStatusRejected,
		action:       apigen.AuditActionRejectCaptain,
		rejectReason: new(strings.TrimSpace(input.Reason)),
	})
}

func (s *Service) applyDecision(ctx context.Context, reviewerID, captainID uuid.UUID, verdict decision) error {
	err := s.Transactor.Run(ctx, func(tx *gorm.DB, events *realtime.Batch) error {
		_, record, err := lockForReview(tx, reviewerID, captainID)
		if err != nil {
			return err
		}
		profile := record.Profile
		isSameVersion := profile.SubmittedAt.Equal(verdict.submittedAt)
		if isSameVersion && profile.Status == verdict.status {
			return nil
		}
		if !isSameVersion || profile.Status != apigen.CaptainStatusPending {
			return errApplicationChanged
		}
		err = tx.Model(&profile).Updates(map[string]any{"status": verdict.status, "reject_reason": verdict.rejectReason}).Error
		if err != nil {
			return err
		}
		events.Add(captainID, realtime.AccountUpdatedEvent)
		events.Add(realtime.Reviewers, realtime.ReviewUpdatedEvent)
		events.Notify(captainID, apigen.Notification{Kind: apigen.NotificationKindApplicationReviewed})
		return audit.Record(tx, model.AuditEntry{
			ReviewerID: reviewerID, Action: verdict.action, SubjectID: &captainID, Note: getOrZero(verdict.rejectReason),
		})
	})
	if err != nil {
		return fmt.Errorf("set application %s to %s: %w", captainID, verdict.status, err)
	}
	return nil
}

func lockForReview(tx *gorm.DB, reviewerID, captainID uuid.UUID) (model.User, Record, error) {
	if reviewerID == captainID {
		return model.User{}, Record{}, errOwnApplication
	}
	user, err := account.LockUser(tx, captainID)
	if err != nil {
		return model.User{}, Record{}, err
	}
	record, err := getRecord(tx, user)
	return user, record, err
}
