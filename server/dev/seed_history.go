package main

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"saheli/server/dev/simulator"
	"saheli/server/internal/apigen"
	"saheli/server/internal/calendar"
	"saheli/server/test/apiclient"
)

const day = 24 * time.Hour

// seededTrip is a past trip of the test passenger. Without stars, she cancelled it.
type seededTrip struct {
	age             time.Duration
	captainPhone    string
	vehicleType     apigen.VehicleType
	pickup, dropoff apigen.Location
	stars           int
}

var seededTrips = []seededTrip{
	{
		age: 8*day + 3*time.Hour, captainPhone: simulator.CarCaptainPhone, vehicleType: apigen.VehicleTypeCar,
		pickup:  apigen.Location{Lat: 33.6926, Lng: 73.0048, Address: "F-10 Markaz"},
		dropoff: apigen.Location{Lat: 33.7036, Lng: 73.0528, Address: "PIMS Hospital"},
	},
	{
		age: 3*day + time.Hour, captainPhone: simulator.RickshawCaptainPhone, vehicleType: apigen.VehicleTypeRickshaw,
		pickup:  apigen.Location{Lat: 33.7125, Lng: 73.0620, Address: "Blue Area"},
		dropoff: apigen.Location{Lat: 33.6870, Lng: 73.0334, Address: "G-9 Markaz"},
		stars:   5,
	},
	{
		age: day + 2*time.Hour, captainPhone: simulator.CarCaptainPhone, vehicleType: apigen.VehicleTypeCar,
		pickup:  apigen.Location{Lat: 33.7112, Lng: 73.0403, Address: "F-8 Markaz"},
		dropoff: apigen.Location{Lat: 33.6444, Lng: 72.9910, Address: "NUST, H-12"},
		stars:   4,
	},
}

// historySeeder replays the past through the API with the clock set back, so
// that every row obeys the real rules.
type historySeeder struct {
	clock  *adjustableClock
	signIn simulator.SignInFunc
}

type apiCall struct {
	client apiclient.Client
	path   string
	body   any
}

func (s historySeeder) seed(ctx context.Context) error {
	defer s.clock.setOffset(0)
	passenger, err := s.signIn(ctx, passengerPhone)
	if err != nil {
		return err
	}
	var tripID uuid.UUID
	for _, trip := range seededTrips {
		s.clock.setOffset(-trip.age)
		if tripID, err = s.seedTrip(ctx, passenger, trip); err != nil {
			return err
		}
	}
	return s.seedReviewerWork(ctx, passenger, tripID)
}

func (s historySeeder) seedTrip(ctx context.Context, passenger apiclient.Client, seeded seededTrip) (uuid.UUID, error) {
	captain, err := s.signIn(ctx, seeded.captainPhone)
	if err != nil {
		return uuid.Nil, err
	}
	tripID, err := matchTrip(ctx, passenger, captain, seeded)
	if err != nil {
		return uuid.Nil, err
	}
	path := "/trips/" + tripID.String()
	calls := []apiCall{
		{captain, path + "/stage", apigen.StageInput{Status: apigen.TripStatusArrived}},
		{captain, path + "/stage", apigen.StageInput{Status: apigen.TripStatusOnTrip}},
		{captain, path + "/stage", apigen.StageInput{Status: apigen.TripStatusCompleted, CashCollected: new(true)}},
		{passenger, path + "/rating", apigen.Rating{Stars: seeded.stars}},
	}
	if seeded.stars == 0 {
		calls = []apiCall{{passenger, path + "/cancel", apigen.CancelInput{Reason: apigen.CancelReasonChangedPlans}}}
	}
	postError := s.postAtIntervals(ctx, calls)
	_, err = apiclient.Call[any](ctx, captain, "PUT", "/captain/availability", apigen.AvailabilityInput{Online: false})
	return tripID, errors.Join(postError, err)
}

func matchTrip(ctx context.Context, passenger, captain apiclient.Client, seeded seededTrip) (uuid.UUID, error) {
	availability := apigen.AvailabilityInput{Online: true, Lat: &seeded.pickup.Lat, Lng: &seeded.pickup.Lng}
	if _, err := apiclient.Call[any](ctx, captain, "PUT", "/captain/availability", availability); err != nil {
		return uuid.Nil, err
	}
	request, err := apiclient.BookRide(ctx, passenger, apigen.RideRequestInput{
		ID: uuid.New(), Pickup: seeded.pickup, Dropoff: seeded.dropoff, VehicleType: seeded.vehicleType,
	})
	if err != nil {
		return uuid.Nil, err
	}
	trip, err := apiclient.MatchRequest(ctx, passenger, captain, request)
	return trip.ID, err
}

// seedReviewerWork creates two reports, one of them answered, and a running bonus.
func (s historySeeder) seedReviewerWork(ctx context.Context, passenger apiclient.Client, tripID uuid.UUID) error {
	reviewer, err := s.signIn(ctx, reviewerPhone)
	if err != nil {
		return err
	}
	lostItemID, today := uuid.New(), calendar.StartOfDay(s.clock.Now())
	reviewPath := "/review/reports/" + lostItemID.String()
	return s.postAtIntervals(ctx, []apiCall{
		{passenger, "/reports", apigen.ReportInput{
			ID: uuid.New(), Category: apigen.ReportCategoryApp, Description: "My street does not show up when I search for it.",
		}},
		{passenger, "/reports", apigen.ReportInput{
			ID: lostItemID, Category: apigen.ReportCategoryLostItem, TripID: &tripID,
			Description: "I think I left a brown wallet on the back seat.",
		}},
		{reviewer, reviewPath + "/take", apigen.TakeInput{}},
		{reviewer, reviewPath + "/replies", apigen.AnswerInput{
			ID: uuid.New(), Body: "Farah has your wallet. She can bring it to NUST Gate 1 at 2 pm. Does that work for you?",
		}},
		{reviewer, "/review/bonuses", apigen.BonusInput{ID: uuid.New(), Rule: apigen.BonusRule{
			Title: "Monthly bonus", TargetTrips: 30, Reward: 1000, PeriodStart: today, PeriodEnd: today.Add(30 * day),
		}}},
	})
}

func (s historySeeder) postAtIntervals(ctx context.Context, calls []apiCall) error {
	for _, call := range calls {
		s.clock.advance(7 * time.Minute)
		if _, err := apiclient.Call[any](ctx, call.client, "POST", call.path, call.body); err != nil {
			return err
		}
	}
	return nil
}
