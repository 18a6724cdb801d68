package account

import (
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"saheli/server/internal/model"
)

// setMarkers writes or removes the suspension markers of user's phone and CNIC.
func (s *Service) setMarkers(tx *gorm.DB, user model.User, isMarked bool) error {
	if user.ErasedAt != nil {
		return nil
	}
	var cnics []string
	err := tx.Model(&model.CaptainProfile{}).Where("user_id = ? AND cnic IS NOT NULL", user.ID).Pluck("cnic", &cnics).Error
	if err != nil {
		return fmt.Errorf("find CNIC of user %s: %w", user.ID, err)
	}
	var markers []model.SuspensionMarker
	for _, identifier := range append(cnics, user.Phone) {
		markers = append(markers, model.SuspensionMarker{IdentifierHash: s.HashIdentifier(identifier)})
	}
	if isMarked {
		return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&markers).Error
	}
	return tx.Delete(&markers).Error
}
