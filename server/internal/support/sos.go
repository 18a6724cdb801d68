package support

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/account"
	"saheli/server/internal/apigen"
	"saheli/server/internal/database"
	"saheli/server/internal/model"
	"saheli/server/internal/realtime"
)

const sosPeriodAfterTrip = 30 * time.Minute

// RaiseSOS opens her one urgent report on a trip, or reopens it if it is closed,
// and stores her latest position. It returns TRIP_NOT_FOUND or SOS_EXPIRED.
func (s *Service) RaiseSOS(ctx context.Context, authorID, tripID uuid.UUID, input apigen.SosInput) (apigen.Report, error) {
	var report model.Report
	err := s.Transactor.Run(ctx, func(tx *gorm.DB, events *realtime.Batch) error {
		if _, err := account.LockOpenUser(tx, authorID); err != nil {
			return err
		}
		trip, err := findOwnTrip(tx, authorID, tripID, errTripNotFound)
		if err != nil {
			return err
		}
		if isSOSExpired(trip, input, s.Clock.Now()) {
			return errSOSExpired
		}
		reportID, err := s.ensureUnclosedSOS(tx, events, trip, authorID)
		if err != nil {
			return err
		}
		if input.Lat != nil && input.Lng != nil {
			if err := updateReport(tx, reportID, map[string]any{"lat": *input.Lat, "lng": *input.Lng}); err != nil {
				return err
			}
		}
		if err := whereOwnReport(tx, authorID, reportID).Take(&report).Error; err != nil {
			return err
		}
		AnnounceReport(events, report)
		return nil
	})
	if err != nil {
		return apigen.Report{}, fmt.Errorf("raise SOS on trip %s: %w", tripID, err)
	}
	return NewReportView(report), nil
}

// isSOSExpired judges by when she pressed the button, however long the network delayed the alert.
func isSOSExpired(trip model.Trip, input apigen.SosInput, now time.Time) bool {
	pressedAt := now
	if input.AgeS != nil {
		pressedAt = now.Add(-time.Duration(*input.AgeS) * time.Second)
	}
	return trip.EndedAt != nil && pressedAt.Sub(*trip.EndedAt) > sosPeriodAfterTrip
}

// ensureUnclosedSOS returns the id of her SOS report on trip. Creating or
// reopening it notifies the reviewers and schedules the escalation.
func (s *Service) ensureUnclosedSOS(tx *gorm.DB, events *realtime.Batch, trip model.Trip, authorID uuid.UUID) (uuid.UUID, error) {
	report, err := database.TakeOptional[model.Report](
		tx.Clauses(database.ForUpdate).Where("trip_id = ? AND user_id = ? AND source = 'sos'", trip.ID, authorID))
	switch {
	case err != nil:
		return uuid.Nil, err
	case report == nil:
		report = new(newTripReport(trip, authorID, apigen.ReportSourceSos))
		err = tx.Create(report).Error
	case report.Status == apigen.ReportStatusClosed:
		err = reopenReport(tx, report.ID)
	default:
		return report.ID, nil
	}
	if err != nil {
		return uuid.Nil, err
	}
	if err := updateReport(tx, report.ID, map[string]any{"escalate_at": s.Clock.Now().Add(escalationDelay)}); err != nil {
		return uuid.Nil, err
	}
	return report.ID, notifyReviewers(tx, events, trip, report.ID)
}

// notifyReviewers leaves out a reviewer who is on the trip, since the other party must not learn of the alert.
func notifyReviewers(tx *gorm.DB, events *realtime.Batch, trip model.Trip, reportID uuid.UUID) error {
	var reviewerIDs []uuid.UUID
	err := tx.Model(&model.User{}).
		Where(`roles @> '["reviewer"]' AND deleted_at IS NULL AND suspension_reason IS NULL`).
		Where("id NOT IN (?, ?)", trip.PassengerID, trip.CaptainID).
		Pluck("id", &reviewerIDs).Error
	for _, reviewerID := range reviewerIDs {
		events.Notify(reviewerID, apigen.Notification{Kind: apigen.NotificationKindSos, ReportID: &reportID})
	}
	return err
}
