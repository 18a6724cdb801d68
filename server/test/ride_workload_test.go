package test

import (
	"context"
	"errors"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saheli/server/internal/apigen"
	"saheli/server/internal/apperror"
	"saheli/server/test/apiclient"
	"saheli/server/test/fixture"
)

const (
	workloadPairCount = 3
	// attemptInterval keeps each user below her rate limit, so that only a fault fails a call.
	attemptInterval = 50 * time.Millisecond
)

// retryableCodes are the refusals that the app retries, and those after which its users offer or accept again.
var retryableCodes = []apigen.ErrorCode{
	"INTERNAL", "UNAVAILABLE", "RATE_LIMITED",
	"CAPTAIN_OFFLINE", "CAPTAIN_UNAVAILABLE", "OFFER_ALREADY_OUTSTANDING", "OFFER_EXPIRED",
}

// rideWorkload completes rides with chat, concurrently, until requireInvariants.
type rideWorkload struct {
	env        *testEnv
	pairs      []*ridePair
	isStopping atomic.Bool
	running    sync.WaitGroup
}

// ridePair is a passenger and a captain, with the writes that the server has acknowledged to them.
type ridePair struct {
	passenger, captain actor
	// baseURLs are the instances to call. A failed call moves the first one to the end.
	baseURLs   []string
	messageIDs []uuid.UUID
	rideCount  atomic.Int32
	retryCount atomic.Int32
}

// startWorkload sends rides to the instances at baseURLs, and returns once each pair has completed one.
func (env *testEnv) startWorkload(t *testing.T, baseURLs ...string) *rideWorkload {
	workload := &rideWorkload{env: env}
	t.Cleanup(workload.running.Wait)
	for range workloadPairCount {
		captain := env.createCaptain(t, func(c *fixture.Captain) { c.Balance = 1_000_000 })
		pair := &ridePair{passenger: env.createPassenger(t), captain: captain, baseURLs: baseURLs}
		workload.pairs = append(workload.pairs, pair)
		workload.running.Go(func() {
			for !workload.isStopping.Load() {
				if !assert.NoError(t, pair.completeRide(t.Context())) {
					return
				}
			}
		})
	}
	workload.waitForRides(t)
	return workload
}

// waitForRides returns once each pair has completed another ride.
func (w *rideWorkload) waitForRides(t *testing.T) {
	t.Helper()
	for _, pair := range w.pairs {
		rideCount := pair.rideCount.Load()
		waitUntil(t, "another ride is completed", func() bool { return pair.rideCount.Load() > rideCount })
	}
}

// waitForRetries returns once a call of each pair has failed.
func (w *rideWorkload) waitForRetries(t *testing.T) {
	t.Helper()
	for _, pair := range w.pairs {
		waitUntil(t, "a call has failed", func() bool { return pair.retryCount.Load() > 0 })
	}
}

// requireInvariants lets each pair complete another ride, stops the workload and checks the database.
func (w *rideWorkload) requireInvariants(t *testing.T) {
	t.Helper()
	w.waitForRides(t)
	w.isStopping.Store(true)
	w.running.Wait()

	for _, violation := range []struct{ description, table, condition string }{
		{"request without exactly one trip", "ride_requests", "(SELECT count(*) FROM trips WHERE request_id = ride_requests.id) <> 1"},
		{"trip that is not completed", "trips", "status <> 'completed'"},
		{"trip without exactly one commission", "trips", `ARRAY[-commission] <> ARRAY(
			SELECT amount FROM wallet_transactions WHERE type = 'commission' AND trip_id = trips.id)`},
	} {
		assert.Zero(t, w.env.countRows(t, violation.table, violation.condition), violation.description)
	}
	w.env.requireBalancedLedgers(t)
	for _, pair := range w.pairs {
		// A second active trip of either person would add to this count.
		assert.EqualValues(t, pair.rideCount.Load(), w.env.countRows(t, "trips", "passenger_id = ? OR captain_id = ?", pair.passenger.id, pair.captain.id))
		var storedIDs []uuid.UUID
		require.NoError(t, w.env.db.Table("messages").Where("sender_id = ?", pair.passenger.id).Pluck("id", &storedIDs).Error)
		assert.ElementsMatch(t, pair.messageIDs, storedIDs)
	}
}

func (p *ridePair) completeRide(ctx context.Context) error {
	request := buildRequestInput()
	if err := p.post(ctx, p.passenger, "/requests", request); err != nil {
		return err
	}
	var ride testRide
	err := p.retry(ctx, func() (err error) {
		ride.trip, err = p.matchRequest(ctx, request)
		return err
	})
	if err != nil {
		return err
	}
	for _, status := range []apigen.TripStatus{apigen.TripStatusArrived, apigen.TripStatusOnTrip, apigen.TripStatusCompleted} {
		message := apigen.MessageInput{ID: uuid.New(), Body: "I am at gate 2"}
		if err := p.post(ctx, p.passenger, ride.getPath("/messages"), message); err != nil {
			return err
		}
		p.messageIDs = append(p.messageIDs, message.ID)
		if err := p.post(ctx, p.captain, ride.getPath("/stage"), apigen.StageInput{Status: status}); err != nil {
			return err
		}
	}
	p.rideCount.Add(1)
	return nil
}

// matchRequest resumes from the passenger's state, because a call that failed may have committed.
func (p *ridePair) matchRequest(ctx context.Context, request apigen.RideRequestInput) (apigen.Trip, error) {
	passenger, captain := p.getClient(p.passenger), p.getClient(p.captain)
	state, err := apiclient.Call[apigen.State](ctx, passenger, "GET", "/me/state", nil)
	switch {
	case err != nil:
		return apigen.Trip{}, err
	case state.Trip != nil:
		return *state.Trip, nil
	case len(state.Offers) > 0:
		return apiclient.Call[apigen.Trip](ctx, passenger, "POST", "/offers/"+state.Offers[0].ID.String()+"/accept", nil)
	}
	availability := apigen.AvailabilityInput{Online: true, Lat: &captainStart.Lat, Lng: &captainStart.Lng}
	if _, err := apiclient.Call[any](ctx, captain, "PUT", "/captain/availability", availability); err != nil {
		return apigen.Trip{}, err
	}
	return apiclient.MatchRequest(ctx, passenger, captain, apigen.RideRequest{ID: request.ID, OfferedFare: request.OfferedFare})
}

func (p *ridePair) post(ctx context.Context, caller actor, path string, body any) error {
	return p.retry(ctx, func() error {
		_, err := apiclient.Call[any](ctx, p.getClient(caller), "POST", path, body)
		return err
	})
}

func (p *ridePair) getClient(caller actor) apiclient.Client {
	client := caller.Client
	client.BaseURL = p.baseURLs[0]
	return client
}

// retry repeats attempt after a network error or one of retryableCodes, until ctx ends.
func (p *ridePair) retry(ctx context.Context, attempt func() error) error {
	for {
		time.Sleep(attemptInterval)
		err := attempt()
		refusal, isRefusal := errors.AsType[apperror.Error](err)
		if err == nil || ctx.Err() != nil || (isRefusal && !slices.Contains(retryableCodes, refusal.Detail.Code)) {
			return err
		}
		p.retryCount.Add(1)
		p.baseURLs = slices.Concat(p.baseURLs[1:], p.baseURLs[:1])
	}
}

// lockWallets suspends each trip completion between the update of its trip and its commission, until unlock.
func (env *testEnv) lockWallets(t *testing.T) (unlock func()) {
	t.Helper()
	tx := env.db.Begin()
	unlock = func() { tx.Rollback() }
	t.Cleanup(unlock)
	require.NoError(t, tx.Exec("SET LOCAL idle_in_transaction_session_timeout = 0").Error)
	require.NoError(t, tx.Exec("LOCK TABLE wallets IN EXCLUSIVE MODE").Error)
	return unlock
}

func (env *testEnv) waitForBlockedCompletion(t *testing.T) {
	t.Helper()
	waitUntil(t, "a completion waits for the lock on wallets", func() bool {
		return env.countRows(t, "pg_stat_activity", "datname = current_database() AND wait_event = 'relation'") > 0
	})
}
