package jobs

import (
	"context"
	"time"
)

// RepeatFlush calls flush at each interval, and once more after ctx ends, so that
// nothing stays buffered. The context of flush is not cancelled with ctx.
func RepeatFlush(ctx context.Context, interval time.Duration, flush func(ctx context.Context)) {
	flushContext := context.WithoutCancel(ctx)
	ticker := time.NewTicker(interval)
	defer ticker.Stop()
	for {
		select {
		case <-ticker.C:
			flush(flushContext)
		case <-ctx.Done():
			flush(flushContext)
			return
		}
	}
}
