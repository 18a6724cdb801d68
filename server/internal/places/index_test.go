package places

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saheli/server/internal/geo"
)

var importedClinic = Place{Name: Name{English: "Mehwish Clinic"}, Category: Hospital, Point: lahore, Source: sourceOperator}

func TestImportedPlaceGetsItsAddressFromItsPosition(t *testing.T) {
	index := NewIndex()
	index.SetImported([]Place{importedClinic})

	results := index.Search("mehwish", nil, 10)

	require.Len(t, results, 1)
	assert.Equal(t, "Gulberg, Lahore", results[0].Address.English)
}

func TestSetImportedReplacesEarlierImportedPlaces(t *testing.T) {
	index := NewIndex()
	index.SetImported([]Place{importedClinic})

	index.SetImported(nil)

	assert.Empty(t, index.Search("mehwish", nil, 10))
}

func TestImportedDuplicateCorrectsTheBundledPlace(t *testing.T) {
	surveyed := geo.Offset(centaurusMall, 90, 300)
	index := NewIndex()
	index.SetImported([]Place{{Name: Name{English: "centaurus mall"}, Category: Landmark, Point: surveyed, Source: sourceOperator}})

	results := index.Search("centaurus", nil, 10)

	require.Len(t, results, 1)
	assert.Equal(t, surveyed, results[0].Point)
	assert.Equal(t, "سینٹورس مال", results[0].Name.Urdu)
	assert.False(t, results[0].IsApproximate())
}

func TestSetImportedLeavesOtherIndexesUnchanged(t *testing.T) {
	NewIndex().SetImported([]Place{{Name: Name{English: "Centaurus Mall"}, Point: geo.Offset(centaurusMall, 90, 300)}})

	assert.Equal(t, centaurusMall, searchFirst(t, "centaurus", nil).Point)
}
