package auth

import (
	"context"
	"runtime"
	"time"

	"golang.org/x/sync/semaphore"

	"saheli/server/internal/apperror"
)

const (
	maxQueuedHashCount = 128
	hashRetryDelay     = 10 * time.Second

	// While floodQueueLength calls wait, a slot stays idle after each one for floodPauseFactor times its duration.
	floodQueueLength = 112
	floodPauseFactor = 3
)

// HashLimiter bounds concurrent bcrypt work, so that a flood of sign-in attempts
// leaves processor time for rides.
type HashLimiter struct {
	queued  chan struct{}
	running *semaphore.Weighted
}

// NewHashLimiter returns a limiter that allows a quarter of the processors, and at least one.
func NewHashLimiter() *HashLimiter {
	return &HashLimiter{
		queued:  make(chan struct{}, maxQueuedHashCount),
		running: semaphore.NewWeighted(int64(max(1, runtime.GOMAXPROCS(0)/4))),
	}
}

// run calls work when a slot is free. It returns RATE_LIMITED if the queue is full.
func (l *HashLimiter) run(ctx context.Context, work func() error) error {
	select {
	case l.queued <- struct{}{}:
		defer func() { <-l.queued }()
	default:
		return apperror.ErrRateLimited.WithRetryAfter(hashRetryDelay)
	}
	if err := l.running.Acquire(ctx, 1); err != nil {
		return err
	}
	defer l.releaseSlot(time.Now())
	return work()
}

func (l *HashLimiter) releaseSlot(startedAt time.Time) {
	var pause time.Duration
	if len(l.queued) >= floodQueueLength {
		pause = floodPauseFactor * time.Since(startedAt)
	}
	time.AfterFunc(pause, func() { l.running.Release(1) })
}
