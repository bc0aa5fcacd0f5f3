package main

import (
	"database/sql"
	"errors"
	"os"
	"testing"

	"github.com/glebarez/sqlite"
	"github.com/stretchr/testify/require"

	"runup/server/internal/app"
	"runup/server/internal/apptest"
	"runup/server/internal/billing"
	"runup/server/internal/community"
	"runup/server/internal/instructor"
	"runup/server/internal/records"
	"runup/server/internal/weather"
)

// The student's device held these when release-1.sql was dumped. The token is signed with apptest's secret.
const (
	release1Cursor = "7ba659d2d3a07fb1.12"
	release1Token  = "eyJhbGciOiJIUzI1NiIsInR5cCI6IkpXVCJ9.eyJzdWIiOiJjMDg0ZGFmOS0yZWVjLTQxNjktODVhNS0wOGFjMTM1NmUwODAiLCJleHAiOjE4MzEyMzM2MDAsImp0aSI6IlJHTjZaUTMyTTJHRlFJTURaRkFJWlRGWklIIn0.lWVqG7KWzxMvM7jZVqoqbtOYKek1Ko6WhtPBKbYbRrY"
)

// startOnRelease1 starts the production features on the database of release 1, and returns the
// server and the student's device.
func startOnRelease1(t *testing.T) (*apptest.Server, *apptest.Client) {
	t.Helper()
	dump, err := os.ReadFile("testdata/release-1.sql")
	require.NoError(t, err)
	storage := app.StorageConfig{DataDir: t.TempDir()}
	pool, err := sql.Open(sqlite.DriverName, storage.DatabasePath())
	require.NoError(t, err)
	_, err = pool.ExecContext(t.Context(), string(dump))
	require.NoError(t, errors.Join(err, pool.Close()))

	server := startWithFeatures(t, func(options *app.Options) { options.Config.StorageConfig = storage })
	student := server.NewAnonymousClient()
	student.Token = release1Token
	return server, student
}

func TestRelease1DeviceContinuesFromItsCursor(t *testing.T) {
	server, student := startOnRelease1(t)

	student.PostAttempts(server.NewLessonAttempt("lesson-2", 10))

	page := student.Sync(release1Cursor)
	require.False(t, page.Reset)
	require.Len(t, page.Attempts, 1)
}

func TestRelease1HistoryReachesNewDevice(t *testing.T) {
	server, _ := startOnRelease1(t)

	device := server.SignIn("student@example.com")

	require.Equal(t, 130, device.Sync("").Attempts[0].XP)
	require.Equal(t, "Sam", apptest.SyncRecords[records.Profile](device, "profile")["me"].DisplayName)
	expectedEntries := map[string]map[string]any{"entry-1": {"date": "2027-01-10", "hours": 1.4}}
	require.Equal(t, expectedEntries, apptest.SyncRecords[map[string]any](device, "logEntries"))
}

func TestRelease1EditIsNotAppliedTwice(t *testing.T) {
	_, student := startOnRelease1(t)

	student.PostEdits(records.RecordEdit{EditID: "edit-1", Collection: "logEntries", ID: "entry-1", Fields: map[string]any{"hours": 9}})

	require.Empty(t, student.Sync(release1Cursor).Records)
}

func TestRelease1PurchaseGrantsPro(t *testing.T) {
	_, student := startOnRelease1(t)

	require.Equal(t, billing.EntitlementTierLifetime, apptest.Decode[billing.Entitlement](student.Get("/billing/entitlement")).Tier)
}

func TestRelease1InstructorSeesCompletedHomework(t *testing.T) {
	server, _ := startOnRelease1(t)

	list := apptest.Decode[instructor.AssignmentList](server.SignIn("instructor@example.com").Get("/homework"))

	actual := list.Assignments[0].Students[0]
	require.Equal(t, "Sam", actual.DisplayName)
	require.Equal(t, instructor.HomeworkStateDone, actual.State)
}

func TestRelease1KeepsFriendsAndBlocks(t *testing.T) {
	_, student := startOnRelease1(t)

	list := apptest.Decode[community.FriendList](student.Get("/friends"))

	require.Equal(t, "Dana", list.Friends[0].DisplayName)
	require.Equal(t, "Lee", list.BlockedPilots[0].DisplayName)
}

func TestRelease1KeepsRankedXP(t *testing.T) {
	_, student := startOnRelease1(t)

	require.Equal(t, 130, apptest.Decode[community.Leaderboard](student.Get("/leaderboard?scope=state&period=allTime")).Rows[0].XP)
}

func TestRelease1KeepsUploadJob(t *testing.T) {
	_, student := startOnRelease1(t)

	require.Contains(t, string(student.Get("/uploads").Body), "checklist.pdf")
}

func TestRelease1KeepsCachedWeather(t *testing.T) {
	_, student := startOnRelease1(t)

	reports := apptest.Decode[weather.WeatherReports](student.Get("/weather/reports?lat=37.46&lon=-122.12"))

	require.Equal(t, "KPAO", reports.Stations[0].Station)
}
