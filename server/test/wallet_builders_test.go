package test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"saheli/server/internal/apigen"
	"saheli/server/internal/calendar"
)

// buildTopupInput returns a JazzCash top-up of Rs 1,000.
func buildTopupInput() apigen.TopupInput {
	return apigen.TopupInput{
		ID: uuid.New(), Amount: 1000, Provider: apigen.WalletProviderJazzcash, Phone: "0380 7654321", CnicLast6: new("345678"),
	}
}

func (a actor) postTopup(t *testing.T, input apigen.TopupInput) apigen.WalletTransaction {
	t.Helper()
	return mustCall[apigen.WalletTransaction](t, a, "POST", "/wallet/topups", input)
}

// createPendingTopup returns once the fake provider has received the charge and the inquiry that follows it.
func (env *testEnv) createPendingTopup(t *testing.T, captain actor) apigen.WalletTransaction {
	t.Helper()
	topup := captain.postTopup(t, buildTopupInput())
	waitUntil(t, "the charge has ended", func() bool { return env.fakeProvider.CountInquiries(*topup.ProviderRef) > 0 })
	return topup
}

func (env *testEnv) sendFakeCallback(t *testing.T, topup apigen.WalletTransaction) {
	t.Helper()
	require.NoError(t, env.signedOut.call(t, "GET", "/wallet/callbacks/jazzcash?reference="+*topup.ProviderRef, nil))
}

// reconcileAfter advances the clock, then runs the reconciliation job.
func (env *testEnv) reconcileAfter(t *testing.T, delay time.Duration) {
	t.Helper()
	env.clock.Advance(delay)
	require.NoError(t, env.app.Services.Wallet.ReconcileTopups(t.Context()))
}

func (a actor) getBalance(t *testing.T) int {
	t.Helper()
	return mustCall[apigen.Wallet](t, a, "GET", "/wallet", nil).Balance
}

func (a actor) getTransaction(t *testing.T, id uuid.UUID) apigen.WalletTransaction {
	t.Helper()
	return mustCall[apigen.WalletTransaction](t, a, "GET", "/wallet/transactions/"+id.String(), nil)
}

func (a actor) waitForTopupOutcome(t *testing.T, id uuid.UUID) apigen.WalletTransaction {
	t.Helper()
	var topup apigen.WalletTransaction
	waitUntil(t, "the top-up has an outcome", func() bool {
		topup = a.getTransaction(t, id)
		return topup.Status != apigen.TransactionStatusPending
	})
	return topup
}

// buildBonusRule returns a reward of Rs 300 for targetTrips in the week of startTime.
func buildBonusRule(targetTrips int) apigen.BonusRule {
	weekStart := calendar.StartOfWeek(startTime)
	return apigen.BonusRule{
		Title: "Weekly bonus", TargetTrips: targetTrips, Reward: 300, PeriodStart: weekStart, PeriodEnd: weekStart.AddDate(0, 0, 7),
	}
}

func (a actor) createBonus(t *testing.T, rule apigen.BonusRule) apigen.Bonus {
	t.Helper()
	return mustCall[apigen.Bonus](t, a, "POST", "/review/bonuses", apigen.BonusInput{ID: uuid.New(), Rule: rule})
}

func (a actor) updateBonus(t *testing.T, id uuid.UUID, rule apigen.BonusRule) apigen.Bonus {
	t.Helper()
	return mustCall[apigen.Bonus](t, a, "PUT", "/review/bonuses/"+id.String(), rule)
}

// completeTrips completes tripCount trips at Rs 500, each with a commission of Rs 50.
func (env *testEnv) completeTrips(t *testing.T, captain actor, tripCount int) {
	t.Helper()
	passenger := env.createPassenger(t)
	for range tripCount {
		startRide(t, passenger, captain, apigen.TripStatusCompleted)
	}
}
