package main

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const undefinedDatabaseCode = "3D000"

func createDatabaseIfMissing(ctx context.Context, databaseURL string) error {
	settings, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connection, err := pgx.ConnectConfig(ctx, settings)
	if err == nil {
		return connection.Close(ctx)
	}
	if refusal, ok := errors.AsType[*pgconn.PgError](err); !ok || refusal.Code != undefinedDatabaseCode {
		cause := strings.Join(strings.Fields(err.Error()), " ")
		return fmt.Errorf("cannot reach PostgreSQL: start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST/saheli_dev (%s)", cause)
	}

	databaseName := settings.Database
	settings.Database = "postgres"
	if connection, err = pgx.ConnectConfig(ctx, settings); err != nil {
		return fmt.Errorf("connect to create database %s: %w", databaseName, err)
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{databaseName}.Sanitize()); err != nil {
		return fmt.Errorf("create database %s: %w", databaseName, err)
	}
	return nil
}
