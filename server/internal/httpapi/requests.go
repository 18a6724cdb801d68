package httpapi

import (
	"context"

	"saheli/server/internal/apigen"
)

func (h *Handlers) CreateRequest(ctx context.Context, request apigen.CreateRequestRequestObject) (apigen.CreateRequestResponseObject, error) {
	created, err := h.Rides.CreateRequest(ctx, getUser(ctx).ID, *request.Body)
	return apigen.CreateRequest201JSONResponse(created), err
}

func (h *Handlers) GetRequest(ctx context.Context, request apigen.GetRequestRequestObject) (apigen.GetRequestResponseObject, error) {
	found, err := h.Rides.GetRequest(ctx, getUser(ctx).ID, request.ID)
	return apigen.GetRequest200JSONResponse(found), err
}

func (h *Handlers) RaiseFare(ctx context.Context, request apigen.RaiseFareRequestObject) (apigen.RaiseFareResponseObject, error) {
	updated, err := h.Rides.RaiseFare(ctx, getUser(ctx).ID, request.ID, request.Body.OfferedFare)
	return apigen.RaiseFare200JSONResponse(updated), err
}

func (h *Handlers) CancelRequest(ctx context.Context, request apigen.CancelRequestRequestObject) (apigen.CancelRequestResponseObject, error) {
	cancelled, err := h.Rides.CancelRequest(ctx, getUser(ctx).ID, request.ID)
	return apigen.CancelRequest200JSONResponse(cancelled), err
}

func (h *Handlers) ListRequestCards(ctx context.Context, _ apigen.ListRequestCardsRequestObject) (apigen.ListRequestCardsResponseObject, error) {
	cards, err := h.Rides.ListCards(ctx, getUser(ctx).ID)
	return apigen.ListRequestCards200JSONResponse{Items: cards}, err
}
