package bot

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"runup/server/internal/apperror"
	"runup/server/internal/billing"
	"runup/server/internal/database"
)

const freeQuestionsPerDay = 5

var errQuotaExhausted = apperror.New(apperror.PaymentRequired, "You have used today's free questions.")

// botUsage counts a free user's answered questions in the period that ends at ResetsAt.
type botUsage struct {
	UserID        string `gorm:"primaryKey"`
	QuestionCount int
	ResetsAt      time.Time
	TimeZone      string
}

// loadUsage returns an expired period for a user who has never asked.
func loadUsage(db *gorm.DB, userID string) (botUsage, error) {
	usage := botUsage{UserID: userID}
	if err := db.Limit(1).Find(&usage).Error; err != nil {
		return botUsage{}, fmt.Errorf("load bot usage of user %s: %w", userID, err)
	}
	return usage, nil
}

func loadQuota(db *gorm.DB, userID string, now time.Time) (BotQuota, error) {
	isPro, err := billing.IsPro(db, userID, now)
	if err != nil || isPro {
		return BotQuota{}, err
	}
	usage, err := loadUsage(db, userID)
	if !now.Before(usage.ResetsAt) {
		usage.QuestionCount = 0
	}
	return BotQuota{RemainingCount: new(freeQuestionsPerDay - usage.QuestionCount)}, err
}

// consumeQuestion is atomic because the database has one writer.
func consumeQuestion(tx *database.Tx, userID, timeZone string, now time.Time) (BotQuota, error) {
	usage, err := loadUsage(tx.DB, userID)
	if err != nil {
		return BotQuota{}, err
	}
	if !now.Before(usage.ResetsAt) {
		usage = botUsage{UserID: userID, ResetsAt: computeNextReset(usage, timeZone, now), TimeZone: timeZone}
	}
	if usage.QuestionCount >= freeQuestionsPerDay {
		return BotQuota{}, errQuotaExhausted
	}
	usage.QuestionCount++
	if err := tx.Save(&usage).Error; err != nil {
		return BotQuota{}, fmt.Errorf("save bot usage of user %s: %w", userID, err)
	}
	return BotQuota{RemainingCount: new(freeQuestionsPerDay - usage.QuestionCount)}, nil
}

// computeNextReset returns the next midnight in timeZone, but no less than one calendar day after
// the previous reset, so that a change of zone cannot shorten a period.
func computeNextReset(previous botUsage, timeZone string, now time.Time) time.Time {
	location := loadLocationOrUTC(timeZone)
	year, month, day := now.In(location).Date()
	midnight := time.Date(year, month, day+1, 0, 0, 0, 0, location)
	earliestReset := previous.ResetsAt.In(loadLocationOrUTC(previous.TimeZone)).AddDate(0, 0, 1)
	if midnight.Before(earliestReset) {
		return earliestReset.UTC()
	}
	return midnight.UTC()
}

// loadLocationOrUTC tolerates a zone that is newer than the server's zone database.
func loadLocationOrUTC(timeZone string) *time.Location {
	location, err := time.LoadLocation(timeZone)
	if err != nil {
		return time.UTC
	}
	return location
}
