// Package payment charges mobile-wallet accounts through JazzCash and Easypaisa.
// Its errors never contain a credential, a phone number or CNIC digits.
package payment

import (
	"context"
	"crypto/rand"
	"errors"
	"net/http"
	"regexp"
	"strings"
	"time"

	"saheli/server/internal/apigen"
)

// referenceLength is the longest reference that both providers accept.
const referenceLength = 20

var referencePattern = regexp.MustCompile(`^[A-Za-z0-9]{1,20}$`)

var errInvalidCallback = errors.New("callback is malformed or has a wrong signature")

// WalletProvider is one mobile-wallet service. An error from CreateTopup or
// InquireStatus means that the outcome is unknown, not that the payment failed.
type WalletProvider interface {
	// CreateTopup asks the account's owner to pay. It can block until she
	// answers, and must not be repeated for a reference.
	CreateTopup(ctx context.Context, charge Charge) (Outcome, error)
	// InquireStatus returns the outcome of the charge of amount rupees under reference.
	InquireStatus(ctx context.Context, reference string, amount int) (Outcome, error)
	// ParseCallback returns the reference that a callback names. It fails if the
	// callback is malformed or has a wrong signature.
	ParseCallback(request *http.Request) (string, error)
}

// Providers holds the configured services.
type Providers map[apigen.WalletProvider]WalletProvider

// Charge is a request for Amount rupees from the account of Phone, which is in E.164 form.
type Charge struct {
	Reference string
	Amount    int
	Phone     string
	CNICLast6 string
	CreatedAt time.Time
}

// Outcome is a provider's answer. Failure is set only if Status is failed.
type Outcome struct {
	Status  apigen.TransactionStatus
	Failure apigen.TopupFailure
	// Code is the provider's own code for a failure, which identifies a wrong merchant setting.
	Code string
}

// The outcomes without a failure.
var (
	Paid    = Outcome{Status: apigen.TransactionStatusSuccess}
	Pending = Outcome{Status: apigen.TransactionStatusPending}
)

// NewFailure returns the outcome of a payment that did not succeed.
func NewFailure(failure apigen.TopupFailure, code string) Outcome {
	return Outcome{Status: apigen.TransactionStatusFailed, Failure: failure, Code: code}
}

// GenerateReference returns an alphanumeric reference with 95 random bits.
func GenerateReference() string {
	return ("T" + rand.Text())[:referenceLength]
}

func validateReference(reference string) (string, error) {
	if !referencePattern.MatchString(reference) {
		return "", errInvalidCallback
	}
	return reference, nil
}

// formatNationalPhone converts +923XXXXXXXXX to 03XXXXXXXXX.
func formatNationalPhone(phone string) string {
	return "0" + strings.TrimPrefix(phone, "+92")
}
