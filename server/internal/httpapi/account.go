package httpapi

import (
	"context"

	"saheli/server/internal/account"
	"saheli/server/internal/apigen"
)

func (h *Handlers) GetMe(ctx context.Context, _ apigen.GetMeRequestObject) (apigen.GetMeResponseObject, error) {
	return apigen.GetMe200JSONResponse(account.NewUserView(getUser(ctx))), nil
}
