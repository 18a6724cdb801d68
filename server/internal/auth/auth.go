// Package auth owns sign-in codes and sessions.
package auth

import (
	"log/slog"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"saheli/server/internal/account"
	"saheli/server/internal/realtime"
	"saheli/server/internal/sms"
)

// Service applies the sign-in rules.
type Service struct {
	DB          *gorm.DB
	Clock       clockwork.Clock
	Log         *slog.Logger
	Events      *realtime.Bus
	Hub         *realtime.Hub
	Accounts    *account.Service
	SMS         sms.Sender
	HashLimiter *HashLimiter
	TokenSecret []byte
}
