package wallet

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/apigen"
	"saheli/server/internal/model"
)

// bonusRulesLockKey identifies the advisory lock that orders trip completions
// and rule changes. Without it, each could miss the other's uncommitted row and
// leave a reached bonus unpaid. It is taken after the trip and before any wallet.
const bonusRulesLockKey = 4001

func lockBonusRulesForRead(tx *gorm.DB) error {
	return tx.Exec("SELECT pg_advisory_xact_lock_shared($1)", bonusRulesLockKey).Error
}

// payBonusesOfTrip pays the bonuses whose period includes trip and whose target its captain has reached.
func payBonusesOfTrip(tx *gorm.DB, trip model.Trip, now time.Time) error {
	var bonuses []model.Bonus
	err := tx.Raw(`
		SELECT bonuses.* FROM bonuses JOIN trips AS trip ON trip.id = $1
		WHERE period_start <= trip.ended_at AND trip.ended_at < period_end
		  AND target_trips <= (
			SELECT count(*) FROM trips
			WHERE captain_id = trip.captain_id AND status = 'completed'
			  AND ended_at >= period_start AND ended_at < period_end)`, trip.ID).Scan(&bonuses).Error
	if err != nil {
		return err
	}
	for _, bonus := range bonuses {
		if err := payBonusOnce(tx, bonus, trip.CaptainID, now); err != nil {
			return err
		}
	}
	return nil
}

func payBonusOnce(tx *gorm.DB, bonus model.Bonus, captainID uuid.UUID, now time.Time) error {
	_, err := recordOnce(tx, model.WalletTransaction{
		ID: uuid.New(), CaptainID: captainID, Type: apigen.TransactionTypeBonus,
		Amount: bonus.Reward, BonusID: &bonus.ID, Note: &bonus.Title, CreatedAt: now,
	})
	return err
}
