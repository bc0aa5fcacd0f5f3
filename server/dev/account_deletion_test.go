package main

import (
	"fmt"
	"io/fs"
	"net/http"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"runup/server/internal/app"
	"runup/server/internal/apptest"
)

// The seeded users have data in every feature, including links to each other.
func TestDeletionRemovesAllDataOfSeededUser(t *testing.T) {
	for _, localPart := range []string{"student", "pro", "instructor"} {
		t.Run(localPart, func(t *testing.T) {
			t.Setenv("UPLOAD_COMPILE_AT_STARTUP", "false")
			server := apptest.NewServerWithOptions(t, func(options *app.Options) {
				apptest.WriteEmptyBotContent(t, options.Config.ContentDir)
			}, listRegistrations()...)
			require.NoError(t, seedDatabase(t.Context(), server.Deps, features))
			email := localPart + testEmailSuffix
			client := server.SignIn(email)

			client.Send(http.MethodDelete, "/account", nil).RequireStatus(http.StatusNoContent)

			require.Empty(t, listTablesContaining(t, server, client.UserID))
			require.Empty(t, listTablesContaining(t, server, email))
			require.NoError(t, filepath.WalkDir(server.DataDir, func(path string, _ fs.DirEntry, err error) error {
				require.NotContains(t, path, client.UserID)
				return err
			}))
		})
	}
}

func listTablesContaining(t *testing.T, server *apptest.Server, text string) []string {
	db := server.DB.Read(t.Context())
	tables, err := db.Migrator().GetTables()
	require.NoError(t, err)
	var matchingTables []string
	for _, table := range tables {
		var rows []map[string]any
		require.NoError(t, db.Table(table).Find(&rows).Error)
		if strings.Contains(fmt.Sprint(rows), text) {
			matchingTables = append(matchingTables, table)
		}
	}
	return matchingTables
}
