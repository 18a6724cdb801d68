package database

import (
	"context"
	"log/slog"
	"time"

	"gorm.io/gorm/logger"
)

const slowQueryThreshold = time.Second

func init() {
	// Scan logs through a recorder that ignores ParamsFilter.
	logger.RecorderParamsFilter = queryLogger{}.ParamsFilter
}

// queryLogger logs failed and slow queries, without their values.
type queryLogger struct {
	logger.Interface
}

func newQueryLogger(log *slog.Logger) queryLogger {
	return queryLogger{logger.NewSlogLogger(log, logger.Config{
		LogLevel:                  logger.Warn,
		SlowThreshold:             slowQueryThreshold,
		ParameterizedQueries:      true,
		IgnoreRecordNotFoundError: true,
	})}
}

// ParamsFilter implements gorm.ParamsFilter.
func (queryLogger) ParamsFilter(_ context.Context, sql string, _ ...any) (string, []any) {
	return sql, nil
}

// Trace filters first, because GORM's logger formats a query even if it does not log it.
func (l queryLogger) Trace(ctx context.Context, startedAt time.Time, describe func() (string, int64), err error) {
	if err != nil || time.Since(startedAt) > slowQueryThreshold {
		l.Interface.Trace(ctx, startedAt, describe, err)
	}
}
