// Package account owns users, their saved places and suspension markers.
package account

import (
	"crypto/hmac"
	"crypto/sha256"
	"fmt"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"saheli/server/internal/apigen"
	"saheli/server/internal/apperror"
	"saheli/server/internal/database"
	"saheli/server/internal/model"
)

// Service applies the account rules.
type Service struct {
	DB            *gorm.DB
	Clock         clockwork.Clock
	IdentifierKey []byte
}

// HashIdentifier returns the keyed hash that stands for a phone number or a CNIC.
func (s *Service) HashIdentifier(identifier string) []byte {
	mac := hmac.New(sha256.New, s.IdentifierKey)
	mac.Write([]byte(identifier))
	return mac.Sum(nil)
}

// FindOrCreateUser returns the open account of phone. A new account starts
// suspended if an account with that phone was deleted while suspended.
func (s *Service) FindOrCreateUser(tx *gorm.DB, phone string) (model.User, error) {
	err := tx.Exec(`
		INSERT INTO users (id, phone, created_at, suspension_reason)
		VALUES ($1, $2, $3, (SELECT '' FROM suspension_markers WHERE identifier_hash = $4))
		ON CONFLICT (phone) WHERE deleted_at IS NULL DO NOTHING`,
		uuid.New(), phone, s.Clock.Now(), s.HashIdentifier(phone)).Error
	if err != nil {
		return model.User{}, fmt.Errorf("create user: %w", err)
	}
	return database.TakeOr[model.User](selectOpenAccount(tx, phone), apperror.ErrNotFound)
}

// LockUser locks and returns a user, deleted or not. The lock serializes every
// change to her requests, offers, trips and availability. It returns NOT_FOUND.
func LockUser(tx *gorm.DB, userID uuid.UUID) (model.User, error) {
	return database.TakeOr[model.User](tx.Clauses(database.ForUpdate).Where("id = ?", userID), apperror.ErrNotFound)
}

// NewUserView returns user as she sees herself.
func NewUserView(user model.User) apigen.User {
	return apigen.User{
		ID:               user.ID,
		Phone:            user.Phone,
		Name:             user.Name,
		GenderDeclared:   user.GenderDeclared,
		Roles:            user.Roles,
		ActiveRole:       user.ActiveRole,
		SuspensionReason: user.SuspensionReason,
		CreatedAt:        user.CreatedAt,
	}
}
