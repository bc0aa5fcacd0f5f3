// Package records stores each user's JSON records, which reach the app through GET /sync.
// Clients edit the registered collections; every other collection is server-owned.
package records

import (
	"encoding/json"
	"fmt"

	"gorm.io/gorm"
)

// Record is a row of the records table. A deleted record is a tombstone that keeps its fields.
type Record struct {
	UserID     string `gorm:"primaryKey"`
	Collection string `gorm:"primaryKey"`
	ID         string `gorm:"primaryKey"`
	// Fields is a JSON object.
	Fields   string
	Deleted  bool
	Sequence int64
	// EditSessionID and EditSequence identify the latest edit. The server's own session ID is empty.
	EditSessionID string
	EditSequence  int64
	// OtherEditSequence is the latest edit by any session other than EditSessionID.
	OtherEditSequence int64
}

// Key identifies a record.
type Key struct {
	UserID, Collection, ID string
}

// DecodeFields unmarshals the record's fields into target.
func (r Record) DecodeFields(target any) error {
	if err := json.Unmarshal([]byte(r.Fields), target); err != nil {
		return fmt.Errorf("decode record %s/%s: %w", r.Collection, r.ID, err)
	}
	return nil
}

func (r Record) isStored() bool { return r.Sequence > 0 }

func (r Record) isLive() bool { return r.isStored() && !r.Deleted }

func (r Record) hasConcurrentEdit(sessionID string, baseSequence int64) bool {
	if r.EditSessionID == sessionID {
		return r.OtherEditSequence > baseSequence
	}
	return r.EditSequence > baseSequence
}

// Find decodes the fields of a record that exists and is not deleted. db is a read handle or a transaction's DB.
func Find[Fields any](db *gorm.DB, key Key) (fields Fields, found bool, err error) {
	record, err := loadRecord(db, key)
	if err != nil || !record.isLive() {
		return fields, false, err
	}
	err = record.DecodeFields(&fields)
	return fields, err == nil, err
}

// List returns the user's records of a collection that are not deleted, ordered by ID.
func List(db *gorm.DB, userID, collection string) ([]Record, error) {
	var records []Record
	if err := selectLiveRecords(db, userID, collection).Order("id").Find(&records).Error; err != nil {
		return nil, fmt.Errorf("list collection %s of user %s: %w", collection, userID, err)
	}
	return records, nil
}

func selectLiveRecords(db *gorm.DB, userID, collection string) *gorm.DB {
	return db.Model(&Record{}).Where("user_id = ? AND collection = ? AND NOT deleted", userID, collection)
}

// loadRecord returns an empty, unstored record when key has no row.
func loadRecord(db *gorm.DB, key Key) (Record, error) {
	record := Record{UserID: key.UserID, Collection: key.Collection, ID: key.ID, Fields: "{}"}
	var rows []Record
	err := db.Where("user_id = ? AND collection = ? AND id = ?", key.UserID, key.Collection, key.ID).Find(&rows).Error
	if err != nil {
		return record, fmt.Errorf("load record %s/%s: %w", key.Collection, key.ID, err)
	}
	if len(rows) > 0 {
		record = rows[0]
	}
	return record, nil
}
