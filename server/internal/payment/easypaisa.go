package payment

import (
	"context"
	"encoding/base64"
	"fmt"
	"net/http"
	"strings"

	"saheli/server/internal/apigen"
)

const easypaisaSuccessCode = "0000"

// easypaisaFailures lists the charge codes that are a definite refusal. Any other needs an inquiry.
var easypaisaFailures = map[string]apigen.TopupFailure{
	"0013": apigen.TopupFailureInsufficientFunds,
	"0014": apigen.TopupFailureAccountNotFound,

	// Merchant or request errors
	"0002": apigen.TopupFailureProviderError,
	"0003": apigen.TopupFailureProviderError,
	"0004": apigen.TopupFailureProviderError,
	"0005": apigen.TopupFailureProviderError,
	"0006": apigen.TopupFailureProviderError,
	"0007": apigen.TopupFailureProviderError,
	"0008": apigen.TopupFailureProviderError,
	"0009": apigen.TopupFailureProviderError,
	"0010": apigen.TopupFailureProviderError,
}

// Easypaisa is a WalletProvider for the mobile-account REST API, version 4.
type Easypaisa struct {
	Username      string `env:"EASYPAISA_USERNAME,notEmpty"`
	Password      string `env:"EASYPAISA_PASSWORD,notEmpty"`
	StoreID       string `env:"EASYPAISA_STORE_ID,notEmpty"`
	AccountNumber string `env:"EASYPAISA_ACCOUNT_NUMBER,notEmpty"`
	Email         string `env:"EASYPAISA_EMAIL,notEmpty"`
	ChargeURL     string `env:"EASYPAISA_CHARGE_URL,notEmpty"`
	InquiryURL    string `env:"EASYPAISA_INQUIRY_URL,notEmpty"`
}

type easypaisaChargeResponse struct {
	ResponseCode string `json:"responseCode"`
}

type easypaisaInquiryResponse struct {
	ResponseCode      string  `json:"responseCode"`
	TransactionStatus string  `json:"transactionStatus"`
	TransactionAmount float64 `json:"transactionAmount"`
}

// CreateTopup implements WalletProvider. It never returns Paid, which only an inquiry confirms.
func (e Easypaisa) CreateTopup(ctx context.Context, charge Charge) (Outcome, error) {
	response, err := postJSON[easypaisaChargeResponse](ctx, e.ChargeURL, e.buildHeader(), map[string]string{
		"orderId":           charge.Reference,
		"storeId":           e.StoreID,
		"transactionAmount": fmt.Sprintf("%d.0", charge.Amount),
		"transactionType":   "MA",
		"mobileAccountNo":   formatNationalPhone(charge.Phone),
		"emailAddress":      e.Email,
	})
	if err != nil {
		return Pending, fmt.Errorf("charge through Easypaisa: %w", err)
	}
	if failure, ok := easypaisaFailures[response.ResponseCode]; ok {
		return NewFailure(failure, response.ResponseCode), nil
	}
	return Pending, nil
}

// InquireStatus implements WalletProvider.
func (e Easypaisa) InquireStatus(ctx context.Context, reference string, amount int) (Outcome, error) {
	response, err := postJSON[easypaisaInquiryResponse](ctx, e.InquiryURL, e.buildHeader(), map[string]string{
		"orderId":    reference,
		"storeId":    e.StoreID,
		"accountNum": e.AccountNumber,
	})
	if err != nil {
		return Pending, fmt.Errorf("inquire at Easypaisa: %w", err)
	}
	if response.ResponseCode != easypaisaSuccessCode {
		return Pending, fmt.Errorf("inquire at Easypaisa: responseCode %.4q", response.ResponseCode)
	}
	switch status := response.TransactionStatus; status {
	case "PAID":
		if response.TransactionAmount != float64(amount) {
			return NewFailure(apigen.TopupFailureAmountMismatch, fmt.Sprintf("PAID %.2f", response.TransactionAmount)), nil
		}
		return Paid, nil
	case "EXPIRED":
		return NewFailure(apigen.TopupFailureExpired, status), nil
	case "FAILED", "BLOCKED", "REVERSED":
		return NewFailure(apigen.TopupFailureProviderError, status), nil
	default:
		return Pending, nil
	}
}

// ParseCallback implements WalletProvider. The callback is unsigned, so its url
// parameter is never fetched: only the order id at its end is used.
func (Easypaisa) ParseCallback(request *http.Request) (string, error) {
	statusURL := request.URL.Query().Get("url")
	return validateReference(statusURL[strings.LastIndexAny(statusURL, "/=")+1:])
}

func (e Easypaisa) buildHeader() http.Header {
	return http.Header{"Credentials": {base64.StdEncoding.EncodeToString([]byte(e.Username + ":" + e.Password))}}
}
