package httpapi

import (
	"maps"
	"sync"
	"time"

	"golang.org/x/time/rate"

	"saheli/server/internal/apperror"
)

const evictionInterval = time.Minute

// rateLimiter holds one token bucket per key on this instance.
type rateLimiter struct {
	perSecond rate.Limit
	burst     int

	mutex     sync.Mutex
	buckets   map[string]*rate.Limiter
	evictedAt time.Time
}

func newRateLimiter(perSecond rate.Limit, burst int) *rateLimiter {
	return &rateLimiter{perSecond: perSecond, burst: burst, buckets: map[string]*rate.Limiter{}}
}

// take spends one token of key. It returns RATE_LIMITED if there is none.
func (l *rateLimiter) take(key string) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()

	if time.Since(l.evictedAt) > evictionInterval {
		maps.DeleteFunc(l.buckets, func(_ string, bucket *rate.Limiter) bool { return bucket.Tokens() >= float64(l.burst) })
		l.evictedAt = time.Now()
	}
	bucket, ok := l.buckets[key]
	if !ok {
		bucket = rate.NewLimiter(l.perSecond, l.burst)
		l.buckets[key] = bucket
	}
	if !bucket.Allow() {
		return apperror.ErrRateLimited.WithRetryAfter(time.Second)
	}
	return nil
}
