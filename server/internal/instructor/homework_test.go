package instructor_test

import (
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"runup/server/internal/apptest"
	"runup/server/internal/attempts"
	"runup/server/internal/inbox"
	"runup/server/internal/instructor"
)

func TestHomeworkReachesStudentOverWebsocket(t *testing.T) {
	f := newFixture(t)
	connection := f.student.DialEvents()
	f.student.RequireSyncEvent(connection)

	f.assignItems(newLessonItem("lesson-1"), newLessonItem("lesson-2"))

	f.student.RequireSyncEvent(connection)
	require.Equal(t, "Title of lesson-1 + 1 more", listHomework(f.student)[0].Title)
}

func TestRetriedAssignmentIsCreatedOnce(t *testing.T) {
	f := newFixture(t)

	f.assignItems(newLessonItem("lesson-1"))
	f.assignItems(newLessonItem("lesson-1"))

	require.Len(t, listHomework(f.student), 1)
	require.NotContains(t, listNotificationKinds(f.student), inbox.HomeworkChanged)
}

func TestHomeworkCompletesWithItsLastItem(t *testing.T) {
	f := newFixture(t)
	f.assignItems(newLessonItem("lesson-1"), newLessonItem("lesson-2"))

	f.student.PostAttempts(f.NewLessonAttempt("lesson-1", 8))
	require.Nil(t, listHomework(f.student)[0].CompletedAt)
	f.student.PostAttempts(f.NewLessonAttempt("lesson-2", 3))

	require.NotNil(t, listHomework(f.student)[0].CompletedAt)
	require.Equal(t, 30, f.loadAssignmentStudent().Tasks[1].Result.ScorePercent)
	require.Equal(t, []inbox.Kind{inbox.HomeworkCompleted}, listNotificationKinds(f.instructor))
}

func TestAttemptBeforeAssignmentDoesNotCount(t *testing.T) {
	f := newFixture(t)
	attempt := f.NewLessonAttempt("lesson-1", 8)
	f.Clock.Advance(time.Minute)
	f.assignItems(newLessonItem("lesson-1"))

	f.student.PostAttempts(attempt)

	require.Equal(t, instructor.HomeworkStateAssigned, f.loadAssignmentStudent().State)
}

func TestOfflineAttemptBeforeDueDateIsOnTime(t *testing.T) {
	f := newFixture(t)
	f.assignItems(newLessonItem("lesson-1"))
	attempt := f.NewLessonAttempt("lesson-1", 8)
	f.Clock.Advance(3 * day)

	f.student.PostAttempts(attempt)

	require.Equal(t, instructor.HomeworkStateDone, f.loadAssignmentStudent().State)
	require.False(t, f.loadAssignmentStudent().IsLate)
}

func TestAttemptAfterDueDateIsLate(t *testing.T) {
	f := newFixture(t)
	f.assignItems(newLessonItem("lesson-1"))
	f.Clock.Advance(2 * day)

	f.student.PostAttempts(f.NewLessonAttempt("lesson-1", 8))

	require.True(t, f.loadAssignmentStudent().IsLate)
}

func TestHomeworkTurnsOverdueAtStudentMidnight(t *testing.T) {
	f := newFixture(t)
	f.assignItems(newLessonItem("lesson-1"))

	f.Clock.Advance(36*time.Hour - time.Second)
	require.Equal(t, instructor.HomeworkStateAssigned, f.loadAssignmentStudent().State)
	f.Clock.Advance(time.Second)

	require.Equal(t, instructor.HomeworkStateOverdue, f.loadAssignmentStudent().State)
	require.True(t, f.listStudents()[0].HasOverdueHomework)
}

func TestStageCheckMustCoverAssignedUnits(t *testing.T) {
	f := newFixture(t)
	f.assignItems(instructor.HomeworkItem{Kind: instructor.HomeworkItemKindStage, Title: "Stage check", CourseID: apptest.CourseID, UnitIds: []string{"unit-2"}})
	postStageCheck := func(details string) {
		attempt := f.NewLessonAttempt("lesson-1", 8)
		attempt.Kind, attempt.SubjectID, attempt.Details = attempts.AttemptKindStage, nil, json.RawMessage(details)
		f.student.PostAttempts(attempt)
	}

	postStageCheck(`{"unitIds": ["unit-1"]}`)
	require.Equal(t, instructor.HomeworkStateAssigned, f.loadAssignmentStudent().State)
	postStageCheck(`{"unitIds": ["unit-1", "unit-2"]}`)

	require.Equal(t, instructor.HomeworkStateDone, f.loadAssignmentStudent().State)
}

func TestFailedChecklistCompletesItem(t *testing.T) {
	f := newFixture(t)
	f.assignItems(instructor.HomeworkItem{Kind: instructor.HomeworkItemKindChecklist, Title: "Engine fire", SubjectID: "cessna-152/fire"})
	attempt := f.NewLessonAttempt("cessna-152/fire", 0)
	attempt.Kind, attempt.Answers, attempt.Passed = attempts.AttemptKindChecklist, []attempts.Answer{}, false

	f.student.PostAttempts(attempt)

	require.Equal(t, instructor.HomeworkStateDone, f.loadAssignmentStudent().State)
}

func TestEditKeepsProgressAndReopensForNewItem(t *testing.T) {
	f := newFixture(t)
	f.assignItems(newLessonItem("lesson-1"))
	f.student.PostAttempts(f.NewLessonAttempt("lesson-1", 8))

	f.instructor.Send(http.MethodPut, "/homework/assignment-1", f.newAssignment(newLessonItem("lesson-1"), newLessonItem("lesson-2"))).RequireStatus(http.StatusNoContent)

	homework := listHomework(f.student)[0]
	require.NotNil(t, homework.Tasks[0].Result)
	require.Nil(t, homework.CompletedAt)
}

func TestEditMovesHomeworkBetweenStudents(t *testing.T) {
	f := newFixture(t)
	f.assignItems(newLessonItem("lesson-1"))
	otherStudent, assignment := f.createLinkedStudent("Lee"), f.newAssignment(newLessonItem("lesson-1"))
	assignment.StudentIds = []string{otherStudent.UserID}

	f.instructor.Send(http.MethodPut, "/homework/assignment-1", assignment).RequireStatus(http.StatusNoContent)

	require.Empty(t, listHomework(f.student))
	require.Len(t, listHomework(otherStudent), 1)
}

func TestWithdrawalRemovesHomeworkAndNotifies(t *testing.T) {
	f := newFixture(t)
	f.assignItems(newLessonItem("lesson-1"))

	f.instructor.Send(http.MethodDelete, "/homework/assignment-1", nil).RequireStatus(http.StatusNoContent)

	require.Empty(t, listHomework(f.student))
	require.Contains(t, listNotificationKinds(f.student), inbox.HomeworkWithdrawn)
}

func TestUnknownLessonIsRefused(t *testing.T) {
	f := newFixture(t)

	f.instructor.Post("/homework", f.newAssignment(newLessonItem("lesson-9"))).RequireError(http.StatusBadRequest, "invalid")
}
