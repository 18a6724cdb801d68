package geo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"saheli/server/internal/geo"
)

var (
	islamabad = geo.Point{Lat: 33.6844, Lng: 73.0479}
	lahore    = geo.Point{Lat: 31.5204, Lng: 74.3587}
)

func TestDistanceMatchesKnownCityPair(t *testing.T) {
	assert.InDelta(t, 270_400, geo.DistanceM(islamabad, lahore), 500)
}

func TestEstimateDistanceIsWithinOnePercentAcrossPakistan(t *testing.T) {
	gwadar, skardu := geo.Point{Lat: 25.12, Lng: 62.33}, geo.Point{Lat: 35.30, Lng: 75.63}

	assert.InEpsilon(t, geo.DistanceM(gwadar, skardu), geo.EstimateDistanceM(gwadar, skardu), 0.01)
}

func TestBearingToTheWestIsPositive(t *testing.T) {
	assert.InDelta(t, 270, geo.Bearing(islamabad, geo.Offset(islamabad, 270, 1000)), 0.01)
}

func TestCompassDirectionIsNearestOfEightPoints(t *testing.T) {
	tests := []struct {
		input    float64
		expected geo.Direction
	}{
		{0, geo.North}, {22, geo.North}, {23, geo.NorthEast}, {90, geo.East}, {135, geo.SouthEast},
		{180, geo.South}, {225, geo.SouthWest}, {270, geo.West}, {337, geo.NorthWest}, {338, geo.North},
	}
	for _, test := range tests {
		actual := geo.CompassDirection(islamabad, geo.Offset(islamabad, test.input, 1000))
		assert.Equal(t, test.expected, actual, "bearing %v", test.input)
	}
}
