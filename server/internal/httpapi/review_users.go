package httpapi

import (
	"context"

	"saheli/server/internal/apigen"
)

func (h *Handlers) SuspendUser(ctx context.Context, request apigen.SuspendUserRequestObject) (apigen.SuspendUserResponseObject, error) {
	return apigen.SuspendUser204Response{}, h.Review.SuspendUser(ctx, getUser(ctx).ID, request.ID, *request.Body)
}

func (h *Handlers) ReinstateUser(ctx context.Context, request apigen.ReinstateUserRequestObject) (apigen.ReinstateUserResponseObject, error) {
	return apigen.ReinstateUser204Response{}, h.Review.ReinstateUser(ctx, getUser(ctx).ID, request.ID, *request.Body)
}

func (h *Handlers) AdjustWallet(ctx context.Context, request apigen.AdjustWalletRequestObject) (apigen.AdjustWalletResponseObject, error) {
	transaction, err := h.Review.AdjustWallet(ctx, getUser(ctx).ID, request.ID, *request.Body)
	return apigen.AdjustWallet201JSONResponse(transaction), err
}
