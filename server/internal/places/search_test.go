package places

import (
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saheli/server/internal/geo"
)

var (
	islamabad = geo.Point{Lat: 33.69, Lng: 73.05}
	lahore    = geo.Point{Lat: 31.52, Lng: 74.35}
	karachi   = geo.Point{Lat: 24.87, Lng: 67.05}
)

func listNames(results []Result) []string {
	var names []string
	for _, result := range results {
		names = append(names, result.Name.English)
	}
	return names
}

func searchFirst(t *testing.T, text string, near *geo.Point) Result {
	t.Helper()
	results := NewIndex().Search(text, near, 1)
	require.Len(t, results, 1, "query %q", text)
	return results[0]
}

// assertFirstNames takes the expected first result of each query.
func assertFirstNames(t *testing.T, near geo.Point, expectedByInput map[string]string) {
	t.Helper()
	for input, expected := range expectedByInput {
		assert.Equal(t, []string{expected}, listNames(NewIndex().Search(input, &near, 1)), "query %q", input)
	}
}

func TestSearchIgnoresCaseAndPunctuation(t *testing.T) {
	assertFirstNames(t, islamabad, map[string]string{
		"f7": "F-7", " F 7 ": "F-7", "F–7": "F-7", "F-7 markaz": "F-7 Markaz", "f7markaz": "F-7 Markaz",
		"i8": "I-8", "e 11": "E-11", "P.I.M.S.": "PIMS Hospital", "daman e koh": "Daman-e-Koh", "daman koh": "Daman-e-Koh",
	})
}

func TestSearchIgnoresWordOrder(t *testing.T) {
	assertFirstNames(t, islamabad, map[string]string{"markaz f 7": "F-7 Markaz", "hospital family holy": "Holy Family Hospital"})
}

func TestSearchIgnoresSpacingWithinAName(t *testing.T) {
	assertFirstNames(t, lahore, map[string]string{"johartown": "Johar Town", "mughal pura": "Mughalpura"})
}

func TestSearchMatchesPrefixes(t *testing.T) {
	assertFirstNames(t, islamabad, map[string]string{"cent": "Centaurus Mall", "lake vi": "Lake View Park", "ho fam": "Holy Family Hospital"})
}

func TestSearchToleratesOneTypo(t *testing.T) {
	assertFirstNames(t, lahore, map[string]string{
		"gulburg": "Gulberg", "librety": "Liberty Market", "emporum": "Emporium Mall", "samanabvad": "Samanabad",
		"model tonw": "Model Town", "harbsnsp": "Harbanspura",
	})
}

func TestSearchMatchesRomanUrduSpellings(t *testing.T) {
	assertFirstNames(t, lahore, map[string]string{
		"anarkali bazar": "Anarkali Bazaar", "jauhar town": "Johar Town", "ichra": "Ichhra", "sadar": "Saddar",
		"shokat khanam": "Shaukat Khanum Hospital", "kalma chauk": "Kalma Chowk", "liaqatabad": "Liaquatabad",
	})
}

func TestSearchMatchesUrduInArabicAndUrduLetterForms(t *testing.T) {
	assertFirstNames(t, karachi, map[string]string{
		"جناح ہسپتال": "Jinnah Hospital", "جناح هسپتال": "Jinnah Hospital", "كراچي": "Karachi", "کَراچی": "Karachi",
		"اسلام اباد": "Islamabad", "ایف ۷": "F-7", "ايف ٧": "F-7", "سدر": "Saddar",
	})
}

func TestSearchMatchesNumerals(t *testing.T) {
	assertFirstNames(t, lahore, map[string]string{
		"gulberg III": "Gulberg 3", "dha phase v": "DHA Phase 5", "f seven": "F-7", "ایف سیون مرکز": "F-7 Markaz",
	})
}

func TestSearchMatchesAliases(t *testing.T) {
	assertFirstNames(t, islamabad, map[string]string{"karachi company": "G-9 Markaz", "jpmc": "Jinnah Hospital", "pindi": "Rawalpindi"})
}

func TestSearchMatchesCategoryWordsInEitherLanguage(t *testing.T) {
	assertFirstNames(t, islamabad, map[string]string{"nust university": "NUST", "polyclinic اسپتال": "Polyclinic Hospital", "sector g 11": "G-11"})
}

func TestSearchNeverTreatsANumberAsATypo(t *testing.T) {
	assert.Equal(t, []string{"F-10 Markaz"}, listNames(NewIndex().Search("f10 markaz", &islamabad, 10)))
}

func TestSearchFindsTheAreaInAStreetAddress(t *testing.T) {
	assertFirstNames(t, karachi, map[string]string{
		"House 12, Street 5, F-7/2, Islamabad": "F-7", "north nazimabad block h": "North Nazimabad",
	})
}

func TestSearchRanksTheNearestCityFirst(t *testing.T) {
	for expected, input := range map[string]geo.Point{"Lahore": lahore, "Karachi": karachi, "Rawalpindi": {Lat: 33.56, Lng: 73.07}} {
		assert.Equal(t, expected, searchFirst(t, "DHA", &input).Region)
	}
}

func TestSearchPrefersTheNamedCityToTheNearest(t *testing.T) {
	assert.Equal(t, "Karachi", searchFirst(t, "jinnah hospital karachi", &lahore).Region)
}

func TestSearchWithoutPositionRanksTheLargerTownFirst(t *testing.T) {
	assert.Greater(t, searchFirst(t, "sahiwal", nil).Population, 200_000)
}

func TestSearchReturnsNothingForAnUnknownName(t *testing.T) {
	for _, input := range []string{"", "  ", "%_", "🚗", "xyzzy", "xyzzy hospital lahore", strings.Repeat("zq ", 40)} {
		assert.Empty(t, NewIndex().Search(input, &lahore, 10), "query %q", input)
	}
}

func TestSearchListsAPlaceOnceWhenSeveralOfItsNamesMatch(t *testing.T) {
	assert.Equal(t, []string{"Centaurus Mall"}, listNames(NewIndex().Search("centaurus", &islamabad, 10)))
}

func TestSearchWithSmallerLimitReturnsTheFirstResults(t *testing.T) {
	all := NewIndex().Search("hospital", &karachi, 15)

	require.Len(t, all, 15)
	assert.Equal(t, all[:5], NewIndex().Search("hospital", &karachi, 5))
}

func TestSearchGivesALandmarkItsAreaAndCityAsAddress(t *testing.T) {
	expected := Name{English: "F-7, Islamabad", Urdu: "ایف 7، اسلام آباد"}

	assert.Equal(t, expected, searchFirst(t, "safa gold", nil).Address)
}

func TestConcurrentSearchesDoNotShareState(t *testing.T) {
	var searches sync.WaitGroup
	for _, input := range []string{"Johar Town", "Liberty Market", "Mayo Hospital", "Data Darbar"} {
		searches.Go(func() {
			for range 50 {
				assertFirstNames(t, lahore, map[string]string{input: input})
			}
		})
	}
	searches.Wait()
}
