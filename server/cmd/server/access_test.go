package main

import (
	"cmp"
	"errors"
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	contract "runup/server"
	"runup/server/internal/app"
	"runup/server/internal/apptest"
	"runup/server/internal/community"
	"runup/server/internal/database"
	"runup/server/internal/instructor"
	"runup/server/internal/records"
	"runup/server/internal/settings"
)

const (
	// privateText and privateID are in each kind of the student's private data.
	privateText = "private-text"
	privateID   = "5c1f0a52-7d0e-4b7c-9a57-0d6f3f1b2c44"
)

// publicRoutes are the only operations that may answer without a bearer token.
var publicRoutes = []string{"GET /events", "GET /health", "POST /auth/code", "POST /auth/google", "POST /auth/verify"}

// socialRoutes act on the relation between the caller and another pilot, so they can succeed on the student's ID.
var socialRoutes = []string{
	"GET /pilots/{userId}", "POST /pilots/{userId}/reports",
	"PUT /friends/{userId}", "DELETE /friends/{userId}", "PUT /blocks/{userId}", "DELETE /blocks/{userId}",
}

type contractRoute struct {
	method, path string
	parameters   openapi3.Parameters
	hasBody      bool
}

func (r contractRoute) String() string { return r.method + " " + r.path }

// accessFixture is the production feature list with a student, their instructor and private data.
type accessFixture struct {
	*apptest.Server
	student, instructor *apptest.Client
	studentCode, linkID string
}

func TestEveryRouteRefusesCallerWithoutSession(t *testing.T) {
	f := newAccessFixture(t)
	for _, route := range listContractRoutes(t) {
		response := f.callRoute(f.NewAnonymousClient(), route)

		f.requireNoPrivateData(t, route, response)
		if !slices.Contains(publicRoutes, route.String()) {
			require.Equal(t, http.StatusUnauthorized, response.Status, route.String())
		}
	}
}

func TestEveryRouteWithholdsOtherUsersData(t *testing.T) {
	// Each route gets a new caller, because some routes end the session.
	for name, createCaller := range map[string]func(f accessFixture) *apptest.Client{
		"unrelated user":      func(f accessFixture) *apptest.Client { return f.createUser("student") },
		"unlinked instructor": accessFixture.createUnlinkedInstructor,
	} {
		t.Run(name, func(t *testing.T) {
			f := newAccessFixture(t)
			expectedData := f.readProtectedData()
			for _, route := range listContractRoutes(t) {
				response := f.callRoute(createCaller(f), route)

				f.requireNoPrivateData(t, route, response)
				require.NotEqual(t, http.StatusInternalServerError, response.Status, "%s: %s", route, response.Body)
				require.Equal(t, expectedData, f.readProtectedData(), "%s changed another user's data", route)
				if isStudentResource := f.formatPath(route) != route.path; isStudentResource && !slices.Contains(socialRoutes, route.String()) {
					require.NotEqual(t, http.StatusOK, response.Status, "%s: %s", route, response.Body)
				}
			}
		})
	}
}

func TestPublicCardHasNoOtherPilotsCodes(t *testing.T) {
	f := newAccessFixture(t)
	friendCode := apptest.Decode[community.FriendList](f.student.Get("/friends")).FriendCode

	body := string(f.instructor.Get("/pilots/" + f.student.UserID).Body)

	require.Contains(t, body, f.student.UserID)
	require.NotContains(t, body, friendCode)
	require.NotContains(t, body, f.studentCode)
}

func listContractRoutes(t *testing.T) []contractRoute {
	document, err := openapi3.NewLoader().LoadFromData(contract.OpenAPI)
	require.NoError(t, err)
	var routes []contractRoute
	for _, path := range slices.Sorted(maps.Keys(document.Paths.Map())) {
		item := document.Paths.Value(path)
		for _, method := range slices.Sorted(maps.Keys(item.Operations())) {
			operation := item.GetOperation(method)
			routes = append(routes, contractRoute{method, path, slices.Concat(item.Parameters, operation.Parameters), operation.RequestBody != nil})
		}
	}
	return routes
}

func newAccessFixture(t *testing.T) accessFixture {
	f := accessFixture{Server: startWithFeatures(t, func(*app.Options) {})}
	f.student, f.instructor = f.SignIn(privateText+"@example.com"), f.createUser("instructor")
	f.student.PutProfile(apptest.NewProfile())
	f.studentCode = f.student.ReadStudentCode()
	f.linkID = f.linkStudent(f.instructor)
	f.instructor.Post("/homework", f.newAssignment(privateText)).RequireStatus(http.StatusNoContent)

	attempt := f.NewLessonAttempt("lesson-1", 8)
	attempt.ID, attempt.Kind, attempt.Details = privateID, "stage", fmt.Appendf(nil, `{"title": %q}`, privateText)
	f.student.PostAttempts(attempt)
	f.Write(func(tx *database.Tx) error {
		return errors.Join(
			f.Records.Put(tx, records.Key{UserID: f.student.UserID, Collection: "logEntries", ID: privateID}, map[string]string{"remarks": privateText}),
			tx.Exec("INSERT INTO upload_jobs VALUES (?, ?, 'failed', '', ?, 1, 0, 1, datetime(), datetime())", privateID, f.student.UserID, privateText).Error,
		)
	})
	return f
}

func (f accessFixture) createUser(role string) *apptest.Client {
	client, profile := f.SignIn(uuid.NewString()+"@example.com"), apptest.NewProfile()
	profile.Role = role
	client.PutProfile(profile)
	return client
}

// createUnlinkedInstructor returns an instructor whom the student has unlinked.
func (f accessFixture) createUnlinkedInstructor() *apptest.Client {
	client := f.createUser("instructor")
	linkID := f.linkStudent(client)
	client.Post("/homework", f.newAssignment("")).RequireStatus(http.StatusNoContent)
	f.student.Send(http.MethodDelete, "/links/"+linkID, nil).RequireStatus(http.StatusNoContent)
	return client
}

func (f accessFixture) linkStudent(client *apptest.Client) (linkID string) {
	client.Post("/links", instructor.LinkRequest{Code: f.studentCode}).RequireStatus(http.StatusOK)
	return apptest.Decode[instructor.Roster](client.Get("/students")).Students[0].LinkID
}

func (f accessFixture) newAssignment(note string) instructor.NewAssignment {
	item := instructor.HomeworkItem{Kind: "lesson", Title: "Lesson 2", CourseID: apptest.CourseID, SubjectID: "lesson-2"}
	return instructor.NewAssignment{ID: privateID, StudentIds: []string{f.student.UserID}, Items: []instructor.HomeworkItem{item}, DueDate: "2027-02-01", Note: note}
}

// formatPath fills each path parameter with the student's resource. Any other ID is privateID.
func (f accessFixture) formatPath(route contractRoute) string {
	valuesByName := map[string]string{"userId": f.student.UserID, "studentId": f.student.UserID, "linkId": f.linkID}
	path := route.path
	for _, parameter := range route.parameters {
		value := cmp.Or(valuesByName[parameter.Value.Name], privateID)
		if parameter.Value.Schema.Value.Type.Is(openapi3.TypeInteger) {
			value = "1"
		}
		path = strings.ReplaceAll(path, "{"+parameter.Value.Name+"}", value)
	}
	return path
}

// callRoute sends a valid body to the routes whose body can name another user, and {} to the others.
func (f accessFixture) callRoute(caller *apptest.Client, route contractRoute) apptest.Response {
	query := url.Values{}
	for _, parameter := range route.parameters {
		if enum := parameter.Value.Schema.Value.Enum; parameter.Value.In == openapi3.ParameterInQuery && len(enum) > 0 {
			query.Set(parameter.Value.Name, fmt.Sprint(enum[0]))
		}
	}
	body := map[string]any{
		"POST /homework":                f.newAssignment("changed"),
		"PUT /homework/{assignmentId}":  f.newAssignment("changed"),
		"POST /friends":                 community.FriendRequest{Code: f.studentCode},
		"POST /pilots/{userId}/reports": community.PilotReportDraft{Reason: "other"},
		"POST /records": records.RecordEditBatch{Edits: []records.RecordEdit{
			{EditID: uuid.NewString(), Collection: "logEntries", ID: privateID, Deleted: true, BaseSequence: 1 << 20},
		}},
	}[route.String()]
	if body == nil && route.hasBody {
		body = struct{}{}
	}
	return caller.Send(route.method, f.formatPath(route)+"?"+query.Encode(), body)
}

func (f accessFixture) requireNoPrivateData(t *testing.T, route contractRoute, response apptest.Response) {
	t.Helper()
	require.NotContains(t, string(response.Body), privateText, route.String())
	require.NotContains(t, string(response.Body), `"`+f.studentCode+`"`, route.String())
}

// readProtectedData returns the student's data that no other caller may change.
func (f accessFixture) readProtectedData() map[string]any {
	tables := apptest.Decode[settings.AccountExport](f.student.Get("/account/export")).Tables
	data := map[string]any{"logEntries": apptest.SyncRecords[any](f.student, "logEntries")}
	for _, table := range []string{"attempts", "links", "homework", "pilots", "xp_totals", "upload_jobs"} {
		data[table] = tables[table]
	}
	return data
}
