// Package test exercises the server through HTTP and the socket, on a real database.
package test

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"saheli/server/internal/apigen"
	"saheli/server/internal/app"
	"saheli/server/internal/calendar"
	"saheli/server/internal/config"
	"saheli/server/internal/database"
	"saheli/server/internal/payment"
	"saheli/server/internal/realtime"
	"saheli/server/internal/sms"
	"saheli/server/test/apiclient"
	"saheli/server/test/fixture"
	"saheli/server/test/testdb"
)

// startTime is a Wednesday morning.
var startTime = time.Date(2027, 1, 6, 10, 0, 0, 0, calendar.Karachi)

// testEnv is one server instance with a fake clock. Its jobs run only through runJobs.
type testEnv struct {
	settings   config.Config
	clock      *clockwork.FakeClock
	sms        *fixture.SMSSender
	phoneCount *atomic.Int32

	fakeProvider    *fixture.WalletProvider
	walletProviders payment.Providers
	// smsSender replaces sms as the sender of an instance.
	smsSender sms.Sender
	// logHandler replaces the default, which writes warnings to the test output.
	logHandler slog.Handler

	db        *gorm.DB
	app       *app.App
	signedOut actor
}

// actor is a signed-in user.
type actor struct {
	apiclient.Client
	id    uuid.UUID
	phone string
}

// newTestEnv marks the test as parallel and starts an instance on a new database.
func newTestEnv(t *testing.T) *testEnv {
	t.Parallel()
	environment := fixture.BuildEnvironment()
	environment["DATABASE_URL"] = testdb.Create(t)
	environment["UPLOAD_DIR"] = t.TempDir()
	settings, err := config.Load(environment)
	require.NoError(t, err)

	env := testEnv{
		settings:   settings,
		clock:      clockwork.NewFakeClockAt(startTime),
		sms:        fixture.NewSMSSender(),
		phoneCount: new(atomic.Int32),
	}
	env.fakeProvider = fixture.NewWalletProvider()
	env.walletProviders = fixture.BuildProviders(env.fakeProvider)
	return env.startInstance(t)
}

// startInstance starts another instance that shares env's database, clock and fakes.
func (env *testEnv) startInstance(t *testing.T) *testEnv {
	instance := *env
	log := slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn}))
	if env.logHandler != nil {
		log = slog.New(env.logHandler)
	}
	var err error
	instance.db, err = database.Open(env.settings.Database, env.clock, log)
	require.NoError(t, err)
	instance.app, err = app.New(env.settings, app.Dependencies{
		DB:          instance.db,
		Clock:       env.clock,
		Log:         log,
		SMS:         cmp.Or[sms.Sender](env.smsSender, env.sms),
		NewNotifier: realtime.NewSocketNotifier,

		WalletProviders: env.walletProviders,
	})
	require.NoError(t, err)

	workerContext, stopWorkers := context.WithCancel(context.Background())
	var workers sync.WaitGroup
	workers.Go(func() { instance.app.RunWorkers(workerContext) })
	server := httptest.NewServer(instance.app.Handler)
	t.Cleanup(func() {
		server.Close()
		stopWorkers()
		workers.Wait()
		require.NoError(t, database.Close(instance.db))
	})

	transport := contractTransport{t: t, next: server.Client().Transport}
	instance.signedOut = actor{Client: apiclient.Client{HTTP: &http.Client{Transport: transport}, BaseURL: server.URL}}
	return &instance
}

// runJobs runs every periodic job once.
func (env *testEnv) runJobs(t *testing.T) {
	t.Helper()
	for _, job := range env.app.ListJobs() {
		require.NoError(t, job.Run(t.Context()), job.Name)
	}
}

func (env *testEnv) generatePhone() string {
	return fmt.Sprintf("+92380%07d", 1000+env.phoneCount.Add(1))
}

// signIn starts a session on this instance, and creates an unregistered account if phone has none.
func (env *testEnv) signIn(t *testing.T, phone string) actor {
	t.Helper()
	session, err := env.app.Services.Auth.StartSession(t.Context(), phone)
	require.NoError(t, err)
	client := env.signedOut.Client
	client.Token = session.Token
	return actor{Client: client, id: session.User.ID, phone: phone}
}

func (env *testEnv) createUser(t *testing.T, name string, role apigen.Role) actor {
	t.Helper()
	user, err := fixture.CreateUser(env.db, env.generatePhone(), name, role)
	require.NoError(t, err)
	return env.signIn(t, user.Phone)
}

func (env *testEnv) createPassenger(t *testing.T) actor {
	return env.createUser(t, "Ayesha Khan", apigen.RolePassenger)
}

func (env *testEnv) createReviewer(t *testing.T) actor {
	return env.createUser(t, "Nadia Farooq", apigen.RoleReviewer)
}

// createCaptain returns an approved, offline car captain with Rs 1,500, unless overrides change her.
func (env *testEnv) createCaptain(t *testing.T, overrides ...func(*fixture.Captain)) actor {
	t.Helper()
	captain := fixture.Captain{Phone: env.generatePhone(), Name: "Sana Malik", Balance: 1500}
	for _, override := range overrides {
		override(&captain)
	}
	_, err := fixture.CreateCaptain(env.db, captain)
	require.NoError(t, err)
	return env.signIn(t, captain.Phone)
}

// countRows returns the number of rows in table that match an SQL condition.
func (env *testEnv) countRows(t *testing.T, table, condition string, values ...any) int {
	t.Helper()
	var rowCount int64
	require.NoError(t, env.db.Table(table).Where(condition, values...).Count(&rowCount).Error)
	return int(rowCount)
}
