package instructor_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"runup/server/internal/apptest"
	"runup/server/internal/inbox"
	"runup/server/internal/instructor"
)

type linkRecord struct{ DisplayName string }

func TestLinkIgnoresCaseOfCode(t *testing.T) {
	f := newFixture(t)

	student := apptest.Decode[instructor.LinkedStudent](f.postLink(strings.ToLower(f.createUser("Lee", "student").ReadStudentCode())))

	require.Equal(t, "Lee", student.DisplayName)
}

func TestLinkNotifiesStudentAndNamesInstructor(t *testing.T) {
	f := newFixture(t)

	require.Equal(t, []inbox.Kind{inbox.InstructorLinked}, listNotificationKinds(f.student))
	require.Equal(t, []linkRecord{{"Dana"}}, listRecords[linkRecord](f.student, "instructorLinks"))
}

func TestLinkRefusesInvalidRequests(t *testing.T) {
	f := newFixture(t)

	f.postLink("000000").RequireError(http.StatusNotFound, "not_found")
	f.postLink(f.instructor.ReadStudentCode()).RequireError(http.StatusBadRequest, "invalid")
	f.postLink(f.student.ReadStudentCode()).RequireError(http.StatusConflict, "conflict")
	f.student.Post("/links", instructor.LinkRequest{Code: f.instructor.ReadStudentCode()}).RequireError(http.StatusForbidden, "forbidden")
}

func TestCodeTriesAreLimitedTo30PerHour(t *testing.T) {
	f := newFixture(t)
	for range 29 {
		f.postLink("000000").RequireStatus(http.StatusNotFound)
	}

	f.postLink("000000").RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestRefusedCodeTriesDoNotCountAgainstAddress(t *testing.T) {
	f := newFixture(t)
	for range 100 {
		f.postLink("000000")
	}

	response := f.createUser("Kim", "instructor").Post("/links", instructor.LinkRequest{Code: f.student.ReadStudentCode()})

	response.RequireStatus(http.StatusOK)
}

func TestRotationInvalidatesOldCode(t *testing.T) {
	f := newFixture(t)
	student := f.createUser("Lee", "student")
	oldCode := student.ReadStudentCode()

	student.Post("/student-code", nil).RequireStatus(http.StatusNoContent)

	f.postLink(oldCode).RequireStatus(http.StatusNotFound)
	f.postLink(student.ReadStudentCode()).RequireStatus(http.StatusOK)
}

func TestUnlinkEndsAccessAndRemovesHomework(t *testing.T) {
	f := newFixture(t)
	f.assignItems(newLessonItem("lesson-1"))

	f.student.Send(http.MethodDelete, "/links/"+f.listStudents()[0].LinkID, nil).RequireStatus(http.StatusNoContent)

	f.instructor.Get("/students/" + f.student.UserID).RequireStatus(http.StatusNotFound)
	require.Empty(t, listHomework(f.student))
	require.Equal(t, []inbox.Kind{inbox.StudentUnlinked}, listNotificationKinds(f.instructor))
}

func TestRenamingInstructorUpdatesStudentRecord(t *testing.T) {
	f := newFixture(t)

	f.instructor.EditRecord("profile", "me", map[string]string{"displayName": "Dana W."})

	require.Equal(t, []linkRecord{{"Dana W."}}, listRecords[linkRecord](f.student, "instructorLinks"))
}

func TestDeletingInstructorClearsStudentRecords(t *testing.T) {
	f := newFixture(t)
	f.assignItems(newLessonItem("lesson-1"))

	require.NoError(t, f.Auth.DeleteUser(t.Context(), f.instructor.UserID))

	require.Empty(t, listHomework(f.student))
	require.Empty(t, listRecords[linkRecord](f.student, "instructorLinks"))
}
