package geo_test

import (
	"math"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saheli/server/internal/geo"
)

var defaultModel = env.Must(env.ParseAsWithOptions[geo.RouteModel](env.Options{Environment: map[string]string{}}))

func TestEstimateAppliesDetourFactorAndSpeed(t *testing.T) {
	dropoff := geo.Offset(islamabad, 90, 10_000/1.35)

	assert.Equal(t, geo.Estimate{DistanceM: 10_000, DurationS: 1200}, defaultModel.Estimate(islamabad, dropoff))
}

func TestPlanAcceptsDistanceLimits(t *testing.T) {
	for _, input := range []float64{200, 150_000} {
		_, err := defaultModel.Plan(islamabad, geo.Offset(islamabad, 180, input))

		assert.NoError(t, err, "distance %v", input)
	}
}

func TestPlanRejectsUnbookableRoutes(t *testing.T) {
	amritsar := geo.Point{Lat: 31.6340, Lng: 74.8723}
	tests := map[string]struct {
		input    [2]geo.Point
		expected error
	}{
		"pickup abroad":  {[2]geo.Point{amritsar, lahore}, geo.ErrOutsidePakistan},
		"dropoff abroad": {[2]geo.Point{lahore, amritsar}, geo.ErrOutsidePakistan},
		"199 m":          {[2]geo.Point{lahore, geo.Offset(lahore, 0, 199)}, geo.ErrRouteTooShort},
		"150,001 m":      {[2]geo.Point{lahore, geo.Offset(lahore, 270, 150_001)}, geo.ErrRouteTooLong},
	}
	for name, test := range tests {
		_, err := defaultModel.Plan(test.input[0], test.input[1])

		assert.ErrorIs(t, err, test.expected, name)
	}
}

func TestValidateNamesTheInvalidSetting(t *testing.T) {
	require.NoError(t, defaultModel.Validate())
	require.ErrorContains(t, geo.RouteModel{DetourFactor: math.NaN(), SpeedKmh: 30}.Validate(), "ROUTE_DETOUR_FACTOR")
	require.ErrorContains(t, geo.RouteModel{DetourFactor: 1.35}.Validate(), "ROUTE_SPEED_KMH")
}

func TestBuildArcStartsAndEndsAtItsPoints(t *testing.T) {
	arc := geo.BuildArc(islamabad, lahore)

	assert.Equal(t, islamabad, arc[0])
	assert.Equal(t, lahore, arc[len(arc)-1])
}

func TestBuildArcCurvesAwayFromTheChord(t *testing.T) {
	dropoff := geo.Offset(islamabad, 45, 5000)

	arc := geo.BuildArc(islamabad, dropoff)

	assert.InDelta(t, 600, geo.DistanceM(arc[len(arc)/2], geo.Interpolate(islamabad, dropoff, 0.5)), 1)
}
