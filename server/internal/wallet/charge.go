package wallet

import (
	"context"
	"fmt"
	"sync"
	"time"

	"gorm.io/gorm"

	"saheli/server/internal/apigen"
	"saheli/server/internal/model"
	"saheli/server/internal/payment"
	"saheli/server/internal/realtime"
)

const (
	// chargeTimeout allows for the account's owner to approve on her phone.
	chargeTimeout   = 120 * time.Second
	chargeQueueSize = 256
)

// ChargeQueue passes new top-ups to RunCharges. It is in memory so that the
// wallet number and CNIC digits are never stored, and no charge is sent twice.
type ChargeQueue chan queuedCharge

type queuedCharge struct {
	topup  model.WalletTransaction
	charge payment.Charge
}

// NewChargeQueue returns an empty queue.
func NewChargeQueue() ChargeQueue {
	return make(ChargeQueue, chargeQueueSize)
}

// RunCharges sends the queued charges until ctx ends. A charge that is
// interrupted has an unknown outcome, which ReconcileTopups resolves.
func (s *Service) RunCharges(ctx context.Context) {
	var charges sync.WaitGroup
	defer charges.Wait()
	for {
		select {
		case <-ctx.Done():
			return
		case queued := <-s.Charges:
			charges.Go(func() {
				if err := s.sendCharge(ctx, queued.topup, queued.charge); err != nil && ctx.Err() == nil {
					s.Log.Error("storing a charge outcome failed", "reference", queued.charge.Reference, "error", err)
				}
			})
		}
	}
}

func (s *Service) sendCharge(ctx context.Context, topup model.WalletTransaction, charge payment.Charge) error {
	chargeContext, cancel := context.WithCancel(ctx)
	defer cancel()
	defer s.Clock.AfterFunc(chargeTimeout, cancel).Stop()

	outcome, err := s.Providers[*topup.Provider].CreateTopup(chargeContext, charge)
	if err != nil {
		s.Log.Warn("charge outcome is unknown", "reference", charge.Reference, "error", err)
		outcome = payment.Pending
	}
	switch outcome.Status {
	case apigen.TransactionStatusSuccess:
		return s.creditTopup(ctx, topup)
	case apigen.TransactionStatusFailed:
		return s.failTopup(ctx, topup, outcome)
	default:
		return s.inquireTopup(ctx, topup)
	}
}

// creditTopup adds a pending or failed top-up to the balance. Repeating it changes nothing.
func (s *Service) creditTopup(ctx context.Context, topup model.WalletTransaction) error {
	err := s.Transactor.Run(ctx, func(tx *gorm.DB, events *realtime.Batch) error {
		if err := lockWallet(tx, topup.CaptainID); err != nil {
			return err
		}
		result := tx.Exec(`
			UPDATE wallet_transactions SET status = 'success', failure = NULL, next_inquiry_at = NULL
			WHERE id = $1 AND status <> 'success'`, topup.ID)
		if result.RowsAffected == 0 {
			return result.Error
		}
		events.Add(topup.CaptainID, realtime.WalletUpdatedEvent)
		return addToBalance(tx, topup.CaptainID, topup.Amount)
	})
	if err != nil {
		return fmt.Errorf("credit top-up %s: %w", topup.ID, err)
	}
	return nil
}

// failTopup records why a top-up is unpaid, unless it has been credited.
func (s *Service) failTopup(ctx context.Context, topup model.WalletTransaction, outcome payment.Outcome) error {
	err := s.Transactor.Run(ctx, func(tx *gorm.DB, events *realtime.Batch) error {
		result := tx.Exec(`
			UPDATE wallet_transactions SET status = 'failed', failure = $2
			WHERE id = $1 AND status <> 'success'`, topup.ID, outcome.Failure)
		if result.RowsAffected == 1 {
			s.Log.Warn("top-up failed", "provider", *topup.Provider, "reference", *topup.ProviderRef,
				"failure", outcome.Failure, "providerCode", outcome.Code)
			events.Add(topup.CaptainID, realtime.WalletUpdatedEvent)
		}
		return result.Error
	})
	if err != nil {
		return fmt.Errorf("fail top-up %s: %w", topup.ID, err)
	}
	return nil
}
