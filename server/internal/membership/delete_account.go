package membership

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/account"
	"saheli/server/internal/audit"
	"saheli/server/internal/auth"
	"saheli/server/internal/captain"
	"saheli/server/internal/model"
	"saheli/server/internal/realtime"
	"saheli/server/internal/ride"
	"saheli/server/internal/support"
	"saheli/server/internal/trip"
	"saheli/server/internal/wallet"
)

// DeleteAccount closes her account and revokes its sessions. It then erases her personal
// data, unless an unclosed safety report involves her. It returns TRIP_ALREADY_ACTIVE.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	if err := s.closeAccount(ctx, userID); err != nil {
		return fmt.Errorf("close account %s: %w", userID, err)
	}
	// Her token is already revoked, so EraseClosedAccounts retries a failure for her.
	if err := s.eraseAccount(context.WithoutCancel(ctx), userID); err != nil {
		s.Log.Error("erasure failed", "error", err)
	}
	return nil
}

// EraseClosedAccounts erases the closed accounts whose safety reports have closed since.
func (s *Service) EraseClosedAccounts(ctx context.Context) error {
	var userIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Model(&model.User{}).
		Where("deleted_at IS NOT NULL AND erased_at IS NULL").Pluck("id", &userIDs).Error
	if err != nil {
		return fmt.Errorf("find closed accounts: %w", err)
	}
	var failures []error
	for _, userID := range userIDs {
		failures = append(failures, s.eraseAccount(ctx, userID))
	}
	return errors.Join(failures...)
}

func (s *Service) closeAccount(ctx context.Context, userID uuid.UUID) error {
	return s.Transactor.Run(ctx, func(tx *gorm.DB, events *realtime.Batch) error {
		user, err := account.LockOpenUser(tx, userID)
		if err != nil {
			return err
		}
		if err := trip.RequireNoActiveTrip(tx, userID); err != nil {
			return err
		}
		if err := ride.Withdraw(tx, events, userID); err != nil {
			return err
		}
		if err := auth.RevokeUserSessions(tx, events, userID); err != nil {
			return err
		}
		events.Add(realtime.Reviewers, realtime.ReviewUpdatedEvent)
		return s.Accounts.CloseUser(tx, user)
	})
}

func (s *Service) eraseAccount(ctx context.Context, userID uuid.UUID) error {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := account.LockUser(tx, userID)
		if err != nil || user.ErasedAt != nil {
			return err
		}
		if isDeferred, err := support.HasUnclosedSafetyReport(tx, userID); err != nil || isDeferred {
			return err
		}
		if err := ride.EraseUserData(tx, userID, s.Clock.Now()); err != nil {
			return err
		}
		// Uploads come last, because a rollback cannot restore their files.
		for _, eraseUserData := range []func(*gorm.DB, uuid.UUID) error{
			wallet.EraseUserData,
			support.EraseUserData,
			audit.EraseUserData,
			captain.EraseUserData,
			s.Accounts.EraseUserData,
			s.Uploads.EraseUserData,
		} {
			if err := eraseUserData(tx, userID); err != nil {
				return err
			}
		}
		return nil
	})
	if err != nil {
		return fmt.Errorf("erase account %s: %w", userID, err)
	}
	return nil
}
