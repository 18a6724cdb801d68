package wallet

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/apigen"
	"saheli/server/internal/apperror"
	"saheli/server/internal/database"
	"saheli/server/internal/model"
	"saheli/server/internal/payment"
	"saheli/server/internal/realtime"
	"saheli/server/internal/textinput"
)

// The inclusive range of one top-up, in rupees.
const (
	MinimumTopup = 100
	MaximumTopup = 25_000
)

// Each top-up prompts the owner of any number that the captain enters, so their count is bounded.
const (
	maxPendingTopupCount = 3
	maxHourlyTopupCount  = 10
)

var (
	errAmountOutOfRange    = apperror.New(http.StatusBadRequest, "TOPUP_AMOUNT_OUT_OF_RANGE", "amount is out of range").WithField("amount")
	errProviderUnavailable = apperror.New(http.StatusBadRequest, "PROVIDER_UNAVAILABLE", "provider is not configured").WithField("provider")
	errCNICInvalid         = apperror.New(http.StatusBadRequest, "CNIC_INVALID", "cnicLast6 is not 6 digits").WithField("cnicLast6")
	errPendingLimitReached = apperror.New(http.StatusConflict, "TOPUP_PENDING_LIMIT_REACHED", "captain has the maximum number of pending top-ups")
)

// CreateTopup stores a pending top-up and queues its charge. A repeated input.ID
// returns the stored top-up and charges nothing. It returns
// TOPUP_AMOUNT_OUT_OF_RANGE, PROVIDER_UNAVAILABLE, the PHONE_ codes, CNIC_INVALID,
// TOPUP_PENDING_LIMIT_REACHED, RATE_LIMITED or ID_CONFLICT.
func (s *Service) CreateTopup(ctx context.Context, captainID uuid.UUID, input apigen.TopupInput) (apigen.WalletTransaction, error) {
	charge, err := s.buildCharge(input)
	if err != nil {
		return apigen.WalletTransaction{}, err
	}
	var topup model.WalletTransaction
	var isNew bool
	// A disconnect during the commit must not leave a stored top-up without its charge.
	err = s.Transactor.Run(context.WithoutCancel(ctx), func(tx *gorm.DB, events *realtime.Batch) (err error) {
		topup, isNew, err = s.findOrInsertTopup(tx, captainID, input, charge.Reference)
		if isNew {
			events.Add(captainID, realtime.WalletUpdatedEvent)
		}
		return err
	})
	if err != nil {
		return apigen.WalletTransaction{}, fmt.Errorf("create top-up %s: %w", input.ID, err)
	}
	if isNew {
		charge.CreatedAt = topup.CreatedAt
		s.Charges <- queuedCharge{topup: topup, charge: charge}
	}
	return newTransactionView(topup), nil
}

func (s *Service) buildCharge(input apigen.TopupInput) (payment.Charge, error) {
	if input.Amount < MinimumTopup || input.Amount > MaximumTopup {
		return payment.Charge{}, errAmountOutOfRange.WithRange(MinimumTopup, MaximumTopup).
			WithMessage("amount %d is outside %d to %d", input.Amount, MinimumTopup, MaximumTopup)
	}
	if s.Providers[input.Provider] == nil {
		return payment.Charge{}, errProviderUnavailable
	}
	phone, err := textinput.ParsePhone(input.Phone)
	if err != nil {
		return payment.Charge{}, err
	}
	charge := payment.Charge{Reference: payment.GenerateReference(), Amount: input.Amount, Phone: phone}
	if input.Provider == apigen.WalletProviderJazzcash {
		charge.CNICLast6, err = parseCNICLast6(input.CnicLast6)
	}
	return charge, err
}

func parseCNICLast6(input *string) (string, error) {
	if input != nil {
		if digits, ok := textinput.ParseDigits(*input, 6); ok {
			return digits, nil
		}
	}
	return "", errCNICInvalid
}

func (s *Service) findOrInsertTopup(tx *gorm.DB, captainID uuid.UUID, input apigen.TopupInput, reference string) (topup model.WalletTransaction, isNew bool, err error) {
	if err := lockWallet(tx, captainID); err != nil {
		return topup, false, err
	}
	existing, err := database.TakeOptional[model.WalletTransaction](
		tx.Where("id = ? AND captain_id = ? AND type = ?", input.ID, captainID, apigen.TransactionTypeTopup))
	if err != nil {
		return topup, false, err
	}
	if existing != nil {
		return *existing, false, nil
	}

	now := s.Clock.Now()
	if err := checkTopupLimits(tx, captainID, now); err != nil {
		return topup, false, err
	}
	topup = model.WalletTransaction{
		ID: input.ID, CaptainID: captainID, Type: apigen.TransactionTypeTopup, Amount: input.Amount,
		Status: apigen.TransactionStatusPending, Provider: &input.Provider, ProviderRef: &reference,
		NextInquiryAt: new(now.Add(minInquiryInterval)), CreatedAt: now,
	}
	err = tx.Create(&topup).Error
	if database.IsUniqueViolation(err, "wallet_transactions_pkey") {
		err = apperror.ErrIDConflict
	}
	return topup, true, err
}

func checkTopupLimits(tx *gorm.DB, captainID uuid.UUID, now time.Time) error {
	var recentTopups []model.WalletTransaction
	err := tx.Where("captain_id = ? AND type = ? AND created_at > ?", captainID, apigen.TransactionTypeTopup, now.Add(-time.Hour)).
		Order("created_at").Find(&recentTopups).Error
	if err != nil {
		return err
	}
	// No top-up stays pending beyond pendingTimeout, so the last hour holds them all.
	pendingCount := 0
	for _, topup := range recentTopups {
		if topup.Status == apigen.TransactionStatusPending {
			pendingCount++
		}
	}
	switch {
	case pendingCount >= maxPendingTopupCount:
		return errPendingLimitReached
	case len(recentTopups) >= maxHourlyTopupCount:
		return apperror.ErrRateLimited.WithRetryAfter(recentTopups[0].CreatedAt.Add(time.Hour).Sub(now))
	default:
		return nil
	}
}
