package database_test

import (
	"errors"
	"io/fs"
	"os"
	"path/filepath"
	"sync"
	"testing"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"runup/server/internal/database"
)

func openDatabase(t *testing.T) *database.DB {
	t.Helper()
	return openDatabaseAt(t, filepath.Join(t.TempDir(), "test.db"))
}

func openDatabaseAt(t *testing.T, path string) *database.DB {
	t.Helper()
	db, err := database.Open(t.Context(), path, clockwork.NewFakeClock())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, db.Close()) })
	return db
}

func TestWriterPragmas(t *testing.T) {
	db := openDatabase(t)
	for pragma, expected := range map[string]string{"journal_mode": "wal", "foreign_keys": "1", "synchronous": "2", "busy_timeout": "10000"} {
		var actual string
		require.NoError(t, db.Write(t.Context(), func(tx *database.Tx) error { return tx.Raw("PRAGMA " + pragma).Scan(&actual).Error }))
		require.Equal(t, expected, actual, pragma)
	}
}

func TestReadHandleRefusesWrites(t *testing.T) {
	require.Error(t, openDatabase(t).Read(t.Context()).Exec("DELETE FROM database_epoch").Error)
}

func TestRollbackDiscardsAfterCommitCallbacks(t *testing.T) {
	expected := errors.New("transaction failed")

	actual := openDatabase(t).Write(t.Context(), func(tx *database.Tx) error {
		tx.AfterCommit(func() { t.Error("callback ran after rollback") })
		return expected
	})

	require.ErrorIs(t, actual, expected)
}

func TestBackupIsReadableOnlyByOwner(t *testing.T) {
	path, backupPath := filepath.Join(t.TempDir(), "test.db"), filepath.Join(t.TempDir(), "backup.db")
	openDatabaseAt(t, path)

	require.NoError(t, database.Backup(t.Context(), path, backupPath))

	info, err := os.Stat(backupPath)
	require.NoError(t, err)
	require.Equal(t, fs.FileMode(0o600), info.Mode().Perm())
}

func TestFailedBackupLeavesNoFile(t *testing.T) {
	backupPath := filepath.Join(t.TempDir(), "backup.db")

	require.Error(t, database.Backup(t.Context(), filepath.Join(t.TempDir(), "missing.db"), backupPath))

	require.NoFileExists(t, backupPath)
}

func TestBackupKeepsEarlierBackupAtItsPath(t *testing.T) {
	path, backupPath := filepath.Join(t.TempDir(), "test.db"), filepath.Join(t.TempDir(), "backup.db")
	openDatabaseAt(t, path)
	require.NoError(t, database.Backup(t.Context(), path, backupPath))

	require.ErrorIs(t, database.Backup(t.Context(), path, backupPath), fs.ErrExist)

	require.FileExists(t, backupPath)
}

func TestRestoreKeepsDatabaseWhenBackupIsInvalid(t *testing.T) {
	path, backupPath := filepath.Join(t.TempDir(), "test.db"), filepath.Join(t.TempDir(), "backup.db")
	require.NoError(t, os.WriteFile(path, []byte("original"), 0o600))
	require.NoError(t, os.WriteFile(backupPath, []byte("not a database"), 0o600))

	require.Error(t, database.Restore(t.Context(), backupPath, path))

	actual, err := os.ReadFile(path)
	require.NoError(t, err)
	require.Equal(t, "original", string(actual))
}

func TestConcurrentWritesFailIndependently(t *testing.T) {
	db := openDatabase(t)
	var writers sync.WaitGroup
	for index := range 100 {
		writers.Go(func() {
			shouldFail := index%2 == 0
			err := db.Write(t.Context(), func(tx *database.Tx) error {
				err := tx.Exec("INSERT INTO database_epoch VALUES ('extra')").Error
				if shouldFail {
					return errors.New("transaction failed")
				}
				return err
			})
			if (err != nil) != shouldFail {
				t.Errorf("write %d returned %v", index, err)
			}
		})
	}
	writers.Wait()

	var rowCount int64
	require.NoError(t, db.Read(t.Context()).Table("database_epoch").Where("value = 'extra'").Count(&rowCount).Error)
	require.EqualValues(t, 50, rowCount)
}
