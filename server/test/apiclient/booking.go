package apiclient

import (
	"context"

	"saheli/server/internal/apigen"
)

// BookRide previews the route of input, then books it at the estimated fare, as the app does.
func BookRide(ctx context.Context, client Client, input apigen.RideRequestInput) (apigen.RideRequest, error) {
	route, err := Call[apigen.Route](ctx, client, "POST", "/routes", apigen.RouteInput{
		Pickup:  apigen.Point{Lat: input.Pickup.Lat, Lng: input.Pickup.Lng},
		Dropoff: apigen.Point{Lat: input.Dropoff.Lat, Lng: input.Dropoff.Lng},
	})
	if err != nil {
		return apigen.RideRequest{}, err
	}
	input.OfferedFare = route.Fares.Car
	if input.VehicleType == apigen.VehicleTypeRickshaw {
		input.OfferedFare = route.Fares.Rickshaw
	}
	return Call[apigen.RideRequest](ctx, client, "POST", "/requests", input)
}

// MatchRequest has captain offer the passenger's fare, and passenger accept it.
func MatchRequest(ctx context.Context, passenger, captain Client, request apigen.RideRequest) (apigen.Trip, error) {
	offerPath := "/requests/" + request.ID.String() + "/offers"
	offer, err := Call[apigen.Offer](ctx, captain, "POST", offerPath, apigen.OfferInput{Price: request.OfferedFare})
	if err != nil {
		return apigen.Trip{}, err
	}
	return Call[apigen.Trip](ctx, passenger, "POST", "/offers/"+offer.ID.String()+"/accept", nil)
}
