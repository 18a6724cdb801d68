package simulator

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/apigen"
	"saheli/server/internal/database"
	"saheli/server/internal/geo"
	"saheli/server/test/apiclient"
)

const (
	acceptDelay      = 3 * time.Second
	maxPingAge       = time.Minute
	pickupDistanceM  = 900
	dropoffDistanceM = 3500
)

// passenger books a ride near each real captain who is online, and accepts her offer.
type passenger struct {
	db      *gorm.DB
	client  apiclient.Client
	profile passengerProfile
}

type idleCaptain struct {
	Lat  float64
	Lng  float64
	Type apigen.VehicleType
}

func (p *passenger) step(ctx context.Context, state apigen.State) error {
	lastTrip := state.LastTrip
	switch {
	case state.Trip != nil:
		return answerChat(ctx, p.client, *state.Trip, "Thank you, I am waiting at the gate.")
	case len(state.Offers) > 0 && state.ServerTime.Sub(state.Offers[0].CreatedAt) >= acceptDelay:
		return send(ctx, p.client, "POST", "/offers/"+state.Offers[0].ID.String()+"/accept", nil)
	case state.Request != nil:
		return nil
	case lastTrip != nil && lastTrip.Status == apigen.TripStatusCompleted && lastTrip.Rating == nil:
		return send(ctx, p.client, "POST", "/trips/"+lastTrip.ID.String()+"/rating", apigen.Rating{Stars: 5})
	}

	found, err := p.findIdleCaptain(ctx, state)
	if err != nil || found == nil {
		return err
	}
	return p.bookRide(ctx, *found)
}

func (p *passenger) findIdleCaptain(ctx context.Context, state apigen.State) (*idleCaptain, error) {
	return database.TakeOptional[idleCaptain](p.db.WithContext(ctx).
		Table("captain_positions").Select("lat, lng, type").
		Joins("JOIN captain_availabilities USING (captain_id) JOIN vehicles USING (captain_id)").
		Where("online AND retired_at IS NULL AND recorded_at > ?", state.ServerTime.Add(-maxPingAge)).
		Where("captain_id IN (SELECT id FROM users WHERE phone NOT LIKE ?)", phonePattern).
		Where("captain_id NOT IN (SELECT captain_id FROM trips WHERE ended_at IS NULL)"))
}

func (p *passenger) bookRide(ctx context.Context, nearby idleCaptain) error {
	pickupPoint := geo.Offset(geo.Point{Lat: nearby.Lat, Lng: nearby.Lng}, p.profile.bearing, pickupDistanceM)
	pickup, err := p.describePoint(ctx, pickupPoint)
	if err != nil {
		return err
	}
	dropoff, err := p.describePoint(ctx, geo.Offset(pickupPoint, p.profile.bearing+30, dropoffDistanceM))
	if err != nil {
		return err
	}
	_, err = apiclient.BookRide(ctx, p.client, apigen.RideRequestInput{
		ID: uuid.New(), Pickup: pickup, Dropoff: dropoff, VehicleType: nearby.Type, PickupNote: new("Gate 2"),
	})
	return err
}

func (p *passenger) describePoint(ctx context.Context, point geo.Point) (apigen.Location, error) {
	path := fmt.Sprintf("/places/reverse?lat=%f&lng=%f", point.Lat, point.Lng)
	reverse, err := apiclient.Call[apigen.ReversePlace](ctx, p.client, "GET", path, nil)
	location := apigen.Location{Lat: point.Lat, Lng: point.Lng, Address: "Pinned location"}
	if reverse.Place != nil {
		location.Address = "Near " + reverse.Place.Name
	}
	return location, err
}
