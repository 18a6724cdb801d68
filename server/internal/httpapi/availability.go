package httpapi

import (
	"context"

	"saheli/server/internal/apigen"
)

func (h *Handlers) SetAvailability(ctx context.Context, request apigen.SetAvailabilityRequestObject) (apigen.SetAvailabilityResponseObject, error) {
	state, err := h.Rides.SetAvailability(ctx, getUser(ctx).ID, *request.Body)
	return apigen.SetAvailability200JSONResponse(state), err
}

func (h *Handlers) SendPing(ctx context.Context, request apigen.SendPingRequestObject) (apigen.SendPingResponseObject, error) {
	return apigen.SendPing204Response{}, h.Tracking.RecordPing(ctx, getUser(ctx).ID, *request.Body)
}
