package model

import (
	"time"

	"github.com/google/uuid"

	"saheli/server/internal/apigen"
)

// Wallet holds the sum of a captain's successful transactions.
type Wallet struct {
	CaptainID uuid.UUID `gorm:"primaryKey"`
	Balance   int
}

// WalletTransaction is one ledger row. Amount is negative for a debit.
type WalletTransaction struct {
	ID            uuid.UUID
	CaptainID     uuid.UUID
	Type          apigen.TransactionType
	Amount        int
	Status        apigen.TransactionStatus
	Provider      *apigen.WalletProvider
	ProviderRef   *string
	Failure       *apigen.TopupFailure
	NextInquiryAt *time.Time
	TripID        *uuid.UUID
	BonusID       *uuid.UUID
	Note          *string
	CreatedAt     time.Time
}

// Bonus pays Reward once to each captain who completes TargetTrips in its period.
type Bonus struct {
	ID          uuid.UUID
	Title       string
	TargetTrips int
	Reward      int
	PeriodStart time.Time
	PeriodEnd   time.Time
	CreatedAt   time.Time
}

// TableName overrides GORM's plural of Bonus.
func (Bonus) TableName() string {
	return "bonuses"
}
