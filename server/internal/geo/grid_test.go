package geo_test

import (
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saheli/server/internal/geo"
)

func generatePoint(random *rand.Rand) geo.Point {
	return geo.Point{Lat: 23 + 14*random.Float64(), Lng: 61 + 16*random.Float64()}
}

func TestCellChangesEveryTwoHundredthsOfADegree(t *testing.T) {
	cell := geo.Cell(geo.Point{Lat: 33.681, Lng: 73.041})

	assert.Equal(t, cell, geo.Cell(geo.Point{Lat: 33.699, Lng: 73.059}))
	assert.NotEqual(t, cell, geo.Cell(geo.Point{Lat: 33.701, Lng: 73.041}))
	assert.NotEqual(t, cell, geo.Cell(geo.Point{Lat: 33.681, Lng: 73.061}))
}

func TestCoveringCellsContainEveryPointOnTheCircle(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	for range 2000 {
		center := generatePoint(random)
		point := geo.Offset(center, 360*random.Float64(), 5000)

		require.Contains(t, geo.CoveringCells(center, 5000), geo.Cell(point), "center %v", center)
	}
}

func TestCoveringCellsOfMatchingRadiusAreFew(t *testing.T) {
	assert.LessOrEqual(t, len(geo.CoveringCells(islamabad, 5000)), 42)
}

func TestCoarsenMapsNeighbouringPointsToOnePoint(t *testing.T) {
	expected := geo.Point{Lat: 33.686, Lng: 73.046}

	assert.Equal(t, expected, geo.Coarsen(geo.Point{Lat: 33.6841, Lng: 73.0441}))
	assert.Equal(t, expected, geo.Coarsen(geo.Point{Lat: 33.6879, Lng: 73.0479}))
}

func TestCoarsenMovesAPointByAtMost310Metres(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	for range 2000 {
		point := generatePoint(random)

		require.LessOrEqual(t, geo.DistanceM(point, geo.Coarsen(point)), 310.0, "point %v", point)
	}
}
