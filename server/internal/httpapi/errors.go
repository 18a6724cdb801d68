package httpapi

import (
	"errors"
	"fmt"
	"runtime/debug"
	"strconv"

	"github.com/gin-gonic/gin"

	"saheli/server/internal/apigen"
	"saheli/server/internal/apperror"
)

// WriteError ends the request with err. An error without a code becomes
// INTERNAL, and its text goes only to the request log.
func WriteError(c *gin.Context, err error) {
	refusal, ok := errors.AsType[apperror.Error](err)
	if !ok {
		_ = c.Error(err)
		refusal = apperror.ErrInternal
	}
	if refusal.Detail.RetryAfterS != nil {
		c.Header("Retry-After", strconv.Itoa(*refusal.Detail.RetryAfterS))
	}
	c.AbortWithStatusJSON(refusal.Status, apigen.ErrorResponse{Error: refusal.Detail})
}

// recoverPanics has no writer, because Gin's own report includes the request's path and headers.
func recoverPanics() gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, recovered any) {
		WriteError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
	})
}
