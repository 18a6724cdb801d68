// Package review lets reviewers work on reports and act on the trips, accounts
// and wallets behind them. Each action writes an audit entry in its transaction.
package review

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"saheli/server/internal/account"
	"saheli/server/internal/apperror"
	"saheli/server/internal/audit"
	"saheli/server/internal/database"
	"saheli/server/internal/model"
	"saheli/server/internal/places"
	"saheli/server/internal/realtime"
	"saheli/server/internal/support"
	"saheli/server/internal/trip"
)

var (
	errConflictOfInterest = apperror.New(http.StatusForbidden, "REVIEW_CONFLICT_OF_INTEREST", "action concerns the reviewer herself")
	errAlreadyTaken       = apperror.New(http.StatusConflict, "REPORT_ALREADY_TAKEN", "report is assigned to another reviewer")
	errNotTaken           = apperror.New(http.StatusConflict, "REPORT_NOT_TAKEN", "report has no assignee")
	errClosed             = apperror.New(http.StatusConflict, "REPORT_CLOSED", "report is closed")
	errNoTrip             = apperror.New(http.StatusNotFound, "TRIP_NOT_FOUND", "report has no trip")
	errNotParty           = apperror.ErrNotFound.WithMessage("user is not a party of the report")
)

// Service applies the rules for reviewers. Each method that takes a report id
// also returns the errors of findReport.
type Service struct {
	DB         *gorm.DB
	Clock      clockwork.Clock
	Transactor realtime.Transactor
	Accounts   *account.Service
	Trips      *trip.Service
	Places     *places.Index
}

// findReport returns REVIEW_CONFLICT_OF_INTEREST to the report's author, and
// REPORT_NOT_FOUND to the person reported, who must not learn that it exists.
func findReport(db *gorm.DB, reviewerID, reportID uuid.UUID) (model.Report, error) {
	query := db.Where("id = ? AND other_user_id IS DISTINCT FROM ?", reportID, reviewerID)
	report, err := database.TakeOr[model.Report](query, support.ErrReportNotFound)
	if err == nil && report.UserID == reviewerID {
		return report, errConflictOfInterest
	}
	return report, err
}

func lockReport(tx *gorm.DB, reviewerID, reportID uuid.UUID) (model.Report, error) {
	return findReport(tx.Clauses(database.ForUpdate), reviewerID, reportID)
}

// selectVisibleReports selects the reports that do not involve the reviewer.
func selectVisibleReports(db *gorm.DB, reviewerID uuid.UUID) *gorm.DB {
	return db.Model(&model.Report{}).Where("user_id <> ? AND other_user_id IS DISTINCT FROM ?", reviewerID, reviewerID)
}

// listPartyIDs returns the author, then the other party if the report has a trip.
func listPartyIDs(report model.Report) []uuid.UUID {
	if report.OtherUserID == nil {
		return []uuid.UUID{report.UserID}
	}
	return []uuid.UUID{report.UserID, *report.OtherUserID}
}

// recordAction audits an action and tells the reviewers that an audit trail changed.
func recordAction(tx *gorm.DB, events *realtime.Batch, entry model.AuditEntry) error {
	events.Add(realtime.Reviewers, realtime.ReviewUpdatedEvent)
	return audit.Record(tx, entry)
}
