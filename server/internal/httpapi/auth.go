package httpapi

import (
	"context"

	"saheli/server/internal/apigen"
)

func (h *Handlers) SendCode(ctx context.Context, request apigen.SendCodeRequestObject) (apigen.SendCodeResponseObject, error) {
	receipt, err := h.Auth.SendCode(ctx, *request.Body)
	return apigen.SendCode200JSONResponse(receipt), err
}

func (h *Handlers) CreateSession(ctx context.Context, request apigen.CreateSessionRequestObject) (apigen.CreateSessionResponseObject, error) {
	session, err := h.Auth.VerifyCode(ctx, *request.Body)
	return apigen.CreateSession201JSONResponse(session), err
}

func (h *Handlers) DeleteSession(ctx context.Context, _ apigen.DeleteSessionRequestObject) (apigen.DeleteSessionResponseObject, error) {
	return apigen.DeleteSession204Response{}, h.Auth.RevokeSession(ctx, getPrincipal(ctx))
}
