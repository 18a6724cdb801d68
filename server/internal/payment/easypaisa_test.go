package payment

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"

	"saheli/server/internal/apigen"
	"saheli/server/test/providerserver"
)

func TestEasypaisaChargeSendsRupees(t *testing.T) {
	provider, server := startProvider(t, apigen.WalletProviderEasypaisa)
	server.SetResponse(providerserver.EasypaisaCharge, `{"responseCode": "0000"}`)

	_, err := provider.CreateTopup(t.Context(), testCharge)

	require.NoError(t, err)
	require.Equal(t, []map[string]string{{
		"orderId":           "T123ABC",
		"storeId":           "4321",
		"transactionAmount": "100.0",
		"transactionType":   "MA",
		"mobileAccountNo":   "03801234567",
		"emailAddress":      "payments@saheli.example",
	}}, server.ListRequests(providerserver.EasypaisaCharge))
}

func TestEasypaisaChargeOutcomes(t *testing.T) {
	provider, server := startProvider(t, apigen.WalletProviderEasypaisa)
	for input, expected := range map[string]Outcome{
		"0000": Pending,
		"0001": Pending,
		"0013": NewFailure(apigen.TopupFailureInsufficientFunds, "0013"),
		"0014": NewFailure(apigen.TopupFailureAccountNotFound, "0014"),
		"0010": NewFailure(apigen.TopupFailureProviderError, "0010"),
	} {
		server.SetResponse(providerserver.EasypaisaCharge, `{"storeId": 4321, "responseCode": "`+input+`"}`)

		outcome, err := provider.CreateTopup(t.Context(), testCharge)

		require.NoError(t, err, input)
		require.Equal(t, expected, outcome, input)
	}
}

func TestEasypaisaInquiryOutcomes(t *testing.T) {
	provider, server := startProvider(t, apigen.WalletProviderEasypaisa)
	for input, expected := range map[string]Outcome{
		`"transactionStatus": "PAID", "transactionAmount": 100.0, "storeId": 4321`: Paid,
		`"transactionStatus": "PAID", "transactionAmount": 100, "storeId": "4321"`: Paid,
		`"transactionStatus": "PENDING", "settlementStatus": "PAID"`:               Pending,

		`"transactionStatus": "PAID", "transactionAmount": 99.5`: NewFailure(apigen.TopupFailureAmountMismatch, "PAID 99.50"),
		`"transactionStatus": "EXPIRED"`:                         NewFailure(apigen.TopupFailureExpired, "EXPIRED"),
		`"transactionStatus": "FAILED"`:                          NewFailure(apigen.TopupFailureProviderError, "FAILED"),
		`"transactionStatus": "BLOCKED"`:                         NewFailure(apigen.TopupFailureProviderError, "BLOCKED"),
		`"transactionStatus": "REVERSED"`:                        NewFailure(apigen.TopupFailureProviderError, "REVERSED"),
	} {
		server.SetResponse(providerserver.EasypaisaInquiry, `{"responseCode": "0000", `+input+`}`)

		outcome, err := provider.InquireStatus(t.Context(), "T123ABC", 100)

		require.NoError(t, err, input)
		require.Equal(t, expected, outcome, input)
	}
	require.Equal(t, map[string]string{"orderId": "T123ABC", "storeId": "4321", "accountNum": "98765432"},
		server.ListRequests(providerserver.EasypaisaInquiry)[0])
}

func TestEasypaisaRefusedInquiryIsAnError(t *testing.T) {
	provider, server := startProvider(t, apigen.WalletProviderEasypaisa)
	server.SetResponse(providerserver.EasypaisaInquiry, `{"responseCode": "0003", "transactionStatus": "PAID", "transactionAmount": 100}`)

	_, err := provider.InquireStatus(t.Context(), "T123ABC", 100)

	require.ErrorContains(t, err, `responseCode "0003"`)
}

func TestEasypaisaCallbackNamesItsReferenceWithoutFetchingURL(t *testing.T) {
	provider, server := startProvider(t, apigen.WalletProviderEasypaisa)

	reference, err := provider.ParseCallback(httptest.NewRequest(http.MethodGet, "/?"+server.BuildEasypaisaQuery("T123ABC"), nil))

	require.NoError(t, err)
	require.Equal(t, "T123ABC", reference)
	require.Empty(t, server.ListRequests("/order-status/T123ABC"))
}
