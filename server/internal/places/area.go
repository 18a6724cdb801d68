package places

import (
	"cmp"
	"slices"

	"saheli/server/internal/apigen"
	"saheli/server/internal/geo"
)

// NewAreaView returns an approximate point and its area name. It is the view of
// a location for a user who must not learn the address.
func (i *Index) NewAreaView(exact geo.Point) apigen.Location {
	point := geo.Coarsen(exact)
	name := i.FindAreaName(point)
	return apigen.Location{Lat: point.Lat, Lng: point.Lng, Address: name.English, AddressUr: name.OptionalUrdu()}
}

// ListAreas returns the neighbourhoods, sectors and small towns in the grid
// cells that cover a circle, most populous first.
func (i *Index) ListAreas(center geo.Point, radiusM float64) []Place {
	spatial := i.current.Load().spatial
	var areas []Place
	for _, cell := range geo.CoveringCells(center, radiusM) {
		for _, place := range spatial.placesByCell[cell] {
			if place.isSettlement() {
				areas = append(areas, *place)
			}
		}
	}
	slices.SortStableFunc(areas, func(a, b Place) int { return cmp.Compare(b.Population, a.Population) })
	return areas
}
