package placeimport

import (
	"saheli/server/internal/geo"
	"saheli/server/internal/model"
	"saheli/server/internal/places"
)

func newImportedPlace(row places.Row) model.ImportedPlace {
	place := row.Place
	return model.ImportedPlace{
		Key:        row.Key,
		Name:       place.Name.English,
		NameUr:     place.Name.Urdu,
		Category:   string(place.Category),
		Region:     place.Region,
		Lat:        place.Point.Lat,
		Lng:        place.Point.Lng,
		Aliases:    append([]string{}, place.Aliases...),
		Population: place.Population,
		Source:     place.Source,
	}
}

func newPlace(row model.ImportedPlace) places.Place {
	return places.Place{
		Name:       places.Name{English: row.Name, Urdu: row.NameUr},
		Category:   places.Category(row.Category),
		Region:     row.Region,
		Point:      geo.Point{Lat: row.Lat, Lng: row.Lng},
		Aliases:    row.Aliases,
		Population: row.Population,
		Source:     row.Source,
	}
}
