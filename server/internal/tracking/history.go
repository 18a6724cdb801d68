package tracking

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/apigen"
	"saheli/server/internal/database"
)

const (
	pingRetention = 30 * 24 * time.Hour
	// deletionBatchSize keeps each statement within the statement timeout.
	deletionBatchSize = 50_000
)

// FindLastTripPosition returns the last stored ping of a trip, or nil.
func FindLastTripPosition(db *gorm.DB, tripID uuid.UUID) (*apigen.CaptainPosition, error) {
	return database.TakeOptional[apigen.CaptainPosition](db.Table("location_pings").Where("trip_id = ?", tripID).Order("recorded_at DESC"))
}

// ListTripPoints returns the stored pings of a trip, oldest first.
func ListTripPoints(db *gorm.DB, tripID uuid.UUID) ([]apigen.Point, error) {
	points := []apigen.Point{}
	err := db.Table("location_pings").Select("lat, lng").Where("trip_id = ?", tripID).Order("recorded_at").Find(&points).Error
	return points, err
}

// DeleteOldPings deletes trip pings after 30 days, unless an unclosed report refers to their trip.
func (s *Service) DeleteOldPings(ctx context.Context) error {
	for {
		result := s.DB.WithContext(ctx).Exec(`
			DELETE FROM location_pings WHERE ctid = ANY(ARRAY(
				SELECT ctid FROM location_pings AS ping
				WHERE recorded_at < $1
				  AND NOT EXISTS (SELECT FROM reports WHERE trip_id = ping.trip_id AND status <> 'closed')
				LIMIT $2 FOR UPDATE SKIP LOCKED))`, s.Clock.Now().Add(-pingRetention), deletionBatchSize)
		if result.Error != nil || result.RowsAffected < deletionBatchSize {
			return result.Error
		}
	}
}

// EraseUserData deletes a user's availability and position, and the pings of her trips in either role.
func EraseUserData(tx *gorm.DB, userID uuid.UUID) error {
	err := database.ExecAll(tx, userID,
		"DELETE FROM captain_availabilities WHERE captain_id = $1",
		"DELETE FROM captain_positions WHERE captain_id = $1",
		"DELETE FROM location_pings WHERE trip_id IN (SELECT id FROM trips WHERE passenger_id = $1 OR captain_id = $1)",
	)
	if err != nil {
		return fmt.Errorf("erase positions: %w", err)
	}
	return nil
}
