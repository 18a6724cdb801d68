// Package membership applies the account changes that span several domain
// packages: registration, role switches and deletion.
package membership

import (
	"gorm.io/gorm"

	"saheli/server/internal/realtime"
)

// Service coordinates the packages that hold a user's data.
type Service struct {
	DB     *gorm.DB
	Events *realtime.Bus
}
