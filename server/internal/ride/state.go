package ride

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"saheli/server/internal/account"
	"saheli/server/internal/apigen"
	"saheli/server/internal/calendar"
	"saheli/server/internal/captain"
	"saheli/server/internal/model"
	"saheli/server/internal/support"
	"saheli/server/internal/wallet"
)

// GetState returns everything that decides which screen the app shows. It
// omits an overdue request or offer, whether or not its expiry job has run.
func (s *Service) GetState(ctx context.Context, user model.User) (apigen.State, error) {
	db := s.DB.WithContext(ctx)
	state := apigen.State{User: account.NewUserView(user)}
	var err error
	// The request is read before the trip, so that a concurrent acceptance cannot hide both.
	if state.Request, state.Offers, err = findMatching(db, user, s.Clock.Now()); err != nil {
		return state, fmt.Errorf("load request and offers: %w", err)
	}
	latest, err := s.Trips.FindLatest(ctx, user)
	if err != nil {
		return state, fmt.Errorf("load latest trip: %w", err)
	}
	if latest != nil && latest.EndedAt == nil {
		state.Trip, state.Request, state.Offers = latest, nil, []apigen.Offer{}
	} else {
		state.LastTrip = latest
	}
	if state.Captain, err = s.findCaptainState(db, user); err != nil {
		return state, fmt.Errorf("load captain state: %w", err)
	}
	state.UnreadReportCount, err = support.CountUnreadReports(db, user.ID)
	state.ServerTime = s.Clock.Now()
	return state, err
}

// findMatching returns a passenger's open request with its outstanding offers, or a captain's outstanding offer.
func findMatching(db *gorm.DB, user model.User, now time.Time) (*apigen.RideRequest, []apigen.Offer, error) {
	var request *apigen.RideRequest
	offerFilter := db.Where("captain_id = ?", user.ID)
	if !user.IsActingAs(apigen.RoleCaptain) {
		row, err := findOpenRequest(db, user.ID)
		if row == nil || !row.isOpen(now) {
			return nil, []apigen.Offer{}, err
		}
		request, offerFilter = new(row.newView(now)), db.Where("request_id = ?", row.ID)
	}
	var offers []model.Offer
	if err := offerFilter.Where("status = 'sent' AND expires_at > ?", now).Order("created_at, id").Find(&offers).Error; err != nil {
		return nil, nil, err
	}
	views, err := loadOfferViews(db, offers)
	return request, views, err
}

// findCaptainState returns nil for a user who has not applied as a captain.
func (s *Service) findCaptainState(db *gorm.DB, user model.User) (*apigen.CaptainState, error) {
	record, err := captain.FindRecord(db, user.ID)
	if record == nil {
		return nil, err
	}
	current, err := loadEligibility(db, user.ID)
	if err != nil {
		return nil, err
	}
	now := s.Clock.Now()
	state := record.NewStateView(user)
	state.Online, state.LastPingAt, state.Balance = current.Online, current.RecordedAt, current.Balance
	if current.isLocked(now) {
		state.LockedUntil = current.LockedUntil
	}
	today := calendar.StartOfDay(now)
	state.TodayEarnings, err = wallet.SumEarnings(db, user.ID, today, today.AddDate(0, 0, 1))
	return &state, err
}
