// Command dev is the development server: the real API with fakes, test logins and a simulator.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"maps"
	"net"
	"net/http/httptest"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"golang.org/x/sync/errgroup"

	"saheli/server/dev/simulator"
	"saheli/server/internal/app"
	"saheli/server/internal/config"
	"saheli/server/internal/database"
	"saheli/server/test/apiclient"
	"saheli/server/test/fixture"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context) error {
	settings, err := loadSettings()
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", settings.HTTPAddr)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDR: %w", err)
	}
	if settings.PublicURL.Port() == "0" {
		settings.PublicURL.Host = listener.Addr().String()
	}
	if err := createDatabaseIfMissing(ctx, settings.Database.URL); err != nil {
		return err
	}
	if err := database.Migrate(ctx, settings.Database.URL); err != nil {
		return err
	}
	clock := newAdjustableClock()
	// The server's own log shows only problems, so that sign-in codes stand out.
	log := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn}))
	db, err := database.Open(settings.Database, clock, log)
	if err != nil {
		return fmt.Errorf("open database: %w", err)
	}
	defer database.Close(db)

	routes := &devRoutes{clock: clock, sms: fixture.NewSMSSender(), notifier: &recordingNotifier{}}
	routes.app, err = app.New(settings, app.Dependencies{
		DB:                db,
		Clock:             clock,
		Log:               log,
		SMS:               loggingSender{routes.sms},
		NewNotifier:       routes.notifier.connectBus,
		WalletProviders:   fixture.BuildProviders(approvingProvider{fixture.NewWalletProvider()}),
		ExtendRouter:      routes.register,
		AllowSocketOrigin: isLoopbackOrigin,
	})
	if err != nil {
		return err
	}
	// The seed and the simulator use a private port, so that HTTP_ADDR answers only after seeding.
	internalServer := httptest.NewServer(routes.app.Handler)
	defer internalServer.Close()
	signIn := newSignInFunc(routes.app, internalServer)
	if err := seedOnce(ctx, routes.app, historySeeder{clock: clock, signIn: signIn}); err != nil {
		return fmt.Errorf("seed database: %w", err)
	}
	if err := seedPhotos(ctx, routes.app.Services.Uploads); err != nil {
		return fmt.Errorf("seed photos: %w", err)
	}

	slog.Info("server is ready", "url", "http://"+listener.Addr().String())
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return routes.app.Serve(ctx, listener) })
	if os.Getenv("DEV_SIMULATOR") != "off" {
		group.Go(func() error { return simulator.Run(ctx, db, signIn) })
	}
	return group.Wait()
}

func newSignInFunc(instance *app.App, server *httptest.Server) simulator.SignInFunc {
	return func(ctx context.Context, phone string) (apiclient.Client, error) {
		session, err := instance.Services.Auth.StartSession(ctx, phone)
		return apiclient.Client{HTTP: server.Client(), BaseURL: server.URL, Token: session.Token}, err
	}
}

func loadSettings() (config.Config, error) {
	environment := fixture.BuildEnvironment()
	if address := os.Getenv("HTTP_ADDR"); address != "" {
		environment["PUBLIC_URL"] = "http://" + address
	}
	maps.Copy(environment, env.ToMap(os.Environ()))
	return config.Load(environment)
}
