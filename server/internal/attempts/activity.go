package attempts

import (
	"fmt"

	"gorm.io/gorm"

	"runup/server/internal/database"
)

// maxDailyUnverifiedXP caps the XP per local date from answers that the server cannot grade.
const maxDailyUnverifiedXP = 1000

const upsertActivity = `
INSERT INTO daily_activities (user_id, local_date, xp, unverified_xp, attempt_count, is_streak_day)
VALUES (?, ?, ?, ?, 1, ?)
ON CONFLICT DO UPDATE SET
	xp = xp + excluded.xp,
	unverified_xp = unverified_xp + excluded.unverified_xp,
	attempt_count = attempt_count + 1,
	is_streak_day = is_streak_day OR excluded.is_streak_day`

// DailyActivity sums a user's attempts on one local date.
type DailyActivity struct {
	UserID       string `gorm:"primaryKey"`
	LocalDate    string `gorm:"primaryKey"`
	XP           int
	UnverifiedXP int
	AttemptCount int
	// IsStreakDay is true when the date has a lesson or a unit checkride.
	IsStreakDay bool
}

// ListStreakDates returns the user's streak days in ascending order, for ComputeStreak.
func ListStreakDates(db *gorm.DB, userID string) ([]string, error) {
	var dates []string
	err := db.Model(&DailyActivity{}).Where("user_id = ? AND is_streak_day", userID).Order("local_date").Pluck("local_date", &dates).Error
	if err != nil {
		return nil, fmt.Errorf("list streak dates of user %s: %w", userID, err)
	}
	return dates, nil
}

func capUnverifiedXP(tx *database.Tx, userID string, attempt *Graded) error {
	if attempt.unverifiedXP == 0 {
		return nil
	}
	var activity DailyActivity
	if err := tx.Where("user_id = ? AND local_date = ?", userID, attempt.LocalDate).Find(&activity).Error; err != nil {
		return err
	}
	excessXP := max(0, activity.UnverifiedXP+attempt.unverifiedXP-maxDailyUnverifiedXP)
	attempt.XP -= excessXP
	attempt.unverifiedXP -= excessXP
	return nil
}

func addActivity(tx *database.Tx, userID string, attempt Graded) error {
	isStreakDay := attempt.Kind == AttemptKindLesson || attempt.Kind == AttemptKindUnitCheckride
	return tx.Exec(upsertActivity, userID, attempt.LocalDate, attempt.XP, attempt.unverifiedXP, isStreakDay).Error
}
