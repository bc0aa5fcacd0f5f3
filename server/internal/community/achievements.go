package community

import (
	"slices"
	"time"

	"gorm.io/gorm"

	"runup/server/internal/attempts"
	"runup/server/internal/billing"
	"runup/server/internal/records"
)

// achievements are the figures that a card and its badges derive from. A rank is 0 outside the top 5.
type achievements struct {
	xp, streak, longestStreak int
	stateRank, lastWeekRank   int
	passedKinds               []attempts.AttemptKind
}

func loadAchievements(db *gorm.DB, owner pilot, localNow time.Time) (earned achievements, err error) {
	if earned.xp, err = loadXP(db, owner.UserID, allTimePeriod); err != nil {
		return earned, err
	}
	if earned.stateRank, err = findTopRank(db, owner, allTimePeriod); err != nil {
		return earned, err
	}
	if earned.lastWeekRank, err = findTopRank(db, owner, formatWeekPeriod(localNow.AddDate(0, 0, -7))); err != nil {
		return earned, err
	}
	activeDates, err := attempts.ListStreakDates(db, owner.UserID)
	if err != nil {
		return earned, err
	}
	savers, err := records.List(db, owner.UserID, billing.SaverDaysCollection)
	if err != nil {
		return earned, err
	}
	saverDates := make([]string, len(savers))
	for index, saver := range savers {
		saverDates[index] = saver.ID
	}
	earned.streak = attempts.ComputeStreak(activeDates, saverDates, localNow)
	earned.longestStreak = computeLongestStreak(activeDates, saverDates)

	badgeKinds := []attempts.AttemptKind{attempts.AttemptKindUnitCheckride, attempts.AttemptKindKnowledge}
	err = db.Table("attempts").Where("user_id = ? AND kind IN ? AND json_extract(body, '$.passed')", owner.UserID, badgeKinds).
		Distinct().Pluck("kind", &earned.passedKinds).Error
	return earned, err
}

// computeLongestStreak takes activeDates in ascending order. A saver date continues a run without adding to it.
func computeLongestStreak(activeDates, saverDates []string) int {
	longestStreak, streak := 0, 0
	var expectedDate string
	for _, date := range activeDates {
		for expectedDate < date && slices.Contains(saverDates, expectedDate) {
			expectedDate = addOneDay(expectedDate)
		}
		if date != expectedDate {
			streak = 0
		}
		streak++
		longestStreak = max(longestStreak, streak)
		expectedDate = addOneDay(date)
	}
	return longestStreak
}

// addOneDay takes a date that was validated as YYYY-MM-DD when it was stored.
func addOneDay(date string) string {
	day, _ := time.Parse(time.DateOnly, date)
	return day.AddDate(0, 0, 1).Format(time.DateOnly)
}

func listBadges(earned achievements) []PilotBadge {
	badges := []PilotBadge{}
	for _, rule := range []struct {
		badge    PilotBadge
		isEarned bool
	}{
		{PilotBadgeStateFirst, earned.stateRank == 1},
		{PilotBadgeStateSecond, earned.stateRank == 2},
		{PilotBadgeStateThird, earned.stateRank == 3},
		{PilotBadgeStateTopFive, earned.stateRank > 0},
		{PilotBadgeWeeklyTopFive, earned.lastWeekRank > 0},
		{PilotBadgeFirstLesson, earned.longestStreak >= 1},
		{PilotBadgeUnitCheckride, slices.Contains(earned.passedKinds, attempts.AttemptKindUnitCheckride)},
		{PilotBadgeKnowledgeTest, slices.Contains(earned.passedKinds, attempts.AttemptKindKnowledge)},
		{PilotBadgeStreak7, earned.longestStreak >= 7},
		{PilotBadgeStreak30, earned.longestStreak >= 30},
		{PilotBadgeStreak100, earned.longestStreak >= 100},
		{PilotBadgeXp1000, earned.xp >= 1000},
		{PilotBadgeXp10000, earned.xp >= 10_000},
		{PilotBadgeXp50000, earned.xp >= 50_000},
	} {
		if rule.isEarned {
			badges = append(badges, rule.badge)
		}
	}
	return badges
}
