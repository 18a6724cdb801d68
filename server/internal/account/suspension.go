package account

import (
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"saheli/server/internal/database"
	"saheli/server/internal/model"
)

// SetSuspension suspends a locked user with reason, or reinstates her if reason is nil.
// For a deleted account, it also applies to a later account with the same phone.
func (s *Service) SetSuspension(tx *gorm.DB, user model.User, reason *string) error {
	if err := tx.Model(&user).Update("suspension_reason", reason).Error; err != nil {
		return err
	}
	switch {
	case user.ErasedAt != nil:
		return nil
	case reason == nil:
		return s.liftInheritedSuspension(tx, user)
	case user.DeletedAt != nil:
		return s.retainSuspension(tx, user)
	default:
		return nil
	}
}

// InheritSuspension suspends a locked user if cnic belongs to an account that was
// deleted while suspended. The reason is empty, because the original was erased.
func (s *Service) InheritSuspension(tx *gorm.DB, user *model.User, cnic string) error {
	marker, err := database.TakeOptional[model.SuspensionMarker](tx.Where("identifier_hash = ?", s.HashIdentifier(cnic)))
	if err != nil || marker == nil {
		return err
	}
	user.SuspensionReason = new("")
	return s.SetSuspension(tx, *user, user.SuspensionReason)
}

// retainSuspension makes the suspension of a deleted user apply to her phone and CNIC.
func (s *Service) retainSuspension(tx *gorm.DB, user model.User) error {
	markers, err := s.buildMarkers(tx, user)
	if err != nil {
		return err
	}
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&markers).Error; err != nil {
		return fmt.Errorf("create suspension markers: %w", err)
	}
	return selectOpenAccount(tx, user.Phone).Where("suspension_reason IS NULL").Update("suspension_reason", "").Error
}

// liftInheritedSuspension reverses retainSuspension.
func (s *Service) liftInheritedSuspension(tx *gorm.DB, user model.User) error {
	markers, err := s.buildMarkers(tx, user)
	if err != nil {
		return err
	}
	if err := tx.Delete(&markers).Error; err != nil {
		return fmt.Errorf("delete suspension markers: %w", err)
	}
	return selectOpenAccount(tx, user.Phone).Where("suspension_reason = ''").Update("suspension_reason", nil).Error
}

func (s *Service) buildMarkers(db *gorm.DB, user model.User) ([]model.SuspensionMarker, error) {
	var cnics []string
	if err := db.Model(&model.CaptainProfile{}).Where("user_id = ?", user.ID).Pluck("cnic", &cnics).Error; err != nil {
		return nil, fmt.Errorf("find CNIC of user %s: %w", user.ID, err)
	}
	var markers []model.SuspensionMarker
	for _, identifier := range append(cnics, user.Phone) {
		markers = append(markers, model.SuspensionMarker{IdentifierHash: s.HashIdentifier(identifier)})
	}
	return markers, nil
}

func selectOpenAccount(db *gorm.DB, phone string) *gorm.DB {
	return db.Model(&model.User{}).Where("phone = ? AND deleted_at IS NULL", phone)
}
