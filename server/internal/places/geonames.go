package places

import (
	"cmp"
	"fmt"
	"slices"
	"strings"
	"unicode"

	"saheli/server/internal/geo"
)

// Field positions in a row of the GeoNames "geoname" table.
const (
	geoNamesID             = 0
	geoNamesName           = 1
	geoNamesASCIIName      = 2
	geoNamesAlternateNames = 3
	geoNamesLat            = 4
	geoNamesLng            = 5
	geoNamesFeatureCode    = 7
	geoNamesCountryCode    = 8
	geoNamesAdmin1Code     = 10
	geoNamesPopulation     = 14
	geoNamesFieldCount     = 19
)

// categoriesByFeatureCode lists the GeoNames features that are destinations.
// Rivers, peaks, districts, abandoned places and military sites are absent.
var categoriesByFeatureCode = map[string]Category{
	"PPL": Town, "PPLA": Town, "PPLA2": Town, "PPLA3": Town, "PPLA4": Town, "PPLC": Town,
	"PPLF": Town, "PPLL": Town, "PPLR": Town, "PPLS": Town,
	"PPLX": Area, "INDS": Area,
	"MKT": Market, "MALL": Mall, "AIRP": Airport, "MSQE": Mosque,
	"HSP": Hospital, "HSPC": Hospital, "HSPD": Hospital, "CTRM": Hospital,
	"UNIV": University, "SCHC": University,
	"RSTN": Station, "RSTP": Station, "BUSTN": Station, "BUSTP": Station, "MTRO": Station,
	"PRK": Park, "GDN": Park, "ZOO": Park, "AMUS": Park, "BCH": Park,
	"SCH": Landmark, "HTL": Landmark, "SHRN": Landmark, "TMB": Landmark, "CH": Landmark, "TMPL": Landmark,
	"MNMT": Landmark, "MUS": Landmark, "FT": Landmark, "STDM": Landmark, "PO": Landmark, "SQR": Landmark,
	"LIBR": Landmark, "BLDG": Landmark, "ADMF": Landmark, "HSTS": Landmark, "CMTY": Landmark,
}

// isGeoNames reports whether the first row of text has the GeoNames field count and a numeric id.
func isGeoNames(text string) bool {
	firstLine, _, _ := strings.Cut(strings.TrimLeft(text, "\n"), "\n")
	fields := strings.Split(firstLine, "\t")
	return len(fields) >= geoNamesFieldCount && isGeoNamesID(fields[geoNamesID])
}

func isGeoNamesID(text string) bool {
	return text != "" && strings.Trim(text, "0123456789") == ""
}

func parseGeoNames(text string, file *File) error {
	for index, line := range strings.Split(text, "\n") {
		if strings.TrimSpace(line) == "" {
			continue
		}
		if err := addGeoNamesRow(file, strings.Split(line, "\t")); err != nil {
			return fmt.Errorf("line %d: %w", index+1, err)
		}
	}
	return nil
}

func addGeoNamesRow(file *File, fields []string) error {
	if len(fields) < geoNamesFieldCount {
		return fmt.Errorf("row has %d fields, expected %d", len(fields), geoNamesFieldCount)
	}
	for index, field := range fields {
		fields[index] = cleanText(field)
	}
	if !isGeoNamesID(fields[geoNamesID]) {
		return fmt.Errorf("geonameid %q is not a number", fields[geoNamesID])
	}
	point, err := parsePoint(fields[geoNamesLat], fields[geoNamesLng])
	if err != nil {
		return err
	}
	category, isDestination := categoriesByFeatureCode[fields[geoNamesFeatureCode]]
	if !isDestination || fields[geoNamesCountryCode] != "PK" || !geo.IsInPakistan(point) {
		file.SkippedCount++
		return nil
	}
	name := cmp.Or(fields[geoNamesASCIIName], fields[geoNamesName])
	if err := validateName("name", name); err != nil {
		return err
	}
	population, err := parsePopulation(fields[geoNamesPopulation])
	if err != nil {
		return err
	}
	file.addRow(Row{Key: sourceGeoNames + ":" + fields[geoNamesID], Place: Place{
		Name:       Name{English: name},
		Category:   category,
		Region:     provincesByCode[fields[geoNamesAdmin1Code]].English,
		Point:      point,
		Aliases:    selectAliases(name, fields[geoNamesAlternateNames]),
		Population: population,
		Source:     sourceGeoNames,
	}})
	return nil
}

// selectAliases returns the distinct alternate names in Arabic script or with a
// Latin capital. GeoNames writes its machine transliterations in lower case.
func selectAliases(name, alternateNames string) []string {
	var aliases []string
	seen := []string{compactText(name)}
	for alias := range strings.SplitSeq(alternateNames, ",") {
		isReadable := strings.ContainsFunc(alias, func(letter rune) bool {
			return unicode.Is(unicode.Arabic, letter) || (letter >= 'A' && letter <= 'Z')
		})
		if compact := compactText(alias); isReadable && !slices.Contains(seen, compact) {
			aliases, seen = append(aliases, alias), append(seen, compact)
		}
	}
	return aliases
}
