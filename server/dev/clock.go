package main

import (
	"sync/atomic"
	"time"

	"github.com/jonboulle/clockwork"
)

// adjustableClock runs at real speed, and can jump ahead so that a browser test need not wait.
type adjustableClock struct {
	clockwork.Clock
	offset atomic.Int64
}

func newAdjustableClock() *adjustableClock {
	return &adjustableClock{Clock: clockwork.NewRealClock()}
}

func (c *adjustableClock) Now() time.Time {
	return c.Clock.Now().Add(time.Duration(c.offset.Load()))
}

func (c *adjustableClock) Since(instant time.Time) time.Duration {
	return c.Now().Sub(instant)
}

func (c *adjustableClock) Until(instant time.Time) time.Duration {
	return instant.Sub(c.Now())
}

func (c *adjustableClock) advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}

func (c *adjustableClock) setOffset(offset time.Duration) {
	c.offset.Store(int64(offset))
}
