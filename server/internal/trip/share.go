package trip

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
	"fmt"
	"time"

	"github.com/google/uuid"

	"saheli/server/internal/apigen"
	"saheli/server/internal/model"
)

const (
	shareTokenBytes = 16
	// shareGracePeriod is how long a link outlives its trip.
	shareGracePeriod = 30 * time.Minute
)

// CreateShare returns a new link to a participant's active trip. Her earlier
// links stay valid. It returns TRIP_NOT_FOUND and TRIP_ENDED.
func (s *Service) CreateShare(ctx context.Context, userID, tripID uuid.UUID) (apigen.ShareLink, error) {
	db := s.DB.WithContext(ctx)
	trip, err := FindOwn(db, userID, tripID)
	if err != nil {
		return apigen.ShareLink{}, err
	}
	if trip.EndedAt != nil {
		return apigen.ShareLink{}, errEnded
	}
	secret := make([]byte, shareTokenBytes)
	rand.Read(secret)
	token := base64.RawURLEncoding.EncodeToString(secret)
	if err := db.Create(&model.TripShare{TokenHash: hashToken(token), TripID: tripID, UserID: userID}).Error; err != nil {
		return apigen.ShareLink{}, fmt.Errorf("share trip %s: %w", tripID, err)
	}
	return apigen.ShareLink{URL: s.PublicURL.JoinPath("share", token).String()}, nil
}

// RevokeShares deletes the links that a participant created for her trip. It returns TRIP_NOT_FOUND.
func (s *Service) RevokeShares(ctx context.Context, userID, tripID uuid.UUID) error {
	db := s.DB.WithContext(ctx)
	if _, err := FindOwn(db, userID, tripID); err != nil {
		return err
	}
	return db.Where("trip_id = ? AND user_id = ?", tripID, userID).Delete(&model.TripShare{}).Error
}

func isShareExpired(trip model.Trip, now time.Time) bool {
	return trip.EndedAt != nil && now.Sub(*trip.EndedAt) >= shareGracePeriod
}

func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
