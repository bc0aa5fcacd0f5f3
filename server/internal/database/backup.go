package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"

	"github.com/glebarez/sqlite"
)

// Backup writes a consistent copy of the database at path to the new file backupPath.
// The server may be running.
func Backup(ctx context.Context, path, backupPath string) error {
	if err := copyDatabase(ctx, path, backupPath); err != nil {
		return fmt.Errorf("back up %s to %s: %w", path, backupPath, err)
	}
	return nil
}

// Restore replaces the database at path with backupPath under a new epoch, which makes devices
// resync and upload what the backup lacks. The server must be stopped.
func Restore(ctx context.Context, backupPath, path string) error {
	stagingPath := path + ".restore"
	if err := stageBackup(ctx, backupPath, stagingPath); err != nil {
		return errors.Join(fmt.Errorf("stage backup %s: %w", backupPath, err), removeFiles(stagingPath))
	}
	// SQLite would apply a leftover write-ahead log to the restored file.
	if err := removeFiles(path+"-wal", path+"-shm"); err != nil {
		return err
	}
	return os.Rename(stagingPath, path)
}

func stageBackup(ctx context.Context, backupPath, stagingPath string) error {
	if err := os.MkdirAll(filepath.Dir(stagingPath), 0o700); err != nil {
		return err
	}
	if err := removeFiles(stagingPath); err != nil {
		return err
	}
	if err := copyDatabase(ctx, backupPath, stagingPath); err != nil {
		return err
	}
	return execOnFile(ctx, stagingPath, "UPDATE database_epoch SET value = lower(hex(randomblob(8)))")
}

func copyDatabase(ctx context.Context, sourcePath, destinationPath string) error {
	// SQLite would create a file that every user of the host can read.
	destination, err := os.OpenFile(destinationPath, os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return err
	}
	if err := errors.Join(destination.Close(), execOnFile(ctx, sourcePath, "VACUUM INTO ?", destinationPath)); err != nil {
		return errors.Join(err, removeFiles(destinationPath))
	}
	return nil
}

func execOnFile(ctx context.Context, path, statement string, args ...any) error {
	// Opening a missing file would create an empty database.
	if _, err := os.Stat(path); err != nil {
		return err
	}
	pool, err := sql.Open(sqlite.DriverName, path+sharedParameters)
	if err != nil {
		return err
	}
	_, err = pool.ExecContext(ctx, statement, args...)
	return errors.Join(err, pool.Close())
}

func removeFiles(paths ...string) error {
	for _, path := range paths {
		if err := os.Remove(path); err != nil && !errors.Is(err, fs.ErrNotExist) {
			return err
		}
	}
	return nil
}
