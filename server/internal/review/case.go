package review

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/apigen"
	"saheli/server/internal/audit"
	"saheli/server/internal/model"
	"saheli/server/internal/support"
	"saheli/server/internal/tracking"
	"saheli/server/internal/wallet"
)

const (
	maxEarlierReportCount = 20
	// maxPingCount bounds the response for a trip that has been stuck for hours.
	maxPingCount = 1000
)

// GetCase returns a report with its thread, trip, parties and audit trail. It
// leaves out the chat and the phone numbers, whose views are audited.
func (s *Service) GetCase(ctx context.Context, reviewerID, reportID uuid.UUID) (apigen.ReviewCase, error) {
	db := s.DB.WithContext(ctx)
	report, err := findReport(db, reviewerID, reportID)
	if err != nil {
		return apigen.ReviewCase{}, err
	}
	reviewCase, err := s.buildCase(db, reviewerID, report)
	if err != nil {
		return apigen.ReviewCase{}, fmt.Errorf("load case %s: %w", reportID, err)
	}
	return reviewCase, nil
}

func (s *Service) buildCase(db *gorm.DB, reviewerID uuid.UUID, report model.Report) (apigen.ReviewCase, error) {
	summaries, err := s.buildSummaries(db, []model.Report{report})
	if err != nil {
		return apigen.ReviewCase{}, err
	}
	reviewCase := apigen.ReviewCase{Summary: summaries[0], Pings: []apigen.Point{}}
	if reviewCase.Replies, err = support.ListReplies(db, report.ID); err != nil {
		return reviewCase, err
	}
	if reviewCase.AuditEntries, err = audit.ListByReport(db, report.ID); err != nil {
		return reviewCase, err
	}
	if report.TripID != nil {
		trip, err := s.Trips.GetReviewerView(db, *report.TripID)
		if err != nil {
			return reviewCase, err
		}
		reviewCase.Trip = &trip
		pings, err := tracking.ListTripPoints(db, trip.ID)
		if err != nil {
			return reviewCase, err
		}
		reviewCase.Pings = samplePings(pings)
	}
	for _, userID := range listPartyIDs(report) {
		party, err := loadParty(db, userID, reviewCase.Trip)
		if err != nil {
			return reviewCase, err
		}
		if party.EarlierReports, err = s.listOtherReports(db, reviewerID, userID, report.ID); err != nil {
			return reviewCase, err
		}
		reviewCase.Parties = append(reviewCase.Parties, party)
	}
	return reviewCase, nil
}

// samplePings returns at most maxPingCount evenly spaced pings, with the first and the last.
func samplePings(pings []apigen.Point) []apigen.Point {
	if len(pings) <= maxPingCount {
		return pings
	}
	sampled := make([]apigen.Point, maxPingCount)
	for index := range sampled {
		sampled[index] = pings[index*(len(pings)-1)/(maxPingCount-1)]
	}
	return sampled
}

func loadParty(db *gorm.DB, userID uuid.UUID, trip *apigen.Trip) (apigen.ReviewParty, error) {
	var user model.User
	if err := db.Where("id = ?", userID).Take(&user).Error; err != nil {
		return apigen.ReviewParty{}, err
	}
	party := apigen.ReviewParty{
		ID:               user.ID,
		Name:             user.Name,
		Role:             getPartyRole(user, trip),
		SuspensionReason: user.SuspensionReason,
		IsDeleted:        user.DeletedAt != nil,
	}
	if user.HasRole(apigen.RoleCaptain) {
		balance, err := wallet.GetBalance(db, userID)
		if err != nil {
			return party, err
		}
		party.Balance = &balance
	}
	err := db.Raw("SELECT count(*) FROM trips WHERE passenger_id = ? AND cancelled_by = 'passenger' AND cancel_counted", userID).
		Scan(&party.LateCancellationCount).Error
	return party, err
}

// getPartyRole returns her role on the trip, or her active role if the report has no trip.
func getPartyRole(user model.User, trip *apigen.Trip) apigen.Role {
	isCaptain := user.IsActingAs(apigen.RoleCaptain)
	if trip != nil {
		isCaptain = trip.Captain.ID == user.ID
	}
	if isCaptain {
		return apigen.RoleCaptain
	}
	return apigen.RolePassenger
}

// listOtherReports returns the latest reports by or about a user, apart from excludedID.
func (s *Service) listOtherReports(db *gorm.DB, reviewerID, userID, excludedID uuid.UUID) ([]apigen.ReviewReport, error) {
	var reports []model.Report
	err := selectVisibleReports(db, reviewerID).
		Where("? IN (user_id, other_user_id) AND id <> ?", userID, excludedID).
		Order("number DESC").Limit(maxEarlierReportCount).Find(&reports).Error
	if err != nil {
		return nil, err
	}
	return s.buildSummaries(db, reports)
}
