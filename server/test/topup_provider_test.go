package test

import (
	"log/slog"
	"os"
	"path/filepath"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"saheli/server/internal/apigen"
	"saheli/server/internal/payment"
	"saheli/server/test/providerserver"
)

const (
	jazzCashPaidResponse  = `{"pp_ResponseCode": "000", "pp_PaymentResponseCode": "121", "pp_Status": "Completed"}`
	easypaisaPaidResponse = `{"responseCode": "0000", "transactionStatus": "PAID", "transactionAmount": 1000.0}`
)

// providerEnv is an instance with the real provider clients, and a captain with Rs 1,500.
type providerEnv struct {
	*testEnv
	server  *providerserver.Server
	captain actor
}

func newProviderEnv(t *testing.T) providerEnv {
	base, server := newTestEnv(t), providerserver.Start(t)
	var err error
	base.walletProviders, err = payment.LoadProviders(server.BuildEnvironment())
	require.NoError(t, err)
	env := base.startInstance(t)
	return providerEnv{testEnv: env, server: server, captain: env.createCaptain(t)}
}

// startTopup returns once the provider has received the charge, which it leaves unanswered by default.
func (env providerEnv) startTopup(t *testing.T, provider apigen.WalletProvider) apigen.WalletTransaction {
	t.Helper()
	input, endpoint := buildTopupInput(), providerserver.JazzCashCharge
	if provider == apigen.WalletProviderEasypaisa {
		input.Provider, input.CnicLast6, endpoint = provider, nil, providerserver.EasypaisaCharge
	}
	topup := env.captain.postTopup(t, input)
	waitUntil(t, "the charge arrives", func() bool { return len(env.server.ListRequests(endpoint)) > 0 })
	return topup
}

func (env providerEnv) sendJazzCashCallback(t *testing.T, topup apigen.WalletTransaction, salt string) error {
	return env.signedOut.call(t, "POST", "/wallet/callbacks/jazzcash", providerserver.BuildJazzCashCallback(*topup.ProviderRef, salt))
}

func (env providerEnv) sendEasypaisaCallback(t *testing.T, topup apigen.WalletTransaction, extraQuery string) {
	t.Helper()
	query := env.server.BuildEasypaisaQuery(*topup.ProviderRef) + extraQuery
	require.NoError(t, env.signedOut.call(t, "GET", "/wallet/callbacks/easypaisa?"+query, nil))
}

func TestJazzCashPaidChargeIsCredited(t *testing.T) {
	env := newProviderEnv(t)
	env.server.SetResponse(providerserver.JazzCashCharge, `{"pp_ResponseCode": "000"}`)

	env.captain.waitForTopupOutcome(t, env.startTopup(t, apigen.WalletProviderJazzcash).ID)

	require.Equal(t, 2500, env.captain.getBalance(t))
}

func TestJazzCashRefusedChargeFailsWithItsCause(t *testing.T) {
	env := newProviderEnv(t)
	env.server.SetResponse(providerserver.JazzCashCharge, `{"pp_ResponseCode": "024"}`)

	topup := env.captain.waitForTopupOutcome(t, env.startTopup(t, apigen.WalletProviderJazzcash).ID)

	require.Equal(t, new(apigen.TopupFailureWrongPin), topup.Failure)
	require.Equal(t, 1500, env.captain.getBalance(t))
}

func TestEasypaisaChargeIsCreditedAfterInquiry(t *testing.T) {
	env := newProviderEnv(t)
	env.server.SetResponse(providerserver.EasypaisaCharge, `{"responseCode": "0000"}`)
	env.server.SetResponse(providerserver.EasypaisaInquiry, easypaisaPaidResponse)

	env.captain.waitForTopupOutcome(t, env.startTopup(t, apigen.WalletProviderEasypaisa).ID)

	require.Len(t, env.server.ListRequests(providerserver.EasypaisaInquiry), 1)
	require.Equal(t, 2500, env.captain.getBalance(t))
}

func TestJazzCashCallbackIsAcknowledged(t *testing.T) {
	env := newProviderEnv(t)
	callback := providerserver.BuildJazzCashCallback("T123ABC", providerserver.JazzCashSalt)

	response := mustCall[object](t, env.signedOut, "POST", "/wallet/callbacks/jazzcash", callback)

	require.Equal(t, object{"pp_ResponseCode": "000", "pp_ResponseMessage": "Received"}, response)
}

func TestDuplicateCallbacksCreditOnce(t *testing.T) {
	env := newProviderEnv(t)
	topup := env.startTopup(t, apigen.WalletProviderJazzcash)
	env.server.SetResponse(providerserver.JazzCashInquiry, jazzCashPaidResponse)

	results := runConcurrently(8, func(int) error {
		if err := env.sendJazzCashCallback(t, topup, providerserver.JazzCashSalt); err != nil {
			return err
		}
		return env.app.Services.Wallet.ReconcileTopups(t.Context())
	})

	require.Equal(t, 8, countSuccesses(results))
	require.Equal(t, 2500, env.captain.getBalance(t))
}

func TestForgedJazzCashCallbackIsRefusedWithoutInquiry(t *testing.T) {
	env := newProviderEnv(t)
	topup := env.startTopup(t, apigen.WalletProviderJazzcash)

	requireRefusal(t, env.sendJazzCashCallback(t, topup, "wrong-salt"), "INVALID_INPUT")
	env.reconcileAfter(t, 0)

	require.Empty(t, env.server.ListRequests(providerserver.JazzCashInquiry))
	require.Equal(t, 1500, env.captain.getBalance(t))
}

func TestForgedEasypaisaCallbackCreditsNothing(t *testing.T) {
	env := newProviderEnv(t)
	topup := env.startTopup(t, apigen.WalletProviderEasypaisa)

	env.sendEasypaisaCallback(t, topup, "&transactionStatus=PAID")
	env.reconcileAfter(t, 0)

	require.Len(t, env.server.ListRequests(providerserver.EasypaisaInquiry), 1)
	require.Equal(t, 1500, env.captain.getBalance(t))
}

func TestAmountInCallbackIsIgnored(t *testing.T) {
	env := newProviderEnv(t)
	topup := env.startTopup(t, apigen.WalletProviderEasypaisa)
	env.server.SetResponse(providerserver.EasypaisaInquiry, easypaisaPaidResponse)

	env.sendEasypaisaCallback(t, topup, "&transactionAmount=25000")
	env.reconcileAfter(t, 0)

	require.Equal(t, 2500, env.captain.getBalance(t))
}

func TestWrongAmountInInquiryIsNotCredited(t *testing.T) {
	env := newProviderEnv(t)
	topup := env.startTopup(t, apigen.WalletProviderEasypaisa)
	env.server.SetResponse(providerserver.EasypaisaInquiry, `{"responseCode": "0000", "transactionStatus": "PAID", "transactionAmount": 10.0}`)

	env.reconcileAfter(t, time.Minute)

	require.Equal(t, new(apigen.TopupFailureAmountMismatch), env.captain.getTransaction(t, topup.ID).Failure)
	require.Equal(t, 1500, env.captain.getBalance(t))
}

func TestLostCallbackIsCoveredByInquiry(t *testing.T) {
	env := newProviderEnv(t)
	env.startTopup(t, apigen.WalletProviderEasypaisa)
	env.server.SetResponse(providerserver.EasypaisaInquiry, easypaisaPaidResponse)

	env.reconcileAfter(t, 10*time.Second)

	require.Equal(t, 2500, env.captain.getBalance(t))
}

func TestLateCallbackCreditsFailedTopup(t *testing.T) {
	env := newProviderEnv(t)
	topup := env.startTopup(t, apigen.WalletProviderJazzcash)
	env.reconcileAfter(t, 5*time.Minute)
	require.Equal(t, apigen.TransactionStatusFailed, env.captain.waitForTopupOutcome(t, topup.ID).Status)

	env.server.SetResponse(providerserver.JazzCashInquiry, jazzCashPaidResponse)
	require.NoError(t, env.sendJazzCashCallback(t, topup, providerserver.JazzCashSalt))

	// A run skips the top-up while the timed-out charge holds its lock.
	waitUntil(t, "the top-up is credited", func() bool {
		env.reconcileAfter(t, 0)
		return env.captain.getBalance(t) == 2500
	})
}

func TestChargeTimeoutLeadsToInquiryAndNoRetry(t *testing.T) {
	env := newProviderEnv(t)
	topup := env.startTopup(t, apigen.WalletProviderJazzcash)
	env.server.SetResponse(providerserver.JazzCashInquiry, jazzCashPaidResponse)

	env.clock.Advance(120 * time.Second)

	require.Equal(t, apigen.TransactionStatusSuccess, env.captain.waitForTopupOutcome(t, topup.ID).Status)
	require.Len(t, env.server.ListRequests(providerserver.JazzCashCharge), 1)
}

func TestRestartDuringPendingTopupCreditsOnce(t *testing.T) {
	env := newProviderEnv(t)
	t.Run("instance that stops during the charge", func(t *testing.T) {
		stopping := env
		stopping.captain = env.startInstance(t).signIn(t, env.captain.phone)
		stopping.startTopup(t, apigen.WalletProviderJazzcash)
	})
	env.server.SetResponse(providerserver.JazzCashInquiry, jazzCashPaidResponse)

	env.startInstance(t).reconcileAfter(t, time.Minute)

	require.Equal(t, 2500, env.captain.getBalance(t))
	require.Len(t, env.server.ListRequests(providerserver.JazzCashCharge), 1)
}

func TestLogHasNoCredentialsOrPayerDetails(t *testing.T) {
	env := newProviderEnv(t)
	logFile, err := os.Create(filepath.Join(t.TempDir(), "log"))
	require.NoError(t, err)
	defer logFile.Close()
	echo := "03807654321 345678 " + providerserver.JazzCashPassword + " " + providerserver.EasypaisaCredentials
	env.server.SetResponse(providerserver.JazzCashCharge, `{"pp_ResponseCode": "004", "pp_ResponseMessage": "`+echo+`"}`)
	env.server.SetResponse(providerserver.EasypaisaCharge, "<html>"+echo)
	env.server.SetResponse(providerserver.EasypaisaInquiry, `{"responseCode": "0001", "responseDesc": "`+echo+`"}`)

	t.Run("instance that logs to the file", func(t *testing.T) {
		env.logHandler = slog.NewTextHandler(logFile, &slog.HandlerOptions{Level: slog.LevelDebug})
		logged := providerEnv{testEnv: env.startInstance(t), server: env.server}
		logged.captain = logged.signIn(t, env.captain.phone)
		topup := logged.startTopup(t, apigen.WalletProviderJazzcash)
		logged.captain.waitForTopupOutcome(t, topup.ID)
		requireRefusal(t, logged.sendJazzCashCallback(t, topup, "wrong-salt"), "INVALID_INPUT")
		logged.startTopup(t, apigen.WalletProviderEasypaisa)
		logged.reconcileAfter(t, time.Minute)
	})

	log, err := os.ReadFile(logFile.Name())
	require.NoError(t, err)
	// A random id or a duration can contain the CNIC digits by chance.
	logText := regexp.MustCompile(`(requestId|durationUs)=\S+`).ReplaceAllString(string(log), "")
	require.Contains(t, logText, "charge outcome is unknown")
	require.Contains(t, logText, "status inquiry failed")
	for _, secret := range []string{
		"3807654321", "345678", providerserver.JazzCashPassword, providerserver.JazzCashSalt,
		providerserver.EasypaisaPassword, providerserver.EasypaisaCredentials,
	} {
		require.NotContains(t, logText, secret)
	}
}
