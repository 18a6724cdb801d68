package review

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/apigen"
	"saheli/server/internal/database"
	"saheli/server/internal/model"
	"saheli/server/internal/pagination"
	"saheli/server/internal/realtime"
	"saheli/server/internal/trip"
)

// ListMessages returns one page of the chat of a report's trip. It returns TRIP_NOT_FOUND.
func (s *Service) ListMessages(ctx context.Context, reviewerID, reportID uuid.UUID, params pagination.Params) (apigen.MessagePage, error) {
	var page apigen.MessagePage
	err := s.Transactor.Run(ctx, func(tx *gorm.DB, events *realtime.Batch) error {
		tripID, err := findReportedTripID(tx, reviewerID, reportID)
		if err != nil {
			return err
		}
		if page, err = trip.FindMessages(tx, tripID, params); err != nil {
			return err
		}
		return recordAction(tx, events, model.AuditEntry{ReviewerID: reviewerID, Action: apigen.AuditActionViewChat, ReportID: &reportID})
	})
	if err != nil {
		return apigen.MessagePage{}, fmt.Errorf("list chat of report %s: %w", reportID, err)
	}
	return page, nil
}

// StartCall returns the phone number of a party. The report need not be taken,
// so that an SOS is answered at once. It returns NOT_FOUND for another or an erased user.
func (s *Service) StartCall(ctx context.Context, reviewerID, reportID, userID uuid.UUID) (apigen.CallTarget, error) {
	var user model.User
	err := s.Transactor.Run(ctx, func(tx *gorm.DB, events *realtime.Batch) (err error) {
		if err := requireParty(tx, reviewerID, reportID, userID); err != nil {
			return err
		}
		if user, err = database.TakeOr[model.User](tx.Where("id = ? AND erased_at IS NULL", userID), errNotParty); err != nil {
			return err
		}
		return recordAction(tx, events, model.AuditEntry{
			ReviewerID: reviewerID, Action: apigen.AuditActionCallUser, ReportID: &reportID, SubjectID: &userID,
		})
	})
	if err != nil {
		return apigen.CallTarget{}, fmt.Errorf("call party of report %s: %w", reportID, err)
	}
	return apigen.CallTarget{Phone: user.Phone}, nil
}

// EndTrip ends a report's trip without fare or commission. It returns TRIP_NOT_FOUND or TRIP_ENDED.
func (s *Service) EndTrip(ctx context.Context, reviewerID, reportID uuid.UUID, reason string) error {
	err := s.Transactor.Run(ctx, func(tx *gorm.DB, events *realtime.Batch) error {
		tripID, err := findReportedTripID(tx, reviewerID, reportID)
		if err != nil {
			return err
		}
		if err := s.Trips.EndAsReviewer(tx, events, tripID); err != nil {
			return err
		}
		return recordAction(tx, events, model.AuditEntry{
			ReviewerID: reviewerID, Action: apigen.AuditActionEndTrip, ReportID: &reportID, Note: reason,
		})
	})
	if err != nil {
		return fmt.Errorf("end trip of report %s: %w", reportID, err)
	}
	return nil
}

func findReportedTripID(db *gorm.DB, reviewerID, reportID uuid.UUID) (uuid.UUID, error) {
	report, err := findReport(db, reviewerID, reportID)
	if err != nil {
		return uuid.Nil, err
	}
	if report.TripID == nil {
		return uuid.Nil, errNoTrip
	}
	return *report.TripID, nil
}

func requireParty(db *gorm.DB, reviewerID, reportID, userID uuid.UUID) error {
	report, err := findReport(db, reviewerID, reportID)
	if err == nil && !slices.Contains(listPartyIDs(report), userID) {
		return errNotParty
	}
	return err
}
