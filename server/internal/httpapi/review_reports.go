package httpapi

import (
	"context"

	"saheli/server/internal/apigen"
	"saheli/server/internal/pagination"
)

func (h *Handlers) ListReviewReports(ctx context.Context, request apigen.ListReviewReportsRequestObject) (apigen.ListReviewReportsResponseObject, error) {
	page, err := h.Review.ListQueue(ctx, getUser(ctx).ID, request.Params)
	return apigen.ListReviewReports200JSONResponse(page), err
}

func (h *Handlers) GetReviewCase(ctx context.Context, request apigen.GetReviewCaseRequestObject) (apigen.GetReviewCaseResponseObject, error) {
	reviewCase, err := h.Review.GetCase(ctx, getUser(ctx).ID, request.ID)
	return apigen.GetReviewCase200JSONResponse(reviewCase), err
}

func (h *Handlers) ListReviewMessages(ctx context.Context, request apigen.ListReviewMessagesRequestObject) (apigen.ListReviewMessagesResponseObject, error) {
	page, err := h.Review.ListMessages(ctx, getUser(ctx).ID, request.ID, pagination.Params(request.Params))
	return apigen.ListReviewMessages200JSONResponse(page), err
}

func (h *Handlers) TakeReport(ctx context.Context, request apigen.TakeReportRequestObject) (apigen.TakeReportResponseObject, error) {
	return apigen.TakeReport204Response{}, h.Review.TakeReport(ctx, getUser(ctx).ID, request.ID, *request.Body)
}

func (h *Handlers) AnswerReport(ctx context.Context, request apigen.AnswerReportRequestObject) (apigen.AnswerReportResponseObject, error) {
	return apigen.AnswerReport204Response{}, h.Review.AnswerReport(ctx, getUser(ctx).ID, request.ID, *request.Body)
}

func (h *Handlers) StartCall(ctx context.Context, request apigen.StartCallRequestObject) (apigen.StartCallResponseObject, error) {
	target, err := h.Review.StartCall(ctx, getUser(ctx).ID, request.ID, request.Body.UserID)
	return apigen.StartCall200JSONResponse(target), err
}

func (h *Handlers) EndReportedTrip(ctx context.Context, request apigen.EndReportedTripRequestObject) (apigen.EndReportedTripResponseObject, error) {
	return apigen.EndReportedTrip204Response{}, h.Review.EndTrip(ctx, getUser(ctx).ID, request.ID, request.Body.Reason)
}
