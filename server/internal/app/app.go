// Package app wires the services together for the entry points and the tests.
package app

import (
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"saheli/server/internal/account"
	"saheli/server/internal/auth"
	"saheli/server/internal/captain"
	"saheli/server/internal/config"
	"saheli/server/internal/httpapi"
	"saheli/server/internal/membership"
	"saheli/server/internal/payment"
	"saheli/server/internal/placeimport"
	"saheli/server/internal/places"
	"saheli/server/internal/realtime"
	"saheli/server/internal/review"
	"saheli/server/internal/ride"
	"saheli/server/internal/sharepage"
	"saheli/server/internal/sms"
	"saheli/server/internal/support"
	"saheli/server/internal/tracking"
	"saheli/server/internal/trip"
	"saheli/server/internal/upload"
	"saheli/server/internal/wallet"
)

// Dependencies holds what differs between production, development and tests.
type Dependencies struct {
	DB          *gorm.DB
	Clock       clockwork.Clock
	Log         *slog.Logger
	SMS         sms.Sender
	NewNotifier func(bus *realtime.Bus) realtime.Notifier

	WalletProviders payment.Providers

	// ExtendRouter and AllowSocketOrigin are nil unless a browser calls the API.
	ExtendRouter      func(engine *gin.Engine)
	AllowSocketOrigin func(origin string) bool
}

// App is one server instance.
type App struct {
	Handler  http.Handler
	Services *httpapi.Handlers

	hub         *realtime.Hub
	bus         *realtime.Bus
	placeLoader *placeimport.Loader
}

// New wires an instance. Nothing runs until Serve or RunWorkers.
func New(settings config.Config, dependencies Dependencies) (*App, error) {
	db, clock, log := dependencies.DB, dependencies.Clock, dependencies.Log
	hub := realtime.NewHub()
	assignments := tracking.NewAssignmentCache()
	bus := realtime.NewBus(db, hub, assignments, log)
	placeIndex := places.NewIndex()
	transactor := realtime.Transactor{DB: db, Bus: bus, Notifier: dependencies.NewNotifier(bus)}

	trackingService := &tracking.Service{DB: db, Clock: clock, Log: log, Events: bus, Assignments: assignments}
	trips := &trip.Service{
		DB: db, Clock: clock, Transactor: transactor, Places: placeIndex,
		RouteModel: settings.RouteModel, MinimumBalance: settings.MinimumBalance, PublicURL: settings.PublicURL,
	}
	rides := &ride.Service{
		DB: db, Clock: clock, Transactor: transactor, Places: placeIndex, Trips: trips,
		RouteModel: settings.RouteModel, Rates: settings.Rates, MinimumBalance: settings.MinimumBalance,
	}

	supportService := &support.Service{
		DB: db, Clock: clock, Transactor: transactor, SMS: dependencies.SMS, OnCallPhone: settings.OnCallPhone,
	}

	accounts := &account.Service{DB: db, Clock: clock, IdentifierKey: []byte(settings.IdentifierKey)}

	uploads := &upload.Service{DB: db, Clock: clock, Directory: settings.UploadDir, Converter: upload.NewConverter()}
	captains := &captain.Service{DB: db, Clock: clock, Transactor: transactor, MinimumAge: settings.MinimumCaptainAge}

	authService := &auth.Service{
		DB: db, Clock: clock, Log: log, Events: bus, Hub: hub, Accounts: accounts,
		SMS: dependencies.SMS, HashLimiter: auth.NewHashLimiter(), TokenSecret: []byte(settings.TokenSecret),
	}

	handlers := &httpapi.Handlers{
		Config: settings, DB: db, Log: log,
		Socket: &realtime.Endpoint{
			Hub: hub, Clock: clock, Log: log,
			PublicHost:  settings.PublicURL.Host,
			AllowOrigin: dependencies.AllowSocketOrigin,
			Identify:    authService.IdentifySocket,
			RecordPing:  trackingService.RecordPing,
		},

		Accounts: accounts,
		Membership: &membership.Service{
			DB: db, Clock: clock, Log: log, Transactor: transactor,
			Accounts: accounts, Captains: captains, Uploads: uploads,
		},
		Captains: captains,
		Uploads:  uploads,

		Auth: authService,

		Rides: rides, Trips: trips, Tracking: trackingService,
		SharePage: &sharepage.Renderer{Clock: clock, Places: placeIndex, HelplinePhone: settings.HelplinePhone},

		Wallet: &wallet.Service{
			DB: db, Clock: clock, Log: log, Transactor: transactor,
			Providers: dependencies.WalletProviders, Charges: wallet.NewChargeQueue(),
		},

		Support: supportService,
		Review: &review.Service{
			DB: db, Clock: clock, Transactor: transactor, Accounts: accounts, Trips: trips, Places: placeIndex,
		},

		Places: placeIndex,
	}
	router, err := httpapi.NewRouter(handlers, dependencies.ExtendRouter)
	if err != nil {
		return nil, fmt.Errorf("create router: %w", err)
	}
	placeLoader := &placeimport.Loader{DB: db, Index: placeIndex}
	return &App{Handler: router, Services: handlers, hub: hub, bus: bus, placeLoader: placeLoader}, nil
}
