package practice_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"runup/server/internal/apptest"
	"runup/server/internal/practice"
)

func TestRecordsSync(t *testing.T) {
	fieldsByCollection := map[string]map[string]any{
		"questionBookmarks": {"createdAt": "2027-01-11T12:00:00Z"},
		"testReports":       {"acsCodes": []any{"PA.I.C.K2"}},
	}
	client := apptest.NewServer(t, practice.Register).SignIn("pilot@example.com")

	for collection, fields := range fieldsByCollection {
		client.EditRecord(collection, "record-1", fields)
		require.Equal(t, fields, apptest.SyncRecords[map[string]any](client, collection)["record-1"], collection)
	}
}
