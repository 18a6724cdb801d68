package support

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"saheli/server/internal/account"
	"saheli/server/internal/apigen"
	"saheli/server/internal/apperror"
	"saheli/server/internal/database"
	"saheli/server/internal/model"
	"saheli/server/internal/pagination"
	"saheli/server/internal/realtime"
)

const referenceFormat = "R-%d"

// CreateReport stores a report from the form. Repeating input.ID returns the
// stored report. It returns TRIP_NOT_FOUND or ID_CONFLICT.
func (s *Service) CreateReport(ctx context.Context, authorID uuid.UUID, input apigen.ReportInput) (apigen.Report, error) {
	report := model.Report{
		ID:          input.ID,
		UserID:      authorID,
		TripID:      input.TripID,
		Category:    input.Category,
		Source:      apigen.ReportSourceForm,
		Description: input.Description,
		Status:      apigen.ReportStatusOpen,
	}
	err := s.Transactor.Run(ctx, func(tx *gorm.DB, events *realtime.Batch) (err error) {
		if _, err := account.LockOpenUser(tx, authorID); err != nil {
			return err
		}
		if input.TripID != nil {
			trip, err := findOwnTrip(tx, authorID, *input.TripID, errTripNotFound.WithField("tripId"))
			if err != nil {
				return err
			}
			report.OtherUserID = new(trip.OtherPartyID(authorID))
		}
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&report)
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected > 0 {
			AnnounceReport(events, report)
		}
		report, err = database.TakeOr[model.Report](whereOwnReport(tx, authorID, input.ID), apperror.ErrIDConflict)
		return err
	})
	if err != nil {
		return apigen.Report{}, fmt.Errorf("create report %s: %w", input.ID, err)
	}
	return NewReportView(report), nil
}

// ListReports returns her reports and SOS alerts, newest first.
func (s *Service) ListReports(ctx context.Context, authorID uuid.UUID, params pagination.Params) (apigen.ReportPage, error) {
	query := s.DB.WithContext(ctx).Where("user_id = ?", authorID)
	reports, nextCursor, err := pagination.Find(query, pagination.NewestFirst, params, func(report model.Report) pagination.Key {
		return pagination.Key{Time: report.CreatedAt, ID: report.ID}
	})
	if err != nil {
		return apigen.ReportPage{}, fmt.Errorf("list reports: %w", err)
	}
	page := apigen.ReportPage{Items: make([]apigen.Report, len(reports)), NextCursor: nextCursor}
	for index, report := range reports {
		page.Items[index] = NewReportView(report)
	}
	return page, nil
}

// MarkReportRead clears the unread mark of her report. It returns REPORT_NOT_FOUND.
func (s *Service) MarkReportRead(ctx context.Context, authorID, reportID uuid.UUID) error {
	result := whereOwnReport(s.DB.WithContext(ctx), authorID, reportID).Update("has_unread_reply", false)
	if result.Error == nil && result.RowsAffected == 0 {
		return ErrReportNotFound
	}
	return result.Error
}

// NewReportView returns the fields of report that its author may see.
func NewReportView(report model.Report) apigen.Report {
	return apigen.Report{
		ID:             report.ID,
		Reference:      fmt.Sprintf(referenceFormat, report.Number),
		Category:       report.Category,
		Source:         report.Source,
		Status:         report.Status,
		TripID:         report.TripID,
		Description:    report.Description,
		CancelReason:   report.CancelReason,
		HasUnreadReply: report.HasUnreadReply,
		CreatedAt:      report.CreatedAt,
		TakenAt:        report.TakenAt,
		ClosedAt:       report.ClosedAt,
	}
}

func whereOwnReport(db *gorm.DB, authorID, reportID uuid.UUID) *gorm.DB {
	return db.Model(&model.Report{}).Where("id = ? AND user_id = ?", reportID, authorID)
}

func findOwnTrip(db *gorm.DB, userID, tripID uuid.UUID, notFound error) (model.Trip, error) {
	return database.TakeOr[model.Trip](db.Where("id = ? AND ? IN (passenger_id, captain_id)", tripID, userID), notFound)
}
