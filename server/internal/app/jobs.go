package app

import (
	"time"

	"saheli/server/internal/jobs"
)

// ListJobs returns the periodic work of an instance.
func (a *App) ListJobs() []jobs.Job {
	services := a.Services
	return []jobs.Job{
		{Name: "reconcile top-ups", Interval: time.Second, Run: services.Wallet.ReconcileTopups},
		{Name: "close revoked sockets", Interval: time.Minute, Run: services.Auth.CloseRevokedSockets},
		{Name: "delete expired sessions", Interval: time.Hour, Run: services.Auth.DeleteExpired},
		{Name: "load imported places", Interval: 10 * time.Second, Run: a.placeLoader.Refresh},
	}
}
