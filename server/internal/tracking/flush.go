package tracking

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/geo"
	"saheli/server/internal/jobs"
	"saheli/server/internal/model"
)

const (
	flushInterval = 250 * time.Millisecond
	flushTimeout  = 5 * time.Second
)

// RunFlusher stores the buffered pings periodically, and once more when ctx ends.
func (s *Service) RunFlusher(ctx context.Context) {
	jobs.RepeatFlush(ctx, flushInterval, func(ctx context.Context) {
		if err := s.FlushPings(ctx); err != nil {
			s.Log.Error("storing pings failed", "error", err)
		}
	})
}

// FlushPings returns once every ping received before the call is stored. A
// failed batch is dropped, because each captain's next ping replaces it.
func (s *Service) FlushPings(ctx context.Context) error {
	s.flushMutex.Lock()
	defer s.flushMutex.Unlock()
	ctx, cancel := context.WithTimeout(ctx, flushTimeout)
	defer cancel()

	db, pings := s.DB.WithContext(ctx), s.buffer.drain()
	positionError := upsertPositions(db, pings)
	tripPings := slices.DeleteFunc(pings, func(ping model.LocationPing) bool { return ping.TripID == uuid.Nil })
	return errors.Join(positionError, appendTripPings(db, tripPings))
}

// upsertPositions sorts by captain id, so that the batches of two instances cannot
// deadlock. Its join skips a captain who was erased since her ping.
func upsertPositions(db *gorm.DB, pings []model.LocationPing) error {
	return insertPings(db, pings, `
		INSERT INTO captain_positions AS stored (captain_id, lat, lng, heading, cell, recorded_at)
		SELECT captain_id, lat, lng, heading, cell, recorded_at
		FROM `+pingRows+` JOIN captain_availabilities USING (captain_id)
		ORDER BY captain_id
		ON CONFLICT (captain_id) DO UPDATE SET lat = excluded.lat, lng = excluded.lng,
			heading = excluded.heading, cell = excluded.cell, recorded_at = excluded.recorded_at
		WHERE stored.recorded_at <= excluded.recorded_at`)
}

// appendTripPings skips a trip that was erased since its ping.
func appendTripPings(db *gorm.DB, pings []model.LocationPing) error {
	return insertPings(db, pings, `
		INSERT INTO location_pings (trip_id, recorded_at, captain_id, lat, lng, heading)
		SELECT trip_id, recorded_at, ping.captain_id, lat, lng, heading
		FROM `+pingRows+` JOIN trips ON trips.id = trip_id
		JOIN ride_requests ON ride_requests.id = request_id AND erased_at IS NULL
		ORDER BY trip_id
		ON CONFLICT DO NOTHING`)
}

// pingRows is the table that insertPings passes to its statement.
const pingRows = `unnest($1::uuid[], $2::uuid[], $3::float8[], $4::float8[], $5::float8[], $6::int[], $7::timestamptz[])
	AS ping (captain_id, trip_id, lat, lng, heading, cell, recorded_at)`

func insertPings(db *gorm.DB, pings []model.LocationPing, statement string) error {
	count := len(pings)
	if count == 0 {
		return nil
	}
	captainIDs, tripIDs := make([]uuid.UUID, count), make([]uuid.UUID, count)
	lats, lngs, headings := make([]float64, count), make([]float64, count), make([]float64, count)
	cells, times := make([]int32, count), make([]time.Time, count)
	for index, ping := range pings {
		captainIDs[index], tripIDs[index] = ping.CaptainID, ping.TripID
		lats[index], lngs[index], headings[index] = ping.Lat, ping.Lng, ping.Heading
		cells[index], times[index] = geo.Cell(geo.Point{Lat: ping.Lat, Lng: ping.Lng}), ping.RecordedAt
	}
	return db.Exec(statement, captainIDs, tripIDs, lats, lngs, headings, cells, times).Error
}
