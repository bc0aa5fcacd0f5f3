package attempts

import (
	"math"
	"strings"
	"time"
)

// The app implements the rules of this file too. Both sides run the vectors in testdata/.
const (
	xpPerCorrectAnswer       = 10
	xpPerLesson              = 50
	xpPerPassedUnitCheckride = 100
)

// ComputeXP returns the XP of an attempt before the daily cap on unverified answers.
func ComputeXP(kind AttemptKind, passed bool, correctCount int) int {
	xp := correctCount * xpPerCorrectAnswer
	switch {
	case kind == AttemptKindLesson:
		xp += xpPerLesson
	case kind == AttemptKindUnitCheckride && passed:
		xp += xpPerPassedUnitCheckride
	}
	return xp
}

// ComputeStreak counts the active dates of the run that reaches today or yesterday. A saver date
// continues the run without adding to it. Dates are YYYY-MM-DD, and today is the user's local time.
func ComputeStreak(activeDates, saverDates []string, today time.Time) int {
	countByDate := map[string]int{}
	for _, date := range saverDates {
		countByDate[date] = 0
	}
	for _, date := range activeDates {
		countByDate[date] = 1
	}
	// After westward travel the latest active date can be ahead of today.
	var latestDate string
	for date := range countByDate {
		latestDate = max(latestDate, date)
	}
	yesterday := time.Date(today.Year(), today.Month(), today.Day()-1, 0, 0, 0, 0, time.UTC)
	day, err := time.Parse(time.DateOnly, latestDate)
	if err != nil || day.Before(yesterday) {
		return 0
	}
	for streak := 0; ; day = day.AddDate(0, 0, -1) {
		count, ok := countByDate[day.Format(time.DateOnly)]
		if !ok {
			return streak
		}
		streak += count
	}
}

// ComputeScoreByArea returns the rounded percentage of correct answers in each ACS area.
func ComputeScoreByArea(answers []Answer) map[string]float64 {
	answersByArea := map[string][]Answer{}
	for _, answer := range answers {
		if answer.ACSCode != nil {
			area := ExtractArea(*answer.ACSCode)
			answersByArea[area] = append(answersByArea[area], answer)
		}
	}
	scores := make(map[string]float64, len(answersByArea))
	for area, areaAnswers := range answersByArea {
		scores[area] = math.Round(computePercentCorrect(areaAnswers))
	}
	return scores
}

// ExtractArea returns the first two parts of an ACS code: PA.I for PA.I.C.K2.
func ExtractArea(acsCode string) string {
	parts := strings.SplitN(acsCode, ".", 3)
	return strings.Join(parts[:min(2, len(parts))], ".")
}

// CountCorrect returns the number of correct answers.
func CountCorrect(answers []Answer) int {
	correctCount := 0
	for _, answer := range answers {
		if answer.Correct {
			correctCount++
		}
	}
	return correctCount
}

func computePercentCorrect(answers []Answer) float64 {
	if len(answers) == 0 {
		return 0
	}
	return float64(100*CountCorrect(answers)) / float64(len(answers))
}
