package tracking

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/geo"
	"saheli/server/internal/model"
	"saheli/server/internal/realtime"
)

// SetOnline puts a locked, eligible captain online and stores her position at once.
func SetOnline(tx *gorm.DB, events *realtime.Batch, captainID uuid.UUID, point geo.Point, now time.Time) error {
	err := tx.Exec(`
		INSERT INTO captain_availabilities (captain_id, online) VALUES ($1, true)
		ON CONFLICT (captain_id) DO UPDATE SET online = true, locked_until = NULL`, captainID).Error
	if err != nil {
		return err
	}
	announceAvailability(events, captainID)
	return upsertPositions(tx, []model.LocationPing{{CaptainID: captainID, Lat: point.Lat, Lng: point.Lng, RecordedAt: now}})
}

// SetOffline takes a locked captain offline. It does not end her outstanding offer.
func SetOffline(tx *gorm.DB, events *realtime.Batch, captainID uuid.UUID) error {
	result := tx.Model(&model.CaptainAvailability{}).Where("captain_id = ? AND online", captainID).Update("online", false)
	if result.RowsAffected > 0 {
		announceAvailability(events, captainID)
	}
	return result.Error
}

// SetOfflineUntil takes a locked captain offline and keeps her from going online before lockedUntil.
func SetOfflineUntil(tx *gorm.DB, events *realtime.Batch, captainID uuid.UUID, lockedUntil time.Time) error {
	announceAvailability(events, captainID)
	return tx.Model(&model.CaptainAvailability{}).Where("captain_id = ?", captainID).
		Updates(map[string]any{"online": false, "locked_until": lockedUntil}).Error
}

func announceAvailability(events *realtime.Batch, captainID uuid.UUID) {
	InvalidateAssignment(events, captainID)
	events.Add(captainID, realtime.AccountUpdatedEvent)
}
