package attempts

import (
	"encoding/json"
	"math"
	"slices"
	"time"

	"runup/server/internal/apperror"
	"runup/server/internal/content"
)

const (
	maxDetailsBytes = 16 << 10
	// A local date can be 14 hours ahead of UTC, and a device's clock can be wrong.
	maxFutureOffset = 48 * time.Hour
)

// Other kinds pass by rules that only the app knows, so their result is stored as reported.
var passPercentByKind = map[AttemptKind]float64{
	AttemptKindUnitCheckride: 80,
	AttemptKindKnowledge:     70,
}

// Graded is the SyncedAttempt schema: an attempt after regrading, with its XP.
type Graded struct {
	Attempt
	XP int `json:"xp"`

	// unverifiedXP is the part of XP that comes from questions missing from the catalog.
	unverifiedXP int
}

func validateAttempt(attempt Attempt, now time.Time) error {
	localDate, err := time.Parse(time.DateOnly, attempt.LocalDate)
	// time.Time decodes UTC offsets that it cannot encode, which would fail the whole batch on every retry.
	_, encodingErr := json.Marshal([]time.Time{attempt.StartedAt, attempt.FinishedAt, attempt.FinishedAt.UTC()})
	switch {
	case encodingErr != nil:
		return apperror.New(apperror.Invalid, "startedAt or finishedAt is outside the range of RFC 3339")
	case err != nil:
		return apperror.New(apperror.Invalid, "localDate %q is not a date", attempt.LocalDate)
	case localDate.After(now.Add(maxFutureOffset)):
		return apperror.New(apperror.Invalid, "localDate %s is in the future", attempt.LocalDate)
	case len(attempt.Details) > maxDetailsBytes:
		return apperror.New(apperror.Invalid, "details exceeds %d bytes", maxDetailsBytes)
	}
	return nil
}

func gradeAttempt(attempt Attempt, catalog *content.Catalog) Graded {
	graded := Graded{Attempt: attempt}
	graded.Answers = append([]Answer{}, attempt.Answers...)
	for index, answer := range attempt.Answers {
		if question, ok := catalog.FindQuestion(answer.QuestionID); ok {
			graded.Answers[index] = gradeAnswer(answer, question)
		} else if answer.Correct {
			graded.unverifiedXP += xpPerCorrectAnswer
		}
	}

	if scores := ComputeScoreByArea(graded.Answers); len(scores) > 0 || graded.ScoreByACS == nil {
		graded.ScoreByACS = scores
	}
	percentCorrect := computePercentCorrect(graded.Answers)
	if passPercent, ok := passPercentByKind[attempt.Kind]; ok {
		graded.Passed = percentCorrect >= passPercent
	}
	correctCount := CountCorrect(graded.Answers)
	if attempt.ScorePercent != nil && correctCount != CountCorrect(attempt.Answers) {
		graded.ScorePercent = new(math.Round(percentCorrect))
	}
	graded.XP = ComputeXP(graded.Kind, graded.Passed, correctCount)
	return graded
}

func gradeAnswer(answer Answer, question content.Question) Answer {
	answer.Correct = answer.ChosenKey != nil && *answer.ChosenKey == question.CorrectKey
	// A question lists one code per ACS. The client reports the one for its course.
	if answer.ACSCode != nil && !slices.Contains(question.ACSCodes, *answer.ACSCode) {
		answer.ACSCode = nil
	}
	return answer
}

func (g Graded) encodeBody() (string, error) {
	body, err := json.Marshal(g)
	return string(body), err
}
