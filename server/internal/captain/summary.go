package captain

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/apigen"
	"saheli/server/internal/model"
)

// SummaryColumns selects a SummaryRow from a query that has the table vehicles and SummaryJoins.
const (
	SummaryColumns = `captain_users.id AS captain_user_id, captain_users.name AS captain_name, photo_id, rating_sum, rating_count,
		vehicles.type, make, model, colour, plate, year`
	SummaryJoins = `JOIN captain_profiles ON captain_profiles.user_id = vehicles.captain_id
		JOIN users AS captain_users ON captain_users.id = vehicles.captain_id`
)

// SummaryRow is a captain with one of her vehicles.
type SummaryRow struct {
	CaptainUserID uuid.UUID
	CaptainName   string
	PhotoID       *uuid.UUID
	RatingSum     int
	RatingCount   int
	Vehicle       apigen.Vehicle `gorm:"embedded"`
}

// LoadSummariesByCaptain returns, in one query, each captain with her current vehicle, keyed by captain id.
func LoadSummariesByCaptain(db *gorm.DB, captainIDs []uuid.UUID) (map[uuid.UUID]apigen.CaptainSummary, error) {
	var rows []SummaryRow
	err := db.Table("vehicles").Select(SummaryColumns).Joins(SummaryJoins).
		Where("captain_id IN ? AND retired_at IS NULL", captainIDs).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("load captain summaries: %w", err)
	}
	summaries := make(map[uuid.UUID]apigen.CaptainSummary, len(rows))
	for _, row := range rows {
		summaries[row.CaptainUserID] = row.NewView()
	}
	return summaries, nil
}

// NewView returns the captain as a passenger sees her.
func (row SummaryRow) NewView() apigen.CaptainSummary {
	summary := apigen.CaptainSummary{
		ID:          row.CaptainUserID,
		Name:        row.CaptainName,
		PhotoURL:    getPhotoURL(row.PhotoID),
		RatingCount: row.RatingCount,
		Vehicle:     row.Vehicle,
	}
	if row.RatingCount > 0 {
		summary.RatingAvg = new(float64(row.RatingSum) / float64(row.RatingCount))
	}
	return summary
}

func newVehicleView(vehicle model.Vehicle) apigen.Vehicle {
	return apigen.Vehicle{
		Type:   vehicle.Type,
		Make:   vehicle.Make,
		Model:  vehicle.Model,
		Colour: vehicle.Colour,
		Plate:  vehicle.Plate,
		Year:   vehicle.Year,
	}
}
