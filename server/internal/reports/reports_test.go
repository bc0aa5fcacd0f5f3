package reports_test

import (
	"io"
	"io/fs"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"runup/server/internal/app"
	"runup/server/internal/apptest"
	"runup/server/internal/reports"
)

func newReportFields(questionID, createdAt string) map[string]string {
	return map[string]string{"questionId": questionID, "reason": "unclear", "comment": "Which runway?", "createdAt": createdAt}
}

func TestListReturnsReportsOfAllUsersNewestFirst(t *testing.T) {
	server := apptest.NewServer(t, reports.Register)
	server.SignIn("first@example.com").EditRecord("problemReports", "report-1", newReportFields("older", "2027-01-10T12:00:00Z"))
	server.SignIn("second@example.com").EditRecord("problemReports", "report-2", newReportFields("newer", "2027-01-11T12:00:00Z"))

	actual, err := reports.List(server.DB.Read(t.Context()))

	require.NoError(t, err)
	require.Len(t, actual, 2)
	require.Equal(t, []string{"newer", "older"}, []string{actual[0].QuestionID, actual[1].QuestionID})
}

func TestReportWithUnknownReasonIsRejected(t *testing.T) {
	client := apptest.NewServer(t, reports.Register).SignIn("pilot@example.com")
	fields := newReportFields("question-1", "2027-01-11T12:00:00Z")
	fields["reason"] = "boring"

	require.EqualValues(t, "rejected", client.EditRecord("problemReports", "report-1", fields).Status)
}

func TestPrintWritesReportAsJSON(t *testing.T) {
	server := apptest.NewServer(t, reports.Register)
	client := server.SignIn("pilot@example.com")
	client.EditRecord("problemReports", "report-1", newReportFields("question-1", "2027-01-11T12:00:00Z"))
	var output strings.Builder

	require.NoError(t, reports.Print(t.Context(), app.StorageConfig{DataDir: server.DataDir}.DatabasePath(), &output))

	require.JSONEq(t, `{
		"createdAt": "2027-01-11T12:00:00Z", "questionId": "question-1", "reason": "unclear",
		"comment": "Which runway?", "userId": "`+client.UserID+`"
	}`, output.String())
}

func TestPrintRejectsMissingDatabase(t *testing.T) {
	err := reports.Print(t.Context(), filepath.Join(t.TempDir(), "missing.db"), io.Discard)

	require.ErrorIs(t, err, fs.ErrNotExist)
}
