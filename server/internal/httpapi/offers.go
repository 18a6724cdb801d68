package httpapi

import (
	"context"

	"saheli/server/internal/apigen"
)

func (h *Handlers) SendOffer(ctx context.Context, request apigen.SendOfferRequestObject) (apigen.SendOfferResponseObject, error) {
	offer, err := h.Rides.SendOffer(ctx, getUser(ctx).ID, request.ID, request.Body.Price)
	return apigen.SendOffer201JSONResponse(offer), err
}

func (h *Handlers) AcceptOffer(ctx context.Context, request apigen.AcceptOfferRequestObject) (apigen.AcceptOfferResponseObject, error) {
	trip, err := h.Rides.AcceptOffer(ctx, getUser(ctx).ID, request.ID)
	return apigen.AcceptOffer200JSONResponse(trip), err
}

func (h *Handlers) DeclineOffer(ctx context.Context, request apigen.DeclineOfferRequestObject) (apigen.DeclineOfferResponseObject, error) {
	return apigen.DeclineOffer204Response{}, h.Rides.DeclineOffer(ctx, getUser(ctx).ID, request.ID)
}
