package account

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/apigen"
	"saheli/server/internal/apperror"
	"saheli/server/internal/database"
	"saheli/server/internal/model"
)

// LockOpenUser is LockUser for an account that must not be deleted. It returns NOT_FOUND.
func LockOpenUser(tx *gorm.DB, userID uuid.UUID) (model.User, error) {
	query := tx.Clauses(database.ForUpdate).Where("id = ? AND deleted_at IS NULL", userID)
	return database.TakeOr[model.User](query, apperror.ErrNotFound)
}

// AddRole adds role to user in memory, unless she holds it.
func AddRole(user *model.User, role apigen.Role) {
	if !user.HasRole(role) {
		user.Roles = append(slices.Clip(user.Roles), role)
	}
}

// SaveUser stores the name, declaration and roles of a locked user.
func SaveUser(tx *gorm.DB, user model.User) error {
	return tx.Select("name", "gender_declared", "roles", "active_role").Updates(&user).Error
}

// SetSuspension suspends a locked user with reason, or reinstates her if reason
// is nil. Reinstatement also removes the markers of her phone and CNIC.
func (s *Service) SetSuspension(tx *gorm.DB, user model.User, reason *string) error {
	if err := tx.Model(&user).Update("suspension_reason", reason).Error; err != nil {
		return err
	}
	// The markers of an open account are written when it is deleted.
	if reason != nil && user.DeletedAt == nil {
		return nil
	}
	return s.setMarkers(tx, user, reason != nil)
}
