package places

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saheli/server/internal/geo"
)

var (
	centaurusMall  = geo.Point{Lat: 33.708, Lng: 73.050}
	cholistanDunes = geo.Point{Lat: 28.5, Lng: 71.5}
)

func TestReverseReturnsTheNearestClosePlace(t *testing.T) {
	result, found := NewIndex().Reverse(geo.Offset(centaurusMall, 0, 100))

	require.True(t, found)
	assert.Equal(t, "Centaurus Mall", result.Name.English)
}

func TestReverseReturnsTheTownWhenNoPlaceIsClose(t *testing.T) {
	result, found := NewIndex().Reverse(geo.Point{Lat: 32.19, Lng: 74.22})

	require.True(t, found)
	assert.Equal(t, "Gujranwala", result.Name.English)
}

func TestReverseReturnsNothingFarFromAnyTown(t *testing.T) {
	_, found := NewIndex().Reverse(cholistanDunes)

	assert.False(t, found)
}

func TestReverseReturnsNothingOffTheCoastOfACity(t *testing.T) {
	_, found := NewIndex().Reverse(geo.Point{Lat: 24.70, Lng: 66.88})

	assert.False(t, found)
}

func TestFindAreaNameReturnsTheSectorInBothLanguages(t *testing.T) {
	assert.Equal(t, Name{English: "F-7", Urdu: "ایف 7"}, NewIndex().FindAreaName(geo.Point{Lat: 33.721, Lng: 73.057}))
}

func TestFindAreaNameNeverReturnsALandmark(t *testing.T) {
	bundled := getBundledSnapshot().places
	isSettlementName := map[Name]bool{{}: true}
	for _, place := range bundled {
		isSettlementName[place.Name] = isSettlementName[place.Name] || place.isSettlement()
	}
	for _, place := range bundled {
		assert.True(t, isSettlementName[NewIndex().FindAreaName(place.Point)], place.Name.English)
	}
}

func TestFindAreaNameTellsAdjoiningCitiesApartByTheNearestArea(t *testing.T) {
	westOfB17 := geo.Point{Lat: 33.685, Lng: 72.803}

	assert.Equal(t, "Islamabad", NewIndex().FindAreaName(westOfB17).English)
}

func TestFindAreaNameIsEmptyFarFromAnyTown(t *testing.T) {
	assert.Zero(t, NewIndex().FindAreaName(cholistanDunes))
}
