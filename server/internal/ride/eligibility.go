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

// eligibility holds the facts that decide whether a captain can be matched.
type eligibility struct {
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

// loadEligibility returns CAPTAIN_NOT_APPROVED for a user who has not applied.
func loadEligibility(db *gorm.DB, captainID uuid.UUID) (eligibility, error) {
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
	return database.TakeOr[eligibility](query, captain.ErrNotApproved)
}

func (e eligibility) isLocked(now time.Time) bool {
	return e.LockedUntil != nil && now.Before(*e.LockedUntil)
}

func (e eligibility) isInRange(request model.RideRequest) bool {
	return geo.DistanceM(e.Position, request.Pickup.Point()) <= MatchRadiusM
}

// checkCanGoOnline returns ACCOUNT_SUSPENDED, CAPTAIN_NOT_APPROVED, ROLE_NOT_ACTIVE, CAPTAIN_LOCKED or BALANCE_TOO_LOW.
func (s *Service) checkCanGoOnline(e eligibility, now time.Time) error {
	switch {
	case e.IsSuspended:
		return apperror.ErrSuspended
	case !e.IsApproved:
		return captain.ErrNotApproved
	case !e.IsActingCaptain:
		return errRoleNotActive
	case e.isLocked(now):
		return errCaptainLocked.WithRetryAfter(e.LockedUntil.Sub(now))
	case e.Balance < s.MinimumBalance:
		return errBalanceTooLow.WithMessage("balance %d is below minimum %d", e.Balance, s.MinimumBalance)
	default:
		return nil
	}
}

// checkCanBeMatched returns the errors of checkCanGoOnline, TRIP_ALREADY_ACTIVE or CAPTAIN_OFFLINE.
func (s *Service) checkCanBeMatched(e eligibility, now time.Time) error {
	if err := s.checkCanGoOnline(e, now); err != nil {
		return err
	}
	switch {
	case e.IsOnTrip:
		return trip.ErrAlreadyActive
	case !e.Online:
		return tracking.ErrCaptainOffline
	case e.RecordedAt == nil || now.Sub(*e.RecordedAt) > maxPositionAge:
		return tracking.ErrCaptainOffline.WithMessage("latest position is older than %s", maxPositionAge)
	default:
		return nil
	}
}

// whereOfferableBy keeps the requests of her vehicle type whose passenger is neither herself nor blocked.
func whereOfferableBy(db *gorm.DB, e eligibility) *gorm.DB {
	return db.Where("vehicle_type = ? AND passenger_id <> ?", e.VehicleType, e.CaptainID).
		Where("NOT EXISTS (SELECT FROM match_blocks WHERE passenger_id = ride_requests.passenger_id AND captain_id = ?)", e.CaptainID)
}
