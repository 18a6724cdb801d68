package captain

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/apigen"
	"saheli/server/internal/model"
)

// Summaries maps a vehicle id or a captain id to a summary.
type Summaries map[uuid.UUID]apigen.CaptainSummary

type summaryRow struct {
	Vehicle     model.Vehicle `gorm:"embedded"`
	Name        string
	PhotoID     *uuid.UUID
	RatingSum   int
	RatingCount int
}

// LoadSummariesByVehicle returns, in one query, each vehicle with its captain, keyed by vehicle id.
func LoadSummariesByVehicle(db *gorm.DB, vehicleIDs []uuid.UUID) (Summaries, error) {
	query := db.Where("vehicles.id IN ?", vehicleIDs)
	return loadSummaries(query, func(vehicle model.Vehicle) uuid.UUID { return vehicle.ID })
}

// LoadSummariesByCaptain returns, in one query, each captain with her current vehicle, keyed by captain id.
func LoadSummariesByCaptain(db *gorm.DB, captainIDs []uuid.UUID) (Summaries, error) {
	query := db.Where("captain_id IN ? AND retired_at IS NULL", captainIDs)
	return loadSummaries(query, func(vehicle model.Vehicle) uuid.UUID { return vehicle.CaptainID })
}

func loadSummaries(query *gorm.DB, getKey func(model.Vehicle) uuid.UUID) (Summaries, error) {
	var rows []summaryRow
	err := query.Table("vehicles").
		Select("vehicles.*, name, photo_id, rating_sum, rating_count").
		Joins("JOIN captain_profiles ON user_id = captain_id").
		Joins("JOIN users ON users.id = captain_id").
		Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("load captain summaries: %w", err)
	}
	summaries := make(Summaries, len(rows))
	for _, row := range rows {
		summaries[getKey(row.Vehicle)] = newSummary(row)
	}
	return summaries, nil
}

func newSummary(row summaryRow) apigen.CaptainSummary {
	summary := apigen.CaptainSummary{
		ID:          row.Vehicle.CaptainID,
		Name:        row.Name,
		PhotoURL:    getPhotoURL(row.PhotoID),
		RatingCount: row.RatingCount,
		Vehicle:     newVehicleView(row.Vehicle),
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
