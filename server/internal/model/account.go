// Package model maps the database tables to structs. Enumerations come from
// apigen, so that the contract and the database share one set of values.
package model

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"saheli/server/internal/apigen"
)

// User is an account. DeletedAt closes it, and ErasedAt records that its personal data is gone.
type User struct {
	ID               uuid.UUID
	Phone            string
	Name             string
	GenderDeclared   *apigen.Gender
	Roles            []apigen.Role `gorm:"serializer:json"`
	ActiveRole       *apigen.Role
	SuspensionReason *string
	CreatedAt        time.Time
	DeletedAt        *time.Time
	ErasedAt         *time.Time
}

// HasRole reports whether the user holds role, whichever role is active.
func (u User) HasRole(role apigen.Role) bool {
	return slices.Contains(u.Roles, role)
}

// IsActingAs reports whether role is the user's active role.
func (u User) IsActingAs(role apigen.Role) bool {
	return u.ActiveRole != nil && *u.ActiveRole == role
}

// IsSuspended reports whether a reviewer has suspended the account.
func (u User) IsSuspended() bool {
	return u.SuspensionReason != nil
}

// Session is one sign-in. Deleting the row revokes its token.
type Session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	CreatedAt time.Time
	ExpiresAt time.Time
}

// SignInChallenge holds the current code and the limits of one phone number.
type SignInChallenge struct {
	PhoneHash    []byte `gorm:"primaryKey"`
	CodeHash     []byte
	AttemptCount int
	SendTimes    []time.Time `gorm:"serializer:json"`
	LockedUntil  *time.Time
	ExpiresAt    time.Time
}

// SuspensionMarker keeps a suspension in force after its account is deleted.
type SuspensionMarker struct {
	IdentifierHash []byte `gorm:"primaryKey"`
	CreatedAt      time.Time
}

// SavedPlace is a destination that a user has named.
type SavedPlace struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	Kind      apigen.SavedPlaceKind
	Label     string
	Lat       float64
	Lng       float64
	Address   string
	CreatedAt time.Time
}
