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
