package httpapi

import (
	"context"

	"saheli/server/internal/apigen"
	"saheli/server/internal/pagination"
)

func (h *Handlers) ListBonuses(ctx context.Context, request apigen.ListBonusesRequestObject) (apigen.ListBonusesResponseObject, error) {
	page, err := h.Wallet.ListBonuses(ctx, pagination.Params(request.Params))
	return apigen.ListBonuses200JSONResponse(page), err
}

func (h *Handlers) CreateBonus(ctx context.Context, request apigen.CreateBonusRequestObject) (apigen.CreateBonusResponseObject, error) {
	bonus, err := h.Wallet.CreateBonus(ctx, getUser(ctx).ID, *request.Body)
	return apigen.CreateBonus201JSONResponse(bonus), err
}

func (h *Handlers) UpdateBonus(ctx context.Context, request apigen.UpdateBonusRequestObject) (apigen.UpdateBonusResponseObject, error) {
	bonus, err := h.Wallet.UpdateBonus(ctx, getUser(ctx).ID, request.ID, *request.Body)
	return apigen.UpdateBonus200JSONResponse(bonus), err
}
