// Package simulator plays captains and passengers, so that one person can try
// every flow. It reads the database only to find out where real users are
// waiting; every action goes through the public API.
package simulator

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/apigen"
	"saheli/server/test/apiclient"
)

const stepInterval = time.Second

// SignInFunc returns a client with a session for phone.
type SignInFunc func(ctx context.Context, phone string) (apiclient.Client, error)

// stepFunc takes one simulated user's next action, given her current state.
type stepFunc func(ctx context.Context, state apigen.State) error

// Run plays the accounts that CreateAccounts stored, until ctx ends.
func Run(ctx context.Context, db *gorm.DB, signIn SignInFunc) error {
	var users sync.WaitGroup
	defer users.Wait()
	for _, profile := range captainProfiles {
		client, err := signIn(ctx, profile.account.Phone)
		if err != nil {
			return err
		}
		simulated := &captain{db: db, client: client, profile: profile}
		users.Go(func() { runSteps(ctx, client, simulated.step) })
	}
	for _, profile := range passengerProfiles {
		client, err := signIn(ctx, profile.phone)
		if err != nil {
			return err
		}
		simulated := &passenger{db: db, client: client, profile: profile}
		users.Go(func() { runSteps(ctx, client, simulated.step) })
	}
	return nil
}

func runSteps(ctx context.Context, client apiclient.Client, step stepFunc) {
	ticker := time.NewTicker(stepInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
		state, err := apiclient.Call[apigen.State](ctx, client, "GET", "/me/state", nil)
		if err == nil && state.User.SuspensionReason == nil {
			err = step(ctx, state)
		}
		if err != nil && ctx.Err() == nil {
			slog.Warn("simulator step failed", "name", state.User.Name, "error", err)
		}
	}
}

// send calls an operation whose response the next state makes redundant.
func send(ctx context.Context, client apiclient.Client, method, path string, body any) error {
	_, err := apiclient.Call[any](ctx, client, method, path, body)
	return err
}

// answerChat reads the unread messages of trip, if any, and replies once.
func answerChat(ctx context.Context, client apiclient.Client, trip apigen.Trip, reply string) error {
	if trip.UnreadMessageCount == 0 {
		return nil
	}
	path := "/trips/" + trip.ID.String() + "/messages"
	if err := send(ctx, client, "POST", path+"/read", nil); err != nil {
		return err
	}
	return send(ctx, client, "POST", path, apigen.MessageInput{ID: uuid.New(), Body: reply})
}
