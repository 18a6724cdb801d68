package trip

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"saheli/server/internal/apigen"
	"saheli/server/internal/database"
	"saheli/server/internal/geo"
	"saheli/server/internal/model"
	"saheli/server/internal/tracking"
)

const (
	shareTokenBytes = 16
	// shareGracePeriod is how long a link outlives its trip.
	shareGracePeriod = 30 * time.Minute
)

// Shared is all that a share link may reveal about a trip.
type Shared struct {
	Status           apigen.TripStatus
	StartedAt        *time.Time
	EndedAt          *time.Time
	CaptainFirstName string
	Vehicle          apigen.Vehicle
	Pickup           geo.Point
	Dropoff          geo.Point
	// Position is nil if the trip has none. After the trip it is the trip's last ping.
	Position *apigen.CaptainPosition
	// EtaS is the time to the next stop, while the captain is driving to one.
	EtaS *int
}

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

// FindShared returns the trip of a link's token, or nil if the link is unknown, revoked or expired.
func (s *Service) FindShared(ctx context.Context, token string) (*Shared, error) {
	db := s.DB.WithContext(ctx)
	row, err := database.TakeOptional[viewRow](selectViewRows(db, uuid.Nil).
		Where("trips.id = (SELECT trip_id FROM trip_shares WHERE token_hash = ?)", hashToken(token)))
	if row == nil || isShareExpired(row.Trip, s.Clock.Now()) {
		return nil, err
	}
	view := s.newView(*row, row.Trip.PassengerID)
	shared := Shared{
		Status: view.Status, StartedAt: view.StartedAt, EndedAt: view.EndedAt, Vehicle: view.Captain.Vehicle,
		Pickup: row.Pickup.Point(), Dropoff: row.Dropoff.Point(), Position: view.CaptainPosition,
	}
	if names := strings.Fields(view.Captain.Name); len(names) > 0 {
		shared.CaptainFirstName = names[0]
	}
	if view.EndedAt != nil {
		shared.Position, err = tracking.FindLastTripPosition(db, view.ID)
	} else if position := shared.Position; position != nil && view.Status != apigen.TripStatusArrived {
		shared.EtaS = new(s.RouteModel.Estimate(geo.Point{Lat: position.Lat, Lng: position.Lng}, row.getNextStop()).DurationS)
	}
	return &shared, err
}

func isShareExpired(trip model.Trip, now time.Time) bool {
	return trip.EndedAt != nil && now.Sub(*trip.EndedAt) >= shareGracePeriod
}

func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
