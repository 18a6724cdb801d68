package upload

import (
	"context"
	"errors"
	"fmt"
	"os"
	"path/filepath"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/account"
	"saheli/server/internal/apigen"
	"saheli/server/internal/model"
)

const (
	// An upload is unused while it belongs to a draft, and after another replaces it.
	unusedCondition  = "NOT EXISTS (SELECT FROM captain_profiles WHERE user_id = owner_id AND uploads.id IN (photo_id, selfie_id))"
	unusedLifetime   = 7 * 24 * time.Hour
	maxUnusedPerKind = 5
)

// DeleteUnusedUploads deletes the uploads older than unusedLifetime that no application refers to.
func (s *Service) DeleteUnusedUploads(ctx context.Context) error {
	cutoff := s.Clock.Now().Add(-unusedLifetime)
	selectExpired := func(db *gorm.DB) *gorm.DB {
		return db.Model(&model.Upload{}).Where("created_at <= ?", cutoff).Where(unusedCondition)
	}
	db := s.DB.WithContext(ctx)
	var ownerIDs []uuid.UUID
	if err := selectExpired(db).Distinct().Pluck("owner_id", &ownerIDs).Error; err != nil {
		return fmt.Errorf("find owners of unused uploads: %w", err)
	}

	var failures []error
	for _, ownerID := range ownerIDs {
		failures = append(failures, db.Transaction(func(tx *gorm.DB) error {
			// The lock keeps a submission from taking an upload that is being deleted.
			if _, err := account.LockUser(tx, ownerID); err != nil {
				return err
			}
			return s.deleteUploads(tx, selectExpired(tx).Where("owner_id = ?", ownerID))
		}))
	}
	return errors.Join(failures...)
}

// EraseUserData deletes every upload of a locked user. No profile may refer to one.
func (s *Service) EraseUserData(tx *gorm.DB, ownerID uuid.UUID) error {
	if err := tx.Where("owner_id = ?", ownerID).Delete(&model.Upload{}).Error; err != nil {
		return fmt.Errorf("erase uploads: %w", err)
	}
	return os.RemoveAll(filepath.Join(s.Directory, ownerID.String()))
}

// deleteSurplusUploads deletes the oldest unused uploads of kind, so that one more fits.
func (s *Service) deleteSurplusUploads(tx *gorm.DB, ownerID uuid.UUID, kind apigen.UploadKind) error {
	return s.deleteUploads(tx, tx.Where("owner_id = ? AND kind = ?", ownerID, kind).Where(unusedCondition).
		Order("created_at DESC").Offset(maxUnusedPerKind-1))
}

// deleteUploads removes each file before its row, so that a failure leaves no file without a row.
func (s *Service) deleteUploads(tx, query *gorm.DB) error {
	var uploads []model.Upload
	if err := query.Find(&uploads).Error; err != nil || len(uploads) == 0 {
		return err
	}
	for _, upload := range uploads {
		if err := s.removeFile(upload); err != nil {
			return err
		}
	}
	return tx.Delete(&uploads).Error
}
