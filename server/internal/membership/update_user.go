package membership

import (
	"context"
	"fmt"
	"net/http"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/account"
	"saheli/server/internal/apigen"
	"saheli/server/internal/apperror"
	"saheli/server/internal/captain"
	"saheli/server/internal/model"
	"saheli/server/internal/realtime"
)

var errRegistrationIncomplete = apperror.New(http.StatusBadRequest, "REGISTRATION_INCOMPLETE", "registration requires name, genderDeclared and activeRole")

// UpdateUser completes registration, renames the user or switches her role. It
// returns REGISTRATION_INCOMPLETE, FORBIDDEN, CAPTAIN_NOT_APPROVED,
// REQUEST_ALREADY_OPEN or TRIP_ALREADY_ACTIVE.
func (s *Service) UpdateUser(ctx context.Context, userID uuid.UUID, input apigen.UserInput) (apigen.User, error) {
	var user model.User
	err := s.Transactor.Run(ctx, func(tx *gorm.DB, events *realtime.Batch) (err error) {
		if user, err = account.LockOpenUser(tx, userID); err != nil {
			return err
		}
		switch {
		case user.ActiveRole == nil:
			err = registerUser(&user, input)
		case input.ActiveRole != nil && !user.IsActingAs(*input.ActiveRole):
			err = s.switchRole(tx, events, &user, *input.ActiveRole)
		}
		if err != nil {
			return err
		}
		if input.Name != nil {
			user.Name = strings.TrimSpace(*input.Name)
		}
		events.Add(userID, realtime.AccountUpdatedEvent)
		return account.SaveUser(tx, user)
	})
	if err != nil {
		return apigen.User{}, fmt.Errorf("update user %s: %w", userID, err)
	}
	return account.NewUserView(user), nil
}

func registerUser(user *model.User, input apigen.UserInput) error {
	if input.Name == nil || input.GenderDeclared == nil || input.ActiveRole == nil {
		return errRegistrationIncomplete
	}
	if err := checkReviewerGrant(*user, *input.ActiveRole); err != nil {
		return err
	}
	account.AddRole(user, apigen.RolePassenger)
	account.AddRole(user, *input.ActiveRole)
	user.GenderDeclared, user.ActiveRole = input.GenderDeclared, input.ActiveRole
	return nil
}

func (s *Service) switchRole(tx *gorm.DB, events *realtime.Batch, user *model.User, role apigen.Role) error {
	if err := checkReviewerGrant(*user, role); err != nil {
		return err
	}
	if role == apigen.RoleCaptain {
		record, err := captain.FindRecord(tx, user.ID)
		if err != nil {
			return err
		}
		if record == nil || record.GetStatus(*user) != apigen.CaptainStatusApproved {
			return captain.ErrNotApproved
		}
	}
	user.ActiveRole = &role
	return takeIdleUserOffline(tx, events, user.ID, s.Clock.Now())
}

func checkReviewerGrant(user model.User, role apigen.Role) error {
	if role == apigen.RoleReviewer && !user.HasRole(role) {
		return apperror.ErrForbidden.WithMessage("user was not granted role %s", role)
	}
	return nil
}
