package records

import (
	"encoding/json"
	"errors"
	"fmt"
)

// MergeFunc merges three versions of a record's JSON: the one that an edit started from, the
// edit's result and the stored one. It returns a value that marshals to the merged fields.
type MergeFunc func(base, edited, stored []byte) (any, error)

// NewMergeFunc adapts a merge of decoded fields.
func NewMergeFunc[Fields any](merge func(base, edited, stored Fields) Fields) MergeFunc {
	return func(baseJSON, editedJSON, storedJSON []byte) (any, error) {
		var base, edited, stored Fields
		err := errors.Join(json.Unmarshal(baseJSON, &base), json.Unmarshal(editedJSON, &edited), json.Unmarshal(storedJSON, &stored))
		if err != nil {
			return nil, newRejection("decode fields for a merge: %v", err)
		}
		return merge(base, edited, stored), nil
	}
}

// mergeFields returns the JSON of the record's fields after edit.
func (c Collection) mergeFields(record Record, edit RecordEdit) ([]byte, error) {
	edited, err := c.replaceFields([]byte(record.Fields), edit.Fields)
	if err != nil || c.Merge == nil || len(edit.BaseFields) == 0 || !record.isStored() {
		return edited, err
	}
	base, err := c.replaceFields([]byte(record.Fields), edit.BaseFields)
	if err != nil {
		return nil, err
	}
	merged, err := c.Merge(base, edited, []byte(record.Fields))
	if err != nil {
		return nil, err
	}
	mergedJSON, err := json.Marshal(merged)
	if err != nil {
		return nil, fmt.Errorf("encode merged record %s/%s: %w", record.Collection, record.ID, err)
	}
	// Two valid versions can exceed a limit together.
	return c.replaceFields(mergedJSON, nil)
}

// replaceFields returns fieldsJSON with changedFields set, if the result is valid in the collection.
func (c Collection) replaceFields(fieldsJSON []byte, changedFields map[string]any) ([]byte, error) {
	fields := map[string]any{}
	if err := json.Unmarshal(fieldsJSON, &fields); err != nil {
		return nil, fmt.Errorf("decode a record of collection %s: %w", c.Name, err)
	}
	for name, value := range changedFields {
		if value == nil {
			delete(fields, name)
		} else {
			fields[name] = value
		}
	}
	if err := c.schema.Validate(c.Name, fields); err != nil {
		return nil, rejection{err}
	}
	encoded, err := json.Marshal(fields)
	if err != nil {
		return nil, err
	}
	if len(encoded) > c.MaxBytes {
		return nil, newRejection("a record of collection %s is limited to %d bytes", c.Name, c.MaxBytes)
	}
	return encoded, nil
}
