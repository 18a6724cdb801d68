// Package testdb gives each test its own database, cloned from a migrated template.
package testdb

import (
	"cmp"
	"context"
	"crypto/sha256"
	"database/sql"
	"encoding/hex"
	"io/fs"
	"net/url"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/peterldowns/pgtestdb"
	"github.com/stretchr/testify/require"

	"saheli/server/internal/database"
	"saheli/server/migrations"
	"saheli/server/test/fixture"
)

// Create returns the URL of a new database on the server that DATABASE_URL
// names. The database is dropped when the test passes.
func Create(t testing.TB) string {
	t.Helper()
	server, err := pgconn.ParseConfig(cmp.Or(os.Getenv("DATABASE_URL"), fixture.DefaultDatabaseURL))
	require.NoError(t, err)

	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName: "pgx",
		// The host option overrides Host, and can be a socket directory.
		Host:                      "localhost",
		Options:                   url.Values{"host": {server.Host}, "synchronous_commit": {"off"}}.Encode(),
		Port:                      strconv.Itoa(int(server.Port)),
		User:                      server.User,
		Password:                  server.Password,
		Database:                  "postgres",
		TestRole:                  &pgtestdb.Role{Username: server.User, Password: server.Password},
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}

type migrator struct{}

func (migrator) Hash() (string, error) {
	names, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	for _, name := range names {
		content, err := migrations.Files.ReadFile(name)
		if err != nil {
			return "", err
		}
		hash.Write(content)
	}
	return hex.EncodeToString(hash.Sum(nil)), nil
}

func (migrator) Migrate(ctx context.Context, _ *sql.DB, template pgtestdb.Config) error {
	return database.Migrate(ctx, template.URL())
}
