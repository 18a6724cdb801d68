// Package httpapi serves openapi.yaml with Gin. Handlers only connect a request
// to a domain service; the rules live in the services.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"saheli/server/internal/account"
	"saheli/server/internal/apigen"
	"saheli/server/internal/apperror"
	"saheli/server/internal/auth"
	"saheli/server/internal/captain"
	"saheli/server/internal/config"
	"saheli/server/internal/membership"
	"saheli/server/internal/places"
	"saheli/server/internal/review"
	"saheli/server/internal/ride"
	"saheli/server/internal/sharepage"
	"saheli/server/internal/support"
	"saheli/server/internal/tracking"
	"saheli/server/internal/trip"
	"saheli/server/internal/upload"
	"saheli/server/internal/wallet"
)

func init() {
	gin.SetMode(gin.ReleaseMode)
}

var _ apigen.StrictServerInterface = (*Handlers)(nil)

// Handlers implements the operations of openapi.yaml.
type Handlers struct {
	Config config.Config
	DB     *gorm.DB
	Log    *slog.Logger
	Socket http.Handler

	Accounts   *account.Service
	Membership *membership.Service
	Captains   *captain.Service
	Uploads    *upload.Service

	Auth *auth.Service

	Rides     *ride.Service
	Trips     *trip.Service
	SharePage *sharepage.Renderer
	Tracking  *tracking.Service

	Wallet *wallet.Service

	Support *support.Service
	Review  *review.Service
	Places  *places.Index
}

// NewRouter returns the API's routes. extendRouter, if not nil, can add
// middleware that runs before the API's own, and routes outside the contract.
func NewRouter(handlers *Handlers, extendRouter func(*gin.Engine)) (*gin.Engine, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	engine := gin.New()
	engine.ContextWithFallback = true
	engine.RedirectTrailingSlash = false
	engine.MaxMultipartMemory = maxMultipartMemoryBytes
	if err := engine.SetTrustedProxies(handlers.Config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	engine.Use(logRequests(handlers.Log), recoverPanics())
	if extendRouter != nil {
		extendRouter(engine)
	}
	engine.NoRoute(func(c *gin.Context) { WriteError(c, apperror.ErrNotFound) })

	api := engine.Group("", newGuard(handlers.Auth, operations).admitRequest)
	registerGeneratedRoutes(api, handlers)
	registerPlainRoutes(api, handlers)
	return engine, nil
}

func registerGeneratedRoutes(api gin.IRouter, handlers *Handlers) {
	// A binding error can quote the submitted value, so its text is dropped.
	writeBindingError := func(c *gin.Context, _ error) { WriteError(c, apperror.ErrInvalidInput) }
	strictHandler := apigen.NewStrictHandlerWithOptions(handlers, []apigen.StrictMiddlewareFunc{copyContext}, apigen.StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeBindingError,
		HandlerErrorFunc:         WriteError,
		ResponseErrorHandlerFunc: WriteError,
	})
	apigen.RegisterHandlersWithOptions(api, strictHandler, apigen.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeBindingError(c, err) },
	})
}

// copyContext gives a handler a context of its own. Gin reuses the original for
// another request, while database/sql can still read it from a goroutine.
func copyContext(next apigen.StrictHandlerFunc, _ string) apigen.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) { return next(c.Copy(), request) }
}

// registerPlainRoutes registers the operations tagged plain, which validate their own input.
func registerPlainRoutes(api gin.IRouter, handlers *Handlers) {
	api.Match([]string{http.MethodGet, http.MethodPost}, "/wallet/callbacks/:provider", handlers.receiveWalletCallback)
	api.GET("/share/:token", handlers.getSharePage)
	api.GET("/share-assets/:name", getShareAsset)
	api.GET("/ws", gin.WrapH(handlers.Socket))
	api.POST("/uploads", handlers.uploadPhoto)
	api.GET("/uploads/:id", handlers.getPhoto)
}
