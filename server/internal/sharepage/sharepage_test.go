package sharepage

import (
	"image"
	"maps"
	"reflect"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"saheli/server/internal/apigen"
	"saheli/server/internal/geo"
	"saheli/server/internal/places"
	"saheli/server/internal/trip"
)

func TestEveryTextExistsInBothLanguagesWithTheSameVerbs(t *testing.T) {
	englishValue, urduValue := reflect.ValueOf(english), reflect.ValueOf(urdu)
	for field := range englishValue.Type().Fields() {
		englishText, urduText := englishValue.FieldByIndex(field.Index), urduValue.FieldByIndex(field.Index)
		require.False(t, englishText.IsZero() || urduText.IsZero(), field.Name)
		require.Equal(t, strings.Count(englishText.String(), "%"), strings.Count(urduText.String(), "%"), field.Name)
	}
	require.ElementsMatch(t, slices.Collect(maps.Keys(english.Titles)), slices.Collect(maps.Keys(urdu.Titles)))
}

func TestMapKeepsMarkersVisibleAndLabelsApart(t *testing.T) {
	index, pickup := places.NewIndex(), geo.Point{Lat: 33.7112, Lng: 73.0403}
	for _, distanceM := range []float64{200, 5000, 150_000} {
		for bearing := 0.0; bearing < 360; bearing += 45 {
			position := geo.Offset(pickup, 100, 3000)
			drawing := drawMap(&trip.Shared{
				Status: apigen.TripStatusHeading, Pickup: pickup, Dropoff: geo.Offset(pickup, bearing, distanceM),
				Position: &apigen.CaptainPosition{Lat: position.Lat, Lng: position.Lng},
			}, index, &english)

			for _, marker := range []image.Point{drawing.Pickup, drawing.Dropoff, *drawing.Captain} {
				require.True(t, marker.In(visibleFrame.Inset(markerRadius)), "distance %v, bearing %v", distanceM, bearing)
			}
			labels := slices.Concat(drawing.Stops, drawing.Areas)
			for labelIndex, first := range labels {
				for _, second := range labels[:labelIndex] {
					require.False(t, first.Box.Overlaps(second.Box), "%s overlaps %s", first.Text, second.Text)
				}
			}
		}
	}
}

func TestProjectionHasNorthUpAndEastRight(t *testing.T) {
	view := projection{center: geo.Point{Lat: 33.7, Lng: 73}, metresPerUnit: 10}
	origin := view.project(view.center)

	require.Equal(t, image.Pt(0, -100), view.project(geo.Offset(view.center, 0, 1000)).Sub(origin))
	require.Equal(t, image.Pt(100, 0), view.project(geo.Offset(view.center, 90, 1000)).Sub(origin))
}
