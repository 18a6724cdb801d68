package httpapi

import (
	"context"

	"saheli/server/internal/apigen"
	"saheli/server/internal/pagination"
)

func (h *Handlers) CreateReport(ctx context.Context, request apigen.CreateReportRequestObject) (apigen.CreateReportResponseObject, error) {
	report, err := h.Support.CreateReport(ctx, getUser(ctx).ID, *request.Body)
	return apigen.CreateReport201JSONResponse(report), err
}

func (h *Handlers) ListReports(ctx context.Context, request apigen.ListReportsRequestObject) (apigen.ListReportsResponseObject, error) {
	page, err := h.Support.ListReports(ctx, getUser(ctx).ID, pagination.Params(request.Params))
	return apigen.ListReports200JSONResponse(page), err
}

func (h *Handlers) GetReport(ctx context.Context, request apigen.GetReportRequestObject) (apigen.GetReportResponseObject, error) {
	thread, err := h.Support.GetThread(ctx, getUser(ctx).ID, request.ID)
	return apigen.GetReport200JSONResponse(thread), err
}

func (h *Handlers) ReplyToReport(ctx context.Context, request apigen.ReplyToReportRequestObject) (apigen.ReplyToReportResponseObject, error) {
	thread, err := h.Support.Reply(ctx, getUser(ctx).ID, request.ID, *request.Body)
	return apigen.ReplyToReport201JSONResponse(thread), err
}

func (h *Handlers) MarkReportRead(ctx context.Context, request apigen.MarkReportReadRequestObject) (apigen.MarkReportReadResponseObject, error) {
	return apigen.MarkReportRead204Response{}, h.Support.MarkReportRead(ctx, getUser(ctx).ID, request.ID)
}

func (h *Handlers) RaiseSos(ctx context.Context, request apigen.RaiseSosRequestObject) (apigen.RaiseSosResponseObject, error) {
	report, err := h.Support.RaiseSOS(ctx, getUser(ctx).ID, request.ID, *request.Body)
	return apigen.RaiseSos200JSONResponse(report), err
}
