package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"

	"saheli/server/internal/apigen"
	"saheli/server/internal/pagination"
	"saheli/server/internal/wallet"
)

func (h *Handlers) GetWallet(ctx context.Context, _ apigen.GetWalletRequestObject) (apigen.GetWalletResponseObject, error) {
	balance, err := wallet.GetBalance(h.DB.WithContext(ctx), getUser(ctx).ID)
	return apigen.GetWallet200JSONResponse{Balance: balance}, err
}

func (h *Handlers) ListWalletTransactions(ctx context.Context, request apigen.ListWalletTransactionsRequestObject) (apigen.ListWalletTransactionsResponseObject, error) {
	page, err := h.Wallet.ListTransactions(ctx, getUser(ctx).ID, pagination.Params(request.Params))
	return apigen.ListWalletTransactions200JSONResponse(page), err
}

func (h *Handlers) GetWalletTransaction(ctx context.Context, request apigen.GetWalletTransactionRequestObject) (apigen.GetWalletTransactionResponseObject, error) {
	transaction, err := h.Wallet.GetTransaction(ctx, getUser(ctx).ID, request.ID)
	return apigen.GetWalletTransaction200JSONResponse(transaction), err
}

func (h *Handlers) CreateTopup(ctx context.Context, request apigen.CreateTopupRequestObject) (apigen.CreateTopupResponseObject, error) {
	topup, err := h.Wallet.CreateTopup(ctx, getUser(ctx).ID, *request.Body)
	return apigen.CreateTopup201JSONResponse(topup), err
}

func (h *Handlers) GetPerformance(ctx context.Context, request apigen.GetPerformanceRequestObject) (apigen.GetPerformanceResponseObject, error) {
	weeksAgo := 0
	if request.Params.WeeksAgo != nil {
		weeksAgo = *request.Params.WeeksAgo
	}
	performance, err := h.Wallet.GetPerformance(ctx, getUser(ctx).ID, weeksAgo)
	return apigen.GetPerformance200JSONResponse(performance), err
}

// receiveWalletCallback answers in the form that JazzCash requires. Easypaisa specifies none.
func (h *Handlers) receiveWalletCallback(c *gin.Context) {
	if err := h.Wallet.ReceiveCallback(apigen.WalletProvider(c.Param("provider")), c.Request); err != nil {
		WriteError(c, err)
		return
	}
	c.JSON(http.StatusOK, gin.H{"pp_ResponseCode": "000", "pp_ResponseMessage": "Received"})
}
