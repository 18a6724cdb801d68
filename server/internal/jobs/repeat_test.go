package jobs

import (
	"context"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"
)

func TestRepeatFlushFlushesAgainIfCancelledDuringAFlush(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		ctx, cancel := context.WithCancel(t.Context())
		defer cancel()
		var contextErrors []error

		RepeatFlush(ctx, time.Second, func(flushContext context.Context) {
			cancel()
			contextErrors = append(contextErrors, flushContext.Err())
		})

		require.Equal(t, []error{nil, nil}, contextErrors)
	})
}
