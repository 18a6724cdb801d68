package httpapi

import (
	"context"

	"saheli/server/internal/apigen"
	"saheli/server/internal/pagination"
)

func (h *Handlers) GetApplication(ctx context.Context, _ apigen.GetApplicationRequestObject) (apigen.GetApplicationResponseObject, error) {
	application, err := h.Captains.GetApplication(ctx, getUser(ctx))
	return apigen.GetApplication200JSONResponse(application), err
}

func (h *Handlers) SubmitApplication(ctx context.Context, request apigen.SubmitApplicationRequestObject) (apigen.SubmitApplicationResponseObject, error) {
	application, err := h.Membership.SubmitApplication(ctx, getUser(ctx).ID, *request.Body)
	return apigen.SubmitApplication200JSONResponse(application), err
}

func (h *Handlers) ListReviewCaptains(ctx context.Context, request apigen.ListReviewCaptainsRequestObject) (apigen.ListReviewCaptainsResponseObject, error) {
	queue := apigen.CaptainQueuePending
	if request.Params.Queue != nil {
		queue = *request.Params.Queue
	}
	params := pagination.Params{Cursor: request.Params.Cursor, Limit: request.Params.Limit}
	page, err := h.Captains.ListQueue(ctx, getUser(ctx).ID, queue, params)
	return apigen.ListReviewCaptains200JSONResponse(page), err
}

func (h *Handlers) GetReviewCaptain(ctx context.Context, request apigen.GetReviewCaptainRequestObject) (apigen.GetReviewCaptainResponseObject, error) {
	application, err := h.Captains.ViewApplication(ctx, getUser(ctx).ID, request.ID)
	return apigen.GetReviewCaptain200JSONResponse(application), err
}

func (h *Handlers) ApproveCaptain(ctx context.Context, request apigen.ApproveCaptainRequestObject) (apigen.ApproveCaptainResponseObject, error) {
	return apigen.ApproveCaptain204Response{}, h.Captains.ApproveApplication(ctx, getUser(ctx).ID, request.ID, *request.Body)
}

func (h *Handlers) RejectCaptain(ctx context.Context, request apigen.RejectCaptainRequestObject) (apigen.RejectCaptainResponseObject, error) {
	return apigen.RejectCaptain204Response{}, h.Captains.RejectApplication(ctx, getUser(ctx).ID, request.ID, *request.Body)
}
