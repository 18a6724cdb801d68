package places

import (
	"errors"
	"fmt"
	"regexp"
	"strconv"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/encoding"
	textunicode "golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"saheli/server/internal/geo"
)

const maxNameLength = 120

var (
	newlineReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
	// degreesPattern accepts a decimal point or comma, and a suffix such as "° N".
	degreesPattern = regexp.MustCompile(`^([+-]?\d{1,3}(?:[.,]\d+)?) ?°? ?[NE]?$`)
)

// File is the content of a GeoNames or CSV file.
type File struct {
	Rows []Row
	// SkippedCount counts repeated rows, and GeoNames rows that are not destinations in Pakistan.
	SkippedCount int
	// IgnoredColumns lists the CSV headers that name no known column.
	IgnoredColumns []string

	hasKey map[string]bool
}

// Row is a place with a key that identifies it across imports.
type Row struct {
	Key   string
	Place Place
}

// ParseFile parses a GeoNames country file or a CSV file, in UTF-8 or in UTF-16
// with a byte-order mark. The error for an invalid row names its line.
func ParseFile(content []byte) (*File, error) {
	decoded, _, err := transform.Bytes(textunicode.BOMOverride(encoding.Nop.NewDecoder()), content)
	if err != nil {
		return nil, fmt.Errorf("decode file: %w", err)
	}
	text := newlineReplacer.Replace(string(decoded))
	if err := validateText(text); err != nil {
		return nil, err
	}

	parse := parseCSV
	if isGeoNames(text) {
		parse = parseGeoNames
	}
	file := &File{hasKey: map[string]bool{}}
	if err := parse(text, file); err != nil {
		return nil, err
	}
	if len(file.Rows) == 0 {
		return nil, errors.New("file contains no places in Pakistan")
	}
	return file, nil
}

func (f *File) addRow(row Row) {
	if f.hasKey[row.Key] {
		f.SkippedCount++
		return
	}
	f.hasKey[row.Key] = true
	f.Rows = append(f.Rows, row)
}

func validateText(text string) error {
	if strings.HasPrefix(text, "PK\x03\x04") {
		return errors.New("file is a ZIP archive or a workbook; extract it, or save it as CSV UTF-8")
	}
	index := strings.IndexFunc(text, func(character rune) bool { return character == utf8.RuneError || character == 0 })
	if index >= 0 {
		return fmt.Errorf("line %d: text is not UTF-8; save the file as CSV UTF-8", strings.Count(text[:index], "\n")+1)
	}
	return nil
}

// cleanText trims text, collapses its spaces, and removes control characters and
// invisible marks other than the zero-width non-joiner, which Urdu spelling uses.
func cleanText(text string) string {
	visible := strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Cc, unicode.Cf) && !unicode.IsSpace(character) && character != '\u200c' {
			return -1
		}
		return character
	}, text)
	return strings.Join(strings.Fields(visible), " ")
}

func validateName(column, name string) error {
	if name == "" {
		return fmt.Errorf("%s is empty", column)
	}
	if length := utf8.RuneCountInString(name); length > maxNameLength {
		return fmt.Errorf("%s has %d characters, which exceeds maximum %d", column, length, maxNameLength)
	}
	if compactText(name) == "" {
		return fmt.Errorf("%s %q has no letter or digit", column, name)
	}
	return nil
}

func parsePoint(latText, lngText string) (geo.Point, error) {
	lat, err := parseDegrees("lat", latText)
	if err != nil {
		return geo.Point{}, err
	}
	lng, err := parseDegrees("lng", lngText)
	return geo.Point{Lat: lat, Lng: lng}, err
}

func parseDegrees(column, text string) (float64, error) {
	match := degreesPattern.FindStringSubmatch(strings.Map(foldDigit, text))
	if match == nil {
		return 0, fmt.Errorf("%s %q is not decimal degrees, such as 33.7215", column, text)
	}
	return strconv.ParseFloat(strings.Replace(match[1], ",", ".", 1), 64)
}
