package geo_test

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"

	"saheli/server/internal/geo"
)

func TestIsInPakistanAcceptsBorderAndCoastalTowns(t *testing.T) {
	for name, input := range map[string]geo.Point{
		"Lahore":       lahore,
		"Wagah":        {Lat: 31.6047, Lng: 74.5729},
		"Gwadar":       {Lat: 25.1216, Lng: 62.3254},
		"Chaman":       {Lat: 30.9177, Lng: 66.4526},
		"Taftan":       {Lat: 28.9667, Lng: 61.5833},
		"Torkham":      {Lat: 34.1222, Lng: 71.0950},
		"Sialkot":      {Lat: 32.4927, Lng: 74.5313},
		"Skardu":       {Lat: 35.2979, Lng: 75.6337},
		"Muzaffarabad": {Lat: 34.3700, Lng: 73.4711},
		"Manora":       {Lat: 24.7950, Lng: 66.9770},
		"Do Darya":     {Lat: 24.7530, Lng: 67.0850},
	} {
		assert.True(t, geo.IsInPakistan(input), name)
	}
}

func TestIsInPakistanRejectsOtherPoints(t *testing.T) {
	for name, input := range map[string]geo.Point{
		"Amritsar":     {Lat: 31.6340, Lng: 74.8723},
		"Kabul":        {Lat: 34.5553, Lng: 69.2075},
		"Kandahar":     {Lat: 31.6289, Lng: 65.7372},
		"Srinagar":     {Lat: 34.0837, Lng: 74.7973},
		"Zahedan":      {Lat: 29.4963, Lng: 60.8629},
		"Arabian Sea":  {Lat: 24.3, Lng: 65.5},
		"zero value":   {},
		"swapped axes": {Lat: lahore.Lng, Lng: lahore.Lat},
		"NaN":          {Lat: math.NaN(), Lng: lahore.Lng},
		"infinity":     {Lat: lahore.Lat, Lng: math.Inf(1)},
	} {
		assert.False(t, geo.IsInPakistan(input), name)
	}
}
