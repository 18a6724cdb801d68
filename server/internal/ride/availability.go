package ride

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/account"
	"saheli/server/internal/apigen"
	"saheli/server/internal/apperror"
	"saheli/server/internal/captain"
	"saheli/server/internal/geo"
	"saheli/server/internal/model"
	"saheli/server/internal/realtime"
	"saheli/server/internal/tracking"
)

var errPositionMissing = apperror.ErrInvalidInput.WithField("lat").WithMessage("lat and lng are required to go online")

// SetAvailability puts a captain online at a position, or offline. It returns INVALID_INPUT,
// POINT_OUTSIDE_PAKISTAN, CAPTAIN_NOT_APPROVED, ROLE_NOT_ACTIVE, CAPTAIN_LOCKED and BALANCE_TOO_LOW.
func (s *Service) SetAvailability(ctx context.Context, captainID uuid.UUID, input apigen.AvailabilityInput) (apigen.CaptainState, error) {
	var user model.User
	err := s.Transactor.Run(ctx, func(tx *gorm.DB, events *realtime.Batch) (err error) {
		if user, err = account.LockOpenUser(tx, captainID); err != nil {
			return err
		}
		if input.Online {
			return s.goOnline(tx, events, captainID, input)
		}
		return TakeOffline(tx, events, captainID)
	})
	if err != nil {
		return apigen.CaptainState{}, fmt.Errorf("set availability of captain %s: %w", captainID, err)
	}
	state, err := s.findCaptainState(s.DB.WithContext(ctx), user)
	if err != nil {
		return apigen.CaptainState{}, err
	}
	if state == nil {
		return apigen.CaptainState{}, captain.ErrNotApproved
	}
	return *state, nil
}

func (s *Service) goOnline(tx *gorm.DB, events *realtime.Batch, captainID uuid.UUID, input apigen.AvailabilityInput) error {
	current, err := loadEligibility(tx, captainID)
	if err != nil {
		return err
	}
	now := s.Clock.Now()
	if err := s.checkCanGoOnline(current, now); err != nil {
		return err
	}
	if input.Lat == nil || input.Lng == nil {
		return errPositionMissing
	}
	point := geo.Point{Lat: *input.Lat, Lng: *input.Lng}
	if !geo.IsInPakistan(point) {
		return geo.ErrOutsidePakistan
	}
	return tracking.SetOnline(tx, events, captainID, point, now)
}

// TakeOffline takes a locked user offline and expires her outstanding offer. An active trip continues.
func TakeOffline(tx *gorm.DB, events *realtime.Batch, userID uuid.UUID) error {
	if err := endOffers(tx, events, apigen.OfferStatusExpired, tx.Where("captain_id = ?", userID)); err != nil {
		return err
	}
	return tracking.SetOffline(tx, events, userID)
}
