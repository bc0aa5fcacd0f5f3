package app_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"runup/server/internal/app"
	"runup/server/internal/apptest"
)

const taskTimeout = 30 * time.Second

func TestAttemptsSyncAfterRedisStops(t *testing.T) {
	server := apptest.NewServer(t)
	phone, tablet := server.SignIn("pilot@example.com"), server.SignIn("pilot@example.com")
	events := tablet.DialEvents()
	tablet.RequireSyncEvent(events)
	server.Redis.Close()

	phone.PostAttempts(server.NewLessonAttempt("lesson-1", 8))

	tablet.RequireSyncEvent(events)
	require.Len(t, tablet.Sync("").Attempts, 1)
}

func TestScheduledTaskRunsAgainAfterFailure(t *testing.T) {
	runs := make(chan struct{}, 100)
	apptest.NewServer(t, func(_ context.Context, deps *app.Deps) error {
		return deps.Jobs.Schedule("@every 1s", "test:scheduled", func(context.Context) error {
			runs <- struct{}{}
			return errors.New("task failure")
		})
	})

	for runIndex := range 2 {
		select {
		case <-runs:
		case <-time.After(taskTimeout):
			t.Fatalf("run %d did not start within %s", runIndex, taskTimeout)
		}
	}
}

func TestScheduleRejectsInvalidCronSpec(t *testing.T) {
	err := apptest.NewServer(t).Jobs.Schedule("invalid", "test:scheduled", func(context.Context) error { return nil })

	require.ErrorContains(t, err, "test:scheduled")
}
