package places

import (
	"cmp"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"maps"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"saheli/server/internal/geo"
)

// maxHeaderLine is the last line on which the header can be, below any title rows.
const maxHeaderLine = 20

// columnsByHeader maps each accepted header, in the form that compactText gives, to its column.
var columnsByHeader = map[string]string{
	"name": "name", "placename": "name",
	"nameur": "name_ur", "nameurdu": "name_ur", "urduname": "name_ur",
	"lat": "lat", "latitude": "lat",
	"lng": "lng", "lon": "lng", "long": "lng", "longitude": "lng",
	"region": "region", "city": "region",
	"category": "category", "aliases": "aliases", "alias": "aliases",
	"population": "population", "source": "source",
}

// populationPattern accepts digits with optional thousands separators.
var populationPattern = regexp.MustCompile(`^(\d{1,8}|\d{1,3}([,. ']\d{2,3})?[,. ']\d{3})$`)

// csvLayout describes a CSV file's header.
type csvLayout struct {
	delimiter rune
	line      int
	headers   []string
}

func parseCSV(text string, file *File) error {
	lines := strings.SplitAfterN(text, "\n", maxHeaderLine+1)
	layout, err := findHeader(lines[:min(len(lines), maxHeaderLine)])
	if err != nil {
		return err
	}
	columns, err := layout.mapColumns(file)
	if err != nil {
		return fmt.Errorf("line %d: %w", layout.line, err)
	}

	// Blank lines stand in for the header and titles, so that the reader's line numbers are the file's.
	reader := newCSVReader(strings.Repeat("\n", layout.line)+strings.Join(lines[layout.line:], ""), layout.delimiter)
	for {
		record, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if parseErr, ok := errors.AsType[*csv.ParseError](err); ok {
			return fmt.Errorf("line %d: %w", parseErr.StartLine, parseErr.Err)
		}
		if err := addRecord(file, columns, record); err != nil {
			line, _ := reader.FieldPos(0)
			return fmt.Errorf("line %d: %w", line, err)
		}
	}
}

func newCSVReader(text string, delimiter rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	reader.TrimLeadingSpace = delimiter != '\t'
	return reader
}

// findHeader returns the first line that, with some delimiter, names the required columns.
func findHeader(lines []string) (csvLayout, error) {
	for index, line := range lines {
		for _, delimiter := range ",;\t|" {
			headers, err := newCSVReader(line, delimiter).Read()
			if err == nil && hasColumn(headers, "name") && hasColumn(headers, "lat") && hasColumn(headers, "lng") {
				return csvLayout{delimiter: delimiter, line: index + 1, headers: headers}, nil
			}
		}
	}
	return csvLayout{}, errors.New(
		"line 1: expected a CSV header with the columns name, lat and lng, or a GeoNames row of 19 tab-separated fields")
}

func hasColumn(headers []string, column string) bool {
	return slices.ContainsFunc(headers, func(header string) bool { return columnsByHeader[compactText(header)] == column })
}

// mapColumns returns the column of each header, or "" for one that it adds to file.IgnoredColumns.
func (l csvLayout) mapColumns(file *File) ([]string, error) {
	columns := make([]string, len(l.headers))
	for index, header := range l.headers {
		column, isKnown := columnsByHeader[compactText(header)]
		if isKnown && slices.Contains(columns, column) {
			return nil, fmt.Errorf("header %q repeats the column %s", header, column)
		}
		if !isKnown && cleanText(header) != "" {
			file.IgnoredColumns = append(file.IgnoredColumns, cleanText(header))
		}
		columns[index] = column
	}
	return columns, nil
}

// addRecord adds the place in record to file, unless record is blank.
func addRecord(file *File, columns, record []string) error {
	values := map[string]string{}
	for index, field := range record {
		value := cleanText(field)
		if value == "" {
			continue
		}
		if index >= len(columns) {
			return fmt.Errorf("row has %d fields but the header has %d; quote a value that contains the delimiter",
				len(record), len(columns))
		}
		values[columns[index]] = value
	}
	if len(values) == 0 {
		return nil
	}
	place, err := parsePlace(values)
	if err != nil {
		return err
	}
	key := fmt.Sprintf("%s@%.4f,%.4f", compactText(place.Name.English), place.Point.Lat, place.Point.Lng)
	file.addRow(Row{Key: key, Place: place})
	return nil
}

func parsePlace(values map[string]string) (place Place, err error) {
	place = Place{
		Name:     Name{English: values["name"], Urdu: values["name_ur"]},
		Category: cmp.Or(Category(strings.ToLower(values["category"])), Landmark),
		Region:   values["region"],
		Source:   cmp.Or(values["source"], sourceOperator),
	}
	for alias := range strings.SplitSeq(values["aliases"], "|") {
		if alias = cleanText(alias); alias != "" {
			place.Aliases = append(place.Aliases, alias)
		}
	}
	if err := validateColumns(place); err != nil {
		return Place{}, err
	}
	if place.Point, err = parsePoint(values["lat"], values["lng"]); err != nil {
		return Place{}, err
	}
	if err := validatePoint(place.Point); err != nil {
		return Place{}, err
	}
	place.Population, err = parsePopulation(values["population"])
	return place, err
}

func validateColumns(place Place) error {
	if _, isKnown := categoryKeywords[place.Category]; !isKnown {
		return fmt.Errorf("category %q is not one of %v", place.Category, slices.Sorted(maps.Keys(categoryKeywords)))
	}
	if strings.Contains(place.Name.Urdu, "??") {
		return fmt.Errorf("name_ur %q has lost its letters; save the file as CSV UTF-8", place.Name.Urdu)
	}
	errs := []error{validateName("name", place.Name.English)}
	if place.Name.Urdu != "" {
		errs = append(errs, validateName("name_ur", place.Name.Urdu))
	}
	if place.Region != "" {
		errs = append(errs, validateName("region", place.Region))
	}
	for _, alias := range place.Aliases {
		errs = append(errs, validateName("alias", alias))
	}
	return cmp.Or(errs...)
}

func validatePoint(point geo.Point) error {
	switch {
	case geo.IsInPakistan(point):
		return nil
	case geo.IsInPakistan(geo.Point{Lat: point.Lng, Lng: point.Lat}):
		return fmt.Errorf("lat %v and lng %v are swapped", point.Lat, point.Lng)
	default:
		return fmt.Errorf("lat %v, lng %v is outside Pakistan", point.Lat, point.Lng)
	}
}

func parsePopulation(text string) (int, error) {
	digits := cmp.Or(strings.Map(foldDigit, text), "0")
	if !populationPattern.MatchString(digits) {
		return 0, fmt.Errorf("population %q is not a whole number", text)
	}
	return strconv.Atoi(strings.Join(splitFields(digits), ""))
}
