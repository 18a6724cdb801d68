package test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"saheli/server/internal/apigen"
	"saheli/server/internal/geo"
)

var routeOrigin = geo.Point{Lat: 33.7204, Lng: 73.0580}

// buildRouteInput returns a route of straightDistanceM to the south-west of sector F-7.
func buildRouteInput(straightDistanceM float64) apigen.RouteInput {
	return apigen.RouteInput{
		Pickup:  apigen.Point(routeOrigin),
		Dropoff: apigen.Point(geo.Offset(routeOrigin, 238, straightDistanceM)),
	}
}

func TestRouteOfTenKilometresCosts460ByCar(t *testing.T) {
	passenger := newTestEnv(t).createPassenger(t)

	route := mustCall[apigen.Route](t, passenger, "POST", "/routes", buildRouteInput(10_000/1.35))

	require.Equal(t, 10_000, route.DistanceM)
	require.Equal(t, 1200, route.DurationS)
	require.Equal(t, apigen.Fares{Car: 460, Rickshaw: 280}, route.Fares)
	require.Equal(t, apigen.Fares{Car: 690, Rickshaw: 420}, route.MaximumFares)
}

func TestRouteLeadsFromPickupToDropoff(t *testing.T) {
	passenger := newTestEnv(t).createPassenger(t)
	input := buildRouteInput(1950)

	route := mustCall[apigen.Route](t, passenger, "POST", "/routes", input)

	require.Equal(t, input.Pickup, route.Polyline[0])
	require.Equal(t, input.Dropoff, route.Polyline[len(route.Polyline)-1])
	require.Len(t, route.Steps, 1)
	require.EqualValues(t, "south_west", route.Steps[0].Direction)
	require.Contains(t, *route.Steps[0].PlaceName, "F-8")
}

func TestRouteRefusesADistanceOutOfRange(t *testing.T) {
	passenger := newTestEnv(t).createPassenger(t)

	requireRefusal(t, passenger.call(t, "POST", "/routes", buildRouteInput(199)), "ROUTE_TOO_SHORT")
	requireRefusal(t, passenger.call(t, "POST", "/routes", buildRouteInput(150_001)), "ROUTE_TOO_LONG")
}

func TestRouteNamesThePointThatIsOutsidePakistan(t *testing.T) {
	passenger := newTestEnv(t).createPassenger(t)
	lahoreToAmritsar := apigen.RouteInput{Pickup: apigen.Point{Lat: 31.52, Lng: 74.35}, Dropoff: apigen.Point{Lat: 31.63, Lng: 74.87}}

	refusal := requireRefusal(t, passenger.call(t, "POST", "/routes", lahoreToAmritsar), "POINT_OUTSIDE_PAKISTAN")

	require.Equal(t, new("dropoff"), refusal.Field)
}
