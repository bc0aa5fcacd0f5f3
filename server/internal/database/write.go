package database

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"
)

const maxGroupSize = 32

// Tx is a write transaction.
type Tx struct {
	*gorm.DB
	afterCommit []func()
}

// AfterCommit defers a side effect until the transaction commits. A rollback discards it.
func (tx *Tx) AfterCommit(callback func()) {
	tx.afterCommit = append(tx.afterCommit, callback)
}

// commitGroup is one SQLite transaction shared by concurrent writes, so that they share one
// fsync. Each write has its own savepoint.
type commitGroup struct {
	handle *gorm.DB
	size   int
	// err is final once done is closed.
	err  error
	done chan struct{}
}

// Write runs fn atomically and, if fn returns nil, waits for the commit. Writes run one at a
// time, so fn must not call Write or wait on the network.
func (db *DB) Write(ctx context.Context, fn func(tx *Tx) error) error {
	var tx Tx
	group, err := db.runInGroup(ctx, &tx, fn)
	if err != nil {
		return err
	}
	<-group.done
	if group.err != nil {
		return fmt.Errorf("commit transaction: %w", group.err)
	}
	for _, callback := range tx.afterCommit {
		callback()
	}
	return nil
}

func (db *DB) runInGroup(ctx context.Context, tx *Tx, fn func(tx *Tx) error) (*commitGroup, error) {
	db.waitingWriteCount.Add(1)
	db.writeMutex.Lock()
	defer db.writeMutex.Unlock()
	db.waitingWriteCount.Add(-1)

	if db.group == nil {
		handle := db.writer.Begin()
		if handle.Error != nil {
			return nil, fmt.Errorf("begin transaction: %w", handle.Error)
		}
		db.group = &commitGroup{handle: handle, done: make(chan struct{})}
	}
	group := db.group
	group.size++
	defer db.finishGroupIfReady()

	tx.DB = group.handle.WithContext(context.WithoutCancel(ctx))
	return group, group.runInSavepoint(func() error { return fn(tx) })
}

// runInSavepoint rolls fn back if it fails or panics. A failed savepoint statement means that
// SQLite aborted the whole transaction, which fails the group.
func (g *commitGroup) runInSavepoint(fn func() error) error {
	if g.err = g.handle.Exec("SAVEPOINT write").Error; g.err != nil {
		return g.err
	}
	closingStatement := "ROLLBACK TO write; RELEASE write"
	defer func() { g.err = g.handle.Exec(closingStatement).Error }()
	if err := fn(); err != nil {
		return err
	}
	closingStatement = "RELEASE write"
	return nil
}

// finishGroupIfReady leaves the group open only when a waiting write will join it.
func (db *DB) finishGroupIfReady() {
	group := db.group
	switch {
	case group.err != nil:
		group.err = errors.Join(group.err, group.handle.Rollback().Error)
	case db.waitingWriteCount.Load() == 0 || group.size == maxGroupSize:
		group.err = group.handle.Commit().Error
	default:
		return
	}
	db.group = nil
	close(group.done)
}
