package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"

	"saheli/server/internal/apigen"
	"saheli/server/internal/apperror"
	"saheli/server/internal/sharepage"
)

const sharePagePolicy = "default-src 'none'; style-src 'self'; script-src 'self'; img-src 'self'; font-src 'self'; " +
	"connect-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'"

func (h *Handlers) ShareTrip(ctx context.Context, request apigen.ShareTripRequestObject) (apigen.ShareTripResponseObject, error) {
	link, err := h.Trips.CreateShare(ctx, getUser(ctx).ID, request.ID)
	return apigen.ShareTrip201JSONResponse(link), err
}

func (h *Handlers) RevokeTripShares(ctx context.Context, request apigen.RevokeTripSharesRequestObject) (apigen.RevokeTripSharesResponseObject, error) {
	return apigen.RevokeTripShares204Response{}, h.Trips.RevokeShares(ctx, getUser(ctx).ID, request.ID)
}

func (h *Handlers) getSharePage(c *gin.Context) {
	shared, err := h.Trips.FindShared(c.Request.Context(), c.Param("token"))
	if err != nil {
		WriteError(c, err)
		return
	}
	page, err := h.SharePage.Render(shared, c.Query("lang"), c.GetHeader("Accept-Language"))
	if err != nil {
		WriteError(c, err)
		return
	}
	status := http.StatusOK
	if shared == nil {
		status = http.StatusNotFound
	}
	c.Header("Content-Security-Policy", sharePagePolicy)
	c.Header("Referrer-Policy", "no-referrer")
	c.Header("X-Robots-Tag", "noindex, nofollow")
	c.Data(status, "text/html; charset=utf-8", page)
}

func getShareAsset(c *gin.Context) {
	content, contentType, found := sharepage.FindAsset(c.Param("name"))
	if !found {
		WriteError(c, apperror.ErrNotFound)
		return
	}
	c.Header("Cache-Control", "public, max-age=3600")
	c.Data(http.StatusOK, contentType, content)
}
