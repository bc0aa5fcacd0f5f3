package records

import (
	"cmp"
	"encoding/json"
	"fmt"

	"gorm.io/gorm/clause"

	"runup/server/internal/changes"
	"runup/server/internal/database"
	"runup/server/internal/httpapi"
)

const (
	defaultMaxRecordBytes = 32 << 10
	serverSessionID       = ""
)

// Collection declares a client-writable collection.
type Collection struct {
	Name string
	// SchemaName is the OpenAPI schema that a record's fields must match after each edit.
	SchemaName string
	// MaxCount limits each user's records, not counting tombstones.
	MaxCount int
	// MaxBytes limits the JSON of one record. The default is 32 KB.
	MaxBytes int
	// SingletonID, if set, is the only ID that the collection accepts.
	SingletonID string
	// Merge, if set, applies the edits that have BaseFields. By default an edit replaces each field whole.
	Merge MergeFunc

	schema httpapi.Schema
}

// Hook runs in the transaction that changed record. An error rolls the transaction back.
type Hook func(tx *database.Tx, record Record) error

// Service reads and writes records. Collections and hooks are registered before the server starts.
type Service struct {
	db          *database.DB
	feed        *changes.Feed
	contract    *httpapi.Contract
	collections map[string]Collection
	hooks       map[string][]Hook
}

// NewService returns a service on which only the profile collection is client-writable.
func NewService(db *database.DB, feed *changes.Feed, contract *httpapi.Contract) (*Service, error) {
	service := &Service{db: db, feed: feed, contract: contract, collections: map[string]Collection{}, hooks: map[string][]Hook{}}
	return service, service.RegisterCollection(Collection{Name: ProfileCollection, SchemaName: "Profile", MaxCount: 1, SingletonID: SingletonID})
}

// RegisterCollection lets clients edit a collection.
func (s *Service) RegisterCollection(collection Collection) error {
	if _, exists := s.collections[collection.Name]; exists {
		return fmt.Errorf("collection %s is already registered", collection.Name)
	}
	schema, err := s.contract.Schema(collection.SchemaName)
	if err != nil {
		return fmt.Errorf("register collection %s: %w", collection.Name, err)
	}
	collection.schema = schema
	collection.MaxBytes = cmp.Or(collection.MaxBytes, defaultMaxRecordBytes)
	s.collections[collection.Name] = collection
	return nil
}

// OnChanged registers a hook for every write to a collection, by a client or by the server.
func (s *Service) OnChanged(collection string, hook Hook) {
	s.hooks[collection] = append(s.hooks[collection], hook)
}

// Put replaces a record with fields, which must marshal to a JSON object. It works on any
// collection, without validation. Unchanged fields cause no sync.
func (s *Service) Put(tx *database.Tx, key Key, fields any) error {
	encoded, err := json.Marshal(fields)
	if err != nil {
		return fmt.Errorf("encode record %s/%s: %w", key.Collection, key.ID, err)
	}
	record, err := loadRecord(tx.DB, key)
	if err != nil || (record.isLive() && record.Fields == string(encoded)) {
		return err
	}
	record.Fields, record.Deleted = string(encoded), false
	return s.saveEdit(tx, record, serverSessionID)
}

// Delete replaces a record with an empty tombstone, so that a server-owned record keeps no data
// about other users. It does nothing if the record does not exist.
func (s *Service) Delete(tx *database.Tx, key Key) error {
	record, err := loadRecord(tx.DB, key)
	if err != nil || !record.isLive() {
		return err
	}
	record.Fields, record.Deleted = "{}", true
	return s.saveEdit(tx, record, serverSessionID)
}

func (s *Service) saveEdit(tx *database.Tx, record Record, sessionID string) error {
	sequence, err := s.feed.AllocateSequence(tx, record.UserID)
	if err != nil {
		return err
	}
	if record.EditSessionID != sessionID {
		record.OtherEditSequence = record.EditSequence
	}
	record.Sequence, record.EditSequence, record.EditSessionID = sequence, sequence, sessionID
	if err := upsertRecord(tx, record); err != nil {
		return err
	}
	for _, hook := range s.hooks[record.Collection] {
		if err := hook(tx, record); err != nil {
			return fmt.Errorf("run hook of record %s/%s: %w", record.Collection, record.ID, err)
		}
	}
	return nil
}

func upsertRecord(tx *database.Tx, record Record) error {
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&record).Error; err != nil {
		return fmt.Errorf("save record %s/%s: %w", record.Collection, record.ID, err)
	}
	return nil
}
