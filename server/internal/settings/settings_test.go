package settings_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"runup/server/internal/apptest"
	"runup/server/internal/database"
	"runup/server/internal/settings"
)

// sharedTables hold no data of an account. DeleteUser removes sign-in codes by address.
var sharedTables = []string{
	"database_epoch", "goose_db_version", "lessons", "questions", "sign_in_codes",
	"weather_charts", "weather_reports", "weather_wind_grids",
}

func TestDeletionCascadesToEveryTable(t *testing.T) {
	db := apptest.NewServer(t).DB.Read(t.Context())
	conditions, err := settings.ListUserConditions(db)
	require.NoError(t, err)
	tables, err := db.Migrator().GetTables()
	require.NoError(t, err)

	for _, table := range tables {
		if !strings.HasPrefix(table, "sqlite_") && !slices.Contains(sharedTables, table) {
			require.Contains(t, conditions, table, "table %s needs ON DELETE CASCADE from users, or an entry in sharedTables", table)
		}
	}
}

func TestEveryUserColumnCascadesOnDelete(t *testing.T) {
	var columns []string
	err := apptest.NewServer(t).DB.Read(t.Context()).Raw(`
		SELECT tables.name || '.' || columns.name FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
		WHERE tables.type = 'table'
			AND (columns.name GLOB '*user_id' OR columns.name IN ('owner_id', 'student_id', 'instructor_id'))
			AND columns.name NOT IN (SELECT "from" FROM pragma_foreign_key_list(tables.name) WHERE on_delete = 'CASCADE')`,
	).Scan(&columns).Error

	require.NoError(t, err)
	require.Empty(t, columns)
}

func TestDeletionRevokesEverySession(t *testing.T) {
	server := apptest.NewServer(t, settings.Register)
	phone, tablet := server.SignIn("pilot@example.com"), server.SignIn("pilot@example.com")

	phone.Send(http.MethodDelete, "/account", nil).RequireStatus(http.StatusNoContent)

	tablet.Get("/sync").RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestDeletionKeepsOtherAccounts(t *testing.T) {
	server := apptest.NewServer(t, settings.Register)
	other := server.SignIn("other@example.com")
	other.PostAttempts(server.NewLessonAttempt("lesson-1", 8))

	server.SignIn("pilot@example.com").Send(http.MethodDelete, "/account", nil).RequireStatus(http.StatusNoContent)

	require.Len(t, other.Sync("").Attempts, 1)
}

func TestExportEmbedsRecordFields(t *testing.T) {
	client := apptest.NewServer(t, settings.Register).SignIn("pilot@example.com")
	client.EditRecord("reminderPreferences", "me", map[string]any{"time": "07:30"})

	require.Contains(t, string(client.Get("/account/export").Body), `"fields":{"time":"07:30"}`)
}

func TestExportListsEveryRowOfTable(t *testing.T) {
	server := apptest.NewServer(t, settings.Register)
	client := server.SignIn("pilot@example.com")
	client.PostAttempts(server.NewLessonAttempt("lesson-1", 8), server.NewLessonAttempt("lesson-2", 8))

	rows := apptest.Decode[settings.AccountExport](client.Get("/account/export")).Tables["attempts"]

	require.Len(t, rows, 2)
	require.ElementsMatch(t, []any{"lesson-1", "lesson-2"}, []any{rows[0]["subject_id"], rows[1]["subject_id"]})
}

func TestExportOmitsOtherUsersAndSessions(t *testing.T) {
	server := apptest.NewServer(t, settings.Register)
	other := server.SignIn("other@example.com")
	other.PostAttempts(server.NewLessonAttempt("lesson-1", 8))

	response := server.SignIn("pilot@example.com").Get("/account/export")

	response.RequireStatus(http.StatusOK)
	require.NotContains(t, string(response.Body), other.UserID)
	require.NotContains(t, string(response.Body), "session")
}

func TestExportFollowsForeignKeysOfNewTables(t *testing.T) {
	server := apptest.NewServer(t, settings.Register)
	client, other := server.SignIn("pilot@example.com"), server.SignIn("other@example.com")
	server.Write(func(tx *database.Tx) error {
		require.NoError(t, tx.Exec(`
			CREATE TABLE test_lists (id TEXT PRIMARY KEY, owner_id TEXT REFERENCES users (id) ON DELETE CASCADE,
				blocked_user_id TEXT REFERENCES users (id) ON DELETE CASCADE);
			CREATE TABLE test_items (list_id TEXT REFERENCES test_lists (id) ON DELETE CASCADE)`).Error)
		require.NoError(t, tx.Exec("INSERT INTO test_lists VALUES ('own', ?, NULL), ('other', ?, ?)", client.UserID, other.UserID, client.UserID).Error)
		return tx.Exec("INSERT INTO test_items VALUES ('own'), ('other')").Error
	})

	export := apptest.Decode[settings.AccountExport](client.Get("/account/export"))

	require.Equal(t, []map[string]any{{"list_id": "own"}}, export.Tables["test_items"])
}

func TestReminderTimeMustBeTimeOfDay(t *testing.T) {
	client := apptest.NewServer(t, settings.Register).SignIn("pilot@example.com")

	result := client.EditRecord("reminderPreferences", "me", map[string]any{"time": "25:00"})

	require.EqualValues(t, "rejected", result.Status)
}
