package bot

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"

	"github.com/glebarez/sqlite"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	insertBatchSize = 50
	// An index is disposable, so it needs neither a journal nor fsync.
	indexParameters = "?_pragma=journal_mode(OFF)&_pragma=synchronous(OFF)"
)

// indexRow is a row of an FTS5 table. RowID is the index of its passage.
type indexRow struct {
	RowID              int `gorm:"column:rowid"`
	Title, Text, Topic string
}

type indexMatch struct {
	RowID int `gorm:"column:rowid"`
	Score float64
	// IsInTitle reports a match in the title or the topic.
	IsInTitle bool
}

// textIndex is an FTS5 index in its own SQLite file. It is rebuilt at each start, so it is never stale.
type textIndex struct {
	db *gorm.DB
}

// buildIndex replaces the file at path with an index whose rows populate inserts.
func buildIndex(ctx context.Context, path string, populate func(tx *gorm.DB) error) (*textIndex, error) {
	if err := os.MkdirAll(filepath.Dir(path), 0o750); err != nil {
		return nil, fmt.Errorf("create search index directory: %w", err)
	}
	if err := os.Remove(path); err != nil && !errors.Is(err, fs.ErrNotExist) {
		return nil, fmt.Errorf("remove previous search index: %w", err)
	}
	db, err := gorm.Open(sqlite.Open(path+indexParameters), &gorm.Config{Logger: logger.Discard, SkipDefaultTransaction: true})
	if err != nil {
		return nil, fmt.Errorf("open search index %s: %w", path, err)
	}
	pool, err := db.DB()
	if err != nil {
		return nil, fmt.Errorf("open search index %s: %w", path, err)
	}
	// Each connection has its own page cache.
	pool.SetMaxOpenConns(1)
	err = db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Exec(`CREATE VIRTUAL TABLE entries USING fts5(
			title, text, topic, content='', tokenize='porter unicode61 remove_diacritics 2')`).Error
		if err != nil {
			return err
		}
		return populate(tx)
	})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("build search index %s: %w", path, err), pool.Close())
	}
	return &textIndex{db: db}, nil
}

func insertIndexRows(tx *gorm.DB, rows []indexRow) error {
	return tx.Table("entries").CreateInBatches(rows, insertBatchSize).Error
}

// search returns up to limit rows that match an FTS5 expression, by descending BM25 score.
func (i *textIndex) search(ctx context.Context, expression string, limit int) ([]indexMatch, error) {
	var matches []indexMatch
	// A cancelled statement can close the only connection, and discard its page cache.
	err := i.db.WithContext(context.WithoutCancel(ctx)).Raw(
		`SELECT rowid, -bm25(entries, 2.5, 1.0, 1.0) AS score, bm25(entries, 1.0, 0.0, 1.0) < 0 AS is_in_title
		FROM entries WHERE entries MATCH ? ORDER BY score DESC LIMIT ?`, expression, limit).Scan(&matches).Error
	if err != nil {
		return nil, fmt.Errorf("search index: %w", err)
	}
	return matches, nil
}

func (i *textIndex) close() error {
	pool, err := i.db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}
