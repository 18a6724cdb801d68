package trip

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/apigen"
	"saheli/server/internal/captain"
	"saheli/server/internal/geo"
	"saheli/server/internal/model"
	"saheli/server/internal/tracking"
)

// viewRow is a trip with the columns of other tables that its views need.
type viewRow struct {
	Trip               model.Trip     `gorm:"embedded"`
	Pickup             model.Location `gorm:"embedded;embeddedPrefix:pickup_"`
	Dropoff            model.Location `gorm:"embedded;embeddedPrefix:dropoff_"`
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
			(SELECT count(*) FROM messages WHERE trip_id = trips.id AND sender_id <> ? AND read_at IS NULL) AS unread_message_count,
			(SELECT count(*) > 0 FROM trip_shares WHERE trip_id = trips.id AND user_id = ?) AS has_share`, viewerID, viewerID).
		Joins("JOIN ride_requests ON ride_requests.id = trips.request_id").
		Joins("JOIN users ON users.id = trips.passenger_id").
		Joins("LEFT JOIN ratings ON ratings.trip_id = trips.id")
}

// getNextStop returns the pickup until the captain has arrived there, then the drop-off.
func (row viewRow) getNextStop() geo.Point {
	if row.Trip.Status == apigen.TripStatusHeading {
		return row.Pickup.Point()
	}
	return row.Dropoff.Point()
}

func (s *Service) loadView(db *gorm.DB, viewerID uuid.UUID, row viewRow) (apigen.Trip, error) {
	views, err := s.loadViews(db, viewerID, []viewRow{row})
	if err != nil {
		return apigen.Trip{}, err
	}
	return views[0], nil
}

// loadViews runs one query for the captains, and one for the position if a trip is active.
func (s *Service) loadViews(db *gorm.DB, viewerID uuid.UUID, rows []viewRow) ([]apigen.Trip, error) {
	vehicleIDs := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		vehicleIDs[index] = row.Trip.VehicleID
	}
	captains, err := captain.LoadSummariesByVehicle(db, vehicleIDs)
	if err != nil {
		return nil, err
	}
	views := make([]apigen.Trip, len(rows))
	for index, row := range rows {
		view := s.newView(row, viewerID)
		view.Captain = captains[row.Trip.VehicleID]
		if row.Trip.EndedAt == nil {
			if view.CaptainPosition, err = tracking.FindCaptainPosition(db, row.Trip); err != nil {
				return nil, err
			}
		}
		views[index] = view
	}
	return views, nil
}

func (s *Service) newView(row viewRow, viewerID uuid.UUID) apigen.Trip {
	trip, role := row.Trip, apigen.RoleReviewer
	if viewerID != reviewerID {
		role = trip.GetRole(viewerID)
	}
	view := apigen.Trip{
		ID: trip.ID, RequestID: trip.RequestID, Status: trip.Status,
		Passenger: apigen.PassengerSummary{ID: trip.PassengerID, Name: row.PassengerName},
		DistanceM: row.DistanceM, DurationS: row.DurationS, Fare: trip.Fare, Commission: trip.Commission,
		UnreadMessageCount: row.UnreadMessageCount,
		IsShared:           row.HasShare && !isShareExpired(trip, s.Clock.Now()),
		CancelledBy:        trip.CancelledBy, CancelReason: getVisibleReason(trip, role),
		CreatedAt: trip.CreatedAt, ArrivedAt: trip.ArrivedAt, StartedAt: trip.StartedAt, EndedAt: trip.EndedAt,
	}
	if trip.EndedAt == nil {
		view.Code = &trip.Code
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
