package places

import (
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saheli/server/internal/apigen"
	"saheli/server/internal/geo"
)

func TestBuildStepsNamesThePlacesAlongTheLine(t *testing.T) {
	sectorF8, sectorF12 := geo.Point{Lat: 33.7112, Lng: 73.0403}, geo.Point{Lat: 33.6741, Lng: 72.9694}

	steps := NewIndex().BuildSteps(sectorF8, sectorF12, 6000)

	require.Len(t, steps, 4)
	assert.Equal(t, apigen.RouteStep{Direction: "south_west", DistanceM: 1500, PlaceName: new("F-9"), PlaceNameUr: new("ایف 9")}, steps[0])
	assert.Equal(t, new("F-12"), steps[3].PlaceName)
}

func TestBuildStepsGivesOneUnnamedStepWhereNoPlaceIsKnown(t *testing.T) {
	steps := NewIndex().BuildSteps(cholistanDunes, geo.Offset(cholistanDunes, 90, 8000), 10_800)

	assert.Equal(t, []apigen.RouteStep{{Direction: "east", DistanceM: 10_800}}, steps)
}

func TestBuildStepsDistancesSumToTheRouteDistance(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	for range 200 {
		distanceM := random.IntN(30_000)

		steps := NewIndex().BuildSteps(lahore, geo.Offset(lahore, 360*random.Float64(), float64(distanceM)), distanceM)

		totalM := 0
		for _, step := range steps {
			totalM += step.DistanceM
		}
		require.Equal(t, distanceM, totalM)
		require.LessOrEqual(t, len(steps), maxStepCount)
	}
}
