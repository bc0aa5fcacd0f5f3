package attempts_test

import (
	"encoding/json"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"runup/server/internal/apptest"
	"runup/server/internal/attempts"
	"runup/server/internal/database"
	"runup/server/internal/httpapi"
)

func signInPilot(t *testing.T) (*apptest.Server, *apptest.Client) {
	t.Helper()
	server := apptest.NewServer(t)
	return server, server.SignIn("pilot@example.com")
}

func sumXP(client *apptest.Client) (xp int) {
	for _, attempt := range client.Sync("").Attempts {
		xp += attempt.XP
	}
	return xp
}

func TestStoreRegradesAnswersReportedAsCorrect(t *testing.T) {
	server, client := signInPilot(t)
	attempt := server.NewLessonAttempt("lesson-1", 10)
	attempt.Answers[0].ChosenKey = new("C")
	attempt.Answers[1].ChosenKey = nil

	client.PostAttempts(attempt)

	actual := client.Sync("").Attempts[0]
	require.Equal(t, 130, actual.XP)
	require.Equal(t, map[string]float64{"PA.I": 80}, actual.ScoreByACS)
}

func TestUnitCheckridePassesAtEightyPercent(t *testing.T) {
	for correctCount, expectedXP := range map[int]int{7: 70, 8: 180} {
		server, client := signInPilot(t)
		attempt := server.NewLessonAttempt("lesson-1", correctCount)
		attempt.Kind = attempts.AttemptKindUnitCheckride

		client.PostAttempts(attempt)

		require.Equal(t, expectedXP, sumXP(client))
	}
}

func TestTwoDevicesConvergeAfterRepeatedUpload(t *testing.T) {
	server, offlineDevice := signInPilot(t)
	onlineDevice := server.SignIn("pilot@example.com")
	offlineBatch := []attempts.Attempt{server.NewLessonAttempt("lesson-1", 8), server.NewLessonAttempt("lesson-2", 8)}

	onlineDevice.PostAttempts(server.NewLessonAttempt("lesson-3", 10))
	offlineDevice.PostAttempts(offlineBatch...)
	results := offlineDevice.PostAttempts(offlineBatch...)

	require.Equal(t, httpapi.StatusAccepted, results[0].Status)
	for _, device := range []*apptest.Client{offlineDevice, onlineDevice} {
		require.Len(t, device.Sync("").Attempts, 3)
		require.Equal(t, 410, sumXP(device))
	}
}

func TestInvalidAttemptIsRejectedAlone(t *testing.T) {
	for name, corrupt := range map[string]func(*attempts.Attempt){
		"unknown kind":    func(a *attempts.Attempt) { a.Kind = "unknown" },
		"impossible date": func(a *attempts.Attempt) { a.LocalDate = "2026-02-30" },
		"future date":     func(a *attempts.Attempt) { a.LocalDate = "2027-02-01" },
		"large details":   func(a *attempts.Attempt) { a.Details = json.RawMessage(`{"a":"` + strings.Repeat("x", 16<<10) + `"}`) },
	} {
		t.Run(name, func(t *testing.T) {
			server, client := signInPilot(t)
			invalid := server.NewLessonAttempt("lesson-1", 8)
			corrupt(&invalid)

			results := client.PostAttempts(invalid, server.NewLessonAttempt("lesson-2", 10))

			require.Equal(t, invalid.ID, results[0].ID)
			require.Equal(t, httpapi.StatusRejected, results[0].Status)
			require.Equal(t, 150, sumXP(client))
		})
	}
}

func TestAttemptWithInvalidUTCOffsetIsRejectedAlone(t *testing.T) {
	server, client := signInPilot(t)
	body, err := json.Marshal(attempts.AttemptBatch{Attempts: []attempts.Attempt{server.NewLessonAttempt("lesson-1", 8), server.NewLessonAttempt("lesson-2", 10)}})
	require.NoError(t, err)

	client.Post("/attempts", json.RawMessage(strings.Replace(string(body), "20:00:00Z", "20:00:00+24:00", 1))).RequireStatus(http.StatusOK)

	require.Equal(t, 150, sumXP(client))
}

func TestBatchIsLimitedToOneHundredAttempts(t *testing.T) {
	server, client := signInPilot(t)
	batch := slices.Repeat([]attempts.Attempt{server.NewLessonAttempt("lesson-1", 8)}, 101)

	client.Post("/attempts", attempts.AttemptBatch{Attempts: batch}).RequireError(http.StatusBadRequest, "invalid")
}

func TestXPFromUnknownQuestionsIsCappedPerDay(t *testing.T) {
	server, client := signInPilot(t)
	for range 12 {
		attempt := server.NewLessonAttempt("live-weather", 9)
		attempt.Kind = attempts.AttemptKindDrill
		client.PostAttempts(attempt)
	}

	require.Equal(t, 1000, sumXP(client))
}

func TestDailyActivitySumsAttemptsOfOneDate(t *testing.T) {
	server, client := signInPilot(t)
	drill := server.NewLessonAttempt("lesson-2", 5)
	drill.Kind = attempts.AttemptKindDrill

	client.PostAttempts(server.NewLessonAttempt("lesson-1", 8), drill)

	var actual []attempts.DailyActivity
	require.NoError(t, server.DB.Read(t.Context()).Find(&actual).Error)
	require.Equal(t, []attempts.DailyActivity{{UserID: client.UserID, LocalDate: "2027-01-11", XP: 180, AttemptCount: 2, IsStreakDay: true}}, actual)
}

func TestHookRunsOncePerAttempt(t *testing.T) {
	server, client := signInPilot(t)
	var actualIDs []string
	server.Attempts.OnStored(func(_ *database.Tx, _ string, attempt attempts.Graded) error {
		actualIDs = append(actualIDs, attempt.ID)
		return nil
	})
	attempt := server.NewLessonAttempt("lesson-1", 8)

	client.PostAttempts(attempt, attempt)

	require.Equal(t, []string{attempt.ID}, actualIDs)
}
