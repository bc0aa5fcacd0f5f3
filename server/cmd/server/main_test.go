package main

import (
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"runup/server/internal/apptest"
)

func TestServeRefusesToStartWithoutSecret(t *testing.T) {
	t.Setenv("AUTH_SECRET", "")

	require.ErrorContains(t, runCommand(t.Context(), nil), "AUTH_SECRET")
}

func TestBackupRestoresIntoEmptyDataDirectory(t *testing.T) {
	backupPath, dataDir := filepath.Join(t.TempDir(), "backup.db"), filepath.Join(t.TempDir(), "data")
	t.Setenv("DATA_DIR", apptest.NewServer(t).DataDir)
	require.NoError(t, runCommand(t.Context(), []string{"backup", backupPath}))

	t.Setenv("DATA_DIR", dataDir)
	require.NoError(t, runCommand(t.Context(), []string{"restore", backupPath}))

	require.FileExists(t, filepath.Join(dataDir, "runup.db"))
}
