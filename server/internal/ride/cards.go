package ride

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"math"
	"slices"

	"github.com/google/uuid"

	"saheli/server/internal/apigen"
	"saheli/server/internal/captain"
	"saheli/server/internal/fare"
	"saheli/server/internal/geo"
	"saheli/server/internal/model"
)

const maxCardCount = 100

// ListCards returns the open requests that a captain can offer on, nearest
// first. It returns none while she cannot be matched.
func (s *Service) ListCards(ctx context.Context, captainID uuid.UUID) ([]apigen.RequestCard, error) {
	db, now, cards := s.DB.WithContext(ctx), s.Clock.Now(), []apigen.RequestCard{}
	viewer, err := loadEligibility(db, captainID)
	if err != nil && !errors.Is(err, captain.ErrNotApproved) {
		return nil, fmt.Errorf("load captain %s: %w", captainID, err)
	}
	if isEligible := s.checkCanBeMatched(viewer, now) == nil; !isEligible {
		return cards, nil
	}

	var requests []model.RideRequest
	err = whereOfferableBy(db, viewer).
		Where("status = 'open' AND expires_at > ? AND pickup_cell IN ?", now, geo.CoveringCells(viewer.Position, MatchRadiusM)).
		Find(&requests).Error
	if err != nil {
		return nil, fmt.Errorf("list requests near captain %s: %w", captainID, err)
	}
	for _, request := range requests {
		if viewer.isInRange(request) {
			cards = append(cards, addPickupDistance(s.newCard(request), viewer.Position))
		}
	}
	slices.SortFunc(cards, func(a, b apigen.RequestCard) int {
		return cmp.Or(cmp.Compare(a.PickupDistanceM, b.PickupDistanceM), a.ExpiresAt.Compare(b.ExpiresAt))
	})
	return s.registerRecipient(ctx, captainID, cards[:min(len(cards), maxCardCount)])
}

// registerRecipient subscribes a captain to the end of each card's request, and
// drops the cards whose request has ended since it was read.
func (s *Service) registerRecipient(ctx context.Context, captainID uuid.UUID, cards []apigen.RequestCard) ([]apigen.RequestCard, error) {
	if len(cards) == 0 {
		return cards, nil
	}
	requestIDs := make([]uuid.UUID, len(cards))
	for index, card := range cards {
		requestIDs[index] = card.ID
	}
	var openIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Raw(`
		WITH open_requests AS (SELECT id FROM ride_requests WHERE id = ANY($1) AND status = 'open' ORDER BY id FOR SHARE),
		inserted AS (INSERT INTO request_recipients SELECT id, $2 FROM open_requests ON CONFLICT DO NOTHING)
		SELECT id FROM open_requests`, requestIDs, captainID).Scan(&openIDs).Error
	if err != nil {
		return nil, fmt.Errorf("register captain %s as recipient: %w", captainID, err)
	}
	return slices.DeleteFunc(cards, func(card apigen.RequestCard) bool { return !slices.Contains(openIDs, card.ID) }), nil
}

func (s *Service) newCard(request model.RideRequest) apigen.RequestCard {
	prices := fare.CaptainRange(request.EstimateFare)
	return apigen.RequestCard{
		ID: request.ID, VehicleType: request.VehicleType,
		Pickup: s.Places.NewAreaView(request.Pickup.Point()), Dropoff: s.Places.NewAreaView(request.Dropoff.Point()),
		DistanceM: request.DistanceM, DurationS: request.DurationS,
		OfferedFare: request.OfferedFare, MinimumPrice: prices.Min, MaximumPrice: prices.Max,
		ExpiresAt: request.ExpiresAt,
	}
}

// addPickupDistance measures to the card's approximate pickup. Distances to the
// exact point from three positions would reveal it.
func addPickupDistance(card apigen.RequestCard, position geo.Point) apigen.RequestCard {
	card.PickupDistanceM = int(math.Round(geo.DistanceM(position, geo.Point{Lat: card.Pickup.Lat, Lng: card.Pickup.Lng})))
	return card
}
