package places

import (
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
