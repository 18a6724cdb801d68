package captain

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"saheli/server/internal/apigen"
	"saheli/server/internal/apperror"
	"saheli/server/internal/database"
	"saheli/server/internal/model"
	"saheli/server/internal/upload"
)

var (
	errApplicationNotFound = apperror.New(http.StatusNotFound, "APPLICATION_NOT_FOUND", "user has no captain application")
	errCNICTaken           = apperror.New(http.StatusConflict, "CNIC_TAKEN", "cnic belongs to another captain").WithField("cnic")
)

// GetApplication returns her application. It returns APPLICATION_NOT_FOUND.
func (s *Service) GetApplication(ctx context.Context, user model.User) (apigen.Application, error) {
	record, err := getRecord(s.DB.WithContext(ctx), user)
	return record.NewApplicationView(user), err
}

func getRecord(db *gorm.DB, user model.User) (Record, error) {
	record, err := FindRecord(db, user.ID)
	if err != nil {
		return Record{}, err
	}
	if record == nil || user.ErasedAt != nil {
		return Record{}, errApplicationNotFound
	}
	return *record, nil
}

// NewApplicationView returns the record as its owner and reviewers see it.
func (r Record) NewApplicationView(user model.User) apigen.Application {
	return apigen.Application{
		Name:         user.Name,
		Cnic:         getOrZero(r.Profile.CNIC),
		Dob:          types.Date{Time: getOrZero(r.Profile.DOB)},
		Photo:        upload.NewView(getOrZero(r.Profile.PhotoID)),
		Selfie:       upload.NewView(getOrZero(r.Profile.SelfieID)),
		Vehicle:      newVehicleView(r.Vehicle),
		Status:       r.GetStatus(user),
		RejectReason: r.Profile.RejectReason,
		SubmittedAt:  r.Profile.SubmittedAt,
	}
}

// IsRepeatedBy reports whether a parsed input equals her pending or approved application.
func (r Record) IsRepeatedBy(user model.User, input apigen.ApplicationInput) bool {
	stored := r.NewApplicationView(user)
	return stored.Status != apigen.CaptainStatusRejected &&
		stored.Name == input.Name && stored.Cnic == input.Cnic && stored.Dob.Equal(input.Dob.Time) &&
		stored.Photo.ID == input.PhotoID && stored.Selfie.ID == input.SelfieID &&
		stored.Vehicle == apigen.Vehicle(input.Vehicle)
}

// SaveApplication stores a parsed input as the pending application of a locked
// user, whose previous record may be nil. It returns PHOTO_NOT_FOUND or CNIC_TAKEN.
func (s *Service) SaveApplication(tx *gorm.DB, userID uuid.UUID, previous *Record, input apigen.ApplicationInput) (Record, error) {
	if err := upload.CheckOwner(tx, userID, input.PhotoID, apigen.UploadKindPhoto); err != nil {
		return Record{}, err
	}
	if err := upload.CheckOwner(tx, userID, input.SelfieID, apigen.UploadKindSelfie); err != nil {
		return Record{}, err
	}
	profile := model.CaptainProfile{
		UserID:      userID,
		CNIC:        &input.Cnic,
		DOB:         &input.Dob.Time,
		PhotoID:     &input.PhotoID,
		SelfieID:    &input.SelfieID,
		Status:      apigen.CaptainStatusPending,
		SubmittedAt: getSubmissionTime(previous, s.Clock.Now()),
	}
	err := tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "user_id"}},
		DoUpdates: clause.AssignmentColumns([]string{"cnic", "dob", "photo_id", "selfie_id", "status", "reject_reason", "submitted_at"}),
	}).Create(&profile).Error
	if database.IsUniqueViolation(err, "captain_profiles_cnic_key") {
		return Record{}, errCNICTaken
	}
	if err != nil {
		return Record{}, fmt.Errorf("save captain profile: %w", err)
	}
	vehicle, err := s.saveVehicle(tx, userID, previous, input.Vehicle)
	return Record{Profile: profile, Vehicle: vehicle}, err
}

// getSubmissionTime is later than the previous one even if clocks disagree,
// because it identifies the version that a reviewer decides on.
func getSubmissionTime(previous *Record, now time.Time) time.Time {
	now = now.Truncate(time.Millisecond)
	if previous != nil && !now.After(previous.Profile.SubmittedAt) {
		return previous.Profile.SubmittedAt.Add(time.Millisecond)
	}
	return now
}

func (s *Service) saveVehicle(tx *gorm.DB, captainID uuid.UUID, previous *Record, input apigen.VehicleInput) (model.Vehicle, error) {
	if previous != nil {
		if newVehicleView(previous.Vehicle) == apigen.Vehicle(input) {
			return previous.Vehicle, nil
		}
		if err := tx.Model(&previous.Vehicle).Update("retired_at", s.Clock.Now()).Error; err != nil {
			return model.Vehicle{}, fmt.Errorf("retire vehicle: %w", err)
		}
	}
	vehicle := model.Vehicle{
		ID: uuid.New(), CaptainID: captainID,
		Type: input.Type, Make: input.Make, Model: input.Model, Colour: input.Colour, Plate: input.Plate, Year: input.Year,
	}
	return vehicle, tx.Create(&vehicle).Error
}

func getOrZero[Value any](pointer *Value) Value {
	if pointer == nil {
		return *new(Value)
	}
	return *pointer
}
