package membership

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/account"
	"saheli/server/internal/apigen"
	"saheli/server/internal/apperror"
	"saheli/server/internal/captain"
	"saheli/server/internal/model"
	"saheli/server/internal/realtime"
)

// SubmitApplication sends her application for review, which takes an approved captain
// offline. Repeating a pending or approved application changes nothing. It returns the
// errors of captain.ParseApplication and captain.SaveApplication, REGISTRATION_INCOMPLETE,
// ACCOUNT_SUSPENDED, REQUEST_ALREADY_OPEN or TRIP_ALREADY_ACTIVE.
func (s *Service) SubmitApplication(ctx context.Context, userID uuid.UUID, typedInput apigen.ApplicationInput) (apigen.Application, error) {
	input, err := s.Captains.ParseApplication(typedInput)
	if err != nil {
		return apigen.Application{}, err
	}
	var application apigen.Application
	err = s.Transactor.Run(ctx, func(tx *gorm.DB, events *realtime.Batch) error {
		user, err := lockApplicant(tx, userID)
		if err != nil {
			return err
		}
		previous, err := captain.FindRecord(tx, userID)
		if err != nil {
			return err
		}
		if previous != nil && previous.IsRepeatedBy(user, input) {
			application = previous.NewApplicationView(user)
			return nil
		}

		if err := takeIdleUserOffline(tx, events, userID, s.Clock.Now()); err != nil {
			return err
		}
		record, err := s.Captains.SaveApplication(tx, userID, previous, input)
		if err != nil {
			return err
		}
		if err := s.Accounts.InheritSuspension(tx, &user, input.Cnic); err != nil {
			return err
		}
		user.Name = input.Name
		account.AddRole(&user, apigen.RoleCaptain)
		application = record.NewApplicationView(user)
		events.Add(userID, realtime.AccountUpdatedEvent)
		events.Add(realtime.Reviewers, realtime.ReviewUpdatedEvent)
		return account.SaveUser(tx, user)
	})
	if err != nil {
		return apigen.Application{}, fmt.Errorf("submit application of user %s: %w", userID, err)
	}
	return application, nil
}

func lockApplicant(tx *gorm.DB, userID uuid.UUID) (model.User, error) {
	user, err := account.LockOpenUser(tx, userID)
	switch {
	case err != nil:
		return user, err
	case user.ActiveRole == nil:
		return user, errRegistrationIncomplete
	case user.IsSuspended():
		return user, apperror.ErrSuspended
	default:
		return user, nil
	}
}
