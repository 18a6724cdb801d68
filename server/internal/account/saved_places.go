package account

import (
	"context"
	"fmt"
	"net/http"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/apigen"
	"saheli/server/internal/apperror"
	"saheli/server/internal/database"
	"saheli/server/internal/model"
)

const maxSavedPlaces = 20

var errSavedPlaceLimit = apperror.New(http.StatusConflict, "SAVED_PLACE_LIMIT_REACHED", "user has the maximum of 20 saved places").
	WithRange(0, maxSavedPlaces)

// ListSavedPlaces returns home, then work, then the other places oldest first.
func (s *Service) ListSavedPlaces(ctx context.Context, userID uuid.UUID) (apigen.SavedPlacePage, error) {
	page := apigen.SavedPlacePage{Items: []apigen.SavedPlace{}}
	err := s.DB.WithContext(ctx).Model(&model.SavedPlace{}).Where("user_id = ?", userID).
		Order("kind <> 'home', kind <> 'work', created_at, id").Find(&page.Items).Error
	return page, err
}

// SavePlace creates a place or replaces the one with the same id. A home or work
// place replaces the previous one of its kind. It returns ID_CONFLICT or
// SAVED_PLACE_LIMIT_REACHED.
func (s *Service) SavePlace(ctx context.Context, userID uuid.UUID, input apigen.SavedPlace) (apigen.SavedPlace, error) {
	input.Label, input.Address = strings.TrimSpace(input.Label), strings.TrimSpace(input.Address)
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := LockOpenUser(tx, userID); err != nil {
			return err
		}
		if err := replaceSavedPlace(tx, userID, input); err != nil {
			return err
		}
		var placeCount int64
		if err := tx.Model(&model.SavedPlace{}).Where("user_id = ?", userID).Count(&placeCount).Error; err != nil {
			return err
		}
		if placeCount > maxSavedPlaces {
			return errSavedPlaceLimit
		}
		return nil
	})
	if err != nil {
		return apigen.SavedPlace{}, fmt.Errorf("save place %s: %w", input.ID, err)
	}
	return input, nil
}

func replaceSavedPlace(tx *gorm.DB, userID uuid.UUID, input apigen.SavedPlace) error {
	err := tx.Where("user_id = ? AND id <> ? AND kind = ? AND kind <> 'other'", userID, input.ID, input.Kind).
		Delete(&model.SavedPlace{}).Error
	if err != nil {
		return err
	}
	place := model.SavedPlace{
		ID: input.ID, UserID: userID, Kind: input.Kind, Label: input.Label, Lat: input.Lat, Lng: input.Lng, Address: input.Address,
	}
	updated := tx.Where("id = ? AND user_id = ?", input.ID, userID).Select("kind", "label", "lat", "lng", "address").Updates(&place)
	if updated.Error != nil || updated.RowsAffected > 0 {
		return updated.Error
	}
	err = tx.Create(&place).Error
	if database.IsUniqueViolation(err, "saved_places_pkey") {
		return apperror.ErrIDConflict
	}
	return err
}

// DeleteSavedPlace deletes one of her places. It returns NOT_FOUND.
func (s *Service) DeleteSavedPlace(ctx context.Context, userID, placeID uuid.UUID) error {
	deleted := s.DB.WithContext(ctx).Where("id = ? AND user_id = ?", placeID, userID).Delete(&model.SavedPlace{})
	if deleted.Error == nil && deleted.RowsAffected == 0 {
		return apperror.ErrNotFound
	}
	return deleted.Error
}
