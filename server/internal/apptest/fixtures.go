package apptest

import (
	"encoding/json"
	"fmt"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"runup/server/internal/attempts"
	"runup/server/internal/content"
	"runup/server/internal/records"
)

// CourseID is the only course of NewStudy.
const CourseID = "private-airplane"

const (
	lessonCount            = 4
	questionCountPerLesson = 10
)

// NewStudy returns the default test content: lesson-1 and lesson-2 in unit-1 (area PA.I), and
// lesson-3 and lesson-4 in unit-2 (area PA.II). Each has the questions <lesson>-q1 to
// <lesson>-q10, whose correct key is A.
func NewStudy() content.Study {
	areas := []content.Area{{Code: "PA.I", Title: "Preflight Preparation"}, {Code: "PA.II", Title: "Preflight Procedures"}}
	study := content.Study{Courses: []content.Course{{
		ID: CourseID, Title: "Private Airplane", Certificate: "private", Category: "airplane", ACSPrefixes: []string{"PA"}, Areas: areas,
	}}}
	for order := 1; order <= len(areas); order++ {
		study.Units = append(study.Units, content.Unit{ID: fmt.Sprint("unit-", order), CourseID: CourseID, Order: order, Title: fmt.Sprint("Unit ", order)})
	}
	for order := 1; order <= lessonCount; order++ {
		unitIndex := (order - 1) / 2
		lesson := content.Lesson{
			ID: fmt.Sprint("lesson-", order), CourseID: CourseID, UnitID: study.Units[unitIndex].ID, Order: order, Title: fmt.Sprint("Lesson ", order),
		}
		for index := range questionCountPerLesson {
			question := content.Question{
				ID:         formatQuestionID(lesson.ID, index),
				ACSCodes:   []string{areas[unitIndex].Code + ".A.K1"},
				LessonID:   lesson.ID,
				StemEn:     fmt.Sprintf("Question %d of %s", index+1, lesson.Title),
				Choices:    []content.Choice{{Key: "A"}, {Key: "B"}, {Key: "C"}},
				CorrectKey: "A",
			}
			study.Questions = append(study.Questions, question)
			lesson.QuestionIDs = append(lesson.QuestionIDs, question.ID)
		}
		study.Lessons = append(study.Lessons, lesson)
	}
	return study
}

// WriteContent writes study to a temporary directory and returns it, for Config.ContentDir.
func WriteContent(t testing.TB, study content.Study) string {
	t.Helper()
	encoded, err := json.Marshal(study)
	require.NoError(t, err)
	directory := t.TempDir()
	require.NoError(t, os.WriteFile(filepath.Join(directory, "study.json"), encoded, 0o600))
	return directory
}

// WriteEmptyBotContent adds the file that bot.Register requires to a content directory.
func WriteEmptyBotContent(t testing.TB, directory string) {
	t.Helper()
	require.NoError(t, os.WriteFile(filepath.Join(directory, "bot.json"), []byte("{}"), 0o600))
}

// NewProfile returns the complete profile of a student in California.
func NewProfile() records.Profile {
	return records.Profile{
		DisplayName: "Test Pilot", Role: "student", Language: "en", Certificate: "private", Category: "airplane",
		CourseID: CourseID, HomeAirport: "KPAO", State: "CA", TimeZone: "America/Los_Angeles",
	}
}

// NewLessonAttempt returns an attempt at a lesson of NewStudy whose first correctCount answers are
// correct. It finishes at the clock's current time, on that time's UTC date.
func (s *Server) NewLessonAttempt(lessonID string, correctCount int) attempts.Attempt {
	answers := make([]attempts.Answer, questionCountPerLesson)
	for index := range answers {
		answer := attempts.Answer{QuestionID: formatQuestionID(lessonID, index), ChosenKey: new("B"), Correct: index < correctCount}
		if answer.Correct {
			answer.ChosenKey = new("A")
		}
		if question, ok := s.Catalog.FindQuestion(answer.QuestionID); ok {
			answer.ACSCode = &question.ACSCodes[0]
		}
		answers[index] = answer
	}
	now := s.Clock.Now().UTC()
	return attempts.Attempt{
		ID: uuid.NewString(), Kind: attempts.AttemptKindLesson, CourseID: new(CourseID), SubjectID: &lessonID,
		StartedAt: now.Add(-time.Minute), FinishedAt: now, LocalDate: now.Format(time.DateOnly), TimeZone: "UTC", DurationSec: 60,
		Answers: answers, ScoreByACS: attempts.ComputeScoreByArea(answers), Passed: true,
	}
}

func formatQuestionID(lessonID string, index int) string {
	return fmt.Sprintf("%s-q%d", lessonID, index+1)
}
