package wallet

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// earningsQuery lists what captain $1 earned from $2 until $3, one row per trip or bonus.
const earningsQuery = `
	SELECT ended_at AS earned_at, fare - commission AS amount, 1 AS trip_count FROM trips
	WHERE captain_id = $1 AND status = 'completed' AND ended_at >= $2 AND ended_at < $3
	UNION ALL
	SELECT created_at, amount, 0 FROM wallet_transactions
	WHERE captain_id = $1 AND type = 'bonus' AND created_at >= $2 AND created_at < $3`

// SumEarnings returns a captain's fares less commission, plus bonuses, from start until end (exclusive).
func SumEarnings(db *gorm.DB, captainID uuid.UUID, start, end time.Time) (int, error) {
	var total int
	err := db.Raw("SELECT coalesce(sum(amount), 0) FROM ("+earningsQuery+") AS earnings", captainID, start, end).
		Scan(&total).Error
	return total, err
}
