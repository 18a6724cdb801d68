package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"

	"saheli/server/internal/app"
	"saheli/server/internal/config"
	"saheli/server/internal/database"
	"saheli/server/internal/payment"
	"saheli/server/internal/realtime"
	"saheli/server/internal/sms"
)

func runServer(ctx context.Context) error {
	settings, settingsError := config.Load(env.ToMap(os.Environ()))
	sender, senderError := loadSMTPSender()
	providers, providersError := payment.LoadProviders(env.ToMap(os.Environ()))
	if err := errors.Join(settingsError, senderError, providersError); err != nil {
		return fmt.Errorf("invalid configuration:\n%w", err)
	}

	if err := os.MkdirAll(settings.UploadDir, 0o700); err != nil {
		return fmt.Errorf("create UPLOAD_DIR: %w", err)
	}
	if err := database.Migrate(ctx, settings.Database.URL); err != nil {
		return err
	}
	clock := clockwork.NewRealClock()
	log := slog.New(slog.NewJSONHandler(os.Stdout, nil))
	db, err := database.Open(settings.Database, clock, log)
	if err != nil {
		return fmt.Errorf("open database: %w", err)
	}
	defer database.Close(db)

	instance, err := app.New(settings, app.Dependencies{
		DB:          db,
		Clock:       clock,
		Log:         log,
		SMS:         sender,
		NewNotifier: realtime.NewSocketNotifier,

		WalletProviders: providers,
	})
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", settings.HTTPAddr)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDR: %w", err)
	}
	return instance.Serve(ctx, listener)
}

func loadSMTPSender() (*sms.SMTPSender, error) {
	settings, err := env.ParseAs[sms.SMTPConfig]()
	if err != nil {
		return nil, err
	}
	return sms.NewSMTPSender(settings)
}
