package trip

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/apigen"
	"saheli/server/internal/captain"
	"saheli/server/internal/geo"
	"saheli/server/internal/model"
)

// viewRow is a trip with the columns of other tables that its views need.
type viewRow struct {
	Trip    model.Trip         `gorm:"embedded"`
	Pickup  model.Location     `gorm:"embedded;embeddedPrefix:pickup_"`
	Dropoff model.Location     `gorm:"embedded;embeddedPrefix:dropoff_"`
	Captain captain.SummaryRow `gorm:"embedded"`
	// Position is zero unless the trip is active.
	Position           apigen.CaptainPosition `gorm:"embedded;embeddedPrefix:position_"`
	PickupNote         string
	DistanceM          int
	DurationS          int
	ErasedAt           *time.Time
	PassengerName      string
	Stars              *int
	Tags               []apigen.RatingTag `gorm:"serializer:json"`
	Comment            *string
	UnreadMessageCount int
	HasShare           bool
}

func selectViewRows(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return db.Table("trips").
		Select(`trips.*, pickup_lat, pickup_lng, pickup_address, pickup_note, dropoff_lat, dropoff_lng, dropoff_address,
			distance_m, duration_s, ride_requests.erased_at, users.name AS passenger_name, stars, tags, comment,
			position.lat AS position_lat, position.lng AS position_lng, position.heading AS position_heading,
			position.recorded_at AS position_recorded_at, `+captain.SummaryColumns+`,
			(SELECT count(*) FROM messages WHERE trip_id = trips.id AND sender_id <> ? AND read_at IS NULL) AS unread_message_count,
			(SELECT count(*) > 0 FROM trip_shares WHERE trip_id = trips.id AND user_id = ?) AS has_share`, viewerID, viewerID).
		Joins("JOIN ride_requests ON ride_requests.id = trips.request_id").
		Joins("JOIN users ON users.id = trips.passenger_id").
		Joins("JOIN vehicles ON vehicles.id = trips.vehicle_id").Joins(captain.SummaryJoins).
		Joins("LEFT JOIN captain_positions AS position ON position.captain_id = trips.captain_id AND trips.ended_at IS NULL").
		Joins("LEFT JOIN ratings ON ratings.trip_id = trips.id")
}

// getNextStop returns the pickup until the captain has arrived there, then the drop-off.
func (row viewRow) getNextStop() geo.Point {
	if row.Trip.Status == apigen.TripStatusHeading {
		return row.Pickup.Point()
	}
	return row.Dropoff.Point()
}

func (s *Service) newView(row viewRow, viewerID uuid.UUID) apigen.Trip {
	trip, role := row.Trip, apigen.RoleReviewer
	if viewerID != reviewerID {
		role = trip.GetRole(viewerID)
	}
	view := apigen.Trip{
		ID: trip.ID, RequestID: trip.RequestID, Status: trip.Status,
		Passenger: apigen.PassengerSummary{ID: trip.PassengerID, Name: row.PassengerName},
		Captain:   row.Captain.NewView(),
		DistanceM: row.DistanceM, DurationS: row.DurationS, Fare: trip.Fare, Commission: trip.Commission,
		UnreadMessageCount: row.UnreadMessageCount,
		IsShared:           row.HasShare && !isShareExpired(trip, s.Clock.Now()),
		CancelledBy:        trip.CancelledBy, CancelReason: getVisibleReason(trip, role),
		CreatedAt: trip.CreatedAt, ArrivedAt: trip.ArrivedAt, StartedAt: trip.StartedAt, EndedAt: trip.EndedAt,
	}
	if trip.EndedAt == nil {
		view.Code = &trip.Code
	}
	if !row.Position.RecordedAt.IsZero() {
		row.Position.TripID = trip.ID
		view.CaptainPosition = &row.Position
	}
	// An unpaid fare opens a report, which the passenger must not learn of.
	if role != apigen.RolePassenger {
		view.CashCollected = trip.CashCollected
	}
	// A captain sees only her average, so that a passenger can rate her without fear.
	if role != apigen.RoleCaptain {
		view.RatingSkipCount = trip.RatingSkipCount
		if row.Stars != nil {
			view.Rating = &apigen.Rating{Stars: *row.Stars, Tags: &row.Tags, Comment: row.Comment}
		}
	}
	s.addLocations(&view, row, role)
	return view
}

func (s *Service) addLocations(view *apigen.Trip, row viewRow, role apigen.Role) {
	if row.ErasedAt != nil {
		return
	}
	if role == apigen.RoleCaptain && row.Trip.EndedAt != nil {
		view.Pickup, view.Dropoff = new(s.Places.NewAreaView(row.Pickup.Point())), new(s.Places.NewAreaView(row.Dropoff.Point()))
		return
	}
	view.Pickup, view.Dropoff = new(row.Pickup.NewView()), new(row.Dropoff.NewView())
	if row.PickupNote != "" {
		view.PickupNote = &row.PickupNote
	}
}
