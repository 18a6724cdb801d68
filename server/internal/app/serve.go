package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"time"

	"saheli/server/internal/jobs"
)

const (
	readHeaderTimeout = 10 * time.Second
	// transferTimeout allows for a photo on a slow mobile network.
	transferTimeout = 3 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
)

// RunWorkers runs the continuous background work until ctx ends, then closes the sockets.
func (a *App) RunWorkers(ctx context.Context) {
	var workers sync.WaitGroup
	workers.Go(func() { a.Services.Wallet.RunCharges(ctx) })
	workers.Go(func() { a.bus.RunPublisher(ctx) })
	workers.Go(func() { a.bus.RunListener(ctx, a.Services.Config.Database.URL) })
	workers.Go(func() { a.Services.Tracking.RunFlusher(ctx) })
	workers.Wait()
	a.hub.CloseAll()
}

// Serve answers on listener and runs the workers and jobs. When ctx ends, it
// finishes the requests in progress before it stops the rest.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	if err := a.placeLoader.Refresh(ctx); err != nil {
		return errors.Join(err, listener.Close())
	}
	log := a.Services.Log
	backgroundContext, stopBackground := context.WithCancel(context.WithoutCancel(ctx))
	var background sync.WaitGroup
	background.Go(func() { a.RunWorkers(backgroundContext) })
	background.Go(func() { jobs.Run(backgroundContext, log, a.ListJobs()) })
	defer background.Wait()
	defer stopBackground()

	server := &http.Server{
		Handler:           a.Handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       transferTimeout,
		WriteTimeout:      transferTimeout,
		IdleTimeout:       idleTimeout,
		ErrorLog:          slog.NewLogLogger(log.Handler(), slog.LevelWarn),
	}
	serveError := make(chan error, 1)
	go func() { serveError <- server.Serve(listener) }()
	log.Info("listening", "address", listener.Addr().String())

	select {
	case err := <-serveError:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}
	log.Info("draining")
	a.Services.IsDraining.Store(true)
	shutdownContext, cancel := context.WithTimeout(backgroundContext, shutdownTimeout)
	defer cancel()
	return server.Shutdown(shutdownContext)
}
