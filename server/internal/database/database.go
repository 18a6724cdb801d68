// Package database opens and migrates PostgreSQL, and holds the query helpers
// that the domain packages share.
package database

import (
	"context"
	"database/sql"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/jonboulle/clockwork"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"

	"saheli/server/internal/config"
	"saheli/server/migrations"
)

const (
	connectTimeout = 5 * time.Second
	maxIdleTime    = 30 * time.Second
)

// Open returns a bounded pool whose statements time out, and whose logs contain no values.
func Open(settings config.Database, clock clockwork.Clock, log *slog.Logger) (*gorm.DB, error) {
	connection, err := pgx.ParseConfig(settings.URL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connection.ConnectTimeout = connectTimeout
	connection.RuntimeParams["statement_timeout"] = "15s"
	connection.RuntimeParams["idle_in_transaction_session_timeout"] = "30s"
	// Compiling a query takes longer than running any of ours.
	connection.RuntimeParams["jit"] = "off"
	// Tables join in the written order, so write the most selective first.
	// Searching the orders of a trip's view takes ten times as long as running it.
	connection.RuntimeParams["join_collapse_limit"] = "1"

	pool := stdlib.OpenDB(*connection, stdlib.OptionAfterConnect(registerUUIDEncoding))
	pool.SetMaxOpenConns(settings.MaxConnections)
	pool.SetMaxIdleConns(settings.MaxConnections)
	pool.SetConnMaxIdleTime(maxIdleTime)

	return gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		NowFunc:                clock.Now,
		SkipDefaultTransaction: true,
		Logger:                 newQueryLogger(log),
	})
}

// Close closes the pool behind db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// Migrate applies the pending migrations without a statement timeout. An
// advisory lock makes it safe on several instances at once.
func Migrate(ctx context.Context, databaseURL string) error {
	pool, err := sql.Open("pgx", databaseURL)
	if err != nil {
		return fmt.Errorf("open database: %w", err)
	}
	defer pool.Close()

	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(1, 600))
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}
