// Package wallet owns the captains' ledgers, top-ups and bonus rules.
//
// A function that takes tx runs in its caller's transaction. After the commit,
// that caller publishes realtime.WalletUpdatedEvent to the captain.
package wallet

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"saheli/server/internal/apigen"
	"saheli/server/internal/apperror"
	"saheli/server/internal/model"
)

var errZeroAdjustment = apperror.ErrInvalidInput.WithField("amount").WithMessage("amount must not be 0")

// GetBalance returns a captain's balance, which is 0 before her first transaction.
func GetBalance(db *gorm.DB, captainID uuid.UUID) (int, error) {
	var wallet model.Wallet
	err := db.Where("captain_id = ?", captainID).Find(&wallet).Error
	return wallet.Balance, err
}

// SettleTrip charges the commission of a trip that tx has stored as completed,
// pays each bonus that the captain has reached, and returns her balance, which
// can be negative. Repeating it changes nothing.
func SettleTrip(tx *gorm.DB, trip model.Trip, now time.Time) (int, error) {
	if err := lockBonusRulesForRead(tx); err != nil {
		return 0, err
	}
	_, err := recordOnce(tx, model.WalletTransaction{
		ID: uuid.New(), CaptainID: trip.CaptainID, Type: apigen.TransactionTypeCommission,
		Amount: -trip.Commission, TripID: &trip.ID, CreatedAt: now,
	})
	if err != nil {
		return 0, fmt.Errorf("charge commission of trip %s: %w", trip.ID, err)
	}
	if err := payBonusesOfTrip(tx, trip, now); err != nil {
		return 0, fmt.Errorf("pay bonuses of trip %s: %w", trip.ID, err)
	}
	return GetBalance(tx, trip.CaptainID)
}

// Adjust adds a correction to a captain's ledger. For a repeated input.ID it
// returns the first result with isNew false. It returns INVALID_INPUT for an
// amount of 0, and ID_CONFLICT.
func Adjust(tx *gorm.DB, captainID uuid.UUID, input apigen.AdjustmentInput, now time.Time) (transaction apigen.WalletTransaction, isNew bool, err error) {
	if input.Amount == 0 {
		return transaction, false, errZeroAdjustment
	}
	isNew, err = recordOnce(tx, model.WalletTransaction{
		ID: input.ID, CaptainID: captainID, Type: apigen.TransactionTypeAdjustment,
		Amount: input.Amount, Note: &input.Reason, CreatedAt: now,
	})
	if err != nil {
		return transaction, false, fmt.Errorf("adjust wallet of captain %s: %w", captainID, err)
	}
	var row model.WalletTransaction
	if err := tx.Where("id = ?", input.ID).Take(&row).Error; err != nil {
		return transaction, false, err
	}
	if row.CaptainID != captainID || row.Type != apigen.TransactionTypeAdjustment {
		return transaction, false, apperror.ErrIDConflict
	}
	return newTransactionView(row), isNew, nil
}

// EraseUserData removes the reasons of a user's adjustments, the only
// personal text in a ledger. The amounts remain.
func EraseUserData(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Model(&model.WalletTransaction{}).
		Where("captain_id = ? AND type = ?", userID, apigen.TransactionTypeAdjustment).
		Update("note", nil).Error
}

// recordOnce inserts row as successful and adds it to the balance, unless a
// unique index shows that the ledger already has it.
func recordOnce(tx *gorm.DB, row model.WalletTransaction) (isNew bool, err error) {
	if err := lockWallet(tx, row.CaptainID); err != nil {
		return false, err
	}
	row.Status = apigen.TransactionStatusSuccess
	result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&row)
	if result.Error != nil || result.RowsAffected == 0 {
		return false, result.Error
	}
	return true, addToBalance(tx, row.CaptainID, row.Amount)
}

// lockWallet serializes the changes to a captain's ledger, and creates her wallet if it is missing.
func lockWallet(tx *gorm.DB, captainID uuid.UUID) error {
	return tx.Exec(`
		INSERT INTO wallets (captain_id, balance) VALUES ($1, 0)
		ON CONFLICT (captain_id) DO UPDATE SET balance = wallets.balance`, captainID).Error
}

func addToBalance(tx *gorm.DB, captainID uuid.UUID, amount int) error {
	return tx.Exec("UPDATE wallets SET balance = balance + $1 WHERE captain_id = $2", amount, captainID).Error
}

func newTransactionView(row model.WalletTransaction) apigen.WalletTransaction {
	return apigen.WalletTransaction{
		ID:          row.ID,
		Type:        row.Type,
		Amount:      row.Amount,
		Status:      row.Status,
		Provider:    row.Provider,
		ProviderRef: row.ProviderRef,
		Failure:     row.Failure,
		TripID:      row.TripID,
		Note:        row.Note,
		CreatedAt:   row.CreatedAt,
	}
}
