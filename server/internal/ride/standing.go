package ride

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/apigen"
	"saheli/server/internal/apperror"
	"saheli/server/internal/captain"
	"saheli/server/internal/database"
	"saheli/server/internal/geo"
	"saheli/server/internal/model"
	"saheli/server/internal/tracking"
	"saheli/server/internal/trip"
)

// maxPositionAge is the age beyond which a captain's position is not used for matching.
const maxPositionAge = 60 * time.Second

// standing holds the facts that decide whether a captain can be matched.
type standing struct {
	CaptainID       uuid.UUID
	IsSuspended     bool
	IsActingCaptain bool
	IsApproved      bool
	VehicleID       uuid.UUID
	VehicleType     apigen.VehicleType
	Balance         int
	Online          bool
	LockedUntil     *time.Time
	Position        geo.Point `gorm:"embedded"`
	RecordedAt      *time.Time
	IsOnTrip        bool
}

// loadStanding returns CAPTAIN_NOT_APPROVED for a user who has not applied.
func loadStanding(db *gorm.DB, captainID uuid.UUID) (standing, error) {
	query := db.Table("users").
		Select(`users.id AS captain_id, suspension_reason IS NOT NULL AS is_suspended,
			active_role = 'captain' AND deleted_at IS NULL AS is_acting_captain, profile.status = 'approved' AS is_approved,
			vehicles.id AS vehicle_id, vehicles.type AS vehicle_type, balance, online, locked_until, lat, lng, recorded_at,
			(SELECT true FROM trips WHERE trips.captain_id = users.id AND ended_at IS NULL) AS is_on_trip`).
		Joins("JOIN captain_profiles AS profile ON profile.user_id = users.id").
		Joins("JOIN vehicles ON vehicles.captain_id = users.id AND retired_at IS NULL").
		Joins("LEFT JOIN wallets ON wallets.captain_id = users.id").
		Joins("LEFT JOIN captain_availabilities AS availability ON availability.captain_id = users.id").
		Joins("LEFT JOIN captain_positions AS position ON position.captain_id = users.id").
		Where("users.id = ?", captainID)
	return database.TakeOr[standing](query, captain.ErrNotApproved)
}

func (c standing) isLocked(now time.Time) bool {
	return c.LockedUntil != nil && now.Before(*c.LockedUntil)
}

func (c standing) isInRange(request model.RideRequest) bool {
	return geo.DistanceM(c.Position, request.Pickup.Point()) <= MatchRadiusM
}

// checkCanGoOnline returns ACCOUNT_SUSPENDED, CAPTAIN_NOT_APPROVED, ROLE_NOT_ACTIVE, CAPTAIN_LOCKED or BALANCE_TOO_LOW.
func (s *Service) checkCanGoOnline(c standing, now time.Time) error {
	switch {
	case c.IsSuspended:
		return apperror.ErrSuspended
	case !c.IsApproved:
		return captain.ErrNotApproved
	case !c.IsActingCaptain:
		return errRoleNotActive
	case c.isLocked(now):
		return errCaptainLocked.WithRetryAfter(c.LockedUntil.Sub(now))
	case c.Balance < s.MinimumBalance:
		return errBalanceTooLow.WithMessage("balance %d is below minimum %d", c.Balance, s.MinimumBalance)
	default:
		return nil
	}
}

// checkCanBeMatched returns the errors of checkCanGoOnline, TRIP_ALREADY_ACTIVE or CAPTAIN_OFFLINE.
func (s *Service) checkCanBeMatched(c standing, now time.Time) error {
	if err := s.checkCanGoOnline(c, now); err != nil {
		return err
	}
	switch {
	case c.IsOnTrip:
		return trip.ErrAlreadyActive
	case !c.Online:
		return tracking.ErrCaptainOffline
	case c.RecordedAt == nil || now.Sub(*c.RecordedAt) > maxPositionAge:
		return tracking.ErrCaptainOffline.WithMessage("latest position is older than %s", maxPositionAge)
	default:
		return nil
	}
}

// whereOfferableBy keeps the requests of her vehicle type whose passenger is neither herself nor blocked.
func whereOfferableBy(db *gorm.DB, c standing) *gorm.DB {
	return db.Where("vehicle_type = ? AND passenger_id <> ?", c.VehicleType, c.CaptainID).
		Where("NOT EXISTS (SELECT FROM match_blocks WHERE passenger_id = ride_requests.passenger_id AND captain_id = ?)", c.CaptainID)
}
