package payment

import (
	"bytes"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"

	"saheli/server/internal/apigen"
	"saheli/server/test/providerserver"
)

const documentedDigest = "C7689CDA7474EB1ADCD343FD0C0B676BAD0BA66361CC46DB589BDB0DA4C1C867"

func TestJazzCashHashMatchesDocumentedVector(t *testing.T) {
	fields := map[string]string{"pp_MerchantID": "MER123", "pp_OrderInfo": "A48cvE28", "pp_Amount": "2995"}

	require.Equal(t, documentedDigest, JazzCash{IntegritySalt: "0F5DD14AE2"}.computeHash(fields))
}

func TestJazzCashHashOmitsEmptyAndForeignFields(t *testing.T) {
	fields := map[string]string{
		"pp_MerchantID": "MER123", "pp_OrderInfo": "A48cvE28", "pp_Amount": "2995",
		"pp_BankID": "", "pp_SecureHash": "AB12", "status": "paid",
	}

	require.Equal(t, documentedDigest, JazzCash{IntegritySalt: "0F5DD14AE2"}.computeHash(fields))
}

func TestJazzCashChargeSendsPaisaAndKarachiTime(t *testing.T) {
	provider, server := startProvider(t, apigen.WalletProviderJazzcash)
	server.SetResponse(providerserver.JazzCashCharge, `{"pp_ResponseCode": "000"}`)

	_, err := provider.CreateTopup(t.Context(), testCharge)

	require.NoError(t, err)
	fields := server.ListRequests(providerserver.JazzCashCharge)[0]
	delete(fields, "pp_SecureHash")
	require.Equal(t, map[string]string{
		"pp_MerchantID":        "MER123",
		"pp_Password":          providerserver.JazzCashPassword,
		"pp_Amount":            "10000",
		"pp_TxnCurrency":       "PKR",
		"pp_Language":          "EN",
		"pp_TxnRefNo":          "T123ABC",
		"pp_BillReference":     "T123ABC",
		"pp_Description":       "Saheli wallet top up",
		"pp_TxnDateTime":       "20270107013000",
		"pp_TxnExpiryDateTime": "20270108013000",
		"pp_MobileNumber":      "03801234567",
		"pp_CNIC":              "345678",
	}, fields)
}

func TestJazzCashChargeOutcomes(t *testing.T) {
	provider, server := startProvider(t, apigen.WalletProviderJazzcash)
	for input, expected := range map[string]Outcome{
		"000": Paid,
		"157": Pending,
		"199": Pending,
		"777": Pending,
		"001": NewFailure(apigen.TopupFailureLimitExceeded, "001"),
		"002": NewFailure(apigen.TopupFailureAccountNotFound, "002"),
		"004": NewFailure(apigen.TopupFailureInsufficientFunds, "004"),
		"024": NewFailure(apigen.TopupFailureWrongPin, "024"),
		"112": NewFailure(apigen.TopupFailureCancelled, "112"),
		"116": NewFailure(apigen.TopupFailureExpired, "116"),
		"110": NewFailure(apigen.TopupFailureProviderError, "110"),
		"118": NewFailure(apigen.TopupFailureProviderError, "118"),
	} {
		server.SetResponse(providerserver.JazzCashCharge, `{"pp_ResponseCode": "`+input+`"}`)

		outcome, err := provider.CreateTopup(t.Context(), testCharge)

		require.NoError(t, err, input)
		require.Equal(t, expected, outcome, input)
	}
}

func TestJazzCashInquiryOutcomes(t *testing.T) {
	provider, server := startProvider(t, apigen.WalletProviderJazzcash)
	for input, expected := range map[string]Outcome{
		`"pp_PaymentResponseCode": "121", "pp_Status": "Completed"`: Paid,
		`"pp_PaymentResponseCode": "157", "pp_Status": "Pending"`:   Pending,
		`"pp_PaymentResponseCode": null, "pp_Status": null`:         Pending,
		`"pp_PaymentResponseCode": "004", "pp_Status": "Failed"`:    NewFailure(apigen.TopupFailureInsufficientFunds, "004"),
		`"pp_PaymentResponseCode": "999", "pp_Status": "Failed"`:    NewFailure(apigen.TopupFailureProviderError, "Failed"),
	} {
		server.SetResponse(providerserver.JazzCashInquiry, `{"pp_ResponseCode": "000", `+input+`}`)

		outcome, err := provider.InquireStatus(t.Context(), "T123ABC", 100)

		require.NoError(t, err, input)
		require.Equal(t, expected, outcome, input)
	}
	require.Equal(t, "T123ABC", server.ListRequests(providerserver.JazzCashInquiry)[0]["pp_TxnRefNo"])
}

func TestJazzCashRefusedInquiryIsAnError(t *testing.T) {
	provider, server := startProvider(t, apigen.WalletProviderJazzcash)
	server.SetResponse(providerserver.JazzCashInquiry, `{"pp_ResponseCode": "110", "pp_PaymentResponseCode": "121"}`)

	_, err := provider.InquireStatus(t.Context(), "T123ABC", 100)

	require.ErrorContains(t, err, `pp_ResponseCode "110"`)
}

func parseJazzCashCallback(t *testing.T, callback map[string]any) (string, error) {
	body, err := json.Marshal(callback)
	require.NoError(t, err)
	request := httptest.NewRequest(http.MethodPost, "/", bytes.NewReader(body))
	return JazzCash{IntegritySalt: providerserver.JazzCashSalt}.ParseCallback(request)
}

func TestJazzCashCallbackWithNullValueNamesItsReference(t *testing.T) {
	reference, err := parseJazzCashCallback(t, providerserver.BuildJazzCashCallback("T123ABC", providerserver.JazzCashSalt))

	require.NoError(t, err)
	require.Equal(t, "T123ABC", reference)
}

func TestJazzCashCallbackChangedAfterSigningIsRefused(t *testing.T) {
	callback := providerserver.BuildJazzCashCallback("T123ABC", providerserver.JazzCashSalt)
	callback["pp_TxnRefNo"] = "T999XYZ"

	_, err := parseJazzCashCallback(t, callback)

	require.ErrorIs(t, err, errInvalidCallback)
}
