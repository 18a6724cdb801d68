package account

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/apigen"
	"saheli/server/internal/apperror"
	"saheli/server/internal/database"
	"saheli/server/internal/model"
	"saheli/server/internal/textinput"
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

// GrantReviewer gives the reviewer role to the open account of a typed phone.
// It returns the errors of textinput.ParsePhone, or NOT_FOUND.
func GrantReviewer(db *gorm.DB, typedPhone string) error {
	phone, err := textinput.ParsePhone(typedPhone)
	if err != nil {
		return err
	}
	return db.Transaction(func(tx *gorm.DB) error {
		notFound := apperror.ErrNotFound.WithMessage("phone has no account; sign in with it first")
		user, err := database.TakeOr[model.User](selectOpenAccount(tx, phone).Clauses(database.ForUpdate), notFound)
		if err != nil {
			return err
		}
		AddRole(&user, apigen.RoleReviewer)
		return SaveUser(tx, user)
	})
}

// CloseUser marks a locked user as deleted, which frees her phone for a new account.
func (s *Service) CloseUser(tx *gorm.DB, user model.User) error {
	if err := tx.Model(&user).Update("deleted_at", s.Clock.Now()).Error; err != nil || !user.IsSuspended() {
		return err
	}
	return s.retainSuspension(tx, user)
}

// EraseUserData removes the name, phone, suspension reason and saved places of a closed account.
func (s *Service) EraseUserData(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Where("user_id = ?", userID).Delete(&model.SavedPlace{}).Error; err != nil {
		return fmt.Errorf("erase saved places: %w", err)
	}
	return tx.Exec(`
		UPDATE users SET phone = '', name = '', gender_declared = NULL, erased_at = ?,
			suspension_reason = CASE WHEN suspension_reason IS NOT NULL THEN '' END
		WHERE id = ?`, s.Clock.Now(), userID).Error
}
