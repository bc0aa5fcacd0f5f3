package bot

import (
	"context"
	"fmt"
	"path/filepath"

	"gorm.io/gorm"

	"runup/server/internal/library"
)

// excerptRow stores an excerpt in the file of the official index, and not in memory.
type excerptRow struct {
	ID                          int
	Doc, Locator, Heading, Text string
}

// IndexOfficialText adds the official text to later searches. It takes several seconds.
func (e *Engine) IndexOfficialText(ctx context.Context) error {
	index, err := buildIndex(ctx, filepath.Join(e.indexDir, "official-text.db"), e.insertExcerpts)
	e.officialIndex.Store(index)
	return err
}

func (e *Engine) insertExcerpts(tx *gorm.DB) error {
	if err := tx.Migrator().CreateTable(&excerptRow{}); err != nil {
		return err
	}
	err := library.VisitShelvedPages(e.contentDir, func(pages []library.ShelvedPage) error {
		return tx.CreateInBatches(createExcerptRows(pages), insertBatchSize).Error
	})
	if err != nil {
		return err
	}
	return tx.Exec(`INSERT INTO entries (rowid, title, text, topic)
		SELECT id, coalesce(nullif(heading, ''), locator), text, '' FROM excerpt_rows`).Error
}

func createExcerptRows(pages []library.ShelvedPage) []excerptRow {
	var rows []excerptRow
	for _, page := range pages {
		for _, current := range splitExcerpts(page) {
			rows = append(rows, excerptRow{Doc: page.Doc, Locator: page.Locator, Heading: current.source.Heading, Text: current.text})
		}
	}
	return rows
}

func readExcerpt(ctx context.Context, index *textIndex, id int) (excerpt, error) {
	var row excerptRow
	if err := index.db.WithContext(context.WithoutCancel(ctx)).Take(&row, id).Error; err != nil {
		return excerpt{}, fmt.Errorf("read excerpt %d: %w", id, err)
	}
	return excerpt{source: BotCitation{Doc: row.Doc, Locator: row.Locator, Heading: row.Heading}, text: row.Text}, nil
}
