package community

import (
	"database/sql"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"runup/server/internal/attempts"
	"runup/server/internal/database"
)

const (
	allTimePeriod = "allTime"
	// maxDailyRankedXP equals 500 correct answers. The app holds the answer keys for offline study,
	// so regrading alone does not bound XP.
	maxDailyRankedXP = 5000
)

// A client chooses the local date, so dates before the account existed have no row. A local date
// can be one day behind UTC.
const selectDailyXP = `
SELECT xp FROM daily_activities JOIN users ON users.id = user_id
WHERE user_id = ? AND local_date = ? AND local_date >= date(users.created_at, '-1 day')`

const insertMissingTotals = `
WITH ranking(state) AS (SELECT coalesce((SELECT state FROM pilots WHERE user_id = ? AND is_ranked AND NOT is_suspended), ''))
INSERT INTO xp_totals (user_id, period, ranked_state, xp)
SELECT ?, periods.column1, ranking.state, ? FROM (VALUES (?), (?)) AS periods, ranking WHERE true
ON CONFLICT DO NOTHING`

// addXP counts an attempt in the week of its local date. It runs for every stored attempt, and
// needs the slower insert only for the first one of a week.
func addXP(tx *database.Tx, userID string, attempt attempts.Graded) error {
	date, err := time.Parse(time.DateOnly, attempt.LocalDate)
	if err != nil {
		return err
	}
	xp, err := computeRankedXP(tx.DB, userID, attempt)
	if err != nil || xp == 0 {
		return err
	}
	weekPeriod := formatWeekPeriod(date)
	result := tx.Exec("UPDATE xp_totals SET xp = xp + ? WHERE user_id = ? AND period IN (?, ?)", xp, userID, allTimePeriod, weekPeriod)
	if hasBothTotals := result.RowsAffected == 2; result.Error != nil || hasBothTotals {
		return result.Error
	}
	return tx.Exec(insertMissingTotals, userID, userID, xp, allTimePeriod, weekPeriod).Error
}

// computeRankedXP returns the part of a stored attempt's XP that is within maxDailyRankedXP.
func computeRankedXP(db *gorm.DB, userID string, attempt attempts.Graded) (int, error) {
	var dailyXP int
	err := db.Raw(selectDailyXP, userID, attempt.LocalDate).Row().Scan(&dailyXP)
	if errors.Is(err, sql.ErrNoRows) {
		return 0, nil
	}
	if err != nil {
		return 0, fmt.Errorf("load XP of user %s on %s: %w", userID, attempt.LocalDate, err)
	}
	previousXP := dailyXP - attempt.XP
	return min(dailyXP, maxDailyRankedXP) - min(previousXP, maxDailyRankedXP), nil
}

// formatWeekPeriod returns the date of the Monday that starts the week of day.
func formatWeekPeriod(day time.Time) string {
	daysSinceMonday := (int(day.Weekday()) + 6) % 7
	return day.AddDate(0, 0, -daysSinceMonday).Format(time.DateOnly)
}

func loadXP(db *gorm.DB, userID, period string) (int, error) {
	var xp int
	if err := db.Raw("SELECT xp FROM xp_totals WHERE user_id = ? AND period = ?", userID, period).Scan(&xp).Error; err != nil {
		return 0, fmt.Errorf("load XP of user %s in period %s: %w", userID, period, err)
	}
	return xp, nil
}
