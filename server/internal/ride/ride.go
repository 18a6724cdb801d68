// Package ride matches passengers with captains. It owns requests, their
// dispatch and offers, decides who may go online, and assembles the app's state.
package ride

import (
	"net/http"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"saheli/server/internal/apperror"
	"saheli/server/internal/fare"
	"saheli/server/internal/geo"
	"saheli/server/internal/places"
	"saheli/server/internal/realtime"
	"saheli/server/internal/trip"
)

// The limits of matching, which the app reads from /config.
const (
	MatchRadiusM    = 5000
	OfferDuration   = 30 * time.Second
	RequestDuration = 3 * time.Minute
)

var (
	errRoleNotActive      = apperror.New(http.StatusConflict, "ROLE_NOT_ACTIVE", "operation requires another active role")
	errFareOutOfRange     = apperror.New(http.StatusBadRequest, "FARE_OUT_OF_RANGE", "offeredFare is out of range").WithField("offeredFare")
	errRequestNotFound    = apperror.New(http.StatusNotFound, "REQUEST_NOT_FOUND", "request does not exist")
	errRequestAlreadyOpen = apperror.New(http.StatusConflict, "REQUEST_ALREADY_OPEN", "passenger has an open request")
	errRequestClosed      = apperror.New(http.StatusConflict, "REQUEST_CLOSED", "request is no longer open")

	errPriceOutOfRange  = apperror.New(http.StatusBadRequest, "OFFER_PRICE_OUT_OF_RANGE", "price is out of range").WithField("price")
	errOfferNotFound    = apperror.New(http.StatusNotFound, "OFFER_NOT_FOUND", "offer does not exist")
	errOfferOutstanding = apperror.New(http.StatusConflict, "OFFER_ALREADY_OUTSTANDING", "captain has an outstanding offer")
	errOfferExpired     = apperror.New(http.StatusConflict, "OFFER_EXPIRED", "offer has expired")
	errOfferClosed      = apperror.New(http.StatusConflict, "OFFER_CLOSED", "offer is already answered")

	errCaptainUnavailable = apperror.New(http.StatusConflict, "CAPTAIN_UNAVAILABLE", "captain is no longer eligible")
	errCaptainLocked      = apperror.New(http.StatusConflict, "CAPTAIN_LOCKED", "captain is locked after repeated cancellations")
	errBalanceTooLow      = apperror.New(http.StatusConflict, "BALANCE_TOO_LOW", "balance is below the minimum")
)

// Service applies the rules of requests, offers and availability.
type Service struct {
	DB             *gorm.DB
	Clock          clockwork.Clock
	Transactor     realtime.Transactor
	Places         *places.Index
	Trips          *trip.Service
	RouteModel     geo.RouteModel
	Rates          fare.Rates
	MinimumBalance int
}

// checkRange returns refusal with the limits of allowed, unless amount is within them.
func checkRange(amount int, allowed fare.Range, refusal apperror.Error) error {
	if allowed.Contains(amount) {
		return nil
	}
	return refusal.WithRange(allowed.Min, allowed.Max).
		WithMessage("amount %d is outside the range %d to %d", amount, allowed.Min, allowed.Max)
}
