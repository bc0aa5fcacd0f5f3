package records

import (
	"context"
	"errors"
	"fmt"

	"runup/server/internal/apperror"
	"runup/server/internal/database"
	"runup/server/internal/httpapi"
)

type appliedEdit struct {
	UserID string
	EditID string
}

// rejection wraps the reason for refusing one edit. It is returned before the edit writes anything.
type rejection struct{ error }

func newRejection(format string, args ...any) error {
	return rejection{apperror.New(apperror.Invalid, format, args...)}
}

// ApplyEdits applies a client's edits in one transaction and returns a rejection or nil for each.
func (s *Service) ApplyEdits(ctx context.Context, session httpapi.Session, edits []RecordEdit) (rejections []error, err error) {
	rejections = make([]error, len(edits))
	err = s.db.Write(ctx, func(tx *database.Tx) error {
		counts := liveCounts{}
		for index, edit := range edits {
			err := s.applyEditOnce(tx, session, edit, counts)
			if rejected, ok := errors.AsType[rejection](err); ok {
				rejections[index] = rejected.error
			} else if err != nil {
				return fmt.Errorf("apply edit %s: %w", edit.EditID, err)
			}
		}
		return nil
	})
	return rejections, err
}

func (s *Service) applyEditOnce(tx *database.Tx, session httpapi.Session, edit RecordEdit, counts liveCounts) error {
	marker := appliedEdit{UserID: session.UserID, EditID: edit.EditID}
	var markerCount int64
	err := tx.Model(&marker).Where("user_id = ? AND edit_id = ?", marker.UserID, marker.EditID).Count(&markerCount).Error
	if err != nil || markerCount > 0 {
		return err
	}
	if err := s.applyEdit(tx, session, edit, counts); err != nil {
		return err
	}
	return tx.Create(&marker).Error
}

func (s *Service) applyEdit(tx *database.Tx, session httpapi.Session, edit RecordEdit, counts liveCounts) error {
	collection, ok := s.collections[edit.Collection]
	if !ok {
		return newRejection("collection %s is not client-writable", edit.Collection)
	}
	if collection.SingletonID != "" && edit.ID != collection.SingletonID {
		return newRejection("collection %s accepts only the ID %s", collection.Name, collection.SingletonID)
	}
	record, err := loadRecord(tx.DB, Key{UserID: session.UserID, Collection: edit.Collection, ID: edit.ID})
	if err != nil {
		return err
	}
	if edit.Deleted {
		delete(counts, collection.Name)
		return s.applyDelete(tx, record, session.ID, edit.BaseSequence)
	}
	fields, err := collection.mergeFields(record, edit)
	if err != nil {
		return err
	}
	if !record.isLive() {
		if err := counts.reserveRecord(tx, session.UserID, collection); err != nil {
			return err
		}
	}
	record.Fields, record.Deleted = string(fields), false
	return s.saveEdit(tx, record, session.ID)
}

func (s *Service) applyDelete(tx *database.Tx, record Record, sessionID string, baseSequence int64) error {
	if !record.isLive() {
		return nil
	}
	if !record.hasConcurrentEdit(sessionID, baseSequence) {
		record.Deleted = true
		return s.saveEdit(tx, record, sessionID)
	}
	// The edit wins. A new sequence sends the record again to the device that deleted its copy.
	sequence, err := s.feed.AllocateSequence(tx, record.UserID)
	if err != nil {
		return err
	}
	record.Sequence = sequence
	return upsertRecord(tx, record)
}

// liveCounts caches the record count of each collection for one batch. Counting for each edit would
// make a large import quadratic.
type liveCounts map[string]int64

func (counts liveCounts) reserveRecord(tx *database.Tx, userID string, collection Collection) error {
	recordCount, isCached := counts[collection.Name]
	if !isCached {
		if err := selectLiveRecords(tx.DB, userID, collection.Name).Count(&recordCount).Error; err != nil {
			return err
		}
	}
	if recordCount >= int64(collection.MaxCount) {
		return newRejection("collection %s is limited to %d records", collection.Name, collection.MaxCount)
	}
	counts[collection.Name] = recordCount + 1
	return nil
}
