package upload

import (
	"context"
	"fmt"
	"os"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/apigen"
	"saheli/server/internal/database"
	"saheli/server/internal/model"
)

// visibleCondition admits the owner, and for a current profile photo also a
// passenger who has the owner's outstanding offer or a trip with her.
const visibleCondition = `
	owner_id = @viewer OR (
		id = (SELECT photo_id FROM captain_profiles WHERE user_id = owner_id) AND (
			EXISTS (SELECT FROM trips WHERE passenger_id = @viewer AND captain_id = owner_id)
			OR EXISTS (
				SELECT FROM offers JOIN ride_requests ON ride_requests.id = request_id
				WHERE captain_id = owner_id AND offers.status = 'sent' AND passenger_id = @viewer)))`

// ReadPhoto returns the JPEG of an upload. It returns PHOTO_NOT_FOUND if viewer may not see it.
func (s *Service) ReadPhoto(ctx context.Context, viewer model.User, uploadID uuid.UUID) ([]byte, error) {
	query := s.DB.WithContext(ctx).Where("id = ?", uploadID)
	if !viewer.HasRole(apigen.RoleReviewer) || viewer.IsSuspended() {
		query = query.Where("("+visibleCondition+")", map[string]any{"viewer": viewer.ID})
	}
	upload, err := database.TakeOr[model.Upload](query, errPhotoNotFound)
	if err != nil {
		return nil, fmt.Errorf("find upload %s: %w", uploadID, err)
	}
	return os.ReadFile(s.getFilePath(upload))
}

// CheckOwner returns PHOTO_NOT_FOUND, naming the input field of kind, unless
// uploadID is an upload of that kind by ownerID.
func CheckOwner(db *gorm.DB, ownerID, uploadID uuid.UUID, kind apigen.UploadKind) error {
	query := db.Where("id = ? AND owner_id = ? AND kind = ?", uploadID, ownerID, kind)
	_, err := database.TakeOr[model.Upload](query, errPhotoNotFound.WithField(string(kind)+"Id"))
	return err
}
