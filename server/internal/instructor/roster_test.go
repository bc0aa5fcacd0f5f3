package instructor_test

import (
	"fmt"
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"runup/server/internal/attempts"
	"runup/server/internal/database"
	"runup/server/internal/instructor"
)

func TestStudentIsInactiveAfterFiveDaysWithoutActivity(t *testing.T) {
	f := newFixture(t)
	f.student.PostAttempts(f.NewLessonAttempt("lesson-1", 8))

	f.Clock.Advance(4 * day)
	require.False(t, f.listStudents()[0].IsInactive)
	f.Clock.Advance(day)

	require.True(t, f.listStudents()[0].IsInactive)
	require.Equal(t, "2027-01-11", f.listStudents()[0].LastActiveDate)
}

func TestRosterListsInactiveStudentsFirst(t *testing.T) {
	f := newFixture(t)
	f.Clock.Advance(6 * day)
	f.createLinkedStudent("Abe")

	students := f.listStudents()

	require.Equal(t, []string{"Sam", "Abe"}, []string{students[0].DisplayName, students[1].DisplayName})
}

func TestDetailReportsPathAndActivity(t *testing.T) {
	f := newFixture(t)
	f.student.PostAttempts(f.NewLessonAttempt("lesson-1", 8))

	detail := f.loadDetail()

	require.Equal(t, map[string]int{"2027-01-11": 130}, detail.XPByDate)
	require.Equal(t, instructor.StudentUnit{ID: "unit-1", Title: "Unit 1", LessonCount: 2, FinishedLessonCount: 1}, detail.Units[0])
}

func TestReadinessUsesLast50AnswersOfArea(t *testing.T) {
	f := newFixture(t)
	for _, correctCount := range []int{0, 8, 8, 8, 8, 8} {
		f.Clock.Advance(time.Minute)
		f.student.PostAttempts(f.NewLessonAttempt("lesson-1", correctCount))
	}

	require.Equal(t, instructor.StudentArea{Code: "PA.I", Title: "Preflight Preparation", AnswerCount: 50, CorrectCount: 40}, f.loadDetail().Areas[0])
}

func TestDetailListsMostMissedQuestionFirst(t *testing.T) {
	f := newFixture(t)
	f.student.PostAttempts(f.NewLessonAttempt("lesson-1", 8), f.NewLessonAttempt("lesson-1", 9))

	missedQuestions := f.loadDetail().MissedQuestions

	require.Equal(t, []string{"lesson-1-q10", "lesson-1-q9"}, []string{missedQuestions[0].ID, missedQuestions[1].ID})
}

func TestDetailOmitsDetailsOfMockOral(t *testing.T) {
	f := newFixture(t)
	attempt := f.NewLessonAttempt("lesson-1", 8)
	attempt.Kind, attempt.Details = attempts.AttemptKindOral, []byte(`{"title": "private transcript"}`)
	f.student.PostAttempts(attempt)

	require.NotContains(t, string(f.instructor.Get("/students/"+f.student.UserID).Body), "private transcript")
}

// BenchmarkRoster lists 200 students, each with a year of activity and 5 assignments.
func BenchmarkRoster(b *testing.B) {
	f := newFixture(b)
	service := instructor.NewService(f.Deps)
	draft := instructor.AssignmentDraft{StudentIds: []string{f.student.UserID}, Items: []instructor.HomeworkItem{newLessonItem("lesson-1")}, DueDate: dueDate}
	for index := range 199 {
		student, err := service.LinkStudent(b.Context(), f.instructor.UserID, f.createUser(fmt.Sprint("Student", index), "student").ReadStudentCode())
		require.NoError(b, err)
		draft.StudentIds = append(draft.StudentIds, student.ID)
	}
	for index := range 5 {
		require.NoError(b, service.SaveAssignment(b.Context(), f.instructor.UserID, strconv.Itoa(index), draft))
	}
	f.Write(func(tx *database.Tx) error {
		return tx.Exec(`WITH RECURSIVE series(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM series WHERE n < 365)
			INSERT INTO daily_activities SELECT id, date('2027-01-11', -n || ' days'), 100, 0, 1, true FROM users, series`).Error
	})

	for b.Loop() {
		f.instructor.Get("/students").RequireStatus(http.StatusOK)
	}
}
