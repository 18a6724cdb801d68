// Package trip owns trips from their acceptance on: stages, cancellation,
// chat, ratings, share links and match blocks.
package trip

import (
	"crypto/rand"
	"fmt"
	"math/big"
	"net/http"
	"net/url"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"saheli/server/internal/account"
	"saheli/server/internal/apigen"
	"saheli/server/internal/apperror"
	"saheli/server/internal/database"
	"saheli/server/internal/geo"
	"saheli/server/internal/model"
	"saheli/server/internal/places"
	"saheli/server/internal/realtime"
	"saheli/server/internal/support"
	"saheli/server/internal/tracking"
)

const codeCount = 10_000

// ErrAlreadyActive refuses an action of a user who is on a trip.
var ErrAlreadyActive = apperror.New(http.StatusConflict, "TRIP_ALREADY_ACTIVE", "user has an active trip")

var (
	errNotFound = apperror.New(http.StatusNotFound, "TRIP_NOT_FOUND", "trip does not exist")
	errEnded    = apperror.New(http.StatusConflict, "TRIP_ENDED", "trip has ended")
)

// Service applies the trip rules.
type Service struct {
	DB             *gorm.DB
	Clock          clockwork.Clock
	Transactor     realtime.Transactor
	Places         *places.Index
	RouteModel     geo.RouteModel
	MinimumBalance int
	PublicURL      url.URL
}

// Create stores a trip with a new id and code. The caller holds the locks of both participants.
func Create(tx *gorm.DB, events *realtime.Batch, trip model.Trip) (model.Trip, error) {
	code, err := rand.Int(rand.Reader, big.NewInt(codeCount))
	if err != nil {
		return trip, fmt.Errorf("generate trip code: %w", err)
	}
	trip.ID, trip.Code, trip.Status = uuid.New(), fmt.Sprintf("%04d", code), apigen.TripStatusHeading
	tracking.InvalidateAssignment(events, trip.CaptainID)
	return trip, tx.Create(&trip).Error
}

// FindOwn returns a trip in which userID takes part. It returns TRIP_NOT_FOUND.
func FindOwn(db *gorm.DB, userID, tripID uuid.UUID) (model.Trip, error) {
	return database.TakeOr[model.Trip](db.Where("id = ? AND ? IN (passenger_id, captain_id)", tripID, userID), errNotFound)
}

// RequireNoActiveTrip returns TRIP_ALREADY_ACTIVE if userID is on a trip in either role.
func RequireNoActiveTrip(db *gorm.DB, userID uuid.UUID) error {
	active, err := database.TakeOptional[model.Trip](db.Where("ended_at IS NULL AND (passenger_id = ? OR captain_id = ?)", userID, userID))
	if active != nil {
		return ErrAlreadyActive
	}
	return err
}

// EraseUserData deletes a user's messages and share links, and clears her rating comments.
func EraseUserData(tx *gorm.DB, userID uuid.UUID) error {
	const ownTripIDs = "(SELECT id FROM trips WHERE passenger_id = $1 OR captain_id = $1)"
	err := database.ExecAll(tx, userID,
		"DELETE FROM messages WHERE sender_id = $1 AND trip_id IN "+ownTripIDs,
		"DELETE FROM trip_shares WHERE trip_id IN "+ownTripIDs,
		"UPDATE ratings SET comment = '' WHERE rater_id = $1 AND trip_id IN "+ownTripIDs,
	)
	if err != nil {
		return fmt.Errorf("erase trip data: %w", err)
	}
	return nil
}

// lockOwn is FindOwn with the trip's lock, for a change that does not end it.
func lockOwn(tx *gorm.DB, userID, tripID uuid.UUID) (model.Trip, error) {
	return FindOwn(tx.Clauses(database.ForUpdate), userID, tripID)
}

// lockWithParticipants takes the locks that ending a trip needs, and rereads trip.
func lockWithParticipants(tx *gorm.DB, trip model.Trip) (model.Trip, error) {
	if err := account.LockUsers(tx, trip.PassengerID, trip.CaptainID); err != nil {
		return trip, err
	}
	return lockOwn(tx, trip.PassengerID, trip.ID)
}

// saveStatus stores the status fields of a locked trip and tells both participants.
func saveStatus(tx *gorm.DB, events *realtime.Batch, trip model.Trip) error {
	if trip.EndedAt != nil {
		tracking.InvalidateAssignment(events, trip.CaptainID)
	}
	announce(events, trip, realtime.Event{Type: "trip.stage", Data: apigen.TripStagePayload{TripID: trip.ID, Status: trip.Status}})
	return tx.Select("status", "cash_collected", "cancelled_by", "cancel_reason", "cancel_counted", "arrived_at", "started_at", "ended_at").
		Updates(&trip).Error
}

func announce(events *realtime.Batch, trip model.Trip, event realtime.Event) {
	events.Add(trip.PassengerID, event)
	events.Add(trip.CaptainID, event)
}

func openReport(tx *gorm.DB, events *realtime.Batch, trip model.Trip, authorID uuid.UUID, source apigen.ReportSource) error {
	report, err := support.OpenTripReport(tx, trip, authorID, source)
	support.AnnounceReport(events, report)
	return err
}
