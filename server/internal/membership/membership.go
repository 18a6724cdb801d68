// Package membership applies the account changes that span several domain
// packages: registration, role switches, captain applications and deletion.
package membership

import (
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"saheli/server/internal/account"
	"saheli/server/internal/captain"
	"saheli/server/internal/realtime"
	"saheli/server/internal/ride"
	"saheli/server/internal/upload"
)

// Service coordinates the packages that hold a user's data.
type Service struct {
	DB         *gorm.DB
	Clock      clockwork.Clock
	Log        *slog.Logger
	Transactor realtime.Transactor
	Accounts   *account.Service
	Captains   *captain.Service
	Uploads    *upload.Service
}

// takeIdleUserOffline takes a locked user offline. It returns REQUEST_ALREADY_OPEN or TRIP_ALREADY_ACTIVE.
func takeIdleUserOffline(tx *gorm.DB, events *realtime.Batch, userID uuid.UUID, now time.Time) error {
	if err := ride.RequireIdle(tx, userID, now); err != nil {
		return err
	}
	return ride.TakeOffline(tx, events, userID)
}
