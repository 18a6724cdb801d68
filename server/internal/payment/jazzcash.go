package payment

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strconv"
	"strings"
	"time"

	"saheli/server/internal/apigen"
	"saheli/server/internal/calendar"
)

const (
	jazzCashHashField   = "pp_SecureHash"
	jazzCashSuccessCode = "000"
	jazzCashPaidCode    = "121"
	jazzCashTimeLayout  = "20060102150405"
	paisaPerRupee       = 100
)

// jazzCashFailures lists the codes that are a definite refusal. Any other needs an inquiry.
var jazzCashFailures = map[string]apigen.TopupFailure{
	"001": apigen.TopupFailureLimitExceeded,
	"002": apigen.TopupFailureAccountNotFound,
	"003": apigen.TopupFailureAccountNotFound,
	"004": apigen.TopupFailureInsufficientFunds,
	"024": apigen.TopupFailureWrongPin,
	"060": apigen.TopupFailureWrongPin,
	"112": apigen.TopupFailureCancelled,
	"116": apigen.TopupFailureExpired,

	// Merchant or request errors
	"101": apigen.TopupFailureProviderError,
	"105": apigen.TopupFailureProviderError,
	"110": apigen.TopupFailureProviderError,
	"111": apigen.TopupFailureProviderError,
	"115": apigen.TopupFailureProviderError,

	// Maintenance
	"118": apigen.TopupFailureProviderError,
	"127": apigen.TopupFailureProviderError,
}

// JazzCash is a WalletProvider for the MWALLET REST API, version 2.0.
type JazzCash struct {
	MerchantID    string `env:"JAZZCASH_MERCHANT_ID,notEmpty"`
	Password      string `env:"JAZZCASH_PASSWORD,notEmpty"`
	IntegritySalt string `env:"JAZZCASH_INTEGRITY_SALT,notEmpty"`
	ChargeURL     string `env:"JAZZCASH_CHARGE_URL,notEmpty"`
	InquiryURL    string `env:"JAZZCASH_INQUIRY_URL,notEmpty"`
}

type jazzCashResponse struct {
	ResponseCode        string `json:"pp_ResponseCode"`
	PaymentResponseCode string `json:"pp_PaymentResponseCode"`
	Status              string `json:"pp_Status"`
}

// CreateTopup implements WalletProvider.
func (j JazzCash) CreateTopup(ctx context.Context, charge Charge) (Outcome, error) {
	createdAt := charge.CreatedAt.In(calendar.Karachi)
	response, err := j.postSigned(ctx, j.ChargeURL, map[string]string{
		"pp_Amount":            strconv.Itoa(charge.Amount * paisaPerRupee),
		"pp_TxnCurrency":       "PKR",
		"pp_Language":          "EN",
		"pp_TxnRefNo":          charge.Reference,
		"pp_BillReference":     charge.Reference,
		"pp_Description":       "Saheli wallet top up",
		"pp_TxnDateTime":       createdAt.Format(jazzCashTimeLayout),
		"pp_TxnExpiryDateTime": createdAt.Add(24 * time.Hour).Format(jazzCashTimeLayout),
		"pp_MobileNumber":      formatNationalPhone(charge.Phone),
		"pp_CNIC":              charge.CNICLast6,
	})
	if err != nil {
		return Pending, fmt.Errorf("charge through JazzCash: %w", err)
	}
	if response.ResponseCode == jazzCashSuccessCode {
		return Paid, nil
	}
	if failure, ok := jazzCashFailures[response.ResponseCode]; ok {
		return NewFailure(failure, response.ResponseCode), nil
	}
	return Pending, nil
}

// InquireStatus implements WalletProvider. The answer has no amount to compare.
func (j JazzCash) InquireStatus(ctx context.Context, reference string, _ int) (Outcome, error) {
	response, err := j.postSigned(ctx, j.InquiryURL, map[string]string{"pp_TxnRefNo": reference})
	if err != nil {
		return Pending, fmt.Errorf("inquire at JazzCash: %w", err)
	}
	if response.ResponseCode != jazzCashSuccessCode {
		return Pending, fmt.Errorf("inquire at JazzCash: pp_ResponseCode %.4q", response.ResponseCode)
	}
	if response.PaymentResponseCode == jazzCashPaidCode {
		return Paid, nil
	}
	if response.Status != "Failed" {
		return Pending, nil
	}
	if failure, ok := jazzCashFailures[response.PaymentResponseCode]; ok {
		return NewFailure(failure, response.PaymentResponseCode), nil
	}
	return NewFailure(apigen.TopupFailureProviderError, response.Status), nil
}

// ParseCallback implements WalletProvider.
func (j JazzCash) ParseCallback(request *http.Request) (string, error) {
	// A null value decodes as "", which the hash omits.
	var fields map[string]string
	if json.NewDecoder(request.Body).Decode(&fields) != nil {
		return "", errInvalidCallback
	}
	if !hmac.Equal([]byte(strings.ToUpper(fields[jazzCashHashField])), []byte(j.computeHash(fields))) {
		return "", errInvalidCallback
	}
	return validateReference(fields["pp_TxnRefNo"])
}

func (j JazzCash) postSigned(ctx context.Context, endpoint string, fields map[string]string) (jazzCashResponse, error) {
	fields["pp_MerchantID"] = j.MerchantID
	fields["pp_Password"] = j.Password
	fields[jazzCashHashField] = j.computeHash(fields)
	return postJSON[jazzCashResponse](ctx, endpoint, nil, fields)
}

// computeHash signs the salt and the non-empty pp fields, in the byte order of their names.
func (j JazzCash) computeHash(fields map[string]string) string {
	parts := []string{j.IntegritySalt}
	for _, name := range slices.Sorted(maps.Keys(fields)) {
		if strings.HasPrefix(name, "pp") && name != jazzCashHashField && fields[name] != "" {
			parts = append(parts, fields[name])
		}
	}
	mac := hmac.New(sha256.New, []byte(j.IntegritySalt))
	mac.Write([]byte(strings.Join(parts, "&")))
	return fmt.Sprintf("%X", mac.Sum(nil))
}
