package test

import (
	"log/slog"
	"net/url"
	"path"
	"regexp"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"saheli/server/internal/apigen"
)

// logBuffer collects a log that other goroutines write.
type logBuffer struct {
	mutex   sync.Mutex
	content strings.Builder
}

func (b *logBuffer) Write(line []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.content.Write(line)
}

func (b *logBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.content.String()
}

// newLoggedEnv returns an instance with its log at every level. The log omits
// times and durations, which can equal a sign-in code by chance.
func newLoggedEnv(t *testing.T) (*testEnv, *logBuffer) {
	env, log := newTestEnv(t), new(logBuffer)
	env.logHandler = slog.NewTextHandler(log, &slog.HandlerOptions{
		Level: slog.LevelDebug,
		ReplaceAttr: func(_ []string, attribute slog.Attr) slog.Attr {
			if attribute.Key == slog.TimeKey || strings.HasPrefix(attribute.Key, "duration") {
				return slog.Attr{}
			}
			return attribute
		},
	})
	return env.startInstance(t), log
}

// requireNoSecret fails the test if log has a phone number, a CNIC, a token or one of secrets.
func requireNoSecret(t *testing.T, log *logBuffer, secrets ...string) {
	t.Helper()
	const phonePattern, cnicPattern, tokenPattern = `\b(92|0)380\d{7}\b`, `\b\d{13}\b`, `eyJ`
	patterns := []string{phonePattern, cnicPattern, tokenPattern}
	for _, secret := range secrets {
		patterns = append(patterns, `(^|\W)`+regexp.QuoteMeta(secret)+`\W`)
	}
	require.Empty(t, regexp.MustCompile(strings.Join(patterns, "|")).FindAllString(log.String(), -1))
}

func TestLogNamesTheRequestIDOfAResponse(t *testing.T) {
	env, log := newLoggedEnv(t)

	response := env.serveFrom(t, "192.0.2.1", "", "GET", "/me")

	requestID := response.Header().Get("X-Request-Id")
	require.NoError(t, uuid.Validate(requestID))
	require.Contains(t, log.String(), "requestId="+requestID+" method=GET route=/me status=401")
}

func TestLogOfSignInApplicationAndRideHasNoSecret(t *testing.T) {
	env, log := newLoggedEnv(t)

	code := env.sendCode(t)
	require.NoError(t, env.enterCode(t, code))
	captain := env.createApprovedApplicant(t)
	ride := startRide(t, env.createPassenger(t), captain.actor, apigen.TripStatusOnTrip)
	ride.captain.openSocket(t).drainEventTypes(t)
	sharePath := ride.createShareLink(t, ride.passenger)
	env.fetchPublicPage(t, sharePath, "en")
	env.createReviewer(t).listQueue(t, url.Values{"query": {captain.phone}}.Encode())
	ride.advanceTo(t, apigen.TripStatusCompleted)

	require.Contains(t, log.String(), "route=/share/:token")
	requireNoSecret(t, log, code, path.Base(sharePath))
}

func TestLogOfFailingStatementsHasNoSecret(t *testing.T) {
	env, log := newLoggedEnv(t)
	code, reviewer := env.sendCode(t), env.createReviewer(t)
	ride := env.createRide(t, apigen.TripStatusOnTrip)
	sharePath := ride.createShareLink(t, ride.passenger)
	applicant := env.createPassenger(t)
	application := applicant.buildApplicationInput(t)
	require.NoError(t, env.db.Exec(`
		ALTER TABLE users ADD CHECK (false) NOT VALID;
		ALTER TABLE captain_profiles ADD CHECK (false) NOT VALID;
		ALTER TABLE vehicles RENAME plate TO renamed;
		DROP TABLE trip_shares`).Error)

	requireRefusal(t, env.enterCode(t, code), "INTERNAL")
	requireRefusal(t, applicant.call(t, "PUT", applicationPath, application), "INTERNAL")
	requireRefusal(t, env.signedOut.call(t, "GET", sharePath, nil), "INTERNAL")
	requireRefusal(t, reviewer.call(t, "GET", "/review/reports?query="+url.QueryEscape(applicant.phone), nil), "INTERNAL")

	require.Contains(t, log.String(), "INSERT INTO users")
	requireNoSecret(t, log, code, path.Base(sharePath))
}
