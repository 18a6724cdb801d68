package ride

import (
	"context"
	"math"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/apigen"
	"saheli/server/internal/geo"
	"saheli/server/internal/model"
	"saheli/server/internal/realtime"
)

// firstWaveDuration spares the other captains a card that the nearest take at once.
const firstWaveDuration = 5 * time.Second

// audience selects the nearest captains who can be matched with a request.
type audience struct {
	radiusM float64
	limit   int
	hasCard bool
}

var (
	firstWave = audience{radiusM: MatchRadiusM, limit: 50}
	// denseFirstWave finds the same captains in a busy area, from a fraction of the positions.
	denseFirstWave = audience{radiusM: 1200, limit: firstWave.limit}
	laterWave      = audience{radiusM: MatchRadiusM, limit: math.MaxInt32}
	cardHolders    = audience{radiusM: MatchRadiusM, limit: math.MaxInt32, hasCard: true}
)

type recipient struct {
	CaptainID uuid.UUID
	Position  geo.Point `gorm:"embedded"`
}

// DispatchOpenRequests sends each request, after its first wave, to the eligible captains who do not have its card.
func (s *Service) DispatchOpenRequests(ctx context.Context) error {
	now := s.Clock.Now()
	filter := s.DB.Where("created_at <= ? AND expires_at > ?", now.Add(-firstWaveDuration), now)
	return s.visitOpenRequests(ctx, filter, func(tx *gorm.DB, events *realtime.Batch, row requestRow) error {
		recipients, err := s.findRecipients(tx, row.RideRequest, laterWave)
		if err != nil {
			return err
		}
		return s.dispatch(tx, events, row.RideRequest, recipients)
	})
}

func (s *Service) dispatchFirstWave(tx *gorm.DB, events *realtime.Batch, request model.RideRequest) error {
	recipients, err := s.findRecipients(tx, request, denseFirstWave)
	if err == nil && len(recipients) < firstWave.limit {
		recipients, err = s.findRecipients(tx, request, firstWave)
	}
	if err != nil {
		return err
	}
	return s.dispatch(tx, events, request, recipients)
}

// dispatch sends a locked request to new recipients, and records that they have its card.
func (s *Service) dispatch(tx *gorm.DB, events *realtime.Batch, request model.RideRequest, recipients []recipient) error {
	if len(recipients) == 0 {
		return nil
	}
	s.sendCards(events, request, recipients)
	captainIDs := make([]uuid.UUID, len(recipients))
	for index, receiver := range recipients {
		captainIDs[index] = receiver.CaptainID
		events.Notify(receiver.CaptainID, apigen.Notification{Kind: apigen.NotificationKindRequest, Amount: &request.OfferedFare})
	}
	return tx.Exec("INSERT INTO request_recipients (request_id, captain_id) SELECT $1, unnest($2::uuid[])", request.ID, captainIDs).Error
}

// resendCards replaces the cards of a locked request that has changed.
func (s *Service) resendCards(tx *gorm.DB, events *realtime.Batch, request model.RideRequest) error {
	recipients, err := s.findRecipients(tx, request, cardHolders)
	s.sendCards(events, request, recipients)
	return err
}

func (s *Service) sendCards(events *realtime.Batch, request model.RideRequest, recipients []recipient) {
	card := s.newCard(request)
	for _, receiver := range recipients {
		events.Add(receiver.CaptainID, realtime.Event{Type: "request.new", Data: addPickupDistance(card, receiver.Position)})
	}
}

// findRecipients is checkCanBeMatched for many captains. It needs no test of approval, role,
// suspension or lock, because each of those takes a captain offline. The scalar
// subqueries run after the sort, and so only until the limit is reached.
func (s *Service) findRecipients(tx *gorm.DB, request model.RideRequest, target audience) ([]recipient, error) {
	pickup := request.Pickup.Point()
	// The query's planar distance, in degrees of latitude, is off by less than this margin.
	const marginM = 5
	radiusDegrees := geo.Offset(pickup, 0, target.radiusM+marginM).Lat - pickup.Lat
	var recipients []recipient
	err := tx.Raw(`
		SELECT captain_id, lat, lng FROM (
			SELECT captain_id, lat, lng, point((lng - $1) * cosd($2), lat - $2) <-> point(0, 0) AS distance
			FROM captain_positions WHERE cell = ANY($3) AND recorded_at >= $4 ORDER BY distance
		) AS nearby
		WHERE distance <= $5 AND captain_id <> $6
		  AND captain_id NOT IN (SELECT captain_id FROM match_blocks WHERE passenger_id = $6)
		  AND (captain_id IN (SELECT captain_id FROM request_recipients WHERE request_id = $7)) = $8
		  AND (SELECT online FROM captain_availabilities WHERE captain_id = nearby.captain_id)
		  AND (SELECT type FROM vehicles WHERE captain_id = nearby.captain_id AND retired_at IS NULL) = $9
		  AND coalesce((SELECT balance FROM wallets WHERE captain_id = nearby.captain_id), 0) >= $10
		  AND (SELECT id FROM trips WHERE captain_id = nearby.captain_id AND ended_at IS NULL) IS NULL
		ORDER BY distance LIMIT $11`,
		pickup.Lng, pickup.Lat, geo.CoveringCells(pickup, target.radiusM), s.Clock.Now().Add(-maxPositionAge), radiusDegrees,
		request.PassengerID, request.ID, target.hasCard, request.VehicleType, s.MinimumBalance, target.limit).Scan(&recipients).Error
	return slices.DeleteFunc(recipients, func(r recipient) bool { return geo.DistanceM(r.Position, pickup) > target.radiusM }), err
}
