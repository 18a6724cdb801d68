package ride

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/apigen"
	"saheli/server/internal/realtime"
	"saheli/server/internal/tracking"
	"saheli/server/internal/trip"
)

// RequireIdle returns REQUEST_ALREADY_OPEN or TRIP_ALREADY_ACTIVE if a locked user has either.
func RequireIdle(tx *gorm.DB, userID uuid.UUID, now time.Time) error {
	request, err := findOpenRequest(tx, userID)
	if err != nil {
		return err
	}
	if request != nil && request.isOpen(now) {
		return errRequestAlreadyOpen
	}
	return trip.RequireNoActiveTrip(tx, userID)
}

// Withdraw removes a locked user from matching in both roles: it cancels her
// open request and takes her offline. An active trip continues.
func Withdraw(tx *gorm.DB, events *realtime.Batch, userID uuid.UUID) error {
	request, err := lockOpenRequest(tx, userID)
	if err != nil {
		return err
	}
	if request != nil {
		if err := closeRequest(tx, events, &request.RideRequest, apigen.RequestStatusCancelled); err != nil {
			return err
		}
	}
	return TakeOffline(tx, events, userID)
}

// EraseUserData removes the locations of a withdrawn user's requests and of the trips that
// she drove, with her positions, messages, rating comments and share links. Fares and dates remain.
func EraseUserData(tx *gorm.DB, userID uuid.UUID, now time.Time) error {
	err := tx.Exec(`
		UPDATE ride_requests SET pickup_lat = 0, pickup_lng = 0, pickup_address = '', pickup_cell = 0, pickup_note = '',
			dropoff_lat = 0, dropoff_lng = 0, dropoff_address = '', erased_at = $2
		WHERE id IN (SELECT id FROM ride_requests WHERE passenger_id = $1 UNION SELECT request_id FROM trips WHERE captain_id = $1)`,
		userID, now).Error
	if err != nil {
		return fmt.Errorf("erase requests: %w", err)
	}
	if err := trip.EraseUserData(tx, userID); err != nil {
		return err
	}
	return tracking.EraseUserData(tx, userID)
}
