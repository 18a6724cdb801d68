package places

import (
	"math"

	"saheli/server/internal/geo"
)

// spatialIndex finds the places whose radius contains a point.
type spatialIndex struct {
	// placesByCell holds the places whose radius is at most minTownRadiusM.
	placesByCell map[int32][]*Place
	largeTowns   []*Place
}

func newSpatialIndex(places []Place) *spatialIndex {
	spatial := &spatialIndex{placesByCell: map[int32][]*Place{}}
	for index := range places {
		place := &places[index]
		if place.radiusM() > minTownRadiusM {
			spatial.largeTowns = append(spatial.largeTowns, place)
			continue
		}
		cell := geo.Cell(place.Point)
		spatial.placesByCell[cell] = append(spatial.placesByCell[cell], place)
	}
	return spatial
}

// findLocal returns the nearest place other than a large town that is within
// its own radius of point and satisfies accept, or nil.
func (s *spatialIndex) findLocal(point geo.Point, accept func(*Place) bool) *Place {
	return s.findNearest(point, func(place *Place, distanceM float64) bool {
		return distanceM <= place.radiusM() && accept(place)
	})
}

// findNearest returns the nearest place other than a large town that is within
// minTownRadiusM of point and satisfies accept, or nil.
func (s *spatialIndex) findNearest(point geo.Point, accept func(place *Place, distanceM float64) bool) *Place {
	var nearest *Place
	nearestDistanceM := float64(minTownRadiusM)
	for _, cell := range geo.CoveringCells(point, minTownRadiusM) {
		for _, place := range s.placesByCell[cell] {
			distanceM := geo.DistanceM(point, place.Point)
			if distanceM < nearestDistanceM && accept(place, distanceM) {
				nearest, nearestDistanceM = place, distanceM
			}
		}
	}
	return nearest
}

// findLargeTown returns the large town that contains point, or nil. Where towns
// overlap, as Islamabad and Rawalpindi do, the region of the nearest area decides.
func (s *spatialIndex) findLargeTown(point geo.Point) *Place {
	area := s.findNearest(point, func(place *Place, _ float64) bool { return place.Category == Area })

	var nearest *Place
	nearestDistanceM := math.Inf(1)
	for _, town := range s.largeTowns {
		distanceM := geo.DistanceM(point, town.Point)
		if area != nil && area.Region == town.Name.English && distanceM <= maxTownRadiusM {
			return town
		}
		if distanceM <= town.radiusM() && distanceM < nearestDistanceM {
			nearest, nearestDistanceM = town, distanceM
		}
	}
	return nearest
}
