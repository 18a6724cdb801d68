package httpapi

import (
	"context"

	"saheli/server/internal/apigen"
	"saheli/server/internal/apperror"
)

func (h *Handlers) GetHealth(context.Context, apigen.GetHealthRequestObject) (apigen.GetHealthResponseObject, error) {
	return apigen.GetHealth200Response{}, nil
}

func (h *Handlers) GetReadiness(ctx context.Context, _ apigen.GetReadinessRequestObject) (apigen.GetReadinessResponseObject, error) {
	if h.DB.WithContext(ctx).Exec("SELECT 1").Error != nil {
		return nil, apperror.ErrUnavailable.WithMessage("database is unreachable")
	}
	return apigen.GetReadiness200Response{}, nil
}
