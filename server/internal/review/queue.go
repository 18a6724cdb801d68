package review

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/apigen"
	"saheli/server/internal/model"
	"saheli/server/internal/pagination"
	"saheli/server/internal/textinput"
)

// sorting is the order of a list with the key that its cursor holds.
type sorting struct {
	order  pagination.Order
	getKey func(model.Report) pagination.Key
}

var (
	urgentFirst = sorting{
		order: pagination.Order{RankColumn: "priority", TimeColumn: "created_at", IDColumn: "id"},
		getKey: func(report model.Report) pagination.Key {
			return pagination.Key{Rank: report.Priority, Time: report.CreatedAt, ID: report.ID}
		},
	}
	latestClosedFirst = sorting{
		order: pagination.Order{TimeColumn: "closed_at", IDColumn: "id", Descending: true},
		getKey: func(report model.Report) pagination.Key {
			return pagination.Key{Time: *report.ClosedAt, ID: report.ID}
		},
	}
)

// ListQueue returns one page of the reports that do not involve the reviewer.
// Without params.Status it lists the unclosed reports, or searches all of them.
func (s *Service) ListQueue(ctx context.Context, reviewerID uuid.UUID, params apigen.ListReviewReportsParams) (apigen.ReviewReportPage, error) {
	db := s.DB.WithContext(ctx)
	query, sortedBy := selectVisibleReports(db, reviewerID), urgentFirst
	isSearch := params.Query != nil && !textinput.IsBlank(*params.Query)
	if isSearch {
		condition, err := buildSearchCondition(db, *params.Query)
		if err != nil {
			return apigen.ReviewReportPage{}, fmt.Errorf("search reports: %w", err)
		}
		query = query.Where(condition)
	}
	if params.Category != nil {
		query = query.Where("category = ?", *params.Category)
	}
	if params.Status != nil {
		query = query.Where("status = ?", *params.Status)
		if *params.Status == apigen.ReportStatusClosed {
			sortedBy = latestClosedFirst
		}
	} else if !isSearch {
		query = query.Where("status IN ('open', 'in_review')")
	}

	pageParams := pagination.Params{Cursor: params.Cursor, Limit: params.Limit}
	reports, nextCursor, err := pagination.Find(query, sortedBy.order, pageParams, sortedBy.getKey)
	if err != nil {
		return apigen.ReviewReportPage{}, fmt.Errorf("list report queue: %w", err)
	}
	items, err := s.buildSummaries(db, reports)
	if err != nil {
		return apigen.ReviewReportPage{}, err
	}
	counts, err := countReports(db, reviewerID, params.Category)
	return apigen.ReviewReportPage{Items: items, NextCursor: nextCursor, Counts: counts}, err
}

// countReports counts by status within category. The urgent count ignores
// category, so that no filter hides an SOS that nobody has taken.
func countReports(db *gorm.DB, reviewerID uuid.UUID, category *apigen.ReportCategory) (apigen.ReportCounts, error) {
	var counts apigen.ReportCounts
	err := selectVisibleReports(db, reviewerID).Where("status IN ('open', 'in_review')").Select(`
		count(*) FILTER (WHERE status = 'open' AND category = COALESCE(?, category)) AS open,
		count(*) FILTER (WHERE status = 'in_review' AND category = COALESCE(?, category)) AS in_review,
		count(*) FILTER (WHERE status = 'open' AND source = 'sos') AS urgent`,
		category, category).Scan(&counts).Error
	return counts, err
}
