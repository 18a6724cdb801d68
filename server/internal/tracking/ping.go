package tracking

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"saheli/server/internal/apigen"
	"saheli/server/internal/apperror"
	"saheli/server/internal/geo"
	"saheli/server/internal/model"
	"saheli/server/internal/realtime"
)

const (
	maxHeadingDegrees = 360
	maxPingAgeMs      = 3_600_000
)

// RecordPing queues a ping for the next flush, and forwards it at once to the
// passenger of the captain's trip. It returns INVALID_INPUT,
// POINT_OUTSIDE_PAKISTAN, or CAPTAIN_OFFLINE unless she is online or on a trip.
func (s *Service) RecordPing(_ context.Context, captainID uuid.UUID, input apigen.PingInput) error {
	if err := validatePing(input); err != nil {
		return err
	}
	now := s.Clock.Now()
	current, err := s.Assignments.get(s.DB, captainID, now)
	if err != nil {
		return fmt.Errorf("load assignment of captain %s: %w", captainID, err)
	}
	isOnTrip := current.TripID != uuid.Nil
	if !current.Online && !isOnTrip {
		return ErrCaptainOffline
	}

	ping := model.LocationPing{
		TripID: current.TripID, CaptainID: captainID, Lat: input.Lat, Lng: input.Lng, Heading: input.Heading,
		RecordedAt: now.Add(-time.Duration(input.AgeMs) * time.Millisecond),
	}
	if isNewest := s.buffer.add(ping); isNewest && isOnTrip {
		s.Events.Publish(current.PassengerID, realtime.Event{Type: "ping", Data: apigen.CaptainPosition{
			TripID: ping.TripID, Lat: ping.Lat, Lng: ping.Lng, Heading: ping.Heading, RecordedAt: ping.RecordedAt,
		}})
	}
	return nil
}

// EvictIdleCaptains frees the memory held for captains who have stopped sending pings.
func (s *Service) EvictIdleCaptains(context.Context) error {
	now := s.Clock.Now()
	s.Assignments.evictExpired(now)
	s.buffer.evictBefore(now.Add(-maxPingAgeMs * time.Millisecond))
	return nil
}

// validatePing repeats the limits of PingInput, because socket frames bypass the schema validator.
func validatePing(input apigen.PingInput) error {
	if input.Heading < 0 || input.Heading > maxHeadingDegrees {
		return apperror.ErrInvalidInput.WithField("heading").WithRange(0, maxHeadingDegrees)
	}
	if input.AgeMs < 0 || input.AgeMs > maxPingAgeMs {
		return apperror.ErrInvalidInput.WithField("ageMs").WithRange(0, maxPingAgeMs)
	}
	if !geo.IsInPakistanBounds(geo.Point{Lat: input.Lat, Lng: input.Lng}) {
		return geo.ErrOutsidePakistan
	}
	return nil
}
