package simulator

import (
	"context"
	"math"
	"time"

	"gorm.io/gorm"

	"saheli/server/internal/apigen"
	"saheli/server/internal/database"
	"saheli/server/internal/geo"
	"saheli/server/internal/model"
	"saheli/server/test/apiclient"
)

const (
	headingDuration = 20 * time.Second
	waitDuration    = 8 * time.Second
	tripDuration    = 30 * time.Second
	// reofferDelay leaves a gap after an offer's 30 s, so that its expiry can be seen.
	reofferDelay = 40 * time.Second
)

// captain appears near each real passenger's request, offers, and drives the trip.
type captain struct {
	db      *gorm.DB
	client  apiclient.Client
	profile captainProfile
}

func (c *captain) step(ctx context.Context, state apigen.State) error {
	switch {
	case state.Trip != nil:
		if err := answerChat(ctx, c.client, *state.Trip, "Ji, I have your location. See you shortly."); err != nil {
			return err
		}
		return c.drive(ctx, *state.Trip, state.ServerTime)
	case len(state.Offers) > 0:
		return nil
	}

	request, err := c.findRequest(ctx, state)
	switch {
	case err != nil:
		return err
	case request != nil:
		return c.sendOffer(ctx, *request)
	case state.Captain.Online:
		return send(ctx, c.client, "PUT", "/captain/availability", apigen.AvailabilityInput{Online: false})
	default:
		return nil
	}
}

func (c *captain) findRequest(ctx context.Context, state apigen.State) (*model.RideRequest, error) {
	now := state.ServerTime
	return database.TakeOptional[model.RideRequest](c.db.WithContext(ctx).
		Where("status = 'open' AND vehicle_type = ?", c.profile.account.Vehicle.Type).
		Where("created_at <= ? AND expires_at > ?", now.Add(-c.profile.offerDelay), now).
		Where("passenger_id IN (SELECT id FROM users WHERE phone NOT LIKE ?)", phonePattern).
		Where("passenger_id NOT IN (SELECT passenger_id FROM match_blocks WHERE captain_id = ?)", state.User.ID).
		Where("id NOT IN (SELECT request_id FROM offers WHERE captain_id = ? AND created_at > ?)", state.User.ID, now.Add(-reofferDelay)).
		Order("created_at"))
}

func (c *captain) sendOffer(ctx context.Context, request model.RideRequest) error {
	start := c.getStartPoint(request.Pickup.Point())
	availability := apigen.AvailabilityInput{Online: true, Lat: &start.Lat, Lng: &start.Lng}
	if err := send(ctx, c.client, "PUT", "/captain/availability", availability); err != nil {
		return err
	}
	price := request.OfferedFare + request.OfferedFare*c.profile.markupPercent/1000*10
	return send(ctx, c.client, "POST", "/requests/"+request.ID.String()+"/offers", apigen.OfferInput{Price: price})
}

func (c *captain) getStartPoint(pickup geo.Point) geo.Point {
	return geo.Offset(pickup, c.profile.bearing, c.profile.distanceM)
}

// drive derives her position from the time in the current stage, so a trip survives a restart.
func (c *captain) drive(ctx context.Context, trip apigen.Trip, now time.Time) error {
	pickup := geo.Point{Lat: trip.Pickup.Lat, Lng: trip.Pickup.Lng}
	dropoff := geo.Point{Lat: trip.Dropoff.Lat, Lng: trip.Dropoff.Lng}

	from, to, nextStatus := c.getStartPoint(pickup), pickup, apigen.TripStatusArrived
	progress := now.Sub(trip.CreatedAt).Seconds() / headingDuration.Seconds()
	isStageOver := progress >= 1
	switch trip.Status {
	case apigen.TripStatusArrived:
		nextStatus, progress, isStageOver = apigen.TripStatusOnTrip, 1, now.Sub(*trip.ArrivedAt) >= waitDuration
	case apigen.TripStatusOnTrip:
		from, to, nextStatus = pickup, dropoff, apigen.TripStatusCompleted
		progress = now.Sub(*trip.StartedAt).Seconds() / tripDuration.Seconds()
		isStageOver = progress >= 1
	default:
	}

	position := geo.Interpolate(from, to, min(progress, 1))
	ping := apigen.PingInput{Lat: position.Lat, Lng: position.Lng, Heading: math.Mod(geo.Bearing(from, to)+360, 360)}
	if err := send(ctx, c.client, "POST", "/captain/pings", ping); err != nil || !isStageOver {
		return err
	}
	stage := apigen.StageInput{Status: nextStatus, CashCollected: new(true)}
	return send(ctx, c.client, "POST", "/trips/"+trip.ID.String()+"/stage", stage)
}
