package main

import (
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"runup/server/internal/app"
	"runup/server/internal/apptest"
)

func TestServeRefusesToStartWithoutSecret(t *testing.T) {
	t.Setenv("AUTH_SECRET", "")

	require.ErrorContains(t, runCommand(t.Context(), nil), "AUTH_SECRET")
}

func TestBackupRestoresIntoEmptyDataDirectory(t *testing.T) {
	backupPath, dataDir := filepath.Join(t.TempDir(), "backup.db"), filepath.Join(t.TempDir(), "data")
	original := apptest.NewServer(t)
	attempt := original.NewLessonAttempt("lesson-1", 8)
	original.SignIn("pilot@example.com").PostAttempts(attempt)
	t.Setenv("DATA_DIR", original.DataDir)
	require.NoError(t, runCommand(t.Context(), []string{"backup", backupPath}))

	t.Setenv("DATA_DIR", dataDir)
	require.NoError(t, runCommand(t.Context(), []string{"restore", backupPath}))

	restored := apptest.NewServerWithOptions(t, func(options *app.Options) { options.Config.DataDir = dataDir })
	require.Equal(t, attempt.ID, restored.SignIn("pilot@example.com").Sync("").Attempts[0].ID)
}
