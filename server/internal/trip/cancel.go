package trip

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"saheli/server/internal/apigen"
	"saheli/server/internal/calendar"
	"saheli/server/internal/database"
	"saheli/server/internal/model"
	"saheli/server/internal/realtime"
	"saheli/server/internal/tracking"
)

const (
	lockCancellationCount = 3
	lockDuration          = 30 * time.Minute
)

// Cancel cancels a participant's trip, or ends it early once it has started.
// Repeating it changes nothing. It returns TRIP_NOT_FOUND, TRIP_ENDED,
// CANCEL_REASON_NOT_ALLOWED and NO_SHOW_TOO_EARLY.
func (s *Service) Cancel(ctx context.Context, userID, tripID uuid.UUID, reason apigen.CancelReason) (apigen.Trip, error) {
	err := s.Transactor.Run(ctx, func(tx *gorm.DB, events *realtime.Batch) error {
		trip, err := FindOwn(tx, userID, tripID)
		if err != nil {
			return err
		}
		if trip, err = lockWithParticipants(tx, trip); err != nil {
			return err
		}
		role, now := trip.GetRole(userID), s.Clock.Now()
		if isCancelledBy(trip, role) {
			return nil
		}
		if trip.EndedAt != nil {
			return errEnded
		}
		if err := checkCancelReason(trip, role, reason, now); err != nil {
			return err
		}

		trip.Status, trip.EndedAt = apigen.TripStatusCancelled, &now
		trip.CancelledBy, trip.CancelReason = &role, &reason
		trip.CancelCounted = isCancellationCounted(trip, role, reason, now)
		if err := saveStatus(tx, events, trip); err != nil {
			return err
		}
		notifyCancellation(events, trip, trip.OtherPartyID(userID))
		if role == apigen.RoleCaptain && trip.CancelCounted {
			if err := applyCancellationLock(tx, events, userID, now); err != nil {
				return err
			}
		}
		return reportCancellation(tx, events, trip, userID)
	})
	if err != nil {
		return apigen.Trip{}, fmt.Errorf("cancel trip %s: %w", tripID, err)
	}
	return s.Get(ctx, userID, tripID)
}

// EndAsReviewer ends a trip without fare or commission, and counts it against
// nobody. It locks both participants and the trip. It returns TRIP_NOT_FOUND and TRIP_ENDED.
func (s *Service) EndAsReviewer(tx *gorm.DB, events *realtime.Batch, tripID uuid.UUID) error {
	trip, err := database.TakeOr[model.Trip](tx.Where("id = ?", tripID), errNotFound)
	if err != nil {
		return err
	}
	if trip, err = lockWithParticipants(tx, trip); err != nil {
		return err
	}
	if trip.EndedAt != nil {
		return errEnded
	}
	trip.Status, trip.CancelledBy, trip.EndedAt = apigen.TripStatusCancelled, new(apigen.RoleReviewer), new(s.Clock.Now())
	notifyCancellation(events, trip, trip.PassengerID)
	notifyCancellation(events, trip, trip.CaptainID)
	return saveStatus(tx, events, trip)
}

func isCancelledBy(trip model.Trip, role apigen.Role) bool {
	return trip.CancelledBy != nil && *trip.CancelledBy == role
}

func notifyCancellation(events *realtime.Batch, trip model.Trip, recipientID uuid.UUID) {
	events.Notify(recipientID, apigen.Notification{Kind: apigen.NotificationKindTripCancelled, TripID: &trip.ID})
}

// applyCancellationLock locks a captain on her third counted cancellation of the day, and on each later one.
func applyCancellationLock(tx *gorm.DB, events *realtime.Batch, captainID uuid.UUID, now time.Time) error {
	var cancellationCount int64
	err := tx.Model(&model.Trip{}).
		Where("captain_id = ? AND ended_at >= ? AND cancelled_by = 'captain' AND cancel_counted", captainID, calendar.StartOfDay(now)).
		Count(&cancellationCount).Error
	if err != nil || cancellationCount < lockCancellationCount {
		return err
	}
	return tracking.SetOfflineUntil(tx, events, captainID, now.Add(lockDuration))
}

// reportCancellation opens the report, if any, that a cancelled trip calls for.
func reportCancellation(tx *gorm.DB, events *realtime.Batch, trip model.Trip, authorID uuid.UUID) error {
	switch {
	case isSafetyReason(*trip.CancelReason):
		blocks := []model.MatchBlock{
			{PassengerID: trip.PassengerID, CaptainID: trip.CaptainID},
			{PassengerID: trip.CaptainID, CaptainID: trip.PassengerID},
		}
		if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&blocks).Error; err != nil {
			return err
		}
		return openReport(tx, events, trip, authorID, apigen.ReportSourceSafetyCancellation)
	case trip.StartedAt != nil:
		return openReport(tx, events, trip, authorID, apigen.ReportSourceEarlyEnd)
	default:
		return nil
	}
}
