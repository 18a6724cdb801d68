package httpapi

import (
	"context"

	"saheli/server/internal/apigen"
)

func (h *Handlers) ListSavedPlaces(ctx context.Context, _ apigen.ListSavedPlacesRequestObject) (apigen.ListSavedPlacesResponseObject, error) {
	page, err := h.Accounts.ListSavedPlaces(ctx, getUser(ctx).ID)
	return apigen.ListSavedPlaces200JSONResponse(page), err
}

func (h *Handlers) SavePlace(ctx context.Context, request apigen.SavePlaceRequestObject) (apigen.SavePlaceResponseObject, error) {
	place, err := h.Accounts.SavePlace(ctx, getUser(ctx).ID, *request.Body)
	return apigen.SavePlace200JSONResponse(place), err
}

func (h *Handlers) DeleteSavedPlace(ctx context.Context, request apigen.DeleteSavedPlaceRequestObject) (apigen.DeleteSavedPlaceResponseObject, error) {
	return apigen.DeleteSavedPlace204Response{}, h.Accounts.DeleteSavedPlace(ctx, getUser(ctx).ID, request.ID)
}
