package main

import (
	"context"
	"errors"
	"math/rand/v2"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"runup/server/internal/app"
	"runup/server/internal/attempts"
	"runup/server/internal/content"
)

const (
	maxLessonQuestionCount    = 12
	maxCheckrideQuestionCount = 20
	secondsPerAnswer          = 25
	// Every restDayInterval-th day, counting back, has no lesson, so the streak is one day shorter.
	restDayInterval = 24
)

// history describes a run of daily lessons in the seed course.
type history struct {
	dayCount int
	// idleDayCount is the number of days since the last lesson: 0 for today, 1 for yesterday.
	idleDayCount int
	// coursePercent is the share of the course's lessons that the run covers.
	coursePercent  int
	correctPercent int
}

// seedHistory stores one real lesson a day, and a unit checkride on finishing each unit.
// Dates are in this machine's time zone, which the browser preview shares.
func seedHistory(ctx context.Context, deps *app.Deps, userID string, h history) error {
	lessons := deps.Catalog.ListLessons(seedCourseID)
	if len(lessons) == 0 {
		return nil
	}
	lessonCount := min(h.dayCount, max(1, len(lessons)*h.coursePercent/100))
	builder := attemptBuilder{catalog: deps.Catalog, random: rand.New(rand.NewPCG(uint64(h.dayCount), uint64(h.correctPercent)))}

	var batch []attempts.Attempt
	var unitQuestionIDs []string
	finishedCount := 0
	for dayIndex := range h.dayCount {
		if (h.dayCount-dayIndex)%restDayInterval == 0 {
			continue
		}
		finishedAt := deps.Clock.Now().AddDate(0, 0, dayIndex+1-h.dayCount-h.idleDayCount)
		// On days when the path does not advance, the student repeats the latest lesson.
		isNewLesson := finishedCount <= dayIndex*lessonCount/h.dayCount
		if isNewLesson {
			finishedCount++
		}
		lesson := lessons[finishedCount-1]
		questionIDs := builder.sampleQuestions(lesson.QuestionIDs, maxLessonQuestionCount)
		batch = append(batch, builder.buildAttempt(attempts.AttemptKindLesson, lesson.ID, questionIDs, finishedAt, h.correctPercent))
		if !isNewLesson {
			continue
		}
		unitQuestionIDs = append(unitQuestionIDs, lesson.QuestionIDs...)
		if finishedCount == len(lessons) || lessons[finishedCount].UnitID != lesson.UnitID {
			questionIDs = builder.sampleQuestions(unitQuestionIDs, maxCheckrideQuestionCount)
			batch = append(batch, builder.buildAttempt(attempts.AttemptKindUnitCheckride, lesson.UnitID, questionIDs, finishedAt, max(85, h.correctPercent)))
			unitQuestionIDs = nil
		}
	}
	rejections, err := deps.Attempts.Store(ctx, userID, batch)
	return errors.Join(append(rejections, err)...)
}

type attemptBuilder struct {
	catalog *content.Catalog
	random  *rand.Rand
}

func (b attemptBuilder) sampleQuestions(questionIDs []string, maxCount int) []string {
	shuffled := slices.Clone(questionIDs)
	b.random.Shuffle(len(shuffled), func(i, j int) { shuffled[i], shuffled[j] = shuffled[j], shuffled[i] })
	return shuffled[:min(maxCount, len(shuffled))]
}

func (b attemptBuilder) buildAttempt(kind attempts.AttemptKind, subjectID string, questionIDs []string, finishedAt time.Time, correctPercent int) attempts.Attempt {
	incorrectCount := len(questionIDs) * (100 - correctPercent) / 100
	if kind == attempts.AttemptKindLesson {
		incorrectCount = b.random.IntN(2*incorrectCount + 2)
	}
	answers := make([]attempts.Answer, len(questionIDs))
	for index, questionID := range questionIDs {
		question, _ := b.catalog.FindQuestion(questionID)
		answers[index] = buildAnswer(question, index >= incorrectCount)
	}
	durationSec := secondsPerAnswer * len(answers)
	return attempts.Attempt{
		ID:          uuid.NewString(),
		Kind:        kind,
		CourseID:    new(seedCourseID),
		SubjectID:   &subjectID,
		StartedAt:   finishedAt.Add(-time.Duration(durationSec) * time.Second).UTC().Truncate(time.Second),
		FinishedAt:  finishedAt.UTC().Truncate(time.Second),
		LocalDate:   finishedAt.Format(time.DateOnly),
		TimeZone:    seedTimeZone,
		DurationSec: durationSec,
		Answers:     answers,
		Passed:      true,
	}
}

func buildAnswer(question content.Question, isCorrect bool) attempts.Answer {
	answer := attempts.Answer{QuestionID: question.ID, Correct: isCorrect}
	for _, choice := range question.Choices {
		if (choice.Key == question.CorrectKey) == isCorrect {
			answer.ChosenKey = &choice.Key
		}
	}
	if index := slices.IndexFunc(question.ACSCodes, func(code string) bool { return strings.HasPrefix(code, "PA.") }); index >= 0 {
		answer.ACSCode = &question.ACSCodes[index]
	}
	return answer
}
