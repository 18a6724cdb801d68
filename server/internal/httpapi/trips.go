package httpapi

import (
	"context"

	"saheli/server/internal/apigen"
	"saheli/server/internal/geo"
	"saheli/server/internal/pagination"
)

func (h *Handlers) ListTrips(ctx context.Context, request apigen.ListTripsRequestObject) (apigen.ListTripsResponseObject, error) {
	page, err := h.Trips.List(ctx, getUser(ctx), pagination.Params(request.Params))
	return apigen.ListTrips200JSONResponse(page), err
}

func (h *Handlers) GetTrip(ctx context.Context, request apigen.GetTripRequestObject) (apigen.GetTripResponseObject, error) {
	trip, err := h.Trips.Get(ctx, getUser(ctx).ID, request.ID)
	return apigen.GetTrip200JSONResponse(trip), err
}

func (h *Handlers) GetTripRoute(ctx context.Context, request apigen.GetTripRouteRequestObject) (apigen.GetTripRouteResponseObject, error) {
	route, err := h.Trips.GetRoute(ctx, getUser(ctx).ID, request.ID, geo.Point(request.Params))
	return apigen.GetTripRoute200JSONResponse(route), err
}

func (h *Handlers) AdvanceTrip(ctx context.Context, request apigen.AdvanceTripRequestObject) (apigen.AdvanceTripResponseObject, error) {
	trip, err := h.Trips.Advance(ctx, getUser(ctx).ID, request.ID, *request.Body)
	return apigen.AdvanceTrip200JSONResponse(trip), err
}

func (h *Handlers) CancelTrip(ctx context.Context, request apigen.CancelTripRequestObject) (apigen.CancelTripResponseObject, error) {
	trip, err := h.Trips.Cancel(ctx, getUser(ctx).ID, request.ID, request.Body.Reason)
	return apigen.CancelTrip200JSONResponse(trip), err
}

func (h *Handlers) RateTrip(ctx context.Context, request apigen.RateTripRequestObject) (apigen.RateTripResponseObject, error) {
	trip, err := h.Trips.Rate(ctx, getUser(ctx).ID, request.ID, *request.Body)
	return apigen.RateTrip200JSONResponse(trip), err
}

func (h *Handlers) SkipRating(ctx context.Context, request apigen.SkipRatingRequestObject) (apigen.SkipRatingResponseObject, error) {
	trip, err := h.Trips.SkipRating(ctx, getUser(ctx).ID, request.ID)
	return apigen.SkipRating200JSONResponse(trip), err
}
