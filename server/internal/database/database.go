// Package database opens SQLite with one write connection and a read pool.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"os"
	"path/filepath"
	"runtime"
	"sync"
	"sync/atomic"
	"time"

	"github.com/glebarez/sqlite"
	"github.com/jonboulle/clockwork"
	"github.com/pressly/goose/v3"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"runup/server/migrations"
)

const (
	sharedParameters = "?_pragma=busy_timeout(10000)&_pragma=foreign_keys(1)&_time_format=sqlite"
	// Devices drop a write from their outbox once it is acknowledged, so each commit is fsynced.
	writerParameters = sharedParameters + "&_pragma=journal_mode(WAL)&_pragma=synchronous(FULL)&_txlock=immediate"
	readerParameters = sharedParameters + "&_pragma=query_only(1)"

	maxPreparedStatements = 256
)

// DB is the database. It is safe for concurrent use.
type DB struct {
	writerPool, readerPool *sql.DB
	writer, reader         *gorm.DB

	waitingWriteCount atomic.Int64
	writeMutex        sync.Mutex
	// group is the open transaction, if any. writeMutex guards it.
	group *commitGroup
}

// Open creates the file at path if needed and applies pending migrations.
func Open(ctx context.Context, path string, clock clockwork.Clock) (*DB, error) {
	if err := os.MkdirAll(filepath.Dir(path), 0o700); err != nil {
		return nil, fmt.Errorf("create directory of database %s: %w", path, err)
	}
	var db DB
	var err error
	if db.writerPool, db.writer, err = openPool(path+writerParameters, 1, clock); err != nil {
		return nil, fmt.Errorf("open writer of database %s: %w", path, err)
	}
	if err := migrate(ctx, db.writerPool); err != nil {
		return nil, errors.Join(fmt.Errorf("migrate database %s: %w", path, err), db.writerPool.Close())
	}
	readerCount := max(4, 2*runtime.GOMAXPROCS(0))
	if db.readerPool, db.reader, err = openPool(path+readerParameters, readerCount, clock); err != nil {
		return nil, errors.Join(fmt.Errorf("open readers of database %s: %w", path, err), db.writerPool.Close())
	}
	db.reader = db.reader.Session(&gorm.Session{PrepareStmt: true})
	return &db, nil
}

// UseExisting opens the database at path for the duration of use. Unlike Open, it fails on a
// missing file, so that an operator's command reports a wrong path.
func UseExisting(ctx context.Context, path string, use func(db *DB) error) error {
	if _, err := os.Stat(path); err != nil {
		return fmt.Errorf("find database: %w", err)
	}
	db, err := Open(ctx, path, clockwork.NewRealClock())
	if err != nil {
		return err
	}
	return errors.Join(use(db), db.Close())
}

// Read returns a read-only handle on committed data.
//
// Read and Write ignore the cancellation of ctx: statements are short, and the driver starts a
// goroutine for each one that can be cancelled.
func (db *DB) Read(ctx context.Context) *gorm.DB {
	return db.reader.WithContext(context.WithoutCancel(ctx))
}

// Epoch returns the identifier of this database's history. Restore changes it.
func (db *DB) Epoch(ctx context.Context) (string, error) {
	var epoch string
	if err := db.Read(ctx).Raw("SELECT value FROM database_epoch").Scan(&epoch).Error; err != nil {
		return "", fmt.Errorf("read database epoch: %w", err)
	}
	return epoch, nil
}

// Close closes every connection.
func (db *DB) Close() error {
	return errors.Join(db.readerPool.Close(), db.writerPool.Close())
}

func openPool(dsn string, connectionCount int, clock clockwork.Clock) (*sql.DB, *gorm.DB, error) {
	pool, err := sql.Open(sqlite.DriverName, dsn)
	if err != nil {
		return nil, nil, err
	}
	pool.SetMaxOpenConns(connectionCount)
	pool.SetMaxIdleConns(connectionCount)
	handle, err := gorm.Open(sqlite.Dialector{Conn: pool}, &gorm.Config{
		// Callers return every error, and GORM's log would contain users' data.
		Logger:                 logger.Discard,
		NowFunc:                func() time.Time { return clock.Now().UTC() },
		PrepareStmtMaxSize:     maxPreparedStatements,
		SkipDefaultTransaction: true,
		TranslateError:         true,
	})
	if err != nil {
		return nil, nil, errors.Join(err, pool.Close())
	}
	return pool, handle, nil
}

func migrate(ctx context.Context, pool *sql.DB) error {
	// Timestamp versions can be merged in any order.
	provider, err := goose.NewProvider(goose.DialectSQLite3, pool, migrations.Files, goose.WithAllowOutofOrder(true))
	if err != nil {
		return err
	}
	_, err = provider.Up(ctx)
	return err
}
