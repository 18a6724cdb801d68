// Package jobs runs periodic work with robfig/cron.
package jobs

import (
	"context"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"
)

// Job is periodic work. Every instance runs every job, so Run must be safe
// alongside another instance's run.
type Job struct {
	Name     string
	Interval time.Duration
	Run      func(ctx context.Context) error
}

// Run schedules jobs until ctx ends, then waits for the runs in progress.
func Run(ctx context.Context, log *slog.Logger, jobs []Job) {
	cronLog := cron.PrintfLogger(slog.NewLogLogger(log.Handler(), slog.LevelError))
	scheduler := cron.New(cron.WithChain(cron.SkipIfStillRunning(cronLog), cron.Recover(cronLog)))
	for _, job := range jobs {
		scheduler.Schedule(cron.Every(job.Interval), cron.FuncJob(func() {
			if err := job.Run(ctx); err != nil && ctx.Err() == nil {
				log.Error("job failed", "job", job.Name, "error", err)
			}
		}))
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
}
