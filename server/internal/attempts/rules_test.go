package attempts_test

import (
	"encoding/json"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"runup/server/internal/attempts"
)

func readVectors[T any](t *testing.T, fileName string) []T {
	t.Helper()
	text, err := os.ReadFile(filepath.Join("..", "..", "testdata", fileName))
	require.NoError(t, err)
	var vectors []T
	require.NoError(t, json.Unmarshal(text, &vectors))
	require.NotEmpty(t, vectors)
	return vectors
}

func TestComputeXP(t *testing.T) {
	for _, vector := range readVectors[struct {
		Name                     string
		Kind                     attempts.AttemptKind
		Passed                   bool
		CorrectCount, ExpectedXP int
	}](t, "xp.json") {
		t.Run(vector.Name, func(t *testing.T) {
			require.Equal(t, vector.ExpectedXP, attempts.ComputeXP(vector.Kind, vector.Passed, vector.CorrectCount))
		})
	}
}

func TestComputeStreak(t *testing.T) {
	for _, vector := range readVectors[struct {
		Name, Today             string
		ActiveDates, SaverDates []string
		ExpectedStreak          int
	}](t, "streak.json") {
		t.Run(vector.Name, func(t *testing.T) {
			today, err := time.Parse(time.DateOnly, vector.Today)
			require.NoError(t, err)
			require.Equal(t, vector.ExpectedStreak, attempts.ComputeStreak(vector.ActiveDates, vector.SaverDates, today))
		})
	}
}

func TestComputeScoreByArea(t *testing.T) {
	for _, vector := range readVectors[struct {
		Name               string
		Answers            []attempts.Answer
		ExpectedScoreByACS map[string]float64
	}](t, "score-by-area.json") {
		t.Run(vector.Name, func(t *testing.T) {
			require.Equal(t, vector.ExpectedScoreByACS, attempts.ComputeScoreByArea(vector.Answers))
		})
	}
}
