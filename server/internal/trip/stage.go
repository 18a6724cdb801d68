package trip

import (
	"context"
	"fmt"
	"net/http"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/apigen"
	"saheli/server/internal/apperror"
	"saheli/server/internal/model"
	"saheli/server/internal/realtime"
	"saheli/server/internal/tracking"
	"saheli/server/internal/wallet"
)

var stages = []apigen.TripStatus{
	apigen.TripStatusHeading, apigen.TripStatusArrived, apigen.TripStatusOnTrip, apigen.TripStatusCompleted,
}

var (
	errNotAStage    = apperror.ErrInvalidInput.WithField("status").WithMessage("status is not a stage")
	errStageSkipped = apperror.New(http.StatusConflict, "TRIP_STAGE_SKIPPED", "status is not the next stage")
)

// Advance moves a captain's trip to its next stage. Repeating a reached stage changes
// nothing. It returns INVALID_INPUT, TRIP_NOT_FOUND, TRIP_ENDED and TRIP_STAGE_SKIPPED.
func (s *Service) Advance(ctx context.Context, captainID, tripID uuid.UUID, input apigen.StageInput) (apigen.Trip, error) {
	targetIndex := slices.Index(stages, input.Status)
	if targetIndex < 0 {
		return apigen.Trip{}, errNotAStage
	}
	err := s.Transactor.Run(ctx, func(tx *gorm.DB, events *realtime.Batch) error {
		trip, err := lockForStage(tx, captainID, tripID, input.Status)
		if err != nil {
			return err
		}
		switch currentIndex := slices.Index(stages, trip.Status); {
		case trip.Status == apigen.TripStatusCancelled:
			return errEnded
		case targetIndex <= currentIndex:
			return nil
		case targetIndex > currentIndex+1:
			return errStageSkipped.WithMessage("status %s does not follow %s", input.Status, trip.Status)
		}
		return s.enterStage(tx, events, trip, input)
	})
	if err != nil {
		return apigen.Trip{}, fmt.Errorf("advance trip %s: %w", tripID, err)
	}
	return s.Get(ctx, captainID, tripID)
}

// lockForStage locks the participants only for the stage that ends the trip.
func lockForStage(tx *gorm.DB, captainID, tripID uuid.UUID, status apigen.TripStatus) (model.Trip, error) {
	drivenTrips := tx.Where("captain_id = ?", captainID)
	if status != apigen.TripStatusCompleted {
		return lockOwn(drivenTrips, captainID, tripID)
	}
	trip, err := FindOwn(drivenTrips, captainID, tripID)
	if err != nil {
		return trip, err
	}
	return lockWithParticipants(tx, trip)
}

func (s *Service) enterStage(tx *gorm.DB, events *realtime.Batch, trip model.Trip, input apigen.StageInput) error {
	now := s.Clock.Now()
	trip.Status = input.Status
	switch trip.Status {
	case apigen.TripStatusArrived:
		trip.ArrivedAt = &now
		events.Notify(trip.PassengerID, apigen.Notification{Kind: apigen.NotificationKindArrival, TripID: &trip.ID})
	case apigen.TripStatusOnTrip:
		trip.StartedAt = &now
	default:
		trip.EndedAt = &now
		trip.CashCollected = new(input.CashCollected == nil || *input.CashCollected)
		return s.complete(tx, events, trip)
	}
	return saveStatus(tx, events, trip)
}

// complete charges the commission even if the fare is unpaid or the balance becomes negative.
func (s *Service) complete(tx *gorm.DB, events *realtime.Batch, trip model.Trip) error {
	if err := saveStatus(tx, events, trip); err != nil {
		return err
	}
	balance, err := wallet.SettleTrip(tx, trip, *trip.EndedAt)
	if err != nil {
		return err
	}
	events.Add(trip.CaptainID, realtime.WalletUpdatedEvent)
	if balance < s.MinimumBalance {
		if err := tracking.SetOffline(tx, events, trip.CaptainID); err != nil {
			return err
		}
	}
	if *trip.CashCollected {
		return nil
	}
	return openReport(tx, events, trip, trip.CaptainID, apigen.ReportSourceUnpaidFare)
}
