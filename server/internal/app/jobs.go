package app

import (
	"context"
	"time"

	"saheli/server/internal/jobs"
)

// ListJobs returns the periodic work of an instance.
func (a *App) ListJobs() []jobs.Job {
	services := a.Services
	return []jobs.Job{
		{Name: "reconcile top-ups", Interval: time.Second, Run: services.Wallet.ReconcileTopups},
		{Name: "expire offers", Interval: time.Second, Run: services.Rides.ExpireOffers},
		{Name: "expire requests", Interval: time.Second, Run: services.Rides.ExpireRequests},
		{Name: "dispatch requests", Interval: 5 * time.Second, Run: services.Rides.DispatchOpenRequests},
		{Name: "evict idle captains", Interval: time.Minute, Run: services.Tracking.EvictIdleCaptains},
		{Name: "delete old pings", Interval: time.Hour, Run: services.Tracking.DeleteOldPings},
		{Name: "escalate SOS alerts", Interval: 2 * time.Second, Run: services.Support.EscalateAlerts},
		{Name: "check socket liveness", Interval: 5 * time.Second, Run: a.checkSocketLiveness},
		{Name: "close revoked sockets", Interval: time.Minute, Run: services.Auth.CloseRevokedSockets},
		{Name: "delete expired sessions", Interval: time.Hour, Run: services.Auth.DeleteExpired},
		{Name: "erase closed accounts", Interval: time.Minute, Run: services.Membership.EraseClosedAccounts},
		{Name: "delete unused uploads", Interval: time.Hour, Run: services.Uploads.DeleteUnusedUploads},
		{Name: "load imported places", Interval: 10 * time.Second, Run: a.placeLoader.Refresh},
	}
}

func (a *App) checkSocketLiveness(context.Context) error {
	a.hub.CheckLiveness(time.Now())
	return nil
}
