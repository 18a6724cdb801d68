// Package tracking owns the captains' availability, positions and trip pings.
package tracking

import (
	"log/slog"
	"net/http"
	"sync"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"saheli/server/internal/apperror"
	"saheli/server/internal/realtime"
)

// ErrCaptainOffline refuses an action that requires an online captain.
var ErrCaptainOffline = apperror.New(http.StatusConflict, "CAPTAIN_OFFLINE", "captain is offline")

// Service receives pings and stores them in batches.
type Service struct {
	DB          *gorm.DB
	Clock       clockwork.Clock
	Log         *slog.Logger
	Events      *realtime.Bus
	Assignments *AssignmentCache

	buffer     pingBuffer
	flushMutex sync.Mutex
}
