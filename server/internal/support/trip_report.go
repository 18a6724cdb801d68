package support

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/apigen"
	"saheli/server/internal/model"
)

// OpenTripReport stores the report that a safety cancellation, an early end or an
// unpaid fare opens, with trip.CancelReason. The caller passes it to AnnounceReport.
func OpenTripReport(tx *gorm.DB, trip model.Trip, authorID uuid.UUID, source apigen.ReportSource) (model.Report, error) {
	report := newTripReport(trip, authorID, source)
	report.CancelReason = trip.CancelReason
	if err := tx.Create(&report).Error; err != nil {
		return report, fmt.Errorf("open %s report on trip %s: %w", source, trip.ID, err)
	}
	return report, nil
}

func newTripReport(trip model.Trip, authorID uuid.UUID, source apigen.ReportSource) model.Report {
	return model.Report{
		ID:          uuid.New(),
		UserID:      authorID,
		TripID:      &trip.ID,
		OtherUserID: new(trip.OtherPartyID(authorID)),
		Category:    getSourceCategory(source),
		Source:      source,
		Status:      apigen.ReportStatusOpen,
	}
}

func getSourceCategory(source apigen.ReportSource) apigen.ReportCategory {
	switch source {
	case apigen.ReportSourceSos, apigen.ReportSourceSafetyCancellation:
		return apigen.ReportCategorySafety
	case apigen.ReportSourceUnpaidFare:
		return apigen.ReportCategoryFare
	default:
		return apigen.ReportCategoryOther
	}
}
