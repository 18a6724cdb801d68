package places

import (
	"cmp"
	"strings"

	"saheli/server/internal/geo"
)

// addressAreaRadiusM is the distance within which an area is part of a landmark's address.
const addressAreaRadiusM = 1000

// Reverse returns the nearest place that is close enough to describe point,
// otherwise the town that contains point. It reports false if there is neither.
func (i *Index) Reverse(point geo.Point) (Result, bool) {
	current := i.current.Load()
	place := current.locate(point, acceptAny)
	if place == nil {
		return Result{}, false
	}
	return current.describe(place), true
}

// FindAreaName returns the name of the neighbourhood, sector or town at point,
// or the zero Name. It never returns a landmark, which could identify an address.
func (i *Index) FindAreaName(point geo.Point) Name {
	place := i.current.Load().locate(point, (*Place).isSettlement)
	if place == nil {
		return Name{}
	}
	return place.Name
}

func acceptAny(*Place) bool { return true }

func (s *snapshot) locate(point geo.Point, accept func(*Place) bool) *Place {
	if !geo.IsInPakistan(point) {
		return nil
	}
	if place := s.spatial.findLocal(point, accept); place != nil {
		return place
	}
	return s.spatial.findLargeTown(point)
}

// describe adds the address: a landmark's area, then the city or province.
func (s *snapshot) describe(place *Place) Result {
	hasCity := place.Region != "" && !isProvince(place.Region)

	var parts []Name
	if !place.isSettlement() {
		isEnclosingArea := func(other *Place, distanceM float64) bool {
			isOtherCity := hasCity && other.Region != place.Region
			return other.Category == Area && distanceM <= addressAreaRadiusM && !isOtherCity
		}
		if area := s.spatial.findNearest(place.Point, isEnclosingArea); area != nil {
			parts = append(parts, area.Name)
		}
	}
	if !hasCity && place.radiusM() <= minTownRadiusM {
		if town := s.spatial.findLargeTown(place.Point); town != nil {
			parts = append(parts, town.Name)
		}
	}
	if place.Region != "" {
		parts = append(parts, Name{English: place.Region, Urdu: s.urduRegions[place.Region]})
	}
	return Result{Place: *place, Address: joinNames(parts)}
}

// joinNames joins the parts of an address. A part without an Urdu name appears
// in English in both languages.
func joinNames(parts []Name) Name {
	if len(parts) == 0 {
		return countryName
	}
	var english, urdu []string
	for _, part := range parts {
		english = append(english, part.English)
		urdu = append(urdu, cmp.Or(part.Urdu, part.English))
	}
	return Name{English: strings.Join(english, ", "), Urdu: strings.Join(urdu, "، ")}
}
