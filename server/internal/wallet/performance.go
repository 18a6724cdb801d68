package wallet

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"

	"saheli/server/internal/apigen"
	"saheli/server/internal/calendar"
)

const daysPerWeek = 7

// weekFigures holds nil for a figure without data.
type weekFigures struct {
	AcceptanceRate  *float64
	CompletionRate  *float64
	RatingAvg       *float64
	HasEarlierWeeks bool
}

// GetPerformance returns a captain's figures for the week that is weeksAgo before the current one.
func (s *Service) GetPerformance(ctx context.Context, captainID uuid.UUID, weeksAgo int) (apigen.Performance, error) {
	db := s.DB.WithContext(ctx)
	start := calendar.StartOfWeek(s.Clock.Now()).AddDate(0, 0, -daysPerWeek*weeksAgo)
	end := start.AddDate(0, 0, daysPerWeek)

	days, err := listDayEarnings(db, captainID, start, end)
	if err != nil {
		return apigen.Performance{}, fmt.Errorf("list earnings of captain %s: %w", captainID, err)
	}
	figures, err := computeWeekFigures(db, captainID, start, end)
	if err != nil {
		return apigen.Performance{}, fmt.Errorf("compute figures of captain %s: %w", captainID, err)
	}
	bonuses, err := listBonusProgress(db, captainID, start, end)
	if err != nil {
		return apigen.Performance{}, fmt.Errorf("list bonuses of captain %s: %w", captainID, err)
	}

	performance := apigen.Performance{
		WeekStart:       types.Date{Time: start},
		HasEarlierWeeks: figures.HasEarlierWeeks,
		Days:            days,
		AcceptanceRate:  figures.AcceptanceRate,
		CompletionRate:  figures.CompletionRate,
		RatingAvg:       figures.RatingAvg,
		Bonuses:         bonuses,
	}
	for _, day := range days {
		performance.Earnings += day.Earnings
		performance.TripCount += day.TripCount
	}
	return performance, nil
}

func listDayEarnings(db *gorm.DB, captainID uuid.UUID, start, end time.Time) ([]apigen.DayEarnings, error) {
	var earnings []struct {
		EarnedAt  time.Time
		Amount    int
		TripCount int
	}
	if err := db.Raw(earningsQuery, captainID, start, end).Scan(&earnings).Error; err != nil {
		return nil, err
	}
	days := make([]apigen.DayEarnings, daysPerWeek)
	for index := range days {
		days[index].Date = types.Date{Time: start.AddDate(0, 0, index)}
	}
	for _, earning := range earnings {
		day := &days[earning.EarnedAt.Sub(start)/(24*time.Hour)]
		day.Earnings += earning.Amount
		day.TripCount += earning.TripCount
	}
	return days, nil
}

func computeWeekFigures(db *gorm.DB, captainID uuid.UUID, start, end time.Time) (weekFigures, error) {
	var figures weekFigures
	err := db.Raw(`
		SELECT
			(SELECT avg((status = 'accepted')::int)::float8 FROM offers
			 WHERE captain_id = $1 AND created_at >= $2 AND created_at < $3) AS acceptance_rate,
			(SELECT avg((status = 'completed')::int)::float8 FROM trips
			 WHERE captain_id = $1 AND ended_at >= $2 AND ended_at < $3
			   AND (status = 'completed' OR (cancelled_by = 'captain' AND cancel_counted))) AS completion_rate,
			(SELECT avg(stars)::float8 FROM ratings
			 WHERE ratee_id = $1 AND created_at >= $2 AND created_at < $3) AS rating_avg,
			EXISTS (SELECT FROM offers WHERE captain_id = $1 AND created_at < $2)
			OR EXISTS (SELECT FROM trips WHERE captain_id = $1 AND created_at < $2) AS has_earlier_weeks`,
		captainID, start, end).Scan(&figures).Error
	return figures, err
}

// listBonusProgress returns the bonuses whose period overlaps the week. A paid one shows the reward that she received.
func listBonusProgress(db *gorm.DB, captainID uuid.UUID, start, end time.Time) ([]apigen.BonusProgress, error) {
	bonuses := []apigen.BonusProgress{}
	err := db.Raw(`
		SELECT bonuses.id, title, target_trips, period_start, period_end,
			coalesce(rewards.amount, reward) AS reward,
			rewards.id IS NOT NULL AS paid,
			`+bonusTripCountQuery+` AS completed_trips
		FROM bonuses
		JOIN users ON users.id = $1
		LEFT JOIN wallet_transactions AS rewards
			ON rewards.type = 'bonus' AND rewards.bonus_id = bonuses.id AND rewards.captain_id = users.id
		WHERE period_end > $2 AND period_start < $3
		ORDER BY paid, period_end, target_trips, bonuses.id`, captainID, start, end).Scan(&bonuses).Error
	return bonuses, err
}
