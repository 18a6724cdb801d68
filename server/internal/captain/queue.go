package captain

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/apigen"
	"saheli/server/internal/pagination"
)

const (
	recentRatingPeriod = 14 * 24 * time.Hour
	flaggedBelowRating = 3.5
)

var oldestSubmissionFirst = pagination.Order{TimeColumn: "submitted_at", IDColumn: "user_id"}

type queueRow struct {
	UserID      uuid.UUID
	Status      apigen.CaptainStatus
	SubmittedAt time.Time
}

// ListQueue returns one page of a queue, oldest submission first, without the
// reviewer's own application. It returns INVALID_INPUT for a malformed cursor.
func (s *Service) ListQueue(ctx context.Context, reviewerID uuid.UUID, queue apigen.CaptainQueue, params pagination.Params) (apigen.ReviewCaptainPage, error) {
	db := s.DB.WithContext(ctx)
	query := s.selectQueue(db, reviewerID, queue).
		Select("user_id, submitted_at, CASE WHEN suspension_reason IS NULL THEN status ELSE 'suspended' END AS status")
	rows, nextCursor, err := pagination.Find(query, oldestSubmissionFirst, params, func(row queueRow) pagination.Key {
		return pagination.Key{Time: row.SubmittedAt, ID: row.UserID}
	})
	if err != nil {
		return apigen.ReviewCaptainPage{}, fmt.Errorf("list captain queue %s: %w", queue, err)
	}
	items, err := s.loadQueueItems(db, rows)
	if err != nil {
		return apigen.ReviewCaptainPage{}, err
	}
	counts, err := s.countQueues(db, reviewerID)
	return apigen.ReviewCaptainPage{Items: items, NextCursor: nextCursor, Counts: counts}, err
}

func (s *Service) selectQueue(db *gorm.DB, reviewerID uuid.UUID, queue apigen.CaptainQueue) *gorm.DB {
	query := db.Table("captain_profiles").Joins("JOIN users ON users.id = user_id").
		Where("deleted_at IS NULL AND user_id <> ?", reviewerID)
	switch queue {
	case apigen.CaptainQueueSuspended:
		return query.Where("suspension_reason IS NOT NULL")
	case apigen.CaptainQueueFlagged:
		flaggedIDs := s.selectRecentRatings(db).Select("ratee_id").Having("avg(stars) < ?", flaggedBelowRating)
		return query.Where("suspension_reason IS NULL AND status = 'approved' AND user_id IN (?)", flaggedIDs)
	default:
		return query.Where("suspension_reason IS NULL AND status = ?", queue)
	}
}

// selectRecentRatings groups the ratings of recentRatingPeriod by captain.
func (s *Service) selectRecentRatings(db *gorm.DB) *gorm.DB {
	return db.Table("ratings").Where("created_at > ?", s.Clock.Now().Add(-recentRatingPeriod)).Group("ratee_id")
}

func (s *Service) countQueues(db *gorm.DB, reviewerID uuid.UUID) (apigen.CaptainCounts, error) {
	var counts apigen.CaptainCounts
	err := db.Raw("SELECT (?) AS pending, (?) AS flagged",
		s.selectQueue(db, reviewerID, apigen.CaptainQueuePending).Select("count(*)"),
		s.selectQueue(db, reviewerID, apigen.CaptainQueueFlagged).Select("count(*)"),
	).Scan(&counts).Error
	return counts, err
}

func (s *Service) loadQueueItems(db *gorm.DB, rows []queueRow) ([]apigen.ReviewCaptain, error) {
	captainIDs := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		captainIDs[index] = row.UserID
	}
	summaries, err := LoadSummariesByCaptain(db, captainIDs)
	if err != nil {
		return nil, err
	}
	recentAverages, err := s.loadRecentAverages(db, captainIDs)
	if err != nil {
		return nil, err
	}
	items := make([]apigen.ReviewCaptain, len(rows))
	for index, row := range rows {
		recentAverage := recentAverages[row.UserID]
		items[index] = apigen.ReviewCaptain{
			Captain:         summaries[row.UserID],
			Status:          row.Status,
			RecentRatingAvg: recentAverage,
			IsFlagged:       row.Status == apigen.CaptainStatusApproved && recentAverage != nil && *recentAverage < flaggedBelowRating,
			SubmittedAt:     row.SubmittedAt,
		}
	}
	return items, nil
}

// loadRecentAverages has no entry for a captain without a recent rating.
func (s *Service) loadRecentAverages(db *gorm.DB, captainIDs []uuid.UUID) (map[uuid.UUID]*float64, error) {
	var rows []struct {
		RateeID uuid.UUID
		Average float64
	}
	err := s.selectRecentRatings(db).Select("ratee_id, avg(stars) AS average").Where("ratee_id IN ?", captainIDs).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("load recent ratings: %w", err)
	}
	averages := make(map[uuid.UUID]*float64, len(rows))
	for _, row := range rows {
		averages[row.RateeID] = &row.Average
	}
	return averages, nil
}
