package main

import (
	"net/http"
	"net/url"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"saheli/server/internal/app"
	"saheli/server/internal/apperror"
	"saheli/server/internal/httpapi"
	"saheli/server/internal/textinput"
	"saheli/server/test/fixture"
)

// devRoutes serves /dev, which exists only on the development server.
type devRoutes struct {
	app      *app.App
	clock    *adjustableClock
	sms      *fixture.SMSSender
	notifier *recordingNotifier
}

func (r *devRoutes) register(engine *gin.Engine) {
	engine.Use(cors.New(cors.Config{
		AllowOriginFunc: isLoopbackOrigin,
		AllowMethods:    []string{"GET", "POST", "PUT", "PATCH", "DELETE"},
		AllowHeaders:    []string{"Authorization", "Content-Type"},
		MaxAge:          time.Hour,
	}))
	engine.GET("/dev/sms", serveJSON(r.getLatestCode))
	engine.POST("/dev/sessions", serveJSON(r.createSession))
	engine.POST("/dev/clock", serveJSON(r.advanceClock))
	engine.GET("/dev/notifications", serveJSON(r.listNotifications))
}

func (r *devRoutes) getLatestCode(c *gin.Context) (any, error) {
	phone, err := textinput.ParsePhone(c.Query("phone"))
	if err != nil {
		return nil, err
	}
	code := r.sms.GetLatestCode(phone)
	if code == "" {
		return nil, apperror.ErrNotFound.WithMessage("no code was sent to phone")
	}
	return gin.H{"code": code}, nil
}

func (r *devRoutes) createSession(c *gin.Context) (any, error) {
	var input struct {
		Phone string `json:"phone"`
	}
	if c.ShouldBindJSON(&input) != nil {
		return nil, apperror.ErrInvalidInput
	}
	phone, err := textinput.ParsePhone(input.Phone)
	if err != nil {
		return nil, err
	}
	return r.app.Services.Auth.StartSession(c.Request.Context(), phone)
}

func (r *devRoutes) advanceClock(c *gin.Context) (any, error) {
	var input struct {
		AdvanceS int `json:"advanceS" binding:"min=1"`
	}
	if c.ShouldBindJSON(&input) != nil {
		return nil, apperror.ErrInvalidInput
	}
	r.clock.advance(time.Duration(input.AdvanceS) * time.Second)
	return gin.H{"serverTime": r.clock.Now()}, nil
}

func (r *devRoutes) listNotifications(*gin.Context) (any, error) {
	return gin.H{"items": r.notifier.listRecorded()}, nil
}

func serveJSON(handle func(*gin.Context) (any, error)) gin.HandlerFunc {
	return func(c *gin.Context) {
		response, err := handle(c)
		if err != nil {
			httpapi.WriteError(c, err)
			return
		}
		c.JSON(http.StatusOK, response)
	}
}

func isLoopbackOrigin(origin string) bool {
	address, err := url.Parse(origin)
	return err == nil && (address.Hostname() == "localhost" || address.Hostname() == "127.0.0.1")
}
