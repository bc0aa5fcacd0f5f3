// Package apptest starts a real server on loopback for tests, with a temporary database,
// miniredis, a fake clock and an in-memory mailer.
package apptest

import (
	"context"
	"log/slog"
	"net/http/httptest"
	"sync"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/gin-gonic/gin"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"runup/server/internal/app"
	"runup/server/internal/auth"
	"runup/server/internal/database"
	"runup/server/internal/jobs"
	"runup/server/internal/mail"
)

// AuthSecret signs the tokens of every test server.
const AuthSecret = "secret-for-automated-tests-only!"

// StartTime is the initial time of the fake clock: noon in the profile's time zone.
var StartTime = time.Date(2027, time.January, 11, 20, 0, 0, 0, time.UTC)

var setTestMode = sync.OnceFunc(func() { gin.SetMode(gin.TestMode) })

// Server is a running server. It stops when the test ends.
type Server struct {
	*app.Deps
	URL    string
	Clock  *clockwork.FakeClock
	Mailer *InMemoryMailer
	Redis  *miniredis.Miniredis
	// Stop shuts the server down before the test ends, so that another can open its DataDir.
	Stop func()

	t testing.TB
}

// NewServer starts the core with only the given features.
func NewServer(t testing.TB, features ...app.Feature) *Server {
	t.Helper()
	return NewServerWithOptions(t, func(*app.Options) {}, features...)
}

// NewServerWithOptions is NewServer with a function that changes the default options.
func NewServerWithOptions(t testing.TB, configure func(*app.Options), features ...app.Feature) *Server {
	t.Helper()
	setTestMode()
	server := &Server{Clock: clockwork.NewFakeClockAt(StartTime), Mailer: &InMemoryMailer{}, Redis: miniredis.RunT(t), t: t}
	httpServer := httptest.NewUnstartedServer(nil)
	t.Cleanup(httpServer.Close)
	options := app.Options{
		Config: app.Config{
			StorageConfig:       app.StorageConfig{DataDir: t.TempDir()},
			ContentDir:          WriteContent(t, NewStudy()),
			RateLimitMultiplier: 1,
			Auth:                auth.Config{Secret: AuthSecret},
			Jobs:                jobs.Config{RedisAddr: server.Redis.Addr(), Concurrency: 2, PollInterval: 10 * time.Millisecond},
		},
		Clock:        server.Clock,
		Logger:       slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError})),
		Mailer:       server.Mailer,
		GoogleClient: httpServer.Client(),
	}
	configure(&options)

	application, err := app.New(t.Context(), options, features...)
	require.NoError(t, err)
	httpServer.Config.Handler = application.Router
	httpServer.Start()
	server.Deps, server.URL = application.Deps, httpServer.URL
	server.Stop = sync.OnceFunc(func() {
		httpServer.Close()
		require.NoError(t, application.Close())
	})
	t.Cleanup(server.Stop)
	return server
}

// Write runs fn in a transaction that must commit.
func (s *Server) Write(fn func(tx *database.Tx) error) {
	s.t.Helper()
	require.NoError(s.t, s.DB.Write(s.t.Context(), fn))
}

// InMemoryMailer records the messages that it is given.
type InMemoryMailer struct {
	mutex    sync.Mutex
	messages []mail.Message
}

// Send records message.
func (m *InMemoryMailer) Send(_ context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.messages = append(m.messages, message)
	return nil
}

// LastMessage returns the latest message. It panics if there is none.
func (m *InMemoryMailer) LastMessage() mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return m.messages[len(m.messages)-1]
}
