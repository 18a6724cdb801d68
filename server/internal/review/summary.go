package review

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/apigen"
	"saheli/server/internal/geo"
	"saheli/server/internal/model"
	"saheli/server/internal/support"
)

// buildSummaries adds the names of the people on each report, with one query.
func (s *Service) buildSummaries(db *gorm.DB, reports []model.Report) ([]apigen.ReviewReport, error) {
	var userIDs []uuid.UUID
	for _, report := range reports {
		userIDs = append(userIDs, listPartyIDs(report)...)
		if report.AssigneeID != nil {
			userIDs = append(userIDs, *report.AssigneeID)
		}
	}
	var users []apigen.UserSummary
	if err := db.Model(&model.User{}).Where("id IN ?", userIDs).Find(&users).Error; err != nil {
		return nil, fmt.Errorf("load names of report parties: %w", err)
	}
	usersByID := make(map[uuid.UUID]*apigen.UserSummary, len(users))
	for _, user := range users {
		usersByID[user.ID] = &user
	}

	summaries := make([]apigen.ReviewReport, len(reports))
	for index, report := range reports {
		summary := apigen.ReviewReport{
			Report:   support.NewReportView(report),
			Author:   *usersByID[report.UserID],
			Position: s.describePosition(report),
		}
		if report.OtherUserID != nil {
			summary.OtherParty = usersByID[*report.OtherUserID]
		}
		if report.AssigneeID != nil {
			summary.Assignee = usersByID[*report.AssigneeID]
		}
		summaries[index] = summary
	}
	return summaries, nil
}

// describePosition returns the position of an SOS with the name of the nearest place, if any.
func (s *Service) describePosition(report model.Report) *apigen.Location {
	if report.Lat == nil || report.Lng == nil {
		return nil
	}
	position := apigen.Location{Lat: *report.Lat, Lng: *report.Lng}
	if place, ok := s.Places.Reverse(geo.Point{Lat: position.Lat, Lng: position.Lng}); ok {
		position.Address, position.AddressUr = place.Name.English, place.Name.OptionalUrdu()
	}
	return &position
}
