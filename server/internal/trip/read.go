package trip

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/apigen"
	"saheli/server/internal/database"
	"saheli/server/internal/geo"
	"saheli/server/internal/model"
	"saheli/server/internal/pagination"
)

// recentTripPeriod is how long the app's state includes a trip after it ends.
const recentTripPeriod = 24 * time.Hour

// reviewerID is the viewer id of a reviewer, who is not a participant.
var reviewerID = uuid.Nil

// Get returns a participant's view of her trip. It returns TRIP_NOT_FOUND.
func (s *Service) Get(ctx context.Context, userID, tripID uuid.UUID) (apigen.Trip, error) {
	db := s.DB.WithContext(ctx)
	row, err := database.TakeOr[viewRow](
		selectViewRows(db, userID).Where("trips.id = ? AND ? IN (trips.passenger_id, trips.captain_id)", tripID, userID), errNotFound)
	if err != nil {
		return apigen.Trip{}, err
	}
	return s.newView(row, userID), nil
}

// GetReviewerView returns a trip with its exact locations and cancel reason. It returns TRIP_NOT_FOUND.
func (s *Service) GetReviewerView(db *gorm.DB, tripID uuid.UUID) (apigen.Trip, error) {
	row, err := database.TakeOr[viewRow](selectViewRows(db, reviewerID).Where("trips.id = ?", tripID), errNotFound)
	if err != nil {
		return apigen.Trip{}, err
	}
	return s.newView(row, reviewerID), nil
}

// FindLatest returns the active trip of user's active role, else the one that
// ended last within 24 hours, else nil.
func (s *Service) FindLatest(ctx context.Context, user model.User) (*apigen.Trip, error) {
	db := s.DB.WithContext(ctx)
	latestID := db.Table("trips").Select("id").Where(getRoleColumn(user)+" = ?", user.ID).
		Where("ended_at IS NULL OR ended_at > ?", s.Clock.Now().Add(-recentTripPeriod)).
		Order("ended_at DESC NULLS FIRST").Limit(1)
	row, err := database.TakeOptional[viewRow](selectViewRows(db, user.ID).Where("trips.id = (?)", latestID))
	if row == nil {
		return nil, err
	}
	return new(s.newView(*row, user.ID)), nil
}

// List returns the trips of user's active role, newest first. It returns INVALID_INPUT for a malformed cursor.
func (s *Service) List(ctx context.Context, user model.User, params pagination.Params) (apigen.TripPage, error) {
	db := s.DB.WithContext(ctx)
	rows, nextCursor, err := pagination.Find(
		selectViewRows(db, user.ID).Where(getRoleColumn(user)+" = ?", user.ID),
		pagination.Order{TimeColumn: "trips.created_at", IDColumn: "trips.id", Descending: true}, params,
		func(row viewRow) pagination.Key { return pagination.Key{Time: row.Trip.CreatedAt, ID: row.Trip.ID} })
	if err != nil {
		return apigen.TripPage{}, err
	}
	views := make([]apigen.Trip, len(rows))
	for index, row := range rows {
		views[index] = s.newView(row, user.ID)
	}
	return apigen.TripPage{Items: views, NextCursor: nextCursor}, nil
}

// GetRoute returns the steps from origin to the next stop of a captain's trip.
// It returns TRIP_NOT_FOUND and TRIP_ENDED.
func (s *Service) GetRoute(ctx context.Context, captainID, tripID uuid.UUID, origin geo.Point) (apigen.TripRoute, error) {
	row, err := database.TakeOr[viewRow](
		selectViewRows(s.DB.WithContext(ctx), captainID).Where("trips.id = ? AND trips.captain_id = ?", tripID, captainID), errNotFound)
	if err != nil {
		return apigen.TripRoute{}, err
	}
	if row.Trip.EndedAt != nil {
		return apigen.TripRoute{}, errEnded
	}
	stop := row.getNextStop()
	estimate := s.RouteModel.Estimate(origin, stop)
	return apigen.TripRoute{
		DistanceM: estimate.DistanceM,
		DurationS: estimate.DurationS,
		Steps:     s.Places.BuildSteps(origin, stop, estimate.DistanceM),
	}, nil
}

func getRoleColumn(user model.User) string {
	if user.IsActingAs(apigen.RoleCaptain) {
		return "trips.captain_id"
	}
	return "trips.passenger_id"
}
