package httpapi

import (
	"context"

	"saheli/server/internal/apigen"
)

func (h *Handlers) GetState(ctx context.Context, _ apigen.GetStateRequestObject) (apigen.GetStateResponseObject, error) {
	state, err := h.Rides.GetState(ctx, getUser(ctx))
	return apigen.GetState200JSONResponse(state), err
}
