package wallet

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"saheli/server/internal/apigen"
	"saheli/server/internal/apperror"
	"saheli/server/internal/model"
	"saheli/server/internal/payment"
)

const (
	// pendingTimeout is the age at which an unconfirmed top-up is marked failed.
	pendingTimeout = 5 * time.Minute
	// inquiryPeriod is the age until which an unpaid top-up is checked for a late payment.
	inquiryPeriod      = 48 * time.Hour
	minInquiryInterval = 10 * time.Second
	inquiryTimeout     = 15 * time.Second
	// inquiryBatchSize bounds an instance's concurrent inquiries, and those of one job run.
	inquiryBatchSize = 16
	// maxCallbackCount bounds the extra inquiries that callbacks can cause for one top-up.
	maxCallbackCount = 5
)

// ReceiveCallback makes the top-up that a callback names due for an inquiry.
// Nothing else in the callback is trusted, and an unknown reference is ignored.
// It returns NOT_FOUND for a provider that is not configured, and INVALID_INPUT.
func (s *Service) ReceiveCallback(providerName apigen.WalletProvider, request *http.Request) error {
	provider, ok := s.Providers[providerName]
	if !ok {
		return apperror.ErrNotFound
	}
	reference, err := provider.ParseCallback(request)
	if err != nil {
		return apperror.ErrInvalidInput.WithMessage("%s", err)
	}
	return s.DB.WithContext(request.Context()).Exec(`
		UPDATE wallet_transactions SET next_inquiry_at = $1, callback_count = callback_count + 1
		WHERE provider = $2 AND provider_ref = $3 AND status <> 'success' AND callback_count < $4
		  AND (next_inquiry_at IS NULL OR next_inquiry_at > $1)`,
		s.Clock.Now(), providerName, reference, maxCallbackCount).Error
}

// ReconcileTopups asks the providers about the unpaid top-ups that are due.
func (s *Service) ReconcileTopups(ctx context.Context) error {
	topups, err := s.claimDueTopups(ctx)
	if err != nil {
		return fmt.Errorf("claim due top-ups: %w", err)
	}
	var inquiries errgroup.Group
	for _, topup := range topups {
		inquiries.Go(func() error { return s.inquireTopup(ctx, topup) })
	}
	return inquiries.Wait()
}

// claimDueTopups schedules each top-up's next inquiry before this one starts, so
// that other instances skip it and a crash only delays it. The interval is half its age.
func (s *Service) claimDueTopups(ctx context.Context) ([]model.WalletTransaction, error) {
	now := s.Clock.Now()
	var topups []model.WalletTransaction
	err := s.DB.WithContext(ctx).Raw(`
		WITH due AS (
			SELECT id FROM wallet_transactions WHERE next_inquiry_at <= $1
			ORDER BY next_inquiry_at LIMIT $2 FOR NO KEY UPDATE SKIP LOCKED)
		UPDATE wallet_transactions
		SET next_inquiry_at = CASE WHEN status = 'pending' OR created_at > $3
			THEN greatest($4, $1 + ($1 - created_at) / 2) END
		WHERE id IN (SELECT id FROM due)
		RETURNING *`,
		now, inquiryBatchSize, now.Add(-inquiryPeriod), now.Add(minInquiryInterval)).Scan(&topups).Error
	return topups, err
}

// inquireTopup stores the provider's answer, and fails a top-up that is still unconfirmed after pendingTimeout.
func (s *Service) inquireTopup(ctx context.Context, topup model.WalletTransaction) error {
	isPending := topup.Status == apigen.TransactionStatusPending
	isOverdue := isPending && s.Clock.Since(topup.CreatedAt) >= pendingTimeout
	outcome, err := s.fetchOutcome(ctx, topup)
	if err != nil {
		s.Log.Warn("status inquiry failed", "reference", *topup.ProviderRef, "error", err)
		outcome = payment.Pending
	}
	switch {
	case outcome == payment.Paid:
		return s.creditTopup(ctx, topup)
	case outcome == payment.Pending && isOverdue:
		return s.failTopup(ctx, topup, payment.NewFailure(apigen.TopupFailureExpired, ""))
	// A mismatch replaces an earlier failure, because it means that money has moved.
	case outcome != payment.Pending && (isPending || outcome.Failure == apigen.TopupFailureAmountMismatch):
		return s.failTopup(ctx, topup, outcome)
	default:
		return nil
	}
}

func (s *Service) fetchOutcome(ctx context.Context, topup model.WalletTransaction) (payment.Outcome, error) {
	provider, ok := s.Providers[*topup.Provider]
	if !ok {
		return payment.Pending, fmt.Errorf("provider %s is not configured", *topup.Provider)
	}
	ctx, cancel := context.WithTimeout(ctx, inquiryTimeout)
	defer cancel()
	return provider.InquireStatus(ctx, *topup.ProviderRef, topup.Amount)
}
