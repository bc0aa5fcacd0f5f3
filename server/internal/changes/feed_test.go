package changes_test

import (
	"errors"
	"fmt"
	"net/http"
	"path/filepath"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"runup/server/internal/app"
	"runup/server/internal/apptest"
	"runup/server/internal/changes"
	"runup/server/internal/database"
	"runup/server/internal/records"
)

func TestSyncPagesThroughEveryChange(t *testing.T) {
	server := apptest.NewServer(t)
	client := server.SignIn("pilot@example.com")
	server.Write(func(tx *database.Tx) (err error) {
		for index := range 600 {
			err = errors.Join(err, server.Records.Put(tx, records.Key{UserID: client.UserID, Collection: "notes", ID: fmt.Sprint(index)}, struct{}{}))
		}
		return err
	})

	require.Len(t, client.Sync("").Records, 500)
	require.Len(t, apptest.SyncRecords[struct{}](client, "notes"), 600)
}

func TestSyncReturnsOnlyChangesAfterCursor(t *testing.T) {
	server := apptest.NewServer(t)
	client := server.SignIn("pilot@example.com")
	cursor := client.Sync("").Cursor
	client.PostAttempts(server.NewLessonAttempt("lesson-1", 8))

	page := client.Sync(cursor)

	require.Len(t, page.Attempts, 1)
	require.Empty(t, page.Records)
}

func TestSyncOmitsOtherUsersChanges(t *testing.T) {
	server := apptest.NewServer(t)
	server.SignIn("other@example.com").PostAttempts(server.NewLessonAttempt("lesson-1", 8))
	client := server.SignIn("pilot@example.com")
	client.PutProfile(apptest.NewProfile())

	page := client.Sync("")

	require.Empty(t, page.Attempts)
	require.Len(t, page.Records, 2)
}

func TestSyncRejectsMalformedCursor(t *testing.T) {
	apptest.NewServer(t).SignIn("pilot@example.com").Get("/sync?cursor=abc").RequireError(http.StatusBadRequest, "invalid")
}

func TestSyncResetsAfterRestore(t *testing.T) {
	server := apptest.NewServer(t)
	client := server.SignIn("pilot@example.com")
	client.PostAttempts(server.NewLessonAttempt("lesson-1", 8))
	cursor := client.Sync("").Cursor
	storage, backupPath := app.StorageConfig{DataDir: server.DataDir}, filepath.Join(t.TempDir(), "backup.db")
	require.NoError(t, database.Backup(t.Context(), storage.DatabasePath(), backupPath))
	client.PostAttempts(server.NewLessonAttempt("lesson-2", 8))
	server.Stop()

	require.NoError(t, database.Restore(t.Context(), backupPath, storage.DatabasePath()))

	restored := apptest.NewServerWithOptions(t, func(options *app.Options) { options.Config.StorageConfig = storage })
	page := restored.SignIn("pilot@example.com").Sync(cursor)
	require.True(t, page.Reset)
	require.Len(t, page.Attempts, 1)
}

func TestWebsocketPromptsOtherDeviceAfterChange(t *testing.T) {
	server := apptest.NewServer(t)
	phone, tablet := server.SignIn("pilot@example.com"), server.SignIn("pilot@example.com")
	connection := tablet.DialEvents()
	tablet.RequireSyncEvent(connection)

	phone.PostAttempts(server.NewLessonAttempt("lesson-1", 8))

	tablet.RequireSyncEvent(connection)
}

func TestWebsocketRejectsMissingToken(t *testing.T) {
	_, _, err := apptest.NewServer(t).NewAnonymousClient().DialEvents().ReadMessage()

	require.True(t, websocket.IsCloseError(err, changes.CloseUnauthorized), err)
}

func TestWebsocketClosesOnSignOut(t *testing.T) {
	client := apptest.NewServer(t).SignIn("pilot@example.com")
	connection := client.DialEvents()
	client.RequireSyncEvent(connection)

	client.Post("/auth/sign-out", nil)

	_, _, err := connection.ReadMessage()
	require.True(t, websocket.IsCloseError(err, changes.CloseUnauthorized), err)
}
