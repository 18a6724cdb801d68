package model

import (
	"time"

	"github.com/google/uuid"

	"saheli/server/internal/apigen"
)

// Upload is a stored photo. Path is relative to the upload directory.
type Upload struct {
	ID        uuid.UUID
	OwnerID   uuid.UUID
	Kind      apigen.UploadKind
	Path      string
	CreatedAt time.Time
}

// CaptainProfile is a captain's application and rating. Its personal fields are nil after erasure.
type CaptainProfile struct {
	UserID       uuid.UUID  `gorm:"primaryKey"`
	CNIC         *string    `gorm:"column:cnic"`
	DOB          *time.Time `gorm:"column:dob"`
	PhotoID      *uuid.UUID
	SelfieID     *uuid.UUID
	Status       apigen.CaptainStatus
	RejectReason *string
	RatingSum    int
	RatingCount  int
	SubmittedAt  time.Time
}

// Vehicle is a captain's current vehicle until RetiredAt is set.
type Vehicle struct {
	ID        uuid.UUID
	CaptainID uuid.UUID
	Type      apigen.VehicleType
	Make      string
	Model     string
	Colour    string
	Plate     string
	Year      int
	RetiredAt *time.Time
}

// CaptainAvailability is the online toggle and the cancellation lock.
type CaptainAvailability struct {
	CaptainID   uuid.UUID `gorm:"primaryKey"`
	Online      bool
	LockedUntil *time.Time
}

// CaptainPosition is a captain's latest ping.
type CaptainPosition struct {
	CaptainID  uuid.UUID `gorm:"primaryKey"`
	Lat        float64
	Lng        float64
	Heading    float64
	Cell       int32
	RecordedAt time.Time
}
