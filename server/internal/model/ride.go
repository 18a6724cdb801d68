package model

import (
	"time"

	"github.com/google/uuid"

	"saheli/server/internal/apigen"
	"saheli/server/internal/geo"
)

// Location is a point and the address that the passenger chose for it.
type Location struct {
	Lat     float64
	Lng     float64
	Address string
}

// Point returns the coordinates of the location.
func (l Location) Point() geo.Point {
	return geo.Point{Lat: l.Lat, Lng: l.Lng}
}

// NewView returns the exact location.
func (l Location) NewView() apigen.Location {
	return apigen.Location{Lat: l.Lat, Lng: l.Lng, Address: l.Address}
}

// RideRequest is a booking. It also holds the route of the trip that results from it.
type RideRequest struct {
	ID           uuid.UUID
	PassengerID  uuid.UUID
	Pickup       Location `gorm:"embedded;embeddedPrefix:pickup_"`
	PickupCell   int32
	PickupNote   string
	Dropoff      Location `gorm:"embedded;embeddedPrefix:dropoff_"`
	VehicleType  apigen.VehicleType
	DistanceM    int
	DurationS    int
	EstimateFare int
	OfferedFare  int
	Status       apigen.RequestStatus
	CreatedAt    time.Time
	ExpiresAt    time.Time
	ErasedAt     *time.Time
}

// Offer is a captain's price for a request.
type Offer struct {
	ID        uuid.UUID
	RequestID uuid.UUID
	CaptainID uuid.UUID
	Price     int
	EtaS      int
	Status    apigen.OfferStatus
	CreatedAt time.Time
	ExpiresAt time.Time
}

// Trip is an accepted offer. It is active until EndedAt is set.
type Trip struct {
	ID              uuid.UUID
	RequestID       uuid.UUID
	PassengerID     uuid.UUID
	CaptainID       uuid.UUID
	VehicleID       uuid.UUID
	Code            string
	Fare            int
	Commission      int
	Status          apigen.TripStatus
	CashCollected   *bool
	CancelledBy     *apigen.Role
	CancelReason    *apigen.CancelReason
	CancelCounted   bool
	RatingSkipCount int
	CreatedAt       time.Time
	ArrivedAt       *time.Time
	StartedAt       *time.Time
	EndedAt         *time.Time
}

// OtherPartyID returns the participant who is not userID.
func (t Trip) OtherPartyID(userID uuid.UUID) uuid.UUID {
	if userID == t.PassengerID {
		return t.CaptainID
	}
	return t.PassengerID
}

// GetRole returns the role of a participant in the trip.
func (t Trip) GetRole(userID uuid.UUID) apigen.Role {
	if userID == t.PassengerID {
		return apigen.RolePassenger
	}
	return apigen.RoleCaptain
}

// LocationPing is a captain's position during a trip.
type LocationPing struct {
	TripID     uuid.UUID `gorm:"primaryKey"`
	RecordedAt time.Time `gorm:"primaryKey"`
	CaptainID  uuid.UUID
	Lat        float64
	Lng        float64
	Heading    float64
}

// Message is one chat message of a trip.
type Message struct {
	ID       uuid.UUID
	TripID   uuid.UUID
	SenderID uuid.UUID
	Body     string
	SentAt   time.Time
	ReadAt   *time.Time
}

// Rating is a passenger's rating of a completed trip.
type Rating struct {
	TripID    uuid.UUID `gorm:"primaryKey"`
	RaterID   uuid.UUID
	RateeID   uuid.UUID
	Stars     int
	Tags      []apigen.RatingTag `gorm:"serializer:json"`
	Comment   string
	CreatedAt time.Time
}

// TripShare is a link to a trip's live page. Only the hash of its token is stored.
type TripShare struct {
	TokenHash []byte `gorm:"primaryKey"`
	TripID    uuid.UUID
	UserID    uuid.UUID
	CreatedAt time.Time
}

// MatchBlock keeps a captain away from a passenger's requests.
type MatchBlock struct {
	PassengerID uuid.UUID `gorm:"primaryKey"`
	CaptainID   uuid.UUID `gorm:"primaryKey"`
}
