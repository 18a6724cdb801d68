package httpapi

import (
	"context"

	"saheli/server/internal/apigen"
	"saheli/server/internal/pagination"
)

func (h *Handlers) ListMessages(ctx context.Context, request apigen.ListMessagesRequestObject) (apigen.ListMessagesResponseObject, error) {
	page, err := h.Trips.ListMessages(ctx, getUser(ctx).ID, request.ID, pagination.Params(request.Params))
	return apigen.ListMessages200JSONResponse(page), err
}

func (h *Handlers) SendMessage(ctx context.Context, request apigen.SendMessageRequestObject) (apigen.SendMessageResponseObject, error) {
	message, err := h.Trips.SendMessage(ctx, getUser(ctx).ID, request.ID, *request.Body)
	return apigen.SendMessage201JSONResponse(message), err
}

func (h *Handlers) MarkMessagesRead(ctx context.Context, request apigen.MarkMessagesReadRequestObject) (apigen.MarkMessagesReadResponseObject, error) {
	return apigen.MarkMessagesRead204Response{}, h.Trips.MarkMessagesRead(ctx, getUser(ctx).ID, request.ID)
}
