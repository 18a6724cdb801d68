package wallet

import (
	"context"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"saheli/server/internal/apigen"
	"saheli/server/internal/apperror"
	"saheli/server/internal/audit"
	"saheli/server/internal/model"
	"saheli/server/internal/pagination"
	"saheli/server/internal/realtime"
)

const (
	minBonusYear = 2000
	maxBonusYear = 2100
)

var errBonusPeriodInvalid = apperror.New(http.StatusBadRequest, "BONUS_PERIOD_INVALID", "periodEnd is not after periodStart").WithField("periodEnd")

type bonusRow struct {
	model.Bonus
	PaidCount int
}

// ListBonuses returns one page of the bonus rules, newest first.
// It returns INVALID_INPUT for a malformed cursor.
func (s *Service) ListBonuses(ctx context.Context, params pagination.Params) (apigen.BonusPage, error) {
	rows, nextCursor, err := pagination.Find(selectBonusRows(s.DB.WithContext(ctx)), pagination.NewestFirst, params, func(row bonusRow) pagination.Key {
		return pagination.Key{Time: row.CreatedAt, ID: row.ID}
	})
	if err != nil {
		return apigen.BonusPage{}, fmt.Errorf("list bonuses: %w", err)
	}
	items := make([]apigen.Bonus, len(rows))
	for index, row := range rows {
		items[index] = newBonusView(row)
	}
	return apigen.BonusPage{Items: items, NextCursor: nextCursor}, nil
}

// CreateBonus stores a rule and pays the captains who already meet it. A repeated
// input.ID returns the stored rule. It returns BONUS_PERIOD_INVALID or INVALID_INPUT.
func (s *Service) CreateBonus(ctx context.Context, reviewerID uuid.UUID, input apigen.BonusInput) (apigen.Bonus, error) {
	bonus, err := buildBonus(input.ID, input.Rule)
	if err != nil {
		return apigen.Bonus{}, err
	}
	return s.saveBonus(ctx, bonus.ID, func(tx *gorm.DB) error {
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&bonus)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		return auditBonus(tx, reviewerID, apigen.AuditActionCreateBonus, bonus)
	})
}

// UpdateBonus replaces a rule and pays the captains who now meet it. Paid rewards
// do not change. It returns NOT_FOUND, BONUS_PERIOD_INVALID or INVALID_INPUT.
func (s *Service) UpdateBonus(ctx context.Context, reviewerID, bonusID uuid.UUID, rule apigen.BonusRule) (apigen.Bonus, error) {
	bonus, err := buildBonus(bonusID, rule)
	if err != nil {
		return apigen.Bonus{}, err
	}
	return s.saveBonus(ctx, bonusID, func(tx *gorm.DB) error {
		result := tx.Model(&model.Bonus{}).Where("id = ?", bonusID).
			Select("title", "target_trips", "reward", "period_start", "period_end").Updates(bonus)
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return apperror.ErrNotFound
		}
		return auditBonus(tx, reviewerID, apigen.AuditActionUpdateBonus, bonus)
	})
}

// saveBonus runs writeRule and the resulting payouts in one transaction.
func (s *Service) saveBonus(ctx context.Context, bonusID uuid.UUID, writeRule func(tx *gorm.DB) error) (apigen.Bonus, error) {
	var row bonusRow
	err := s.Transactor.Run(ctx, func(tx *gorm.DB, events *realtime.Batch) error {
		if err := lockBonusRulesForWrite(tx); err != nil {
			return err
		}
		if err := writeRule(tx); err != nil {
			return err
		}
		paidCaptainIDs, err := payBonusToCaptains(tx, bonusID, s.Clock.Now())
		if err != nil {
			return err
		}
		for _, captainID := range paidCaptainIDs {
			events.Add(captainID, realtime.WalletUpdatedEvent)
		}
		events.Add(realtime.Reviewers, realtime.ReviewUpdatedEvent)
		return selectBonusRows(tx).Where("id = ?", bonusID).Take(&row).Error
	})
	if err != nil {
		return apigen.Bonus{}, fmt.Errorf("save bonus %s: %w", bonusID, err)
	}
	return newBonusView(row), nil
}

func buildBonus(bonusID uuid.UUID, rule apigen.BonusRule) (model.Bonus, error) {
	start, end := rule.PeriodStart.Truncate(time.Second), rule.PeriodEnd.Truncate(time.Second)
	if !end.After(start) {
		return model.Bonus{}, errBonusPeriodInvalid
	}
	if start.Year() < minBonusYear || end.Year() > maxBonusYear {
		return model.Bonus{}, apperror.ErrInvalidInput.WithMessage("period is outside the years %d to %d", minBonusYear, maxBonusYear)
	}
	return model.Bonus{
		ID: bonusID, Title: strings.TrimSpace(rule.Title), TargetTrips: rule.TargetTrips, Reward: rule.Reward,
		PeriodStart: start, PeriodEnd: end,
	}, nil
}

func auditBonus(tx *gorm.DB, reviewerID uuid.UUID, action apigen.AuditAction, bonus model.Bonus) error {
	note := fmt.Sprintf("bonus %s %q: %d trips from %s until %s", bonus.ID, bonus.Title, bonus.TargetTrips,
		bonus.PeriodStart.Format(time.RFC3339), bonus.PeriodEnd.Format(time.RFC3339))
	return audit.Record(tx, model.AuditEntry{ReviewerID: reviewerID, Action: action, Note: note, Amount: &bonus.Reward})
}

func selectBonusRows(db *gorm.DB) *gorm.DB {
	return db.Table("bonuses").Select(`bonuses.*,
		(SELECT count(*) FROM wallet_transactions WHERE type = 'bonus' AND bonus_id = bonuses.id) AS paid_count`)
}

func newBonusView(row bonusRow) apigen.Bonus {
	return apigen.Bonus{
		ID:        row.ID,
		PaidCount: row.PaidCount,
		Rule: apigen.BonusRule{
			Title:       row.Title,
			TargetTrips: row.TargetTrips,
			Reward:      row.Reward,
			PeriodStart: row.PeriodStart,
			PeriodEnd:   row.PeriodEnd,
		},
	}
}
