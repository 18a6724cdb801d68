// Package captain owns captain profiles and vehicles.
package captain

import (
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"saheli/server/internal/apigen"
	"saheli/server/internal/apperror"
	"saheli/server/internal/database"
	"saheli/server/internal/model"
	"saheli/server/internal/realtime"
	"saheli/server/internal/upload"
)

// ErrNotApproved refuses an action that requires an approved application.
var ErrNotApproved = apperror.New(http.StatusForbidden, "CAPTAIN_NOT_APPROVED", "captain application is not approved")

// Service validates, stores and reviews captain applications.
type Service struct {
	DB         *gorm.DB
	Clock      clockwork.Clock
	Transactor realtime.Transactor
	MinimumAge int
}

// Record is a captain's profile with her current vehicle.
type Record struct {
	Profile model.CaptainProfile `gorm:"embedded"`
	Vehicle model.Vehicle        `gorm:"embedded"`
}

// FindRecord returns the record of userID, or nil if she has not applied.
// Every change to a record holds the user's lock (account.LockUser).
func FindRecord(db *gorm.DB, userID uuid.UUID) (*Record, error) {
	record, err := database.TakeOptional[Record](db.Table("captain_profiles").
		Select("captain_profiles.*, vehicles.*").
		Joins("JOIN vehicles ON captain_id = user_id AND retired_at IS NULL").
		Where("user_id = ?", userID))
	if err != nil {
		return nil, fmt.Errorf("find captain %s: %w", userID, err)
	}
	return record, nil
}

// GetStatus returns the status of her application, unless user is suspended.
func (r Record) GetStatus(user model.User) apigen.CaptainStatus {
	if user.IsSuspended() {
		return apigen.CaptainStatusSuspended
	}
	return r.Profile.Status
}

// NewStateView returns the fields of CaptainState that come from the record.
// The caller adds availability and money.
func (r Record) NewStateView(user model.User) apigen.CaptainState {
	return apigen.CaptainState{
		Status:       r.GetStatus(user),
		RejectReason: r.Profile.RejectReason,
		VehicleType:  r.Vehicle.Type,
		PhotoURL:     getPhotoURL(r.Profile.PhotoID),
	}
}

// AddRating adds one rating to the totals of captainID.
func AddRating(tx *gorm.DB, captainID uuid.UUID, stars int) error {
	return tx.Exec(`
		UPDATE captain_profiles SET rating_sum = rating_sum + ?, rating_count = rating_count + 1
		WHERE user_id = ?`, stars, captainID).Error
}

// EraseUserData removes her CNIC, birth date, photo references and plates.
func EraseUserData(tx *gorm.DB, userID uuid.UUID) error {
	err := tx.Exec(`
		UPDATE captain_profiles SET cnic = NULL, dob = NULL, photo_id = NULL, selfie_id = NULL, reject_reason = NULL
		WHERE user_id = ?`, userID).Error
	if err != nil {
		return fmt.Errorf("erase captain profile: %w", err)
	}
	return tx.Exec("UPDATE vehicles SET plate = '' WHERE captain_id = ?", userID).Error
}

func getPhotoURL(photoID *uuid.UUID) *string {
	if photoID == nil {
		return nil
	}
	return new(upload.NewView(*photoID).URL)
}
