package places

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"saheli/server/internal/geo"
)

const cleanCSV = `name,name_ur,category,region,lat,lng,aliases
Noor Clinic,نور کلینک,hospital,Lahore,31.52,74.35,Noor|Noor Medical
"Gate 2, Port",,,,24.84,66.98,
`

const geoNamesTown = "1172451\tLāhore\tLahore\tLahor,Lāhor,la he er,Лахор,لاہور\t31.558\t74.35071\tP\tPPLA\tPK\t\t04\t\t\t\t6310888\t\t224\tAsia/Karachi\t2019-12-06\n"

func parseText(t *testing.T, text string) *File {
	t.Helper()
	file, err := ParseFile([]byte(text))
	require.NoError(t, err)
	return file
}

func TestParseCSVReadsEveryColumn(t *testing.T) {
	expected := Place{
		Name: Name{"Noor Clinic", "نور کلینک"}, Category: Hospital, Region: "Lahore", Point: lahore,
		Aliases: []string{"Noor", "Noor Medical"}, Source: "operator",
	}

	assert.Equal(t, expected, parseText(t, cleanCSV).Rows[0].Place)
}

func TestParseCSVDefaultsTheCategoryToLandmark(t *testing.T) {
	assert.Equal(t, Landmark, parseText(t, cleanCSV).Rows[1].Place.Category)
}

func TestParseCSVGivesOneResultForSpreadsheetForms(t *testing.T) {
	withDelimiter := func(delimiter string) string {
		return strings.NewReplacer("2, Port", "2, Port", ",", delimiter).Replace(cleanCSV)
	}
	utf16Text, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(withDelimiter("\t"))
	require.NoError(t, err)

	for name, input := range map[string]string{
		"byte-order mark":  "\ufeff" + cleanCSV,
		"CRLF":             strings.ReplaceAll(cleanCSV, "\n", "\r\n"),
		"CR":               strings.ReplaceAll(cleanCSV, "\n", "\r"),
		"no final newline": strings.TrimSuffix(cleanCSV, "\n"),
		"semicolons":       withDelimiter(";"),
		"decimal commas":   strings.ReplaceAll(withDelimiter(";"), ".", ","),
		"UTF-16 with tabs": utf16Text,
		"separator line":   "sep=;\n" + withDelimiter(";"),
		"title rows":       "Our places,,\n\n" + cleanCSV,
		"blank rows":       strings.ReplaceAll(cleanCSV, "\n", "\n\n, ,,,,,\n"),
		"trailing columns": strings.ReplaceAll(cleanCSV, "\n", ",,\n"),
		"padded values":    strings.Replace(withDelimiter(", "), "Clinic", "Clinic\u00a0 ", 1),
		"header synonyms":  strings.NewReplacer("name,name_ur", "NAME,Urdu Name", "region,lat,lng", "City,Latitude,LONG").Replace(cleanCSV),
		"category case":    strings.Replace(cleanCSV, "hospital", "Hospital", 1),
		"degree signs":     strings.Replace(cleanCSV, "31.52,74.35", "31.52° N,74.35°E", 1),
		"Urdu digits":      strings.Replace(cleanCSV, "31.52", "۳۱.۵۲", 1),
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, parseText(t, cleanCSV), parseText(t, input))
		})
	}
}

func TestParseCSVSkipsARepeatedRow(t *testing.T) {
	file := parseText(t, cleanCSV+"NOOR CLINIC,,,,31.5200,74.35,\n")

	assert.Len(t, file.Rows, 2)
	assert.Equal(t, 1, file.SkippedCount)
}

func TestParseCSVListsUnknownColumns(t *testing.T) {
	assert.Equal(t, []string{"Phone"}, parseText(t, "name,Phone,lat,lng\nNoor,042,31.52,74.35").IgnoredColumns)
}

func TestParseCSVReadsPopulationWithThousandsSeparators(t *testing.T) {
	for _, input := range []string{"1250000", "1,250,000", "12,50,000", "1 250 000"} {
		file := parseText(t, "name;lat;lng;population\nNoorpur;31.52;74.35;"+input)

		assert.Equal(t, 1_250_000, file.Rows[0].Place.Population, input)
	}
}

func TestParseCSVNamesTheLineAndCauseOfABadRow(t *testing.T) {
	for input, expected := range map[string]string{
		",,,,31.5,74.3":                          "name is empty",
		"--,,,,31.5,74.3":                        `name "--" has no letter or digit`,
		strings.Repeat("a", 121) + ",,,,31,74":   "name has 121 characters",
		"Noor,,clinic,,31.5,74.3":                `category "clinic" is not one of [airport area`,
		"Noor,,,,,74.3":                          `lat "" is not decimal degrees`,
		"Noor,,,,31.5,NaN":                       `lng "NaN" is not decimal degrees`,
		"Noor,,,,74.3,31.5":                      "lat 74.3 and lng 31.5 are swapped",
		"Noor,,,,34.55,69.2":                     "lat 34.55, lng 69.2 is outside Pakistan",
		"Noor,,,,31,5,74,3":                      "row has 8 fields but the header has 7",
		"Noor,??? ?????,,,31.5,74.3":             `name_ur "??? ?????" has lost its letters`,
		"Caf\xe9,,,,31.5,74.3":                   "text is not UTF-8",
		"\"Noor,,,,31.5,74.3\nSana,,,,31.5,74.3": "extraneous or missing \" in quoted-field",
	} {
		_, err := ParseFile([]byte("Title\n" + cleanCSV + "\n" + input))

		assert.ErrorContains(t, err, "line 6: "+expected)
	}
}

func TestParseFileRejectsAnUnusableFile(t *testing.T) {
	for input, expected := range map[string]string{
		"":                           "expected a CSV header with the columns name, lat and lng",
		"name,lat\nNoor,31.5":        "expected a CSV header with the columns name, lat and lng",
		"name,lat,lng\n":             "file contains no places",
		"name,lat,latitude,lng\n":    `line 1: header "latitude" repeats the column lat`,
		"PK\x03\x04\x14\x00\x00\x00": "file is a ZIP archive or a workbook",
	} {
		_, err := ParseFile([]byte(input))

		assert.ErrorContains(t, err, expected)
	}
}

func TestParseGeoNamesReadsATown(t *testing.T) {
	expected := Row{Key: "geonames:1172451", Place: Place{
		Name: Name{English: "Lahore"}, Category: Town, Region: "Punjab", Point: geo.Point{Lat: 31.558, Lng: 74.35071},
		Aliases: []string{"Lahor", "لاہور"}, Population: 6_310_888, Source: "geonames",
	}}

	assert.Equal(t, []Row{expected}, parseText(t, geoNamesTown).Rows)
}

func TestParseGeoNamesSkipsRowsThatAreNotDestinationsInPakistan(t *testing.T) {
	river := strings.NewReplacer("1172451", "2", "P\tPPLA", "H\tSTM").Replace(geoNamesTown)
	foreignTown := strings.NewReplacer("1172451", "3", "\tPK\t", "\tIN\t").Replace(geoNamesTown)

	file := parseText(t, river+foreignTown+geoNamesTown)

	assert.Len(t, file.Rows, 1)
	assert.Equal(t, 2, file.SkippedCount)
}

func TestParseGeoNamesNamesTheLineOfATruncatedRow(t *testing.T) {
	_, err := ParseFile([]byte(geoNamesTown + "\n2\tKasur\tKasur"))

	assert.EqualError(t, err, "line 3: row has 3 fields, expected 19")
}

// FuzzParseFile checks that whatever the parser accepts can be stored and searched.
func FuzzParseFile(f *testing.F) {
	for _, seed := range []string{cleanCSV, geoNamesTown, "sep=;\nNAME;LAT;LON;population\r\nF-7;33,72;73,05;1 000\r\n"} {
		f.Add([]byte(seed))
	}
	f.Fuzz(func(t *testing.T, content []byte) {
		file, err := ParseFile(content)
		if err != nil {
			require.Regexp(t, `^(line \d+: |file |decode )`, err.Error())
			return
		}
		for _, row := range file.Rows {
			place := row.Place
			text := row.Key + place.Name.English + place.Name.Urdu + place.Region + place.Source + strings.Join(place.Aliases, "")
			require.True(t, utf8.ValidString(text))
			require.NotContains(t, text, "\x00")
			require.True(t, geo.IsInPakistan(place.Point))
			require.Contains(t, categoryKeywords, place.Category)

			var index Index
			index.current.Store(newSnapshot([]Place{place}))
			require.NotEmpty(t, index.Search(place.Name.English, nil, 1))
		}
	})
}
