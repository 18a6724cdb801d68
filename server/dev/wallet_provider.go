package main

import (
	"context"
	"time"

	"saheli/server/internal/apigen"
	"saheli/server/internal/payment"
	"saheli/server/test/fixture"
)

const (
	approvalDelay       = 3 * time.Second
	failingAmountSuffix = 13
)

// approvingProvider confirms each charge after approvalDelay, and fails an amount that ends in 13.
type approvingProvider struct {
	*fixture.WalletProvider
}

func (p approvingProvider) CreateTopup(ctx context.Context, charge payment.Charge) (payment.Outcome, error) {
	select {
	case <-ctx.Done():
		return payment.Pending, ctx.Err()
	case <-time.After(approvalDelay):
	}
	if charge.Amount%100 == failingAmountSuffix {
		p.Fail(charge.Reference, apigen.TopupFailureInsufficientFunds)
	} else {
		p.Confirm(charge.Reference)
	}
	return p.WalletProvider.CreateTopup(ctx, charge)
}
