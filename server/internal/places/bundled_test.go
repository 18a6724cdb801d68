package places

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"saheli/server/internal/geo"
)

func countBundled(getKey func(Place) string) map[string]int {
	counts := map[string]int{}
	for _, place := range getBundledSnapshot().places {
		counts[getKey(place)]++
	}
	return counts
}

func TestBundledListHas150PlacesInEachMainCity(t *testing.T) {
	counts := countBundled(func(place Place) string { return place.Region })

	assert.GreaterOrEqual(t, counts["Karachi"], 150)
	assert.GreaterOrEqual(t, counts["Lahore"], 150)
	assert.GreaterOrEqual(t, counts["Islamabad"]+counts["Rawalpindi"], 150)
}

func TestBundledRowsRecordAKnownSource(t *testing.T) {
	for source := range countBundled(func(place Place) string { return place.Source }) {
		assert.Contains(t, []string{"geonames", "ourairports", "model-written"}, source)
	}
}

func TestModelWrittenRowsHaveAnUrduName(t *testing.T) {
	for _, place := range getBundledSnapshot().places {
		if place.IsApproximate() {
			assert.Regexp(t, `^[\p{Arabic}0-9 \x{0670}]+$`, place.Name.Urdu, place.Name.English)
		}
	}
}

func TestBundledLandmarksLieWithinTheirCity(t *testing.T) {
	bundled := getBundledSnapshot().places
	centers := map[string]geo.Point{}
	for _, place := range bundled {
		if place.Category == Town {
			centers[place.Name.English] = place.Point
		}
	}
	for _, place := range bundled {
		if place.Category != Town {
			assert.Less(t, geo.DistanceM(place.Point, centers[place.Region]), 37_000.0, place.Name.English)
		}
	}
}

func TestBundledNamesAreUniqueWithinACity(t *testing.T) {
	for key, count := range countBundled(func(place Place) string {
		if place.Category == Town {
			return fmt.Sprint(place.Point)
		}
		return place.Name.English + ", " + place.Region
	}) {
		assert.Equal(t, 1, count, key)
	}
}

func TestBundledListHasIslamabadSectorsEToI(t *testing.T) {
	for _, letter := range "EFGHI" {
		for number := 8; number <= 12; number++ {
			name := fmt.Sprintf("%c-%d", letter, number)

			assert.Equal(t, name, searchFirst(t, name, &islamabad).Name.English)
		}
	}
}

func TestEveryBundledPlaceIsFoundByEachOfItsNames(t *testing.T) {
	for _, place := range getBundledSnapshot().places {
		for _, name := range append([]string{place.Name.English, place.Name.Urdu}, place.Aliases...) {
			if name != "" {
				assert.Contains(t, listNames(NewIndex().Search(name, &place.Point, 3)), place.Name.English, "query %q", name)
			}
		}
	}
}
