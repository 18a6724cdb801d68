package trip

import (
	"context"
	"fmt"
	"net/http"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/account"
	"saheli/server/internal/apigen"
	"saheli/server/internal/apperror"
	"saheli/server/internal/captain"
	"saheli/server/internal/database"
	"saheli/server/internal/model"
)

// maxRatingSkipCount covers the first prompt and its one repetition.
const maxRatingSkipCount = 2

var (
	errNotCompleted = apperror.New(http.StatusConflict, "TRIP_NOT_COMPLETED", "trip is not completed")
	errAlreadyRated = apperror.New(http.StatusConflict, "TRIP_ALREADY_RATED", "trip already has a rating")
)

// Rate stores a passenger's rating of her captain. It returns TRIP_NOT_FOUND,
// TRIP_NOT_COMPLETED and TRIP_ALREADY_RATED.
func (s *Service) Rate(ctx context.Context, passengerID, tripID uuid.UUID, input apigen.Rating) (apigen.Trip, error) {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock keeps a comment from being stored after her erasure.
		if _, err := account.LockOpenUser(tx, passengerID); err != nil {
			return err
		}
		trip, err := findCompleted(tx, passengerID, tripID)
		if err != nil {
			return err
		}
		rating := model.Rating{TripID: tripID, RaterID: passengerID, RateeID: trip.CaptainID, Stars: input.Stars, Tags: []apigen.RatingTag{}}
		if input.Tags != nil {
			rating.Tags = *input.Tags
		}
		if input.Comment != nil {
			rating.Comment = strings.TrimSpace(*input.Comment)
		}
		if err := tx.Create(&rating).Error; err != nil {
			return err
		}
		return captain.AddRating(tx, trip.CaptainID, input.Stars)
	})
	if database.IsUniqueViolation(err, "ratings_pkey") {
		return apigen.Trip{}, errAlreadyRated
	}
	if err != nil {
		return apigen.Trip{}, fmt.Errorf("rate trip %s: %w", tripID, err)
	}
	return s.Get(ctx, passengerID, tripID)
}

// SkipRating counts a skipped rating prompt. It returns TRIP_NOT_FOUND and TRIP_NOT_COMPLETED.
func (s *Service) SkipRating(ctx context.Context, passengerID, tripID uuid.UUID) (apigen.Trip, error) {
	db := s.DB.WithContext(ctx)
	trip, err := findCompleted(db, passengerID, tripID)
	if err != nil {
		return apigen.Trip{}, err
	}
	err = db.Model(&trip).Update("rating_skip_count", gorm.Expr("least(rating_skip_count + 1, ?)", maxRatingSkipCount)).Error
	if err != nil {
		return apigen.Trip{}, fmt.Errorf("skip rating of trip %s: %w", tripID, err)
	}
	return s.Get(ctx, passengerID, tripID)
}

func findCompleted(db *gorm.DB, passengerID, tripID uuid.UUID) (model.Trip, error) {
	trip, err := FindOwn(db.Where("passenger_id = ?", passengerID), passengerID, tripID)
	if err == nil && trip.Status != apigen.TripStatusCompleted {
		return trip, errNotCompleted
	}
	return trip, err
}
