package community

import (
	"context"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"runup/server/internal/localtime"
	"runup/server/internal/moderation"
)

const (
	stateRowCount = 50
	maxCardRank   = 5
)

const selectStateRows = `
SELECT user_id, display_name, xp FROM xp_totals JOIN pilots USING (user_id)
WHERE period = ? AND ranked_state = ? ORDER BY xp DESC, user_id LIMIT ?`

const selectFriendRows = `
SELECT pilots.user_id, display_name, coalesce(xp, 0) AS xp FROM pilots
LEFT JOIN xp_totals ON xp_totals.user_id = pilots.user_id AND period = ?
WHERE pilots.user_id IN (SELECT friend_user_id FROM friendships WHERE user_id = ? UNION ALL SELECT ?) AND is_ranked AND NOT is_suspended
ORDER BY 3 DESC, display_name`

func (s Service) loadLeaderboard(ctx context.Context, userID string, params GetLeaderboardParams) (Leaderboard, error) {
	db := s.deps.DB.Read(ctx)
	viewer, err := loadPilot(db, userID)
	if err != nil {
		return Leaderboard{}, err
	}
	period := allTimePeriod
	if params.Period == LeaderboardPeriodWeek {
		period = formatWeekPeriod(localtime.Convert(s.deps.Clock.Now(), viewer.TimeZone))
	}
	board := Leaderboard{State: viewer.State, IsRanked: viewer.IsRanked, OwnRow: LeaderboardRow{UserID: userID, DisplayName: viewer.DisplayName}}
	if board.OwnRow.XP, err = loadXP(db, userID, period); err != nil {
		return Leaderboard{}, err
	}
	if params.Scope == LeaderboardScopeFriends {
		board.Rows, err = loadRankedRows(db.Raw(selectFriendRows, period, userID, userID))
		board.OwnRow.Rank = findRank(board.Rows, userID)
		return board, err
	}

	if board.Rows, err = loadStateRows(db, period, viewer.State, stateRowCount); err != nil {
		return Leaderboard{}, err
	}
	if board.OwnRow.Rank, err = computeStateRank(db, viewer, period, board.OwnRow.XP); err != nil {
		return Leaderboard{}, err
	}
	// Blocked pilots are removed after ranking, so that every viewer sees the same ranks.
	hiddenUserIDs, err := moderation.ListHiddenUserIDs(db, userID)
	board.Rows = slices.DeleteFunc(board.Rows, func(row LeaderboardRow) bool { return slices.Contains(hiddenUserIDs, row.UserID) })
	return board, err
}

func loadStateRows(db *gorm.DB, period, state string, rowCount int) ([]LeaderboardRow, error) {
	if state == "" {
		return []LeaderboardRow{}, nil
	}
	return loadRankedRows(db.Raw(selectStateRows, period, state, rowCount))
}

// loadRankedRows takes a query ordered by descending XP. Equal XP shares a rank: 1, 2, 2, 4.
func loadRankedRows(query *gorm.DB) ([]LeaderboardRow, error) {
	rows := []LeaderboardRow{}
	if err := query.Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("load leaderboard rows: %w", err)
	}
	for index := range rows {
		rows[index].Rank = index + 1
		if index > 0 && rows[index].XP == rows[index-1].XP {
			rows[index].Rank = rows[index-1].Rank
		}
	}
	return rows, nil
}

// findRank returns 0 when rows does not contain the user.
func findRank(rows []LeaderboardRow, userID string) int {
	for _, row := range rows {
		if row.UserID == userID {
			return row.Rank
		}
	}
	return 0
}

// computeStateRank returns 0 for a pilot who has no XP in period or is in no state ranking.
func computeStateRank(db *gorm.DB, owner pilot, period string, xp int) (int, error) {
	if xp == 0 || owner.rankedState() == "" {
		return 0, nil
	}
	var higherCount int64
	if err := db.Table("xp_totals").Where("period = ? AND ranked_state = ? AND xp > ?", period, owner.State, xp).Count(&higherCount).Error; err != nil {
		return 0, fmt.Errorf("rank pilot %s in period %s: %w", owner.UserID, period, err)
	}
	return int(higherCount) + 1, nil
}

// findTopRank returns the pilot's state rank, or 0 outside the top 5.
func findTopRank(db *gorm.DB, owner pilot, period string) (int, error) {
	rows, err := loadStateRows(db, period, owner.rankedState(), stateRowCount)
	if rank := findRank(rows, owner.UserID); rank <= maxCardRank {
		return rank, err
	}
	return 0, err
}
