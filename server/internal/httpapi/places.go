package httpapi

import (
	"context"
	"math"

	"saheli/server/internal/apigen"
	"saheli/server/internal/apperror"
	"saheli/server/internal/fare"
	"saheli/server/internal/geo"
	"saheli/server/internal/places"
)

const searchResultLimit = 12

func (h *Handlers) SearchPlaces(_ context.Context, request apigen.SearchPlacesRequestObject) (apigen.SearchPlacesResponseObject, error) {
	params := request.Params
	if (params.Lat == nil) != (params.Lng == nil) {
		return nil, apperror.ErrInvalidInput.WithMessage("lat and lng must be given together")
	}
	var near *geo.Point
	if params.Lat != nil {
		near = &geo.Point{Lat: *params.Lat, Lng: *params.Lng}
	}
	items := []apigen.Place{}
	for _, result := range h.Places.Search(params.Query, near, searchResultLimit) {
		items = append(items, newPlace(result, near))
	}
	return apigen.SearchPlaces200JSONResponse{Items: items}, nil
}

func (h *Handlers) ReverseGeocode(_ context.Context, request apigen.ReverseGeocodeRequestObject) (apigen.ReverseGeocodeResponseObject, error) {
	point := geo.Point{Lat: request.Params.Lat, Lng: request.Params.Lng}
	var response apigen.ReverseGeocode200JSONResponse
	if result, found := h.Places.Reverse(point); found {
		response.Place = new(newPlace(result, &point))
	}
	return response, nil
}

func (h *Handlers) PlanRoute(_ context.Context, request apigen.PlanRouteRequestObject) (apigen.PlanRouteResponseObject, error) {
	pickup, dropoff := geo.Point(request.Body.Pickup), geo.Point(request.Body.Dropoff)
	estimate, err := h.Config.RouteModel.Plan(pickup, dropoff)
	if err != nil {
		return nil, err
	}
	var polyline []apigen.Point
	for _, point := range geo.BuildArc(pickup, dropoff) {
		polyline = append(polyline, apigen.Point(point))
	}
	fares := h.Config.Rates.Estimate(estimate.DistanceM, estimate.DurationS)
	return apigen.PlanRoute200JSONResponse{
		DistanceM: estimate.DistanceM,
		DurationS: estimate.DurationS,
		Polyline:  polyline,
		Steps:     h.Places.BuildSteps(pickup, dropoff, estimate.DistanceM),
		Fares:     apigen.Fares(fares),
		MaximumFares: apigen.Fares{
			Car:      fare.PassengerRange(fares.Car).Max,
			Rickshaw: fare.PassengerRange(fares.Rickshaw).Max,
		},
	}, nil
}

// newPlace includes the distance from origin unless origin is nil.
func newPlace(result places.Result, origin *geo.Point) apigen.Place {
	place := apigen.Place{
		Name:        result.Name.English,
		NameUr:      result.Name.OptionalUrdu(),
		Address:     result.Address.English,
		AddressUr:   result.Address.OptionalUrdu(),
		Category:    apigen.PlaceCategory(result.Category),
		Lat:         result.Point.Lat,
		Lng:         result.Point.Lng,
		Approximate: result.IsApproximate(),
	}
	if origin != nil {
		place.DistanceM = new(int(math.Round(geo.DistanceM(*origin, result.Point))))
	}
	return place
}
