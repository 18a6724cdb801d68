package ride

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/account"
	"saheli/server/internal/apigen"
	"saheli/server/internal/apperror"
	"saheli/server/internal/database"
	"saheli/server/internal/fare"
	"saheli/server/internal/geo"
	"saheli/server/internal/model"
	"saheli/server/internal/realtime"
	"saheli/server/internal/trip"
)

// CreateRequest books a ride and sends its card to the nearest captains. Repeating input.ID
// returns the first result. It returns the errors of RouteModel.Plan, FARE_OUT_OF_RANGE,
// ROLE_NOT_ACTIVE, REQUEST_ALREADY_OPEN, TRIP_ALREADY_ACTIVE and ID_CONFLICT.
func (s *Service) CreateRequest(ctx context.Context, passengerID uuid.UUID, input apigen.RideRequestInput) (apigen.RideRequest, error) {
	var row requestRow
	err := s.Transactor.Run(ctx, func(tx *gorm.DB, events *realtime.Batch) error {
		passenger, err := account.LockOpenUser(tx, passengerID)
		if err != nil {
			return err
		}
		existing, err := database.TakeOptional[requestRow](selectRequestRows(tx).Where("id = ? AND passenger_id = ?", input.ID, passengerID))
		if err != nil {
			return err
		}
		if existing != nil {
			row = *existing
			return nil
		}
		if row.RideRequest, err = s.buildRequest(passengerID, input); err != nil {
			return err
		}
		if err := s.prepareBooking(tx, events, passenger); err != nil {
			return err
		}
		if err := tx.Create(&row.RideRequest).Error; err != nil {
			return err
		}
		return s.dispatchFirstWave(tx, events, row.RideRequest)
	})
	if database.IsUniqueViolation(err, "ride_requests_pkey") {
		return apigen.RideRequest{}, apperror.ErrIDConflict
	}
	if err != nil {
		return apigen.RideRequest{}, fmt.Errorf("create request %s: %w", input.ID, err)
	}
	return row.newView(s.Clock.Now()), nil
}

func (s *Service) buildRequest(passengerID uuid.UUID, input apigen.RideRequestInput) (model.RideRequest, error) {
	pickup, dropoff := newLocation(input.Pickup), newLocation(input.Dropoff)
	route, err := s.RouteModel.Plan(pickup.Point(), dropoff.Point())
	if err != nil {
		return model.RideRequest{}, err
	}
	estimates := s.Rates.Estimate(route.DistanceM, route.DurationS)
	now := s.Clock.Now()
	request := model.RideRequest{
		ID: input.ID, PassengerID: passengerID, VehicleType: input.VehicleType,
		Pickup: pickup, PickupCell: geo.Cell(pickup.Point()), Dropoff: dropoff,
		DistanceM: route.DistanceM, DurationS: route.DurationS,
		EstimateFare: estimates.Car, OfferedFare: input.OfferedFare,
		Status: apigen.RequestStatusOpen, CreatedAt: now, ExpiresAt: now.Add(RequestDuration),
	}
	if input.VehicleType == apigen.VehicleTypeRickshaw {
		request.EstimateFare = estimates.Rickshaw
	}
	if input.PickupNote != nil {
		request.PickupNote = strings.TrimSpace(*input.PickupNote)
	}
	return request, checkRange(input.OfferedFare, fare.PassengerRange(request.EstimateFare), errFareOutOfRange)
}

func newLocation(input apigen.Location) model.Location {
	return model.Location{Lat: input.Lat, Lng: input.Lng, Address: strings.TrimSpace(input.Address)}
}

// prepareBooking refuses a locked passenger who cannot book, and expires her overdue request.
func (s *Service) prepareBooking(tx *gorm.DB, events *realtime.Batch, passenger model.User) error {
	if passenger.IsSuspended() {
		return apperror.ErrSuspended
	}
	if !passenger.IsActingAs(apigen.RolePassenger) {
		return errRoleNotActive
	}
	if err := trip.RequireNoActiveTrip(tx, passenger.ID); err != nil {
		return err
	}
	previous, err := lockOpenRequest(tx, passenger.ID)
	if previous == nil {
		return err
	}
	if previous.isOpen(s.Clock.Now()) {
		return errRequestAlreadyOpen
	}
	return closeRequest(tx, events, &previous.RideRequest, apigen.RequestStatusExpired)
}

// GetRequest returns a passenger's request in any status. It returns REQUEST_NOT_FOUND.
func (s *Service) GetRequest(ctx context.Context, passengerID, requestID uuid.UUID) (apigen.RideRequest, error) {
	query := selectRequestRows(s.DB.WithContext(ctx)).Where("id = ? AND passenger_id = ?", requestID, passengerID)
	row, err := database.TakeOr[requestRow](query, errRequestNotFound)
	return row.newView(s.Clock.Now()), err
}

// RaiseFare sets a higher offered fare and resends the cards. Repeating it changes
// nothing. It returns REQUEST_NOT_FOUND, REQUEST_CLOSED and FARE_OUT_OF_RANGE.
func (s *Service) RaiseFare(ctx context.Context, passengerID, requestID uuid.UUID, offeredFare int) (apigen.RideRequest, error) {
	var row requestRow
	err := s.Transactor.Run(ctx, func(tx *gorm.DB, events *realtime.Batch) (err error) {
		if row, err = lockOwnRequest(tx, passengerID, requestID); err != nil {
			return err
		}
		if !row.isOpen(s.Clock.Now()) {
			return errRequestClosed
		}
		allowed := fare.Range{Min: row.OfferedFare, Max: fare.PassengerRange(row.EstimateFare).Max}
		if err := checkRange(offeredFare, allowed, errFareOutOfRange); err != nil || offeredFare == row.OfferedFare {
			return err
		}
		row.OfferedFare = offeredFare
		if err := tx.Select("offered_fare").Updates(&row.RideRequest).Error; err != nil {
			return err
		}
		return s.resendCards(tx, events, row.RideRequest)
	})
	if err != nil {
		return apigen.RideRequest{}, fmt.Errorf("raise fare of request %s: %w", requestID, err)
	}
	return row.newView(s.Clock.Now()), nil
}

// CancelRequest cancels an open request, and returns one that is already cancelled or
// expired as it is. It returns REQUEST_NOT_FOUND, and REQUEST_CLOSED once it is matched.
func (s *Service) CancelRequest(ctx context.Context, passengerID, requestID uuid.UUID) (apigen.RideRequest, error) {
	var row requestRow
	err := s.Transactor.Run(ctx, func(tx *gorm.DB, events *realtime.Batch) (err error) {
		if row, err = lockOwnRequest(tx, passengerID, requestID); err != nil {
			return err
		}
		if row.Status == apigen.RequestStatusMatched {
			return errRequestClosed
		}
		if !row.isOpen(s.Clock.Now()) {
			return nil
		}
		return closeRequest(tx, events, &row.RideRequest, apigen.RequestStatusCancelled)
	})
	if err != nil {
		return apigen.RideRequest{}, fmt.Errorf("cancel request %s: %w", requestID, err)
	}
	return row.newView(s.Clock.Now()), nil
}
