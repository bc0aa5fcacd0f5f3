package apptest

import (
	"encoding/json"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"runup/server/internal/attempts"
	"runup/server/internal/changes"
	"runup/server/internal/database"
	"runup/server/internal/httpapi"
	"runup/server/internal/records"
)

const eventTimeout = 30 * time.Second

// SyncPage is the response of GET /sync with its attempts decoded.
type SyncPage struct {
	Cursor         string
	HasMore, Reset bool
	Attempts       []attempts.Graded
	Records        []changes.SyncedRecord
}

// Sync returns the page after cursor.
func (c *Client) Sync(cursor string) SyncPage {
	c.t.Helper()
	return Decode[SyncPage](c.Get("/sync?cursor=" + cursor))
}

// SyncRecords returns the fields of a collection's records by ID, as a new device receives them.
// It leaves out tombstones.
func SyncRecords[Fields any](client *Client, collection string) map[string]Fields {
	client.t.Helper()
	fieldsByID := map[string]Fields{}
	for page := (SyncPage{HasMore: true}); page.HasMore; {
		page = client.Sync(page.Cursor)
		for _, record := range page.Records {
			if record.Collection == collection && !record.Deleted {
				var fields Fields
				require.NoError(client.t, json.Unmarshal(record.Fields, &fields))
				fieldsByID[record.ID] = fields
			}
		}
	}
	return fieldsByID
}

// PostAttempts uploads attempts and returns their results.
func (c *Client) PostAttempts(batch ...attempts.Attempt) []httpapi.ItemResult {
	c.t.Helper()
	return Decode[attempts.BatchResult](c.Post("/attempts", attempts.AttemptBatch{Attempts: batch})).Results
}

// PostEdits uploads record edits and returns their results.
func (c *Client) PostEdits(edits ...records.RecordEdit) []httpapi.ItemResult {
	c.t.Helper()
	return Decode[records.BatchResult](c.Post("/records", records.RecordEditBatch{Edits: edits})).Results
}

// EditRecord uploads one edit that sets fields, a struct or a map, and returns its result.
func (c *Client) EditRecord(collection, id string, fields any) httpapi.ItemResult {
	c.t.Helper()
	edit := records.RecordEdit{EditID: uuid.NewString(), Collection: collection, ID: id}
	encoded, err := json.Marshal(fields)
	require.NoError(c.t, err)
	require.NoError(c.t, json.Unmarshal(encoded, &edit.Fields))
	return c.PostEdits(edit)[0]
}

// PutProfile stores the user's profile.
func (c *Client) PutProfile(profile records.Profile) {
	c.t.Helper()
	c.server.Write(func(tx *database.Tx) error { return c.server.Records.Put(tx, records.ProfileKey(c.UserID), profile) })
}

// ReadStudentCode returns the user's current student code.
func (c *Client) ReadStudentCode() string {
	c.t.Helper()
	return SyncRecords[struct{ StudentCode string }](c, "account")[records.SingletonID].StudentCode
}

// DialEvents opens the websocket and sends the client's token.
func (c *Client) DialEvents() *websocket.Conn {
	c.t.Helper()
	connection, response, err := websocket.DefaultDialer.Dial("ws"+strings.TrimPrefix(c.server.URL, "http")+"/events", nil)
	require.NoError(c.t, err)
	require.NoError(c.t, response.Body.Close())
	c.t.Cleanup(func() { _ = connection.Close() })
	require.NoError(c.t, connection.SetReadDeadline(time.Now().Add(eventTimeout)))
	require.NoError(c.t, connection.WriteJSON(map[string]string{"token": c.Token}))
	return connection
}

// RequireSyncEvent waits for the next message, which must be a sync prompt. The first prompt
// follows authentication.
func (c *Client) RequireSyncEvent(connection *websocket.Conn) {
	c.t.Helper()
	_, message, err := connection.ReadMessage()
	require.NoError(c.t, err)
	require.JSONEq(c.t, `{"type": "sync"}`, string(message))
}
