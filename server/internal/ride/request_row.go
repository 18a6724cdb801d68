package ride

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/apigen"
	"saheli/server/internal/database"
	"saheli/server/internal/fare"
	"saheli/server/internal/model"
)

// requestRow is a request with the deadline of its last outstanding offer.
type requestRow struct {
	model.RideRequest
	LastOfferExpiresAt *time.Time
}

func selectRequestRows(db *gorm.DB) *gorm.DB {
	return db.Table("ride_requests").Select(`ride_requests.*,
		(SELECT max(expires_at) FROM offers WHERE request_id = ride_requests.id AND status = 'sent') AS last_offer_expires_at`)
}

// getDeadline returns the end of the 3 minutes, or of the last outstanding offer if that is later.
func (r requestRow) getDeadline() time.Time {
	if r.LastOfferExpiresAt != nil && r.LastOfferExpiresAt.After(r.ExpiresAt) {
		return *r.LastOfferExpiresAt
	}
	return r.ExpiresAt
}

// isOpen is false for an overdue request that the expiry job has not yet reached.
func (r requestRow) isOpen(now time.Time) bool {
	return r.Status == apigen.RequestStatusOpen && now.Before(r.getDeadline())
}

func (r requestRow) newView(now time.Time) apigen.RideRequest {
	view := apigen.RideRequest{
		ID: r.ID, Status: r.Status, VehicleType: r.VehicleType,
		Pickup: r.Pickup.NewView(), Dropoff: r.Dropoff.NewView(), PickupNote: r.PickupNote,
		DistanceM: r.DistanceM, DurationS: r.DurationS,
		EstimateFare: r.EstimateFare, OfferedFare: r.OfferedFare, MaximumFare: fare.PassengerRange(r.EstimateFare).Max,
		CreatedAt: r.CreatedAt, ExpiresAt: r.getDeadline(),
	}
	if r.Status == apigen.RequestStatusOpen && !r.isOpen(now) {
		view.Status = apigen.RequestStatusExpired
	}
	return view
}

// findOpenRequest returns the request of passengerID that has status open, even if it is overdue, or nil.
func findOpenRequest(db *gorm.DB, passengerID uuid.UUID) (*requestRow, error) {
	return database.TakeOptional[requestRow](selectRequestRows(db).Where("passenger_id = ? AND status = 'open'", passengerID))
}

func lockOpenRequest(tx *gorm.DB, passengerID uuid.UUID) (*requestRow, error) {
	return lockRequestRow(tx, tx.Clauses(database.ForUpdate).Where("passenger_id = ? AND status = 'open'", passengerID))
}

func lockOwnRequest(tx *gorm.DB, passengerID, requestID uuid.UUID) (requestRow, error) {
	row, err := lockRequestRow(tx, tx.Clauses(database.ForUpdate).Where("id = ? AND passenger_id = ?", requestID, passengerID))
	if err != nil {
		return requestRow{}, err
	}
	if row == nil {
		return requestRow{}, errRequestNotFound
	}
	return *row, nil
}

// lockRequestRow reads the row in a second statement, because lockingQuery
// does not see an offer that was committed while it waited for the lock.
func lockRequestRow(tx, lockingQuery *gorm.DB) (*requestRow, error) {
	request, err := database.TakeOptional[model.RideRequest](lockingQuery.Select("id"))
	if request == nil {
		return nil, err
	}
	return database.TakeOptional[requestRow](selectRequestRows(tx).Where("id = ?", request.ID))
}
