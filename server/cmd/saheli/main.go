// Command saheli is the production server and its maintenance commands.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"strings"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"saheli/server/internal/account"
	"saheli/server/internal/config"
	"saheli/server/internal/database"
	"saheli/server/internal/placeimport"
)

const usage = `usage: saheli COMMAND

  serve                  apply pending migrations, then serve the API
  migrate                apply pending migrations
  grant-reviewer PHONE   give the reviewer role to the account of PHONE
  import-places FILE     add the places of a GeoNames or CSV file
  replace-places FILE    import FILE, and remove every other imported place`

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:])
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string) error {
	switch {
	case len(arguments) == 1 && arguments[0] == "serve":
		return runServer(ctx)
	case len(arguments) == 1 && arguments[0] == "migrate":
		return runMigrations(ctx)
	case len(arguments) >= 2 && arguments[0] == "grant-reviewer":
		// The shell splits an unquoted number, such as 0300 1234567, into several arguments.
		return grantReviewer(ctx, strings.Join(arguments[1:], " "))
	case len(arguments) == 2 && arguments[0] == "import-places":
		return importPlaces(ctx, os.Stdout, arguments[1], placeimport.Merge)
	case len(arguments) == 2 && arguments[0] == "replace-places":
		return importPlaces(ctx, os.Stdout, arguments[1], placeimport.Replace)
	default:
		return errors.New(usage)
	}
}

func runMigrations(ctx context.Context) error {
	settings, err := env.ParseAs[config.Database]()
	if err != nil {
		return err
	}
	return database.Migrate(ctx, settings.URL)
}

func grantReviewer(ctx context.Context, phone string) error {
	return runWithDatabase(ctx, func(db *gorm.DB) error {
		if err := account.GrantReviewer(db, phone); err != nil {
			return err
		}
		fmt.Println("granted the reviewer role; she can switch to it in Profile after restarting the app")
		return nil
	})
}

// runWithDatabase runs a maintenance command, which needs only DATABASE_URL.
func runWithDatabase(ctx context.Context, command func(db *gorm.DB) error) error {
	settings, err := env.ParseAs[config.Database]()
	if err != nil {
		return err
	}
	db, err := database.Open(settings, clockwork.NewRealClock(), slog.Default())
	if err != nil {
		return fmt.Errorf("open database: %w", err)
	}
	return errors.Join(command(db.WithContext(ctx)), database.Close(db))
}
