package review

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/account"
	"saheli/server/internal/apigen"
	"saheli/server/internal/apperror"
	"saheli/server/internal/model"
	"saheli/server/internal/realtime"
	"saheli/server/internal/ride"
	"saheli/server/internal/wallet"
)

var errNotCaptain = apperror.ErrNotFound.WithMessage("user is not a captain, so she has no wallet")

// SuspendUser suspends an account, cancels its open request and takes it offline.
// An active trip continues. An account that is already suspended keeps its
// reason. It returns the errors of lockSubject.
func (s *Service) SuspendUser(ctx context.Context, reviewerID, userID uuid.UUID, input apigen.AccountActionInput) error {
	err := s.Transactor.Run(ctx, func(tx *gorm.DB, events *realtime.Batch) error {
		user, err := lockSubject(tx, reviewerID, userID, input.ReportID)
		if err != nil || user.IsSuspended() {
			return err
		}
		if err := s.Accounts.SetSuspension(tx, user, &input.Reason); err != nil {
			return err
		}
		if err := ride.Withdraw(tx, events, userID); err != nil {
			return err
		}
		events.Add(userID, realtime.AccountUpdatedEvent)
		return recordAction(tx, events, model.AuditEntry{
			ReviewerID: reviewerID, Action: apigen.AuditActionSuspendUser,
			ReportID: input.ReportID, SubjectID: &userID, Note: input.Reason,
		})
	})
	if err != nil {
		return fmt.Errorf("suspend user %s: %w", userID, err)
	}
	return nil
}

// ReinstateUser lifts a suspension, if there is one. It returns the errors of lockSubject.
func (s *Service) ReinstateUser(ctx context.Context, reviewerID, userID uuid.UUID, input apigen.AccountActionInput) error {
	err := s.Transactor.Run(ctx, func(tx *gorm.DB, events *realtime.Batch) error {
		user, err := lockSubject(tx, reviewerID, userID, input.ReportID)
		if err != nil || !user.IsSuspended() {
			return err
		}
		if err := s.Accounts.SetSuspension(tx, user, nil); err != nil {
			return err
		}
		events.Add(userID, realtime.AccountUpdatedEvent)
		return recordAction(tx, events, model.AuditEntry{
			ReviewerID: reviewerID, Action: apigen.AuditActionReinstateUser,
			ReportID: input.ReportID, SubjectID: &userID, Note: input.Reason,
		})
	})
	if err != nil {
		return fmt.Errorf("reinstate user %s: %w", userID, err)
	}
	return nil
}

// AdjustWallet adds a correction to a captain's ledger, once for each input.ID.
// It returns the errors of lockSubject and wallet.Adjust.
func (s *Service) AdjustWallet(ctx context.Context, reviewerID, userID uuid.UUID, input apigen.AdjustmentInput) (apigen.WalletTransaction, error) {
	var transaction apigen.WalletTransaction
	err := s.Transactor.Run(ctx, func(tx *gorm.DB, events *realtime.Batch) error {
		user, err := lockSubject(tx, reviewerID, userID, input.ReportID)
		if err != nil {
			return err
		}
		if !user.HasRole(apigen.RoleCaptain) {
			return errNotCaptain
		}
		var isNew bool
		transaction, isNew, err = wallet.Adjust(tx, userID, input, s.Clock.Now())
		if err != nil || !isNew {
			return err
		}
		events.Add(userID, realtime.WalletUpdatedEvent)
		return recordAction(tx, events, model.AuditEntry{
			ReviewerID: reviewerID, Action: apigen.AuditActionAdjustWallet,
			ReportID: input.ReportID, SubjectID: &userID, Note: input.Reason, Amount: &input.Amount,
		})
	})
	if err != nil {
		return apigen.WalletTransaction{}, fmt.Errorf("adjust wallet of user %s: %w", userID, err)
	}
	return transaction, nil
}

// lockSubject locks the user whom an action affects. It returns REVIEW_CONFLICT_OF_INTEREST
// for the reviewer herself, and NOT_FOUND for an unknown user or one who is not a party of reportID.
func lockSubject(tx *gorm.DB, reviewerID, userID uuid.UUID, reportID *uuid.UUID) (model.User, error) {
	if userID == reviewerID {
		return model.User{}, errConflictOfInterest
	}
	if reportID != nil {
		if err := requireParty(tx, reviewerID, *reportID, userID); err != nil {
			return model.User{}, err
		}
	}
	return account.LockUser(tx, userID)
}
