package instructor_test

import (
	"net/http"
	"testing"
	"time"

	"runup/server/internal/apptest"
	"runup/server/internal/inbox"
	"runup/server/internal/instructor"
)

const (
	day = 24 * time.Hour
	// The clock starts at noon on 2027-01-11 in the students' time zone.
	dueDate = "2027-01-12"
)

type homeworkRecord struct {
	Title, Note, DueDate string
	Tasks                []instructor.HomeworkTask
	CompletedAt          *time.Time
}

// fixture is a server with an instructor and one linked student.
type fixture struct {
	*apptest.Server
	instructor, student *apptest.Client
}

func newFixture(t testing.TB) fixture {
	f := fixture{Server: apptest.NewServer(t, inbox.Register, instructor.Register)}
	f.instructor = f.createUser("Dana", "instructor")
	f.student = f.createLinkedStudent("Sam")
	return f
}

func (f fixture) createUser(name, role string) *apptest.Client {
	client, profile := f.SignIn(name+"@example.com"), apptest.NewProfile()
	profile.DisplayName, profile.Role = name, role
	client.PutProfile(profile)
	return client
}

func (f fixture) createLinkedStudent(name string) *apptest.Client {
	student := f.createUser(name, "student")
	f.postLink(student.ReadStudentCode()).RequireStatus(http.StatusOK)
	return student
}

func (f fixture) postLink(code string) apptest.Response {
	return f.instructor.Post("/links", instructor.LinkRequest{Code: code})
}

func (f fixture) listStudents() []instructor.RosterStudent {
	return apptest.Decode[instructor.Roster](f.instructor.Get("/students")).Students
}

func (f fixture) loadDetail() instructor.StudentDetail {
	return apptest.Decode[instructor.StudentDetail](f.instructor.Get("/students/" + f.student.UserID))
}

func (f fixture) newAssignment(items ...instructor.HomeworkItem) instructor.NewAssignment {
	return instructor.NewAssignment{ID: "assignment-1", StudentIds: []string{f.student.UserID}, Items: items, DueDate: dueDate}
}

func (f fixture) assignItems(items ...instructor.HomeworkItem) {
	f.instructor.Post("/homework", f.newAssignment(items...)).RequireStatus(http.StatusNoContent)
}

func (f fixture) loadAssignmentStudent() instructor.AssignmentStudent {
	return apptest.Decode[instructor.Assignment](f.instructor.Get("/homework/assignment-1")).Students[0]
}

func newLessonItem(lessonID string) instructor.HomeworkItem {
	return instructor.HomeworkItem{Kind: instructor.HomeworkItemKindLesson, Title: "Title of " + lessonID, CourseID: apptest.CourseID, SubjectID: lessonID}
}

func listRecords[Fields any](client *apptest.Client, collection string) (rows []Fields) {
	for _, fields := range apptest.SyncRecords[Fields](client, collection) {
		rows = append(rows, fields)
	}
	return rows
}

func listHomework(client *apptest.Client) []homeworkRecord {
	return listRecords[homeworkRecord](client, "homework")
}

func listNotificationKinds(client *apptest.Client) (kinds []inbox.Kind) {
	for _, notification := range listRecords[inbox.Notification](client, inbox.Collection) {
		kinds = append(kinds, notification.Kind)
	}
	return kinds
}
