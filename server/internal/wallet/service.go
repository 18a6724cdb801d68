package wallet

import (
	"context"
	"fmt"
	"log/slog"
	"slices"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"saheli/server/internal/apigen"
	"saheli/server/internal/apperror"
	"saheli/server/internal/database"
	"saheli/server/internal/model"
	"saheli/server/internal/pagination"
	"saheli/server/internal/payment"
	"saheli/server/internal/realtime"
)

// Service applies the rules of top-ups and bonuses, and reports on a captain's money.
type Service struct {
	DB         *gorm.DB
	Clock      clockwork.Clock
	Log        *slog.Logger
	Transactor realtime.Transactor
	Providers  payment.Providers
	Charges    ChargeQueue
}

// ListProviders returns the names of the configured providers.
func (s *Service) ListProviders() []apigen.WalletProvider {
	names := []apigen.WalletProvider{apigen.WalletProviderJazzcash, apigen.WalletProviderEasypaisa}
	return slices.DeleteFunc(names, func(name apigen.WalletProvider) bool { return s.Providers[name] == nil })
}

// ListTransactions returns one page of a captain's ledger, newest first.
// It returns INVALID_INPUT for a malformed cursor.
func (s *Service) ListTransactions(ctx context.Context, captainID uuid.UUID, params pagination.Params) (apigen.WalletTransactionPage, error) {
	query := s.DB.WithContext(ctx).Where("captain_id = ?", captainID)
	rows, nextCursor, err := pagination.Find(query, pagination.NewestFirst, params, func(row model.WalletTransaction) pagination.Key {
		return pagination.Key{Time: row.CreatedAt, ID: row.ID}
	})
	if err != nil {
		return apigen.WalletTransactionPage{}, fmt.Errorf("list transactions of captain %s: %w", captainID, err)
	}
	items := make([]apigen.WalletTransaction, len(rows))
	for index, row := range rows {
		items[index] = newTransactionView(row)
	}
	return apigen.WalletTransactionPage{Items: items, NextCursor: nextCursor}, nil
}

// GetTransaction returns one row of a captain's ledger. It returns NOT_FOUND.
func (s *Service) GetTransaction(ctx context.Context, captainID, transactionID uuid.UUID) (apigen.WalletTransaction, error) {
	query := s.DB.WithContext(ctx).Where("id = ? AND captain_id = ?", transactionID, captainID)
	row, err := database.TakeOr[model.WalletTransaction](query, apperror.ErrNotFound)
	return newTransactionView(row), err
}
