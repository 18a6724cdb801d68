package httpapi

import (
	"context"

	"saheli/server/internal/apigen"
)

func (h *Handlers) ShareTrip(ctx context.Context, request apigen.ShareTripRequestObject) (apigen.ShareTripResponseObject, error) {
	link, err := h.Trips.CreateShare(ctx, getUser(ctx).ID, request.ID)
	return apigen.ShareTrip201JSONResponse(link), err
}

func (h *Handlers) RevokeTripShares(ctx context.Context, request apigen.RevokeTripSharesRequestObject) (apigen.RevokeTripSharesResponseObject, error) {
	return apigen.RevokeTripShares204Response{}, h.Trips.RevokeShares(ctx, getUser(ctx).ID, request.ID)
}
