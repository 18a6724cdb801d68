package trip

import (
	"net/http"
	"time"

	"saheli/server/internal/apigen"
	"saheli/server/internal/apperror"
	"saheli/server/internal/model"
)

// NoShowWait is the time after Arrived from which a captain can report a no-show.
const NoShowWait = 5 * time.Minute

// freeCancellationPeriod is the time after a match in which a passenger's cancellation is not logged.
const freeCancellationPeriod = 2 * time.Minute

var (
	errReasonNotAllowed = apperror.New(http.StatusBadRequest, "CANCEL_REASON_NOT_ALLOWED", "reason is not allowed").WithField("reason")
	errNoShowTooEarly   = apperror.New(http.StatusConflict, "NO_SHOW_TOO_EARLY", "no-show requires a 5-minute wait after arrival")
)

// reasonRoles holds the reasons that only one role can give.
var reasonRoles = map[apigen.CancelReason]apigen.Role{
	apigen.CancelReasonCaptainTooFar:        apigen.RolePassenger,
	apigen.CancelReasonCaptainAsked:         apigen.RolePassenger,
	apigen.CancelReasonNotPersonInPhoto:     apigen.RolePassenger,
	apigen.CancelReasonPassengerUnreachable: apigen.RoleCaptain,
	apigen.CancelReasonNoShow:               apigen.RoleCaptain,
}

func isSafetyReason(reason apigen.CancelReason) bool {
	return reason == apigen.CancelReasonManPresent ||
		reason == apigen.CancelReasonNotPersonInPhoto ||
		reason == apigen.CancelReasonFeltUnsafe
}

func checkCancelReason(trip model.Trip, role apigen.Role, reason apigen.CancelReason, now time.Time) error {
	if requiredRole, ok := reasonRoles[reason]; ok && role != requiredRole {
		return errReasonNotAllowed.WithMessage("reason %s is not allowed for role %s", reason, role)
	}
	if reason != apigen.CancelReasonNoShow {
		return nil
	}
	if trip.StartedAt != nil {
		return errReasonNotAllowed.WithMessage("reason %s is not allowed in status %s", reason, trip.Status)
	}
	remaining := NoShowWait
	if trip.ArrivedAt != nil {
		remaining -= now.Sub(*trip.ArrivedAt)
	}
	if remaining > 0 {
		return errNoShowTooEarly.WithRetryAfter(remaining)
	}
	return nil
}

// isCancellationCounted reports whether a cancellation counts toward the captain's lock or the passenger's log.
func isCancellationCounted(trip model.Trip, role apigen.Role, reason apigen.CancelReason, now time.Time) bool {
	if isSafetyReason(reason) || reason == apigen.CancelReasonNoShow {
		return false
	}
	return role == apigen.RoleCaptain || now.Sub(trip.CreatedAt) > freeCancellationPeriod
}

// getVisibleReason shows a safety reason to the other party as "other". An
// absent reason would tell her that it was a safety reason.
func getVisibleReason(trip model.Trip, viewerRole apigen.Role) *apigen.CancelReason {
	isOtherParty := viewerRole != apigen.RoleReviewer && !isCancelledBy(trip, viewerRole)
	if isOtherParty && trip.CancelReason != nil && isSafetyReason(*trip.CancelReason) {
		return new(apigen.CancelReasonOther)
	}
	return trip.CancelReason
}
