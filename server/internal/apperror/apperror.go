// Package apperror defines the coded errors that the API returns. Any other
// error is internal, and its text never reaches a client.
package apperror

import (
	"fmt"
	"math"
	"net/http"
	"time"

	"saheli/server/internal/apigen"
)

// Errors that belong to no single domain package.
var (
	ErrNotFound     = New(http.StatusNotFound, "NOT_FOUND", "resource does not exist")
	ErrForbidden    = New(http.StatusForbidden, "FORBIDDEN", "user lacks the required role")
	ErrSuspended    = New(http.StatusForbidden, "ACCOUNT_SUSPENDED", "account is suspended")
	ErrInvalidInput = New(http.StatusBadRequest, "INVALID_INPUT", "input is invalid")
	ErrIDConflict   = New(http.StatusConflict, "ID_CONFLICT", "id already identifies another resource")
	ErrRateLimited  = New(http.StatusTooManyRequests, "RATE_LIMITED", "request rate exceeds the limit")
	ErrUnavailable  = New(http.StatusServiceUnavailable, "UNAVAILABLE", "service is unavailable")
	ErrInternal     = New(http.StatusInternalServerError, "INTERNAL", "internal error")
)

// Error is a refusal with an HTTP status and a code from openapi.yaml. The With
// methods return a copy, so a package-level Error can be shared.
type Error struct {
	Status int
	Detail apigen.ErrorDetail
}

// New returns an Error whose message is technical; the app translates code.
func New(status int, code apigen.ErrorCode, message string) Error {
	return Error{Status: status, Detail: apigen.ErrorDetail{Code: code, Message: message}}
}

func (e Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Detail.Code, e.Detail.Message)
}

// Is matches any Error with the same code.
func (e Error) Is(target error) bool {
	other, ok := target.(Error)
	return ok && other.Detail.Code == e.Detail.Code
}

// WithMessage replaces the message. It must not contain personal data.
func (e Error) WithMessage(format string, values ...any) Error {
	e.Detail.Message = fmt.Sprintf(format, values...)
	return e
}

// WithField names the refused input by its dotted path.
func (e Error) WithField(field string) Error {
	e.Detail.Field = &field
	return e
}

// WithRange adds the inclusive limits that the input broke.
func (e Error) WithRange(minimum, maximum int) Error {
	e.Detail.Minimum, e.Detail.Maximum = &minimum, &maximum
	return e
}

// WithRetryAfter adds the delay, rounded up to seconds, after which a retry can succeed.
func (e Error) WithRetryAfter(delay time.Duration) Error {
	e.Detail.RetryAfterS = new(int(math.Ceil(delay.Seconds())))
	return e
}

// WithRemainingAttempts adds the number of attempts left before a lock.
func (e Error) WithRemainingAttempts(count int) Error {
	e.Detail.RemainingAttempts = &count
	return e
}
