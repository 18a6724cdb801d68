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
)

// HashLimiter bounds concurrent bcrypt work, so that a flood of sign-in attempts
// leaves processor time for rides.
type HashLimiter struct {
	queued  *semaphore.Weighted
	running *semaphore.Weighted
}

// NewHashLimiter returns a limiter that allows a quarter of the processors, and at least one.
func NewHashLimiter() *HashLimiter {
	return &HashLimiter{
		queued:  semaphore.NewWeighted(maxQueuedHashCount),
		running: semaphore.NewWeighted(int64(max(1, runtime.GOMAXPROCS(0)/4))),
	}
}

// run calls work when a slot is free. It returns RATE_LIMITED if the queue is full.
func (l *HashLimiter) run(ctx context.Context, work func() error) error {
	if !l.queued.TryAcquire(1) {
		return apperror.ErrRateLimited.WithRetryAfter(hashRetryDelay)
	}
	defer l.queued.Release(1)
	if err := l.running.Acquire(ctx, 1); err != nil {
		return err
	}
	defer l.running.Release(1)
	return work()
}
