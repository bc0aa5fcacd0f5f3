package community_test

import (
	"errors"
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"runup/server/internal/attempts"
	"runup/server/internal/database"
)

func TestEqualXPSharesRank(t *testing.T) {
	f := newFixture(t)
	f.finishLesson(f.amy, 2)
	f.finishLesson(f.ben, 5)
	f.finishLesson(f.createPilot("Cal"), 5)

	board := loadBoard(f.amy, "state", "allTime")

	require.Equal(t, map[string]int{"Ben": 1, "Cal": 1, "Amy": 3}, mapRanksByName(board))
	require.Equal(t, 3, board.OwnRow.Rank)
}

func TestOwnRankIsGivenBelowTop50(t *testing.T) {
	f := newFixture(t)
	f.finishLesson(f.amy, 0)
	for index := range 51 {
		f.finishLesson(f.createPilot(fmt.Sprint("Rival", index)), 5)
	}

	board := loadBoard(f.amy, "state", "week")

	require.Len(t, board.Rows, 50)
	require.Equal(t, 52, board.OwnRow.Rank)
}

func TestWeekEndsAtLocalMidnightOnSunday(t *testing.T) {
	f := newFixture(t)
	f.finishLesson(f.amy, 5)

	f.Clock.Advance((6*24+12)*time.Hour - time.Second)
	require.Equal(t, 100, loadBoard(f.amy, "state", "week").OwnRow.XP)
	f.Clock.Advance(time.Second)

	require.Zero(t, loadBoard(f.amy, "state", "week").OwnRow.XP)
	require.Equal(t, 100, loadBoard(f.amy, "state", "allTime").OwnRow.XP)
}

func TestAllTimeXPSumsWeeks(t *testing.T) {
	f := newFixture(t)
	f.finishLesson(f.amy, 5)
	f.Clock.Advance(7 * 24 * time.Hour)

	f.finishLesson(f.amy, 5)
	f.finishLesson(f.amy, 5)

	require.Equal(t, 200, loadBoard(f.amy, "state", "week").OwnRow.XP)
	require.Equal(t, 300, loadBoard(f.amy, "state", "allTime").OwnRow.XP)
}

func TestXPMovesWithPilotToNewState(t *testing.T) {
	f := newFixture(t)
	f.finishLesson(f.amy, 5)

	f.amy.EditRecord("profile", "me", map[string]string{"state": "TX"})

	require.Empty(t, loadBoard(f.ben, "state", "allTime").Rows)
	require.Equal(t, map[string]int{"Amy": 1}, mapRanksByName(loadBoard(f.amy, "state", "allTime")))
}

func TestFriendsBoardHasOnlyFriendsAndCaller(t *testing.T) {
	f := newFixture(t)
	addFriend(f.amy, f.ben)
	f.finishLesson(f.ben, 5)
	f.finishLesson(f.createPilot("Cal"), 9)

	require.Equal(t, map[string]int{"Ben": 1, "Amy": 2}, mapRanksByName(loadBoard(f.amy, "friends", "week")))
}

func TestPilotWhoLeavesRankingsIsOnNoBoard(t *testing.T) {
	f := newFixture(t)
	addFriend(f.amy, f.ben)
	f.finishLesson(f.ben, 5)

	putCard(f.ben, "", false).RequireStatus(http.StatusNoContent)
	f.Clock.Advance(7 * 24 * time.Hour)
	f.finishLesson(f.ben, 5)

	require.Empty(t, loadBoard(f.amy, "state", "allTime").Rows)
	require.Empty(t, loadBoard(f.amy, "state", "week").Rows)
	require.Equal(t, map[string]int{"Amy": 1}, mapRanksByName(loadBoard(f.amy, "friends", "week")))
}

func TestRankedXPIsCappedPerDay(t *testing.T) {
	f := newFixture(t)
	batch := make([]attempts.Attempt, 40)
	for index := range batch {
		batch[index] = f.NewLessonAttempt("lesson-1", 10)
	}

	f.amy.PostAttempts(batch...)

	require.Equal(t, 5000, loadBoard(f.amy, "state", "allTime").OwnRow.XP)
}

func TestXPDatedBeforeAccountIsNotRanked(t *testing.T) {
	f := newFixture(t)
	attempt := f.NewLessonAttempt("lesson-1", 10)
	attempt.LocalDate = "2027-01-09"

	f.amy.PostAttempts(attempt)

	require.Zero(t, loadBoard(f.amy, "state", "allTime").OwnRow.XP)
}

// BenchmarkLeaderboard is the worst case: 100,000 pilots in one state, with the caller last.
func BenchmarkLeaderboard(b *testing.B) {
	f := newFixture(b)
	f.finishLesson(f.amy, 0)
	f.Write(func(tx *database.Tx) error {
		const series = "WITH RECURSIVE series(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM series WHERE n < 100000) "
		const userID = "printf('%036d', n)"
		return errors.Join(
			tx.Exec(series+"INSERT INTO users SELECT "+userID+", n, NULL, n, 0, datetime() FROM series").Error,
			tx.Exec(series+"INSERT INTO pilots SELECT "+userID+", 'Pilot', 'CA', 'UTC', n, '', '[]', '[]', true, false FROM series").Error,
			tx.Exec(series+"INSERT INTO xp_totals SELECT "+userID+", 'allTime', 'CA', 60 + n % 5000 * 10 FROM series").Error,
		)
	})
	require.Equal(b, 100_001, loadBoard(f.amy, "state", "allTime").OwnRow.Rank)

	for b.Loop() {
		f.amy.Get("/leaderboard?scope=state&period=allTime").RequireStatus(http.StatusOK)
	}
}
