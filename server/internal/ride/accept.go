package ride

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/account"
	"saheli/server/internal/apigen"
	"saheli/server/internal/database"
	"saheli/server/internal/fare"
	"saheli/server/internal/model"
	"saheli/server/internal/realtime"
	"saheli/server/internal/trip"
)

// AcceptOffer starts the trip of an offer and declines the request's other offers.
// Repeating it returns the same trip. It returns OFFER_NOT_FOUND, OFFER_EXPIRED,
// OFFER_CLOSED, REQUEST_CLOSED, and CAPTAIN_UNAVAILABLE, which also expires the offer.
func (s *Service) AcceptOffer(ctx context.Context, passengerID, offerID uuid.UUID) (apigen.Trip, error) {
	var accepted *model.Trip
	err := s.Transactor.Run(ctx, func(tx *gorm.DB, events *realtime.Batch) error {
		request, offer, err := lockForAcceptance(tx, passengerID, offerID)
		if err != nil {
			return err
		}
		if offer.Status == apigen.OfferStatusAccepted {
			accepted, err = database.TakeOptional[model.Trip](tx.Where("request_id = ?", request.ID))
			return err
		}
		now := s.Clock.Now()
		if err := checkAcceptable(request, offer, now); err != nil {
			return err
		}
		sender, err := loadEligibility(tx, offer.CaptainID)
		if err != nil {
			return err
		}
		if s.checkCanBeMatched(sender, now) != nil || !sender.isInRange(request) {
			return endOffers(tx, events, apigen.OfferStatusExpired, tx.Where("id = ?", offerID))
		}
		accepted, err = s.startTrip(tx, events, request, offer, sender.VehicleID)
		return err
	})
	if err != nil {
		return apigen.Trip{}, fmt.Errorf("accept offer %s: %w", offerID, err)
	}
	if accepted == nil {
		return apigen.Trip{}, errCaptainUnavailable
	}
	return s.Trips.Get(ctx, passengerID, accepted.ID)
}

func lockForAcceptance(tx *gorm.DB, passengerID, offerID uuid.UUID) (request model.RideRequest, offer model.Offer, err error) {
	if offer, err = findReceivedOffer(tx, passengerID, offerID); err != nil {
		return request, offer, err
	}
	if err = account.LockUsers(tx, passengerID, offer.CaptainID); err != nil {
		return request, offer, err
	}
	if err = tx.Clauses(database.ForUpdate).Where("id = ?", offer.RequestID).Take(&request).Error; err != nil {
		return request, offer, err
	}
	offer, err = findReceivedOffer(tx.Clauses(database.ForUpdate), passengerID, offerID)
	return request, offer, err
}

// checkAcceptable needs no deadline of the request, because an outstanding offer extends it.
func checkAcceptable(request model.RideRequest, offer model.Offer, now time.Time) error {
	switch {
	case offer.Status == apigen.OfferStatusExpired, offer.Status == apigen.OfferStatusSent && !now.Before(offer.ExpiresAt):
		return errOfferExpired
	case request.Status != apigen.RequestStatusOpen:
		return errRequestClosed
	case offer.Status != apigen.OfferStatusSent:
		return errOfferClosed
	default:
		return nil
	}
}

func (s *Service) startTrip(tx *gorm.DB, events *realtime.Batch, request model.RideRequest, offer model.Offer, vehicleID uuid.UUID) (*model.Trip, error) {
	if err := tx.Model(&offer).Update("status", apigen.OfferStatusAccepted).Error; err != nil {
		return nil, err
	}
	started, err := trip.Create(tx, events, model.Trip{
		RequestID: request.ID, PassengerID: request.PassengerID, CaptainID: offer.CaptainID, VehicleID: vehicleID,
		Fare: offer.Price, Commission: fare.Commission(offer.Price, s.Rates.CommissionPercent),
	})
	if err != nil {
		return nil, err
	}
	event := realtime.Event{Type: "offer.accepted", Data: apigen.OfferAcceptedPayload{OfferID: offer.ID, RequestID: request.ID, TripID: started.ID}}
	events.Add(offer.CaptainID, event)
	events.Add(request.PassengerID, event)
	events.Notify(offer.CaptainID, apigen.Notification{Kind: apigen.NotificationKindMatch, TripID: &started.ID, Amount: &offer.Price})
	return &started, closeRequest(tx, events, &request, apigen.RequestStatusMatched)
}
