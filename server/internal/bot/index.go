package bot

import (
	"context"
	"errors"
	"fmt"

	"github.com/glebarez/sqlite"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const insertBatchSize = 50

// indexRow is a row of an FTS5 table. RowID is the index of its passage or excerpt.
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

// textIndex is an in-memory FTS5 index. It is rebuilt at each start, so it is never stale.
type textIndex struct {
	db *gorm.DB
}

func buildIndex(ctx context.Context, rows []indexRow) (*textIndex, error) {
	db, err := gorm.Open(sqlite.Open(":memory:"), &gorm.Config{Logger: logger.Discard})
	if err != nil {
		return nil, fmt.Errorf("open search index: %w", err)
	}
	pool, err := db.DB()
	if err != nil {
		return nil, fmt.Errorf("open search index: %w", err)
	}
	// Each connection to :memory: is a separate database.
	pool.SetMaxOpenConns(1)
	err = db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Exec(`CREATE VIRTUAL TABLE entries USING fts5(
			title, text, topic, content='', tokenize='porter unicode61 remove_diacritics 2')`).Error
		if err != nil {
			return err
		}
		return tx.Table("entries").CreateInBatches(rows, insertBatchSize).Error
	})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("index %d rows: %w", len(rows), err), pool.Close())
	}
	return &textIndex{db: db}, nil
}

// search returns up to limit rows that match an FTS5 expression, by descending BM25 score.
func (i *textIndex) search(ctx context.Context, expression string, limit int) ([]indexMatch, error) {
	var matches []indexMatch
	// A cancelled statement can close the only connection, and the index with it.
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
