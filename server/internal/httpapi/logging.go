package httpapi

import (
	"log/slog"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
)

// logRequests logs the route pattern instead of the URL, which can hold a share
// token, a position or a search text.
func logRequests(log *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt := time.Now()
		requestID := uuid.NewString()
		c.Header("X-Request-Id", requestID)
		c.Header("X-Content-Type-Options", "nosniff")
		c.Header("Cache-Control", "no-store")

		c.Next()

		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("requestId", requestID),
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Int64("durationUs", time.Since(startedAt).Microseconds()),
		}
		if failure := c.Errors.Last(); failure != nil {
			attributes = append(attributes, slog.Any("error", failure.Err))
			// A client that disconnects cancels the request, which is not a server fault.
			if c.Request.Context().Err() == nil {
				level = slog.LevelError
			}
		}
		log.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}
