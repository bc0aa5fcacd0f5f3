package records_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"runup/server/internal/apptest"
	"runup/server/internal/httpapi"
	"runup/server/internal/records"
)

type fields = map[string]any

// signInTwoDevices stores notes/1, whose schema requires the strings code and message.
func signInTwoDevices(t *testing.T) (phone, tablet *apptest.Client, baseSequence int64) {
	t.Helper()
	server := apptest.NewServer(t)
	require.NoError(t, server.Records.RegisterCollection(records.Collection{Name: "notes", SchemaName: "Error", MaxCount: 1}))
	phone, tablet = server.SignIn("pilot@example.com"), server.SignIn("pilot@example.com")
	phone.EditRecord("notes", "1", fields{"code": "a", "message": "a"})
	return phone, tablet, phone.Sync("").Records[1].Sequence
}

func deleteNote(client *apptest.Client, baseSequence int64) {
	client.PostEdits(records.RecordEdit{EditID: uuid.NewString(), Collection: "notes", ID: "1", Deleted: true, BaseSequence: baseSequence})
}

func syncNote(client *apptest.Client) fields {
	return apptest.SyncRecords[fields](client, "notes")["1"]
}

func TestEditsToDifferentFieldsAreBothKept(t *testing.T) {
	phone, tablet, _ := signInTwoDevices(t)
	phone.EditRecord("notes", "1", fields{"code": "phone"})
	tablet.EditRecord("notes", "1", fields{"message": "tablet"})

	require.Equal(t, fields{"code": "phone", "message": "tablet"}, syncNote(phone))
}

func TestNullRemovesField(t *testing.T) {
	phone, _, _ := signInTwoDevices(t)
	phone.EditRecord("notes", "1", fields{"extra": 1})
	phone.EditRecord("notes", "1", fields{"extra": nil})

	require.Equal(t, fields{"code": "a", "message": "a"}, syncNote(phone))
}

func TestRepeatedEditDoesNotOverwriteLaterEdit(t *testing.T) {
	phone, tablet, _ := signInTwoDevices(t)
	edit := records.RecordEdit{EditID: "repeated", Collection: "notes", ID: "1", Fields: fields{"code": "phone"}}
	phone.PostEdits(edit)
	tablet.EditRecord("notes", "1", fields{"code": "tablet"})

	require.Equal(t, httpapi.StatusAccepted, phone.PostEdits(edit)[0].Status)
	require.Equal(t, "tablet", syncNote(phone)["code"])
}

func TestDeleteAppliesAfterOwnUnsyncedEdit(t *testing.T) {
	phone, _, baseSequence := signInTwoDevices(t)
	phone.EditRecord("notes", "1", fields{"code": "phone"})
	deleteNote(phone, baseSequence)

	require.Nil(t, syncNote(phone))
}

func TestEditRevivesTombstoneWithItsFields(t *testing.T) {
	phone, tablet, baseSequence := signInTwoDevices(t)
	deleteNote(phone, baseSequence)
	tablet.EditRecord("notes", "1", fields{"code": "tablet"})

	require.Equal(t, fields{"code": "tablet", "message": "a"}, syncNote(phone))
}

func TestDeleteIsIgnoredAfterConcurrentEdit(t *testing.T) {
	phone, tablet, baseSequence := signInTwoDevices(t)
	tablet.EditRecord("notes", "1", fields{"code": "tablet"})
	phone.EditRecord("notes", "1", fields{"message": "phone"})
	deleteNote(phone, baseSequence)

	require.Equal(t, fields{"code": "tablet", "message": "phone"}, syncNote(phone))
}

func TestInvalidEditIsRejected(t *testing.T) {
	phone, _, _ := signInTwoDevices(t)
	for name, result := range map[string]httpapi.ItemResult{
		"server-owned collection": phone.EditRecord("account", "me", fields{"studentCode": "AAAAAA"}),
		"required field removed":  phone.EditRecord("notes", "1", fields{"code": nil}),
		"record too large":        phone.EditRecord("notes", "1", fields{"code": strings.Repeat("x", 32<<10)}),
		"count limit reached":     phone.EditRecord("notes", "2", fields{"code": "a", "message": "a"}),
		"wrong singleton ID":      phone.EditRecord("profile", "other", apptest.NewProfile()),
	} {
		require.Equal(t, httpapi.StatusRejected, result.Status, name)
	}
}
