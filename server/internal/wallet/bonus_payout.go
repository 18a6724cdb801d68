package wallet

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/model"
)

// bonusRulesLockKey identifies the advisory lock that orders trip completions
// and rule changes. Without it, each could miss the other's uncommitted row and
// leave a reached bonus unpaid. It is taken after the trip and before any wallet.
const bonusRulesLockKey = 4001

// bonusTripCountQuery counts the trips of the row users that count toward the row bonuses.
const bonusTripCountQuery = `(
	SELECT count(*) FROM trips
	WHERE trips.captain_id = users.id AND trips.status = 'completed'
	  AND trips.ended_at >= bonuses.period_start AND trips.ended_at < bonuses.period_end)`

func lockBonusRulesForRead(tx *gorm.DB) error {
	return tx.Exec("SELECT pg_advisory_xact_lock_shared($1)", bonusRulesLockKey).Error
}

func lockBonusRulesForWrite(tx *gorm.DB) error {
	return tx.Exec("SELECT pg_advisory_xact_lock($1)", bonusRulesLockKey).Error
}

// payBonusesOfTrip pays the bonuses whose period includes trip and whose target its captain has reached.
func payBonusesOfTrip(tx *gorm.DB, trip model.Trip, now time.Time) error {
	_, err := payReachedBonuses(tx, now, `
		users.id = $2 AND EXISTS (
			SELECT FROM trips WHERE id = $3 AND ended_at >= bonuses.period_start AND ended_at < bonuses.period_end)`,
		trip.CaptainID, trip.ID)
	return err
}

// payBonusToCaptains pays a bonus to every captain who has reached its target, and returns those newly paid.
func payBonusToCaptains(tx *gorm.DB, bonusID uuid.UUID, now time.Time) ([]uuid.UUID, error) {
	return payReachedBonuses(tx, now, "bonuses.id = $2 AND users.deleted_at IS NULL", bonusID)
}

// payReachedBonuses pays once each pair of bonus and captain that has reached
// its target and meets condition, whose placeholders start at $2.
func payReachedBonuses(tx *gorm.DB, now time.Time, condition string, values ...any) ([]uuid.UUID, error) {
	var captainIDs []uuid.UUID
	err := tx.Raw(`
		WITH rewards AS (
			INSERT INTO wallet_transactions (id, captain_id, type, amount, status, bonus_id, note, created_at)
			SELECT gen_random_uuid(), users.id, 'bonus', bonuses.reward, 'success', bonuses.id, bonuses.title, $1
			FROM bonuses, captain_profiles JOIN users ON users.id = captain_profiles.user_id
			WHERE `+condition+` AND bonuses.target_trips <= `+bonusTripCountQuery+`
			ON CONFLICT DO NOTHING
			RETURNING captain_id, amount)
		INSERT INTO wallets (captain_id, balance)
		SELECT captain_id, sum(amount) FROM rewards GROUP BY captain_id ORDER BY captain_id
		ON CONFLICT (captain_id) DO UPDATE SET balance = wallets.balance + excluded.balance
		RETURNING captain_id`, append([]any{now}, values...)...).Scan(&captainIDs).Error
	return captainIDs, err
}
