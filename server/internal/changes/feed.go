// Package changes numbers each user's changes, pages them for GET /sync and prompts connected
// devices to fetch them.
package changes

import (
	"context"
	"encoding/json"
	"fmt"
	"strconv"
	"strings"

	"runup/server/internal/apperror"
	"runup/server/internal/database"
	"runup/server/internal/httpapi"
)

const (
	maxPageChangeCount = 500
	maxPageBytes       = 1 << 20
)

// A row with an empty collection is an attempt.
const selectChanges = `
SELECT sequence, '', '', body, FALSE FROM attempts
WHERE user_id = @user AND sequence > @after AND sequence <= @latest
UNION ALL
SELECT sequence, collection, id, fields, deleted FROM records
WHERE user_id = @user AND sequence > @after AND sequence <= @latest
ORDER BY sequence`

// Feed is the ordered list of each user's attempts and record changes.
type Feed struct {
	db    *database.DB
	hub   *Hub
	epoch string
}

// NewFeed returns the feed of db, which prompts devices through hub.
func NewFeed(ctx context.Context, db *database.DB, hub *Hub) (*Feed, error) {
	epoch, err := db.Epoch(ctx)
	if err != nil {
		return nil, err
	}
	return &Feed{db: db, hub: hub, epoch: epoch}, nil
}

// AllocateSequence returns the user's next sequence number and prompts their devices after commit.
func (f *Feed) AllocateSequence(tx *database.Tx, userID string) (int64, error) {
	var sequence int64
	err := tx.Raw("UPDATE users SET sync_sequence = sync_sequence + 1 WHERE id = ? RETURNING sync_sequence", userID).
		Row().Scan(&sequence)
	if err != nil {
		return 0, fmt.Errorf("allocate sequence for user %s: %w", userID, err)
	}
	tx.AfterCommit(func() { f.hub.PromptSync(userID) })
	return sequence, nil
}

// ReadPage returns the changes after cursor, up to the session's SyncSequence.
func (f *Feed) ReadPage(ctx context.Context, session httpapi.Session, cursor string) (SyncPage, error) {
	epoch, sequence, err := f.parseCursor(cursor)
	if err != nil {
		return SyncPage{}, err
	}
	page := SyncPage{Attempts: []SyncedAttempt{}, Records: []SyncedRecord{}}
	// A cursor ahead of the database means that the file was replaced without Restore.
	if epoch != f.epoch || sequence > session.SyncSequence {
		page.Reset, sequence = true, 0
	}
	if sequence < session.SyncSequence {
		if sequence, err = f.fillPage(ctx, &page, session, sequence); err != nil {
			return SyncPage{}, fmt.Errorf("read changes of user %s: %w", session.UserID, err)
		}
	}
	page.HasMore = sequence < session.SyncSequence
	page.Cursor = f.epoch + "." + strconv.FormatInt(sequence, 10)
	return page, nil
}

func (f *Feed) parseCursor(cursor string) (epoch string, sequence int64, err error) {
	if cursor == "" {
		return f.epoch, 0, nil
	}
	epoch, sequenceText, _ := strings.Cut(cursor, ".")
	sequence, err = strconv.ParseInt(sequenceText, 10, 64)
	if err != nil || sequence < 0 {
		return "", 0, apperror.New(apperror.Invalid, "cursor %q is malformed", cursor)
	}
	return epoch, sequence, nil
}

// fillPage appends changes to page and returns the sequence that the page reaches.
func (f *Feed) fillPage(ctx context.Context, page *SyncPage, session httpapi.Session, afterSequence int64) (int64, error) {
	arguments := map[string]any{"user": session.UserID, "after": afterSequence, "latest": session.SyncSequence}
	rows, err := f.db.Read(ctx).Raw(selectChanges, arguments).Rows()
	if err != nil {
		return 0, err
	}
	defer rows.Close()

	for byteCount := 0; rows.Next(); {
		var change SyncedRecord
		var body []byte
		if err := rows.Scan(&change.Sequence, &change.Collection, &change.ID, &body, &change.Deleted); err != nil {
			return 0, err
		}
		if change.Collection == "" {
			page.Attempts = append(page.Attempts, body)
		} else {
			change.Fields = json.RawMessage(body)
			page.Records = append(page.Records, change)
		}
		byteCount += len(body)
		if byteCount >= maxPageBytes || len(page.Attempts)+len(page.Records) == maxPageChangeCount {
			return change.Sequence, nil
		}
	}
	return session.SyncSequence, rows.Err()
}
