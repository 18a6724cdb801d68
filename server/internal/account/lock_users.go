package account

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/database"
)

// LockUsers takes the lock of LockUser for several users, in the order of their ids.
func LockUsers(tx *gorm.DB, userIDs ...uuid.UUID) error {
	var lockedIDs []uuid.UUID
	return tx.Table("users").Clauses(database.ForUpdate).Where("id IN ?", userIDs).Order("id").Pluck("id", &lockedIDs).Error
}
