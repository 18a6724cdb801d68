package test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"saheli/server/internal/apigen"
	"saheli/server/internal/geo"
)

// The route from ridePickup to rideDropoff takes 10 km and 20 minutes, so a car is estimated at Rs 460.
var (
	ridePickup   = geo.Point{Lat: 33.7112, Lng: 73.0403}
	rideDropoff  = geo.Offset(ridePickup, 210, 10000/1.35)
	captainStart = geo.Offset(ridePickup, 45, 1000)
)

// testRide is a trip with its two participants. trip is the passenger's view at acceptance.
type testRide struct {
	passenger actor
	captain   actor
	trip      apigen.Trip
}

// buildRequestInput returns a request for a car at Rs 500.
func buildRequestInput() apigen.RideRequestInput {
	return apigen.RideRequestInput{
		ID:          uuid.New(),
		Pickup:      apigen.Location{Lat: ridePickup.Lat, Lng: ridePickup.Lng, Address: "House 12, Street 30"},
		Dropoff:     apigen.Location{Lat: rideDropoff.Lat, Lng: rideDropoff.Lng, Address: "Flat 7, Gulberg Heights"},
		VehicleType: apigen.VehicleTypeCar,
		OfferedFare: 500,
		PickupNote:  new("Gate 2"),
	}
}

func (a actor) getState(t *testing.T) apigen.State {
	t.Helper()
	return mustCall[apigen.State](t, a, "GET", "/me/state", nil)
}

func (a actor) goOnline(t *testing.T, point geo.Point) {
	t.Helper()
	require.NoError(t, a.call(t, "PUT", "/captain/availability", object{"online": true, "lat": point.Lat, "lng": point.Lng}))
}

func (a actor) createRequest(t *testing.T) apigen.RideRequest {
	t.Helper()
	return mustCall[apigen.RideRequest](t, a, "POST", "/requests", buildRequestInput())
}

// sendOffer puts the captain online at captainStart, and offers the passenger's fare.
func (a actor) sendOffer(t *testing.T, request apigen.RideRequest) apigen.Offer {
	t.Helper()
	a.goOnline(t, captainStart)
	return mustCall[apigen.Offer](t, a, "POST", fmt.Sprintf("/requests/%s/offers", request.ID), object{"price": request.OfferedFare})
}

// sendPing returns once the ping is stored.
func (env *testEnv) sendPing(t *testing.T, captain actor, point geo.Point) {
	t.Helper()
	require.NoError(t, captain.call(t, "POST", "/captain/pings", apigen.PingInput{Lat: point.Lat, Lng: point.Lng}))
	env.flushPings(t)
}

// createRide returns a trip at Rs 500 between two new users, in the stage status.
func (env *testEnv) createRide(t *testing.T, status apigen.TripStatus) testRide {
	t.Helper()
	return startRide(t, env.createPassenger(t), env.createCaptain(t), status)
}

// startRide books a trip at Rs 500 and advances it to the stage status.
func startRide(t *testing.T, passenger, captain actor, status apigen.TripStatus) testRide {
	t.Helper()
	offer := captain.sendOffer(t, passenger.createRequest(t))
	trip := mustCall[apigen.Trip](t, passenger, "POST", fmt.Sprintf("/offers/%s/accept", offer.ID), nil)
	ride := testRide{passenger: passenger, captain: captain, trip: trip}
	ride.advanceTo(t, status)
	return ride
}

// getPath returns /trips/{id} followed by suffix.
func (r testRide) getPath(suffix string) string {
	return "/trips/" + r.trip.ID.String() + suffix
}

// advanceTo sends every stage up to status. The server ignores those already reached.
func (r testRide) advanceTo(t *testing.T, status apigen.TripStatus) {
	t.Helper()
	reached := apigen.TripStatusHeading
	for _, next := range []apigen.TripStatus{apigen.TripStatusArrived, apigen.TripStatusOnTrip, apigen.TripStatusCompleted} {
		if reached == status {
			return
		}
		require.NoError(t, r.sendStage(t, next))
		reached = next
	}
}

func (r testRide) sendStage(t *testing.T, status apigen.TripStatus) error {
	return r.captain.call(t, "POST", r.getPath("/stage"), object{"status": status})
}

func (r testRide) cancel(t *testing.T, caller actor, reason apigen.CancelReason) error {
	return caller.call(t, "POST", r.getPath("/cancel"), object{"reason": reason})
}

func (r testRide) getTrip(t *testing.T, viewer actor) apigen.Trip {
	t.Helper()
	return mustCall[apigen.Trip](t, viewer, "GET", r.getPath(""), nil)
}

func (a actor) offerPrice(t *testing.T, request apigen.RideRequest, price int) error {
	return a.call(t, "POST", fmt.Sprintf("/requests/%s/offers", request.ID), object{"price": price})
}

func (a actor) acceptOffer(t *testing.T, offer apigen.Offer) error {
	return a.call(t, "POST", fmt.Sprintf("/offers/%s/accept", offer.ID), nil)
}

func (a actor) declineOffer(t *testing.T, offer apigen.Offer) error {
	return a.call(t, "POST", fmt.Sprintf("/offers/%s/decline", offer.ID), nil)
}

func (a actor) cancelRequest(t *testing.T, request apigen.RideRequest) error {
	return a.call(t, "POST", fmt.Sprintf("/requests/%s/cancel", request.ID), nil)
}

func (a actor) listCards(t *testing.T) []apigen.RequestCard {
	t.Helper()
	return mustCall[apigen.RequestCardPage](t, a, "GET", "/captain/requests", nil).Items
}

// createOnlineCaptain returns a captain who is online at point.
func (env *testEnv) createOnlineCaptain(t *testing.T, point geo.Point) actor {
	t.Helper()
	captain := env.createCaptain(t)
	captain.goOnline(t, point)
	return captain
}

// testOffer is an open request at Rs 500 with one outstanding offer.
type testOffer struct {
	passenger actor
	captain   actor
	request   apigen.RideRequest
	offer     apigen.Offer
}

func (env *testEnv) createOffer(t *testing.T) testOffer {
	t.Helper()
	passenger, captain := env.createPassenger(t), env.createCaptain(t)
	request := passenger.createRequest(t)
	return testOffer{passenger: passenger, captain: captain, request: request, offer: captain.sendOffer(t, request)}
}
