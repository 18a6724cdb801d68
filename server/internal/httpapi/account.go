package httpapi

import (
	"context"

	"saheli/server/internal/account"
	"saheli/server/internal/apigen"
)

func (h *Handlers) GetMe(ctx context.Context, _ apigen.GetMeRequestObject) (apigen.GetMeResponseObject, error) {
	return apigen.GetMe200JSONResponse(account.NewUserView(getUser(ctx))), nil
}

func (h *Handlers) UpdateMe(ctx context.Context, request apigen.UpdateMeRequestObject) (apigen.UpdateMeResponseObject, error) {
	user, err := h.Membership.UpdateUser(ctx, getUser(ctx).ID, *request.Body)
	return apigen.UpdateMe200JSONResponse(user), err
}

func (h *Handlers) DeleteMe(ctx context.Context, _ apigen.DeleteMeRequestObject) (apigen.DeleteMeResponseObject, error) {
	return apigen.DeleteMe204Response{}, h.Membership.DeleteAccount(ctx, getUser(ctx).ID)
}
