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

const (
	firstWaveSize = 50
	// firstWaveDuration spares the other captains a card that the nearest take at once.
	firstWaveDuration = 5 * time.Second
	// laterWaveSize keeps the id list of a wave within PostgreSQL's limit on parameters.
	laterWaveSize = 10_000
)

// DispatchOpenRequests sends each request, after its first wave, to the eligible captains who do not have its card.
func (s *Service) DispatchOpenRequests(ctx context.Context) error {
	now := s.Clock.Now()
	filter := s.DB.Where("created_at <= ? AND expires_at > ?", now.Add(-firstWaveDuration), now)
	return s.visitOpenRequests(ctx, filter, func(tx *gorm.DB, events *realtime.Batch, row requestRow) error {
		return s.dispatch(tx, events, row.RideRequest, laterWaveSize)
	})
}

// dispatch sends a locked request to at most waveSize of the nearest eligible captains who do not have its card.
func (s *Service) dispatch(tx *gorm.DB, events *realtime.Batch, request model.RideRequest, waveSize int) error {
	candidateIDs, err := findCandidateIDs(tx, request, s.Clock.Now(), waveSize)
	if err != nil || len(candidateIDs) == 0 {
		return err
	}
	recipientIDs, err := s.sendCards(tx, events, request, candidateIDs)
	if err != nil {
		return err
	}
	for _, captainID := range recipientIDs {
		events.Notify(captainID, apigen.Notification{Kind: apigen.NotificationKindRequest, Amount: &request.OfferedFare})
	}
	return tx.Exec(`
		INSERT INTO request_recipients (request_id, captain_id) SELECT $1, unnest($2::uuid[])
		ON CONFLICT DO NOTHING`, request.ID, recipientIDs).Error
}

// resendCards replaces the cards of a locked request that has changed.
func (s *Service) resendCards(tx *gorm.DB, events *realtime.Batch, request model.RideRequest) error {
	var recipientIDs []uuid.UUID
	if err := tx.Table("request_recipients").Where("request_id = ?", request.ID).Pluck("captain_id", &recipientIDs).Error; err != nil {
		return err
	}
	_, err := s.sendCards(tx, events, request, recipientIDs)
	return err
}

// sendCards sends a card to each of captainIDs who is eligible and in range, and returns their ids.
func (s *Service) sendCards(tx *gorm.DB, events *realtime.Batch, request model.RideRequest, captainIDs []uuid.UUID) ([]uuid.UUID, error) {
	var captains []standing
	if err := selectStandings(tx).Where("users.id IN ?", captainIDs).Find(&captains).Error; err != nil {
		return nil, err
	}
	now, card := s.Clock.Now(), s.newCard(request)
	captains = slices.DeleteFunc(captains, func(c standing) bool { return s.checkCanBeMatched(c, now) != nil || !c.isInRange(request) })
	recipientIDs := make([]uuid.UUID, len(captains))
	for index, c := range captains {
		recipientIDs[index] = c.CaptainID
		events.Add(c.CaptainID, realtime.Event{Type: "request.new", Data: addPickupDistance(card, c)})
	}
	return recipientIDs, nil
}

// findCandidateIDs returns the nearest online, free captains whom request may reach and
// has not reached. It orders by planar distance, which at 5 km is exact to about a metre.
func findCandidateIDs(tx *gorm.DB, request model.RideRequest, now time.Time, limit int) ([]uuid.UUID, error) {
	pickup := request.Pickup.Point()
	var captainIDs []uuid.UUID
	err := tx.Raw(`
		SELECT captain_id FROM (
			SELECT captain_id, point(lng * $1, lat) <-> point($2::float8 * $1, $3) AS distance
			FROM captain_positions WHERE cell = ANY($4) AND recorded_at >= $5 ORDER BY distance
		) AS nearby
		WHERE captain_id <> $6
		  AND (SELECT online FROM captain_availabilities WHERE captain_id = nearby.captain_id)
		  AND (SELECT type FROM vehicles WHERE captain_id = nearby.captain_id AND retired_at IS NULL) = $7
		  AND (SELECT id FROM trips WHERE captain_id = nearby.captain_id AND ended_at IS NULL) IS NULL
		  AND captain_id NOT IN (SELECT captain_id FROM match_blocks WHERE passenger_id = $6)
		  AND captain_id NOT IN (SELECT captain_id FROM request_recipients WHERE request_id = $8)
		ORDER BY distance LIMIT $9`,
		math.Cos(pickup.Lat*math.Pi/180), pickup.Lng, pickup.Lat, geo.CoveringCells(pickup, MatchRadiusM), now.Add(-maxPositionAge),
		request.PassengerID, request.VehicleType, request.ID, limit).Scan(&captainIDs).Error
	return captainIDs, err
}
