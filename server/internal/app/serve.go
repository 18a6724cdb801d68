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

// RunWorkers runs the continuous background work until ctx ends. It closes the
// sockets before it stops the workers, so that the last pings are stored.
func (a *App) RunWorkers(ctx context.Context) {
	workerContext, stopWorkers := context.WithCancel(context.WithoutCancel(ctx))
	var workers sync.WaitGroup
	workers.Go(func() { a.Services.Wallet.RunCharges(workerContext) })
	workers.Go(func() { a.bus.RunPublisher(workerContext) })
	workers.Go(func() { a.bus.RunListener(workerContext, a.Services.Config.Database.URL) })
	workers.Go(func() { a.Services.Tracking.RunFlusher(workerContext) })

	<-ctx.Done()
	a.hub.CloseAll()
	stopWorkers()
	workers.Wait()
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
	shutdownContext, cancel := context.WithTimeout(backgroundContext, shutdownTimeout)
	defer cancel()
	return server.Shutdown(shutdownContext)
}
